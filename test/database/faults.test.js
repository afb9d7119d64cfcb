import { spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openRepository, SUBJECTS } from "@/database/repository";
import { monthRange } from "@/domain/calendar";
import { rootCause } from "@/domain/errors";
import { UNMARKED } from "@/domain/stops";
import { nodeSqlite } from "../../scripts/nodeSqlite";

import {
  addMission,
  at,
  driveNorth,
  dump,
  endOf,
  finishedOf,
  HOUR,
  moneyOf,
  setUp,
  startOf,
  stopOf,
  openTestRepository,
  vehicleOf,
} from "../support/records";
import { bringIn, planOf } from "../support/sheets";

const folder = mkdtempSync(join(tmpdir(), "courier-"));
afterAll(() => rmSync(folder, { recursive: true }));

const NOW = at("2026-03-20 12:00");

/** A repository with a finished and a running mission, whose every statement passes `spy` first. */
async function watched(spy) {
  const driver = nodeSqlite();
  const watcher = { isOn: false };
  const see = (sql, params) => watcher.isOn && spy(sql, params);
  const repository = await openRepository({
    ...driver,
    exec: async (sql) => (sql !== "ROLLBACK" && see(sql, []), driver.exec(sql)),
    prepare: async (sql) => {
      const statement = await driver.prepare(sql);
      return { ...statement, rows: async (params) => (see(sql, params), statement.rows(params)) };
    },
  });
  await setUp(repository);
  await repository.clients.save({ id: "Idle", name: "Idle", notes: null });

  await addMission(repository, {
    id: "done",
    from: "2026-03-19 09:00",
    to: "2026-03-19 10:00",
    fixes: driveNorth(at("2026-03-19 09:00"), 60),
  });
  await repository.transactions.save(
    moneyOf(100, "2026-03-19", { id: "paid", newSourceId: "source", missionId: "done" }),
  );
  await repository.missions.start(startOf({ startAt: NOW - HOUR }));
  await repository.routes.record(driveNorth(NOW - HOUR, 300), NOW);
  await repository.activity.saveStop(stopOf());
  await repository.activity.saveNote({ id: "note", missionId: "mission", writtenAt: NOW, text: "Note" });
  const rows = async (sql, params = []) => (await driver.prepare(sql)).rows(params);
  return { repository, watcher, rows };
}

const BILL = {
  id: "bill",
  amountCents: 4500,
  note: null,
  repeats: "monthly",
  firstDay: "2026-03-15",
  dueDay: "2026-03-15",
};
const addBill = ({ bills }) =>
  bills.save({ ...BILL, source: { id: null, name: "Phone" }, newSourceId: "phone" });

const SHEET = "Date,Start time,End time,Break,Client,Miles,Tolls\n2026-03-02,9:00,12:00,30,New,40,3";

