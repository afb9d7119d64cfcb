import * as fc from "fast-check";
import Papa from "papaparse";
import { dayAt, monthOf, monthRange } from "@/domain/calendar";
import { region, setRegion } from "@/domain/region";
import { mileageLogCsv } from "@/domain/report/mileageLog";
import { pageHtml } from "@/domain/report/page";
import { yearHolding } from "@/domain/report/period";
import { reportPage } from "@/domain/report/reportPage";
import { sheetsOf } from "@/domain/report/sheets";
import { writeWorkbook } from "@/domain/report/workbook";
import { METRES_PER } from "@/domain/units";
import { exportText, importText } from "../support/backupFile";
import { doRandomWork } from "../support/randomWork";
import {
  addClient,
  addMission,
  addVehicle,
  at,
  driveNorth,
  fixAt,
  moneyOf,
  openTestRepository,
  setUp,
} from "../support/records";
import {
  addStop,
  addWork,
  asObjects,
  rateOf,
  readWorkbook,
  tableRows,
  workbookXml,
  YEAR,
} from "../support/reports";

const CHROMIUM = { repeatsHeaders: true, takesCssMargins: true };
const WEBKIT = { repeatsHeaders: false, takesCssMargins: false };
const USUAL_REGION = region();
const GERMAN = { ...USUAL_REGION, marks: { group: ".", decimal: "," } };

let repository;
beforeEach(async () => {
  setRegion(USUAL_REGION);
  repository = await setUp(await openTestRepository());
});

const make = (scope) => repository.reports.make({ ...YEAR, ...scope }, { withStops: true });
const htmlOf = (report, printer = CHROMIUM) => pageHtml(reportPage(report, printer), printer);
const printedRows = (report) => tableRows(htmlOf(report));
const setRates = (mileageRates, more) => repository.settings.update({ mileageRates, ...more });
const setTerms = (terms) => repository.clients.save({ id: "Acme", name: "Acme", notes: null, ...terms });
const spend = (cents, date, missionId, change) =>
  repository.transactions.save(moneyOf(-cents, date, { missionId, sourceName: "Parking", ...change }));

async function workbookOf(report, onProgress = async () => {}) {
  const parts = [];
  await writeWorkbook(sheetsOf(report), async (part) => void parts.push(part), onProgress);
  return new Uint8Array(Buffer.concat(parts));
}

/** A mission from one position to another, each that many metres north of a corner. */
async function addTrip(day, fromM, toM, { endLabel = null, ...start } = {}) {
  const [from, to] = [fixAt(0, fromM), fixAt(0, toM)];
  const place = { startLabel: null, startLat: from.lat, startLng: from.lng };
  await addMission(repository, { id: day, from: `${day} 09:00`, to: `${day} 11:00`, ...place, ...start });
  await repository.rows(`update missions set end_lat = ${to.lat}, end_lng = ${to.lng} where id = '${day}'`);
  await repository.reports.describeMission(day, { endLabel });
}

test("report case 1: each dated rate makes a line", async () => {
  await setRates([rateOf("2026-07-01", 760), rateOf("2026-01-01", 725)]);
  await addWork(repository, "2026-06-30", [0, 1000]);
  await addWork(repository, "2026-07-01", [1000, 1500]);
  expect(printedRows(await make())).toEqual(
    expect.arrayContaining([
      ["From Jan 1, 2026", "1,000.0", "mi", "$0.725", "$725.00"],
      ["From Jul 1, 2026", "500.0", "mi", "$0.76", "$380.00"],
      ["Total", "", "", "", "$1,105.00"],
    ]),
  );
});

test("report case 2: the lower rate begins inside a mission, and anew with the driver's year", async () => {
  await setRates([rateOf("2025-04-06", 550, { lowerAfter: 10_000, lowerMills: 250 })], {
    yearStart: "04-06",
  });
  await addVehicle(repository, "Car");
  await addWork(repository, "2026-04-05", [0, 500]);
  await addWork(repository, "2026-04-06", [500, 10_450]);
  await addWork(repository, "2026-09-01", [0, 100], { vehicleId: "Car" });
  await addWork(repository, "2027-04-06", [100, 200], { vehicleId: "Car" });
  const cents = async (scope) => (await make(scope)).allowance.totalCents;
  const year = yearHolding("2026-09-01", "04-06");

  expect(await cents({ from: "2026-09-01", to: "2026-09-01" })).toBe(4000);
  expect(await cents({ ...year, vehicleId: "Car" })).toBe(4000);
  expect(year).toEqual({ from: "2026-04-06", to: "2027-04-05" });
  expect((await make(year)).missions.map(({ id }) => id)).toEqual(["2026-04-06", "2026-09-01"]);
  expect(yearHolding("2026-04-05", "04-06")).toEqual({ from: "2025-04-06", to: "2026-04-05" });
  expect(await cents({ from: "2026-09-01", to: "2027-12-31" })).toBe(4000 + 5500);
});

