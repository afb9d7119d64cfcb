import { filesOnPhone } from "../fakes/files";
import { phone } from "../fakes/phone";
import * as app from "../support/app";
import { addClient, addVehicle } from "../support/records";
import { workbookOf } from "../support/sheets";

const { button, choose, screen, sees, seesFigure, seesNo, tap } = app;

async function pick(...rows) {
  phone.fileToPick = rows.join("\n");
  await tap("Choose a file");
}

test("from the empty Home: preview, bring in, nothing new the second time, and undo", async () => {
  const file = [
    "Date,Start time,End time,Platform,Miles,Earnings,Purpose",
    "2026-03-02,9:00,11:30,Swift,40,80,",
    "2026-03-03,9:00,9:20,,5,,Personal",
  ];
  await app.launch();
  const repository = await app.records();
  await tap("Bring in past work");
  await pick(...file);
  for (const text of [
    "1 mission and 1 transaction",
    "Mon, Mar 2, 2026 · Swift",
    "2:30 h · 40.0 mi · Swift +$80.00",
    "My vehicle",
    "Line 3 · left out",
  ])
    sees(text);
  seesFigure("Income: $80.00");
  expect(await repository.backup.counts()).toMatchObject({ missions: 0, clients: 0 });
  expect(filesOnPhone().filter(({ name }) => name.includes("picked"))).toEqual([]);

  await app.doubleTap("Bring it in");
  sees("1 mission and 1 transaction brought in");
  await pick(...file);
  sees("It is already here.");
  expect(button("Bring it in")).toBeDisabled();
  await tap("Choose another file", "Back");
  sees(/entered later/);

  await tap("Settings", /^Bring in past work/, /Tap to undo/, "Undo the import", "Back", "Back");
  sees("Add a vehicle and client to start");
});

test("what the file leaves open is asked, with the phone's way chosen, and the preview follows each answer", async () => {
  const repository = await app.launchWith(async (records) => {
    await addClient(records, "Zenith");
    await addVehicle(records, "Wagon", "km");
  }, "/sheet");
  await pick("Date,Distance", "02/03/2026,12.500");
  sees("Does “02/03/2026” begin with the day or the month?");
  expect(screen.getByRole("radio", { name: "Month first" })).toBeChecked();
  sees("Tue, Feb 3, 2026");
  seesFigure("Distance: 12.5 mi");
  for (const answer of ["Day first", "Kilometres", "Zenith", "Wagon"]) await choose(answer);
  seesFigure("Distance: 7.8 mi");
  await tap("Bring it in");
  expect(await repository.missions.history()).toMatchObject([
    { day: "2026-03-02", distanceM: 12_500, clientName: "Zenith", vehicleName: "Wagon" },
  ]);
  await tap("Undo");
  expect(await repository.missions.history()).toEqual([]);
});

test("a column that is set on one sheet is set on all that are like it", async () => {
  await app.launchWith(undefined, "/sheet");
  const month = (name, day) => ({
    name,
    rows: [
      ["Date", "Miles", "Palkka"],
      [day, "12", "30"],
    ],
  });
  phone.fileToPick = await workbookOf([month("Jan", "2026-01-05"), month("Feb", "2026-02-05")]);
  await tap("Choose a file", "Change the columns", "Palkka: Not used");
  await choose("Income");
  seesFigure("Income: $60.00");
});

test("columns with unknown names are set by hand", async () => {
  const repository = await app.launchWith(undefined, "/sheet");
  await pick("Päivä,Matka,Palkka", "2026-03-02,12,30");
  sees("Nothing to bring in");
  for (const [column, role] of [
    ["Päivä", "Date"],
    ["Matka", "Income"],
    ["Matka", "Distance"],
    ["Palkka", "Income"],
  ]) {
    await tap(new RegExp(`^${column}: `));
    await choose(role);
  }
  await tap("Bring it in");
  expect(await repository.missions.history()).toMatchObject([
    { distanceM: 12 * 1609.344, incomeCents: 3000, clientName: "Acme" },
  ]);
});

test("a file with no table names the cause, and another can be chosen", async () => {
  await app.launch("/sheet");
  await pick('{"format": "something else"}');
  sees(/^No table was found in the file|quotation mark/);
  await pick("Date,Amount", "2026-03-02,5");
  seesNo(/^No table was found/);
  seesFigure("Expenses: $5.00");
});
