import { dueAfter } from "@/domain/bills";
import { chargesAt, chargeText, USUAL_TERMS } from "@/domain/clientRates";
import { NO_COVER } from "@/domain/earned/cover";
import { factsBefore, proposePay } from "@/domain/earned/proposal";
import { splitCents } from "@/domain/earned/shares";
import { soundsLikeRunningCost } from "@/domain/earned/sourceNames";
import { readRateMills } from "@/domain/typedNumber";
import { HOUR, MINUTE } from "../support/records";

test.each([
  [100, [1, 1, 1], [34, 33, 33]],
  [5500, [60, 100, 24.855], [1785, 2975, 740]],
  [1, [2, 5, 3], [0, 1, 0]],
  [7, [0, 0], [4, 3]],
  [7, [0, 9], [0, 7]],
])("%i cents over %j are %j", (cents, weights, parts) => expect(splitCents(cents, weights)).toEqual(parts));

test.each([
  ["weekly", "2026-12-21", "2026-12-28", "2027-01-04"],
  ["monthly", "2026-01-31", "2026-01-31", "2026-02-28"],
  ["monthly", "2026-01-31", "2026-02-28", "2026-03-31"],
  ["yearly", "2028-02-29", "2028-02-29", "2029-02-28"],
  ["yearly", "2028-02-29", "2031-02-28", "2032-02-29"],
])("a %s bill from %s that was due on %s is next due on %s", (repeats, firstDay, dueDay, next) =>
  expect(dueAfter({ repeats, firstDay, dueDay })).toBe(next),
);

test.each([
  [{ perStopMills: 950 }, ["98 stops × 0.95 = 93.10"], 9310],
  [
    { perHourMills: 48_000, perDistanceMills: 450, rateUnit: "km" },
    ["7:05 h × 48.00 = 340.00", "135.0 km × 0.45 = 60.75"],
    40_075,
  ],
  [{ perDistanceMills: 725 }, ["83.9 mi × 0.725 = 60.83"], 6083],
  [{}, [], 0],
])("a round at %j", (rates, texts, cents) => {
  const terms = { ...USUAL_TERMS, ...rates };
  const { lines, totalCents } = chargesAt(terms, {
    doneStops: 98,
    durationMs: 7 * HOUR + 5 * MINUTE + 9000,
    distanceM: 135_020,
  });
  expect([lines.map((line) => chargeText(line, terms.rateUnit)), totalCents]).toEqual([texts, cents]);
});

test("fuel starts as a running cost in the languages that a sheet is read in", () => {
  const names = ["Fuel", "Tanken", "Carburant", "Gasolina", "Parking", "Parken"];
  expect(names.filter(soundsLikeRunningCost)).toEqual(names.slice(0, 4));
});

test("a rate takes three decimals and no more", () => {
  expect(["0.725", "0,95", "$48"].map((text) => readRateMills(text))).toEqual([725, 950, 48_000]);
  expect(() => readRateMills("0.7255")).toThrow("at most three decimals");
  expect(() => readRateMills("0")).toThrow("more than zero");
});

/** Days are written from December 2026: 32 is 1 January. The 21st is a Monday. */
const day = (number) => new Date(Date.UTC(2026, 11, number)).toISOString().slice(0, 10);
const payout = (paid, from, to, coversClientId = "dash") => ({
  sourceId: "pay",
  date: day(paid),
  coversFrom: day(from),
  coversTo: day(to),
  coversClientId,
});
const lump = (paid) => ({ ...NO_COVER, sourceId: "pay", date: day(paid) });

test.each([
  ["the week after the last payout", [payout(21, 14, 20)], [21, 23, 28], 28, [21, 27, "dash"]],
  ["the same when it is entered late", [payout(21, 14, 20)], [21, 23, 28], 31, [21, 27, "dash"]],
  ["the first week with work after a holiday", [payout(7, 0, 6)], [22], 28, [21, 27, "dash"]],
  ["the earlier of two weeks that are unpaid", [payout(14, 7, 13)], [15, 22], 28, [14, 20, "dash"]],
  ["a fortnight after a fortnight", [payout(14, 0, 13)], [15, 22], 28, [14, 27, "dash"]],
  [
    "one week when it comes a week after two at once",
    [payout(30, 14, 27)],
    [29, 33, 35],
    37,
    [28, 34, "dash"],
  ],
  ["a calendar month after one", [payout(5, -29, 0)], [3, 30, 33], 36, [1, 31, "dash"]],
  ["what has been driven, for an early cash-out", [payout(21, 14, 20)], [21, 23], 24, [21, 23, "dash"]],
  ["up to the day, where payouts have no rhythm", [payout(20, 18, 20)], [21, 23, 25], 25, [21, 25, "dash"]],
  [
    "the rest of the week after an early cash-out",
    [payout(24, 21, 23), payout(21, 14, 20)],
    [22, 25, 28],
    29,
    [24, 27, "dash"],
  ],
  [
    "the client whose turn it is, where one source pays for two",
    [payout(28, 21, 27, "eats"), payout(21, 14, 20)],
    [22],
    28,
    [21, 27, "dash"],
  ],
  [
    "nothing that a payout for all has covered",
    [payout(28, 21, 27, null), payout(21, 14, 20)],
    [22],
    29,
    null,
  ],
  ["all clients after a payout for all", [payout(21, 14, 20, null)], [22], 28, [21, 27, null]],
  ["nothing when all is paid", [payout(28, 21, 27)], [22], 29, null],
  ["whole weeks of the namesake's unpaid missions", [], [16, 22, 28], 28, [14, 27, "dash"]],
  ["only the weeks since pay that named no days", [lump(22)], [16, 22, 24], 29, [21, 27, "dash"]],
  [
    "the weeks that only tips have covered",
    [{ ...payout(28, 21, 27), sourceId: "tips" }],
    [22],
    28,
    [21, 27, "dash"],
  ],
  ["this week's days where there are no earlier ones", [], [21, 23], 24, [21, 23, "dash"]],
  ["a link to this week's one mission", [], [23], 24, "mission 23"],
])("income is proposed to pay for %s", (_, incomes, worked, today, expected) => {
  const missions = worked.map((number) => ({
    id: `mission ${number}`,
    day: day(number),
    clientId: "dash",
    paidBy: ["tips"],
  }));
  const facts = { clients: [{ id: "dash", name: "Dash" }], incomes, missions, extraSourceIds: ["tips"] };
  const paysFor = Array.isArray(expected)
    ? {
        coversFrom: day(expected[0]),
        coversTo: day(expected[1]),
        coversClientId: expected[2],
        missionId: null,
      }
    : expected && { ...NO_COVER, missionId: expected };
  expect(proposePay(facts, { id: "pay", name: "dash" }, day(today))?.paysFor ?? null).toEqual(paysFor);
  const paid = missions.map((mission) => ({ ...mission, paidBy: ["pay"] }));
  expect(proposePay({ ...facts, missions: paid }, { id: "pay", name: "dash" }, day(today))).toBeNull();
  expect(proposePay(facts, { id: "tips", name: "Tips" }, day(today))).toBeNull();
});

test("an edited payout follows the others up to its day, and not itself", () => {
  const incomes = [payout(35, 28, 34), payout(29, 28, 28), payout(29, 21, 27)].map((each, id) => ({
    ...each,
    id,
  }));
  expect(factsBefore({ incomes }, incomes[1]).incomes).toEqual([incomes[2]]);
});
