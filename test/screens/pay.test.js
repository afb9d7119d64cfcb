// Payouts, clients' rates and bills, from the screens that offer them.
import * as app from "../support/app";
import { addClient, addMission, at, HOUR, moneyOf, startOf, stopOf } from "../support/records";
import { addWeeklyPayExample, covering } from "../support/weeklyPayExample";

const { button, choose, openTab, screen, sees, seesFigure, seesNo, tap, type } = app;

async function launchAt(now, prepare, path) {
  jest.setSystemTime(at(now));
  return app.launchWith(prepare, path);
}

async function launchOnPayday(path) {
  jest.setSystemTime(at("2027-01-04 09:00"));
  const repository = await app.records();
  await addWeeklyPayExample(repository, "2027-01-03");
  await app.launch(path);
  return repository;
}

const rowsOf = async ({ transactions }, month) => (await transactions.month({ month })).rows;
const DASH_WEEK = {
  sourceName: "Dash",
  coversFrom: "2026-12-28",
  coversTo: "2027-01-03",
  coversClientId: "Dash",
  missionId: null,
};

test.each([
  ["Home's offer", "/", "2 missions await pay, Dec 30 – Jan 2", "Save income"],
  ["Add Income", "/", "Add Income", "Save income"],
  ["Money", "/money", "Add transaction", "Save"],
])("a payday is two taps and the amount, by %s", async (_, path, opener, save) => {
  const repository = await launchOnPayday(path);
  await tap(opener);
  seesFigure("Pays for: Dash · 2 missions, Dec 28 – Jan 3");
  await type("Amount", "250");
  await tap(save);
  expect((await rowsOf(repository, "2027-01"))[0]).toMatchObject({ ...DASH_WEEK, amountCents: 25_000 });
  await openTab("Home");
  seesNo(/await/i);
  expect(button(/^Sat, Jan 2/)).toHaveTextContent(/\$119.00/);
});

test("the proposal follows the source, can be changed, and refuses days out of order", async () => {
  const repository = await launchOnPayday();
  await tap("Add Income");
  await choose("Tips");
  seesNo(/2 missions, /);
  await choose("Dash");
  await tap(/^Pays for/);
  await choose("All clients");
  await app.pickDate("First day", at("2027-01-09 12:00"));
  await type("Amount", "70");
  await tap("Save income");
  sees("The last day that it covers is before the first.");
  await app.pickDate("First day", at("2026-12-22 12:00"));
  seesFigure("Pays for: All clients · 4 missions, Dec 22 – Jan 3");
  await tap("Save income");
  expect((await rowsOf(repository, "2027-01"))[0]).toMatchObject({
    coversFrom: "2026-12-22",
    coversClientId: null,
  });

  await openTab("Money");
  await tap("For Dec 22 – Jan 3", /^Pays for/, "No particular days", "Save");
  expect((await rowsOf(repository, "2027-01"))[0]).toMatchObject({ amountCents: 7000, coversFrom: null });
});

test("an edited payout is offered its own days again, and a link opens on its mission's day", async () => {
  const repository = await launchOnPayday("/money");
  await tap(
    "Previous month",
    "For Dash, Dec 21–27",
    /^Pays for/,
    "No particular days",
    "Say which days it pays for",
  );
  seesFigure("Pays for: Dash · 2 missions, Dec 21–27");

  await addClient(repository, "Nosh");
  await addMission(repository, { clientId: "Nosh", from: "2027-01-04 06:00", to: "2027-01-04 08:00" });
  await repository.sources.save({ id: "nosh", kind: "income", name: "Nosh", archived: false });
  await app.relaunch();
  await tap("Add Income");
  await choose("Nosh");
  await tap("Pays for: Nosh · mission of Jan 4");
  seesFigure("Pays for: Nosh · 1 mission, Jan 4");
});

