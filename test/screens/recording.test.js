import { Platform } from "react-native";
import { emitFixes } from "../fakes/location";
import { phone, setAppState } from "../fakes/phone";
import * as app from "../support/app";
import { driveNorth, MINUTE } from "../support/records";

const { screen, sees, seesFigure, seesNo, tap } = app;
const isAndroid = Platform.OS === "android";
const isGpsOn = () => phone.task !== null || phone.watchers.size > 0;
const withPlus = (records) => records.settings.update({ plusMode: true });

const driveBehindAnotherApp = (seconds, fromM = 0) =>
  app.switchAway(seconds * 1000, async () => {
    const fixes = driveNorth(Date.now(), seconds, { fromM });
    jest.setSystemTime(fixes.at(-1).t);
    await emitFixes(fixes);
  });

test("turning Plus on explains each permission first, foreground before background, and starts no GPS", async () => {
  await app.launchWith(undefined, "/settings");
  await app.toggle("Plus mode", true);
  sees("Use your location?");
  expect(phone.prompts).toEqual([]);
  await tap("Continue");
  sees("Record behind other apps?");
  expect(phone.prompts).toEqual(["foreground"]);
  await tap("Continue");
  expect(phone.prompts).toEqual(["foreground", "background", ...(isAndroid ? ["notification"] : [])]);
  expect(isGpsOn()).toBe(false);
});

test("with Plus the route is recorded behind other apps; pause, Plus off and wipe each stop that", async () => {
  app.allowLocation({ background: true });
  await app.launchWith(withPlus);
  await app.startMission();
  sees("Searching for GPS…");
  await driveBehindAnotherApp(600);
  sees("Recording, also in the background");
  seesFigure("So far: 5.6 mi");

  await tap("Pause");
  await app.wait(3000);
  expect(isGpsOn()).toBe(false);
  await tap("Resume", "Back", "Settings");
  expect(phone.task).not.toBeNull();
  await app.toggle("Plus mode", false);
  expect([phone.task, phone.watchers.size]).toEqual([null, 1]);
  await app.toggle("Plus mode", true);
  expect([phone.task !== null, phone.watchers.size]).toEqual([true, 0]);
  await tap("Wipe all data", "Wipe everything");
  expect(isGpsOn()).toBe(false);
});

test.each([
  ["without Plus", false, "granted"],
  ["with background location refused", true, "denied"],
])(
  "%s, the route is recorded only while the app is open, and the gap is listed",
  async (_, plusMode, background) => {
    app.allowLocation();
    phone.grants.background = background;
    await app.launchWith((records) => records.settings.update({ plusMode }));
    await app.startMission();
    await app.drive(driveNorth(Date.now(), 120));
    sees("Recording only while the app is open");
    expect(screen.queryAllByText(/Allow location all the time/)).toHaveLength(plusMode ? 1 : 0);
    await driveBehindAnotherApp(420, 1800);
    await app.drive(driveNorth(Date.now(), 60, { fromM: 8100 }));
    await app.endMission("1005.6");
    expect(isGpsOn()).toBe(false);
    await tap(/Acme/);
    await tap("1 gap · 7 min · App not in front");
    sees(/^0?9:02.*–0?9:09.* · App not in front/);
    sees("30% of the time");
    expect(screen.queryAllByText(/^Plus mode, free/)).toHaveLength(plusMode ? 0 : 1);
  },
);