test("report case 3: distance before the first rate, or in a vehicle that has none, gets no amount", async () => {
  await setRates([rateOf("2026-03-01", 700)]);
  await addVehicle(repository, "Bike", "mi", "bicycle");
  await addWork(repository, "2026-02-28", [0, 80]);
  await addWork(repository, "2026-03-01", [80, 90]);
  await addWork(repository, "2026-03-02", [], { vehicleId: "Bike", typedDistanceM: 5 * 1609.344 });
  const report = await make();
  expect(printedRows(report)).toContainEqual(["No rate", "85.0", "mi", "", ""]);
  expect(report.allowance.totalCents).toBe(700);
});

test("report case 4: a vehicle's readings give its share of work", async () => {
  await addWork(repository, "2025-12-31", [9000, 9900]);
  await addWork(repository, "2026-01-02", [10_000, 17_000]);
  await addWork(repository, "2026-12-30", [22_000, 30_000]);
  expect(printedRows(await make())).toContainEqual([
    "Van",
    "mi",
    "10,000",
    "30,000",
    "20,000.0",
    "15,000.0",
    "75.0%",
  ]);
});

test("report case 5: only done stops are charged", async () => {
  await setTerms({ perStopMills: 950 });
  await addWork(repository, "2026-03-02", [0, 60]);
  for (const status of [...Array(98).fill("done"), "failed", "failed", "pending"])
    await addStop(repository, "2026-03-02", { status });
  expect(printedRows(await make({ clientId: "Acme" }))).toEqual(
    expect.arrayContaining([
      ["Stops done", "98", "$0.95", "$93.10"],
      ["Stops failed", "2"],
      ["Total", "", "", "$93.10"],
    ]),
  );
});

test("report case 6: hours and distance are charged, and linked expenses listed", async () => {
  await setTerms({ perHourMills: 48_000, perDistanceMills: 450, rateUnit: "km" });
  await addVehicle(repository, "Car", "km");
  await addWork(repository, "2026-12-31", [0, 135], { vehicleId: "Car", hours: 7 + 5 / 60 });
  await spend(1200, "2027-01-02", "2026-12-31");
  await spend(6000, "2026-12-31", "2026-12-31", { sourceName: "Fuel" });
  expect(printedRows(await make({ clientId: "Acme" }))).toEqual(
    expect.arrayContaining([
      ["Hours worked", "7:05", "$48.00", "$340.00"],
      ["Distance in kilometres", "135.0", "$0.45", "$60.75"],
      ["Total", "", "", "$400.75"],
      ["Jan 2, 2027", "Parking", "$12.00"],
      ["Total if expenses are passed on", "$412.75"],
    ]),
  );
});

test("report case 7: a statement holds nothing of another client", async () => {
  await addClient(repository, "Rival Co");
  await setRates([rateOf("2026-01-01", 700)]);
  const rival = {
    clientId: "Rival Co",
    startLabel: "Rival depot",
    endLabel: "Rival yard",
    notes: "Rival note",
  };
  await addTrip("2026-03-02", 0, 900, rival);
  await addStop(repository, "2026-03-02", { label: "Rival door", note: "Rival code", place: fixAt(0, 905) });
  await spend(77_701, "2026-03-02", "2026-03-02", { sourceName: "Rival toll", note: "Rival receipt" });
  await spend(77_702, "2026-03-03", null, { note: "Rival too" });
  await addTrip("2026-03-03", 10, 910, { notes: "Own note" });
  await addStop(repository, "2026-03-03", { label: "Own door", note: "Own code" });
  await spend(500, "2026-03-03", "2026-03-03", { note: "Own receipt" });
  await repository.transactions.save(
    moneyOf(77_703, "2026-03-03", { missionId: "2026-03-03", sourceName: "Rival pay" }),
  );
  async function filesOf(scope) {
    const report = await make(scope);
    return [htmlOf(report), mileageLogCsv(report), workbookXml(await workbookOf(report))];
  }

  for (const file of await filesOf()) expect(file).toMatch(/Rival depot/);
  for (const file of await filesOf({ clientId: "Acme" })) {
    expect(file).not.toMatch(/Rival|777\.0/);
    expect(file).toContain("Own note");
  }
  for (const file of await filesOf({ clientId: "Acme", hasNotes: false }))
    expect(file).not.toMatch(/Own (note|code|receipt)/);
});

