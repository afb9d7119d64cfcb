// A hurried driver's slips with times, breaks and readings.
import { phone } from "../fakes/phone";
import * as app from "../support/app";
import {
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

const { field, screen, sees, seesFigure, seesNo, tap, type } = app;
const YESTERDAY = { from: "2026-03-15 09:00", to: "2026-03-15 11:00" };
const setTime = (label, time) => app.pickDate(label, at(`2026-01-15 ${time}`));
const setDay = (label, day) => app.pickDate(label, at(`${day} 12:00`));

describe("paused at 10:00 and forgotten until a stop at 17:00", () => {
  let repository;
  beforeEach(async () => {
    repository = await app.launchWith();
    await app.startMission();
    await app.skipTo(at("2026-03-16 10:00"));
    await tap("Pause");
    await app.skipTo(at("2026-03-16 17:00"));
    await tap("Add Stop", "Save stop");
    sees(/paused since 10:00, so 7:00 h count as no work/);
  });

  test("logging offers to resume, and the break can be removed once the mission has ended", async () => {
    await tap("Resume now");
    expect((await repository.missions.open()).status).toBe("active");
    await app.endMission("1050");
    await tap("Yes, it's right", /Acme/);
    seesFigure("Duration: 1:00");
    await tap(/^Break/, "Delete break", "Delete");
    seesFigure("Duration: 8:00");
  });

  test("the offer leads to when the break really ended", async () => {
    await tap("I went back to work earlier");
    await setTime("Resumed time", "09:30");
    await tap("Save break");
    sees("The end time is before the start.");
    await setTime("Resumed time", "10:30");
    await tap("Save break");
    sees("10:00–10:30 · 0:30 h");
    sees(/^7:(29:59|30:0\d)$/);
  });

  test("End shows the break, asks about it, and lets it be corrected there", async () => {
    await tap("Stay paused");
    await app.addMoney("Income", "100");
    await tap("Stay paused");
    await app.endMission("1050");
    sees(/^10:00–17:00 counts as 7:00 hours off work, though you logged 1 stop in it/);
    await tap("Go back", /^Break/, "Set when you went back to work");
    await setTime("Resumed time", "10:30");
    await tap("Save break");
    seesFigure("Duration: 7:30");
    await tap("Save mission");
    expect((await repository.missions.history())[0]).toMatchObject({
      pausedMs: expect.closeTo(HOUR / 2, -4),
      endOdometer: 1050,
    });
  });
});

test("a finished mission's break is questioned when it is stretched over a stop", async () => {
  const repository = await app.launchWith(async (records) => {
    await addMission(records, { ...YESTERDAY, pause: ["2026-03-15 10:00", "2026-03-15 10:15"] });
    await records.activity.saveStop(stopOf({ arrivedAt: at("2026-03-15 09:55") }));
  }, "/mission/mission");
  await app.scrollToEnd();
  await tap(/^Break/);
  await setTime("Paused time", "09:50");
  await tap("Save break");
  sees("09:50–10:15 counts as 0:25 hours off work, though you logged 1 stop in it.");
  await tap("Yes, it's right");
  expect((await repository.missions.detail("mission")).pausedMs).toBe(25 * MINUTE);
});

test("a corrected break stays inside its mission and clear of the others, and the route follows it", async () => {
  const repository = await app.launchWith(async (records) => {
    await records.missions.start(startOf({ startAt: at("2026-03-15 09:00") }));
    await records.routes.record(driveNorth(at("2026-03-15 09:00"), 600), at("2026-03-15 09:10"));
    for (const [from, to] of [
      ["09:20", "09:30"],
      ["10:00", "10:10"],
    ]) {
      await records.missions.pause("mission", at(`2026-03-15 ${from}`));
      await records.missions.resume("mission", at(`2026-03-15 ${to}`));
    }
    await records.missions.end({
      id: "mission",
      now: at("2026-03-15 11:00"),
      endAt: null,
      endOdometer: null,
      endLabel: null,
      endLat: null,
      endLng: null,
    });
  }, "/mission/mission");
  await tap(/^09:20/);
  for (const [label, time, refusal] of [
    ["Resumed time", "11:30", "The break ends after the mission."],
    ["Resumed time", "10:05", "Two breaks overlap or are out of order."],
    ["Paused time", "08:00", "The break begins before the mission."],
  ]) {
    await setTime(label, time);
    await tap("Save break");
    sees(refusal);
  }
  await setTime("Paused time", "09:05");
  await setTime("Resumed time", "09:30");
  await tap("Save break");
  expect(await repository.missions.detail("mission")).toMatchObject({
    durationMs: 85 * MINUTE,
    distanceM: expect.closeTo(4500, -2),
  });
});

test.each([
  [
    "to the day before",
    async () => (await setDay("Start date", "2026-02-28"), setDay("End date", "2026-02-28")),
  ],
  [
    "from 00:30 to 23:45",
    async () => (await setDay("Start date", "2026-02-28"), setTime("Start time", "23:45")),
  ],
])("a mission moved %s takes the money of its old day along", async (_, move) => {
  const repository = await app.launchWith(async (records) => {
    await addMission(records, { from: "2026-03-01 00:30", to: "2026-03-01 04:00" });
    for (const date of ["2026-03-01", "2026-03-04"])
      await records.transactions.save(moneyOf(500, date, { missionId: "mission" }));
  }, "/mission/edit?id=mission");
  await move();
  await tap("Save");
  const { day, transactions } = await repository.missions.detail("mission");
  expect([day, ...transactions.map(({ date }) => date)]).toEqual(["2026-02-28", "2026-02-28", "2026-03-04"]);
});

describe("editing a recorded mission", () => {
  let repository;
  const open = async (endOdometer) => {
    repository = await app.launchWith(async (records) => {
      await addVehicle(records, "Wagon", "km");
      await addVehicle(records, "Bike", "mi", "bicycle");
      const fixes = driveNorth(at(YESTERDAY.from), 600);
      await addMission(records, {
        ...YESTERDAY,
        pause: ["2026-03-15 10:00", "2026-03-15 10:30"],
        fixes,
        endOdometer,
      });
      await records.activity.saveStop(stopOf({ arrivedAt: at("2026-03-15 09:05") }));
    }, "/mission/edit?id=mission");
  };

  test.each([
    [
      "Outside the new times: 5.6 mi of its route, 1 stop, 0:30 h of breaks. The mileage goes from 5.6 mi to 0.0 mi by GPS.",
      null,
      async () => (await setDay("Start date", "2026-03-14"), setDay("End date", "2026-03-14")),
    ],
    ["Outside the new times: 0:15 h of breaks.", 1042, () => setTime("End time", "10:15")],
    ["The mileage goes from 42.0 mi to 5.6 mi by GPS.", 1042, () => type("End odometer", "")],
    ["The mileage goes from 42.0 mi to 26.1 mi by odometer.", 1042, () => app.choose("Wagon")],
    ["The mileage goes from 42.0 mi to 5.6 mi by GPS.", 1042, () => app.choose("Bike")],
  ])("asks first: %s", async (question, endOdometer, edit) => {
    await open(endOdometer);
    const before = await repository.missions.detail("mission");
    await edit();
    await tap("Save");
    sees(question);
    await tap("Go back");
    expect(await repository.missions.detail("mission")).toEqual(before);
    await tap("Save", "Save anyway");
    expect(await repository.missions.detail("mission")).not.toEqual(before);
  });

  test("asks nothing where nothing is lost", async () => {
    await open(1042);
    await setTime("End time", "10:45");
    await type("End odometer", "1040");
    await tap("Save");
    expect(await repository.missions.detail("mission")).toMatchObject({
      endOdometer: 1040,
      durationMs: 75 * MINUTE,
    });
  });
});

test.each(["America/Chicago", "Europe/Berlin"])(
  "five minutes are five minutes in the hour that comes twice, with the phone in %s",
  async (zone) => {
    const endAt = Date.parse("2025-11-02T01:30:00-06:00");
    const repository = await app.launchWith(async ({ missions }) => {
      await missions.start(startOf({ startAt: at("2025-11-01 22:00") }));
      await missions.end({
        id: "mission",
        now: endAt,
        endAt: null,
        endOdometer: 1042,
        endLabel: null,
        endLat: null,
        endLng: null,
      });
      setTimeZone(zone);
    }, "/mission/mission");
    await tap("Edit mission");
    await setTime("End time", "01:35");
    await tap("Save");
    expect((await repository.missions.detail("mission")).endAt).toBe(endAt + 5 * MINUTE);
    sees("22:00–01:35 (Sun, Nov 2)");
  },
);

describe("noticed the next evening", () => {
  let repository;
  beforeEach(async () => {
    repository = await app.launchWith();
    await app.startMission();
    await app.skipTo(at("2026-03-16 16:40") + 20_000);
    await tap("Add Stop", "Save stop");
    await app.skipTo(at("2026-03-17 19:00"));
    await tap("End Mission");
    await type("End odometer", "1050");
  });

  test("the earlier end starts from the last activity, so a picked time is on the right day", async () => {
    await tap("Set an earlier end time");
    seesFigure("Duration: 7:41");
    await setTime("End time", "17:00");
    await tap("Save mission");
    expect((await repository.missions.history())[0].endAt).toBe(at("2026-03-16 17:00"));
  });

  test("a long mission and an end before a stop are each questioned", async () => {
    await tap("Save mission");
    sees(/^The mission would count as 34:00 hours/);
    await tap("Go back", "Set an earlier end time");
    await setTime("End time", "16:00");
    await tap("Save mission");
    sees("Outside the new times: 1 stop.");
  });
});

test("after a mission without an end reading, the prefill is its start plus its mileage, as an estimate", async () => {
  const fixes = driveNorth(at(YESTERDAY.from), 2146);
  const repository = await app.launchWith((records) =>
    addMission(records, { ...YESTERDAY, endOdometer: null, fixes }),
  );
  await tap("Start Mission");
  expect(field("Start odometer")).toHaveDisplayValue("1020");
  sees(/^An estimate: the mission of Sun, Mar 15 has no end reading/);
  await type("Start location", "Depot");
  await type("Start odometer", "1000");
  await tap("Start");
  sees(/^This vehicle read about 1,020 mi/);
  await tap("Go back");
  await type("Start odometer", "1019");
  await tap("Start");
  expect((await repository.missions.open()).startOdometer).toBe(1019);
});

test("a past mission's readings are compared with the missions before and after it", async () => {
  const repository = await app.launchWith(async (records) => {
    await addMission(records, {
      id: "before",
      from: "2026-03-10 09:00",
      to: "2026-03-10 11:00",
      endOdometer: 1040,
    });
    await addMission(records, { id: "after", ...YESTERDAY, startOdometer: 1080, endOdometer: 1100 });
  }, "/mission/edit");
  await setDay("Start date", "2026-03-12");
  for (const [start, end, question] of [
    ["104", "1080", "This vehicle read 1,040 mi on Tue, Mar 10, and you entered 104 mi."],
    [
      "1040",
      "1800",
      "This vehicle's next mission, on Sun, Mar 15, began at 1,080 mi, and you entered 1,800 mi. Unless you correct one of them, 720.0 mi may count twice.",
    ],
  ]) {
    await type("Start odometer", start);
    await type("End odometer", end);
    await tap("Save");
    sees(question);
    await tap("Go back");
  }
  await type("End odometer", "1080");
  await tap("Save");
  expect(await repository.missions.history()).toHaveLength(3);
});

test("a running mission's start is corrected, and one started by mistake is discarded", async () => {
  app.allowLocation();
  const repository = await app.launchWith();
  await app.startMission("10000");
  await tap("Edit mission");
  await type("Start odometer", "1000");
  await setTime("Start time", "08:30");
  await tap("Save");
  expect(await repository.missions.open()).toMatchObject({
    startOdometer: 1000,
    startAt: at("2026-03-16 08:30"),
  });
  await app.addMoney("Expense", "9");
  await tap("Edit mission", "Discard this mission", "Delete, keep its money");
  expect(await repository.backup.counts()).toMatchObject({ missions: 0, transactions: 1 });
  expect(app.button("Start Mission")).toBeEnabled();
  expect(phone.watchers.size).toBe(0);
});

test("after a shift from 22:00 to 02:00 Home shows it, until the next day", async () => {
  jest.setSystemTime(at("2026-03-16 22:00"));
  await app.launchWith();
  await app.startMission();
  await app.addMoney("Income", "80");
  await app.skipTo(at("2026-03-17 02:00"));
  await app.endMission("1050");
  await app.wait(MINUTE);
  seesFigure("Net since yesterday: $80.00");
  seesFigure("Driven: 50.0 mi");
  await app.switchAway(23 * HOUR);
  seesFigure("Net today: $0.00");
});

test("deleting a stop closes the gap in the numbers, and leaves typed labels alone", async () => {
  const repository = await app.launchWith();
  await app.startMission();
  for (let count = 0; count < 3; count++) await tap("Add Stop", "Save stop");
  await tap("Add Stop");
  await type("Label", "Mill Rd");
  await tap("Save stop", /^2 Stop 2|^Stop 2/, "Delete stop", "Delete", "Add Stop", "Save stop");
  const { stops } = await repository.missions.open();
  expect(stops.map(({ seq, label }) => `${seq} ${label}`)).toEqual([
    "1 Stop 1",
    "2 Stop 2",
    "3 Mill Rd",
    "4 Stop 4",
  ]);
});

test("a typed reading survives a new vehicle, and a prefill doesn't", async () => {
  await app.launchWith((records) => addMission(records, YESTERDAY));
  await tap("Start Mission");
  await type("Start odometer", "52000");
  await tap("New vehicle");
  await type("Vehicle name", "Hire van");
  await tap("Save vehicle");
  expect(screen.getByRole("radio", { name: "Hire van" })).toBeChecked();
  expect(field("Start odometer")).toHaveDisplayValue("52000");
});

describe("without readings", () => {
  test.each(["Bicycle", "On foot"])(
    "%s: a mission asks for none, and takes a typed distance",
    async (kind) => {
      const repository = await app.launchWith();
      await tap("Start Mission", "New vehicle");
      await type("Vehicle name", "Mine");
      await app.choose(kind);
      seesNo("Odometer reads in");
      await tap("Save vehicle");
      seesNo("Start odometer");
      await type("Start location", "Depot");
      await tap("Start", "End Mission", "Save mission");
      sees("End without a distance?");
      await tap("Go back");
      await type("Distance", "12,5");
      await tap("Save mission");
      sees(/12.5 mi as typed/);
      expect((await repository.missions.history())[0]).toMatchObject({
        startOdometer: null,
        endOdometer: null,
      });
    },
  );

  test("a van's mission takes a distance at its end, and the next prefill counts it", async () => {
    phone.grants.foreground = "denied";
    await app.launchWith();
    await app.startMission();
    await tap("End Mission");
    seesNo(/Use current location|GPS suggests/);
    await tap("No reading? Type the distance");
    await type("Distance", "30");
    await tap("Save mission", "Start Mission");
    expect(field("Start odometer")).toHaveDisplayValue("1030");
  });

  test("a past mission may give a distance alone, which a change of unit leaves as it is", async () => {
    const repository = await app.launchWith(undefined, "/mission/edit");
    await type("End odometer", "50");
    await tap("Save");
    sees("An end reading needs a start reading.");
    await type("End odometer", "");
    await type("Distance", "33.33");
    await tap("Save", "Settings");
    await app.choose("Kilometres");
    await tap("Back", /Acme/, "Edit mission");
    expect(field("Distance")).toHaveDisplayValue("53.64");
    await tap("Save");
    sees("53.6 km as typed");
    expect((await repository.missions.history())[0].distanceM).toBe(33.33 * 1609.344);
  });
});

test("a past mission's end day stays where it was put when the start day is set after it", async () => {
  const repository = await app.launchWith(undefined, "/mission/edit");
  for (const end of ["End", "Start"]) await app.pickDate(`${end} date`, at("2026-03-02 12:00"));
  await type("Distance", "30");
  await tap("Save");
  expect(await repository.missions.history()).toMatchObject([{ day: "2026-03-02", durationMs: HOUR }]);
});
