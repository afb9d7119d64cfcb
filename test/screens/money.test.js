import { act } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { phone } from "../fakes/phone";
import * as app from "../support/app";
import { addMission, at, moneyOf } from "../support/records";

const { choose, field, screen, sees, seesFigure, seesNo, tap, type } = app;

let repository;
beforeEach(async () => {
  repository = await app.launchWith(async (records) => {
    await addMission(records, { from: "2026-02-27 09:00", to: "2026-02-27 11:00" });
    for (const [cents, date, sourceName] of [
      [12_000, "2026-03-02", "Platform A"],
      [800, "2026-03-03", "Tips"],
      [-3000, "2026-03-04", "Fuel"],
    ]) {
      await records.transactions.save(moneyOf(cents, date, { id: sourceName, sourceName }));
    }
  }, "/money");
});

async function swipe(id, translationX) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe ${id}`), [{ translationX }, { translationX }]),
  );
  await app.settle();
}

const amounts = () => app.textsLike(/^[+−]\$/);

test("the list is filtered by month, type and source", async () => {
  expect(amounts()).toEqual(["−$30.00", "+$8.00", "+$120.00"]);
  await choose("Income");
  expect(amounts()).toEqual(["+$8.00", "+$120.00"]);
  await tap("Filter by source");
  await choose("Tips");
  expect(amounts()).toEqual(["+$8.00"]);
  seesFigure("Income: $8.00");
  await tap("March 2026");
  await choose("Jan");
  sees("Nothing matches");
});

test("an expense is added with a date and a mission, and shows in its month", async () => {
  await tap("Add transaction");
  await choose("Expense");
  await type("Amount", "1.250,00");
  await app.pickDate("Date", at("2026-02-27 12:00"));
  await choose("Feb 27, 09:00 · Acme");
  await tap("Save");
  sees("February 2026");
  expect((await repository.missions.detail("mission")).transactions).toMatchObject([
    { kind: "expense", amountCents: 125_000, sourceName: "Fuel", date: "2026-02-27" },
  ]);
});

test("a swipe deletes and Undo brings it back; the form deletes without a swipe", async () => {
  await swipe("Fuel", -40);
  expect(amounts()).toHaveLength(3);
  await swipe("Fuel", -150);
  expect(amounts()).toEqual(["+$8.00", "+$120.00"]);
  await tap("Undo");
  expect(amounts()).toEqual(["−$30.00", "+$8.00", "+$120.00"]);
  await tap(/^Tips/, "Delete transaction");
  expect(amounts()).toEqual(["−$30.00", "+$120.00"]);
  sees("Tips income deleted");
});

test("a failed write shows an error, in a form and outside one, and changes nothing", async () => {
  phone.failingSql = /^(insert|delete)/;
  await tap(/^Tips/);
  await type("Amount", "9");
  await tap("Save");
  expect(field("Amount")).toHaveDisplayValue("9");
  await tap("Delete transaction");
  expect(screen.getAllByText(/^Couldn't save, so nothing was changed/)).toHaveLength(2);
  await tap("Back", "Discard");
  expect(amounts()).toEqual(["−$30.00", "+$8.00", "+$120.00"]);
});

test("a source is created, renamed and archived, and stays visible in what was recorded", async () => {
  await tap("Settings", "Sources", "Add source");
  await type("Source name", "Invoices");
  await tap("Save source", /^Platform A/);
  await type("Source name", "Platform Z");
  await tap("Save source", /^Platform Z/, "Archive", "Back", "Back");
  sees("Platform Z");
  await tap("Add transaction");
  sees("Invoices");
  seesNo("Platform Z");
});

test("the currency symbol shows everywhere", async () => {
  await tap("Settings", /^Currency symbol/);
  await type("Currency symbol", "EURO");
  await tap("Save");
  sees("The currency symbol can be at most 3 characters.");
  await type("Currency symbol", "€");
  await tap("Save", "Back");
  sees("−€30.00");
});
