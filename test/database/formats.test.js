// What keeps the database, the backup and the rules in step as they grow.
import { getTableColumns, getTableName, is } from "drizzle-orm";
import { SQLiteTable } from "drizzle-orm/sqlite-core";
import * as schema from "@/database/schema";
import { PARTS } from "@/domain/backup/format";
import { dayAt } from "@/domain/calendar";
import { exportText, importText } from "../support/backupFile";
import {
  addClient,
  dump,
  endOf,
  finishedOf,
  HOUR,
  moneyOf,
  openTestRepository,
  setUp,
  startOf,
  stopOf,
  vehicleOf,
} from "../support/records";

const keysOf = (part) => Object.keys(part.shape);
const partOfMission = (name) => ["missionId", ...keysOf(PARTS.missions.shape[name].def.element)];

/** Each table's columns: those in the backup, then those that import works out again. */
const COLUMNS = {
  settings: [...keysOf(PARTS.settings), "id", "lastExportAt"],
  clients: keysOf(PARTS.clients),
  vehicles: [...keysOf(PARTS.vehicles), "lastOdometer", "lastOdometerDay", "estimatedPart"],
  sources: keysOf(PARTS.sources),
  bills: ["sourceId", ...keysOf(PARTS.sources.shape.bills.def.element)],
  missions: [...keysOf(PARTS.missions), "day", "pausedMs", "durationMs", "distanceM"],
  pauses: partOfMission("pauses"),
  stops: partOfMission("stops"),
  found_stops: partOfMission("foundStops"),
  outages: partOfMission("outages"),
  activity_notes: partOfMission("activityNotes"),
  transactions: keysOf(PARTS.transactions),
  routes: ["missionId", "points"],
  route_chunks: ["missionId", "points", "lastFixAt", "trackerJson", "fixesJson"],
  route_clocks: ["missionId", "clocksJson"],
  waiting_batches: ["missionId", "receivedAt", "fixesJson"],
};

const TABLES = Object.values(schema).filter((value) => is(value, SQLiteTable));

test.each(TABLES.map((table) => [getTableName(table), table]))(
  "the backup holds every column of %s",
  (name, table) => {
    expect(COLUMNS[name]).toEqual(expect.arrayContaining(Object.keys(getTableColumns(table))));
  },
);

test("the migrations make the tables and columns that the schema declares", async () => {
  const repository = await openTestRepository();
  const made = await repository.rows(
    "select t.name, count(*) from sqlite_schema t, pragma_table_info(t.name) where t.type = 'table' group by t.name",
  );
  const declared = TABLES.map((table) => [getTableName(table), Object.keys(getTableColumns(table)).length]);
  expect(Object.fromEntries(made)).toEqual(Object.fromEntries(declared));
});

test("a table that is added later is emptied by an import, and its references are checked", async () => {
  const repository = await setUp(await openTestRepository());
  const file = await exportText(repository);
  await repository.driver.exec(
    "create table later (mission_id text references missions (id)); insert into later values (null)",
  );
  await importText(repository, file);
  expect(await repository.rows("select * from later")).toEqual([]);
  await repository.driver.exec(
    "create trigger orphan after insert on clients begin insert into later values ('gone'); end",
  );
  await expect(importText(repository, file)).rejects.toThrow("names a mission that is not in the file");
});

test.each([
  ["read 1970", 0],
  ["read 2090", Date.UTC(2090, 1)],
])(
  "records made while the clock %s, with NUL and half an emoji in them, come back from a backup",
  async (_, now) => {
    const clock = jest.spyOn(Date, "now").mockReturnValue(now);
    const repository = await setUp(await openTestRepository());
    const odd = `\0${"x".repeat(59)}\ud83d`;
    await repository.clients.save({ id: "odd", name: odd, notes: "\0" });
    await repository.missions.start(startOf({ notes: odd }));
    await repository.activity.saveStop(stopOf({ label: odd }));
    await repository.transactions.save(moneyOf(500, dayAt(now), { sourceName: odd }));
    await repository.missions.end(endOf({ now: now + HOUR, endOdometer: 1010 }));
    const before = await dump(repository, { without: ["settings"] });
    await importText(repository, await exportText(repository));
    clock.mockRestore();
    expect(await dump(repository, { without: ["settings"] })).toEqual(before);
    expect((await repository.clients.list()).at(-1)).toMatchObject({
      name: `${"x".repeat(59)}\ufffd`,
      notes: null,
    });
  },
);

const PAST = { startAt: Date.now() - 2 * HOUR, endAt: Date.now() - HOUR };

test.each([
  ["Enter the client's name", (records) => addClient(records, " ")],
  ["at most 40 characters", ({ vehicles }) => vehicles.save(vehicleOf("v".repeat(41)))],
  [
    "Enter the source's name",
    ({ transactions }) => transactions.save(moneyOf(5, "2026-03-02", { sourceName: "" })),
  ],
  ["The date must be a day", ({ transactions }) => transactions.save(moneyOf(5, "2026-02-30"))],
  ["must be a whole number", ({ transactions }) => transactions.save(moneyOf(19.99, "2026-03-02"))],
  ["A currency symbol is letters", ({ settings }) => settings.update({ currency: "1" })],
  ["at most two decimals", ({ missions }) => missions.start(startOf({ startOdometer: 1.234 }))],
  ["Enter the odometer reading", ({ missions }) => missions.start(startOf({ startOdometer: null }))],
  ["That client has been deleted", ({ missions }) => missions.start(startOf({ clientId: "Gone" }))],
  ["That vehicle is archived", ({ missions }) => missions.start(startOf({ vehicleId: "Sold" }))],
  [
    "That client has been deleted",
    ({ missions }) => missions.saveFinished(finishedOf({ ...PAST, clientId: "Gone" }), Date.now()),
  ],
])("the repository itself refuses: %s", async (cause, write) => {
  const repository = await setUp(await openTestRepository());
  await repository.clients.remove(await addClient(repository, "Gone"));
  await repository.vehicles.save(vehicleOf("Sold", { archived: true }));
  const before = await dump(repository);
  await expect(write(repository)).rejects.toMatchObject({
    name: "RuleError",
    message: expect.stringContaining(cause),
  });
  expect(await dump(repository)).toEqual(before);
});
