import { readFileSync } from "node:fs";
import { join } from "node:path";
import { Platform } from "react-native";
import { filesOnPhone } from "../fakes/files";
import { phone } from "../fakes/phone";
import * as app from "../support/app";
import { addClient, addMission, at, moneyOf } from "../support/records";
import { addWork, tableRows } from "../support/reports";

const { tap, type, choose, sees, seesNo, seesFigure } = app;

const printed = () => JSON.parse(phone.shared.at(-1).text);

async function addYear(repository) {
  await addClient(repository, "Rival");
  await addWork(repository, "2025-04-05", [0, 500]);
  await addWork(repository, "2025-04-06", [500, 600]);
  await addWork(repository, "2026-03-02", [1000, 1042], { notes: "Gate 4471" });
  await addWork(repository, "2026-03-03", [1042, 1050], { clientId: "Rival" });
  await repository.transactions.save(moneyOf(12_000, "2026-03-02"));
  await repository.transactions.save(moneyOf(-3000, "2026-03-09"));
}

test.each([
  ["/money", "Reports"],
  ["/stats", "Reports"],
  ["/settings", /^Reports/],
])("from %s, without Plus, Reports opens on the month's totals", async (path, opener) => {
  await app.launchWith(addYear, path);
  await tap(opener);
  for (const figure of ["Income: $120.00", "Net: $90.00", "Missions: 2", "Distance: 50.0 mi"])
    seesFigure(figure);
  sees("Share PDF");
});

test("the three files are shared, with the region's paper, and no print is left behind", async () => {
  await app.launchWith(addYear, "/reports");
  await tap("Share PDF");
  expect(printed()).toMatchObject({ width: 612, height: 792, html: expect.stringContaining("Gate 4471") });
  expect(printed().html.includes("@page")).toBe(Platform.OS === "android");
  phone.locale.regionCode = "GB";
  await choose("Year");
  await tap("Share PDF");
  expect(printed()).toMatchObject({ width: 595, height: 842 });
  await tap("Workbook", "Mileage CSV");

  expect(phone.shared.map(({ name }) => name)).toEqual([
    "report-2026-03.pdf",
    "report-2026.pdf",
    "report-2026.xlsx",
    "mileage-log-2026.csv",
  ]);
  expect(readFileSync(join(phone.folder, "cache/exports/report-2026.xlsx"), "latin1")).toMatch(
    /^PK.*sheet4\.xml/s,
  );
  expect(phone.shared[3].text).toContain('1000,1042,"mi",42,"mi","odometer"');
  expect(filesOnPhone().filter(({ name }) => name.includes("Print"))).toEqual([]);
});

test("a failure, and a month with nothing in it, last no longer than their month", async () => {
  await app.launchWith(addYear, "/reports");
  phone.freeBytes = 100;
  await tap("Workbook");
  sees(/full/);
  expect(phone.shared).toEqual([]);
  await choose("Year");
  seesNo(/full/);
  await choose("Month");
  await tap("Next month");
  sees("Nothing to report");
  seesNo("Share PDF");
  await tap("Previous month");
  seesNo("Nothing to report");
});

test("a year can begin on 6 April, and any days can be chosen", async () => {
  await app.launchWith(addYear, "/reports");
  await choose("Year");
  await tap("Year begins January 1");
  await app.pickDate("Every year begins on this day", at("2026-04-06 12:00"));
  await type("Your name or business (optional)", "Sam Lee");
  await tap("Save");
  sees("Apr 6, 2025 – Apr 5, 2026");
  seesFigure("Distance: 150.0 mi");
  await tap("Previous year");
  seesFigure("Distance: 500.0 mi");

  await choose("Any days");
  await app.pickDate("First day", at("2025-04-06 12:00"));
  sees("The last day is before the first.");
  seesNo("Share PDF");
  await app.pickDate("Last day", at("2026-03-02 12:00"));
  seesFigure("Distance: 142.0 mi");
  await tap("Share PDF");
  expect(phone.shared[0].name).toBe("report-2025-04-06-to-2026-03-02.pdf");
  expect(printed().html).toContain("Sam Lee");
});

test("a mileage rate is added, corrected and deleted, and stands beside the running costs", async () => {
  await app.launchWith(addYear, "/reports");
  await tap(/^Mileage allowance/);
  await type("Rate per mile", "0.725");
  await tap("Save rate");
  sees("$36.25");
  sees("Beside $30.00 of running costs");
  seesFigure("Net: $90.00");

  await tap(/^Mileage allowance/, /^\$0\.725 a mile/, "Add a lower rate");
  await type("Past this distance in a year", "40");
  await tap("Save rate");
  sees("Enter the lower rate, or clear its distance.");
  await type("Lower rate", "2.5");
  await tap("Save rate");
  sees("The lower rate, 2.50, is not below 0.725.");
  await tap("Go back");
  await type("Lower rate", "0.25");
  await tap("Save rate");
  sees("$31.50");

  await tap(/^Mileage allowance/, /Then \$0\.25 past 40 mi/, "Delete rate", "Delete");
  sees("Add your rate");
});

test("a first rate begins with the year in view, and one in cents is questioned", async () => {
  await app.launchWith(addYear, "/reports?from=2025-01-01&to=2025-12-31");
  await tap(/^Mileage allowance/);
  await type("Rate per mile", "0.70");
  await tap("Save rate");
  sees("$420.00");
  await tap(/^Mileage allowance/, /^\$0\.70 a mile/);
  await type("Rate per mile", "72");
  await tap("Save rate");
  sees("72.00 is far from your latest rate, 0.70.");
});

test("a statement is at the client's rates, and has notes only when asked", async () => {
  await app.launchWith(async (repository) => {
    await addYear(repository);
    await repository.clients.save({ id: "Acme", name: "Acme", notes: null, perHourMills: 20_000 });
  }, "/reports");
  await tap("All clients");
  await choose("Acme");
  sees("2:00 h × 20.00 = 40.00");
  await tap("Share PDF");
  expect(phone.shared[0].name).toBe("statement-acme-2026-03.pdf");
  expect(tableRows(printed().html)).toContainEqual(["Hours worked", "2:00", "$20.00", "$40.00"]);
  expect(printed().html).not.toMatch(/Gate 4471|Rival/);
  await app.toggle("Include notes", true);
  await tap("Share PDF");
  expect(printed().html).toContain("Gate 4471");
});

test("a place that is named once is named on every mission from there", async () => {
  await app.launchWith(async (repository) => {
    const place = { startLabel: null, startLat: 41.9, startLng: -87.7 };
    for (const day of ["2026-03-02", "2026-03-03"])
      await addMission(repository, { id: day, from: `${day} 09:00`, to: `${day} 10:00`, ...place });
  }, "/reports");
  sees("Coordinates show on 2 missions");
  await tap(/^Name a place/);
  await type("From", "North depot");
  await type("Purpose", "Samples");
  await tap("Save", "Share PDF");
  seesNo("Name a place");
  const log = tableRows(printed().html).filter(([date]) => date.startsWith("Mar"));
  expect(log.map((row) => row.slice(1, 3))).toEqual([
    ["From North depot", "Acme"],
    ["From North depot", "Samples"],
  ]);
  await app.relaunch("/mission/2026-03-02");
  sees("North depot");
});

test("a report of the sample says so in place of the driver's name", async () => {
  await app.launchWith(({ settings }) => settings.update({ reportName: "Round 7" }));
  await tap("Look around with sample data");
  await tap("Settings", /^Reports/, "Share PDF");
  expect(printed().html).toContain("Sample data: not real work");
  expect(printed().html).not.toContain("Round 7");
});
