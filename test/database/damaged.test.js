// Every page of a database is zeroed in turn.
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createRecordsFile, LIVE } from "@/database/recordsFile";
import { salvageReport } from "@/domain/damage";
import { isDamage } from "@/domain/errors";
import { generateWork } from "@/domain/sample/work";
import { nodeFolder, nodeSqlite } from "../../scripts/nodeSqlite";
import { exportText, importText } from "../support/backupFile";
import { pagesOf, zeroPage } from "../support/damage";
import { at, driveNorth, endOf, HOUR, openTestRepository, setUp, startOf, stopOf } from "../support/records";

const root = fs.mkdtempSync(join(tmpdir(), "courier-"));
const SOUND = join(root, "sound.db");
const VERSION_1 = join(root, "version-1.db");
const START = at("2026-03-21 08:00");
const RECORDING_TABLES = ["route_chunks", "route_clocks", "waiting_batches", "found_stops", "outages"];
let backup, shortBackup, pages;

beforeAll(async () => {
  const repository = await openTestRepository(SOUND);
  const work = generateWork({ seed: 3, missionCount: 45, pointsPerMission: 1200, now: START - HOUR });
  await repository.backup.replaceAll({
    async fill(insert) {
      for (const batch of work) await insert(batch);
    },
  });
  const { clientId, vehicleId } = await repository.missions.choices();
  await repository.missions.start(startOf({ startAt: START, clientId, vehicleId }));
  await repository.activity.saveStop(stopOf({ arrivedAt: START }));
  await repository.routes.record(driveNorth(START, 1200), START + 1_200_000);
  backup = await exportText(repository);
  await repository.close();
  shortBackup = await exportText(await setUp(await openTestRepository()));
  pages = pagesOf(SOUND);
  fs.copyFileSync(join(__dirname, "../fixtures/version-1.db"), VERSION_1);
});
afterAll(() => fs.rmSync(root, { recursive: true }));

/** Runs the check on a copy of the database for each of these pages, and fails with the page's name. */
async function sweep(chosen, check, source = SOUND) {
  expect(chosen.length).toBeGreaterThan(0);
  for (const page of chosen) {
    const folder = fs.mkdtempSync(join(root, "phone-"));
    fs.copyFileSync(source, join(folder, LIVE));
    if (page.page) zeroPage(join(folder, LIVE), page.page);
    const records = createRecordsFile(nodeFolder(folder));
    await check(records, { ...page, folder }).catch((error) => {
      throw Object.assign(new Error(`${JSON.stringify(page)}: ${error.message}`), { cause: error });
    });
    await records.repository().then(
      ({ close }) => close(),
      () => {},
    );
    fs.rmSync(folder, { recursive: true });
  }
}

const restore = (records, text) => records.replace(async (fresh) => void (await importText(fresh, text)));

async function salvaged(records) {
  let text;
  const losses = await records.salvage(async (copy) => void (text = await exportText(copy)));
  await importText(await openTestRepository(), text);
  return { losses, file: JSON.parse(text) };
}

/** The records of a backup by the table that holds them. */
function byTable({ missions, clients, vehicles, sources, transactions }) {
  const parts = (key) =>
    missions.flatMap((mission) => mission[key].map((part) => ({ ...part, of: mission.id })));
  const finished = missions.filter(({ endAt, route }) => endAt && route);
  const real = (list) => list.filter(({ name }) => !name.startsWith("Unreadable"));
  return {
    ...{ clients: real(clients), vehicles: real(vehicles) },
    sources: real(sources).map(({ bills, ...source }) => source),
    bills: sources.flatMap(({ bills }) => bills),
    missions: missions.map(({ id, startAt, endOdometer }) => ({ of: id, startAt, endOdometer })),
    transactions: transactions.map(({ missionId, ...money }) => money),
    ...{ stops: parts("stops"), pauses: parts("pauses"), activity_notes: parts("activityNotes") },
    routes: finished.map(({ id, route }) => ({ of: id, route })),
  };
}

