import { act } from "@testing-library/react-native";
import { router } from "expo-router";
import { filesOnPhone } from "../fakes/files";
import { phone } from "../fakes/phone";
import * as app from "../support/app";
import { addMission, at, driveNorth, moneyOf, startOf, stopOf } from "../support/records";
import { bringIn } from "../support/sheets";
import { addWeeklyPayExample } from "../support/weeklyPayExample";
import { addWorkedExample } from "../support/workedExample";

const { button, choose, openTab, screen, sees, seesFigure, seesNo, tap } = app;

async function openStats(prepare, { plusMode = true, now = "2026-04-20 12:00" } = {}) {
  jest.setSystemTime(at(now));
  const repository = await app.records();
  await repository.settings.update({ plusMode });
  await prepare(repository);
  await app.launch("/stats");
}

const touch = (chart, locationX, locationY) =>
  app.press(screen.getByLabelText(chart), { nativeEvent: { locationX, locationY } });
const seesFigures = (...figures) => figures.forEach((figure) => seesFigure(figure));
const clientOrder = () => app.textsLike(/^(A|B|B \(deleted\)|Dash|Eats)$/);

async function open(path) {
  await act(async () => router.push(path));
  await app.settle();
}

async function seesMissions(figuresById) {
  for (const [id, figures] of Object.entries(figuresById)) {
    await open(`/mission/${id}`);
    seesFigures(...figures);
    await tap("Back");
  }
}

test("worked example", async () => {
  await openStats(addWorkedExample);
  sees("No missions this month.");
  seesFigures("Net: $10.00", "Missions: 0", "Earned / hour: —");
  await choose("Efficiency");
  seesFigures(
    "Net per hour: —",
    "Net per mile: —",
    "Miles per mission: —",
    "Pay for work at another time: −$10.00",
  );

  await tap("Previous month");
  seesFigures(
    "Net per hour: $19.00",
    "Net per mile: $1.03",
    "Miles per mission: 61.6 mi",
    "Cost per mi: $0.41",
  );
  seesFigures("Cash net: $180.00", "Paid at another time, for this work: +$10.00", "Earned: $190.00");
  for (const [day, rate] of [
    ["Mon, Mar 2", "$20.54"],
    ["Sat, Mar 7", "$12.05"],
    ["Sun, Mar 15", "—"],
    ["Tue, Mar 31", "$47.60"],
  ]) {
    await tap("Next day, net per hour");
    sees(day);
    sees(`Net per hour: ${rate}`);
  }

  const grid = {};
  for (let cell = 0; cell < 12; cell++) {
    await tap("Next hour");
    const [name, rate, time] = [/^\w{3} \d\d:00$/, /^About /, / h from /].map(
      (text) => screen.getByText(text).props.children,
    );
    grid[name] = `${time.slice(0, 4)} ${rate}`;
  }
  expect(Object.keys(grid).join()).toBe(
    "Mon 10:00,Mon 11:00,Mon 12:00,Mon 13:00,Mon 14:00,Tue 23:00,Wed 00:00,Sat 22:00,Sat 23:00,Sun 00:00,Sun 01:00,Sun 03:00",
  );
  expect(grid).toMatchObject({
    "Mon 12:00": "0:30 About $20.54 per hour",
    "Tue 23:00": "0:30 About $47.60 per hour",
    "Wed 00:00": "0:30 About $47.60 per hour",
  });
  sees(/^No hour has enough time behind it/);
  expect(
    JSON.stringify(screen.toJSON(), (key, value) =>
      key.startsWith("_") ? undefined : Number.isNaN(value) ? "NaN" : value,
    ),
  ).not.toMatch(/NaN|Infinity/);

  await choose("Clients");
  expect(button("A")).toHaveTextContent(/^1A2 missions\$25.95.*Earned\$129.75/);
  expect(button("B")).toHaveTextContent(/^2B1 mission\$12.05.*Earned\$60.25/);
  await choose("Overview");
  seesFigures(
    "Income: $255.00",
    "Expenses: $75.00",
    "Net: $180.00",
    "Hours: 10:00",
    "Distance: 184.9 mi",
    "Missions: 3",
    "Earned / hour: $19.00",
  );
  await seesMissions({
    1: [
      "Net: $82.15",
      "Its own income: $120.00",
      "Its own expenses: −$20.00",
      "Share of running costs: −$17.85",
      "Per hour: $20.54",
    ],
    2: ["Net: $60.25", "Share of running costs: −$29.75"],
    3: ["Net: $47.60", "Share of running costs: −$7.40"],
  });
  await openTab("History");
  expect(button(/^B/)).toHaveTextContent(/\$60.25.*\$12.05\/h/s);
});

