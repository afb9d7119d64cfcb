import { randomLcg, randomNormal } from "d3-random";
import * as fc from "fast-check";
import { drawRoute, playbackOf, thinLines } from "@/domain/route/drawing";
import { usableFix, usableFixes } from "@/domain/route/fix";
import { haversineM } from "@/domain/route/geometry";
import { measureRoute } from "@/domain/route/measure";
import { packPoints, unpackPoints } from "@/domain/route/packing";
import { scaleBar } from "@/domain/route/planeView";
import { finishTracking, newTracker, track } from "@/domain/route/tracker";
import { driveNorth, fixAt, MINUTE } from "../support/records";

const T0 = 1_780_000_000_000;
const second = (count) => T0 + count * 1000;

function record(
  raw,
  { spans = [{ startAt: T0, endAt: raw.at(-1).t }], outages = [], isOnFoot = false } = {},
) {
  const [tracker, course] = [newTracker(), { spans, outages, isOnFoot }];
  const route = { ...finishTracking(tracker, course, track(tracker, usableFixes(raw), course)), outages };
  return {
    ...route,
    spans,
    liveM: tracker.meter.distanceM,
    ...measureRoute(route, spans),
    gaps: drawRoute(route, spans).gaps,
  };
}

const expectWithin = (actual, truth, share) => expect(Math.abs(actual / truth - 1)).toBeLessThan(share);

/** Drives through the corners, a fix every `everyS` seconds, with noise that wanders as a phone's does. */
function driveThrough(
  corners,
  { speedMps = 9, everyS = 2, noiseM = 0, accuracyM = 5, reported = speedMps, seed = 1 } = {},
) {
  const normal = randomNormal.source(randomLcg(seed))();
  const fixes = [];
  const error = [0, 0];
  let [truthM, alongM] = [0, 0];
  corners.slice(1).forEach((to, index) => {
    const from = corners[index];
    const lengthM = Math.hypot(to[0] - from[0], to[1] - from[1]);
    for (; alongM <= truthM + lengthM; alongM += speedMps * everyS) {
      const [north, east] = [0, 1].map((axis) => {
        error[axis] = error[axis] * 0.95 + normal() * noiseM * 0.31;
        return from[axis] + ((to[axis] - from[axis]) * (alongM - truthM)) / lengthM + error[axis];
      });
      fixes.push(fixAt(second(fixes.length * everyS), north, east, { accuracyM, speedMps: reported }));
    }
    truthM += lengthM;
  });
  return { fixes, truthM };
}

const ZIGZAG = Array.from({ length: 41 }, (_, turn) => [
  Math.ceil(turn / 2) * 150,
  Math.floor(turn / 2) * 150,
]);
const DEAD_ENDS = Array.from({ length: 10 }, (_, street) =>
  [0, 200, 0].map((east) => [street * 200, east]),
).flat();

