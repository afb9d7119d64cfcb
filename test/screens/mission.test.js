import { phone } from "../fakes/phone";
import * as app from "../support/app";
import {
  addClient,
  addMission,
  addVehicle,
  at,
  driveNorth,
  HOUR,
  MINUTE,
  moneyOf,
  startOf,
  stopOf,
} from "../support/records";

const { button, field, openTab, screen, sees, seesFigure, seesNo, tap, type } = app;
const YESTERDAY = { id: "yesterday", from: "2026-03-15 09:00", to: "2026-03-15 11:00" };

test("with the defaults right: start in 3 taps, a stop in 2, income in 2 and end in 2", async () => {
  app.allowLocation();
  const repository = await app.launchWith(async (records) => {
    await addClient(records, "Zenith");
    await addVehicle(records, "Wagon");
    await addMission(records, { ...YESTERDAY, clientId: "Zenith", vehicleId: "Wagon" });
    await records.transactions.save(moneyOf(500, "2026-03-15", { sourceName: "Weekend rate" }));
  });
  await tap("Start Mission", "Use current location", "Start");
  expect(phone.awakeTags.size).toBe(1);
  await tap("Back", "Add Stop", "Save stop");
  await app.addMoney("Income", "3,80");
  expect(await repository.missions.open()).toMatchObject({
    ...{ clientName: "Zenith", vehicleName: "Wagon", startOdometer: 1042, startLat: 41.9 },
    stops: [{ label: "Stop 1", lat: 41.9, lng: -87.7 }],
    transactions: [{ amountCents: 380, sourceName: "Weekend rate", date: "2026-03-16" }],
  });
  await app.endMission("1050");
  expect(await repository.missions.open()).toBeNull();
  expect([phone.taps, phone.awakeTags.size]).toEqual([4, 0]);
});

test("a client and a vehicle are added from the pickers, and chosen", async () => {
  await app.launchWith((records) => addMission(records, YESTERDAY));
  await tap("Add Stop", "New client");
  await type("Client name", "<b>O'Neil</b> 李 🚚");
  await tap("Save client", "New vehicle");
  await type("Vehicle name", "van");
  await tap("Save vehicle");
  sees("There is already a vehicle named “van”.");
  await type("Vehicle name", "Bike");
  await tap("Save vehicle");
  expect(field("Start odometer")).toHaveDisplayValue("");
  await type("Start odometer", "5");
  await type("Start location", "Home");
  await tap("Start");
  sees("<b>O'Neil</b> 李 🚚 · Bike");
});

test("Start, Save and End tapped twice give one mission, one entry and one ending", async () => {
  const repository = await app.launchWith();
  await tap("Start Mission");
  await type("Start odometer", "1000");
  await type("Start location", "Depot");
  await app.doubleTap("Start");
  await tap("Add Stop");
  await app.doubleTap("Save stop");
  await tap("Add Expense");
  await type("Amount", "5");
  await app.doubleTap("Save expense");
  await tap("End Mission");
  await type("End odometer", "1042");
  await type("Income to add (optional)", "120");
  seesFigure("Net: $115.00");
  await app.doubleTap("Save mission");
  expect(await repository.missions.history()).toMatchObject([
    { stopCount: 1, incomeCents: 12_000, expenseCents: 500 },
  ]);
});

test("killed while paused, a mission comes back paused, and the pause is not counted", async () => {
  await app.launchWith();
  await app.startMission();
  await app.skipTo(at("2026-03-16 11:00"));
  await tap("Pause");
  expect(phone.awakeTags.size).toBe(0);
  jest.setSystemTime(at("2026-03-16 11:30"));
  await app.relaunch();
  sees("Paused");
  sees(/^1:59:59$|^2:00:00$/);
  await app.skipTo(at("2026-03-16 12:00"));
  await tap(/Active mission/, "Resume");
  await app.skipTo(at("2026-03-16 13:00"));
  await app.endMission("1042");
  sees(/3:00 h · 42.0 mi/);
});

test("a mission noticed a day later is ended at the time it really ended", async () => {
  jest.setSystemTime(at("2026-03-16 08:00"));
  app.allowLocation();
  await app.launchWith();
  await app.startMission();
  await app.drive(driveNorth(Date.now() + 2000, 200));
  await app.drive(driveNorth(at("2026-03-16 18:00"), 600, { fromM: 3000 }));
  await app.skipTo(at("2026-03-17 08:00"));
  await tap("End Mission");
  sees(/Did you forget to end it/);
  await type("End odometer", "1002");
  await type("Income to add (optional)", "10");
  await tap("Set an earlier end time");
  for (const [day, time, refusal] of [
    ["2026-03-17", "09:00", "The end time is in the future."],
    ["2026-03-16", "07:00", "The end time is before the start."],
  ]) {
    await app.pickDate("End date", at(`${day} 12:00`));
    await app.pickDate("End time", at(`${day} ${time}`));
    await tap("Save mission");
    sees(refusal);
  }
  await app.pickDate("End time", at("2026-03-16 16:00"));
  await tap("Save mission");
  sees("Outside the new times: 5.6 mi of its route.");
  await tap("Save anyway");
  await app.wait(MINUTE);
  seesFigure("Income: $0.00");
  await tap(/Acme/);
  for (const figure of ["Duration: 8:00", "GPS: 1.9 mi", "Its own income: $10.00"]) seesFigure(figure);
});