test("another client under the same source gets its own unpaid days, unless days were set", async () => {
  await launchAt("2026-12-16 09:00", async (records) => {
    await addClient(records, "Eats");
    for (const [clientId, day] of [
      ["Acme", "08"],
      ["Eats", "10"],
      ["Acme", "14"],
    ])
      await addMission(records, {
        id: day,
        clientId,
        from: `2026-12-${day} 09:00`,
        to: `2026-12-${day} 11:00`,
      });
    await records.transactions.save(
      moneyOf(9000, "2026-12-15", covering("2026-12-07", "2026-12-13", "Acme")),
    );
  });
  await tap("Add Income", "Pays for: Acme · 1 mission, Dec 14");
  await choose("Eats");
  seesFigure("Pays for: Eats · 1 mission, Dec 7–13");
  await app.pickDate("First day", at("2026-12-08 12:00"));
  await choose("Acme");
  seesFigure("Pays for: Acme · 1 mission, Dec 8–13");
});

test("a client that the driver says pays later awaits its first payout, tips or not, until told otherwise", async () => {
  const repository = await launchAt("2026-03-16 09:00", async (records) => {
    await addMission(records, { from: "2026-03-10 09:00", to: "2026-03-10 11:00" });
    await records.transactions.save(moneyOf(500, "2026-03-10", { missionId: "mission", sourceName: "Tips" }));
  });
  const setPaysLater = async (isOn) => {
    await tap("Settings", /^Clients/, /^Acme/, "How it pays (optional)");
    // Android names the switch's value "on".
    const { value, on = value } = app.field("Pays later").props;
    expect(on).toBe(!isOn);
    await app.toggle("Pays later", isOn);
    await tap("Save client", "Back", "Back");
  };
  seesNo(/await/i);
  await setPaysLater(true);
  sees("Awaits pay");
  await setPaysLater(false);
  seesNo(/await/i);
  await setPaysLater(true);
  await tap(/^Record payout from Acme/);
  expect(app.screen.getAllByRole("radio")).toEqual([
    app.screen.getByRole("radio", { name: "Acme", checked: true }),
  ]);
  await type("Amount", "40");
  await tap("Save income");
  expect((await rowsOf(repository, "2026-03"))[0]).toMatchObject({
    sourceName: "Acme",
    coversFrom: "2026-03-09",
    coversTo: "2026-03-15",
  });
  sees(/\$22.50\/h/);
});

test("End Mission offers the sum at the client's rates under its usual source, and takes a second source", async () => {
  const repository = await launchAt("2026-03-16 12:00", async (records) => {
    await addMission(records, { id: "past", from: "2026-03-10 09:00", to: "2026-03-10 11:00" });
    await records.transactions.save(
      moneyOf(5000, "2026-03-10", { missionId: "past", sourceName: "Parcel pay" }),
    );
    jest.setSystemTime(Date.now() + 1000);
    await records.transactions.save(moneyOf(700, "2026-03-11", { sourceName: "Bonus" }));
    await records.missions.start(startOf({ startAt: Date.now() - 2 * HOUR, startOdometer: 1042 }));
    for (let index = 0; index < 100; index++)
      await records.activity.saveStop(
        stopOf({ id: `stop ${index}`, status: index < 98 ? "done" : "failed" }),
      );
  });
  await tap("Add Income");
  expect(screen.getByRole("radio", { name: "Parcel pay" })).toBeChecked();
  await tap("Close", "Settings", /^Clients/, /^Acme/, "How it pays (optional)");
  await type("Rate per done stop", "0,95");
  await tap("Save client", "Back", "Back", "End Mission");
  await type("End odometer", "1100");
  await tap(/98 stops × 0.95 = 93.10/, "Add income from another source");
  await type("Income 2", "1.234,5,");
  await tap("Save mission");
  sees(/^The amount must be a number/);
  await type("Income 2", "12");
  await choose("Tips");
  seesFigure("Income: $105.10");
  await tap("Save mission");
  const { transactions } = await repository.missions.detail("mission");
  expect(transactions.map(({ sourceName, amountCents }) => [sourceName, amountCents]).sort()).toEqual([
    ["Parcel pay", 9310],
    ["Tips", 1200],
  ]);
});