const WRITES = {
  "sheets.add": { args: async (repository) => [await planOf(repository, SHEET), () => {}] },
  "sheets.undo": { args: async (repository) => [(await bringIn(repository, SHEET)).id] },
  "activity.saveStop": { args: [stopOf({ id: "new" })] },
  "activity.locateStop": { args: ["stop", { lat: 1, lng: 2 }] },
  "activity.markStop": { args: ["stop", "done"] },
  "activity.restoreMarking": {
    args: [{ ...stopOf({ status: "failed" }), ...UNMARKED, lat: null, lng: null }],
  },
  "activity.locateMarking": {
    args: ["stop", { lat: 1, lng: 2 }],
    first: ({ activity }) => activity.markStop("stop", "done"),
  },
  "activity.clearPin": {
    args: ["stop"],
    first: ({ activity }) => activity.locateStop("stop", { lat: 1, lng: 2 }),
  },
  "activity.keepFoundStops": {
    args: ["done", [{ id: "kept", startAt: at("2026-03-19 09:01") }]],
    first: (_, rows) =>
      rows("insert into found_stops values ('done', ?, ?, 1, 2)", [
        at("2026-03-19 09:01"),
        at("2026-03-19 09:03"),
      ]),
  },
  "activity.removeStop": { args: ["stop"] },
  "activity.saveNote": { args: [{ id: "new", missionId: "mission", writtenAt: NOW, text: "New" }] },
  "activity.removeNote": { args: ["note"] },
  "backup.replaceAll": {
    args: [
      {
        fill: (insert) => insert({ vehicles: [vehicleOf("New")] }),
      },
    ],
  },
  "bills.save": { args: [{ ...BILL, id: "new", source: { id: null, name: "Rent" }, newSourceId: "rent" }] },
  "bills.start": { args: [moneyOf(-900, "2026-03-20"), "yearly"] },
  "bills.settle": { args: [BILL, "booked"], first: addBill },
  "bills.unsettle": {
    args: [BILL, "booked"],
    first: async (repository) => (await addBill(repository), repository.bills.settle(BILL, "booked")),
  },
  "bills.remove": { args: ["bill"], first: addBill },
  "clients.save": { args: [{ id: "new", name: "New", notes: null }] },
  "clients.remove": { args: ["Idle"] },
  "missions.start": {
    args: [startOf({ id: "new" })],
    first: ({ missions }) => missions.end(endOf({ now: NOW })),
  },
  "missions.locateStart": { args: ["mission", { lat: 1, lng: 2 }] },
  "missions.pause": { args: ["mission", NOW] },
  "missions.resume": { args: ["mission", NOW], first: ({ missions }) => missions.pause("mission", NOW - 1) },
  "missions.correctPause": {
    args: [{ missionId: "mission", startAt: NOW, corrected: null, now: NOW }],
    first: ({ missions }) => missions.pause("mission", NOW),
  },
  "missions.correctRunning": { args: [startOf({ startAt: NOW - HOUR, startOdometer: 1001 }), NOW] },
  "missions.end": {
    args: [
      endOf({
        now: NOW,
        endOdometer: 1050,
        incomes: ["New", "Tips"].map((sourceName) => moneyOf(900, "2026-03-20", { sourceName })),
      }),
    ],
  },
  "missions.saveFinished": {
    args: [finishedOf({ id: "new", startAt: NOW - 3 * HOUR, endAt: NOW - 2 * HOUR }), NOW],
  },
  "missions.remove": { args: ["done", "delete"] },
  "reports.describeMission": { args: ["done", { purpose: "Samples" }] },
  "routes.record": { args: [driveNorth(NOW - HOUR, 600), NOW] },
  "routes.foldWaiting": {
    args: [],
    first: (_, rows) =>
      rows("insert into waiting_batches values ('mission', ?, ?)", [
        NOW,
        JSON.stringify(driveNorth(NOW - 20_000, 20)),
      ]),
  },
  "routes.noteOutage": { args: ["away", NOW] },
  "routes.noteLaunch": { args: [NOW + HOUR] },
  "settings.update": { args: [{ unit: "km" }] },
  "sources.save": { args: [{ id: "source", kind: "income", name: "Renamed", archived: true }] },
  "transactions.save": { args: [moneyOf(-900, "2026-03-20")] },
  "transactions.remove": { args: ["paid"] },
  "transactions.restore": { args: [[{ ...moneyOf(900, "2026-03-20"), sourceId: "source", createdAt: NOW }]] },
  "vehicles.save": { args: [vehicleOf("Van", { unit: "km" })] },
};

const allWrites = Object.entries(SUBJECTS).flatMap(([subject, { writes }]) =>
  Object.keys(writes).map((name) => [subject, name]),
);

test.each(allWrites)("%s.%s saves nothing if any one of its statements fails", async (subject, name) => {
  const { args, first } = WRITES[`${subject}.${name}`];
  let untilFault;
  const { repository, watcher, rows } = await watched(() => {
    if (untilFault-- === 0) throw new Error("disk I/O error");
  });
  await first?.(repository, rows);
  const given = Array.isArray(args) ? args : await args(repository);
  const before = await dump({ rows });
  watcher.isOn = true;
  for (let statement = 0; ; statement++) {
    untilFault = statement;
    const failure = await repository[subject][name](...given).then(() => null, rootCause);
    if (untilFault >= 0) break;
    expect(failure).toBe("disk I/O error");
    expect(await dump({ rows })).toEqual(before);
  }
  expect(await dump({ rows })).not.toEqual(before);
});