describe("report case 8: notes stay text", () => {
  const NOTES = [
    "- picked up 3",
    "a;=1+1;b",
    "first\n=1+1",
    "<script>",
    'a,"=1+1";" @b\t+c',
    "constructor",
    "NS1: &amp; 李 🚚",
  ];
  beforeEach(async () => {
    for (const [index, notes] of NOTES.entries())
      await addWork(repository, `2026-03-1${index}`, [0, 1.5], { notes });
  });

  test("in the workbook and on the page", async () => {
    const report = await make();
    const bytes = await workbookOf(report);
    expect(asObjects((await readWorkbook(bytes)).Missions).map((row) => row.Notes)).toEqual(NOTES);
    expect(workbookXml(bytes)).not.toMatch(/<f[ >]/);
    expect(printedRows(report)).toEqual(expect.arrayContaining(NOTES.map((note) => [note])));
    expect(htmlOf(report)).not.toMatch(/<script|https?:|src=|href=|url\(/);
  });

  test.each([
    ["English", USUAL_REGION],
    ["German", GERMAN],
  ])("in the %s CSV, however it is split", async (_, chosen) => {
    setRegion(chosen);
    const csv = mileageLogCsv(await make());
    const cells = [",", ";", "\t"].flatMap((delimiter) => [
      ...Papa.parse(csv, { delimiter }).data.flat(),
      ...csv.split(new RegExp(`[${delimiter}\r\n]`)),
    ]);
    expect(cells.filter((cell) => /^[\s"]*[=+\-@]/.test(cell))).toEqual([]);
    const { data } = Papa.parse(csv, { header: true });
    expect(data.map((row) => row.Notes.replaceAll("'", ""))).toEqual(NOTES);
  });
});

test("totals equal Stats' cash figures for the same days, and the workbook's rows add up to them", async () => {
  const property = fc.asyncProperty(fc.nat(), async (seed) => {
    repository = await openTestRepository();
    const startAt = at("2026-02-20 08:00");
    await doRandomWork(repository, { seed, steps: 120, startAt });
    const days = await repository.rows("select day from missions union select date from transactions");
    for (const month of new Set([dayAt(startAt), ...days.flat()].map(monthOf))) {
      const { totals, sources } = await repository.stats.cash(month);
      const { incomeCents, expenseCents, missionCount, durationMs, distanceM } = totals;
      const report = await make(monthRange(month));
      expect(report.totals).toMatchObject({ incomeCents, expenseCents, missionCount, durationMs });
      expect(report.totals.distanceM).toBeCloseTo(distanceM, 3);
      expect(report.sources.map(({ name, cents }) => [name, cents]).sort()).toEqual(
        sources.map(({ name, amountCents }) => [name, amountCents]).sort(),
      );
      const { Money, Missions } = await readWorkbook(await workbookOf(report));
      const sum = (rows, header) => asObjects(rows).reduce((total, row) => total + row[header], 0);
      expect(sum(Money, "Income") * 100).toBeCloseTo(incomeCents, 3);
      expect(sum(Money, "Expenses") * 100).toBeCloseTo(expenseCents, 3);
      expect(sum(Missions, "Distance") * METRES_PER[report.settings.unit]).toBeCloseTo(distanceM, 0);
    }
  });
  await fc.assert(property, { seed: 14, numRuns: 6 });
});

test("the mileage log keeps its columns, in the region's marks", async () => {
  await addMission(repository, {
    id: "1",
    from: "2026-03-10 23:00",
    to: "2026-03-11 01:30",
    endOdometer: 1042.5,
  });
  await addStop(repository, "1", { label: "12 Mill Rd", status: "failed" });
  const byGps = { endOdometer: null, startLabel: null, startLat: 41.9, startLng: -87.7 };
  const fixes = driveNorth(at("2026-03-12 09:00"), 200);
  await addMission(repository, {
    id: "2",
    from: "2026-03-12 09:00",
    to: "2026-03-12 10:00",
    ...byGps,
    fixes,
  });
  await repository.settings.update({ unit: "km" });
  const lines = async () =>
    mileageLogCsv(await make())
      .replaceAll('"', "")
      .split("\r\n");

  expect(await lines()).toEqual([
    "\ufeffDate,Start time,End date,End time,Minutes worked,Vehicle,Client,Start place,End place,Stops,Stop list,Start odometer,End odometer,Odometer unit,Distance,Distance unit,Measured by,Entered later,Notes",
    "2026-03-10,23:00,2026-03-11,01:30,150,Van,Acme,Depot,,1,12 Mill Rd (failed),1000,1042.5,mi,68.4,km,odometer,no,",
    "2026-03-12,09:00,2026-03-12,10:00,60,Van,Acme,41.9000°N 87.7000°W,,0,,1000,,mi,3,km,GPS,no,",
  ]);
  setRegion(GERMAN);
  expect((await lines())[1]).toContain(";1000;1042,5;mi;68,4;km;");
});

test("the workbook's cells are typed, with a stop's time, place and reason", async () => {
  await addWork(repository, "2026-03-02", [1000, 1042.5]);
  const stop = { label: "007", status: "failed", reason: "noAnswer", note: "bell\u0007 _x0041_" };
  await addStop(repository, "2026-03-02", { ...stop, place: { lat: 41.9, lng: -87.7 } });
  await spend(1999, "2026-03-02", "2026-03-02");
  const bytes = await workbookOf(await make());
  const sheets = await readWorkbook(bytes);
  const [Date2March, clock] = [new Date("2026-03-02"), (time) => time.toISOString().slice(11, 16)];

  expect(Object.keys(sheets)).toEqual(["Summary", "Missions", "Stops", "Money"]);
  expect(sheets.Summary.map((row) => row.slice(0, 2))).toContainEqual(["Net", -19.99]);
  expect(asObjects(sheets.Missions)).toMatchObject([
    { Date: Date2March, "End odometer": 1042.5, Distance: 42.5, Purpose: "Acme", "Entered later": "yes" },
  ]);
  const [row] = asObjects(sheets.Stops);
  expect(row).toMatchObject({
    Date: Date2March,
    Label: "007",
    Reason: "No answer",
    Latitude: 41.9,
    Marked: null,
  });
  expect(clock(row["Added or arrived"])).toBe("10:00");
  expect(workbookXml(bytes)).toContain("bell _x005F_x0041_");
  expect(asObjects(sheets.Money)).toEqual([
    { Date: Date2March, Source: "Parking", Income: null, Expenses: 19.99, Client: "Acme", Notes: null },
  ]);
});

test("a long workbook is whole, and tells of its progress", async () => {
  await addWork(repository, "2026-03-02", [0, 1]);
  await addStop(repository, "2026-03-02");
  const report = await make();
  const [mission] = report.missions;
  mission.stops = Array.from({ length: 2500 }, (_, index) => ({ ...mission.stops[0], seq: index + 1 }));
  const shares = [];
  const { Stops } = await readWorkbook(await workbookOf(report, async (share) => void shares.push(share)));
  expect(asObjects(Stops).map((row) => row.Stop)).toEqual(mission.stops.map(({ seq }) => seq));
  expect(shares.map((share) => share.toFixed(1))).toEqual(["0.4", "0.8"]);
});

test("where the printer repeats no header, the log is cut into blocks that each have one", async () => {
  for (let day = 10; day < 30; day++) await addWork(repository, `2026-03-${day}`, [day, day + 1]);
  const report = await make();
  const logOf = (printer) =>
    tableRows(htmlOf(report, printer))
      .filter((row) => row.length === 7)
      .slice(2);
  const isHeader = ([first]) => first === "Date";
  expect([CHROMIUM, WEBKIT].map((printer) => logOf(printer).filter(isHeader).length)).toEqual([1, 3]);
  expect(logOf(WEBKIT).filter((row) => !isHeader(row))).toEqual(logOf(CHROMIUM).slice(1));
});

test("a vehicle's report counts its missions and the money linked to them", async () => {
  await addVehicle(repository, "Car");
  await addWork(repository, "2026-03-02", [0, 10]);
  await addWork(repository, "2026-03-03", [0, 20], { vehicleId: "Car" });
  for (const [cents, missionId] of [
    [100, "2026-03-02"],
    [200, "2026-03-03"],
    [400, null],
  ])
    await spend(cents, "2026-03-04", missionId, { sourceName: "Fuel" });
  const { totals, vehicleUses } = await make({ vehicleId: "Car" });
  expect(totals).toMatchObject({ missionCount: 1, expenseCents: 200, runningCostCents: 200 });
  expect(vehicleUses.map(({ vehicle }) => vehicle.name)).toEqual(["Car"]);
});

test.each([
  ["work after the last reading is left out", [[0, 50], [100]], { driven: 100, work: 60, workShare: 0.5 }],
  [
    "an odometer that was replaced gives none",
    [
      [900, 950],
      [5, 15],
    ],
    { driven: null, workShare: null },
  ],
  [
    "readings that overlap give none",
    [
      [0, 50],
      [10, 60],
    ],
    { driven: 60, workShare: null },
  ],
  ["no readings give none", [[], []], { firstReading: null, work: 20, workShare: null }],
])("the work share: %s", async (_, readings, use) => {
  for (const [index, pair] of readings.entries())
    await addWork(repository, `2026-03-1${index}`, pair, { typedDistanceM: 16_093.44 });
  expect((await make()).vehicleUses).toMatchObject([use]);
});

test("a place takes a name that was given within 75 m, a start's or end's before a stop's", async () => {
  await addTrip("2025-01-05", 0, 5000, { startLabel: "Depot" });
  await addStop(repository, "2025-01-05", { label: "Stop 1", place: fixAt(0, 3000) });
  await addStop(repository, "2025-01-05", { label: "Next door", place: fixAt(0, 70) });
  await addStop(repository, "2025-01-05", { label: "Mill", place: fixAt(0, 2000) });
  await addTrip("2026-03-02", 70, 2060);
  await addTrip("2026-03-03", -80, 3000);
  await addTrip("2026-03-04", 30, 5040, { startLabel: "Gate B" });
  const places = async () =>
    (await make()).missions.map(({ startPlace, endPlace }) => [startPlace, endPlace]);
  const COORDINATES = expect.stringMatching(/°N .*°W/);

  expect(await places()).toEqual([
    ["Gate B", "Mill"],
    [COORDINATES, COORDINATES],
    ["Gate B", COORDINATES],
  ]);
  await repository.reports.describeMission("2025-01-05", { endLabel: "Home" });
  expect((await places())[2]).toEqual(["Gate B", "Home"]);
});

test("rates, the year's first day and a purpose come back from a backup", async () => {
  const stored = { yearStart: "04-06", reportName: "Sam's Van" };
  await setRates([rateOf("2026-01-01", 550, { lowerAfter: 10_000, lowerMills: 250 })], stored);
  await addWork(repository, "2026-03-02", [0, 10], { purpose: "Samples" });
  const [before, file] = [htmlOf(await make()), await exportText(repository)];
  repository = await openTestRepository();
  await importText(repository, file);
  expect(htmlOf(await make())).toBe(before);
  expect(before).toMatch(/Sam&#39;s Van.*\$5\.50.*Samples/s);
  await expect(importText(repository, file.replace('"lowerMills":250', '"lowerMills":null'))).rejects.toThrow(
    "Enter the lower rate",
  );
});

test.each([
  ["Another mileage rate begins", () => setRates([rateOf("2026-01-01", 1), rateOf("2026-01-01", 2)])],
  ["Enter the yearly distance", () => setRates([rateOf("2026-01-01", 2, { lowerMills: 1 })])],
  ["a day that every year has", () => setRates([], { yearStart: "02-29" })],
  ["The last day is before the first", () => make({ to: "2025-12-31" })],
  ["That client no longer exists", () => make({ clientId: "gone" })],
])("refused: %s", (cause, attempt) => expect(attempt()).rejects.toThrow(cause));
