import * as fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { RATES } from "@/domain/earned/rates";
import { region, setRegion } from "@/domain/region";
import { mileageLogCsv } from "@/domain/report/mileageLog";
import { sheetsOf } from "@/domain/report/sheets";
import { centsIn } from "@/domain/sheet/figures";
import { momentOf } from "@/domain/sheet/moments";
import { guessRoles } from "@/domain/sheet/roles";
import { exportText, importText } from "../support/backupFile";
import {
  addMission,
  addVehicle,
  at,
  dump,
  HOUR,
  MINUTE,
  moneyOf,
  openTestRepository,
  setUp,
  stopOf,
} from "../support/records";
import { bringIn, planOf, workbookOf } from "../support/sheets";
import { addWorkedExample } from "../support/workedExample";

const MILE = 1609.344;
const lines = (...rows) => rows.join("\r\n");

const TRACKER_REPORT = lines(
  "Drives in May",
  "VEHICLE,BUSINESS,TOTAL DISTANCE",
  'Grey estate,"=SUM(F6:F11)","=SUM(B3)"',
  "",
  "START_DATE*,END_DATE*,CATEGORY*,START*,STOP*,MILES*,MILES_VALUE,PARKING,TOLLS,TOTAL,VEHICLE,PURPOSE,NOTES",
  '5/4/2026 7:10,5/4/2026 7:55,Business,Yard,"9 Quay St, Dock 2",18.5,"=F6*0.7",3.00,0,"=G6+H6",Grey estate,Medical,"Two',
  'lines"',
  "5/20/2026 23:30,5/21/2026 0:15,Business,Yard,Lab,30,,0,$2.25,,Grey estate,Business,",
  "5/21/2026 12:00,5/21/2026 12:10,Personal,Home,Gym,2,,0,0,,Grey estate,,",
  "5/22/2026 9:00,5/22/2026 9:30,Business,Yard,Lab,,,0,0,,Grey estate,,",
  "5/23/2026 9:00,5/23/2026 9:30,Unclassified,Yard,Lab,4,,0,0,,Grey estate,,",
  "Totals,,,,,=SUM(F6:F11)",
  "Made by a tracker",
);

const OWN_SHEET = lines(
  "\ufeffRounds, spring",
  "",
  "Datum;Beginn;Ende;Pause (min);Kunde;Km Start;Km Ende;Einnahmen;Trinkgeld;Notiz",
  "17.04.2026;08:00;16:30;30;Bäckerei Süd;61.200;61.290;1.210,50 €;5,00 €;",
  ";;;;;;;;;",
  "18.04.2026;23:00;01:00;;bäckerei süd ;61.290;61.310,5;48 €;-;Nacht",
);

const SHIFTS = lines(
  "Date,Start time,End time,Platform,Gross revenue,Orders,Distance (km),Dead mileage,Out-of-pocket,Notes",
  "2026-06-05,4:30 PM,8:00 PM,Swift,$71.20,6,33,4.5,2.00,",
  "2026-06-06,11:15 AM,12:45 PM,Nosh,25,2,10,,,Rain",
);

let repository;
beforeEach(async () => void (repository = await openTestRepository()));

test("a tracker's report: the header is found, and each row that is left out has its line and reason", async () => {
  const plan = await bringIn(repository, TRACKER_REPORT);
  expect(plan).toMatchObject({
    distanceM: expect.closeTo(48.5 * MILE),
    durationMs: 90 * MINUTE,
    expenseCents: 525,
    questions: {},
  });
  expect(plan.reasons).toEqual([
    "Line 9: It is marked “personal”, not as work.",
    "Line 10: It has no distance.",
    "Line 11: It is marked “unclassified”, not as work.",
  ]);
  const [night, first] = await repository.missions.history();
  expect(night).toMatchObject({
    day: "2026-05-20",
    endAt: at("2026-05-21 00:15"),
    notes: null,
    vehicleName: "Grey estate",
  });
  expect(await repository.missions.detail(first.id)).toMatchObject({
    enteredLater: true,
    clientName: "Earlier work",
    endLabel: "9 Quay St, Dock 2",
    notes: "Medical\nTwo\nlines",
    transactions: [{ sourceName: "Parking", amountCents: 300, date: "2026-05-04" }],
  });
});