describe("weekly pay example", () => {
  test("once all is paid", async () => {
    await openStats(addWeeklyPayExample, { now: "2027-01-05 12:00" });
    seesFigure("Net: $188.00");
    await choose("Efficiency");
    seesFigures("Earned: $119.00", /^Net per hour: \$19.83/);
    for (const cents of ["28.00", "3.00"]) {
      await tap("Next month");
      await tap(`Not matched to any work: +$${cents}`);
      sees(`−$${cents}`);
      sees("Insurance");
      await tap("Back");
    }
    await tap("This month", "Previous month");
    seesFigures("Cash net: $186.00", "Earned: $286.00", "Net per hour: $20.43", "Net per mile: $1.43");
    sees("No best hour can be named by pay.");
    await tap("See those missions");
    sees("4 missions");
    await tap("Back");
    await choose("Stops per hour");
    sees(/^No stops were marked done/);

    await choose("Clients");
    expect(clientOrder()).toEqual(["Dash", "Eats"]);
    expect(button("Dash")).toHaveTextContent(/\$21.60/);
    expect(button("Eats")).toHaveTextContent(/\$17.50/);
    await seesMissions({
      1: ["Net: $96.00", "Share of a payout: +$120.00", "Share of running costs: −$20.00"],
      2: ["Net: $70.00", "Share of running costs: −$30.00"],
      3: ["Net: $60.00", "Share of running costs: −$10.00"],
      4: ["Net: $60.00", "Share of running costs: −$40.00"],
      5: ["Net: $119.00"],
    });
  });

  test("as seen on 31 December", async () => {
    await openStats((repository) => addWeeklyPayExample(repository, "2026-12-31"), {
      now: "2026-12-31 12:00",
    });
    await choose("Efficiency");
    seesFigures("Earned: $226.00", "Net per hour: $22.60", "Left out: 1 mission awaits pay: +$40.00");
    await tap(/^1 mission awaits pay/, "Awaits pay");
    seesFigures("Awaits pay", "Per hour: —", "So far: −$40.00");
  });

  test("with 100.00 logged on a running mission", async () => {
    await openStats(
      async (repository) => {
        await addWeeklyPayExample(repository);
        await repository.missions.start(
          startOf({ clientId: "Dash", startAt: at("2027-01-05 10:00"), startOdometer: 1300 }),
        );
        await repository.transactions.save(
          moneyOf(10_000, "2027-01-05", { missionId: "mission", sourceName: "Dash" }),
        );
      },
      { now: "2027-01-05 12:00" },
    );
    seesFigures("Net: $288.00", "Earned / hour: $19.83");
    await choose("Efficiency");
    seesFigures("On the running mission: −$100.00", "Earned: $119.00");
    await openTab("Home");
    await app.endMission("1320");
    await openTab("Stats");
    seesFigures("Earned: $219.00");
  });
});

test("a week and a year have their own figures, and keep the place in time", async () => {
  await openStats(addWeeklyPayExample, { now: "2027-01-05 12:00" });
  await choose("Week");
  sees("No missions this week.");
  await tap("Previous week");
  seesFigures("Net: $218.00", "Missions: 2", "Earned / hour: $17.90");
  await choose("Year");
  seesFigures("Net: $188.00", /^Net by month/);
  await tap("Previous year");
  seesFigures("Net: $186.00", "Earned / hour: $20.43");
  await choose("Month");
  sees("December 2026");
  await choose("Efficiency");
  sees("Earned after costs.");
  await tap("Next month");
  sees("Earned after costs, against December 2026.");
  seesFigure("Net per hour: $19.83, down 3%");
  await choose("12 months");
  seesFigure("Net per hour by month. Highest $20.43, December 2026. Lowest $19.83, January 2027.");
});

