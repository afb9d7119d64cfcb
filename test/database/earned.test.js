import { randomLcg } from "d3-random";
import * as fc from "fast-check";
import { monthsOf, shiftDay } from "@/domain/calendar";
import { earnedCents } from "@/domain/earned/model";
import { RATES } from "@/domain/earned/rates";
import { netCents, signedCents } from "@/domain/money";
import { sumOf } from "@/domain/numberFormat";
import { exportText, importText } from "../support/backupFile";
import {
  addClient,
  addVehicle,
  at,
  dump,
  finishedOf,
  HOUR,
  moneyOf,
  openTestRepository,
  setUp,
  startOf,
} from "../support/records";
import { addWeeklyPayExample, covering } from "../support/weeklyPayExample";

const NOW = at("2028-01-01 12:00");
const CLIENTS = ["A", "B", "C"];
const EXTRAS = ["Tips", "Bonus"];
const RUNNING_COSTS = ["Fuel", "Phone"];

const addFinished = (repository, { id, clientId = "Acme", day, hours, miles }) =>
  repository.missions.saveFinished(
    finishedOf({
      id,
      clientId,
      startAt: at(`${day} 08:00`),
      endAt: at(`${day} 08:00`) + hours * HOUR,
      startOdometer: 0,
      endOdometer: miles,
    }),
    NOW,
  );

/** Half a year over New Year, with idle months, missions with no time or distance, and every kind of money. */
async function addRandomHistory(repository, seed) {
  const random = randomLcg(seed);
  const upTo = (count) => Math.floor(random() * count);
  const pick = (items) => items[upTo(items.length)];
  const anyDay = () => shiftDay("2026-10-01", upTo(180));
  const timings = Object.fromEntries(
    CLIENTS.map((id) => [id, pick(["byRecords", "byRecords", "later", "atOnce"])]),
  );
  for (const id of CLIENTS)
    await repository.clients.save({ id, name: id, notes: null, payTiming: timings[id] });
  await addVehicle(repository, "Van");

  const missions = Array.from({ length: upTo(30) }, (_, index) => ({
    ...{ id: `m${index}`, clientId: pick(CLIENTS), day: anyDay() },
    ...{ hours: pick([0, 1, 3.5, 7, 7]), miles: pick([0, 12.3, 40, 77]) },
  }));
  for (const mission of missions) await addFinished(repository, mission);
  const running = random() < 0.5;
  if (running)
    await repository.missions.start(
      startOf({ id: "running", clientId: "A", startAt: at(`${anyDay()} 20:00`) }),
    );

  const money = Array.from({ length: upTo(50) }, () => {
    const cents = pick([1, -1]) * (1 + upTo(pick([3, 50_000])));
    const from = anyDay();
    const about = pick([
      {},
      { missionId: pick([...missions.map(({ id }) => id), ...(running ? ["running"] : [])]) ?? null },
      covering(from, shiftDay(from, pick([0, 6, 6, 45, 200])), cents > 0 ? pick([...CLIENTS, null]) : null),
    ]);
    return moneyOf(cents, anyDay(), {
      sourceName: pick(cents > 0 ? ["Pay", "Other", ...EXTRAS] : [...RUNNING_COSTS, "Parking"]),
      ...about,
    });
  });
  for (const entry of money) await repository.transactions.save(entry);
  return { missions, money, timings };
}

const covers = (entry, { day, clientId }) =>
  entry.coversFrom <= day && day <= entry.coversTo && (entry.coversClientId ?? clientId) === clientId;

/** The rules once more, one transaction at a time and in fractions of a cent. */
function plainlyEarned({ missions, money }) {
  const earned = new Map(missions.map(({ id }) => [id, 0]));
  function share(cents, among, byMiles) {
    const timed = among.filter(({ hours }) => hours > 0);
    const [hours, miles] = ["hours", "miles"].map((key) => sumOf(timed, (mission) => mission[key]));
    const time = (one) =>
      timed.length === 0
        ? one.miles
        : one.hours || (one.miles && miles ? (one.miles * hours) / miles : hours / timed.length);
    const weight = byMiles && among.some((one) => one.miles > 0) ? (one) => one.miles : time;
    const total = sumOf(among, weight);
    for (const one of among)
      earned.set(one.id, earned.get(one.id) + cents * (total ? weight(one) / total : 1 / among.length));
  }
  const inMonthOf = (date) => missions.filter(({ day }) => day.startsWith(date.slice(0, 7)));
  for (const entry of money) {
    const cents = signedCents(entry);
    if (entry.coversFrom && cents > 0)
      share(
        cents,
        missions.filter((mission) => covers(entry, mission)),
      );
    else if (entry.coversFrom) {
      const days = [];
      for (let day = entry.coversFrom; day <= entry.coversTo; day = shiftDay(day, 1)) days.push(day);
      for (const day of days) share(cents / days.length, inMonthOf(day), true);
    } else if (entry.missionId && !RUNNING_COSTS.includes(entry.source.name))
      share(
        cents,
        missions.filter(({ id }) => id === entry.missionId),
      );
    else share(cents, inMonthOf(entry.date), cents < 0);
  }
  return earned;
}

