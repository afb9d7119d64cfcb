import { onlineManager } from "@tanstack/react-query";
import { phone } from "../fakes/phone";
import * as app from "../support/app";
import { addClient, addMission, driveNorth, HOUR, MINUTE, moneyOf, stopOf } from "../support/records";

const { button, field, openTab, screen, sees, seesFigure, seesNo, tap, type } = app;

test("acceptance 1: a fresh install shows the empty state, and all lists and totals are zero", async () => {
  await app.launch();
  sees("Add a vehicle and client to start");
  for (const figure of ["Net today: $0.00", "Income: $0.00", "Expenses: $0.00", "Driven: 0.0 mi"])
    seesFigure(figure);
  await openTab("Money");
  sees("No transactions this month");
  await openTab("History");
  sees("No missions yet");
  await openTab("Stats");
  sees("No missions this month.");
  for (const figure of ["Net: $0.00", "Distance: 0.0 mi", "Hours: 0:00", "Missions: 0"]) seesFigure(figure);
});

test("acceptance 2: starting at 1000 shows the active card and disables Start Mission", async () => {
  await app.launch();
  await tap("Add vehicle");
  await type("Vehicle name", "Van");
  await tap("Save vehicle", "Add client");
  await type("Client name", "Acme");
  await tap("Save client");
  seesNo("Add a vehicle and client to start");
  await app.startMission("1000");
  sees("Active Mission");
  await tap("Back");
  sees("Active mission");
  sees("Acme · Van");
  expect(button("Start Mission")).toBeDisabled();
});

test("acceptance 3: ending at 990 shows the error, and the mission stays active", async () => {
  const repository = await app.launchWith();
  await app.startMission("1000");
  await app.endMission("990");
  sees("End reading is below start.");
  expect(field("End odometer")).toHaveDisplayValue("990");
  expect((await repository.missions.open()).status).toBe("active");
});

test("acceptance 4: ending at 1042 after 2 h gives 42 and 2:00, and the next prefill is 1042", async () => {
  await app.launchWith();
  await app.startMission("1000");
  await app.skipTo(Date.now() + 2 * HOUR);
  await tap("End Mission");
  await type("End odometer", "1042");
  seesFigure("Odometer: 42.0 mi");
  seesFigure("Duration: 2:00");
  await tap("Save mission");
  seesFigure("Driven: 42.0 mi");
  await tap("Start Mission");
  expect(field("Start odometer")).toHaveDisplayValue("1042");
  sees("Last read 1,042 mi on Mon, Mar 16.");
});