test.each([
  ["the next morning", "21:00", "2026-03-17 01:01", "2026-03-17 08:31", true],
  ["a night shift with a late stop", "21:00", "2026-03-17 03:30", "2026-03-17 06:00", false],
  ["a night shift with nothing logged", "21:00", null, "2026-03-17 06:00", false],
  ["a day with one early stop", "08:00", "2026-03-16 08:10", "2026-03-16 18:00", false],
])("End Mission asks if it was forgotten: %s", async (_, start, stopAt, now, isAsked) => {
  jest.setSystemTime(at(now));
  await app.launchWith(async ({ missions, activity, transactions }) => {
    await missions.start(startOf({ startAt: at(`2026-03-16 ${start}`) }));
    await transactions.save(moneyOf(500, "2026-03-16", { missionId: "mission" }));
    await missions.pause("mission", Date.now() - MINUTE);
    if (stopAt) await activity.saveStop(stopOf({ arrivedAt: at(stopAt) }));
  }, "/mission/end");
  sees("End odometer");
  expect(app.textsLike(/Did you forget to end it/)).toHaveLength(Number(isAsked));
});

test("with the clock set back, no duration is negative", async () => {
  await app.launchWith();
  await app.startMission();
  await app.skipTo(Date.now() - HOUR);
  sees("0:00:00");
  await app.endMission("1001");
  await tap("Save these times");
  sees(/0:00 h · 1.0 mi/);
});

test("a lower start and a jump of over 2,000 each ask first", async () => {
  const repository = await app.launchWith((records) => addMission(records, YESTERDAY));
  await app.startMission("900");
  sees("Lower than last time?");
  await tap("Go back");
  expect(await repository.missions.open()).toBeNull();
  await tap("Start", "Yes, it's right");
  await app.endMission("2901");
  sees("More than 2,000 mi?");
  await tap("Yes, it's right");
  seesFigure("Driven: 2,001.0 mi");
});

describe("after a recorded drive of 5.6 miles", () => {
  beforeEach(async () => {
    app.allowLocation();
    await app.launchWith();
    await app.startMission();
    await app.drive(driveNorth(Date.now(), 600));
    seesFigure("So far: 5.6 mi");
    await tap("End Mission");
  });

  test("a reading is suggested but not filled in, and a very different one gets a second look", async () => {
    expect(field("End odometer")).toHaveDisplayValue("");
    await type("End odometer", "1056");
    await tap("Save mission");
    sees("The odometer gives 56.0 mi, but the recorded route is 5.6 mi.");
    await tap("Go back", "GPS suggests 1,005.6 mi", "Save mission");
    seesFigure("Driven: 5.6 mi");
    sees(/5.6 mi by GPS/);
    expect((await (await app.records()).missions.history())[0].endOdometer).toBeNull();
  });

  test("a suggestion follows a corrected start, and the same number typed by hand is a reading", async () => {
    await tap("GPS suggests 1,005.6 mi", "Edit mission");
    await type("Start odometer", "999");
    await tap("Save");
    expect(field("End odometer")).toHaveDisplayValue("1004.6");
    for (const text of ["", "1004.6"]) await type("End odometer", text);
    await tap("Save mission");
    expect((await (await app.records()).missions.history())[0].endOdometer).toBe(1004.6);
  });

  test("without a reading, the mileage is the GPS distance and is marked so", async () => {
    await tap("Save mission", "Use GPS distance");
    sees(/5.6 mi by GPS/);
  });

  test("a suggestion from a route that misses most of the mission is not taken without a question", async () => {
    await app.skipTo(Date.now() + 90 * MINUTE);
    await tap("GPS suggests 1,005.6 mi", "Save mission");
    sees(/^The route covers 10% of the time, so its 5.6 mi may be far too short/);
    await tap("Go back");
    await type("End odometer", "1056");
    await tap("Save mission");
    seesFigure("Driven: 56.0 mi");
  });

  test("a failed write keeps the form, the mission and the route", async () => {
    await type("End odometer", "1005.6");
    phone.failingSql = /update "vehicles"/;
    await tap("Save mission");
    sees("Couldn't save, so nothing was changed: This phone is full. Free some space, then try again.");
    expect(field("End odometer")).toHaveDisplayValue("1005.6");
    expect(await (await app.records()).missions.open()).toMatchObject({ status: "active" });
    phone.failingSql = null;
    await tap("Save mission", /Acme/);
    seesFigure("GPS: 5.6 mi");
  });
});

test("a stop is saved at once, without coordinates, if the position never arrives", async () => {
  app.allowLocation();
  phone.position = null;
  const repository = await app.launchWith();
  await app.startMission();
  await tap("Add Stop", "Save stop");
  sees("Stop 1");
  await app.wait(MINUTE / 4);
  expect((await repository.missions.open()).stops).toMatchObject([{ lat: null }]);
});