test.each([
  ["location is denied", () => (phone.grants.foreground = "denied"), /^Location is denied/, "Open settings"],
  [
    "“Allow once” expires",
    () => (phone.grants.foreground = "expired"),
    /^Allow location to record/,
    "Allow location",
  ],
  [
    "only approximate location is left",
    () => (phone.precise = false),
    /^Only approximate location/,
    "Open settings",
  ],
  [
    "location is switched off",
    () => (phone.locationOn = false),
    /^Location is switched off/,
    "Open settings",
  ],
  [
    "background location is withdrawn",
    () => (phone.grants.background = "denied"),
    /only while the app is open\. Allow/,
    "Open settings",
  ],
  ...(isAndroid
    ? [
        [
          "notifications are blocked",
          () => (phone.grants.notification = false),
          /notification is hidden/,
          "Open settings",
        ],
      ]
    : []),
])(
  "when %s in mid-mission, a banner offers the fix, and recording resumes after it",
  async (_, change, banner, fix) => {
    app.allowLocation({ background: true });
    await app.launchWith(withPlus);
    await app.startMission();
    seesNo(banner);
    await app.switchAway(MINUTE, change);
    sees(banner);
    await tap(fix);
    if (fix === "Open settings") expect(phone.openedSettings).toHaveLength(1);
    else await tap("Continue");

    await app.switchAway(MINUTE, () => {
      Object.assign(phone, { precise: true, locationOn: true });
      app.allowLocation({ background: true });
    });
    seesNo(banner);
    await driveBehindAnotherApp(600);
    seesFigure("So far: 5.6 mi");
  },
);

async function startWithPlus() {
  app.allowLocation({ background: true });
  await app.launchWith(withPlus);
  await app.startMission();
}

test.each([
  ["off", "location is off", "Location off", (isOn) => (phone.locationOn = isOn)],
  [
    "denied",
    "location is denied",
    "Location not allowed",
    (isOn) => (phone.grants.foreground = isOn ? "granted" : "denied"),
  ],
])(
  "with location %s, status and banner agree on both screens, and the gap names the cause",
  async (_, status, cause, set) => {
    await startWithPlus();
    await app.drive(driveNorth(Date.now(), 60));
    await app.switchAway(5 * MINUTE, () => set(false));
    for (const next of ["Back", /Active mission/]) {
      sees(`Not recording: ${status}`);
      sees(/^Location is (switched off|denied)/);
      await tap(next);
    }
    await app.switchAway(MINUTE, () => set(true));
    await app.drive(driveNorth(Date.now(), 60, { fromM: 5000 }));
    await app.wait(3000);
    sees(`1 gap · 6 min · ${cause}`);
  },
);

test.each([
  ["in Settings", () => app.switchAway(5000, () => (phone.locationOn = true))],
  ["in the quick settings, which send no event", () => ((phone.locationOn = true), app.wait(1000))],
])("location that is switched on %s records again, though the driver leaves at once", async (_, switchOn) => {
  phone.locationOn = false;
  await startWithPlus();
  await switchOn();
  await driveBehindAnotherApp(600);
  seesFigure("So far: 5.6 mi");
});

test("Start waits for no position, so GPS runs behind the map app, and the place is attached later", async () => {
  let findPosition;
  phone.position = new Promise((resolve) => (findPosition = resolve));
  app.allowLocation({ background: true });
  const { missions } = await app.launchWith(withPlus);
  await tap("Start Mission", "Use current location");
  await app.type("Start odometer", "1000");
  await tap("Start");
  expect(phone.task).not.toBeNull();
  await app.switchAway(5000, () => findPosition({ lat: 41.9, lng: -87.7 }));
  expect(await missions.open()).toMatchObject({ startLat: 41.9 });
});

describe.each([
  ["Pause", () => tap("Pause")],
  ["End", () => app.endMission("1000.7")],
])("%s", (_, stop) => {
  const recordedM = async () => {
    const { missions, routes } = await app.records();
    return (await routes.progress())?.distanceM ?? (await missions.history())[0].gpsDistanceM;
  };

  test("counts the batch that the phone was still holding back", async () => {
    await startWithPlus();
    await driveBehindAnotherApp(60);
    await driveBehindAnotherApp(16, 900);
    expect(phone.task.deferred).not.toEqual([]);
    await stop();
    await app.drive(driveNorth(Date.now(), 0, { fromM: 1140 }));
    expect(isGpsOn()).toBe(false);
    expect(await recordedM()).toBeCloseTo(1140, -1);
  });

  test("counts the fixes that were waiting for a retry", async () => {
    await startWithPlus();
    phone.failingSql = /insert .*"route_chunks"/;
    await app.drive(driveNorth(Date.now(), 76));
    sees("Route not being saved");
    phone.failingSql = null;
    await stop();
    expect(await recordedM()).toBeCloseTo(1140, -1);
  });
});

