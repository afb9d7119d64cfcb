import { within } from "@testing-library/react-native";
import { Platform } from "react-native";
import * as app from "../support/app";
import { addMission, at, driveNorth, stopOf } from "../support/records";

const { screen, sees, tap } = app;
const isAndroid = Platform.OS === "android";

describe("Mission Detail", () => {
  const open = (settings) =>
    app.launchWith(async (records) => {
      await records.settings.update(settings);
      await addMission(records, {
        from: "2026-03-15 09:00",
        to: "2026-03-15 09:10",
        fixes: driveNorth(at("2026-03-15 09:00"), 600),
      });
      await records.activity.saveStop(stopOf({ status: "failed" }));
      await records.activity.locateStop("stop", { lat: 41.93, lng: -87.7 });
    }, "/mission/mission");

  test("plays, pauses and scrubs, with the time, speed and distance at the marker", async () => {
    await open({ unit: "km" });
    sees("09:00 · 0.0 km");
    await app.fire(app.field("Replay position"), "valueChange", 0.5);
    sees("09:05 · 54 km/h · 4.5 km");
    await tap("Play replay");
    await app.wait(6000);
    await tap("Pause replay");
    await app.wait(6000);
    sees(/^09:07 · 5\d km\/h · 6.3 km$/);
  });

  describe("on the native map", () => {
    beforeEach(() => void (process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY = "a-key"));
    afterEach(() => void delete process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY);
    const map = () => screen.getByTestId("tile-map");

    test("a stop's number shows once there is room for it", async () => {
      const { activity } = await open({});
      await activity.saveStop(stopOf({ id: "next door", status: "done" }));
      await activity.locateStop("next door", { lat: 41.9305, lng: -87.7 });
      await app.relaunch("/mission/mission");
      expect(within(map()).queryByText("2")).toBeNull();
      const close = { latitude: 41.93, longitude: -87.7, latitudeDelta: 0.002, longitudeDelta: 0.002 };
      await app.fire(map(), "regionChangeComplete", close);
      expect(within(map()).getByText("2")).toBeOnTheScreen();
    });

    test("Android's is made anew after another screen has covered it", async () => {
      await open({});
      await tap("Edit mission");
      expect(screen.queryAllByTestId("tile-map", { includeHiddenElements: true })).toHaveLength(
        isAndroid ? 0 : 1,
      );
      await tap("Back");
      expect(within(map()).getAllByTestId("marker")).toHaveLength(3);
    });
  });

  test.each([true, false])(
    "with map tiles %s, uses the native map only where it is wanted and won't crash",
    async (mapTiles) => {
      await open({ mapTiles });
      const isNative = mapTiles && !isAndroid;
      expect(screen.queryAllByTestId("marker")).toHaveLength(isNative ? 3 : 0);
      expect(screen.queryAllByLabelText("Map of the route and its stops")).toHaveLength(isNative ? 0 : 1);
    },
  );
});

test("the map of a running mission has its place before its route is read, so the stops don't move", async () => {
  app.allowLocation();
  const { routes } = await app.launchWith();
  await app.startMission();
  await app.drive(driveNorth(Date.now(), 60));
  await tap("Back");
  const { get } = routes;
  let goOn;
  const held = new Promise((resolve) => (goOn = resolve));
  jest.spyOn(routes, "get").mockImplementationOnce((id) => held.then(() => get(id)));
  await app.press(screen.getByRole("timer"));
  expect(screen.getByTestId("map's place")).toHaveStyle({ height: 204 });

  goOn();
  await app.settle();
  expect(screen.queryByTestId("map's place")).toBeNull();
  expect(app.button("Full-screen map")).toBeOnTheScreen();
});
