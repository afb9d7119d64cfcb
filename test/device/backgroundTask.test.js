// The recorder with no screen at all, as when the phone starts the app just to hand it fixes.
import { join } from "node:path";
import { randomLcg } from "d3-random";
import { nodeSqlite } from "../../scripts/nodeSqlite";
import { emitFixes, runTask, taskEvent } from "../fakes/location";
import { newPhone, phone, setAppState } from "../fakes/phone";
import { allowLocation, kill, records, startProcess } from "../support/app";
import { driveNorth, endOf, fixAt, HOUR, MINUTE, setUp, startOf } from "../support/records";

const reconcile = () => require("@/services/recording/reconcile").reconcileRecording();

async function startRecording() {
  allowLocation({ background: true });
  const repository = await setUp(await startProcess());
  await repository.settings.update({ plusMode: true });
  await repository.missions.start(startOf());
  await reconcile();
  return repository;
}

/** Eight hours of driving between stops, with noise and the odd wild fix. */
function workingDay(startAt) {
  const random = randomLcg(1);
  const place = { north: 0, east: 0 };
  return Array.from({ length: (8 * HOUR) / 2000 }, (_, step) => {
    const speedMps = step % 240 < 130 ? 12 : 0;
    place[Math.floor(step / 35) % 2 ? "north" : "east"] += speedMps * 2;
    const wildM = random() < 0.004 ? 900 : 0;
    return fixAt(startAt + step * 2000, place.north + random() * 4 + wildM, place.east + random() * 4, {
      speedMps,
    });
  });
}

test("eight hours with restarts and late, reordered and repeated batches give the same route as an unbroken run", async () => {
  const startAt = Date.now();
  const fixes = workingDay(startAt);

  async function routeFrom(batches, shouldRestart, hasScreen) {
    kill();
    newPhone();
    jest.setSystemTime(startAt);
    await startRecording();
    const { name, options } = phone.task;
    phone.appState = "background";
    for (const batch of batches) {
      jest.setSystemTime(Math.max(Date.now(), ...batch.map(({ t }) => t)));
      if (shouldRestart()) {
        kill();
        require("@/services/recording/task");
      }
      require("@/store/recorder").useRecorder.setState({ hasScreen: hasScreen() });
      await runTask(name, taskEvent(batch, options));
    }
    const { missions, routes } = await records();
    await missions.end(endOf({ now: startAt + 8 * HOUR }));
    const { gpsDistanceM, movingMs, standingMs, foundStops } = await missions.detail("mission");
    return { gpsDistanceM, movingMs, standingMs, foundStops, points: await routes.points("mission") };
  }

  const random = randomLcg(2);
  const messy = [];
  for (let next = 0; next < fixes.length;) {
    const [repeated, size] = [Math.floor(random() * 4), 1 + Math.floor(random() * 20)];
    const lateByMs = random() < 0.1 ? random() * 20 * MINUTE : 0;
    messy.push({
      arrivesAt: fixes[next].t + lateByMs,
      batch: fixes.slice(Math.max(0, next - repeated), (next += size)).reverse(),
    });
  }
  messy.sort((one, other) => one.arrivesAt - other.arrivesAt);

  const unbroken = await routeFrom(
    [fixes],
    () => false,
    () => true,
  );
  expect(
    await routeFrom(
      messy.map(({ batch }) => batch),
      () => random() < 0.02,
      () => random() < 0.95,
    ),
  ).toEqual(unbroken);
  const drivenM = fixes.filter(({ speedMps }) => speedMps > 0).length * 24;
  expect(Math.abs(unbroken.gpsDistanceM / drivenM - 1)).toBeLessThan(0.02);
  expect(unbroken.foundStops.length).toBeGreaterThanOrEqual(59);
  expect(unbroken.standingMs / (8 * HOUR)).toBeCloseTo(110 / 240, 1);
});

test("fixes from before the start, inside a pause or from the future are dropped; a late one from before a pause is kept", async () => {
  const { missions, routes } = await startRecording();
  const { name, options } = phone.task;
  const startAt = Date.now();
  await missions.pause("mission", startAt + 100_000);
  jest.setSystemTime(startAt + 200_000);
  await runTask(name, taskEvent([...driveNorth(startAt - 100_000, 300), fixAt(startAt + HOUR, 0)], options));
  const times = (await routes.points("mission")).map(({ t }) => t - startAt);
  expect([times[0], times.at(-1)]).toEqual([0, 100_000]);
  expect(phone.task).toBeNull();
});

test("a batch that arrives after End changes nothing, and stops a task that outlived the mission", async () => {
  const { missions } = await startRecording();
  const startAt = Date.now();
  jest.setSystemTime(startAt + 10 * MINUTE);
  await emitFixes(driveNorth(startAt, 300));
  await missions.end(endOf());
  const ended = await missions.detail("mission");
  kill();
  phone.appState = "background";
  const repository = await startProcess();
  await emitFixes(driveNorth(startAt, 600));
  expect(await repository.missions.detail("mission")).toEqual(ended);
  expect(phone.task).toBeNull();
});

