// A round of many stops: one tap each, or none with Plus.
import { act } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { phone } from "../fakes/phone";
import * as app from "../support/app";
import { driveNorth, fixAt, HOUR, MINUTE, roundNorth, startOf, stopOf } from "../support/records";

const { screen, sees, seesFigure, seesNo, tap } = app;

async function onMission({ plusMode = false, prepare } = {}) {
  app.allowLocation({ background: true });
  return app.launchWith(async (records) => {
    await records.settings.update({ plusMode, mapTiles: false });
    await records.missions.start(startOf());
    await prepare?.(records);
  }, "/mission/active");
}

const stored = async () => (await app.records()).missions.detail("mission");
const stops = async () => (await stored()).stops;

test("Done logs one stop however fast it is tapped twice, with when and where, and Undo takes it back", async () => {
  await onMission();
  expect(app.button("Undo")).toBeDisabled();
  await app.doubleTap("Done: Stop 1");
  expect(await stops()).toMatchObject([
    { label: "Stop 1", status: "done", markedAt: expect.closeTo(Date.now(), -3), markedLat: 41.9 },
  ]);
  await tap("Done: Stop 2", "Undo: Stop 2");
  seesFigure("Stops: 1");
  expect(app.button("Undo")).toBeDisabled();
});

test("Done marks the pending stop at hand, which then reads the time and place of its marking", async () => {
  await onMission({
    async prepare({ activity }) {
      for (const label of ["Mill Rd", "Oak St"]) await activity.saveStop(stopOf({ id: label, label }));
      await activity.locateStop("Mill Rd", { lat: 41.8, lng: -87.7 });
    },
  });
  await app.skipTo(Date.now() + HOUR);
  await tap("Done: Mill Rd");
  sees("10:00 · Done");
  expect(await stops()).toMatchObject([{ lat: 41.8, markedLat: 41.9 }, { status: "pending" }]);
  await tap("Done: Oak St", "Undo: Oak St");
  expect((await stops())[1]).toMatchObject({ status: "pending", markedAt: null, markedLat: null });
});

test("Failed is saved at once, then takes a reason in one tap, with a note", async () => {
  await onMission();
  await tap("Failed: Stop 1");
  expect(await stops()).toMatchObject([{ status: "failed", reason: null }]);
  await app.type("Note (optional)", "Gate locked");
  await tap("No access");
  sees("09:00 · Failed · No access · Gate locked");
  await tap("Failed: Stop 2", "Close", "Stop 1");
  await app.choose("Refused");
  await tap("Save stop");
  expect((await stops()).map(({ reason }) => reason)).toEqual(["refused", null]);
  await tap("Mark Stop 1 done");
  expect((await stops())[0]).toMatchObject({ status: "done", reason: null });
});

test.each([
  ["Mark Stop 1 done", "Undo: Stop 1"],
  ["Mark Stop 1 done", "Undo done for Stop 1"],
  ["Mark Stop 1 done", "Mark Stop 1 failed"],
  ["Undo failed for Stop 1", "Undo: Stop 1"],
  ["Undo failed for Stop 1", "Mark Stop 1 failed"],
])("a stray %j is taken back by %j, with its time, place and reason", async (slip, button) => {
  await onMission();
  await tap("Failed: Stop 1", "No access", "Done: Stop 2");
  const before = await stops();
  await app.skipTo(Date.now() + HOUR);
  await tap(slip, button);
  expect(await stops()).toEqual(before);
  expect(app.button("Undo")).toBeDisabled();
});

test("Undo keeps a new stop that has been given a note", async () => {
  await onMission();
  await tap("Failed: Stop 1");
  await app.type("Note (optional)", "Gate locked");
  await tap("Save note", "Undo: Stop 1");
  expect(await stops()).toMatchObject([{ status: "pending", note: "Gate locked" }]);
});

test.each([
  ["a poor fix", () => (phone.position = { lat: 41.91, lng: -87.7, accuracyM: 1500 })],
  [
    "a fix from half a minute ago",
    () => Object.assign(phone, { position: null, lastKnown: fixAt(Date.now() - 30_000, 0) }),
  ],
])("%s pins no stop", async (_, spoil) => {
  await onMission();
  spoil();
  await tap("Done: Stop 1", "Add Stop", "Save stop");
  await app.wait(11_000);
  expect(await stops()).toMatchObject(Array(2).fill({ lat: null, markedLat: null }));
});

test("a pin can be cleared", async () => {
  await onMission();
  await tap("Done: Stop 1", "09:00 · Done", "Clear its pin on the map");
  seesNo("Clear its pin on the map");
  expect(await stops()).toMatchObject([{ status: "done", lat: null, markedLat: null }]);
});

