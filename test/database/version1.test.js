// The fixtures were written by version 1 and are never made again: every later release must open them.
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { region, setRegion } from "@/domain/region";
import { nodeSqlite } from "../../scripts/nodeSqlite";
import { backupWithoutVault, exportText, importText } from "../support/backupFile";
import { at, driveNorth, endOf, HOUR, openTestRepository } from "../support/records";

const folder = mkdtempSync(join(tmpdir(), "courier-"));
afterAll(() => rmSync(folder, { recursive: true }));

const fixture = (name) => join(__dirname, "../fixtures", name);
let serial = 0;

/** A copy of the database, after version 1 has also done this to it. */
async function version1Database(sql = "") {
  const file = join(folder, `${++serial}.db`);
  copyFileSync(fixture("version-1.db"), file);
  const driver = nodeSqlite(file);
  await driver.exec(`PRAGMA foreign_keys = OFF; ${sql}`);
  await driver.close();
  return file;
}

async function expectWhole(repository) {
  expect((await repository.stats.cash("2026-03")).totals).toMatchObject({
    incomeCents: 25_500,
    expenseCents: 7500,
    durationMs: 10 * HOUR,
    distanceM: expect.closeTo(160 * 1609.344 + 40_000),
    missionCount: 3,
  });
  expect(await repository.missions.detail("1")).toMatchObject({
    clientName: "A",
    vehicleKind: "car",
    typedDistanceM: null,
    pausedMs: HOUR / 2,
    stops: [{ label: "李 🚚", status: "failed" }],
    activityNotes: [{ text: "Dog at the gate" }],
  });
  const runningCosts = (await repository.sources.list()).filter(({ isRunningCost }) => isRunningCost);
  expect(runningCosts).toMatchObject([{ name: "Fuel" }]);
  expect(await repository.routes.points("1")).toHaveLength(151);
  expect(await repository.missions.open()).toMatchObject({ status: "paused" });
  expect((await repository.routes.progress()).distanceM).toBeCloseTo(3000, -1);
  await repository.missions.resume("running", at("2026-04-20 09:10"));
  const more = driveNorth(at("2026-04-20 09:10"), 200, { fromM: 3000 });
  expect((await repository.routes.record(more, more.at(-1).t)).distanceM).toBeCloseTo(6000, -1);
  expect(await repository.settings.get()).toMatchObject({ currency: "€", plusMode: true });
}

test("its database opens whole", async () => {
  await expectWhole(await openTestRepository(await version1Database()));
});

test("its backup file imports whole", async () => {
  const repository = await openTestRepository();
  const vault = await importText(repository, readFileSync(fixture("version-1.json")));
  await expectWhole(repository);
  expect(vault).toMatchObject([{ title: "Depot gate", secret: "#4471" }]);
});

test("a mission that was still recording goes on, and ends with its whole route", async () => {
  const recording =
    "update missions set status = 'active' where id = 'running'; delete from pauses where end_at is null";
  const { routes, missions } = await openTestRepository(await version1Database(recording));
  const more = driveNorth(at("2026-04-20 09:00") + 202_000, 198, { fromM: 3030 });
  await routes.record(more, more.at(-1).t);
  await missions.end(endOf({ id: "running", now: more.at(-1).t }));
  const ended = await missions.detail("running");
  expect([Math.round(ended.distanceM / 10) * 10, ended.movingMs]).toEqual([6000, 400_000]);
});

test("an install that never changed a setting keeps miles and dollars, wherever the phone is", async () => {
  const before = region();
  setRegion({ ...before, unit: "km", currency: "€" });
  const repository = await openTestRepository(await version1Database("delete from settings"));
  expect(await repository.settings.get()).toMatchObject({ unit: "mi", currency: "$" });
  setRegion(before);
});

test("a last mission without an end reading now gives an estimate", async () => {
  const file = await version1Database(
    "update missions set end_odometer = null, distance_m = 32186.88 where id = '2'; update vehicles set last_odometer = 1075",
  );
  const [van] = await (await openTestRepository(file)).vehicles.list();
  expect(van).toMatchObject({ name: "Van", lastOdometer: 1095, estimatedPart: 20 });
});

test("a migration that leaves a broken reference is undone", async () => {
  const file = await version1Database("delete from vehicles where id = 'Wagon'");
  await expect(openTestRepository(file)).rejects.toThrow(
    "one of the missions names a missing one of the vehicles",
  );
  expect(await (await nodeSqlite(file).prepare("PRAGMA user_version")).rows([])).toEqual([[1]]);
});

describe("values that it could store and today's rules refuse are mended", () => {
  async function expectMended(repository) {
    await importText(repository, await exportText(repository));
    const names = async (subject) => (await repository[subject].list()).map(({ name }) => name).sort();
    expect(await names("sources")).toEqual(["Fuel", "Platform A", "fuel (2)", "fuel (2) (2)"]);
    expect(await names("clients")).toEqual(["(blank)", "B"]);
    expect((await repository.missions.detail("1")).stops[0].label).toBe("(blank)");
    expect((await repository.settings.get()).currency).toBe("¤");
  }

  test("in a database", async () => {
    const file = await version1Database(`
      insert into sources values ('x', 'expense', 'fuel', 0), ('y', 'expense', 'fuel (2)', 0);
      update clients set name = ' ' where id = 'A'; update stops set label = ''; update settings set currency = '1'`);
    await expectMended(await openTestRepository(file));
  });

  test("in a backup", async () => {
    const [backup, repository] = [backupWithoutVault(), await openTestRepository()];
    for (const [id, name] of [
      ["x", "fuel"],
      ["y", "fuel (2)"],
    ])
      backup.sources.push({ id, name, kind: "expense", archived: false });
    backup.counts.sources = 4;
    [backup.clients[0].name, backup.missions[0].stops[0].label, backup.settings.currency] = [" ", "", "1"];
    await importText(repository, JSON.stringify(backup));
    await expectMended(repository);
  });
});