test("a degree of latitude is 111.195 km, and the date line is no barrier", () => {
  expect(haversineM({ lat: 10, lng: 5 }, { lat: 11, lng: 5 })).toBeCloseTo(111_195, 0);
  expect(haversineM({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBeCloseTo(111.2, 1);
});

test.each([
  [9.9, 0],
  [10.1, 10.1],
])("a step of %s m counts as %s m", (stepM, countedM) => {
  const route = { points: [fixAt(second(0), 0), fixAt(second(1), stepM)], outages: [] };
  expect(measureRoute(route, [{ startAt: T0, endAt: second(1) }]).gpsDistanceM).toBeCloseTo(countedM, 2);
});

test("distance counts from the last counted point, and skips points worse than 50 m", () => {
  const points = [0, 6, 12, 18, 24].map((north, index) => fixAt(second(index), north));
  points.splice(2, 0, fixAt(second(1.5), 0, 900, { accuracyM: 51 }));
  expect(measureRoute({ points, outages: [] }, [{ startAt: T0, endAt: second(4) }]).gpsDistanceM).toBeCloseTo(
    24,
    2,
  );
});

test.each([
  { accuracyM: 0 },
  { accuracyM: -1 },
  { accuracyM: null },
  { accuracyM: 50.1 },
  { lat: NaN },
  { lat: 91 },
  { lat: 0, lng: 0 },
  { t: NaN },
])("a fix with %j is of no use", (fault) => expect(usableFix(fixAt(T0, 0, 0, fault))).toBeNull());

test("a point is stored every 25 m when driving, and every 15 s at the held position when parked", () => {
  expect(
    record(driveNorth(T0, 100, { speedMps: 5 }))
      .points.map(({ t }) => (t - T0) / 1000)
      .slice(0, 4),
  ).toEqual([0, 6, 12, 18]);
  const parked = record(Array.from({ length: 61 }, (_, index) => fixAt(second(index), (index % 5) * 4)));
  expect(parked.points.map(({ t }) => (t - T0) / 1000)).toEqual([0, 15, 30, 45, 60]);
  expect(new Set(parked.points.map(({ lat }) => lat)).size).toBe(1);
  expect(parked).toMatchObject({ gpsDistanceM: 0, standingMs: MINUTE, movingMs: 0, gaps: [] });
});

describe.each([
  ["city blocks", ZIGZAG],
  ["dead-end streets", DEAD_ENDS],
])("through %s", (_, corners) => {
  test.each([
    ["a good phone", { noiseM: 2, everyS: 1 }, 0.025],
    ["a phone that never knows its speed", { noiseM: 2, everyS: 1, reported: null }, 0.035],
    ["a phone that reports speed 0", { noiseM: 2, everyS: 1, reported: 0 }, 0.035],
    ["a noisy phone", { noiseM: 8, accuracyM: 20, everyS: 1 }, 0.05],
    ["a slow queue", { noiseM: 1, speedMps: 2.5 }, 0.035],
  ])("%s measures the length driven", (__, phone, share) => {
    const { fixes, truthM } = driveThrough(corners, phone);
    expectWithin(record(fixes).gpsDistanceM, truthM, share);
  });
});

test("fixes half a minute apart on a motorway are all kept", () => {
  const { fixes, truthM } = driveThrough(
    [
      [0, 0],
      [30_000, 0],
    ],
    { speedMps: 40, everyS: 30 },
  );
  const route = record(fixes);
  expect(route.points).toHaveLength(fixes.length);
  expectWithin(route.gpsDistanceM, truthM, 0.001);
});

test.each([
  ["one wild fix", (fix, index) => (index === 50 ? fixAt(fix.t, 700, 4000, { speedMps: 15 }) : fix)],
  ["a stale first fix", (fix, index) => (index === 0 ? fixAt(fix.t, -3000) : fix)],
  ["a wild last fix", (fix, index) => (index === 200 ? fixAt(fix.t, 0, 9000) : fix)],
  [
    "a reflection off tower blocks",
    (fix, index) => (index % 40 > 33 ? { ...fix, lng: fix.lng + 0.002 } : fix),
  ],
  [
    "a tunnel that snaps back to its entrance",
    (fix, index) => (index > 80 && index < 125 ? fixAt(fix.t, 1200, 0, { speedMps: null }) : fix),
  ],
  [
    "a tunnel that freezes the position",
    (fix, index) => (index > 80 && index < 125 ? fixAt(fix.t, 2400, 0, { speedMps: 15 }) : fix),
  ],
  [
    "a silence, then a snap back",
    (fix, index) =>
      index > 60 && index < 90
        ? { ...fix, accuracyM: 200 }
        : index >= 90 && index < 130
          ? fixAt(fix.t, 1200)
          : fix,
  ],
])("%s adds no distance", (_, spoil) => {
  expectWithin(record(driveNorth(T0, 400).map(spoil)).gpsDistanceM, 6000, 0.01);
});

test("reflections that push the position a street's width sideways every 40 s add under a tenth", () => {
  const pushed = driveNorth(T0, 800, { speedMps: 8 }).map((fix, index) =>
    index % 20 > 16 ? { ...fix, lng: fix.lng + 0.0004 } : fix,
  );
  expectWithin(record(pushed).gpsDistanceM, 6400, 0.1);
});

test("a parked phone that jumps about, and a walk to the door, add nothing", () => {
  const jumps = Array.from({ length: 900 }, (_, index) =>
    fixAt(second(index * 2), index % 60 > 40 && index % 60 < 50 ? 90 : 0, 0, { accuracyM: 15 }),
  );
  const walk = driveThrough(
    [
      [0, 0],
      [35, 0],
      [0, 0],
    ],
    { speedMps: 1.3 },
  ).fixes;
  expect([record(jumps).gpsDistanceM, record(walk).gpsDistanceM]).toEqual([0, 0]);
});

/** A fix every 2 s along legs of [metres north, metres east, seconds], with a little wandering noise. */
function travel(legs, { knowsSpeed = true, accuracyM = 6, noiseM = 0.4, seed = 1 } = {}) {
  const normal = randomNormal.source(randomLcg(seed))();
  const [place, error, fixes] = [[0, 0], [0, 0], []];
  for (const [north, east, seconds] of legs) {
    for (let step = 0; step < seconds / 2; step++) {
      const at = [north, east].map((metres, axis) => {
        error[axis] = error[axis] * 0.95 + normal() * noiseM;
        return (place[axis] += (metres * 2) / seconds) + error[axis];
      });
      const speedMps = knowsSpeed ? Math.hypot(north, east) / seconds + 0.1 : null;
      fixes.push(fixAt(second(fixes.length * 2), ...at, { accuracyM, speedMps }));
    }
  }
  return fixes;
}
const stand = (seconds) => [0, 0, seconds];
const DRIVE = [400, 0, 40];
const toDoor = (metres) => [
  stand(10),
  [0, metres, metres * 0.8],
  stand(20),
  [0, -metres, metres * 0.8],
  stand(10),
];

describe.each([true, false])("on a round, where the phone knows its speed: %s", (knowsSpeed) => {
  const round = (legs, options) =>
    record(travel([stand(10), ...legs, stand(10)], { knowsSpeed, ...options }));

  test("walks to doors add nothing, and each is a found stop with its arrival and time spent", () => {
    const route = round([15, 90, 200].flatMap((metres) => [DRIVE, ...toDoor(metres)]).concat([DRIVE]));
    expectWithin(route.gpsDistanceM, 1600, 0.01);
    const seconds = route.foundStops.map(({ startAt, endAt }) => [
      (startAt - T0) / 1000,
      (endAt - startAt) / 1000,
    ]);
    expect(seconds.flat()).toEqual([50, 64, 154, 184, 378, 360].map((value) => expect.closeTo(value, -1.2)));
    expect(haversineM(route.foundStops[1], fixAt(0, 800))).toBeLessThan(10);
    expectWithin(route.movingMs, 160_000, 0.15);
  });

  test("a red light is no stop, but a long wait is", () => {
    expect(round([DRIVE, stand(56), DRIVE, stand(120), DRIVE]).foundStops).toHaveLength(1);
  });

  test("a slow roll to the next house makes two stops", () => {
    const route = round([DRIVE, ...toDoor(15), [22, 0, 16], ...toDoor(15), DRIVE]);
    expect(route.foundStops).toHaveLength(2);
    expectWithin(route.gpsDistanceM, 822, 0.01);
  });

  test("a queue that creeps round a corner at walking pace is driven, and is no stop", () => {
    const route = round([DRIVE, [200, 0, 160], [0, 200, 160], DRIVE]);
    expectWithin(route.gpsDistanceM, 1200, 0.02);
    expect(route.movingMs).toBeGreaterThan(330_000);
    expect(route.foundStops).toEqual([]);
  });

  test.each([1, 2, 3])("half an hour parked at 30 m accuracy adds nothing (seed %i)", (seed) => {
    const route = round([stand(1800)], { accuracyM: 30, noiseM: 6, seed });
    expect([route.gpsDistanceM, route.movingMs]).toEqual([0, 0]);
  });

  test("for a courier on foot, walking is the route", () => {
    const blocks = Array.from({ length: 12 }, (_, turn) => (turn % 2 ? [0, 140, 100] : [140, 0, 100]));
    const route = record(travel(blocks, { knowsSpeed }), { isOnFoot: true });
    expectWithin(route.gpsDistanceM, 1680, 0.03);
    expect(route.movingMs).toBeGreaterThan(0.95 * 1_200_000);
  });
});

test("with fixes 5 s apart and no speed, a dead end driven both ways stays", () => {
  const { fixes, truthM } = driveThrough(DEAD_ENDS, {
    everyS: 5,
    speedMps: 8,
    reported: null,
    accuracyM: 10,
  });
  expectWithin(record(fixes).gpsDistanceM, truthM, 0.03);
});

test("places seen only between absences are joined by dashed lines, out and back, however short the absence", () => {
  const visits = [0, 900, 0, -700, 0].map((north, visit) =>
    Array.from({ length: 6 }, (_, step) => fixAt(second(visit * 95 + step * 2), north)),
  );
  const outages = visits
    .slice(1)
    .map((visit) => ({ startAt: visit[0].t - 84_000, endAt: visit[0].t, cause: "away" }));
  const route = record(visits.flat(), { outages });
  expectWithin(route.gpsDistanceM, 3200, 0.001);
  expect(route.gaps.map(({ startAt, endAt, cause }) => [endAt - startAt, cause])).toEqual(
    Array(4).fill([85_000, "away"]),
  );
  expect(drawRoute(route, route.spans).bridges).toHaveLength(4);
  expect(route.movingMs).toBe(0);
});

test.each([
  ["none is known", [], "noSignal"],
  ["a glance at another app began it", [[0, 5, "away"]], "noSignal"],
  [
    "location was off for most of it",
    [
      [0, 60, "away"],
      [60, 590, "off"],
    ],
    "off",
  ],
  ["access is still denied", [[10, null, "denied"]], "denied"],
])("a gap's cause where %s", (_, known, cause) => {
  const outages = known.map(([from, to, why]) => ({
    startAt: second(from),
    endAt: to && second(to),
    cause: why,
  }));
  expect(record([fixAt(T0, 0), fixAt(second(600), 0)], { outages }).gaps).toMatchObject([{ cause }]);
});

test("a silence of over two minutes is a gap: bridged, dashed, and neither moving nor standing", () => {
  const route = record([...driveNorth(T0, 60), ...driveNorth(second(360), 60, { fromM: 5400 })]);
  expect(route).toMatchObject({
    gaps: [{ startAt: second(60), endAt: second(360) }],
    movingMs: 2 * MINUTE,
    standingMs: 0,
  });
  expectWithin(route.gpsDistanceM, 6300, 0.001);
  const { lines, bridges } = drawRoute(route, route.spans);
  expect([lines.length, bridges.length]).toEqual([2, 1]);
  expect(playbackOf(route, route.spans).at(0.5)).toMatchObject({ t: second(210), speedMps: null });
});

test("nothing is counted, drawn or replayed across a pause", () => {
  const spans = [
    { startAt: T0, endAt: second(100) },
    { startAt: second(500), endAt: second(600) },
  ];
  const route = record(driveNorth(T0, 600), { spans });
  expectWithin(route.gpsDistanceM, 3000, 0.001);
  expect(route.gaps).toEqual([]);
  expect(drawRoute(route, spans)).toMatchObject({
    lines: [expect.anything(), expect.anything()],
    bridges: [],
  });
  expect(playbackOf(route, spans).at(0).speedMps).toBeNull();
  const moment = playbackOf(route, spans).at(0.75);
  expect(moment.t).toBe(second(550));
  expectWithin(moment.distanceM, 2250, 0.002);
  expectWithin(moment.speedMps, 15, 0.05);
});

test("whatever the fixes, points rise in time, the live distance is the stored one, and packing loses nothing", () => {
  const step = fc.record({
    ms: fc.oneof(fc.integer({ min: 1, max: 4000 }), fc.integer({ min: 1, max: 200_000 })),
    north: fc.oneof(fc.integer({ min: -40, max: 60 }), fc.integer({ min: -900, max: 900 })),
    east: fc.integer({ min: -40, max: 40 }),
    accuracyM: fc.integer({ min: -1, max: 60 }),
    speedMps: fc.option(fc.integer({ min: 0, max: 30 })),
  });
  const property = fc.property(fc.array(step, { minLength: 1, maxLength: 150, size: "max" }), (steps) => {
    const place = { t: T0, north: 0, east: 0 };
    const route = record(
      steps.map(({ ms, north, east, ...rest }) =>
        fixAt((place.t += ms), (place.north += north), (place.east += east), rest),
      ),
    );
    expect(route.points.every((point, index) => point.t > (route.points[index - 1]?.t ?? 0))).toBe(true);
    expect(
      route.foundStops.every(
        (stop, index) =>
          stop.endAt > stop.startAt && stop.startAt >= (route.foundStops[index - 1]?.endAt ?? 0),
      ),
    ).toBe(true);
    expect(route.liveM).toBe(route.gpsDistanceM);
    expect(route.movingMs + route.standingMs).toBeLessThanOrEqual(place.t - T0);
    expect(unpackPoints(packPoints(route.points))).toEqual(route.points);
  });
  fc.assert(property, { seed: 2, numRuns: 300 });
});

test("a route packs into at most 8 bytes a point, and thins for a native map without losing its ends", () => {
  const { points } = record(driveThrough(Array(30).fill(ZIGZAG).flat(), { noiseM: 3 }).fixes);
  expect(packPoints(points).length / points.length).toBeLessThanOrEqual(8);
  const [line] = thinLines([points], 800);
  expect(line.length).toBeLessThanOrEqual(802);
  expect([line[0], line.at(-1)]).toEqual([points[0], points.at(-1)]);
});

test.each([
  [0.5, "km", "100 m"],
  [0.01, "km", "5 km"],
  [0.5, "mi", "500 ft"],
  [0.02, "mi", "2 mi"],
])("at %d points a metre, the %s scale bar reads %s", (scale, unit, label) => {
  expect(scaleBar(scale, 90, unit).label).toBe(label);
});