test("a bad amount names its cause and keeps its text, and closing the sheet asks first", async () => {
  await app.launch();
  await app.addMoney("Income", "12.3456");
  sees("The amount can have at most two decimals.");
  await tap("Close", "Keep editing");
  expect(field("Amount")).toHaveDisplayValue("12.3456");
  await tap("Close", "Discard");
  seesNo("Add income");
});

test("leaving a form with typed text asks first", async () => {
  await app.launchWith();
  await tap("Start Mission");
  await type("Start odometer", "1000");
  await tap("Back", "Keep editing");
  expect(field("Start odometer")).toHaveDisplayValue("1000");
  await tap("Back", "Discard");
  sees("Today");
});

test("the unit setting changes how distances are shown, not the readings", async () => {
  await app.launchWith((records) => addMission(records, { ...YESTERDAY, endOdometer: 1100 }));
  await tap("Settings");
  await app.choose("Kilometres");
  await tap("Back", /Acme/);
  seesFigure("Odometer: 160.9 km");
  sees("1,000 mi → 1,100 mi");
});

test("a client or vehicle with a running mission can't be deleted or archived", async () => {
  await app.launchWith();
  await app.startMission();
  await tap("Back", "Settings", "Clients", "Acme", "Delete client", "Delete");
  sees("This client has a mission running. End the mission first.");
  await tap("Close", "Back", "Vehicles", /^Van/, "Archive");
  sees("This vehicle has a mission running. End the mission first.");
});

test("History adds a forgotten mission, corrects it and deletes it, keeping its money", async () => {
  await app.launchWith((records) => addMission(records, YESTERDAY));
  await openTab("History");
  await tap("Add a past mission");
  await app.pickDate("Start date", at("2026-03-15 10:00"));
  await app.pickDate("Start time", at("2026-03-15 10:00"));
  await app.pickDate("End date", at("2026-03-16 08:00"));
  await app.pickDate("End time", at("2026-03-16 08:00"));
  await type("Start odometer", "1042");
  await tap("Save");
  sees(/This mission has no route to measure/);
  await type("End odometer", "1100");
  await tap("Save");
  sees(/^The mission would count as 22:00 hours/);
  await tap("Go back");
  await app.pickDate("End date", at("2026-03-15 14:00"));
  await app.pickDate("End time", at("2026-03-15 14:00"));
  await tap("Save");
  sees("Two missions at once?");
  await tap("Go back");
  await app.pickDate("Start time", at("2026-03-15 12:00"));
  await tap("Save");
  sees(/entered later\s2:00 h · 58.0 mi/);

  await tap(/entered later/, "Edit mission");
  await type("End odometer", "1090");
  await type("Notes (optional)", "Forgot to start");
  await tap("Save", "Add income or expense");
  await type("Amount", "70");
  await tap("Save");
  sees("Forgot to start");
  for (const figure of ["Odometer: 48.0 mi", "Per hour: $35.00"]) seesFigure(figure);

  await tap("Delete mission", "Delete, keep its money");
  seesNo(/entered later/);
  await openTab("Money");
  sees("+$70.00");
});

test("moving a forgotten mission to another day moves its end too", async () => {
  const repository = await app.launchWith(undefined, "/mission/edit");
  await app.pickDate("Start date", at("2026-03-10 08:00"));
  await type("Start odometer", "1");
  await type("End odometer", "2");
  await tap("Save");
  expect(await repository.missions.history()).toMatchObject([{ day: "2026-03-10", durationMs: HOUR }]);
});

test("a database that can't be opened is not replaced, and opens on a second try", async () => {
  await app.launchWith((records) => addMission(records, YESTERDAY));
  phone.failingSql = /user_version/;
  await app.relaunch();
  sees("Your records can't be opened");
  phone.failingSql = null;
  await tap("Try again");
  sees(/42.0 mi/);
});

test("a screen that throws shows a way back, and the mission goes on", async () => {
  app.allowLocation();
  await app.launchWith();
  await app.startMission();
  await tap("Back");
  phone.failingSql = /order by cents desc/;
  await openTab("Stats");
  sees("This screen ran into a problem");
  await app.drive(driveNorth(Date.now(), 600));
  await tap("Back to Home");
  seesFigure("So far: 5.6 mi");
  expect(button("End Mission")).toBeEnabled();
  expect(String(console.error.mock.calls)).toContain("disk is full");
  console.error.mockClear();
});

test("the ticking clock and arriving fixes redraw nothing else", async () => {
  app.allowLocation();
  await app.launchWith();
  await app.startMission();
  await tap("Add Stop", "Save stop");
  const drawn = () =>
    ["09:00 · Pending", "Failed", "Active Mission", "Note", "Activity"].map(
      (text) => screen.getByText(text).props,
    );
  const before = drawn();
  await app.drive(driveNorth(Date.now(), 60));
  await app.wait(5000);
  sees("0:01:05");
  drawn().forEach((props, index) => expect(props).toBe(before[index]));
});
