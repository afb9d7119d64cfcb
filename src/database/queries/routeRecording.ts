// The open mission's route. Plain SQL, since this runs every second or two for hours.
import { MINUTE_MS } from "@/domain/calendar";
import { workingSpans } from "@/domain/mission";
import { type Checkpoint, NO_FIXES, trackChunks, trackerAt } from "@/domain/route/chunks";
import { type RawFix, type RoutePoint, usableFix } from "@/domain/route/fix";
import { unpackPoints } from "@/domain/route/packing";
import { finishTracking, spanAt } from "@/domain/route/tracker";
import { insertRows } from "../bulkRows";
import type { Db } from "../connection";
import { routeChunks } from "../schema";
import { findOpenMission, listPauses } from "./missionReads";

/** A fix carries satellite time, which can run a little ahead of the phone's clock. */
const CLOCK_SKEW_MS = 2 * MINUTE_MS;

export interface RouteProgress {
  missionId: string;
  distanceM: number;
  lastFixAt: number | null;
}

async function lastCheckpoint(db: Db, missionId: string): Promise<Checkpoint | undefined> {
  const [row] = await db.rows(
    "select last_fix_at, tracker_json from route_chunks where mission_id = ? order by last_fix_at desc limit 1",
    [missionId],
  );
  return row && { lastFixAt: row[0] as number, trackerJson: row[1] as string };
}

/** Removes the chunks that a fix at `t` would change, the last one always, and returns their fixes. */
async function reopenChunks(db: Db, missionId: string, t: number): Promise<string[]> {
  const rows = await db.rows(
    `delete from route_chunks where mission_id = ? and fixes_json <> ?
     and last_fix_at >= min(?, (select max(last_fix_at) from route_chunks where mission_id = ?))
     returning fixes_json`,
    [missionId, NO_FIXES, t, missionId],
  );
  return rows.map(([fixesJson]) => fixesJson as string);
}

export async function routeProgress(db: Db, missionId: string): Promise<RouteProgress> {
  const checkpoint = await lastCheckpoint(db, missionId);
  const tracker = trackerAt(checkpoint);
  finishTracking(tracker);
  return { missionId, distanceM: tracker.meter.distanceM, lastFixAt: checkpoint?.lastFixAt ?? null };
}

/**
 * Adds a batch of fixes to the open mission, and returns null unless that is active. The route depends only on
 * the set of fixes, not on their order, their batches or how often each arrives.
 */
export async function recordFixes(
  db: Db,
  batch: readonly RawFix[],
  now: number,
): Promise<RouteProgress | null> {
  const mission = await findOpenMission(db);
  if (!mission) return null;
  const missionId = mission.id;
  const spans = workingSpans({ startAt: mission.startAt, endAt: Infinity }, await listPauses(db, missionId));
  const arrived = batch
    .flatMap((raw) => usableFix(raw) ?? [])
    .filter(({ t }) => t <= now + CLOCK_SKEW_MS && spanAt(spans, t));
  if (arrived.length > 0) {
    const earliest = arrived.reduce((t, fix) => Math.min(t, fix.t), Infinity);
    const reopened = await reopenChunks(db, missionId, earliest);
    const chunks = trackChunks(await lastCheckpoint(db, missionId), reopened, arrived, spans);
    await insertRows(
      db,
      routeChunks,
      chunks.map((chunk) => ({ ...chunk, missionId })),
    );
  }
  return mission.status === "active" ? routeProgress(db, missionId) : null;
}

export async function recordedPoints(db: Db, missionId: string): Promise<RoutePoint[]> {
  const points: RoutePoint[] = [];
  const rows = await db.rows("select points from route_chunks where mission_id = ? order by last_fix_at", [
    missionId,
  ]);
  for (const [packed] of rows) unpackPoints(packed as Uint8Array, points);
  return points.concat(finishTracking(trackerAt(await lastCheckpoint(db, missionId))));
}