test("a write that is queued behind a failing one is kept", async () => {
  const repository = await setUp(await openTestRepository());
  const failing = repository.backup.replaceAll({
    fill: () => new Promise((_, reject) => setTimeout(reject, 20, new Error("bad file"))),
  });
  await Promise.allSettled([failing, repository.transactions.save(moneyOf(500, "2026-03-20"))]);
  expect(await repository.backup.counts()).toMatchObject({ clients: 1, transactions: 1 });
});

test("the screens' reads use indexes that are bounded by date or key, and never read a route", async () => {
  const queries = [];
  const { repository, watcher, rows } = await watched((sql, params) => queries.push([sql, params]));
  const { missions, stats, transactions } = repository;
  const range = monthRange("2026-03");
  watcher.isOn = true;
  await Promise.all([
    ...[
      missions.open(),
      repository.backup.oldestWorkAfter(0),
      missions.detail("done"),
      missions.history(),
      missions.history({ startAt: NOW, id: "x" }),
      missions.onDays(range),
      repository.reports.make(range, { withStops: true }),
      repository.reports.make({ ...range, clientId: "Acme" }),
      repository.reports.make({ ...range, vehicleId: "Van" }),
    ],
    ...[
      stats.dashboard("2026-03-20"),
      stats.cash("2026-03"),
      stats.efficiency("2026-03"),
      stats.efficiency("2026"),
      missions.inFull("done"),
      repository.bills.due("2026-03-20"),
      repository.payouts.facts("2026-03-20"),
      repository.payouts.countCovered(range, "Acme"),
    ],
    ...[
      { of: "client", id: "Acme" },
      { of: "source", id: "source" },
      { of: "untied" },
      { of: "pay", id: "81" },
    ].map((filter) => stats.records({ ...range, ...filter })),
    ...[
      transactions.month({ month: "2026-03", kind: "income", sourceId: "source" }),
      repository.sources.choices("Acme"),
      missions.choices(),
    ],
  ]);
  for (const [sql, params] of queries) {
    const plan = (await rows(`explain query plan ${sql}`, params)).map((step) => step[3]);
    const isUnbounded = (step) =>
      /^SCAN (missions|transactions|stops|pauses|activity_notes)|\((kind|client_id|vehicle_id)=\?\)/.test(
        step,
      ) && !/one_open_mission/.test(step);
    // A client's first or latest missions are at an end of the index.
    const isEndOfIndex = (step) =>
      /(min|max)\(day\)|order by day desc limit/.test(sql) && /missions_by_client/.test(step);
    const isTopOfIndex = / limit /.test(sql) && !plan.some((step) => /TEMP B-TREE/.test(step));
    expect({
      sql,
      unbounded: isTopOfIndex ? [] : plan.filter((step) => isUnbounded(step) && !isEndOfIndex(step)),
    }).toEqual({ sql, unbounded: [] });
    expect(sql).not.toMatch(/\broutes\b|route_chunks/);
  }
});

test("a process killed at random moments loses no acknowledged write", () => {
  const run = spawnSync(process.execPath, ["scripts/run.mjs", "bench/main.ts", "kills", "6"], {
    encoding: "utf8",
  });
  expect(run.stderr).toBe("");
  expect(JSON.parse(run.stdout)).toMatchObject({ kills: 6, faults: [] });
});

test.each([
  [
    "from a newer release",
    "newer version",
    (file) => nodeSqlite(file).exec("PRAGMA user_version = 999; create table future (x)"),
  ],
  ["that is damaged", "not a database", (file) => writeFileSync(file, "x".repeat(9000))],
])("a database %s is refused and left untouched", async (name, cause, make) => {
  const file = join(folder, name);
  await make(file);
  const before = readFileSync(file);
  expect(await openRepository(nodeSqlite(file)).catch(rootCause)).toContain(cause);
  expect(readFileSync(file).equals(before)).toBe(true);
});
