import { and, eq, ne } from "drizzle-orm";
import { checked, RULES } from "@/domain/recordRules";
import type { Coordinates, Stop, StopStatus } from "@/domain/records";
import { firstTryAt, suggestedStops, UNMARKED } from "@/domain/stops";
import { defaultStopLabel } from "@/domain/timeline";
import { insertRows, insertWithDefaults, selectRows } from "../bulkRows";
import type { Db } from "../connection";
import { stops } from "../schema";
import { findOpenMission, listFoundStops, listStops, requireMission } from "./missionReads";
import { missionNow } from "./routeRecording";
import { remeasureStops } from "./routes";

export type StopInput = Pick<Stop, "id" | "missionId" | "label" | "note" | "status" | "arrivedAt"> &
  Partial<Pick<Stop, "reason">>;

const findStop = async (db: Db, id: string) => (await selectRows(db, stops, "where id = ?", [id]))[0];

async function change(db: Db, id: string, values: Partial<Stop>): Promise<void> {
  await db.update(stops).set(checked(RULES.stop, values)).where(eq(stops.id, id));
}

/**
 * A correction, whether from done to failed or after the mission, keeps the marking's time and place. A failed stop
 * that is done after all was tried again: at a new time, but at the same door, where it first arrived before.
 */
async function marking(
  db: Db,
  stop: Pick<Stop, "missionId" | "status"> & Partial<Stop>,
  status: StopStatus,
  markedAt: number,
): Promise<Partial<Stop>> {
  if (stop.status === status) return {};
  const marked = { status, reason: null };
  if ((await findOpenMission(db))?.id !== stop.missionId) return marked;
  if (status === "pending") return { ...marked, markedAt: null, markedLat: null, markedLng: null };
  if (stop.status === "done") return marked;
  const firstTry = stop.markedAt &&
    stop.markedLat && { arrivedAt: stop.markedAt, lat: stop.markedLat, lng: stop.markedLng };
  return { ...marked, ...(firstTry || null), markedAt };
}

async function markStop(db: Db, id: string, status: StopStatus, now = Date.now()): Promise<void> {
  const stop = await findStop(db, id);
  if (!stop || stop.status === status) return;
  await change(db, id, await marking(db, stop, status, await missionNow(db, now)));
}

/** Gives a stop back the marking that it had, with its time, place and reason. */
async function restoreMarking(db: Db, before: Stop): Promise<void> {
  const { id, status, reason, arrivedAt, lat, lng, markedAt, markedLat, markedLng } = before;
  await change(db, id, { status, reason, arrivedAt, lat, lng, markedAt, markedLat, markedLng });
}

/** Adds a stop at the end of the mission's list, or changes the one with that id. `arrivedAt` is the time now. */
async function saveStop(db: Db, { arrivedAt: now, status, reason, ...input }: StopInput): Promise<void> {
  const { id, missionId, label, note } = checked(RULES.stop, input);
  const known = await findStop(db, id);
  const at = await missionNow(db, now);
  const values = {
    ...(await marking(db, known ?? { missionId, status: "pending" }, status, at)),
    ...{ label, note, ...(status === "failed" && reason !== undefined && { reason }) },
  };
  if (known) return change(db, id, values);
  const [[last] = []] = await db.rows("select max(seq) from stops where mission_id = ?", [missionId]);
  const added = { id, missionId, seq: Number(last) + 1, arrivedAt: at, status };
  await insertWithDefaults(db, stops, [{ ...added, ...checked(RULES.stop, values) }]);
}

async function locateStop(db: Db, id: string, { lat, lng }: Coordinates): Promise<void> {
  await change(db, id, { lat, lng });
}

/** The position can come after the marking has been undone. */
async function locateMarking(db: Db, id: string, { lat, lng }: Coordinates): Promise<void> {
  await db
    .update(stops)
    .set(checked(RULES.stop, { markedLat: lat, markedLng: lng }))
    .where(and(eq(stops.id, id), ne(stops.status, "pending")));
}

async function clearPin(db: Db, id: string): Promise<void> {
  await change(db, id, { lat: null, lng: null, markedLat: null, markedLng: null });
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

// The mark lies in the middle, so that it holds if the stop is found again a little earlier or later.
const DROP_FOUND = `update found_stops set start_at = (start_at + end_at) / 2, end_at = (start_at + end_at) / 2
  where mission_id = ? and start_at = ?`;

/** Makes done stops of the found ones that began at these times, each in its place in the list, and marks the dropped. */
async function keepFoundStops(
  db: Db,
  missionId: string,
  kept: readonly { id: string; startAt: number }[],
  dropped: readonly number[] = [],
): Promise<void> {
  for (const startAt of dropped) await db.rows(DROP_FOUND, [missionId, startAt]);
  const [ordered, foundStops] = [await listStops(db, missionId), await listFoundStops(db, missionId)];
  const mission = await requireMission(db, missionId);
  const ids = new Map(kept.map(({ id, startAt }) => [startAt, id]));
  for (const { startAt, endAt, lat, lng } of suggestedStops({ ...mission, stops: ordered, foundStops })) {
    const id = ids.get(startAt);
    if (id === undefined) continue;
    const later = ordered.findIndex((stop) => firstTryAt(stop) > startAt);
    ordered.splice(later < 0 ? ordered.length : later, 0, {
      ...{ ...UNMARKED, id, missionId, seq: 0, label: defaultStopLabel(0), note: null, status: "done" },
      ...{ lat, lng, arrivedAt: startAt, spentMs: endAt - startAt, foundByGps: true },
    });
  }
  await storeInOrder(db, missionId, ordered);
}

export const stopWrites = {
  saveStop,
  markStop,
  restoreMarking,
  locateStop,
  locateMarking,
  clearPin,
  removeStop,
  keepFoundStops,
};