test("a pause that is undone while the last batch is awaited leaves the GPS running behind the map app", async () => {
  await startWithPlus();
  await driveBehindAnotherApp(60);
  await tap("Pause", "Resume");
  let task;
  await app.switchAway(3000, async () => {
    await jest.advanceTimersByTimeAsync(3000);
    task = phone.task;
  });
  expect(task).not.toBeNull();
});

test("after the app was swiped away, what came with no screen is in the route; after a force stop, the gap says so", async () => {
  await startWithPlus();
  screen.unmount();
  app.kill();
  setAppState("background");
  require("@/services/recording/task");
  const fixes = driveNorth(Date.now(), 600);
  jest.setSystemTime(fixes.at(-1).t);
  await emitFixes(fixes);
  app.kill();
  jest.setSystemTime(Date.now() + 10 * MINUTE);
  phone.appState = "active";
  await app.launch("/mission/active");
  seesFigure("So far: 5.6 mi");
  await app.drive(driveNorth(Date.now(), 60, { fromM: 12_000 }));
  await app.wait(3000);
  await tap("1 gap · 10 min · App not running");
  expect(screen.queryAllByRole("button", { name: "Battery settings" })).toHaveLength(isAndroid ? 1 : 0);
});

test("screens that are mounted behind another app, with the task still running, note no gap", async () => {
  await startWithPlus();
  screen.unmount();
  app.kill();
  phone.appState = "background";
  await app.launch();
  await app.drive(driveNorth(Date.now(), 60));
  const { missions, routes } = await app.records();
  const route = await routes.get((await missions.open()).id);
  expect([route.points.length > 20, route.outages]).toEqual([true, []]);
});

test.each([
  ["Yes, turn Plus on", true],
  ["No", false],
])("before the first mission, Plus is offered once: %s", async (answer, plusMode) => {
  app.allowLocation({ background: true });
  const { settings } = await app.launchWith();
  await tap("Start Mission");
  sees("Will another app be in front?");
  await tap(answer, "Back", "Start Mission");
  seesNo("Will another app be in front?");
  expect(await settings.get()).toMatchObject({ plusMode });
});

test("a task that is registered but silent is started again, and the silence is shown", async () => {
  app.allowLocation({ background: true });
  await app.launchWith(withPlus);
  await app.startMission();
  phone.task.isSubscribed = false;
  await app.wait(65_000);
  expect(phone.task.isSubscribed).toBe(true);
  await app.wait(2 * MINUTE);
  sees("No GPS fix for 3 min");
  await app.skipTo(Date.now() + 120 * MINUTE);
  await app.wait(5000);
  sees("No GPS fix for 2:03 h");
});

test("after a reboot, opening the app starts the recording again", async () => {
  app.allowLocation({ background: true });
  await app.launchWith(withPlus);
  await app.startMission();
  await driveBehindAnotherApp(300);
  phone.task.isSubscribed = false;
  await app.relaunch();
  seesFigure("So far: 2.8 mi");
  await driveBehindAnotherApp(300, 4500);
  seesFigure("So far: 5.6 mi");
});

test("fixes that can't be saved raise a banner, and are saved once there is room", async () => {
  app.allowLocation({ background: true });
  await app.launchWith(withPlus);
  await app.startMission();
  phone.failingSql = /insert .*"route_chunks"/;
  await driveBehindAnotherApp(600);
  sees(/^The route can't be saved: This phone is full/);
  phone.failingSql = null;
  await app.drive(driveNorth(Date.now(), 2, { fromM: 9000 }));
  seesNo(/can't be saved/);
  seesFigure("So far: 5.6 mi");
});
