import * as fc from "fast-check";
import { dayAt, monthOf, monthRange } from "@/domain/calendar";
import { setRegion } from "@/domain/region";
import { mileageLogCsv } from "@/domain/report/mileageLog";
import { METRES_PER } from "@/domain/units";
import { exportText, importText } from "../support/backupFile";
import { doRandomWork } from "../support/randomWork";
import { addMission, addVehicle, at, driveNorth, fixAt, openTestRepository, setUp } from "../support/records";
import {
  addStop,
  addTrip,
  addWork,
  asObjects,
  CHROMIUM,
  GERMAN,
  htmlOf,
  rateOf,
  readWorkbook,
  spend,
  tableRows,
  USUAL_REGION,
  workbookOf,
  workbookXml,
  YEAR,
} from "../support/reports";

let repository;
beforeEach(async () => {
  setRegion(USUAL_REGION);
  repository = await setUp(await openTestRepository());
});

const make = (scope) => repository.reports.make({ ...YEAR, ...scope }, { withStops: true });
const setRates = (mileageRates, more) => repository.settings.update({ mileageRates, ...more });
const WEBKIT = { repeatsHeaders: false, takesCssMargins: false };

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
  await spend(repository, 1999, "2026-03-02", "2026-03-02");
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
  expect(shares.map((share) => share.toFixed(1))).toEqual(["0.2", "0.4", "0.6", "0.8", "1.0"]);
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
    await spend(repository, cents, "2026-03-04", missionId, { sourceName: "Fuel" });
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
  await addTrip(repository, "2025-01-05", 0, 5000, { startLabel: "Depot" });
  await addStop(repository, "2025-01-05", { label: "Stop 1", place: fixAt(0, 3000) });
  await addStop(repository, "2025-01-05", { label: "Next door", place: fixAt(0, 70) });
  await addStop(repository, "2025-01-05", { label: "Mill", place: fixAt(0, 2000) });
  await addTrip(repository, "2026-03-02", 70, 2060);
  await addTrip(repository, "2026-03-03", -80, 3000);
  await addTrip(repository, "2026-03-04", 30, 5040, { startLabel: "Gate B" });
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
