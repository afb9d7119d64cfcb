// A hurried driver's slips with money, sources and the lists.
import { act } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { phone } from "../fakes/phone";
import { ROW_PT } from "../fakes/views";
import * as app from "../support/app";
import { addClient, addMission, addVehicle, at, moneyOf, vehicleOf } from "../support/records";

const { choose, field, openTab, screen, sees, seesFigure, seesNo, tap, type } = app;
const amounts = () => app.textsLike(/^\+\$/);

let repository;
beforeEach(async () => {
  repository = await app.launchWith(async (records) => {
    await addMission(records, { from: "2026-03-02 09:00", to: "2026-03-02 11:00" });
    await records.transactions.save(moneyOf(12_000, "2026-03-02", { id: "pay", missionId: "mission" }));
    jest.setSystemTime(Date.now() + 1000);
    await records.transactions.save(moneyOf(800, "2026-03-03", { id: "tip", sourceName: "Tips" }));
  }, "/money");
});

test("a look at the other type leaves an entry's source as it was", async () => {
  await tap(/^Platform A/);
  await choose("Expense");
  expect(screen.getByRole("radio", { name: "Fuel" })).toBeChecked();
  await choose("Income");
  await tap("Save");
  expect((await repository.transactions.get("pay")).sourceName).toBe("Platform A");
});

test("Undo brings back every row that was swiped away while it showed", async () => {
  for (const id of ["pay", "tip"]) {
    await act(async () =>
      fireGestureHandler(getByGestureTestId(`swipe ${id}`), [{ translationX: -150 }, { translationX: -150 }]),
    );
    await app.settle();
  }
  sees("2 transactions deleted");
  await tap("Undo");
  expect(await repository.transactions.get("pay")).toMatchObject({ missionId: "mission" });
  seesFigure("Income: $128.00");
});

test("Money doesn't open on an entry that was saved long before", async () => {
  await app.openTab("Home");
  await app.addMoney("Expense", "5");
  await app.wait(61_000);
  const scroll = ScrollView.prototype.scrollTo.mockClear();
  await app.openTab("Money");
  sees("−$5.00");
  expect(scroll).not.toHaveBeenCalled();
});

test("money for a mission of last month doesn't leave Money on that month", async () => {
  await openTab("Home");
  await app.skipTo(at("2026-03-31 21:00"));
  await app.startMission("1042");
  await app.skipTo(at("2026-04-01 00:40"));
  await app.addMoney("Income", "5");
  await app.wait(61_000);
  await tap("Back");
  await openTab("Money");
  sees("April 2026");
});

test("a sheet left open overnight saves on the day that it is saved", async () => {
  await openTab("Home");
  await tap("Add Expense");
  await type("Amount", "5");
  await app.switchAway(24 * 3_600_000);
  await tap("Save expense");
  const { rows } = await repository.transactions.month({ month: "2026-03", kind: "expense" });
  expect(rows).toMatchObject([{ amountCents: 500, date: "2026-03-17" }]);
});

test("money saved outside the filter and the month in view is shown, and scrolled to", async () => {
  for (let tip = 0; tip < 40; tip++)
    await repository.transactions.save(moneyOf(100, "2026-03-10", { id: `tip ${tip}` }));
  const scroll = ScrollView.prototype.scrollTo.mockClear();
  await choose("Expense");
  await tap("Previous month", "Add transaction");
  await type("Amount", "5");
  await app.pickDate("Date", at("2026-03-01 12:00"));
  await tap("Save");
  sees("March 2026");
  expect(amounts()).toContain("+$5.00");
  expect(scroll.mock.lastCall[0].y).toBeGreaterThan(30 * ROW_PT);
});

test("a far date is questioned, and one tap returns to this month", async () => {
  seesNo("This month");
  await tap("Add transaction");
  await type("Amount", "5");
  await app.pickDate("Date", at("2072-03-16 12:00"));
  await tap("Save");
  sees("Wed, Mar 16, 2072 is more than a month ahead.");
  await tap("Yes, it's right");
  sees("March 2072");
  await tap("This month");
  sees("March 2026");
});

test("the form links to the running mission unless the date is moved, and rows show a link", async () => {
  sees(/Mission for Acme/);
  await openTab("Home");
  await app.startMission("1042");
  await tap("Back");
  await openTab("Money");
  for (const [amount, date] of [["5"], ["7", "2026-03-09"]]) {
    await tap("Add transaction");
    expect(screen.getByRole("radio", { name: /\(running\)$/ })).toBeChecked();
    await type("Amount", amount);
    if (date) await app.pickDate("Date", at(`${date} 12:00`));
    await tap("Save");
  }
  expect((await repository.missions.open()).incomeCents).toBe(500);
  seesFigure("Income: $140.00");
});

test("Archive keeps what was edited; an archived source is marked, and comes back by its name", async () => {
  await tap("Settings", "Sources", /^Platform A/);
  await type("Source name", "Old app");
  await tap("Archive", "Back", "Back", "Filter by source");
  sees("Old app (archived)");
  await tap("Close", /^Old app/);
  expect(screen.getByRole("radio", { name: "Old app (archived)" })).toBeChecked();
  await type("Note (optional)", "Edited");
  await tap("Save");
  const oldApp = async () => (await repository.sources.list()).filter(({ name }) => /old app/i.test(name));
  expect(await oldApp()).toMatchObject([{ archived: true }]);

  await tap("Add transaction", "New source");
  await type("Amount", "5");
  await type("New source name", "OLD APP");
  await tap("Save");
  expect(await oldApp()).toMatchObject([{ name: "Old app", archived: false }]);
});