describe("pay at a client's rates", () => {
  const OFFER = /^Add pay at its rates/;
  const savedIncome = async ({ missions }) =>
    (await missions.detail("mission")).transactions.map((each) => [each.sourceName, each.amountCents]).sort();
  const launchToEnd = () =>
    launchAt(
      "2026-03-16 12:00",
      async ({ clients, missions }) => {
        await clients.save({ id: "Acme", name: "Acme", notes: null, perDistanceMills: 500 });
        await missions.start(startOf({ startAt: Date.now() - 2 * HOUR }));
      },
      "/mission/end",
    );

  test("is added beside a tip that was typed first", async () => {
    const repository = await launchToEnd();
    await type("End odometer", "1100");
    await type("Income to add (optional)", "10");
    await choose("Tips");
    await tap(OFFER, "Save mission");
    expect(await savedIncome(repository)).toEqual([
      ["Deliveries", 5000],
      ["Tips", 1000],
    ]);
  });

  test("follows a corrected reading, through the half-typed ones", async () => {
    const repository = await launchToEnd();
    await type("End odometer", "1200");
    await tap(OFFER);
    seesFigure("Income: $100.00");
    for (const reading of ["", "1", "11", "110"]) await type("End odometer", reading);
    seesFigure("Income: $0.00");
    await type("End odometer", "1100");
    seesNo(OFFER);
    await tap("Save mission");
    expect(await savedIncome(repository)).toEqual([["Deliveries", 5000]]);
  });

  test("is not booked as a tip, though tips are all that the client has paid so far", async () => {
    const repository = await launchToEnd();
    await repository.transactions.save(
      moneyOf(400, "2026-03-16", { missionId: "mission", sourceName: "Tips" }),
    );
    await app.relaunch("/mission/end");
    await type("End odometer", "1100");
    await tap(OFFER, "Save mission");
    expect(await savedIncome(await app.records())).toEqual([
      ["Deliveries", 5000],
      ["Tips", 400],
    ]);
  });

  test("keeps the source that the driver chose, and shows a typed one after the amount was blank", async () => {
    const repository = await launchToEnd();
    await type("End odometer", "1200");
    await type("Income to add (optional)", "1");
    await tap("New source");
    await type("New source name", "Acme pay");
    await type("Income to add (optional)", "");
    await tap(OFFER);
    expect(screen.getByRole("radio", { name: "Acme pay" })).toBeChecked();
    await tap("Save mission");
    expect(await savedIncome(repository)).toEqual([["Acme pay", 10_000]]);
  });

  test("follows a corrected client, with all that was typed still there", async () => {
    const repository = await launchToEnd();
    await repository.clients.save({ id: "Beta", name: "Beta", notes: null, perDistanceMills: 700 });
    await type("End odometer", "1100");
    await tap(OFFER, "Edit mission");
    await choose("Beta");
    await tap("Save");
    expect(app.field("End odometer")).toHaveDisplayValue("1100");
    seesFigure("Income: $70.00");
  });

  test("stays as the driver changed it, and is offered again only once it is cleared", async () => {
    await launchToEnd();
    await type("End odometer", "1200");
    await tap(OFFER);
    await type("Income to add (optional)", "95");
    await type("End odometer", "1100");
    seesFigure("Income: $95.00");
    seesNo(OFFER);
    await type("Income to add (optional)", "");
    await tap(OFFER);
    seesFigure("Income: $50.00");
  });
});

