// The recorder with no screen at all, as when the phone starts the app just to hand it fixes.
import { randomLcg } from "d3-random";
import { emitFixes, runTask, taskEvent } from "../fakes/location";
import { newPhone, phone } from "../fakes/phone";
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

  async function routeFrom(batches, shouldRestart) {
    kill();
    newPhone();
    jest.setSystemTime(startAt);
    await startRecording();
    phone.appState = "background";
    for (const batch of batches) {
      jest.setSystemTime(Math.max(Date.now(), ...batch.map(({ t }) => t)));
      if (shouldRestart()) {
        kill();
        require("@/services/recording/task");
      }
      await emitFixes(batch);
    }
    const { missions, routes } = await records();
    await missions.end(endOf({ now: startAt + 8 * HOUR }));
    const { gpsDistanceM, movingMs, standingMs } = await missions.detail("mission");
    return { gpsDistanceM, movingMs, standingMs, points: await routes.points("mission") };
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

  const unbroken = await routeFrom([fixes], () => false);
  expect(
    await routeFrom(
      messy.map(({ batch }) => batch),
      () => random() < 0.02,
    ),
  ).toEqual(unbroken);
  const drivenM = fixes.filter(({ speedMps }) => speedMps > 0).length * 24;
  expect(Math.abs(unbroken.gpsDistanceM / drivenM - 1)).toBeLessThan(0.02);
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
  expect(require("@/store/recorder").useRecorder.getState().fault).toBeNull();
});

test("the entry file defines the task before the router loads", () => {
  let tasksWhenRouterLoads;
  jest.doMock("expo-router/entry", () => (tasksWhenRouterLoads = phone.definedTasks.size));
  require("../../index");
  expect(tasksWhenRouterLoads).toBe(1);
});