describe("damaged database", () => {
  test("a good backup restores in every case, and the damaged file is kept until a wipe", async () => {
    expect(pages.length).toBeGreaterThan(150);
    await sweep(pages, async (records, { folder, kind, table }) => {
      await records.repository().catch(() => {});
      const damaged = fs.readFileSync(join(folder, LIVE));
      await restore(records, shortBackup);
      expect(await exportText(await records.repository())).toBe(shortBackup);
      // SQLite can't tell that a free page, or a long value's last, is spoilt.
      if (kind !== "overflow" && table !== "free")
        expect(fs.readFileSync(join(folder, "damaged-1.db")).equals(damaged)).toBe(true);
      await records.erase();
      expect(fs.readdirSync(folder)).toEqual([LIVE]);
    });
  });

  test("a wipe works in every case", () =>
    sweep(pages, async (records) => {
      await records.erase();
      expect(await (await records.repository()).missions.history()).toEqual([]);
    }));

  test("an export is whole, or knows that it is not", () =>
    sweep(
      pages.filter(({ table }) => table !== "sqlite_schema"),
      async (records) => {
        const text = await exportText(await records.repository()).catch((error) => isDamage(error) && backup);
        expect(text === backup).toBe(true);
      },
    ));

  test("what can be read is exported in a file that imports, and exactly what is missing is named", async () => {
    const whole = byTable(JSON.parse(backup));
    await sweep(
      pages.filter(({ table }) => table !== "sqlite_schema"),
      async (records, { table, isIndex, isRoot, folder }) => {
        const before = fs.readFileSync(join(folder, LIVE));
        const { losses, file } = await salvaged(records);
        const saved = byTable(file);
        const savedMissions = new Set(file.missions.map(({ id }) => id));
        for (const [name, rows] of Object.entries(whole)) {
          const kept = new Set(saved[name].map((row) => JSON.stringify(row)));
          const due = rows.filter(({ of }) => name === "missions" || !of || savedMissions.has(of));
          const missing = due.filter((row) => !kept.has(JSON.stringify(row))).length;
          const named = losses.find((loss) => loss.table === name);
          expect({ name, missing }).toEqual({ name, missing: named?.count ?? 0 });
          if (name !== table || isIndex) expect(missing).toBe(0);
          // No page but the root holds the way to all of a table.
          else if (!isRoot) expect(missing).toBeLessThan(rows.length * 0.7);
        }
        expect(fs.readFileSync(join(folder, LIVE)).equals(before)).toBe(true);
        expect(fs.readdirSync(folder)).toEqual([LIVE]);
      },
    );
  });

  test("lost missions are named by their days, and a lost vehicle's missions keep their miles", async () => {
    const leaves = (name) =>
      pages.filter(({ table, isIndex, kind }) => table === name && !isIndex && kind === "leaf");
    await sweep(leaves("missions").slice(0, 1), async (records) => {
      expect(salvageReport((await salvaged(records)).losses)).toMatch(
        /couldn't be read: \d+ missions \(\w+ \d+, 2026 to \w+ \d+, 2026\) with their stops/,
      );
    });
    await sweep(leaves("vehicles"), async (records) => {
      const units = ({ vehicles, missions }) =>
        missions.map((m) => vehicles.find(({ id }) => id === m.vehicleId).unit);
      expect(units((await salvaged(records)).file)).toEqual(units(JSON.parse(backup)));
    });
  });

  test("a page of the running mission's route costs its stretch, not the recording or End", () =>
    sweep(
      pages.filter(({ table }) => RECORDING_TABLES.includes(table)),
      async (records, { table, isRoot, isIndex }) => {
        const { missions, routes } = await records.repository();
        await routes.record(driveNorth(START + 1_202_000, 98, { fromM: 18_030 }), START + 1_300_000);
        await routes.points("mission");
        await missions.end(endOf({ now: START + 1_300_000 }));
        const { status, gpsDistanceM } = await missions.detail("mission");
        expect(status).toBe("completed");
        expect(gpsDistanceM).toBeGreaterThan(table === "route_chunks" && isRoot && !isIndex ? 1400 : 15_000);
      },
    ));

  test("a chunk that is readable but makes no sense is named, and the rest of the route is exported", () =>
    sweep([{ page: null }], async (records, { folder }) => {
      await nodeSqlite(join(folder, LIVE)).exec("update route_chunks set points = x'0a0401' where rowid = 3");
      expect(await exportText(await records.repository()).catch(isDamage)).toBe(true);
      const { losses, file } = await salvaged(records);
      expect(salvageReport(losses)).toContain("couldn't be read: 1 route piece.");
      expect(file.missions.at(-1).route.length / JSON.parse(backup).missions.at(-1).route.length).toBeCloseTo(
        0.9,
        1,
      );
    }));

  test("a version 1 file that is too damaged to upgrade is still exported and replaced", () =>
    sweep(
      pagesOf(VERSION_1),
      async (records, { table }) => {
        await records.repository().catch(() => {});
        if (table !== "sqlite_schema") {
          const { transactions } = (await salvaged(records)).file;
          if (table !== "transactions") expect(transactions.length).toBeGreaterThan(4);
        }
        await restore(records, shortBackup);
        expect(await exportText(await records.repository())).toBe(shortBackup);
      },
      VERSION_1,
    ));
});