test("a driver's own sheet: semicolons, decimal commas, readings, a break and a night", async () => {
  const plan = await bringIn(repository, OWN_SHEET);
  expect(plan).toMatchObject({
    distanceM: 110_500,
    durationMs: 10 * HOUR,
    incomeCents: 126_350,
    reasons: [],
    questions: {},
  });
  expect(plan.added.clients).toMatchObject([{ name: "Bäckerei Süd" }]);
  expect(await repository.vehicles.list()).toMatchObject([{ unit: "km", lastOdometer: 61_310.5 }]);
});

test("a shift app's columns: a 12-hour clock, and dead distance in the other column's unit", async () => {
  const plan = await planOf(repository, SHIFTS);
  expect(plan).toMatchObject({
    distanceM: 47_500,
    durationMs: 5 * HOUR,
    incomeCents: 9620,
    expenseCents: 200,
    questions: {},
  });
  expect(plan.added.sources.map(({ name }) => name)).toEqual(["Swift", "Other expenses", "Nosh"]);
});

test.each([
  ["a list of costs", ["date,category,amount", "2026-03-02,Fuel,40", "2026-03-03,Coffee,3"], 0, 4300, 0],
  [
    "costs with a refund",
    ["date,category,amount", "2026-03-02,Fuel,40", "2026-03-03,Tolls,2", "2026-03-04,Fuel,-5"],
    0,
    4200,
    1,
  ],
  [
    "a bank's signs",
    ["Date,Description,Amount,Balance", "2026-03-02,Shell,(40.00),1", "2026-03-03,Swift,310,1"],
    31_000,
    4000,
    0,
  ],
  [
    "a column that says which",
    ["Date,Type,Category,Amount", "2026-03-02,Income,Fuel card,9", "2026-03-03,Expense,Tips,-4"],
    900,
    400,
    0,
  ],
  ["names that say which", ["Date,Source,Amount", "2026-03-02,Tips,9", "2026-03-03,Parking,4"], 900, 400, 0],
  [
    "costs that sound like pay",
    ["Date,Category,Amount", "2026-03-02,Car payment,310", "2026-03-03,Sales tax,40"],
    0,
    35_000,
    0,
  ],
  [
    "a cash book in German",
    ["Datum;Kategorie;Art;Betrag", "2026-03-02;Wolt;Einnahme;90", "2026-03-03;Werkstatt;Ausgabe;4"],
    9000,
    400,
    0,
  ],
  ["net beside gross", ["Datum;Einnahmen netto;Einnahmen brutto", "2026-03-02;100;119"], 11_900, 0, 0],
  [
    "whole amounts with a dash",
    ["Datum;Einnahmen", "2026-03-02;130,- €", "2026-03-03;20,-", "2026-03-04;5-"],
    15_000,
    0,
    1,
  ],
  ["a running total", ["Date,Pay,Running total pay", "2026-03-02,70,70", "2026-03-03,30,100"], 10_000, 0, 0],
  ["tips beside a count", ["Date,Tips,Total stops", "2026-03-02,25,120"], 2500, 0, 0],
  ["pay before taxes", ["Date,Earnings before taxes", "2026-03-02,100"], 10_000, 0, 0],
  [
    "a bank's sums given twice",
    ["Date,Amount,Local amount,Money out,Money in", "2026-03-02,300,300,,300", "2026-03-03,-40,-40,-40,"],
    30_000,
    4000,
    0,
  ],
  [
    "a formula that failed",
    ["Date,Client,Pay", "2026-03-02,#N/A,70", "2026-03-03,Swift,#DIV/0!"],
    7000,
    0,
    1,
  ],
  [
    "a total that holds an allowance",
    ["Date,Parking,Mileage cost,Total cost", "2026-03-02,5,35,40"],
    0,
    500,
    0,
  ],
  ["an unreadable sum from a shop so named", ["Date,Client,Pay", "2026-03-02,Dim Sum House,lots"], 0, 0, 1],
  ["payouts", ["Date,Platform,Amount", "2026-03-02,Swift,200"], 20_000, 0, 0],
  [
    "debit and credit",
    ["Date,Memo,Debit,Credit", "2026-03-02,Shell,40,", "2026-03-03,Pay,,90"],
    9000,
    4000,
    0,
  ],
  [
    "a total beside its parts",
    ["Date,Base pay,Tips,Total earnings,Net", "2026-03-02,50,10,60,55"],
    6000,
    0,
    0,
  ],
  [
    "a total with a part of no known name",
    ["Date,Base pay,Tips,Adjustment,Total pay", "2026-03-02,60,40,25,125"],
    12_500,
    0,
    0,
  ],
  [
    "a total of costs with such a part",
    ["Date,Gas,Other,Total expenses", "2026-03-02,30,70,100"],
    0,
    10_000,
    0,
  ],
  ["a bare total of apps and tips", ["Date,Swift,Nosh,Tips,Total", "2026-03-02,60,40,10,110"], 11_000, 0, 0],
  ["a total with only its tips", ["Date,Tips,Total earnings", "2026-03-02,10,60"], 6000, 0, 0],
  [
    "a total of named costs",
    ["Date,Gas,Tolls,Total expenses,Price per gallon", "2026-03-02,30,2,32,3.199"],
    0,
    3200,
    0,
  ],
])("money as %s", async (_, rows, incomeCents, expenseCents, leftOut) => {
  const plan = await planOf(repository, lines(...rows));
  expect([plan.missions, plan.incomeCents, plan.expenseCents, plan.leftOut.length]).toEqual([
    [],
    incomeCents,
    expenseCents,
    leftOut,
  ]);
});