test("a bar, a slice, a cell and a client each open their own records, with the figure as the total", async () => {
  await openStats(addWorkedExample);
  await tap("Previous month");
  const follow = (index = 0) =>
    app.press(screen.getAllByRole("button", { name: "See the records" }).at(index));
  const ways = [
    [() => touch(/^Net by day/, 0, 50).then(follow), "2 transactions", "Cash net: $100.00"],
    [() => touch(/^Expenses by source/, 310, 82), "1 transaction", "Total: $55.00"],
    [() => tap(/Parking/), "1 transaction", "Total: $20.00"],
    [() => choose("Clients").then(() => tap("A")), "2 missions", /^Earned: \$129.75. \$25.95 per hour/],
    [
      () =>
        choose("Efficiency")
          .then(() => touch(/^Net per hour by day/, 999, 50))
          .then(follow),
      "1 mission",
      /^Earned: \$47.60. \$47.60 per hour/,
    ],
    [
      () => touch(/^Net per hour by weekday/, 45, 18 + 3.5 * 32).then(() => follow(-1)),
      "1 mission",
      /^Per hour: \$20.54/,
    ],
    [() => tap(/Paused/), "1 mission", "Time: 0:30 h"],
    [() => tap(/Unrecorded/), "3 missions", "Time: 10:00 h"],
  ];
  for (const [go, found, total] of ways) {
    await go();
    sees(found);
    seesFigure(total);
    await tap("Back");
  }
  expect(
    screen.getByTestId("callout", { includeHiddenElements: true }).findByProps({ fontSize: 12 }).props
      .children,
  ).toBe("Mon 10:00 · $20.54 · 1:00 h");
});

test("figures are current straight after an edit, and the month is remembered", async () => {
  await openStats(addWorkedExample);
  await tap("Previous month", /Fuel/, /^Fuel/);
  await app.type("Amount", "5");
  await tap("Save", "Back");
  seesFigure("Earned / hour: $24.00");
  await app.relaunch("/stats");
  sees("March 2026");
});

test("a tab that was hidden catches up with a new month and with what was saved meanwhile", async () => {
  await openStats(addWorkedExample);
  await openTab("Money");
  await tap("Previous month");
  await openTab("Stats");
  seesFigure("Net: $180.00");
  await openTab("Money");
  await tap(/^Parking/, "Delete transaction");
  await openTab("Stats");
  seesFigure("Net: $200.00");
});

async function addApril(repository) {
  await addWorkedExample(repository);
  const fixes = driveNorth(at("2026-04-06 09:00"), 1800);
  await addMission(repository, {
    id: "4",
    clientId: "B",
    from: "2026-04-06 09:00",
    to: "2026-04-06 10:00",
    fixes,
  });
  await addMission(repository, { id: "5", clientId: "A", from: "2026-04-13 09:00", to: "2026-04-13 12:00" });
  await repository.clients.remove("B");
  const stops = [
    ["4", "06 09:40", "done"],
    ["4", "06 09:50", "failed"],
    ["5", "13 09:10", "done"],
    ["5", "13 09:20", "done"],
    ["5", "13 11:00", "done"],
  ];
  for (const [missionId, time, status] of stops)
    await repository.activity.saveStop(
      stopOf({ id: time, missionId, status, arrivedAt: at(`2026-04-${time}`) }),
    );
  for (const [cents, date, missionId] of [
    [3000, "2026-04-06", "4"],
    [4000, "2026-04-13", "5"],
  ])
    await repository.transactions.save(moneyOf(cents, date, { missionId }));
}

test("clients can be ranked, and hours by pay or by done stops", async () => {
  await openStats(addApril);
  await choose("Clients");
  expect(clientOrder()).toEqual(["B (deleted)", "A"]);
  await choose("Earned");
  expect(clientOrder()).toEqual(["A", "B (deleted)"]);
  await choose("Efficiency");
  seesFigures(
    "Time: Driving 0:30 h · 13%, Unrecorded 3:30 h · 88%",
    "Stops per hour: 1.0",
    "Failed stops: 20%",
    "Pay per stop: $17.50",
  );
  sees("Best: Mon 09:00, about $21.67 per hour.");
  await choose("Stops per hour");
  sees("Busiest: Mon 09:00, about 1.5 stops per hour.");
});

test("shifts with the same hours have no best hour", async () => {
  await openStats(async (repository) => {
    await addWorkedExample(repository);
    for (const day of ["2026-04-06", "2026-04-13"]) {
      await addMission(repository, { id: day, clientId: "A", from: `${day} 09:00`, to: `${day} 11:00` });
      await repository.transactions.save(moneyOf(4000, day, { missionId: day }));
    }
  });
  await choose("Efficiency");
  sees("No hour stands out: about $20.00 per hour in each.");
});

