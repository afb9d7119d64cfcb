// Feeds domain/earned/model.ts. In plain SQL, since Home and History run it each time that they open.
import {
  type Day,
  type DayRange,
  isWithin,
  monthOf,
  monthRange,
  shiftDay,
  shiftMonth,
} from "@/domain/calendar";
import { coveredDays, MAX_COVER_DAYS } from "@/domain/earned/cover";
import {
  type Earned,
  type EarningMission,
  type Earnings,
  type SharedMoney,
  shareOut,
} from "@/domain/earned/model";
import type { MoneyKind } from "@/domain/records";
import type { Db } from "../connection";
import { awaitingMissions } from "./payouts";

const IS_RUNNING_COST = "source_id in (select id from sources where is_running_cost and +kind = 'expense')";
const MONEY =
  "select id, kind, amount_cents, date, covers_from, covers_to, covers_client_id from transactions";

// The plus keeps SQLite on the date index; the index by mission spans all years.
const SHARED_MONEY = `${MONEY} where date between ? and ? and (+mission_id is null or ${IS_RUNNING_COST})
  union all ${MONEY} where covers_to between ? and ? and covers_from <= ? and date not between ? and ?`;

type MoneyRow = [string, MoneyKind, number, Day, Day | null, Day | null, string | null];

/** All that is dated on these days or covers any of them, and is not one mission's own. */
export async function sharedMoney(db: Db, { from, to }: DayRange): Promise<SharedMoney[]> {
  const rows = await db.rows(SHARED_MONEY, [from, to, from, shiftDay(to, MAX_COVER_DAYS), to, from, to]);
  return (rows as MoneyRow[]).map(([id, kind, amountCents, date, coversFrom, coversTo, clientId]) => ({
    id,
    kind,
    amountCents,
    date,
    clientId,
    covers: coveredDays({ coversFrom, coversTo }),
  }));
}

// In an order that no range changes, so that a spare cent always goes to the same mission.
const MISSIONS = `select missions.id, day, client_id, status <> 'completed', duration_ms, distance_m,
    total(amount_cents) filter (where kind = 'income'),
    total(amount_cents) filter (where kind = 'expense' and not ${IS_RUNNING_COST})
  from missions left join transactions on mission_id = missions.id
  where day between ? and ? group by day, missions.rowid order by day, missions.rowid`;

type MissionRow = [string, Day, string, number, number, number, number, number];

export const wholeMonths = ({ from, to }: DayRange): DayRange => ({
  from: `${monthOf(from)}-01`,
  to: monthRange(monthOf(to)).to,
});

/** Of each month that the days touch. */
export async function earningsIn(db: Db, days: DayRange): Promise<Earnings> {
  const months = wholeMonths(days);
  const money = await sharedMoney(db, months);
  let { from, to } = months;
  for (const { kind, covers } of money) {
    if (kind === "income" && covers && covers.from < from) from = covers.from;
    if (kind === "income" && covers && covers.to > to) to = covers.to;
  }
  const awaiting = new Set((await awaitingMissions(db, months)).map(({ id }) => id));
  const missions = ((await db.rows(MISSIONS, [from, to])) as MissionRow[]).map(
    ([
      id,
      day,
      clientId,
      isRunning,
      durationMs,
      distanceM,
      ownIncomeCents,
      ownExpenseCents,
    ]): EarningMission => ({
      id,
      day,
      clientId,
      durationMs,
      distanceM,
      ownIncomeCents,
      ownExpenseCents,
      isRunning: isRunning === 1,
      awaitsPay: awaiting.has(id),
      payoutCents: 0,
      untiedCents: 0,
      runningCostCents: 0,
    }),
  );
  const unmatched = shareOut(missions, money);
  const isInMonths = ({ day }: { day: Day }) => isWithin(day, months);
  return { missions: missions.filter(isInMonths), unmatched: unmatched.filter(isInMonths) };
}

/** Of the months of these days, however far apart they lie. */
export async function earningsOn(db: Db, days: readonly Day[]): Promise<Earnings> {
  const runs: DayRange[] = [];
  for (const day of [...days].sort()) {
    const run = runs.at(-1);
    if (run && monthOf(day) <= shiftMonth(monthOf(run.to), 1)) run.to = day;
    else runs.push({ from: day, to: day });
  }
  const found: Earnings[] = [];
  for (const run of runs) found.push(await earningsIn(db, run));
  return {
    missions: found.flatMap(({ missions }) => missions),
    unmatched: found.flatMap(({ unmatched }) => unmatched),
  };
}

/** Gives each mission its earning. Pass `earnings` where their months have been read already. */
export async function withEarnings<Mission extends { id: string; day: Day }>(
  db: Db,
  missions: readonly Mission[],
  earnings?: Earnings,
): Promise<Earned<Mission>[]> {
  earnings ??= await earningsOn(
    db,
    missions.map(({ day }) => day),
  );
  const byId = new Map(earnings.missions.map((earning) => [earning.id, earning]));
  return missions.flatMap((mission) => {
    const earning = byId.get(mission.id);
    return earning ? Object.assign(mission, { earning }) : [];
  });
}
