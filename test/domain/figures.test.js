import { doubtAboutReadings, doubtAboutStart } from "@/domain/doubts";
import { changeFrom, RATES } from "@/domain/earned/rates";
import { compactNumber, moneyTick, valueAxis } from "@/domain/stats/axis";
import { bestCells, strengthAmong } from "@/domain/stats/hourGrid";
import { PALETTES } from "@/theme/tokens";
import { HOUR } from "../support/records";

test("a mission of a few seconds has no hourly rate", () => {
  const rates = [4000, 60_000].map((durationMs) => RATES.perHour({ timedCents: 100, durationMs }));
  expect(rates).toEqual([null, 6000]);
});

const covered = (miles, coveredShare = 1) => ({ gpsDistanceM: miles * 1609.344, coveredShare });

test.each([
  [2000, undefined, undefined],
  [2000.01, undefined, "More than 2,000 mi?"],
  [56, covered(50), "Check the reading"],
  [44, covered(50), "Check the reading"],
  [54.9, covered(50), undefined],
  [6.9, covered(5), undefined],
  [56, covered(20, 0.5), undefined],
])("%d miles by odometer with the route %j raises: %s", (miles, route, title) => {
  expect(doubtAboutReadings({ startOdometer: 100, endOdometer: 100 + miles }, "mi", route)?.title).toBe(
    title,
  );
});

test.each([
  [999.9, "Lower than last time?"],
  [1000, undefined],
  [3001, "More than 2,000 km?"],
])("a start at %d after 1000 raises: %s", (reading, title) => {
  expect(
    doubtAboutStart(reading, { reading: 1000, day: "2026-03-02", estimatedPart: null }, "km")?.title,
  ).toBe(title);
});

test.each([
  [[], [0, 0.2, 0.4, 0.6, 0.8, 1]],
  [[183], [0, 50, 100, 150, 200]],
  [
    [-55, 100],
    [-100, -50, 0, 50, 100],
  ],
  [[-30], [-30, -20, -10, 0]],
])("the axis for %j has round ticks through zero", (values, ticks) => {
  expect(valueAxis(values, 0, 100).ticks.map((tick) => tick + 0)).toEqual(ticks);
});

test("one huge outlier runs off the scale instead of flattening the rest", () => {
  const axis = valueAxis([90, 120, 150, 110, 50_000], 0, 100);
  expect([axis.ticks.at(-1), axis.isOffScale(50_000), axis.isOffScale(150), axis.y(50_000)]).toEqual([
    200,
    true,
    false,
    0,
  ]);
});

test("a value is placed in proportion between the axis's ends, and never beyond them", () => {
  const axis = valueAxis([-55, 100], 20, 220);
  expect([-500, -100, 0, 50, 100].map(axis.y)).toEqual([220, 220, 120, 70, 20]);
});

test("axis numbers stay short", () => {
  expect([0, 0.25, -40, 1500, 2_000_000].map(compactNumber)).toEqual(["0", "0.25", "−40", "1.5k", "2M"]);
});

test.each([
  [0.75, "$0.00 $0.20 $0.40 $0.60 $0.80"],
  [1.9, "$0.00 $0.50 $1.00 $1.50 $2.00"],
  [-0.35, "−$0.40 −$0.30 −$0.20 −$0.10 $0.00"],
  [0.019, "$0.000 $0.005 $0.010 $0.015 $0.020"],
  [28, "$0 $10 $20 $30"],
  [1900, "$0 $500 $1k $1.5k $2k"],
])("a money axis that reaches %d reads %s", (value, text) => {
  const { ticks } = valueAxis([value], 0, 100);
  expect(ticks.map((tick) => moneyTick(tick, ticks, "$")).join(" ")).toBe(text);
});

test.each([
  [
    [1000, 2000, 3000],
    [0, 0.5, 1],
  ],
  [
    [2080, 2100],
    [0.48, 0.52],
  ],
  [
    [0, 0],
    [0.5, 0.5],
  ],
])("hours that pay %j cents are shaded %j", (rates, shades) => {
  const strength = strengthAmong(rates.map((rate) => ({ durationMs: 2 * HOUR, value: 2 * rate })));
  expect(rates.map((rate) => Number(strength(rate).toFixed(2)))).toEqual(shades);
});

test("a change that would read 0% is neither a rise nor a fall", () => {
  expect([changeFrom(1000, 1004), changeFrom(1000, 996), changeFrom(1000, 1005)]).toEqual([0, 0, 0.005]);
});

test("a smaller loss is a rise, and a change from nothing has no value", () => {
  expect([changeFrom(-100, -50), changeFrom(200, 150), changeFrom(0, 5), changeFrom(null, 5)]).toEqual([
    0.5,
    -0.25,
    null,
    null,
  ]);
});

test("a cell with little time behind it is never the best", () => {
  const lucky = { hourOfWeek: 1, durationMs: HOUR, value: 90_000 };
  const steady = { hourOfWeek: 2, durationMs: 3 * HOUR, value: 6000 };
  expect([bestCells([lucky, steady]).best, bestCells([lucky]).best]).toEqual([[steady], []]);
});

test.each([
  [[6000, 5900], true],
  [[6000, 5900, 5800], false],
  [[-6000, -6100], true],
  [[0, 0], true],
  [[6000], false],
])("hours that bring %j are all alike: %s", (values, areAlike) => {
  const cells = values.map((value, hourOfWeek) => ({ hourOfWeek, durationMs: 3 * HOUR, value }));
  expect(bestCells([...cells, { durationMs: HOUR, value: -9000 }]).best.length === 0).toBe(areAlike);
});

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

test.each(Object.entries(PALETTES))("%s text keeps a contrast of 4.5 on every surface", (_, palette) => {
  for (const tone of ["ink", "soft", "gain", "warning", "info", "danger", "teal", "violet"]) {
    for (const surface of ["canvas", "card", "raised"]) {
      const pair = [luminance(palette[tone]), luminance(palette[surface])];
      expect([tone, surface, Math.max(...pair) / Math.min(...pair) >= 4.5]).toEqual([tone, surface, true]);
    }
  }
});
