import { eq } from "drizzle-orm";
import type { DayRange } from "@/domain/calendar";
import type { Earned } from "@/domain/earned/model";
import { RuleError } from "@/domain/errors";
import type { Span } from "@/domain/mission";
import type { Places } from "@/domain/places";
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
import { type MoreColumns, selectRows, selectWith } from "../bulkRows";
import type { Db, SqlValue } from "../connection";
import { activityNotes, foundStops, IS_OPEN, missions, pauses, stops, vehicles } from "../schema";
import { NEWEST_FIRST } from "./clauses";
import { withEarnings } from "./earned";
import { readingsAround } from "./odometer";
import { withPlaces } from "./places";
import { selectNamedTransactions } from "./transactions";

export const HISTORY_PAGE_SIZE = 20;

export type HistoryCursor = Pick<Mission, "startAt" | "id">;

const linkedSum = (kind: MoneyKind) =>
  `(select coalesce(sum(amount_cents), 0) from transactions where mission_id = missions.id and kind = '${kind}')`;

// Each is written so that an index alone answers it.
const countStops = (condition = "") =>
  `(select count(*) from stops where mission_id = missions.id ${condition})`;
const NOT_DONE = "and stops.status <> 'done'";

const SUMMARY: MoreColumns<MissionSummary, typeof missions> = {
  clientName: "clients.name",
  // A deleted client keeps its row, and a backup keeps the rows' order.
  clientNumber: "clients.rowid",
  vehicleName: "vehicles.name",
  vehicleKind: "vehicles.kind",
  odometerUnit: "vehicles.unit",
  incomeCents: linkedSum("income"),
  expenseCents: linkedSum("expense"),
  stopCount: countStops(),
  doneStopCount: `${countStops()} - ${countStops(NOT_DONE)}`,
  failedStopCount: countStops(`${NOT_DONE} and stops.status = 'failed'`),
};
const PARTIES = "join clients on clients.id = client_id join vehicles on vehicles.id = vehicle_id";

export const selectSummaries = (db: Db, clause: string, params: SqlValue[] = []): Promise<MissionSummary[]> =>
  selectWith(db, missions, SUMMARY, `${PARTIES} ${clause}`, params);

const findSummary = async (db: Db, id: string) =>
  (await selectSummaries(db, "where missions.id = ?", [id]))[0];

export async function findOpenMission(db: Db): Promise<Mission | null> {
  return (await selectRows(db, missions, `where ${IS_OPEN}`))[0] ?? null;
}

export async function requireMission(db: Db, id: string): Promise<MissionSummary> {
  const mission = await findSummary(db, id);
  if (!mission) throw new RuleError("That mission no longer exists.");
  return mission;
}

export async function requireVehicle(db: Db, id: string): Promise<Vehicle> {
  const vehicle = await db.select().from(vehicles).where(eq(vehicles.id, id)).get();
  if (!vehicle) throw new RuleError("That vehicle no longer exists.", "vehicleId");
  return vehicle;
}

const ownedInOrder = (column: string) => `where mission_id = ? order by ${column}`;
const withoutOwner = <Row extends { missionId: string }>({ missionId, ...row }: Row) => row;

export const listPauses = async (db: Db, id: string): Promise<Pause[]> =>
  (await selectRows(db, pauses, ownedInOrder("start_at"), [id])).map(withoutOwner);
export const listStops = (db: Db, id: string): Promise<Stop[]> =>
  selectRows(db, stops, ownedInOrder("seq"), [id]);
export const listFoundStops = async (db: Db, id: string): Promise<FoundStop[]> =>
  (await selectRows(db, foundStops, ownedInOrder("start_at"), [id])).map(withoutOwner);

async function inDetail(db: Db, mission: MissionSummary | undefined): Promise<MissionDetail | null> {
  if (!mission) return null;
  const { id } = mission;
  return {
    ...mission,
    pauses: await listPauses(db, id),
    stops: await listStops(db, id),
    foundStops: await listFoundStops(db, id),
    activityNotes: await selectRows(db, activityNotes, ownedInOrder("written_at"), [id]),
    transactions: await selectNamedTransactions(db, ownedInOrder("created_at"), [id]),
  };
}

const detail = async (db: Db, id: string) => inDetail(db, await findSummary(db, id));

/** All that a mission's own page shows but its route, so that the page is drawn once. */
async function inFull(db: Db, id: string): Promise<Earned<MissionDetail & Places> | null> {
  const mission = await detail(db, id);
  return (await withEarnings(db, await withPlaces(db, mission ? [mission] : [])))[0] ?? null;
}

export function latestFinished(db: Db, limit: number, after?: HistoryCursor): Promise<MissionSummary[]> {
  const older = after ? "and (start_at, missions.id) < (?, ?)" : "";
  const cursor = after ? [after.startAt, after.id] : [];
  return selectSummaries(db, `where status = 'completed' ${older} order by ${NEWEST_FIRST} limit ?`, [
    ...cursor,
    limit,
  ]);
}

/** Finished missions, newest first. Paging by key keeps a page as cheap in year five as on day one. */
async function history(
  db: Db,
  after?: HistoryCursor,
  limit = HISTORY_PAGE_SIZE,
): Promise<Earned<MissionSummary>[]> {
  return withEarnings(db, await latestFinished(db, limit, after));
}

/** Missions of these days, the open one included, newest first. */
function onDays(db: Db, { from, to }: DayRange): Promise<MissionSummary[]> {
  return selectSummaries(db, `where day between ? and ? order by day desc, ${NEWEST_FIRST}`, [from, to]);
}

/** Another mission that shares time with the span; its hours would count twice. */
async function overlapping(db: Db, span: Span, exceptId: string): Promise<MissionSummary | null> {
  const [found] = await selectSummaries(
    db,
    `where start_at < ? and coalesce(end_at, ?) > ? and missions.id <> ? order by ${NEWEST_FIRST} limit 1`,
    [span.endAt, span.endAt, span.startAt, exceptId],
  );
  return found ?? null;
}

export const missionReads = {
  open: async (db: Db) => inDetail(db, (await selectSummaries(db, `where ${IS_OPEN}`))[0]),
  openRow: findOpenMission,
  detail,
  inFull,
  history,
  onDays,
  overlapping,
  readingsAround,
};
