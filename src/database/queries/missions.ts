import { and, eq, isNull } from "drizzle-orm";
import { dayAt } from "@/domain/calendar";
import { RuleError } from "@/domain/errors";
import { checkReadings, checkTimes, missionTotals, type Span, workingSpans } from "@/domain/mission";
import { clockBetween } from "@/domain/missionClock";
import type { Mission, MissionChoices, Pause } from "@/domain/records";
import type { Db } from "../connection";
import { missions, pauses, transactions } from "../schema";
import { clientQueries } from "./clients";
import { findOpenMission, listPauses, missionReads, newestFirst, requireMission } from "./missionReads";
import { sealRoute } from "./routes";
import { saveTransaction, type TransactionInput } from "./transactions";
import { refreshLastOdometer, vehicleQueries } from "./vehicles";

type Parties = "id" | "clientId" | "vehicleId";

export type MissionStart = Pick<
  Mission,
  Parties | "startAt" | "startOdometer" | "startLabel" | "startLat" | "startLng" | "notes"
>;

export interface MissionEnd extends Pick<Mission, "id" | "endOdometer" | "endLabel" | "endLat" | "endLng"> {
  now: number;
  /** Null ends it now. */
  endAt: number | null;
  income?: TransactionInput;
}

export type FinishedMission = Span &
  Pick<Mission, Parties | "startOdometer" | "endOdometer" | "startLabel" | "endLabel" | "notes">;

/** What a mission form offers, with the last mission's client and vehicle preselected. */
async function choices(db: Db): Promise<MissionChoices> {
  const clients = await clientQueries.reads.list(db);
  const vehicles = (await vehicleQueries.reads.list(db)).filter(({ archived }) => !archived);
  const last = await db
    .select({ clientId: missions.clientId, vehicleId: missions.vehicleId })
    .from(missions)
    .orderBy(...newestFirst)
    .limit(1)
    .get();
  const preselect = (records: readonly { id: string }[], lastId?: string) =>
    (records.find(({ id }) => id === lastId) ?? records[0])?.id ?? "";
  return {
    clients,
    vehicles,
    clientId: preselect(clients, last?.clientId),
    vehicleId: preselect(vehicles, last?.vehicleId),
  };
}

/** `now`, but never before what the mission has already recorded: the phone's clock can be set back. */
function notBefore(now: number, mission: Mission, known: readonly Pause[]): number {
  const last = known.at(-1);
  return Math.max(now, mission.startAt, last?.endAt ?? last?.startAt ?? 0);
}

function begun(startAt: number) {
  return { startAt, day: dayAt(startAt), ...clockBetween(startAt, startAt) };
}

async function start(db: Db, input: MissionStart): Promise<void> {
  const open = await findOpenMission(db);
  if (open?.id === input.id) return;
  if (open) throw new RuleError("A mission is already running. End it before you start another.");
  if (input.startLabel === null && input.startLat === null) {
    throw new RuleError("Use your current location or type where you are starting.", "startLabel");
  }
  await db.insert(missions).values({ ...input, ...begun(input.startAt), status: "active" });
}

async function pause(db: Db, id: string, now: number): Promise<void> {
  const mission = await requireMission(db, id);
  if (mission.status !== "active") return;
  await db
    .insert(pauses)
    .values({ missionId: id, startAt: notBefore(now, mission, await listPauses(db, id)) });
  await db.update(missions).set({ status: "paused" }).where(eq(missions.id, id));
}

async function closePause(db: Db, mission: Mission, now: number): Promise<void> {
  const endAt = notBefore(now, mission, await listPauses(db, mission.id));
  await db
    .update(pauses)
    .set({ endAt })
    .where(and(eq(pauses.missionId, mission.id), isNull(pauses.endAt)));
}

async function resume(db: Db, id: string, now: number): Promise<void> {
  const mission = await requireMission(db, id);
  if (mission.status !== "paused") return;
  await closePause(db, mission, now);
  await db.update(missions).set({ status: "active" }).where(eq(missions.id, id));
}

/** Applies the change, and works out again every figure that follows from times, readings and route. */
async function complete(
  db: Db,
  before: Mission,
  change: Partial<Mission> & Pick<Span, "endAt">,
): Promise<void> {
  const changed = { ...before, ...change };
  checkReadings(changed);
  const { id, startAt, endAt } = changed;
  const known = await listPauses(db, id);
  const retimed = startAt !== before.startAt || endAt !== before.endAt;
  // A start moved to another season takes that season's offset; a small correction keeps the stored one.
  const utcOffsetMin = before.utcOffsetMin + clockBetween(before.startAt, startAt).clockShiftMin;
  const timed = retimed && {
    day: dayAt(startAt, utcOffsetMin),
    ...clockBetween(startAt, endAt, utcOffsetMin),
    ...(await sealRoute(db, id, workingSpans(changed, known))),
  };
  const vehicle = (await vehicleQueries.reads.list(db)).find((listed) => listed.id === changed.vehicleId);
  if (!vehicle) throw new RuleError("That vehicle no longer exists.", "vehicleId");
  const totals = missionTotals({ ...changed, ...timed }, known, vehicle.unit);
  await db
    .update(missions)
    .set({ ...change, ...timed, ...totals, status: "completed" })
    .where(eq(missions.id, id));
  for (const vehicleId of new Set([before.vehicleId, changed.vehicleId]))
    await refreshLastOdometer(db, vehicleId);
}

async function end(db: Db, { now, endAt, income, ...change }: MissionEnd): Promise<void> {
  const mission = await requireMission(db, change.id);
  if (mission.status === "completed") return;
  if (endAt !== null) checkTimes({ startAt: mission.startAt, endAt }, now);
  const latest = notBefore(now, mission, await listPauses(db, mission.id));
  await closePause(db, mission, latest);
  await complete(db, mission, { ...change, endAt: endAt ?? latest });
  if (income) await saveTransaction(db, income);
}

/** Corrects a finished mission, or adds one that was never recorded. */
async function saveFinished(db: Db, input: FinishedMission, now: number): Promise<void> {
  const stored = await db.select().from(missions).where(eq(missions.id, input.id)).get();
  if (stored && stored.status !== "completed") throw new RuleError("End this mission before you edit it.");
  checkTimes(input, Math.max(now, stored?.endAt ?? now));
  checkReadings(input);
  const before =
    stored ??
    (await db
      .insert(missions)
      .values({
        ...input,
        ...begun(input.startAt),
        endAt: input.startAt,
        status: "completed",
        enteredLater: true,
      })
      .returning()
      .get());
  await complete(db, before, input);
}

/** Stops, pauses, notes and the route go with the mission. */
async function remove(db: Db, id: string, money: "delete" | "unlink"): Promise<void> {
  const mission = await requireMission(db, id);
  if (money === "delete") await db.delete(transactions).where(eq(transactions.missionId, id));
  await db.delete(missions).where(eq(missions.id, id));
  await refreshLastOdometer(db, mission.vehicleId);
}

export const missionQueries = {
  reads: { ...missionReads, choices },
  writes: { start, pause, resume, end, saveFinished, remove },
};
