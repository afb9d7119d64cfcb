import { pinLook, pinNear, pinsOf } from "@/domain/route/pins";
import { follow, toScreen, zoomAbout } from "@/domain/route/planeView";
import { spansAtStops, stopAtHand, UNMARKED, visitsOf } from "@/domain/stops";
import { fixAt } from "../support/records";

const stop = (seq, status, north = null, change) => ({
  ...{ ...UNMARKED, id: `${seq}`, seq, status, arrivedAt: 0, lat: null, lng: null },
  ...(north !== null && fixAt(0, north)),
  ...change,
});

const FOUND = [
  { startAt: 100_000, endAt: 200_000 },
  { startAt: 240_000, endAt: 300_000 },
];

test.each([
  [80, undefined],
  [90, 0],
  [150, 0],
  [220, 0],
  [232, 1],
  [340, 1],
  [350, undefined],
])("a stop marked at %i s takes over found stop %s", (seconds, index) => {
  expect(visitsOf(stop(1, "done", null, { markedAt: seconds * 1000 }), FOUND)[0]).toBe(FOUND[index]);
});

test.each([
  [
    "the next of a list made at the depot",
    [stop(1, "done", 0), stop(2, "pending", 0), stop(3, "pending", 0)],
    900,
    2,
  ],
  ["the one added here, out of turn", [stop(1, "pending", 0), stop(2, "pending", 880)], 900, 2],
  ["not one that was passed over", [stop(1, "pending", 0), stop(2, "done", 500)], 900, undefined],
  ["that one, on coming back to it", [stop(1, "pending", 0), stop(2, "done", 500)], 20, 1],
])("the stop at hand is %s", (_, stops, north, seq) => {
  expect(stopAtHand(stops, fixAt(0, north))?.seq).toBe(seq);
});

test("stops at one parking place count their time once", () => {
  const times = [
    [500, 100],
    [0, 60],
    [0, 60],
    [300, null],
  ];
  expect(spansAtStops(times.map(([arrivedAt, spentMs]) => ({ arrivedAt, spentMs })))).toEqual([
    { startAt: 0, endAt: 60 },
    { startAt: 500, endAt: 600 },
  ]);
});

test("crowded done stops are dots until there is room; failed ones are numbered, on top, and win a tap", () => {
  const stops = [stop(1, "failed", 0), stop(2, "done", 30), stop(3, "done", 60), stop(4, "done", 2000)];
  const pins = pinsOf({ stops, endAt: null, startLat: null, endLat: null }, [], { lines: [] });
  const numbersAt = (scale) => pins.map((pin) => pinLook(pin, scale).text);
  expect(numbersAt(0.1)).toEqual([undefined, undefined, "4", "1"]);
  expect(numbersAt(2)).toEqual(["2", "3", "4", "1"]);
  const onScreen = ({ lat }) => ({ x: 0, y: (lat - 41.9) * 11_120 });
  expect([3, 190, 100].map((y) => pinNear({ x: 0, y }, pins, onScreen)?.id)).toEqual(["1", "4", undefined]);
});

test("zooming keeps the point under the fingers there, and the camera follows a marker that was in view", () => {
  const [camera, size, place] = [
    { x: 50, y: 80, scale: 0.5 },
    { width: 300, height: 200 },
    { x: 250, y: 0 },
  ];
  const fingers = toScreen(place, camera, size);
  expect(toScreen(place, zoomAbout(camera, 2, fingers, size), size)).toEqual(fingers);
  const far = { x: 900, y: 0 };
  expect(follow(camera, place, { x: 260, y: 0 }, size)).toBe(camera);
  expect(follow(camera, place, far, size)).toEqual({ ...far, scale: 0.5 });
  expect(follow(camera, far, { x: 910, y: 0 }, size)).toBe(camera);
});
