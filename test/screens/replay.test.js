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
