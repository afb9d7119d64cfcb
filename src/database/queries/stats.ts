// Money goes by transaction date; hours, distance and counts by the days of completed missions.
import { and, between, desc, eq, inArray, isNull, sql, type SQL } from "drizzle-orm";
import {
  type Day,
  type DayRange,
  daysOf,
  type Month,
  monthRange,
  yearRangeUpTo,
  yearUpTo,
} from "@/domain/calendar";
import { firstDayOnHome } from "@/domain/homeDay";
import type { MoneyTotals } from "@/domain/money";
import type { MissionSummary, NamedTransaction, Pause } from "@/domain/records";
import { hourGrid, type HourCell } from "@/domain/stats/hourGrid";
import {
  type ClientTotals,
  type KeyedTotals,
  NO_TOTALS,
  type SourceTotal,
  sumTotals,
  type TimeUse,
  type Totals,
} from "@/domain/stats/totals";
import type { Db } from "../connection";
import { clients, missions, sources, stops, transactions } from "../schema";
import { driven, history, newestFirst, selectSummaries } from "./missionReads";
import { moneyTotals, selectNamedTransactions, sumTransactions } from "./transactions";

const RECENT_COUNT = 3;

const dated = ({ from, to }: DayRange) => between(transactions.date, from, to);
// The plus keeps SQLite on the date index; the index by mission spans all years.
const isUnlinked = isNull(sql`+${transactions.missionId}`);
const total = (value: SQL | object) => sql<number>`total(${value})`;

const workTotals = {
  missionCount: sql<number>`count(*)`,
  durationMs: total(missions.durationMs),
  distanceM: total(missions.distanceM),
};

type KeyedPart = Partial<Totals> & { key: string };

function merge(keys: Iterable<string>, parts: readonly KeyedPart[]): KeyedTotals[] {
  const merged = new Map([...keys].map((key) => [key, { ...NO_TOTALS, key }]));
  for (const part of parts) Object.assign(merged.get(part.key) ?? {}, part);
  return [...merged.values()];
}

/** The totals of each day or each month: whichever `keys` holds. */
async function byPeriod(db: Db, range: DayRange, keys: readonly string[]): Promise<KeyedTotals[]> {
  const period = (day: object) => sql<string>`substr(${day}, 1, ${sql.raw(String(keys[0]?.length))})`;
  const [paid, worked] = [period(transactions.date), period(missions.day)];
  return merge(keys, [
    ...(await db
      .select({ key: paid, ...moneyTotals })
      .from(transactions)
      .where(dated(range))
      .groupBy(paid)),
    ...(await db
      .select({ key: worked, ...workTotals })
      .from(missions)
      .where(driven(range))
      .groupBy(worked)),
  ]);
}

/** `from` is yesterday while a shift that began then is the one just finished. */
async function dashboard(db: Db, day: Day): Promise<Totals & { from: Day; recent: MissionSummary[] }> {
  const recent = await history(db, undefined, RECENT_COUNT);
  const from = firstDayOnHome(recent[0], day);
  return { ...sumTotals(await byPeriod(db, { from, to: day }, [...new Set([from, day])])), from, recent };
}

export interface MonthStats {
  month: Month;
  totals: Totals;
  days: KeyedTotals[];
  /** Largest first. */
  sources: SourceTotal[];
}

async function month(db: Db, month: Month): Promise<MonthStats> {
  const range = monthRange(month);
  const days = await byPeriod(db, range, daysOf(month));
  const amountCents = sql<number>`sum(${transactions.amountCents})`;
  const bySource = await db
    .select({ id: sources.id, name: sources.name, kind: sources.kind, amountCents })
    .from(transactions)
    .innerJoin(sources, eq(sources.id, transactions.sourceId))
    .where(dated(range))
    .groupBy(transactions.sourceId)
    .orderBy(desc(amountCents), sources.name);
  return { month, totals: sumTotals(days), days, sources: bySource };
}

async function byClient(db: Db, range: DayRange): Promise<ClientTotals[]> {
  const client = { key: missions.clientId, name: clients.name, deleted: clients.deleted };
  const ofClient = eq(clients.id, missions.clientId);
  const parts = [
    ...(await db
      .select({ ...client, ...moneyTotals })
      .from(transactions)
      // A cross join fixes the order, so the month's dates lead and not every mission there is.
      .crossJoin(missions)
      .innerJoin(clients, ofClient)
      .where(and(dated(range), eq(missions.id, transactions.missionId)))
      .groupBy(missions.clientId)),
    ...(await db
      .select({ ...client, ...workTotals })
      .from(missions)
      .innerJoin(clients, ofClient)
      .where(driven(range))
      .groupBy(sql`+${missions.clientId}`)),
  ];
  return merge(new Set(parts.map(({ key }) => key)), parts) as ClientTotals[];
}

