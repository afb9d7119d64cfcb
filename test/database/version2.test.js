// The fixtures were written by version 2. Once it is released they are never made again.
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { exportText, importText } from "../support/backupFile";
import { at, driveNorth, endOf, HOUR, openTestRepository } from "../support/records";

const folder = mkdtempSync(join(tmpdir(), "courier-"));
afterAll(() => rmSync(folder, { recursive: true }));

const fixture = (name) => join(__dirname, "../fixtures", name);
const backup = readFileSync(fixture("version-2.json"));

async function expectWhole(repository) {
  const { settings, clients, vehicles, sources, missions, transactions } = JSON.parse(backup);
  const records = { settings, clients, vehicles, sources, missions, transactions };
  expect(JSON.parse(await exportText(repository))).toMatchObject(records);
  expect((await repository.stats.cash("2026-03")).totals).toMatchObject({
    incomeCents: 9000,
    expenseCents: 5100,
    durationMs: 3 * HOUR,
    distanceM: expect.closeTo(10 * 1609.344 + 12_000),
  });

  const more = driveNorth(at("2026-04-20 09:00") + 202_000, 198, { fromM: 3030 });
  await repository.routes.record(more, more.at(-1).t);
  await repository.missions.end(endOf({ id: "running", now: more.at(-1).t }));
  expect((await repository.missions.detail("running")).distanceM).toBeCloseTo(6000, -1);
}

test("its database opens whole, and the running mission goes on", async () => {
  copyFileSync(fixture("version-2.db"), join(folder, "records.db"));
  await expectWhole(await openTestRepository(join(folder, "records.db")));
});

test("its backup file imports whole", async () => {
  const repository = await openTestRepository();
  expect(await importText(repository, backup)).toMatchObject([{ title: "Depot gate", secret: "#4471" }]);
  await expectWhole(repository);
});
