// What is read ahead, between taps, must be ready and never out of date.
import { act } from "@testing-library/react-native";
import { phone } from "../fakes/phone";
import * as app from "../support/app";
import { addMission, HOUR, moneyOf } from "../support/records";

const { openTab, sees, seesFigure, tap } = app;

async function rest() {
  for (let pause = 0; pause < 16; pause++) await app.wait(150);
}

let repository;
beforeEach(async () => {
  repository = await app.launchWith(async (records) => {
    await records.settings.update({ plusMode: true });
    await addMission(records, { from: "2026-03-10 09:00", to: "2026-03-10 11:00" });
    await records.transactions.save(moneyOf(10_000, "2026-02-10"));
    await records.transactions.save(moneyOf(20_000, "2026-03-10"));
  });
  await rest();
});

test("every tab and the month before show without reading the database", async () => {
  phone.failingSql = /./;
  await openTab("History");
  sees(/42.0 mi/);
  await openTab("Money");
  seesFigure("Income: $200.00");
  await tap("Previous month");
  sees("February 2026");
  seesFigure("Income: $100.00");
  await openTab("Stats");
  sees("February 2026");
  seesFigure("Net: $100.00");
});

test.each([
  ["at once", async () => {}],
  ["after a rest", rest],
])("a write shows in a hidden tab and in a month that was read ahead, %s", async (_, pause) => {
  await openTab("Money");
  await tap("Previous month");
  await rest();
  await openTab("Home");
  await app.addMoney("Income", "5");
  await pause();
  await openTab("Stats");
  seesFigure("Net: $100.00");
  await tap("Next month");
  seesFigure("Net: $205.00");
  await openTab("Money");
  seesFigure("Income: $205.00");
});

test("a hidden read that a write cuts in two doesn't pass for fresh", async () => {
  const { efficiency } = repository.stats;
  let goOn;
  const held = new Promise((resolve) => (goOn = resolve));
  const spy = jest.spyOn(repository.stats, "efficiency");
  spy.mockImplementation((month) =>
    (month === "2026-03" ? held : Promise.resolve()).then(() => efficiency(month)),
  );
  await app.addMoney("Income", "5");
  await rest();
  expect(spy).toHaveBeenCalledWith("2026-03");

  await app.addMoney("Income", "7");
  await act(async () => goOn());
  await rest();
  await openTab("Stats");
  seesFigure("Net: $212.00");
});

test("tabs that were drawn last month move on with the calendar", async () => {
  await app.switchAway(20 * 24 * HOUR);
  await openTab("Money");
  sees("April 2026");
  await openTab("Stats");
  sees("April 2026");
});
