import { eq } from "drizzle-orm";
import { checked, RULES } from "@/domain/recordRules";
import type { Coordinates, Stop, StopStatus } from "@/domain/records";
import { defaultStopLabel } from "@/domain/timeline";
import { insertRows } from "../bulkRows";
import type { Db } from "../connection";
import { stops } from "../schema";
import { listStops, requireMission } from "./missionReads";
import { missionNow } from "./routeRecording";
import { remeasureStops } from "./routes";

export type StopInput = Pick<Stop, "id" | "missionId" | "label" | "note" | "status" | "arrivedAt"> &
  Partial<Pick<Stop, "reason">>;

const findStop = (db: Db, id: string) => db.select().from(stops).where(eq(stops.id, id)).get();

async function change(db: Db, id: string, values: Partial<Stop>): Promise<void> {
  await db.update(stops).set(checked(RULES.stop, values)).where(eq(stops.id, id));
}

/** A correction after the mission has ended keeps the time and place of the marking that it corrects. */
async function markStop(db: Db, id: string, status: StopStatus, now = Date.now()): Promise<void> {
  const stop = await findStop(db, id);
  if (!stop || stop.status === status) return;
  const isRunning = (await requireMission(db, stop.missionId)).endAt === null;
  const markedAt = status === "pending" ? null : await missionNow(db, now);
  const marking = isRunning && { markedAt, markedLat: null, markedLng: null };
  await change(db, id, { status, reason: null, ...marking });
}

/** Adds a stop at the end of the mission's list, or changes the one with that id. `arrivedAt` is the time now. */
async function saveStop(db: Db, { arrivedAt: now, status, reason, ...input }: StopInput): Promise<void> {
  const { id, missionId, label, note } = checked(RULES.stop, input);
  if (!(await findStop(db, id))) {
    const [[last] = []] = await db.rows("select max(seq) from stops where mission_id = ?", [missionId]);
    const added = { seq: Number(last) + 1, arrivedAt: await missionNow(db, now), status: "pending" } as const;
    await db.insert(stops).values({ id, missionId, label, ...added });
  }
  await markStop(db, id, status, now);
  await change(db, id, { label, note, ...(status === "failed" && reason !== undefined && { reason }) });
}

async function locateStop(db: Db, id: string, { lat, lng }: Coordinates): Promise<void> {
  await change(db, id, { lat, lng });
}

/** Stores the mission's stops in this order. Labels that are just their numbers follow the numbers. */
async function storeInOrder(db: Db, missionId: string, ordered: readonly Stop[]): Promise<void> {
  const numbered = ordered.map((stop, index) => {
    const seq = index + 1;
    return {
      ...stop,
      seq,
      label: stop.label === defaultStopLabel(stop.seq) ? defaultStopLabel(seq) : stop.label,
    };
  });
  await db.delete(stops).where(eq(stops.missionId, missionId));
  await insertRows(db, stops, numbered);
  await remeasureStops(db, missionId);
}

async function removeStop(db: Db, id: string): Promise<void> {
  const missionId = (await findStop(db, id))?.missionId;
  if (missionId === undefined) return;
  await storeInOrder(
    db,
    missionId,
    (await listStops(db, missionId)).filter((stop) => stop.id !== id),
  );
}

export const stopWrites = { saveStop, markStop, locateStop, removeStop };
