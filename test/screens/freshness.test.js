// What is read ahead, or was read by a hidden tab, must never be out of date.
import { act } from "@testing-library/react-native";
import { phone } from "../fakes/phone";
import * as app from "../support/app";
import { addMission, HOUR, moneyOf } from "../support/records";

const { openTab, sees, seesFigure, tap } = app;

let repository;
beforeEach(async () => {
  repository = await app.launchWith(async (records) => {
    await records.settings.update({ plusMode: true });
    await addMission(records, { from: "2026-03-10 09:00", to: "2026-03-10 11:00" });
    await records.transactions.save(moneyOf(10_000, "2026-02-10"));
    await records.transactions.save(moneyOf(20_000, "2026-03-10"));
  });
  for (const tab of ["Stats", "Money", "Home"]) await openTab(tab);
});

test("the month before shows without reading the database", async () => {
  await openTab("Money");
  phone.failingSql = /./;
  await tap("Previous month");
  sees("February 2026");
  seesFigure("Income: $100.00");
});

test("a write shows in a hidden tab and in a month that was read ahead", async () => {
  await app.addMoney("Income", "5");
  await openTab("Money");
  seesFigure("Income: $205.00");
  await tap("Previous month", /^Platform A/, "Delete transaction");
  await openTab("Stats");
  seesFigure("Net: $0.00");
  await tap("Next month");
  seesFigure("Net: $205.00");
});

test("a hidden read that a write cuts in two doesn't pass for fresh", async () => {
  const { efficiency } = repository.stats;
  let goOn;
  const held = new Promise((resolve) => (goOn = resolve));
  const spy = jest.spyOn(repository.stats, "efficiency");
  spy.mockImplementationOnce((month) => held.then(() => efficiency(month)));
  await app.addMoney("Income", "5");
  await openTab("Stats");
  expect(spy).toHaveBeenCalledWith("2026-03");

  await openTab("Home");
  await app.addMoney("Income", "7");
  await act(async () => goOn());
  await openTab("Stats");
  seesFigure("Net: $212.00");
});

test("tabs that were drawn last month move on with the calendar", async () => {
  await app.switchAway(20 * 24 * HOUR);
  await openTab("Money");
  sees("April 2026");
  await openTab("Stats");
  sees("April 2026");
  await app.choose("Week");
  await app.switchAway(272 * 24 * HOUR);
  sees("Dec 28 – Jan 3");
  await tap("Previous week");
  await app.switchAway(7 * 24 * HOUR);
  sees("Dec 21–27 · 2026");
});

test("a mission's page shows its row's figures while it is read, and then the stored ones", async () => {
  const { inFull } = repository.missions;
  let goOn;
  const held = new Promise((resolve) => (goOn = resolve));
  jest.spyOn(repository.missions, "inFull").mockImplementationOnce((id) => held.then(() => inFull(id)));
  await openTab("History");
  await tap(/^Acme/);
  seesFigure("Net: $200.00");
  app.seesNo("How it adds up");

  await repository.transactions.save(moneyOf(500, "2026-03-11"));
  goOn();
  await app.settle();
  seesFigure("Net: $205.00");
  sees("How it adds up");
});
