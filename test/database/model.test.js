import * as fc from "fast-check";
import { dayAt } from "@/domain/calendar";
import { earnedCents, incomeOf } from "@/domain/earned/model";
import { netCents } from "@/domain/money";
import { doRandomWork } from "../support/randomWork";
import { at, openTestRepository } from "../support/records";

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);
const signed = ({ kind, amountCents }) => (kind === "income" ? amountCents : -amountCents);

async function expectToMatch(repository, model) {
  const open = model.missions.filter(({ endAt }) => endAt === null);
  expect((await repository.missions.open())?.id).toBe(open[0]?.id);
  expect((await repository.clients.list()).map(({ id }) => id).sort()).toEqual(
    model.clients.flatMap(({ id, deleted }) => (deleted ? [] : id)).sort(),
  );
  expect(
    await repository.rows("select count(*) from missions union all select count(*) from transactions"),
  ).toEqual([[model.missions.length], [model.money.length]]);

  for (const mission of model.missions) {
    const { startAt, endAt, startOdometer, endOdometer, pauses } = mission;
    const stored = await repository.missions.detail(mission.id);
    expect(stored).toMatchObject({
      startAt,
      endAt,
      startOdometer,
      endOdometer,
      clientName: mission.clientId,
    });
    expect(stored.stops.map(({ id, status }) => [id, status])).toEqual(
      mission.stops.map(({ id, status }) => [id, status]),
    );
    expect(netCents(stored)).toBe(
      sum(
        model.money.filter(({ missionId }) => missionId === mission.id),
        signed,
      ),
    );
    if (endAt === null) continue;
    const pausedMs = sum(pauses, (pause) =>
      Math.max(0, Math.min(pause.endAt, endAt) - Math.max(pause.startAt, startAt)),
    );
    expect(stored).toMatchObject({ status: "completed", pausedMs, durationMs: endAt - startAt - pausedMs });
    mission.distanceM = stored.distanceM;
    const unitM = model.vehicles.find(({ id }) => id === mission.vehicleId).unit === "km" ? 1000 : 1609.344;
    expect(stored.distanceM).toBeCloseTo(
      endOdometer === null
        ? (mission.typedDistanceM ?? stored.gpsDistanceM)
        : (endOdometer - startOdometer) * unitM,
      3,
    );
  }

  for (const { id, unit, lastOdometer, estimatedPart } of await repository.vehicles.list()) {
    const driven = model.missions
      .filter((mission) => mission.vehicleId === id && mission.endAt !== null)
      .sort((one, other) => one.startAt - other.startAt);
    let [reading, isEstimate] = [null, false];
    for (const { startOdometer, endOdometer, distanceM } of driven) {
      const from = startOdometer ?? reading;
      if (from === null) continue;
      [reading, isEstimate] = [
        endOdometer ?? from + distanceM / (unit === "km" ? 1000 : 1609.344),
        endOdometer === null,
      ];
    }
    expect(Math.abs(lastOdometer - (reading ?? 0))).toBeLessThanOrEqual(isEstimate ? 0.0501 : 0);
    expect(estimatedPart !== null).toBe(isEstimate);
  }
}

test("random sequences of all actions keep the spec's rules", async () => {
  const property = fc.asyncProperty(fc.nat(), async (seed) => {
    const repository = await openTestRepository();
    await doRandomWork(repository, {
      seed,
      steps: 120,
      startAt: at("2026-03-05 08:00"),
      afterEach: (model) => expectToMatch(repository, model),
    });
    expect(await repository.rows("pragma foreign_key_check")).toEqual([]);
  });
  await fc.assert(property, { seed: 3, numRuns: 6, endOnFailure: true });
});

// Each start lies just before a clock change and a month's end; Lord Howe's clocks move by half an hour.
test.each([
  ["America/Chicago", "2026-10-29 08:00"],
  ["Europe/Berlin", "2026-03-26 08:00"],
  ["Australia/Lord_Howe", "2026-03-30 08:00"],
  ["Asia/Kathmandu", "2026-12-28 08:00"],
])(
  "in %s, days and sources add up to the month, and clients and the grid hold the missions' hours",
  async (zone, start) => {
    setTimeZone(zone);
    const property = fc.asyncProperty(fc.nat(), async (seed) => {
      const repository = await openTestRepository();
      const model = await doRandomWork(repository, { seed, steps: 260, startAt: at(start) });
      for (const month of new Set(model.money.map(({ date }) => date.slice(0, 7)))) {
        const net = sum(
          model.money.filter(({ date }) => date.startsWith(month)),
          signed,
        );
        const { totals, parts: days, sources } = await repository.stats.cash(month);
        const { clients, hours, work } = await repository.stats.efficiency(month);
        const parts = [netCents(totals), sum(days, netCents), sum(sources, signed)];
        expect([...parts, netCents(await repository.transactions.month({ month }))]).toEqual(
          Array(4).fill(net),
        );

        // From the model, not from a query, which would share any fault in the filter.
        const finished = model.missions.filter(
          ({ startAt, endAt }) => endAt !== null && dayAt(startAt).startsWith(month),
        );
        const missions = await Promise.all(finished.map(({ id }) => repository.missions.detail(id)));
        const incomes = model.money.filter(({ date, kind }) => date.startsWith(month) && kind === "income");
        expect([totals.missionCount, sum(clients.totals, (client) => client.missionCount)]).toEqual([
          finished.length,
          finished.length,
        ]);
        expect(totals.incomeCents).toBe(sum(incomes, signed));
        const duration = ({ durationMs }) => durationMs;
        const { paused, ...worked } = work.timeMs;
        const hourSums = [
          totals.durationMs,
          sum(clients.totals, duration),
          sum(Object.values(worked), Number),
        ];
        expect(hourSums).toEqual(Array(3).fill(sum(missions, duration)));

        const earnings = await Promise.all(
          missions.filter(duration).map(async ({ id }) => (await repository.missions.inFull(id)).earning),
        );
        const paidByLink = earnings.filter(
          (one) => incomeOf(one) === 0 || one.ownIncomeCents > incomeOf(one) / 2,
        );
        expect(sum(hours.pay, duration)).toBe(sum(paidByLink, duration));
        expect(sum(hours.pay, ({ value }) => value)).toBeCloseTo(sum(paidByLink, earnedCents), 3);
        const stopsThatAre = (wanted, among) =>
          among.flatMap(({ stops }) => stops).filter(({ status }) => status === wanted).length;
        expect(sum(hours.stops, ({ value }) => value)).toBe(stopsThatAre("done", missions.filter(duration)));
        const [failed, done] = [stopsThatAre("failed", missions), stopsThatAre("done", missions)];
        expect(work.failedShare).toBe(failed + done > 0 ? failed / (failed + done) : null);
      }
    });
    await fc.assert(property, { seed: 4, numRuns: 6, endOnFailure: true });
  },
);
