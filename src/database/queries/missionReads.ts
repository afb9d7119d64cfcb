import { and, between, desc, eq, getTableColumns, gt, lt, ne, sql, type SQL } from "drizzle-orm";
import type { DayRange } from "@/domain/calendar";
import type { Earned } from "@/domain/earned/model";
import { RuleError } from "@/domain/errors";
import type { Span } from "@/domain/mission";
import type {
  Mission,
  MissionDetail,
  MissionSummary,
  MoneyKind,
  Pause,
  Stop,
  Vehicle,
} from "@/domain/records";
import type { FoundStop } from "@/domain/route/fix";
import { builtOnce } from "../builtOnce";
import type { Db } from "../connection";
import {
  activityNotes,
  clients,
  foundStops,
  isOpen,
  missions,
  pauses,
  stops,
  transactions,
  vehicles,
} from "../schema";
import { withEarnings } from "./earned";
import { readingsAround } from "./odometer";
import { selectNamedTransactions, sumOfKind } from "./transactions";

export const HISTORY_PAGE_SIZE = 20;

export type HistoryCursor = Pick<Mission, "startAt" | "id">;

const isCompleted = eq(missions.status, "completed");

/** The finished missions of these days. */
export const driven = ({ from, to }: DayRange) => and(between(missions.day, from, to), isCompleted);

const linkedSum = (kind: MoneyKind): SQL<number> =>
  sql`(select ${sumOfKind(kind)} from ${transactions} where ${transactions.missionId} = ${missions.id})`;

const countStops = (condition: string) =>
  sql<number>`(select count(*) from ${stops} where ${stops.missionId} = ${missions.id} ${sql.raw(condition)})`;
// Each is written so that an index alone answers it.
const [allStops, notDone] = [countStops(""), "and stops.status <> 'done'"];

const summaryColumns = {
  ...getTableColumns(missions),
  clientName: clients.name,
  // A deleted client keeps its row, and a backup keeps the rows' order.
  clientNumber: sql<number>`${clients}.rowid`,
  vehicleName: vehicles.name,
  vehicleKind: vehicles.kind,
  odometerUnit: vehicles.unit,
  incomeCents: linkedSum("income"),
  expenseCents: linkedSum("expense"),
  stopCount: allStops,
  doneStopCount: sql<number>`${allStops} - ${countStops(notDone)}`,
  failedStopCount: countStops(`${notDone} and stops.status = 'failed'`),
};

export function selectSummaries(db: Db) {
  return db
    .select(summaryColumns)
    .from(missions)
    .innerJoin(clients, eq(clients.id, missions.clientId))
    .innerJoin(vehicles, eq(vehicles.id, missions.vehicleId));
}

const ID = sql.placeholder("id");

// These run for every fix, or again after every write.
const openRow = builtOnce((db) => db.select().from(missions).where(isOpen));
const openSummary = builtOnce((db) => selectSummaries(db).where(isOpen));
const summaryOf = builtOnce((db) => selectSummaries(db).where(eq(missions.id, ID)));
const pausesOf = builtOnce((db) =>
  db
    .select({ startAt: pauses.startAt, endAt: pauses.endAt })
    .from(pauses)
    .where(eq(pauses.missionId, ID))
    .orderBy(pauses.startAt),
);
const stopsOf = builtOnce((db) => db.select().from(stops).where(eq(stops.missionId, ID)).orderBy(stops.seq));
const foundOf = builtOnce((db) => {
  const { missionId, ...columns } = getTableColumns(foundStops);
  return db.select(columns).from(foundStops).where(eq(missionId, ID)).orderBy(foundStops.startAt);
});
const notesOf = builtOnce((db) =>
  db.select().from(activityNotes).where(eq(activityNotes.missionId, ID)).orderBy(activityNotes.writtenAt),
);
const moneyOf = builtOnce((db) =>
  selectNamedTransactions(db).where(eq(transactions.missionId, ID)).orderBy(transactions.createdAt),
);

export async function findOpenMission(db: Db): Promise<Mission | null> {
  return (await openRow(db).get()) ?? null;
}

export async function requireMission(db: Db, id: string): Promise<MissionSummary> {
  const mission = await summaryOf(db).get({ id });
  if (!mission) throw new RuleError("That mission no longer exists.");
  return mission;
}

export async function requireVehicle(db: Db, id: string): Promise<Vehicle> {
  const vehicle = await db.select().from(vehicles).where(eq(vehicles.id, id)).get();
  if (!vehicle) throw new RuleError("That vehicle no longer exists.", "vehicleId");
  return vehicle;
}

export const listPauses = (db: Db, id: string): Promise<Pause[]> => pausesOf(db).all({ id });
export const listStops = (db: Db, id: string): Promise<Stop[]> => stopsOf(db).all({ id });
export const listFoundStops = (db: Db, id: string): Promise<FoundStop[]> => foundOf(db).all({ id });

async function inDetail(db: Db, mission: MissionSummary | undefined): Promise<MissionDetail | null> {
  if (!mission) return null;
  const { id } = mission;
  return {
    ...mission,
    pauses: await listPauses(db, id),
    stops: await listStops(db, id),
    foundStops: await listFoundStops(db, id),
    activityNotes: await notesOf(db).all({ id }),
    transactions: await moneyOf(db).all({ id }),
  };
}

export const newestFirst = [desc(missions.startAt), desc(missions.id)];

const selectFinished = (db: Db, where?: SQL) =>
  selectSummaries(db)
    .where(and(isCompleted, where))
    .orderBy(...newestFirst)
    .limit(sql.placeholder("limit"));
const firstPage = builtOnce((db) => selectFinished(db));
const laterPage = builtOnce((db) =>
  selectFinished(db, sql`(${missions.startAt}, ${missions.id}) < (${sql.placeholder("startAt")}, ${ID})`),
);

export const latestFinished = (db: Db, limit: number): Promise<MissionSummary[]> =>
  firstPage(db).all({ limit });

/** Finished missions, newest first. Paging by key keeps a page as cheap in year five as on day one. */
async function history(
  db: Db,
  after?: HistoryCursor,
  limit = HISTORY_PAGE_SIZE,
): Promise<Earned<MissionSummary>[]> {
  return withEarnings(db, await (after ? laterPage(db).all({ ...after, limit }) : latestFinished(db, limit)));
}

/** Missions of these days, the open one included, newest first. */
function onDays(db: Db, { from, to }: DayRange): Promise<MissionSummary[]> {
  return selectSummaries(db)
    .where(between(missions.day, from, to))
    .orderBy(desc(missions.day), ...newestFirst);
}

/** Another mission that shares time with the span; its hours would count twice. */
async function overlapping(db: Db, span: Span, exceptId: string): Promise<MissionSummary | null> {
  const stillRunning = gt(sql`coalesce(${missions.endAt}, ${span.endAt})`, span.startAt);
  const found = await selectSummaries(db)
    .where(and(lt(missions.startAt, span.endAt), stillRunning, ne(missions.id, exceptId)))
    .orderBy(...newestFirst)
    .limit(1)
    .get();
  return found ?? null;
}

export const missionReads = {
  open: async (db: Db) => inDetail(db, await openSummary(db).get()),
  openRow: findOpenMission,
  detail: async (db: Db, id: string) => inDetail(db, await summaryOf(db).get({ id })),
  history,
  onDays,
  overlapping,
  readingsAround,
};
