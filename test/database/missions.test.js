import {
  addMission,
  addVehicle,
  at,
  driveNorth,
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

let repository, missions;
const NOW = at("2026-03-20 12:00");
const prefill = async () => (await repository.vehicles.list())[0].lastOdometer;

beforeEach(async () => {
  setTimeZone("America/Chicago");
  repository = await setUp(await openTestRepository());
  ({ missions } = repository);
});

test("the database itself holds one open mission, amounts above zero and its references", async () => {
  await missions.start(startOf());
  await expect(missions.start(startOf({ id: "second" }))).rejects.toThrow("already running");
  const second =
    "insert into missions (id, client_id, vehicle_id, status, day, start_at, utc_offset_min, start_odometer)";
  await expect(
    repository.rows(`${second} values ('x', 'Acme', 'Van', 'paused', '2026-01-01', 1, 0, 0)`),
  ).rejects.toMatchObject({ code: "SQLITE_CONSTRAINT_UNIQUE" });
  await repository.transactions.save(moneyOf(100, "2026-03-01"));
  await expect(repository.rows("update transactions set amount_cents = 0")).rejects.toMatchObject({
    code: "SQLITE_CONSTRAINT_CHECK",
  });
  await expect(repository.rows("update transactions set kind = 'expense'")).rejects.toMatchObject({
    code: "SQLITE_CONSTRAINT_FOREIGNKEY",
  });
  await expect(repository.rows("delete from clients")).rejects.toMatchObject({
    code: "SQLITE_CONSTRAINT_FOREIGNKEY",
  });
});

test("pausing twice, resuming an active mission and reopening a finished one do nothing", async () => {
  await missions.start(startOf({ startAt: NOW }));
  await missions.resume("mission", NOW + HOUR);
  await missions.pause("mission", NOW + 2 * HOUR);
  await missions.pause("mission", NOW + 3 * HOUR);
  await missions.end(endOf({ now: NOW + 4 * HOUR, endOdometer: 1010 }));
  await missions.resume("mission", NOW + 5 * HOUR);
  await missions.end(endOf({ now: NOW + 6 * HOUR, endOdometer: 1099 }));
  expect(await missions.detail("mission")).toMatchObject({
    status: "completed",
    endOdometer: 1010,
    durationMs: 2 * HOUR,
    pausedMs: 2 * HOUR,
    pauses: [{ startAt: NOW + 2 * HOUR, endAt: NOW + 4 * HOUR }],
  });
});

test("a clock that is set back makes no negative duration", async () => {
  await missions.start(startOf({ startAt: NOW }));
  await missions.pause("mission", NOW + HOUR);
  await missions.resume("mission", NOW - HOUR);
  await missions.end(endOf({ now: NOW - 2 * HOUR }));
  expect(await missions.detail("mission")).toMatchObject({
    endAt: NOW + HOUR,
    durationMs: HOUR,
    pausedMs: 0,
  });
});

test("points after an earlier end time don't count, and count again if the time is put back", async () => {
  await missions.start(startOf({ startAt: NOW }));
  await repository.routes.record(driveNorth(NOW, 600), NOW + HOUR);
  await missions.end(endOf({ now: NOW + HOUR, endAt: NOW + 200_000 }));
  expect((await missions.detail("mission")).distanceM).toBeCloseTo(3000, -1);
  await missions.saveFinished(
    finishedOf({ startAt: NOW, endAt: NOW + 600_000, endOdometer: null }),
    NOW + HOUR,
  );
  expect((await missions.detail("mission")).distanceM).toBeCloseTo(9000, -1);
});

test("the prefill follows corrections and deletes, and goes by date rather than by entry", async () => {
  await addMission(repository, {
    id: "first",
    from: "2026-03-18 09:00",
    to: "2026-03-18 10:00",
    startOdometer: 9900,
    endOdometer: 10_000,
  });
  await addMission(repository, {
    from: "2026-03-20 09:00",
    to: "2026-03-20 10:00",
    startOdometer: 10_000,
    endOdometer: 15_100,
  });
  const times = { startAt: at("2026-03-20 09:00"), endAt: at("2026-03-20 10:00") };
  await missions.saveFinished(finishedOf({ ...times, startOdometer: 10_000, endOdometer: 10_100 }), NOW);
  expect(await prefill()).toBe(10_100);
  const yesterday = { startAt: at("2026-03-17 09:00"), endAt: at("2026-03-17 10:00") };
  await missions.saveFinished(
    finishedOf({ id: "forgotten", ...yesterday, startOdometer: 9800, endOdometer: 9850 }),
    NOW,
  );
  expect(await prefill()).toBe(10_100);
  await missions.remove("mission", "unlink");
  expect(await prefill()).toBe(10_000);
});

test("moving a mission to another vehicle, or correcting a vehicle's unit, corrects its distance", async () => {
  await addVehicle(repository, "Wagon", "km");
  const times = { startAt: NOW - HOUR, endAt: NOW };
  await missions.saveFinished(finishedOf(times), NOW);
  await missions.saveFinished(finishedOf({ ...times, vehicleId: "Wagon" }), NOW);
  expect((await missions.detail("mission")).distanceM).toBe(42_000);
  expect((await repository.vehicles.list()).map(({ lastOdometer }) => lastOdometer)).toEqual([0, 1042]);
  await addVehicle(repository, "Wagon", "mi");
  expect((await missions.detail("mission")).distanceM).toBe(42 * 1609.344);
});

test.each([
  ["delete", 0],
  ["unlink", 1],
])("deleting a mission with %s removes its stops, notes and points", async (money, transactionsLeft) => {
  await addMission(repository, {
    from: "2026-03-20 09:00",
    to: "2026-03-20 10:00",
    pause: ["2026-03-20 09:30", "2026-03-20 09:40"],
    fixes: driveNorth(at("2026-03-20 09:00"), 60),
  });
  await repository.activity.saveStop(stopOf());
  await repository.activity.saveNote({ id: "note", missionId: "mission", writtenAt: NOW, text: "Note" });
  await repository.transactions.save(moneyOf(100, "2026-03-20", { missionId: "mission" }));
  await missions.remove("mission", money);
  for (const table of ["stops", "activity_notes", "routes", "route_chunks", "pauses"])
    expect(await repository.rows(`select * from ${table}`)).toEqual([]);
  expect(await repository.rows("select mission_id from transactions")).toEqual(
    Array(transactionsLeft).fill([null]),
  );
});

test("a mission stays on its day, and money in its month, wherever the phone travels", async () => {
  await addMission(repository, { from: "2025-11-30 23:30", to: "2025-11-30 23:50" });
  await repository.transactions.save(moneyOf(-500, "2025-12-01"));
  for (const zone of ["America/Los_Angeles", "Pacific/Auckland"]) {
    setTimeZone(zone);
    const { startAt, endAt } = await missions.detail("mission");
    await missions.saveFinished(finishedOf({ startAt: startAt + 60_000, endAt }), NOW);
    expect((await repository.stats.cash("2025-11")).totals).toMatchObject({
      missionCount: 1,
      expenseCents: 0,
    });
    expect((await repository.stats.cash("2025-12")).totals).toMatchObject({
      missionCount: 0,
      expenseCents: 500,
    });
  }
});

test("History pages through every mission once, newest first, even with equal start times", async () => {
  for (let index = 0; index < 45; index++) {
    const startAt = NOW - (2 + Math.floor(index / 3)) * HOUR;
    await missions.saveFinished(finishedOf({ id: `m${index}`, startAt, endAt: startAt + HOUR }), NOW);
  }
  const seen = [];
  for (let page = await missions.history(); page.length > 0; page = await missions.history(page.at(-1)))
    seen.push(...page);
  expect(new Set(seen.map(({ id }) => id)).size).toBe(45);
  expect(seen.map(({ startAt }) => startAt)).toEqual(
    seen.map(({ startAt }) => startAt).sort((one, other) => other - one),
  );
});

test("correcting the only vehicle's unit corrects the unit that is shown, and one of two vehicles doesn't", async () => {
  const records = await setUp(await openTestRepository());
  await addMission(records, { from: "2026-03-02 09:00", to: "2026-03-02 11:00" });
  await records.vehicles.save(vehicleOf("Van", { unit: "km" }));
  expect((await records.settings.get()).unit).toBe("km");
  await records.vehicles.save(vehicleOf("Car", { unit: "km" }));
  await records.vehicles.save(vehicleOf("Van", { unit: "mi" }));
  expect((await records.settings.get()).unit).toBe("km");
});