describe("marks and the order of day and month are settled for a whole column", () => {
  test("one clear cell settles the rest", async () => {
    const plan = await planOf(repository, lines("Date;Income", "03/04/2026;1.250", "25/04/2026;3,80"));
    expect([plan.questions, plan.money.map(({ date, amountCents }) => `${date} ${amountCents}`)]).toEqual([
      {},
      ["2026-04-03 125000", "2026-04-25 380"],
    ]);
  });

  test("with none the driver is asked, and the phone's way stands until then", async () => {
    const file = lines("Date;Income", "03/04/2026;1.250");
    const usual = region();
    expect(await planOf(repository, file)).toMatchObject({
      questions: { isDayFirst: "03/04/2026", decimalMark: "1.250" },
      money: [{ date: "2026-03-04", amountCents: 125 }],
    });
    setRegion({ ...usual, isDayFirst: true, marks: { decimal: ",", group: "." } });
    expect((await planOf(repository, file)).money).toMatchObject([
      { date: "2026-04-03", amountCents: 125_000 },
    ]);
    expect((await planOf(repository, file, { isDayFirst: false })).money).toMatchObject([
      { date: "2026-03-04" },
    ]);
    setRegion(usual);
  });

  test("cells that disagree settle nothing", async () => {
    const plan = await planOf(
      repository,
      lines("Date,Miles", "13/01/2026,1", "01/13/2026,1", "02/03/2026,1"),
    );
    expect(plan.questions).toEqual({ isDayFirst: "02/03/2026" });
  });

  test("any amount reads back, however its column writes it", () => {
    const styles = fc.constantFrom([",", "."], [".", ","], [" ", ","], ["'", "."], ["", "."], ["", ","]);
    const around = fc.constantFrom(
      ["", ""],
      ["$", ""],
      ["", " €"],
      ["-£", ""],
      ["(", ")"],
      ["", "00"],
      ["USD ", ""],
    );
    const property = fc.property(
      fc.integer({ min: 1, max: 99_999_999 }),
      styles,
      around,
      (cents, [group, mark], [before, after]) => {
        const text = (cents / 100)
          .toFixed(2)
          .replace(".", mark)
          .replace(/\B(?=(\d{3})+\D)/g, group);
        expect(centsIn(before + text + after, mark, "$")).toBe(cents);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

test.each([
  ...[
    "2026-03-09",
    "2026/3/9",
    "20260309",
    "9.3.26",
    "9 Mar 2026",
    "09-Mar-26",
    "March 9th, 2026",
    "Mon, Mar 9, 2026",
    "9. März 2026",
    "Monday 9/3/2026",
    46_090,
    "46090",
  ].map((cell) => [cell, { day: "2026-03-09" }]),
  ...["17:05", "17:05:59", "5:05 PM", "5:05pm", "5.05 p.m.", "17h05", "1705", "17:05 Uhr", 0.711805555].map(
    (cell) => [cell, { minute: 1025 }],
  ),
  ...[
    "2026-03-09T17:05",
    "9/3/2026, 5:05 PM",
    "2026-03-09T22:05:00.000Z",
    "2026-03-09 23:05 +01:00",
    "2026-03-09 22:05:00 +0000 UTC",
    "Mar 9, 2026 at 5:05 PM CDT",
  ].map((cell) => [cell, { day: "2026-03-09", minute: 1025 }]),
  ["12 AM", { minute: 0 }],
  ...["30/2/2026", "25:00", "13 PM", "Mar 9", "soon", 9.3].map((cell) => [cell, null]),
])("%j is %j", (cell, moment) => expect(momentOf(cell, true)).toEqual(moment));

test.each([
  ["Trip Date", "3/2/2026", "date"],
  ["startTime", "9:00", "startTime"],
  ["Start", "9:00", "startTime"],
  ["Start", "52100", "startOdometer"],
  ["Start", "Depot", "startPlace"],
  ["To", "Lab", "endPlace"],
  ["Beginning Odometer", "5", "startOdometer"],
  ["End Mileage", "5", "endOdometer"],
  ["End Location", "Lab", "endPlace"],
  ["Mileage (mi)", "5", "distance"],
  ["Business Miles", "5", "workDistance"],
  ["Personal miles", "5", "personalDistance"],
  ["km dienstlich", "5", "workDistance"],
  ["Personal expenses", "5", "ignored"],
  ["Mileage rate", "0.7", "ignored"],
  ["$/hr", "20", "ignored"],
  ["Deduction", "7", "ignored"],
  ["Car Payment", "310", "expense"],
  ["Arbeitsbeginn", "8.30", "startTime"],
  ["Endstand", "84.290", "endOdometer"],
  ["Car wash", "7", "expense"],
  ["App", "Swift", "client"],
  ["Business purpose", "Parcel", "purpose"],
  ["Day", "Monday", "ignored"],
  ["Expense", "Fuel", "source"],
  ["Paid out", "4", "expense"],
  ["Peak pay", "2", "tips"],
  ["Activity", "Personal", "purpose"],
  ["Week ending", "14 Mar 2026", "date"],
])("a column %j that holds %j is guessed as %s", (header, cell, role) =>
  expect(guessRoles([header], [[cell]])).toEqual([role]),
);

test("rows are held to the forms' rules, and what a form would question is pointed out", async () => {
  const plan = await planOf(
    repository,
    lines(
      "Date,Start time,End time,Client,Start odometer (mi),End odometer (mi),Income",
      "2026-03-02,09:00,10:00,A,100,90,",
      "2026-03-03,09:00,10:00,A,100,110,lots",
      "2026-03-04,09:00,10:00,A,100,110,2000000",
      "2090-03-05,09:00,10:00,A,100,110,",
      `2026-03-06,09:00,10:00,${"x".repeat(61)},100,110,`,
      ",09:00,10:00,A,100,110,",
      "2026-03-07,09:00,10:00,A,100,110,12,50",
      "2026-03-08,09:00,10:00,A,100,110,=B2*2",
      "2026-03-09,9:00,5:00 AM,B,100,110,",
      "2026-03-10,,,,0,0,0",
    ),
  );
  expect(plan.reasons).toEqual(
    [
      "End reading is below start",
      "Income is “lots”. The amount must be a number",
      "at most 1,000,000.00",
      "in the future",
      "at most 60 characters",
      "no date",
      "more cells than the header",
      "a formula",
      "no distance",
    ].map((cause) => expect.stringContaining(cause)),
  );
  expect(plan.doubtful).toMatchObject([{ where: "Line 10", reason: expect.stringContaining("20:00 hours") }]);
  expect(plan.added.clients).toMatchObject([{ name: "B" }]);
});

test("readings in another unit than the vehicle's, or partly personal, give a distance and no readings", async () => {
  await addVehicle(repository, "Van", "mi");
  await bringIn(repository, lines("Date,Start km,End km", "2026-03-02,500,540"));
  await bringIn(
    repository,
    lines("Date,Start odometer,End odometer,Business miles", "2026-03-03,100,150,30"),
  );
  expect(await repository.missions.history()).toMatchObject([
    { endOdometer: null, distanceM: 30 * MILE },
    { startOdometer: null, distanceM: 40_000 },
  ]);
});

test("a total with a date is left out, and a shop called Total is not", async () => {
  const plan = await planOf(
    repository,
    lines(
      "Date,App,Miles,Earnings",
      "12/7/2025,Dash,60,$95.00",
      "12/8/2025,Dash,40,$70.00",
      "12/13/2025,Weekly total,100,$165.00",
      "12/14/2025,Total Wine,50,$80.00",
      "12/15/2025,Dim Sum House,50,$80.00",
      "12/20/2025,Summe KW 51,100,$160.00",
      "12/22/2025,Dash,10,$1020.00",
      '12/27/2025,Weekly total,10,"$1,020.00"',
      '12/31/2025,Zwischensumme,210,"$1,345.00"',
    ),
  );
  expect([plan.missions.length, plan.incomeCents]).toEqual([5, 134_500]);
  expect(plan.reasons).toEqual(
    [4, 7, 9, 10].map((line) => `Line ${line}: It is the total of the rows above it.`),
  );
});

test("a sheet that sums up the others is not read, and one that is only named so is", async () => {
  const sheet = ([name, km]) => ({
    name,
    rows: [
      ["Datum", "km"],
      ["2026-03-01", km],
    ],
  });
  const kmIn = async (sheets) =>
    (await planOf(repository, await workbookOf(Object.entries(sheets).map(sheet)))).distanceM / 1000;
  expect(await kmIn({ März: "40", April: "30", Jahresübersicht: "70" })).toBe(70);
  expect(await kmIn({ Fahrtenübersicht: "40", Rad: "30" })).toBe(70);
});

test.each([
  ["Start Odometer,End Odometer,Business Miles,Personal Miles", "100,180,80,", "180,400,,220"],
  ["Total miles,Business miles,Personal miles", "100,80,20", "220,,220"],
  ["Start,End,Business miles,Personal miles", "9:00,10:00,80,", "9:00,10:00,0,12"],
  ["Category,Miles", "Delivery,80", "Personal,220"],
  ["Fahrtart,Miles", "Betrieblich,80", "Privatfahrt,220"],
])("personal driving stays out under %s", async (headers, work, personal) => {
  const plan = await planOf(
    repository,
    lines(`Date,${headers}`, `2026-03-02,${work}`, `2026-03-03,${personal}`),
  );
  expect([plan.distanceM, plan.reasons]).toEqual([
    expect.closeTo(80 * MILE),
    [expect.stringMatching(/^Line 3: .*not.* work/)],
  ]);
});

test.each([
  [["11:00,2:00", "10:30,1:30", "9pm,1am"], 10],
  [["11:00,02:00", "17:00,21:00"], 19],
  [["11:00 AM,2:00 AM"], 15],
  [["9:00 PM,1:00"], 4],
])("the times %j come to %i hours", async (times, hours) => {
  const rows = times.map((span, day) => `2026-02-0${day + 1},${span},5`);
  expect((await planOf(repository, lines("Date,Start,End,Miles", ...rows))).durationMs).toBe(hours * HOUR);
});

test("a personal distance that may be inside the readings is pointed out, and a personal day keeps its money", async () => {
  const unclear = await planOf(repository, lines("Date,Total miles,Personal miles", "2026-03-02,50,10"));
  expect(unclear.doubtful).toMatchObject([{ reason: expect.stringContaining("not taken off") }]);
  const paid = await planOf(
    repository,
    lines("Date,Business miles,Personal miles,Pay", "2026-03-02,,12,320"),
  );
  expect([paid.missions, paid.incomeCents]).toEqual([[], 32_000]);
});

test("a workbook's broken formula is named, not taken for a blank", async () => {
  const rows = [
    ["Date", "Miles", "Pay"],
    ["2026-03-02", "40", { kind: "count", value: 777 }],
  ];
  const parts = unzipSync(await workbookOf([{ name: "Log", rows }]));
  const path = "xl/worksheets/sheet1.xml";
  parts[path] = strToU8(strFromU8(parts[path]).replace("><v>777<", ' t="e"><f>#REF!*2</f><v>#REF!<'));
  expect((await planOf(repository, zipSync(parts))).reasons).toEqual([
    expect.stringContaining("row 2: Pay is “#REF!”"),
  ]);
});

test("weekly pay with its days is earned by that client's missions of those days", async () => {
  await bringIn(
    repository,
    lines("Week Start,Week End,Pay Date,Company,Amount", "11/24/2025,11/30/2025,12/05/2025,Loop,$90"),
  );
  await bringIn(
    repository,
    lines("Date,Start,End,Company,Miles", "11/25/2025,9:00,12:00,Loop,40", "11/26/2025,9:00,12:00,Swift,40"),
  );
  expect(await repository.missions.history()).toMatchObject([
    { clientName: "Swift", earning: { payoutCents: 0, untiedCents: 0 } },
    { clientName: "Loop", earning: { payoutCents: 9000 } },
  ]);
  expect((await repository.stats.cash("2025-12")).totals.incomeCents).toBe(9000);
});

test("an end time alone gives no hours", async () => {
  const plan = await planOf(repository, lines("Date,End time,Miles", "2026-03-02,17:00,5"));
  expect([plan.missions.length, plan.durationMs]).toEqual([1, 0]);
});

test("a mission without times counts for distance and cash, and bends no hourly rate", async () => {
  await setUp(repository);
  await addMission(repository, { from: "2026-03-10 09:00", to: "2026-03-10 11:00" });
  await repository.transactions.save(moneyOf(5000, "2026-03-10", { missionId: "mission" }));
  await bringIn(repository, lines("Date,Miles,Earnings", "2026-03-11,10,900"));
  expect((await repository.stats.cash("2026-03")).totals).toMatchObject({
    incomeCents: 95_000,
    distanceM: expect.closeTo(52 * MILE),
  });
  expect(RATES.perHour((await repository.stats.efficiency("2026-03")).totals)).toBe(2500);
});

test("the same file twice adds nothing, though two equal rows in it are two records", async () => {
  const money = lines("Date,Category,Amount", "2026-03-02,Tolls,2", "2026-03-02,Tolls,2");
  const untimed = lines("Date,Miles", "2026-03-02,5", "2026-03-02,5", "2026-03-02,6");
  for (const file of [TRACKER_REPORT, OWN_SHEET, SHIFTS, money, untimed]) {
    const first = await bringIn(repository, file);
    const again = await planOf(repository, file);
    expect([again.missions, again.money, again.added]).toEqual([
      [],
      [],
      { clients: [], vehicles: [], sources: [] },
    ]);
    expect(again.reasons.filter((reason) => reason.endsWith("It is already here."))).toHaveLength(
      first.missions.length || first.money.length,
    );
  }
  expect(await repository.backup.counts()).toMatchObject({ missions: 9, transactions: 10 });
  expect((await planOf(repository, `${money}\n2026-03-02,Tolls,2`)).money).toHaveLength(1);
});

test("a sheet that has been filled in since adds its new amounts, and none twice", async () => {
  const file = (...rows) => lines("Date,App,Start,End,Miles,Pay,Tips", ...rows);
  const shift = (day, money) => `2026-03-0${day},Spark,11:00 AM,2:00 PM,40,${money}`;
  await bringIn(
    repository,
    file(shift(2, "62,"), shift(3, ","), shift(4, "50,"), "2026-03-05,Spark,,,50,80,9"),
  );
  const plan = await bringIn(
    repository,
    file(shift(2, "62,15"), shift(3, "70,"), shift(4, "55,"), "2026-03-05,Spark,,,52,80,9"),
  );
  expect(plan.reasons).toEqual(["Line 4: It is already here with another amount, which stays as it is."]);
  expect(plan.doubtful).toMatchObject([
    { where: "Line 5", reason: expect.stringContaining("may repeat a mission") },
  ]);
  const incomes = async () => (await repository.missions.history()).map(({ incomeCents }) => incomeCents);
  expect(await incomes()).toEqual([0, 8900, 5000, 7000, 7700]);
  await repository.sheets.undo(plan.id);
  expect(await incomes()).toEqual([8900, 5000, 0, 6200]);
});

test("a second shift of a day keeps its pay, though it equals the first one's", async () => {
  for (const times of ["8:00 AM,11:00 AM", "4:00 PM,7:00 PM"])
    await bringIn(repository, lines("Date,Start,End,Miles,Pay", `2026-03-02,${times},40,72`));
  expect(await repository.missions.history()).toMatchObject([{ incomeCents: 7200 }, { incomeCents: 7200 }]);
});

test("an import is undone as a whole, also after a restore, and keeps what has come into use since", async () => {
  await setUp(repository);
  await addMission(repository, { from: "2026-03-10 09:00", to: "2026-03-10 11:00" });
  const before = await dump(repository, { without: ["settings"] });
  const { id } = await bringIn(repository, TRACKER_REPORT);
  await importText(repository, await exportText(repository));
  expect(await repository.sheets.list()).toMatchObject([{ id, missionCount: 2, moneyCount: 2 }]);
  await repository.sheets.undo(id);
  expect(await dump(repository, { without: ["settings"] })).toEqual(before);

  const shifts = await bringIn(repository, SHIFTS);
  await repository.transactions.save(
    moneyOf(100, "2026-06-05", { id: "later", sourceName: "Swift", missionId: shifts.missions[0].id }),
  );
  await repository.sheets.undo(shifts.id);
  expect(await repository.transactions.get("later")).toMatchObject({ sourceName: "Swift", missionId: null });
  expect(await repository.backup.counts()).toMatchObject({ missions: 1, clients: 1, sources: 1 });
});

describe("our own files come back in with equal totals", () => {
  const YEAR = { from: "2026-01-01", to: "2026-12-31", hasNotes: true };
  async function totalsIn({ stats }) {
    const { totals } = await stats.cash("2026");
    return { ...totals, distanceM: Math.round(totals.distanceM / 100) };
  }
  const usual = region();
  afterEach(() => setRegion(usual));
  let source;
  beforeEach(async () => {
    source = await openTestRepository();
    await addWorkedExample(source);
    await addMission(source, {
      id: "4",
      clientId: "A",
      from: "2026-05-01 00:00",
      to: "2026-05-02 00:00",
      notes: "=1+1;-2",
      startOdometer: 1175.25,
      endOdometer: 2300,
    });
    await source.activity.saveStop(
      stopOf({ missionId: "4", status: "done", arrivedAt: at("2026-05-01 09:00") }),
    );
    await source.rows("update stops set spent_ms = 180000");
  });

  test.each([".", ","])("the mileage log, with %j before its decimals", async (decimal) => {
    setRegion({ ...usual, marks: { decimal, group: decimal === "." ? "," : "." } });
    const log = mileageLogCsv(await source.reports.make(YEAR, { withStops: true }));
    expect((await bringIn(repository, log)).questions).toEqual({});
    expect(await totalsIn(repository)).toEqual({
      ...(await totalsIn(source)),
      incomeCents: 0,
      expenseCents: 0,
    });
    expect((await repository.missions.history())[0].notes).toBe("=1+1;-2");
    expect((await planOf(source, log)).missions).toEqual([]);
  });

  test("the workbook", async () => {
    const workbook = await workbookOf(sheetsOf(await source.reports.make(YEAR, { withStops: true })));
    expect(await bringIn(repository, workbook)).toMatchObject({ reasons: [], questions: {} });
    expect(await totalsIn(repository)).toEqual(await totalsIn(source));
    expect((await repository.missions.history()).at(-1)).toMatchObject({
      incomeCents: 12_000,
      expenseCents: 2000,
    });
    expect(await planOf(source, workbook)).toMatchObject({ missions: [], money: [] });
  });
});
