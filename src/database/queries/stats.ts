// Cash goes by transaction date, and work by the days of finished missions. Rates come from earned.ts.
import { type Day, type DayRange, isWithin, weekRange } from "@/domain/calendar";
import { type Accounts, accountsOf } from "@/domain/earned/accounts";
import type { Earned } from "@/domain/earned/model";
import { type EarnedTotals, sumEarned } from "@/domain/earned/rates";
import { firstDayOnHome } from "@/domain/homeDay";
import { groupedBy } from "@/domain/lists";
import type { MissionSummary, MoneyKind } from "@/domain/records";
import { clientsOf, finishedIn, hoursOf, workOf } from "@/domain/stats/efficiency";
import { partAt, partsOf, type Period, periodRange, periodsUpTo } from "@/domain/stats/period";
import { type Keyed, NO_TOTALS, type SourceTotal, sumTotals, type Totals } from "@/domain/stats/totals";
import type { Db } from "../connection";
import { BY_NAME, DRIVEN } from "./clauses";
import { earningsIn, earningsOn, withEarnings } from "./earned";
import { latestFinished } from "./missionReads";
import { type AwaitedPay, awaitedPay } from "./payouts";
import { records } from "./statsRecords";
import { workedMissions } from "./workedMissions";

export const RECENT_COUNT = 3;

const CASH = `select substr(date, 1, ?) as part, total(amount_cents) filter (where kind = 'income'), total(amount_cents) filter (where kind = 'expense')
  from transactions where date between ? and ? group by part`;
const WORK = `select substr(day, 1, ?) as part, count(*), total(duration_ms), total(distance_m)
  from missions where ${DRIVEN} group by part`;

/** The totals of each day or each month: whichever `keys` holds. */
async function totalsOf(db: Db, { from, to }: DayRange, keys: readonly string[]): Promise<Keyed<Totals>[]> {
  const parts = new Map(keys.map((key) => [key, { key, ...NO_TOTALS }]));
  const params = [keys[0]?.length ?? 0, from, to];
  for (const [key, incomeCents, expenseCents] of await db.rows(CASH, params))
    Object.assign(parts.get(String(key)) ?? {}, { incomeCents, expenseCents });
  for (const [key, missionCount, durationMs, distanceM] of await db.rows(WORK, params))
    Object.assign(parts.get(String(key)) ?? {}, { missionCount, durationMs, distanceM });
  return [...parts.values()];
}

export interface HomeFigures extends DayRange {
  cash: Totals;
  earned: EarnedTotals;
  accounts: Accounts;
}

export interface Dashboard {
  /** It reaches back to yesterday while a shift that began then is the one just finished. */
  today: HomeFigures;
  week: HomeFigures;
  recent: Earned<MissionSummary>[];
  awaited: AwaitedPay[];
}

async function dashboard(db: Db, day: Day): Promise<Dashboard> {
  const recent = await latestFinished(db, RECENT_COUNT);
  const from = firstDayOnHome(recent[0], day);
  const week = weekRange(day);
  const days = await totalsOf(db, { from: from < week.from ? from : week.from, to: week.to }, [
    from,
    ...partsOf(week.from),
  ]);
  const earnings = await earningsOn(db, [week.from, week.to, ...recent.map((mission) => mission.day)]);
  const figuresOf = (range: DayRange): HomeFigures => ({
    ...range,
    cash: sumTotals(days.filter(({ key }) => isWithin(key, range))),
    earned: sumEarned(finishedIn(earnings, range)),
    accounts: accountsOf(earnings, range),
  });
  return {
    today: figuresOf({ from, to: day }),
    week: figuresOf(week),
    recent: await withEarnings(db, recent, earnings),
    awaited: await awaitedPay(db, day),
  };
}

export interface CashStats {
  period: Period;
  totals: Totals;
  /** Its days, or a year's months. */
  parts: Keyed<Totals>[];
  /** Largest first. */
  sources: SourceTotal[];
}

const CASH_BY_SOURCE = `select id, name, kind, cents from sources join
  (select source_id, sum(amount_cents) as cents from transactions where date between ? and ? group by source_id)
  on id = source_id order by cents desc, name`;

async function cash(db: Db, period: Period): Promise<CashStats> {
  const range = periodRange(period);
  const parts = await totalsOf(db, range, partsOf(period));
  const sources = (await db.rows(CASH_BY_SOURCE, [range.from, range.to])) as [
    string,
    string,
    MoneyKind,
    number,
  ][];
  return {
    period,
    totals: sumTotals(parts),
    parts,
    sources: sources.map(([id, name, kind, amountCents]) => ({ id, name, kind, amountCents })),
  };
}

export type ClientTotals = Keyed<EarnedTotals> & { name: string; deleted: boolean; clientNumber: number };

async function efficiency(db: Db, period: Period) {
  const range = periodRange(period);
  const trend = periodsUpTo(period).map((key) => ({ key, ...periodRange(key) }));
  const earnings = await earningsIn(db, { from: trend[0]?.from ?? range.from, to: range.to });
  const missions = await workedMissions(db, earnings, range);
  const parts = groupedBy(missions, ({ day }) => partAt(period, day));
  const clients = clientsOf(missions);
  const known = (await db.rows(`select id, name, deleted, rowid from clients order by ${BY_NAME}`)) as [
    string,
    string,
    number,
    number,
  ][];
  return {
    totals: sumEarned(missions),
    parts: partsOf(period).map((key) => ({ key, ...sumEarned(parts.get(key) ?? []) })),
    /** Ends with the period itself. */
    trend: trend.map(({ key, ...days }) => ({ key, ...sumEarned(finishedIn(earnings, days)) })),
    accounts: accountsOf(earnings, range),
    work: workOf(missions),
    hours: hoursOf(missions),
    clients: {
      ...clients,
      /** By name. */
      totals: known.flatMap(([key, name, deleted, clientNumber]): ClientTotals[] => {
        const totals = clients.totals.get(key);
        return totals ? [{ ...totals, key, name, deleted: deleted === 1, clientNumber }] : [];
      }),
    },
  };
}

export type Efficiency = Awaited<ReturnType<typeof efficiency>>;

export const statsQueries = { reads: { dashboard, cash, efficiency, records }, writes: {} };
