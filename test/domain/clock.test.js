import * as fc from "fast-check";
import { formatTime, shiftDay, utcOffsetAt, weekRange } from "@/domain/calendar";
import { regionOf } from "@/domain/locale";
import { wallTimeAt, withWallTime } from "@/domain/missionClock";
import { formatMoney } from "@/domain/money";
import { region, setRegion } from "@/domain/region";
import { readAmountCents } from "@/domain/typedNumber";
import { at, HOUR, MINUTE } from "../support/records";

const usual = region();
afterEach(() => (setRegion(usual), setTimeZone("America/Chicago")));
const shown = (instant) => wallTimeAt(instant, utcOffsetAt(instant));

test.each([
  ["America/Chicago", "2026-11-01 00:00"],
  ["America/Chicago", "2026-03-08 00:00"],
  ["Europe/Berlin", "2026-10-25 00:00"],
  ["Australia/Lord_Howe", "2026-04-05 00:00"],
  ["America/Santiago", "2026-04-04 22:00"],
])("around the clock change in %s on %s, only what is picked moves", (zone, night) => {
  setTimeZone(zone);
  const instants = fc.integer({ min: at(night) - HOUR, max: at(night) + 5 * HOUR });
  const property = fc.property(instants, fc.integer({ min: -20, max: 20 }), (instant, byMinutes) => {
    const was = shown(instant);
    expect(withWallTime(instant, was, utcOffsetAt)).toBe(instant);
    const day = shiftDay(was.day, -3);
    expect(shown(withWallTime(instant, { day }, utcOffsetAt))).toEqual({ ...was, day });
    const moved = Math.floor(instant / MINUTE) * MINUTE + byMinutes * MINUTE;
    fc.pre(byMinutes !== 0 && utcOffsetAt(moved) === utcOffsetAt(instant));
    expect(withWallTime(instant, shown(moved), utcOffsetAt)).toBe(moved);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test("a time that the clocks skip becomes the same time in the hour after", () => {
  expect(withWallTime(at("2026-03-08 01:00"), { minute: 150 }, utcOffsetAt)).toBe(at("2026-03-08 03:30"));
});

test("a 12-hour clock has 12 at noon and midnight", () => {
  const times = [0, 65, 720, 1439].map((minute) => formatTime(minute, false).replace("\u00a0", " "));
  expect(times).toEqual(["12:00 AM", "1:05 AM", "12:00 PM", "11:59 PM"]);
});

const UNSAID = {
  currencySymbol: null,
  decimalSeparator: ".",
  digitGroupingSeparator: ",",
  uses24hourClock: null,
};
const moveTo = (languageTag, currencyCode, change) =>
  setRegion(
    regionOf({
      ...UNSAID,
      languageTag,
      regionCode: languageTag.slice(3, 5),
      currencyCode,
      firstWeekday: null,
      ...change,
    }),
  );

test.each([
  [1, "2026-03-15", "2026-03-21"],
  [2, "2026-03-09", "2026-03-15"],
  [7, "2026-03-14", "2026-03-20"],
])("where the phone's first weekday is %i, Sunday's week runs from %s to %s", (firstWeekday, from, to) => {
  moveTo("en-US", "USD", { firstWeekday });
  expect(weekRange("2026-03-15")).toEqual({ from, to });
});

test.each([
  ["en-US", "USD", {}, "−$1,250.00", false],
  ["fr-FR", "EUR", { decimalSeparator: ",", digitGroupingSeparator: "\u202f" }, "−1 250,00 €", true],
  ["de-CH", "CHF", { digitGroupingSeparator: "’" }, "−CHF 1’250.00", true],
  ["sv-SE", "SEK", { decimalSeparator: ",", digitGroupingSeparator: "\u00a0" }, "−1 250,00 kr", true],
  ["es-CL", "CLP", { decimalSeparator: ",", digitGroupingSeparator: "." }, "−$1.250", false],
  ["ko-KR", "KRW", {}, "−₩1,250", false],
  [
    "ar-EG",
    "EGP",
    { currencySymbol: "ج.م.‏", decimalSeparator: "٫", digitGroupingSeparator: "٬" },
    "−1,250.00 EGP",
    false,
  ],
])(
  "%s writes %s its own way, never hides cents, and reads its amounts back",
  (tag, code, marks, written, is24Hour) => {
    moveTo(tag, code, marks);
    const { currency } = region();
    expect([formatMoney(-125_000, currency).replace(/\s/g, " "), region().is24Hour]).toEqual([
      written,
      is24Hour,
    ]);
    const property = fc.property(
      fc.integer({ min: 1, max: 1_000_000 }),
      fc.constantFrom(1, 100),
      (count, scale) => {
        expect(readAmountCents(formatMoney(count * scale, currency), { currency })).toBe(count * scale);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 200 });
  },
);