describe("with no screen", () => {
  let spy;
  afterEach(() => spy?.mockRestore());

  async function leaveNoScreen() {
    await startRecording();
    kill();
    setAppState("background");
    require("@/services/recording/task");
  }

  async function driveOn(seconds, fromM) {
    const fixes = driveNorth(Date.now(), seconds, { fromM });
    jest.setSystemTime(fixes.at(-1).t);
    await emitFixes(fixes);
  }

  /** Each native call of the connections opened from now on goes through `before`, which may hold it up. */
  function watchNativeCalls(before) {
    const sqlite = require("../fakes/sqlite");
    spy?.mockRestore();
    const open = sqlite.openDatabaseAsync;
    const watched = (native) =>
      Object.fromEntries(
        Object.entries(native).map(([name, call]) => [
          name,
          async (...args) => {
            await before(typeof args[0] === "string" ? args[0] : name);
            const result = await call(...args);
            return name === "prepareAsync" || name.startsWith("execute") ? watched(result) : result;
          },
        ]),
      );
    spy = jest
      .spyOn(sqlite, "openDatabaseAsync")
      .mockImplementation(async (...args) => watched(await open(...args)));
  }

  /** Android destroys the runtime before that native call: it never answers, and its connection stays open. */
  function destroyRuntimeAt(call) {
    return new Promise((destroyed) => {
      watchNativeCalls(() => call-- <= 0 && (destroyed(true), new Promise(() => {})));
    });
  }

  test("a runtime that is destroyed at any native call leaves no lock, and loses at most its own batch", async () => {
    await leaveNoScreen();
    let fromM = 0;
    for (let call = 0, isDestroyed = true; isDestroyed; call++, fromM += 300) {
      isDestroyed = await Promise.race([destroyRuntimeAt(call), driveOn(20, fromM)]);
      spy.mockRestore();
      forgetAppModules();
      require("@/services/recording/task");
      const other = nodeSqlite(join(phone.folder, "records.db"));
      await other.exec("PRAGMA busy_timeout = 0; BEGIN IMMEDIATE; COMMIT");
      await other.close();
    }
    const { missions } = await records();
    await missions.end(endOf());
    const { gpsDistanceM } = await missions.detail("mission");
    expect(gpsDistanceM).toBeGreaterThan(1000);
    expect(gpsDistanceM).toBeLessThanOrEqual(fromM);
  });

  test("a batch is one statement on a connection that is then closed, and counts before it is folded in", async () => {
    await leaveNoScreen();
    const calls = [];
    watchNativeCalls((call) => void calls.push(call));
    await driveOn(200, 0);
    expect(calls.filter((call) => /insert|update|delete|begin/i.test(call))).toEqual([
      expect.stringMatching(/^insert into waiting_batches/),
    ]);
    expect(calls.at(-1)).toBe("closeAsync");
    const repository = await records();
    expect((await repository.routes.points("mission")).length).toBeGreaterThan(90);
    await repository.missions.end(endOf());
    expect((await repository.missions.detail("mission")).gpsDistanceM).toBeCloseTo(3000, -1);
  });

  test("fixes every 2 s wake the app once in 20 s", async () => {
    await leaveNoScreen();
    for (const fix of driveNorth(Date.now(), 600)) {
      jest.setSystemTime(fix.t);
      await emitFixes([fix]);
    }
    expect(phone.task.jobs).toBe(30);
  });
});

test("a damaged chunk or batch costs only its own part of the route", async () => {
  const { missions, routes } = await startRecording();
  const startAt = Date.now();
  await routes.record(driveNorth(startAt, 600), startAt + 600_000);
  await phone.connections[0]
    .exec(`update route_chunks set points = x'0aff', tracker_json = '{', fixes_json = '7'
    where rowid in (2, (select max(rowid) from route_chunks)); insert into waiting_batches values ('mission', ${startAt + 600_000}, '[')`);
  await routes.record(driveNorth(startAt + 602_000, 200, { fromM: 9030 }), startAt + 802_000);
  await missions.end(endOf({ now: startAt + 802_000 }));
  expect((await missions.detail("mission")).gpsDistanceM).toBeCloseTo(12_030, -1);
});

test("an error event without data is ignored, and recording goes on", async () => {
  const { routes } = await startRecording();
  await runTask(phone.task.name, { data: null, error: { message: "kCLErrorDomain 0" } });
  await emitFixes([fixAt(Date.now(), 0)]);
  expect(await routes.points("mission")).toHaveLength(1);
});

test.each([20, 21])("%i racing pauses and resumes leave the GPS as the last one asked", async (count) => {
  const { missions } = await startRecording();
  await Promise.all(
    Array.from({ length: count }, (_, turn) => [
      missions[turn % 2 ? "resume" : "pause"]("mission", Date.now()),
      reconcile(),
    ]).flat(),
  );
  expect([phone.task !== null, phone.watchers.size]).toEqual([count % 2 === 0, 0]);
  expect(require("@/store/recorder").useRecorder.getState()).toMatchObject({
    sourceFault: null,
    saveFault: null,
  });
});

test("the entry file defines the task before the router loads", () => {
  let tasksWhenRouterLoads;
  jest.doMock("expo-router/entry", () => (tasksWhenRouterLoads = phone.definedTasks.size));
  require("../../index");
  expect(tasksWhenRouterLoads).toBe(1);
});