test("a deleted client and an archived vehicle are marked, and come back by their names", async () => {
  await addClient(repository, "Other");
  await addVehicle(repository, "Spare");
  await repository.clients.remove("Acme");
  await repository.vehicles.save(vehicleOf("Van", { archived: true }));
  await app.relaunch("/mission/edit?id=mission");
  for (const name of ["Acme (deleted)", "Van (archived)"])
    expect(screen.getByRole("radio", { name })).toBeChecked();

  await app.relaunch("/mission/start");
  await tap("New client");
  await type("Client name", "Acme");
  await tap("Save client", "New vehicle");
  await type("Vehicle name", "van");
  await tap("Save vehicle");
  expect(field("Start odometer")).toHaveDisplayValue("1042");
  await type("Start location", "Depot");
  await tap("Start");
  expect(await (await app.records()).missions.open()).toMatchObject({ clientId: "Acme", vehicleId: "Van" });
});

test("a namesake neither wipes a deleted client's rates nor takes an archived vehicle's unit", async () => {
  const terms = { payTiming: "later", perHourMills: 48_000, perDistanceMills: 520, rateUnit: "km" };
  await repository.clients.save({ id: "Acme", name: "Acme", notes: null, ...terms });
  await repository.clients.remove("Acme");
  await repository.vehicles.save(vehicleOf("Van", { archived: true }));
  await app.relaunch("/clients");
  await tap("Add client", "How it pays (optional)");
  await type("Client name", "Acme");
  await tap("Save client", /^Acme/);
  expect(field("Rate per kilometre")).toHaveDisplayValue("0.52");
  expect(await (await app.records()).clients.list()).toMatchObject([terms]);
  await tap("Delete client", "Delete", "Add client", "How it pays (optional)");
  await type("Client name", "Acme");
  await type("Rate per done stop", "2");
  await tap("Save client");
  expect(await (await app.records()).clients.list()).toMatchObject([
    { perStopMills: 2000, perHourMills: null, perDistanceMills: null },
  ]);

  await app.relaunch("/vehicles");
  await tap("Add vehicle");
  await type("Vehicle name", "Van");
  await choose("Kilometres");
  await tap("Save vehicle");
  sees(/^An archived vehicle with another unit has this name/);
  expect(await (await app.records()).vehicles.list()).toMatchObject([{ unit: "mi", archived: true }]);
  await choose("Miles");
  await type("Plate (optional)", "AB12");
  await tap("Save vehicle");
  expect(await (await app.records()).vehicles.list()).toMatchObject([
    { id: "Van", plate: "AB12", archived: false },
  ]);
});

test("digits and signs are no currency symbol", async () => {
  await tap("Settings", /^Currency symbol/);
  for (const symbol of ["1", "-", "$5"]) {
    await type("Currency symbol", symbol);
    await tap("Save");
    sees(/^A currency symbol is letters or a sign/);
  }
  await type("Currency symbol", "kr.");
  await tap("Save");
  expect((await repository.settings.get()).currency).toBe("kr.");
});

test("the sample leaves the month as it found it", async () => {
  await repository.missions.remove("mission", "unlink");
  await tap("Previous month");
  await app.relaunch();
  await tap("Look around with sample data");
  await openTab("Money");
  await tap("Previous month", "Previous month");
  expect(phone.flags.get("month")).toBe("2026-02");
  await tap("Exit sample");
  await openTab("Money");
  sees("February 2026");
});

test("a source that was chosen stays when a mission is picked, even if the form began with it", async () => {
  await tap("Add transaction");
  expect(screen.getByRole("radio", { name: "Tips" })).toBeChecked();
  for (const choice of ["Bonus", "Tips", /Acme$/]) await choose(choice);
  expect(screen.getByRole("radio", { name: "Tips" })).toBeChecked();
});

test("the days that income pays for don't become an expense's spread", async () => {
  await tap("Add transaction", "Say which days it pays for");
  await choose("Expense");
  sees("Spread it over a range of days");
  await choose("Income");
  expect(app.button(/^Pays for: .*Mar 9–15/)).toBeOnTheScreen();
});

test("a range that was only asked for follows a corrected date, and one that was set stays", async () => {
  await tap("Add transaction");
  await type("Amount", "600");
  await choose("Expense");
  await tap("Spread it over a range of days");
  await app.pickDate("Date", at("2026-03-01 12:00"));
  expect(app.button(/^Spread over: Mar 1\b.*Feb 28, 2027/)).toBeOnTheScreen();
  await app.pickDate("Last day", at("2026-08-31 12:00"));
  await app.pickDate("Date", at("2026-03-05 12:00"));
  await tap("Save");
  await tap(/−\$600\.00/);
  expect(app.button(/^Spread over: Mar 1\b.*Aug 31/)).toBeOnTheScreen();
});
