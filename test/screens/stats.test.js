import { act } from "@testing-library/react-native";
import { router } from "expo-router";
import { filesOnPhone } from "../fakes/files";
import { phone } from "../fakes/phone";
import * as app from "../support/app";
import { addMission, at, driveNorth, moneyOf, stopOf } from "../support/records";
import { addWorkedExample } from "../support/workedExample";

const { button, choose, openTab, screen, sees, seesFigure, seesNo, tap } = app;

async function openStats(prepare, plusMode = true) {
  jest.setSystemTime(at("2026-04-20 12:00"));
  const repository = await app.records();
  await repository.settings.update({ plusMode });
  await prepare(repository);
  await app.launch("/stats");
  await app.scrollToEnd();
}

const touch = (chart, locationX, locationY) =>
  app.press(screen.getByLabelText(chart), { nativeEvent: { locationX, locationY } });

test("the worked example shows its figures", async () => {
  await openStats(addWorkedExample);
  sees("No missions this month.");
  for (const figure of [
    "Net: $10.00",
    "Missions: 0",
    "Net per hour: —",
    "Net per mile: —",
    "Miles per mission: —",
  ])
    seesFigure(figure);

  await tap("Previous month");
  await app.scrollToEnd();
  const cards = [
    "Income: $255.00",
    "Expenses: $75.00",
    "Net: $180.00",
    "Hours: 10:00",
    "Distance: 184.9 mi",
    "Missions: 3",
  ];
  for (const figure of [
    ...cards,
    "Net per hour: $18.00",
    "Net per mile: $0.97",
    "Miles per mission: 61.6 mi",
  ])
    seesFigure(figure);

  for (const [day, rate] of [
    ["Mon, Mar 2", "$25.00"],
    ["Sat, Mar 7", "$18.00"],
    ["Sun, Mar 15", "—"],
    ["Tue, Mar 31", "$45.00"],
  ]) {
    await tap("Next day, net per hour");
    sees(day);
    sees(`Net per hour: ${rate}`);
  }

  expect(button("A")).toHaveTextContent(/^A\$29.00.*Net\$145.00/);
  expect(button("B")).toHaveTextContent(/^B\$18.00.*Net\$90.00/);
  expect(button(/^Not linked to a mission/)).toHaveTextContent(/Net−\$55.00/);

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
    "Mon 12:00": "0:30 About $25.00 per hour",
    "Tue 23:00": "0:30 About $55.00 per hour",
    "Wed 00:00": "0:30 About $55.00 per hour",
  });
  sees("No hour has enough time behind it to be named best yet.");
  expect(
    JSON.stringify(screen.toJSON(), (key, value) =>
      key.startsWith("_") ? undefined : Number.isNaN(value) ? "NaN" : value,
    ),
  ).not.toMatch(/NaN|Infinity/);
});

test("a bar, a slice, a cell and a client each lead to the records behind them", async () => {
  await openStats(addWorkedExample);
  await tap("Previous month");
  const ways = [
    [() => touch(/^Net by day/, 0, 50), "See the records", "1 mission · 2 transactions"],
    [() => touch(/^Expenses by source/, 400, 50), "See the records", "2 transactions"],
    [() => {}, "A", "2 missions · 3 transactions"],
    [() => {}, /^Not linked/, "1 transaction"],
  ];
  for (const [select, link, found] of ways) {
    await select();
    await tap(link);
    sees(found);
    await tap("Back");
  }
  await touch(/^Net per hour by weekday/, 40, 18 + 3.5 * 30);
  sees("Mon 10:00");
  await app.press(screen.getAllByRole("button", { name: "See the records" })[1]);
  sees("1 mission");
});

test("figures are current straight after an edit, and the month is remembered", async () => {
  await openStats(addWorkedExample);
  await tap("Previous month", /^Not linked/, /^Fuel/);
  await app.type("Amount", "5");
  await tap("Save", "Back");
  seesFigure("Net per hour: $23.00");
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
  await tap(/^Fuel/, "Delete transaction");
  await openTab("Stats");
  seesFigure("Net: $200.00");
});

test("rates show their change, clients can be ranked, and unlinked money and an outlier are named", async () => {
  await openStats(async (repository) => {
    await addWorkedExample(repository);

    await addMission(repository, {
      id: "4",
      clientId: "B",
      from: "2026-04-06 09:00",
      to: "2026-04-06 10:00",
      fixes: driveNorth(at("2026-04-06 09:00"), 1800),
    });
    await addMission(repository, {
      id: "5",
      clientId: "A",
      from: "2026-04-07 09:00",
      to: "2026-04-07 12:00",
    });
    await repository.clients.remove("B");
    for (const status of ["done", "failed"])
      await repository.activity.saveStop(stopOf({ id: status, missionId: "4", status }));
    for (const [cents, missionId] of [
      [3000, "4"],
      [4000, "5"],
      [136_000, null],
    ]) {
      await repository.transactions.save(
        moneyOf(cents, `2026-04-0${Number(missionId ?? 7) + 2}`, { missionId }),
      );
    }
  });
  seesFigure("Net per hour: $360.00, up 1,900%");
  sees("Off the scale: Thu, Apr 9, $1,360.00.");
  expect(screen.getAllByText(/^94% of this money isn't linked/)).toHaveLength(2);
  const order = () => screen.getAllByText(/^A$|^B \(deleted\)$/).map((text) => text.props.children);
  expect(order()).toEqual(["B (deleted)", "A"]);
  await choose("Net");
  expect(order()).toEqual(["A", "B (deleted)"]);
  seesFigure("Time: Moving 0:30 h · 13%, Standing 0:00 h · 0%, Paused 0:00 h · 0%, Unrecorded 3:30 h · 88%");
  seesFigure("Stops per hour: 0.5");
  seesFigure("Failed stops: 50%");
  await choose("12 months");
  await tap("Next hour");
  sees("About $30.00 per hour");
});

test("without Plus, one card offers it and turns it on", async () => {
  await openStats(addWorkedExample, false);
  seesNo("Am I getting better?");
  await tap("Turn on Plus", "Not now");
  await app.scrollToEnd();
  sees("Am I getting better?");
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
  for (const path of ["/vault", "/vault/entry", "/backup", "/mission/start"]) {
    await act(async () => router.push(path));
    await app.settle();
    sees("Not part of the sample");
    await tap("Back");
  }
  await openTab("Stats");
  await app.scrollToEnd();
  sees("Am I getting better?");
  await tap("Settings");
  seesNo("Wipe all data");
  await tap("Exit sample");
  seesFigure("Income: $777.77");
  expect(await repository.backup.counts()).toMatchObject({ missions: 0, transactions: 1 });
  expect(filesOnPhone().filter(({ text }) => text.includes("Parcel Loop"))).toEqual([]);
  expect(phone.prompts).toEqual([]);
});