function plainlyAwaits(mission, { missions, money, timings }) {
  const { id, clientId, day } = mission;
  const incomes = money.filter(({ kind }) => kind === "income");
  const [last] = incomes
    .filter(({ source }) => !EXTRAS.includes(source.name))
    .filter(
      (entry) =>
        entry.coversClientId === clientId ||
        missions.some((one) => one.clientId === clientId && covers(entry, one)),
    )
    .sort((one, other) => other.coversTo.localeCompare(one.coversTo) || other.amountCents - one.amountCents);
  if (timings[clientId] === "atOnce" || (!last && timings[clientId] !== "later")) return false;
  const paidBy = incomes.filter(({ missionId }) => missionId === id).map(({ source }) => source.name);
  return last
    ? day > last.coversTo && !paidBy.includes(last.source.name)
    : paidBy.every((name) => EXTRAS.includes(name));
}

const overHistories = (numRuns, check) =>
  fc.assert(
    fc.asyncProperty(fc.nat(), async (seed) => {
      const repository = await openTestRepository();
      await check(repository, await addRandomHistory(repository, seed));
    }),
    { seed: 12, numRuns, endOnFailure: true },
  );

test("over any history, earned + awaiting + running + not matched equals cash, to the cent", async () => {
  const weeks = Array.from({ length: 58 }, (_, index) => shiftDay("2026-09-28", 7 * index));
  const seen = new Set();
  await overHistories(25, async ({ stats }, { money }) => {
    for (const periods of [["2026", "2027"], monthsOf({ from: "2026-10-01", to: "2027-11-01" }), weeks]) {
      let cents = 0;
      for (const period of periods) {
        const { accounts, totals, parts, clients } = await stats.efficiency(period);
        for (const [name, account] of Object.entries(accounts)) if (netCents(account) !== 0) seen.add(name);
        cents += sumOf(Object.values(accounts), netCents);
        const ways = [
          netCents(totals),
          sumOf(parts, netCents),
          sumOf(clients.totals, netCents) + clients.untiedCents,
        ];
        expect(ways).toEqual(Array(3).fill(netCents(accounts.earned)));
      }
      expect(cents).toBe(sumOf(money, signedCents));
    }
  });
  expect([...seen].sort()).toEqual(["awaiting", "earned", "running", "unmatched"]);
});

test("each mission earns what the rules say, and the same to the cent on every screen", () =>
  overHistories(40, async ({ stats, missions }, history) => {
    const expected = plainlyEarned(history);
    const listed = [...(await missions.history()), ...(await stats.dashboard("2027-02-01")).recent];
    listed.push(...(await stats.records({ of: "earned", from: "2026-01-01", to: "2027-12-31" })).missions);
    for (const mission of history.missions) {
      const { earning } = await missions.inFull(mission.id);
      // Each share is rounded once.
      const roundings = 2 + history.money.filter(({ coversFrom }) => coversFrom).length;
      expect(Math.abs(earnedCents(earning) - expected.get(mission.id))).toBeLessThan(roundings);
      expect(earning.awaitsPay).toBe(plainlyAwaits(mission, history));
      for (const row of listed.filter(({ id }) => id === mission.id))
        expect(row.earning).toMatchObject(earning);
    }
  }));

test.each([
  ["its own", { missionId: "untimed" }, 5000],
  ["a payout for both", covering("2026-03-02", "2026-03-08", "Acme"), 15_000],
  ["the month's", {}, 15_000],
])("a mission with no times doesn't bend the hourly rate where the pay is %s", async (_, about, cents) => {
  const repository = await setUp(await openTestRepository());
  await addFinished(repository, { id: "timed", day: "2026-03-02", hours: 4, miles: 40 });
  await addFinished(repository, { id: "untimed", day: "2026-03-03", hours: 0, miles: 20 });
  await repository.transactions.save(moneyOf(cents, "2026-03-09", about));
  if (about.missionId)
    await repository.transactions.save(moneyOf(10_000, "2026-03-02", { missionId: "timed" }));
  const { totals, clients } = await repository.stats.efficiency("2026-03");
  expect([RATES.perHour(totals), netCents(totals), Math.round(RATES.perDistance(totals, "mi"))]).toEqual([
    2500, 15_000, 250,
  ]);
  if (clients.basis.isSound) expect(RATES.perHour(clients.totals[0])).toBe(2500);
});

