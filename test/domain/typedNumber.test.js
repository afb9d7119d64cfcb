import * as fc from "fast-check";
import { odometerDistance } from "@/domain/mission";
import { formatMoney } from "@/domain/money";
import { editableNumber } from "@/domain/numberFormat";
import { readAmountCents, readOdometer } from "@/domain/typedNumber";

const each = (texts, result) => texts.map((text) => [text, result]);

test.each([
  ["19.99", 1999],
  ...each(
    ["3,80", "3.8", " $3.80 ", "3,80 €", "CA$3.80", "3.80 USD", "£ 3.8", "٣٫٨٠", "３．８", "03.80"],
    380,
  ),
  ...each([".5", "0,5"], 50),
  ...each(["1,250.00", "1.250,00", "1 250,00", "1250.", "1\u202f250", "1'250.00", "1 250"], 125_000),
  ["1,25,000.50", 12_500_050],
  ["1,000,000", 100_000_000],
])("the amount %j is %i cents, whatever the locale", (typed, cents) => {
  for (const groupMark of [",", ".", " "]) expect(readAmountCents(typed, { groupMark })).toBe(cents);
});

test.each([",", "."])("1%s250 is thousands only where that mark groups them", (mark) => {
  expect(readAmountCents(`1${mark}250`, { groupMark: mark })).toBe(125_000);
  expect(() => readAmountCents(`1${mark}250`, { groupMark: mark === "," ? "." : "," })).toThrow(
    "two decimals",
  );
});

test("the driver's own currency symbol may stand on either side", () => {
  expect(["kr 45", "45kr"].map((typed) => readAmountCents(typed, { currency: "kr" }))).toEqual([4500, 4500]);
});

test.each(
  [
    ...each(["0", "0.00"], "more than zero"),
    ...each(["-5", "$-5", "−5"], "negative"),
    ...each(["1e3", "abc", "$", ".", "5k", "12 50", "1,2,3", "1.250.00", "50¢", "(5)"], "must be a number"),
    ...each(["12.3456", "0,500", "0.001"], "two decimals"),
    ...each(["", "  "], "Enter the amount"),
    ["1000000.01", "at most 1,000,000.00"],
    ["9".repeat(100_000), "too long"],
  ].map(([typed, cause]) => [typed.slice(0, 12), cause, typed]),
)("the amount %j is refused: %s", (_, cause, typed) => {
  expect(() => readAmountCents(typed, { groupMark: "," })).toThrow(cause);
});

test.each([
  ...each(["123456", "123 456", "123,456", "123.456", "0123456"], 123_456),
  ...each(["1042.5", "1042,5", "1,042.5", "1.042,50", "1042.5 mi", "1042,5km"], 1042.5),
  ["012,345", 12_345],
  ["0", 0],
])("the reading %j is %d", (typed, reading) => {
  expect(readOdometer(typed)).toBe(reading);
});

test.each([
  ["-1", "negative"],
  ["1042.567", "two decimals"],
  ["10000000", "at most"],
  ["", "Enter the odometer"],
])("the reading %j is refused: %s", (typed, cause) => {
  expect(() => readOdometer(typed)).toThrow(cause);
});

test("1000.1 to 1042.3 is 42.2, with no float tail", () => {
  expect(
    odometerDistance({ startOdometer: readOdometer("1000.1"), endOdometer: readOdometer("1042.3") }),
  ).toBe(42.2);
});

test("every amount and reading that the app writes reads back the same", () => {
  const property = fc.property(fc.integer({ min: 1, max: 100_000_000 }), (hundredths) => {
    expect(readAmountCents(formatMoney(hundredths, "$"))).toBe(hundredths);
    expect(readAmountCents(editableNumber(hundredths / 100, 2))).toBe(hundredths);
    expect(readOdometer(editableNumber(hundredths / 100))).toBe(hundredths / 100);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test.each([
  [-125_000, "$", "−$1,250.00"],
  [-0.2, "$", "$0.00"],
  [100.5, "CHF", "CHF\u00a01.01"],
  [null, "$", "—"],
])("%d cents in %s shows as %s", (cents, currency, text) => {
  expect(formatMoney(cents, currency)).toBe(text);
});