test("acceptance 5: with location denied, Start is blocked until a label is typed", async () => {
  phone.grants.foreground = "denied";
  const repository = await app.launchWith();
  await tap("Start Mission");
  sees(/^Location is denied, so the route isn't recorded/);
  await type("Start odometer", "1000");
  seesNo("Use current location");
  await tap("Start");
  sees("Use your current location or type where you are starting.");
  expect(await repository.missions.open()).toBeNull();
  await type("Start location", "12 Mill Road");
  await tap("Start");
  sees("Not recording: location is denied");
  expect(await repository.missions.open()).toMatchObject({ startLabel: "12 Mill Road", startLat: null });
});

test("acceptance 6: Mission Detail lists three stops in order, with their statuses", async () => {
  await app.launchWith();
  await app.startMission();
  for (let count = 0; count < 3; count++) await tap("Add Stop", "Save stop");
  await tap("Mark Stop 1 done", "Mark Stop 2 failed");
  await app.endMission("1010");
  await tap(/Acme/);
  const shown = app.textsLike(/^Stop \d$|Done$|Failed$|Pending$/);
  expect(shown).toEqual(["Stop 1", "09:00 · Done", "Stop 2", "09:00 · Failed", "Stop 3", "09:00 · Pending"]);
});

test("acceptance 7: income 120 and expense 30 in an empty month give net 90 and both source charts", async () => {
  await app.launch();
  await tap("Add Income");
  await type("Amount", "120.00");
  await tap("New source");
  await type("New source name", "Platform A");
  await tap("Save income");
  await app.addMoney("Expense", "30.00");
  await openTab("Stats");
  seesFigure("Net: $90.00");
  seesFigure("Income by source: Platform A 100%");
  seesFigure("Expenses by source: Fuel 100%");
});

test("acceptance 8: a deleted client leaves the picker, and History still shows its name", async () => {
  await app.launchWith(async (repository) => {
    await addClient(repository, "Other");
    await addMission(repository, { from: "2026-03-10 09:00", to: "2026-03-10 11:00" });
  });
  await tap("Settings", "Clients", "Acme", "Delete client", "Delete", "Back", "Back", "Start Mission");
  expect(screen.getByRole("radio", { name: "Other" })).toBeChecked();
  expect(screen.queryByRole("radio", { name: "Acme" })).toBeNull();
  await tap("Back");
  await openTab("History");
  sees("Acme");
});

test("acceptance 9: five wrong PINs lock the vault for five minutes", async () => {
  await app.launch("/vault");
  await app.setPin("4821");
  await tap("Lock the vault");
  for (let tries = 0; tries < 4; tries++) await app.enterPin("0000");
  sees("Wrong PIN. 1 try left.");
  await app.enterPin("0000");
  const lockedAt = Date.now();
  sees("Too many wrong PINs. The vault is locked for 5 minutes.");
  await app.skipTo(lockedAt + 5 * MINUTE - 2000);
  expect(button("Unlock")).toBeDisabled();
  await app.wait(3000);
  await app.enterPin("4821");
  sees("No entries yet");
});

test("acceptance 10: a copied secret is gone from the clipboard after 31 s", async () => {
  await app.launch("/vault");
  await app.setPin("4821");
  await app.addSecret("Depot gate", "#4471");
  await tap("Copy Depot gate");
  await app.wait(29_000);
  expect(phone.clipboard).toBe("#4471");
  await app.wait(2000);
  expect(phone.clipboard).toBe("");
});

test("acceptance 11: in airplane mode a whole mission is saved and shown", async () => {
  const fetch = jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("Network request failed"));
  onlineManager.setOnline(false);
  app.allowLocation();
  await app.launchWith();
  await app.startMission("1000");
  await app.drive(driveNorth(Date.now(), 600));
  await tap("Add Stop", "Save stop");
  await app.addMoney("Income", "80");
  await app.addMoney("Expense", "12.50");
  await tap("Add Note");
  await type("Note", "Dog at the gate");
  await tap("Save note");
  await app.endMission("1005.6");

  await app.relaunch();
  await tap(/Acme/);
  for (const figure of ["Odometer: 5.6 mi", "GPS: 5.6 mi", "Stops: 1", "Net: $67.50", "Duration: 0:10"])
    seesFigure(figure);
  for (const entry of ["Stop 1", "+$80.00", "−$12.50", "09:10 · Dog at the gate"]) sees(entry);
  expect(fetch).not.toHaveBeenCalled();
  onlineManager.setOnline(true);
});

test("acceptance 12: export, wipe and import restore all records, and the totals match", async () => {
  const repository = await app.launchWith(async (records) => {
    const fixes = driveNorth(new Date("2026-03-10T09:00").getTime(), 300);
    await addMission(records, { from: "2026-03-10 09:00", to: "2026-03-10 11:00", fixes });
    await records.activity.saveStop(stopOf({ status: "done" }));
    await records.transactions.save(moneyOf(12_000, "2026-03-10", { missionId: "mission" }));
    await records.transactions.save(moneyOf(-3000, "2026-03-12"));
  });
  const everything = async () => [
    await repository.missions.detail("mission"),
    await repository.routes.points("mission"),
  ];
  const before = await everything();

  await tap("Settings", /^Export and import/, "Export all data");
  sees("Last file made: Mon, Mar 16, 2026");
  await tap("Back", "Wipe all data", "Wipe everything");
  sees("Add a vehicle and client to start");

  phone.fileToPick = phone.shared[0].text;
  await tap("Settings", /^Export and import/, "Import a backup");
  sees(/holds 1 mission, 2 transactions, 1 client and 1 vehicle.*This phone's 0 missions/s);
  await tap("Replace", "Back", "Back");
  await openTab("Stats");
  for (const figure of ["Net: $90.00", "Distance: 42.0 mi", "Hours: 2:00", "Missions: 1"]) seesFigure(figure);
  expect(await everything()).toEqual(before);
});