test("a bill is due again each month, is booked by one tap or two alike, and can be skipped or stopped", async () => {
  const repository = await launchAt("2026-01-31 12:00", undefined, "/money");
  await tap("Add transaction");
  await choose("Expense");
  await type("Amount", "45");
  await choose("Parking");
  await tap("Repeat this bill", "Save");
  await openTab("Home");
  seesNo(/ due /);

  jest.setSystemTime(at("2026-04-30 12:00"));
  await repository.transactions.save(moneyOf(-4500, "2026-04-02", { sourceName: "Parking" }));
  await app.relaunch();
  await app.doubleTap("Book Parking of Feb 28");
  sees("$45.00 due Mar 31. Entered already on Apr 2?");
  await tap("Book Parking of Mar 31", "Undo", "Skip Parking of Mar 31", "Undo");
  await tap("Skip Parking of Mar 31", /\$45.00 due Apr 30$/, "Delete bill", "Delete");
  seesNo(/ due /);
  const records = await app.records();
  const booked = await Promise.all(["01", "02", "03", "04"].map((month) => rowsOf(records, `2026-${month}`)));
  expect(booked.flat().map(({ date }) => date)).toEqual(["2026-01-31", "2026-02-28", "2026-04-02"]);
});

test("a yearly bill is spread over its year, and any expense source can be made a running cost", async () => {
  await launchAt(
    "2026-03-16 12:00",
    async (records) => {
      await addMission(records, { from: "2026-03-10 09:00", to: "2026-03-10 11:00" });
      await records.transactions.save(
        moneyOf(-900, "2026-03-10", { missionId: "mission", sourceName: "Wash" }),
      );
    },
    "/money",
  );
  await tap("Repeating bills", "Add bill");
  await type("Amount", "365");
  await choose("Tolls");
  await choose("Yearly");
  await tap("Save bill", "Back", "Book Tolls of Mar 16");
  sees("For Mar 16, 2026 – Mar 15, 2027");
  await tap("Filter by source", "Manage sources", /^Wash/);
  await app.toggle("Running cost", true);
  await tap("Save source", "Back");
  await openTab("History");
  await tap(/^Acme/);
  seesFigure("Share of running costs: −$25.00");
});

test("Money heads each day with its net, and Home shows today or the week", async () => {
  await launchAt("2026-03-18 12:00", async (records) => {
    await addMission(records, { from: "2026-03-16 09:00", to: "2026-03-16 11:00" });
    for (const [cents, date, missionId] of [
      [6000, "2026-03-16", "mission"],
      [-1000, "2026-03-16", null],
      [-400, "2026-03-18", null],
      [-600, "2026-03-15", null],
    ])
      await records.transactions.save(moneyOf(cents, date, { missionId }));
  });
  seesFigure("Net today: −$4.00");
  await choose("Week");
  seesFigure("Net this week: $46.00");
  await tap("1 mission · 2:00 h · $20.00 per hour earned");
  seesFigure("Costs spread from other days: −$6.00");
  await tap("Close");
  await openTab("Money");
  expect(screen.getAllByRole("heading", { name: /Mar \d/ }).map(({ props }) => props.children)).toEqual([
    "Wed, Mar 18",
    "Mon, Mar 16",
    "Sun, Mar 15",
  ]);
  sees("Net $50.00");
});

test("choosing a mission preselects its client's usual source, and pay entered on missions brings no talk of payouts", async () => {
  await launchAt("2026-03-16 12:00", async (records) => {
    await addMission(records, { from: "2026-03-10 09:00", to: "2026-03-10 11:00" });
    await records.transactions.save(
      moneyOf(5000, "2026-03-10", { missionId: "mission", sourceName: "Parcel pay" }),
    );
    jest.setSystemTime(Date.now() + 1000);
    await records.transactions.save(moneyOf(700, "2026-03-11", { sourceName: "Bonus" }));
  });
  await tap("Add Income");
  seesNo(/pays for/i);
  await tap("Close");
  await openTab("Money");
  await tap("Add transaction");
  expect(screen.getByRole("radio", { name: "Bonus" })).toBeChecked();
  await choose(/Acme/);
  expect(screen.getByRole("radio", { name: "Parcel pay" })).toBeChecked();
});
