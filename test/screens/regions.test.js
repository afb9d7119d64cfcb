import { phone } from "../fakes/phone";
import * as app from "../support/app";
import { addMission, addVehicle, moneyOf } from "../support/records";

const { sees, seesFigure, seesNo, tap, type } = app;

function moveTo(languageTag, currencyCode, currencySymbol, uses24hourClock, decimalSeparator = ".") {
  const digitGroupingSeparator = decimalSeparator === "." ? "," : ".";
  phone.locale = {
    languageTag,
    regionCode: languageTag.slice(3),
    currencyCode,
    currencySymbol,
    decimalSeparator,
    digitGroupingSeparator,
  };
  phone.calendar = { uses24hourClock, firstWeekday: 2 };
}

async function addFirstVehicle(unit) {
  await tap("Add vehicle");
  await type("Vehicle name", "Van");
  if (unit) await app.choose(unit);
  await tap("Save vehicle");
}

test.each([
  [["en-US", "USD", "$", false], "$1,250.00", "0.0 mi", "Monday, March 16"],
  [["en-GB", "GBP", "£", true], "£1,250.00", "0.0 mi", "Monday 16 March"],
  [["en-IE", "EUR", "€", true], "€1,250.00", "0.0 km", "Monday 16 March"],
  [["de-DE", "EUR", "€", true, ","], "1.250,00 €", "0,0 km", "Monday 16 March"],
  [["ja-JP", "JPY", "¥", true], "¥1,250", "0.0 km", "Monday, March 16"],
])("a fresh install on a phone set to %j follows it", async (locale, money, distance, day) => {
  moveTo(...locale);
  await app.launch();
  await app.addMoney("Income", "1250");
  seesFigure(`Income: ${money}`);
  seesFigure(`Driven: ${distance}`);
  sees(day);
});

test("once there are records, a move abroad changes how they are written, but not their unit or symbol", async () => {
  await app.launchWith(async (records) => {
    await addMission(records, { from: "2026-03-15 09:00", to: "2026-03-15 14:05" });
    await records.transactions.save(moneyOf(500, "2026-03-15", { missionId: "mission" }));
  });
  moveTo("en-AU", "AUD", "A$", false);
  await app.relaunch("/mission/mission");
  sees("9:00 AM–2:05 PM");
  sees("Sun 15 Mar 2026");
  seesFigure("Its own income: $5.00");
  seesFigure("Odometer: 42.0 mi");
});

test("the first vehicle sets the unit, and the second doesn't", async () => {
  await app.launch();
  await addFirstVehicle("Kilometres");
  seesFigure("Driven: 0.0 km");
  await addVehicle(await app.records(), "Import", "mi");
  expect((await (await app.records()).settings.get()).unit).toBe("km");
});

test("a change of unit offers to switch a vehicle that has no missions, and no other", async () => {
  const repository = await app.launchWith(async (records) => {
    await addMission(records, { from: "2026-03-15 09:00", to: "2026-03-15 11:00" });
    await addVehicle(records, "Wagon");
  }, "/settings");
  await app.choose("Kilometres");
  sees("Does Wagon read in kilometres?");
  await tap("Yes, in kilometres");
  seesNo(/^Does .* read in/);
  expect((await repository.vehicles.list()).map(({ name, unit }) => `${name} ${unit}`)).toEqual([
    "Van mi",
    "Wagon km",
  ]);
});