test.each([
  ["Tips", null],
  ["Bonus", "Acme"],
])("%s for a week are not its payout", async (sourceName, clientId) => {
  const repository = await setUp(await openTestRepository());
  for (const day of ["2026-02-24", "2026-03-03", "2026-03-10"])
    await addFinished(repository, { id: day, day, hours: 4, miles: 40 });
  await repository.transactions.save(
    moneyOf(9000, "2026-03-02", covering("2026-02-23", "2026-03-01", "Acme")),
  );
  const extra = { sourceName, ...covering("2026-03-09", "2026-03-15", clientId) };
  await repository.transactions.save(moneyOf(1200, "2026-03-15", extra));
  expect((await repository.stats.dashboard("2026-03-16")).awaited).toMatchObject([
    { from: "2026-03-03", missionCount: 2, source: { name: "Platform A" } },
  ]);
});

test("the client on whose missions the tank was filled still ranks first", async () => {
  const repository = await setUp(await openTestRepository());
  await addClient(repository, "Worse");
  await addFinished(repository, { id: "1", day: "2026-03-02", hours: 4, miles: 40 });
  await addFinished(repository, { id: "2", clientId: "Worse", day: "2026-03-03", hours: 4, miles: 40 });
  for (const [cents, missionId] of [
    [12_000, "1"],
    [-6000, "1"],
    [9000, "2"],
  ])
    await repository.transactions.save(moneyOf(cents, "2026-03-02", { missionId }));
  const rates = async () => (await repository.stats.efficiency("2026-03")).clients.totals.map(RATES.perHour);
  expect(await rates()).toEqual([2250, 1500]);

  const fuel = (await repository.sources.list()).find(({ name }) => name === "Fuel");
  await repository.sources.save({ ...fuel, isRunningCost: false });
  expect(await rates()).toEqual([1500, 2250]);
});

test.each([
  [1999, true],
  [2000, false],
])("with %i of 10,000 in a lump sum, a best and an order are named: %s", async (lumpCents, isSound) => {
  const repository = await setUp(await openTestRepository());
  for (const day of ["2026-03-02", "2026-03-09"])
    await addFinished(repository, { id: day, day, hours: 4, miles: 40 });
  await repository.transactions.save(moneyOf(10_000 - lumpCents, "2026-03-02", { missionId: "2026-03-02" }));
  await repository.transactions.save(moneyOf(lumpCents, "2026-03-16", covering("2026-03-09", "2026-03-15")));
  const { hours, clients } = await repository.stats.efficiency("2026-03");
  expect([hours.basis.isSound, clients.basis.isSound]).toEqual([isSound, isSound]);
});

test.each([
  ["before the first", covering("2026-03-09", "2026-03-08")],
  ["a year at most", covering("2026-03-09", "2027-03-10")],
  ["a first and a last day", covering("2026-03-09", null)],
  ["not both", { ...covering("2026-03-02", "2026-03-08"), missionId: "1" }],
  ["Only income covers", { ...covering("2026-03-02", "2026-03-08", "Dash"), kind: "expense" }],
])("the repository and import both refuse a cover: %s", async (cause, about) => {
  const repository = await openTestRepository();
  await addWeeklyPayExample(repository);
  await expect(repository.transactions.save(moneyOf(100, "2026-03-09", about))).rejects.toThrow(cause);
  const file = JSON.parse(await exportText(repository));
  Object.assign(file.transactions.at(-1), about);
  await expect(importText(repository, JSON.stringify(file))).rejects.toThrow(cause);
});

test("covers, terms, running costs and bills come back from a backup", async () => {
  const repository = await openTestRepository();
  await addWeeklyPayExample(repository, "2026-12-31");
  await repository.clients.save({
    id: "Dash",
    name: "Dash",
    notes: null,
    payTiming: "later",
    perDistanceMills: 725,
    rateUnit: "km",
  });
  await repository.bills.start(moneyOf(-36_000, "2026-12-31", { sourceName: "Licence" }), "yearly");
  const before = await dump(repository, { without: ["settings"] });
  expect(before.bills).toHaveLength(1);
  await importText(repository, await exportText(repository));
  expect(await dump(repository, { without: ["settings"] })).toEqual(before);
});

test("a bill is booked once for each day that it is due, however often that day is settled", async () => {
  const repository = await openTestRepository();
  await repository.bills.start(moneyOf(-4500, "2026-01-31", { sourceName: "Phone" }), "monthly");
  expect(await repository.bills.due("2026-02-27")).toEqual([]);
  for (const month of ["February", "March"]) {
    const [bill] = await repository.bills.due("2026-04-15");
    await Promise.all([1, 2].map((tap) => repository.bills.settle(bill, `${month} ${tap}`)));
  }
  expect(await repository.bills.due("2026-04-15")).toEqual([]);
  expect((await repository.rows("select date from transactions order by date")).flat()).toEqual([
    "2026-01-31",
    "2026-02-28",
    "2026-03-31",
  ]);
});