test("the hours of the best shift are named together", async () => {
  await openStats(async (repository) => {
    await addWorkedExample(repository);
    for (const [date, cents] of Object.entries({ "06": 6000, 13: 6000, "07": 3000, 14: 3000 })) {
      const day = `2026-04-${date}`;
      await addMission(repository, { id: day, clientId: "A", from: `${day} 09:00`, to: `${day} 12:00` });
      await repository.transactions.save(moneyOf(cents, day, { missionId: day }));
    }
  });
  await choose("Efficiency");
  sees("Best: Mon 09:00 and 2 more ringed hours, about $20.00 per hour.");
});

test("income that names no work stops the ranking and the best hour, until it is tied to a client", async () => {
  await openStats(async (repository) => {
    await addApril(repository);
    await repository.transactions.save(moneyOf(136_000, "2026-04-20", { sourceName: "Payout" }));
  });
  sees("Off the scale: Mon, Apr 20, $1,360.00.");
  await choose("Efficiency");
  sees(/^Busiest: /);
  await choose("Pay per hour");
  sees("No best hour can be named by pay.");
  await choose("Clients");
  sees("No order can be named.");
  sees(/^95% of the income names no client/);
  await tap("Tie it to clients", /^Payout/, "Say which days it pays for");
  seesFigure("Pays for: A · 1 mission, Apr 13–19");
  await tap("Save", "Back");
  expect(clientOrder()).toEqual(["A", "B (deleted)"]);
  expect(button("A")).toHaveTextContent(/\$466.67/);
});

test("without Plus, the hourly rate still opens its sum, and the two other views offer it and turn it on", async () => {
  await openStats(addWorkedExample, { plusMode: false });
  await tap("Previous month", "Earned / hour: $19.00");
  seesFigures("Cash net: $180.00", "Earned: $190.00");
  await tap("Close");
  await choose("Efficiency");
  seesNo(/^What does an hour/);
  await tap("Turn on Plus", "Not now");
  sees(/^What does an hour/);
});

test("the sample never mixes with real records, and can't reach the vault, GPS or files", async () => {
  const repository = await app.launchWith((records) =>
    records.transactions.save(moneyOf(77_777, "2026-03-16")),
  );
  await tap("Vault");
  await app.setPin("4821");
  await app.addSecret("Depot gate", "#4471");
  await tap("Back", "Look around with sample data");
  sees("Recent missions");
  seesNo(/777\.77/);
  await app.addMoney("Income", "12.34");
  for (const path of ["/vault", "/vault/entry", "/backup"]) {
    await open(path);
    sees("Not part of the sample");
    await tap("Back");
  }
  await openTab("Stats");
  await choose("Clients");
  sees("Parcel Loop");
  await tap("Settings");
  seesNo("Wipe all data");
  await tap("Exit sample");
  seesFigure("Income: $777.77");
  expect(await repository.backup.counts()).toMatchObject({ missions: 0, transactions: 1 });
  expect(filesOnPhone().filter(({ text }) => text.includes("Parcel Loop"))).toEqual([]);
  expect(phone.prompts).toEqual([]);
});

test("the sample has work today, a weekly payer and a bill due, and runs a mission on a scripted drive", async () => {
  const repository = await app.launchWith();
  await tap("Look around with sample data");
  sees(/^1 mission · .* per hour earned$/);
  sees("Record payout from Hot Plate");
  await tap(/^Book Phone/, "Start Mission", "Use current location", "Start");
  await app.wait(70_000);
  seesFigure("So far: 0.3 mi");
  sees("Recording a made-up drive");
  await tap("End Mission");
  await tap(/^Keep/);
  await tap(/1 stop × 2.15 = 2.15/, /^GPS suggests/, "Save mission");
  sees(/^2 missions · /);

  await tap("Start Mission", "Use current location", "Start", "Exit sample");
  await app.wait(10_000);
  seesNo(/Recording|can't be saved/);
  expect(await repository.backup.counts()).toMatchObject({ missions: 0, transactions: 0 });
  expect([phone.prompts, await repository.routes.progress()]).toEqual([[], null]);
});

test("missions without times are named where the hourly rate leaves them out", async () => {
  await app.launchWith(async (records) => {
    await records.settings.update({ plusMode: true });
    await bringIn(records, "Date,Start,End,Miles,Pay\n2026-03-02,9:00,11:00,20,50\n2026-03-03,,,40,900");
  }, "/stats");
  for (const view of ["Efficiency", "Clients"]) {
    await app.choose(view);
    sees(/The hourly rate leaves out 1 mission without times\.$/);
  }
});
