// The running mission's time and distance when a clock or a break was wrong.
import { act } from "@testing-library/react-native";
import { emitFixes } from "../fakes/location";
import * as app from "../support/app";
import { driveNorth, HOUR, MINUTE } from "../support/records";

const { sees, seesFigure, tap } = app;

beforeEach(async () => {
  app.allowLocation({ background: true });
  await app.launchWith(({ settings }) => settings.update({ plusMode: true }));
  await app.startMission();
});

/** Five minutes of driving, a batch every 20 s, with fixes that far from the phone's clock. */
async function driveByClock(fromM, skewMs = 0) {
  const fixes = driveNorth(Date.now(), 300, { fromM }).slice(1);
  while (fixes.length > 0) {
    const batch = fixes.splice(0, 10);
    jest.setSystemTime(batch.at(-1).t);
    await act(() => emitFixes(batch.map((fix) => ({ ...fix, t: fix.t + skewMs }))));
  }
  await app.wait(1000);
}

test("with the clock set back an hour, the route and the stopwatch go on, and End asks about the times", async () => {
  await driveByClock(0);
  jest.setSystemTime(Date.now() - HOUR);
  await driveByClock(4500);
  seesFigure("So far: 5.6 mi");
  sees(/^0:10:0\d$/);
  await app.endMission("1005.6");
  sees(/^The phone's clock was set back .* saved as 09:00–09:10, 0:10 h/);
  await tap("Save these times");
  expect((await (await app.records()).missions.history())[0].gpsDistanceM).toBeCloseTo(9000, -2);
});

test("with the clock 3 minutes slow, the status is green, and End says so", async () => {
  await driveByClock(0, 3 * MINUTE);
  sees("Recording, also in the background");
  seesFigure("So far: 2.8 mi");
  await app.endMission("1002.8");
  sees(/^The phone's clock is 3 min behind GPS time/);
});

test("the live distance follows a corrected break", async () => {
  await driveByClock(0);
  await tap("Pause", "Resume");
  const { missions } = await app.records();
  const [{ startAt }] = (await missions.open()).pauses;
  const corrected = { startAt: startAt - 150_000, endAt: startAt };
  await missions.correctPause({ missionId: (await missions.open()).id, startAt, corrected, now: Date.now() });
  await app.wait(30_000);
  seesFigure("So far: 1.4 mi");
});
