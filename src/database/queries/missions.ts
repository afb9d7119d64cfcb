import { eq } from "drizzle-orm";
import { dayAt } from "@/domain/calendar";
import { RuleError } from "@/domain/errors";
import { checkReadings, checkTimes, hasOdometer, type Span } from "@/domain/mission";
import { clockBetween } from "@/domain/missionClock";
import { checked, RULES } from "@/domain/recordRules";
import type { Coordinates, Mission, MissionChoices } from "@/domain/records";
import { selectRows } from "../bulkRows";
import type { Db } from "../connection";
import { missions, transactions } from "../schema";
import { NEWEST_FIRST } from "./clauses";
import { clientQueries } from "./clients";
import { changeMission } from "./missionFigures";
import { findOpenMission, missionReads, requireMission, requireVehicle } from "./missionReads";
import { refreshLastOdometer } from "./odometer";
import { closePause, pauseWrites } from "./pauses";
import { missionNow, retrack } from "./routeRecording";
import { saveTransaction, type TransactionInput } from "./transactions";
import { vehicleQueries } from "./vehicles";

/** What can be corrected while a mission runs. */
export type MissionBeginning = Pick<
  Mission,
  "id" | "clientId" | "vehicleId" | "startAt" | "startOdometer" | "startLabel" | "notes"
>;

export type MissionStart = MissionBeginning & Pick<Mission, "startLat" | "startLng">;

type Ending = Pick<Mission, "id" | "endOdometer" | "endLabel"> & Partial<Pick<Mission, "typedDistanceM">>;

export interface MissionEnd extends Ending, Pick<Mission, "endLat" | "endLng"> {
  now: number;
  /** Null ends it now. */
  endAt: number | null;
  incomes?: readonly TransactionInput[];
}

export type FinishedMission = MissionBeginning & Ending & Span;

/** What a mission form offers, with the last mission's client and vehicle preselected. */
async function choices(db: Db): Promise<MissionChoices> {
  const clients = await clientQueries.reads.list(db);
  const vehicles = (await vehicleQueries.reads.list(db)).filter(({ archived }) => !archived);
  const [last] = await selectRows(db, missions, `order by ${NEWEST_FIRST} limit 1`);
  const preselect = (records: readonly { id: string }[], lastId?: string) =>
    (records.find(({ id }) => id === lastId) ?? records[0])?.id ?? "";
  return {
    clients,
    vehicles,
    clientId: preselect(clients, last?.clientId),
    vehicleId: preselect(vehicles, last?.vehicleId),
  };
}

/** A deleted client or an archived vehicle stays with the missions that have it, and gets no others. */
async function checkParties(db: Db, { clientId, vehicleId }: MissionBeginning, before?: Mission) {
  if (
    clientId !== before?.clientId &&
    !(await clientQueries.reads.list(db)).some(({ id }) => id === clientId)
  )
    throw new RuleError("That client has been deleted. Choose another.", "clientId");
  const vehicle = await requireVehicle(db, vehicleId);
  if (vehicle.archived && vehicleId !== before?.vehicleId)
    throw new RuleError("That vehicle is archived. Choose another.", "vehicleId");
  return vehicle;
}

async function checkBeginning(db: Db, mission: MissionStart, before?: Mission): Promise<void> {
  const { kind } = await checkParties(db, mission, before);
  if (hasOdometer(kind) && mission.startOdometer === null)
    throw new RuleError("Enter the odometer reading.", "startOdometer");
}

function checkStartPlace({ startLabel, startLat }: MissionStart): void {
  if (startLabel === null && startLat === null)
    throw new RuleError("Use your current location or type where you are starting.", "startLabel");
}

const begun = (startAt: number) => ({ startAt, day: dayAt(startAt), ...clockBetween(startAt, startAt) });

/** With `isLocating`, its place is on the way, and `locateStart` adds it. */
async function start(db: Db, input: MissionStart, { isLocating = false } = {}): Promise<void> {
  const mission = checked(RULES.mission, input);
  const open = await findOpenMission(db);
  if (open?.id === mission.id) return;
  if (open) throw new RuleError("A mission is already running. End it before you start another.");
  await checkBeginning(db, mission);
  if (!isLocating) checkStartPlace(mission);
  await db.insert(missions).values({ ...mission, ...begun(mission.startAt), status: "active" });
}

async function locateStart(db: Db, id: string, { lat, lng }: Coordinates): Promise<void> {
  await db
    .update(missions)
    .set(checked(RULES.mission, { startLat: lat, startLng: lng }))
    .where(eq(missions.id, id));
}

async function correctRunning(db: Db, input: MissionBeginning, now: number): Promise<void> {
  const change = checked(RULES.mission, input);
  const before = await requireMission(db, change.id);
  if (before.endAt !== null) throw new RuleError("This mission has ended.");
  checkTimes({ startAt: change.startAt, endAt: null }, Math.max(now, before.startAt));
  await checkBeginning(db, { ...before, ...change }, before);
  checkStartPlace({ ...before, ...change });
  await changeMission(db, before, change);
  if (change.startAt !== before.startAt || change.vehicleId !== before.vehicleId)
    await retrack(db, change.id);
}

async function end(db: Db, { now, endAt, incomes = [], ...input }: MissionEnd): Promise<void> {
  const change = checked(RULES.mission, input);
  const mission = await requireMission(db, change.id);
  if (mission.status === "completed") return;
  if (endAt !== null) checkTimes({ startAt: mission.startAt, endAt }, await missionNow(db, now));
  const latest = await closePause(db, mission, now);
  await changeMission(db, mission, { ...change, endAt: endAt ?? latest, status: "completed" });
  for (const income of incomes) await saveTransaction(db, income);
}

/** Corrects a finished mission, or adds one that was never recorded. */
async function saveFinished(db: Db, input: FinishedMission, now: number): Promise<void> {
  const change = checked(RULES.mission, input);
  const stored = await db.select().from(missions).where(eq(missions.id, change.id)).get();
  if (stored && stored.status !== "completed") throw new RuleError("End this mission before you edit it.");
  checkTimes(change, Math.max(now, stored?.endAt ?? now));
  checkReadings(change);
  await checkParties(db, change, stored);
  const entered = { ...change, ...begun(change.startAt), endAt: change.startAt, enteredLater: true };
  const before =
    stored ??
    (await db
      .insert(missions)
      .values({ ...entered, status: "completed" })
      .returning()
      .get());
  await changeMission(db, before, change);
}

/** Stops, pauses, notes and the route go with the mission, finished or not. */
async function remove(db: Db, id: string, money: "delete" | "unlink"): Promise<void> {
  const mission = await requireMission(db, id);
  if (money === "delete") await db.delete(transactions).where(eq(transactions.missionId, id));
  await db.delete(missions).where(eq(missions.id, id));
  await refreshLastOdometer(db, mission.vehicleId);
}

export const missionQueries = {
  reads: { ...missionReads, choices },
  writes: { ...pauseWrites, start, locateStart, correctRunning, end, saveFinished, remove },
};