describe("after four doors, with Done tapped only at the third", () => {
  async function driveRound(plusMode) {
    await onMission({ plusMode });
    const fixes = roundNorth(Date.now(), 4);
    const atThirdDoor = fixes.findIndex(({ t }) => t >= Date.now() + 5 * MINUTE + 10_000);
    await app.drive(fixes.slice(0, atThirdDoor));
    await tap("Done: Stop 1");
    await app.drive(fixes.slice(atThirdDoor));
  }

  test("the others are suggested, count nowhere, and are kept in one tap, in their order", async () => {
    await driveRound(true);
    expect(screen.getAllByText(/^Stop found · 09:0\d · 1 min$/)).toHaveLength(3);
    seesFigure("Stops: 1");
    await tap("End Mission");
    sees("3 more stops found");
    await tap("Keep as done");
    seesNo(/stops found/);
    await app.type("End odometer", "1001.9");
    await tap("Save mission");
    const mission = await stored();
    expect(mission.stops.map(({ label, foundByGps }) => [label, foundByGps])).toEqual([
      ["Stop 1", true],
      ["Stop 2", true],
      ["Stop 3", false],
      ["Stop 4", true],
    ]);
    for (const { spentMs } of mission.stops) expect(spentMs / MINUTE).toBeCloseTo(1.3, 0);
    expect(mission.atStopsMs).toBe(mission.stops.reduce((total, { spentMs }) => total + spentMs, 0));
  });

  test("they can be gone through, also after the mission, and the time at stops follows", async () => {
    await driveRound(true);
    await app.endMission("1001.9");
    const before = await stored();
    expect(before.atStopsMs).toBe(before.stops[0].spentMs);
    await tap(/Acme/, "Go through");
    await app.press(screen.getAllByRole("checkbox")[0]);
    await tap("Keep 2 stops as done");
    seesNo(/stops? found/i);
    sees(/Done · 1 min · found by GPS/);
    expect((await stored()).atStopsMs / before.atStopsMs).toBeCloseTo(3, 1);
    await tap("Stop 1", "Edit stop", "Delete stop", "Delete");
    expect((await stored()).atStopsMs / before.atStopsMs).toBeCloseTo(2, 1);
  });

  test("one that is dropped stays away when the route is worked out again", async () => {
    await driveRound(true);
    await tap("End Mission", "Go through");
    for (const box of screen.getAllByRole("checkbox")) await app.press(box);
    await tap("Keep none", "Edit mission");
    await app.pickDate("Start time", Date.now() - HOUR);
    await tap("Save");
    await app.type("End odometer", "1001.9");
    await tap("Save mission", /Acme/);
    sees("Activity");
    seesNo(/stops? found/i);
  });

  test("without Plus, none is suggested", async () => {
    await driveRound(false);
    await tap("End Mission");
    seesNo(/found/);
  });
});

test("a door that is tried twice is one stop, and one that was only planned has no arrival", async () => {
  await onMission({ plusMode: true });
  const [startAt, fixes] = [Date.now(), roundNorth(Date.now(), 4)];
  const driveToDoor = (door) =>
    app.drive(
      fixes.splice(
        0,
        fixes.findIndex(({ t }) => t >= startAt + (2 * door - 1) * MINUTE + 10_000),
      ),
    );
  await driveToDoor(1);
  await tap("Failed: Stop 1", "No answer");
  await driveToDoor(3);
  await tap("Mark Stop 1 done");
  await driveToDoor(4);
  await tap("Add Stop", "Save stop");
  await app.drive(fixes);
  await tap("End Mission");
  sees("1 more stop found");
  await tap("Keep as done");
  await app.type("End odometer", "1001.9");
  await tap("Save mission", /Acme/);
  seesNo(/stops? found/i);
  const [retried, kept, planned] = await stops();
  expect(retried.arrivedAt).toBeLessThan(startAt + 2 * MINUTE);
  expect(retried.markedAt).toBeGreaterThan(startAt + 5 * MINUTE);
  expect([kept.foundByGps, planned.status, planned.spentMs]).toEqual([true, "pending", null]);
  expect((await stored()).atStopsMs / retried.spentMs).toBeCloseTo(4, 0);
});

test("a tap on a pin opens its stop, also on the full-screen map", async () => {
  await onMission({
    async prepare({ activity, routes }) {
      await routes.record(driveNorth(Date.now(), 2), Date.now() + 2000);
      await activity.saveStop(stopOf({ label: "Mill Rd", status: "failed" }));
      await activity.locateStop("stop", fixAt(0, 3000));
    },
  });
  await tap("Full-screen map");
  sees("Route");
  const { x, y } = screen.UNSAFE_getAllByProps({ children: "1", textAnchor: "middle" }).at(-1).props;
  await act(async () => fireGestureHandler(getByGestureTestId("map tap"), [{ x: x + 5, y }]));
  await app.settle();
  expect(app.field("Label")).toHaveDisplayValue("Mill Rd");
});
