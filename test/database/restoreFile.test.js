// A restore builds a fresh file and switches to it.
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createRecordsFile, LIVE } from "@/database/recordsFile";
import { rootCause } from "@/domain/errors";
import { nodeFolder, nodeSqlite } from "../../scripts/nodeSqlite";
import { exportText, importText } from "../support/backupFile";
import {
  addClient,
  addMission,
  at,
  driveNorth,
  moneyOf,
  openTestRepository,
  setUp,
} from "../support/records";

const root = fs.mkdtempSync(join(tmpdir(), "courier-"));
afterAll(() => fs.rmSync(root, { recursive: true }));

let backup;
beforeAll(async () => {
  const source = await setUp(await openTestRepository());
  await addMission(source, {
    from: "2026-03-10 09:00",
    to: "2026-03-10 11:00",
    fixes: driveNorth(at("2026-03-10 09:00"), 6000),
  });
  backup = await exportText(source);
});

const restore = (records, text = backup) =>
  records.replace(async (fresh) => void (await importText(fresh, text)));
const filesIn = (path) => fs.readdirSync(path).filter((name) => name.endsWith(".db"));

/** A phone with some records. `beforeStep` is called before every statement and every change to a file. */
async function phone(beforeStep = () => {}) {
  const path = fs.mkdtempSync(join(root, "phone-"));
  const folder = nodeFolder(path);
  const watched =
    (step) =>
    async (...args) => (beforeStep(path), step(...args));
  const records = createRecordsFile({
    has: folder.has,
    rename: watched(folder.rename),
    remove: watched(folder.remove),
    async open(name) {
      const driver = await folder.open(name);
      // As with a large import, pages reach the file long before the commit.
      await driver.exec("PRAGMA cache_size = 1");
      const prepare = async (sql) => {
        const statement = await driver.prepare(sql);
        return { ...statement, rows: watched(statement.rows) };
      };
      return { ...driver, exec: watched(driver.exec), prepare };
    },
  });
  const repository = await records.repository();
  await addClient(repository, "Old");
  return { path, records, repository, old: await exportText(repository) };
}

// A copy of the folder is what a kill leaves, so this fails if a journal or the switch is only in memory.
test("a kill at any step of an import leaves the old records whole, or after the switch the new", async () => {
  let kills;
  const { records, old } = await phone((path) => {
    if (!kills) return;
    kills.push(fs.mkdtempSync(join(root, "killed-")));
    fs.cpSync(path, kills.at(-1), { recursive: true });
  });
  kills = [];
  await restore(records);
  let outcomes = "";
  for (const path of kills) {
    const repository = await createRecordsFile(nodeFolder(path)).repository();
    outcomes += { [old]: "o", [backup]: "n" }[await exportText(repository)] ?? "?";
    await repository.close();
    expect(filesIn(path).filter((name) => !name.startsWith("damaged"))).toEqual([LIVE]);
  }
  expect(outcomes).toMatch(/^o{20,}n+$/);
});

test("a kill at any step of an upgrade leaves a database that opens whole", async () => {
  const path = fs.mkdtempSync(join(root, "phone-"));
  fs.copyFileSync(join(__dirname, "../fixtures/version-1.db"), join(path, LIVE));
  const driver = nodeSqlite(join(path, LIVE));
  await driver.exec("PRAGMA journal_mode = DELETE; PRAGMA cache_size = 1");
  const kills = [];
  async function exec(sql) {
    kills.push(fs.mkdtempSync(join(root, "killed-")));
    fs.cpSync(path, kills.at(-1), { recursive: true });
    await driver.exec(sql);
  }
  const upgraded = await exportText(
    await createRecordsFile({ ...nodeFolder(path), open: async () => ({ ...driver, exec }) }).repository(),
  );
  for (const killed of kills)
    expect(await exportText(await createRecordsFile(nodeFolder(killed)).repository())).toBe(upgraded);
});

test("if any one step of an import fails, it says so and nothing is changed, or it has worked", async () => {
  for (let step = 0, untilFault; !(untilFault >= 0); step++) {
    const { records, repository, old } = await phone(() => {
      if (untilFault-- === 0) throw new Error("disk I/O error");
    });
    untilFault = step;
    const failure = await restore(records).then(() => null, rootCause);
    const wasLast = untilFault >= 0;
    untilFault = -1;
    expect([failure, await exportText(repository)]).toEqual(
      failure ? ["disk I/O error", old] : [null, backup],
    );
    await repository.close();
    if (wasLast) return expect(step).toBeGreaterThan(20);
  }
});

test("a sound old file is deleted; later writes go to the new one, with foreign keys and the log", async () => {
  const { path, records, repository } = await phone();
  await Promise.all([restore(records), repository.transactions.save(moneyOf(500, "2026-03-20"))]);
  expect(await repository.backup.counts()).toMatchObject({ missions: 1, transactions: 1 });
  const orphan = { ...moneyOf(900, "2026-03-20"), sourceId: "gone", createdAt: 1 };
  expect(await repository.transactions.restore([orphan]).catch(rootCause)).toContain("FOREIGN KEY");
  expect(fs.readdirSync(path).sort()).toEqual([LIVE, `${LIVE}-shm`, `${LIVE}-wal`]);
});

test.each([
  ["idle", "select 1 from clients"],
  ["holding the write lock", "begin immediate; update clients set name = id"],
])("a connection that Android leaked, %s, stops neither a restore nor a wipe", async (_, sql) => {
  const { path, records, repository } = await phone();
  const leak = () => nodeSqlite(join(path, LIVE)).exec(sql);
  await leak();
  await restore(records);
  expect(await exportText(repository)).toBe(backup);
  await addClient(repository, "New");
  await leak();
  await records.erase();
  await addClient(repository, "After");
  expect(await repository.clients.list()).toMatchObject([{ name: "After" }]);
});

test("a leaked idle connection doesn't stop an upgrade", async () => {
  const path = fs.mkdtempSync(join(root, "phone-"));
  fs.copyFileSync(join(__dirname, "../fixtures/version-1.db"), join(path, LIVE));
  await nodeSqlite(join(path, LIVE)).exec("PRAGMA journal_mode = WAL; select 1 from clients");
  const repository = await createRecordsFile(nodeFolder(path)).repository();
  expect((await repository.backup.counts()).missions).toBe(4);
});