async function timeUse(db: Db, range: DayRange): Promise<TimeUse> {
  const stopsWhere = (where?: SQL) =>
    total(
      sql`(select count(*) from ${stops} where ${and(sql`${stops}.mission_id = ${missions}.id`, where)})`,
    );
  const [use] = await db
    .select({
      movingMs: total(missions.movingMs),
      standingMs: total(missions.standingMs),
      pausedMs: total(missions.pausedMs),
      unrecordedMs: total(sql`${missions.durationMs} - ${missions.movingMs} - ${missions.standingMs}`),
      stopCount: stopsWhere(),
      failedStopCount: stopsWhere(sql`${stops}.status = 'failed'`),
    })
    .from(missions)
    .where(driven(range));
  // An aggregate always yields its one row.
  return use as TimeUse;
}

export interface HourStats {
  cells: HourCell[];
  all: MoneyTotals;
  unlinked: MoneyTotals;
}

async function hours(db: Db, range: DayRange): Promise<HourStats> {
  const rows = await db
    .select({
      id: missions.id,
      startAt: missions.startAt,
      endAt: sql<number>`${missions.endAt}`,
      utcOffsetMin: missions.utcOffsetMin,
      clockChangeAt: missions.clockChangeAt,
      clockShiftMin: missions.clockShiftMin,
      netCents: sql<number>`(select total(iif(kind = 'income', amount_cents, -amount_cents))
        from transactions where mission_id = missions.id)`,
      pauses: sql`(select json_group_array(json_object('startAt', start_at, 'endAt', end_at))
        from (select * from pauses where mission_id = missions.id order by start_at))`.mapWith(
        (json: string) => JSON.parse(json) as Pause[],
      ),
    })
    .from(missions)
    .where(driven(range));
  return {
    cells: hourGrid(rows),
    all: await sumTransactions(db, dated(range)),
    unlinked: await sumTransactions(db, and(dated(range), isUnlinked)),
  };
}

export interface Efficiency {
  /** Twelve, ending with the chosen one. */
  months: KeyedTotals[];
  clients: ClientTotals[];
  time: TimeUse;
  hours: HourStats;
}

async function efficiency(db: Db, month: Month): Promise<Efficiency> {
  const range = monthRange(month);
  return {
    months: await byPeriod(db, yearRangeUpTo(month), yearUpTo(month)),
    clients: await byClient(db, range),
    time: await timeUse(db, range),
    hours: await hours(db, range),
  };
}

/** What a figure was made from: a range of days, narrowed by at most one of the others. */
export interface RecordsFilter extends DayRange {
  clientId?: string;
  sourceId?: string;
  hourOfWeek?: number;
  only?: "unlinked" | "missions";
}

async function records(
  db: Db,
  filter: RecordsFilter,
): Promise<{ missions: MissionSummary[]; transactions: NamedTransaction[] }> {
  const { clientId, sourceId, hourOfWeek, only } = filter;
  const ofClient = clientId ? eq(missions.clientId, clientId) : undefined;
  const cells = hourOfWeek === undefined ? undefined : (await hours(db, filter)).cells;
  const inCell =
    cells && inArray(missions.id, cells.find((cell) => cell.hourOfWeek === hourOfWeek)?.missionIds ?? []);
  const money = and(
    dated(filter),
    sourceId ? eq(transactions.sourceId, sourceId) : undefined,
    only === "unlinked" ? isUnlinked : undefined,
    ofClient &&
      sql`exists (select 1 from ${missions} where ${missions.id} = ${transactions.missionId} and ${ofClient})`,
  );
  return {
    missions:
      sourceId || only === "unlinked"
        ? []
        : await selectSummaries(db)
            .where(and(driven(filter), ofClient, inCell))
            .orderBy(...newestFirst),
    transactions:
      inCell || only === "missions"
        ? []
        : await selectNamedTransactions(db).where(money).orderBy(desc(transactions.date)),
  };
}

export const statsQueries = { reads: { dashboard, month, efficiency, hours, records }, writes: {} };
