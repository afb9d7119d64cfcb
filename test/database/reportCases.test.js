import Papa from "papaparse";
import { setRegion } from "@/domain/region";
import { mileageLogCsv } from "@/domain/report/mileageLog";
import { yearHolding } from "@/domain/report/period";
import { addClient, addVehicle, fixAt, moneyOf, openTestRepository, setUp } from "../support/records";
import {
  addStop,
  addTrip,
  addWork,
  asObjects,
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
const printedRows = (report) => tableRows(htmlOf(report));
const setTerms = (terms) => repository.clients.save({ id: "Acme", name: "Acme", notes: null, ...terms });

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
  await spend(repository, 1200, "2027-01-02", "2026-12-31");
  await spend(repository, 6000, "2026-12-31", "2026-12-31", { sourceName: "Fuel" });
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

test("a statement's rows add up to what it bills, in the unit of its rate", async () => {
  await setTerms({ perHourMills: 70_000, perDistanceMills: 585, rateUnit: "km" });
  for (const day of [2, 3, 4, 5])
    await addWork(repository, `2026-03-0${day}`, [], { hours: 1820 / 3600, typedDistanceM: 10_040 });
  const rows = printedRows(await make({ clientId: "Acme" }));
  expect(rows).toEqual(
    expect.arrayContaining([
      ["Distance (km)", "40.0"],
      ["Hours worked", "2:00", "$70.00", "$140.00"],
      ["Distance in kilometres", "40.0", "$0.585", "$23.40"],
    ]),
  );
  expect(rows).toContainEqual(["Date", "Places", "Hours", "Distance (km)", "Measured"]);
  expect(rows.at(-1)).toEqual(["Total", "", "2:00", "40.0", ""]);
  expect(rows.filter((row) => row.includes("0:30") && row.includes("10.0"))).toHaveLength(4);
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
  await addTrip(repository, "2026-03-02", 0, 900, rival);
  await addStop(repository, "2026-03-02", { label: "Rival door", note: "Rival code", place: fixAt(0, 905) });
  await spend(repository, 77_701, "2026-03-02", "2026-03-02", {
    sourceName: "Rival toll",
    note: "Rival receipt",
  });
  await spend(repository, 77_702, "2026-03-03", null, { note: "Rival too" });
  await addTrip(repository, "2026-03-03", 10, 910, { notes: "Own note" });
  await addStop(repository, "2026-03-03", { label: "Own door", note: "Own code" });
  await spend(repository, 500, "2026-03-03", "2026-03-03", { note: "Own receipt" });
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

test("each fill of the workbook names its pattern, and a total's figure is as bold as its label", async () => {
  await spend(repository, 1234, "2026-03-02", null);
  const xml = workbookXml(await workbookOf(await make()));
  expect(xml.match(/<fill\b.{0,34}/g)).toEqual([
    expect.stringContaining('patternType="none"'),
    expect.stringContaining('patternType="gray1'),
  ]);
  const styles = xml.match(/<cellXfs.*<\/cellXfs>/s)[0].match(/<xf\b[^>]*>/g);
  const isBold = [...xml.matchAll(/ s="(\d+)"><v>12\.34</g)].map(([, at]) =>
    /fontId="[1-9]/.test(styles[at]),
  );
  // The summary, the source, its total, and the Money sheet.
  expect(isBold).toEqual([false, false, true, false]);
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
