// The open mission's route. Plain SQL, since this runs every second or two for hours.
import { MINUTE_MS } from "@/domain/calendar";
import { workingSpans } from "@/domain/mission";
import { type Fix, type RawFix, type RoutePoint, usableFix } from "@/domain/route/fix";
import { packPoints, unpackPoints } from "@/domain/route/packing";
import { finishTracking, newTracker, spanAt, track, type Tracker } from "@/domain/route/tracker";
import type { Db } from "../connection";
import { findOpenMission, listPauses } from "./missionReads";

const FIXES_PER_CHUNK = 64;
/** A fix carries satellite time, which can run a little ahead of the phone's clock. */
const CLOCK_SKEW_MS = 2 * MINUTE_MS;

export interface RouteProgress {
  missionId: string;
  distanceM: number;
  lastFixAt: number | null;
}

/** The tracker as it stood after the last chunk that ends before `t`. */
async function trackerBefore(db: Db, missionId: string, t = Number.MAX_SAFE_INTEGER) {
  const [row] = await db.rows(
    `select tracker_json, last_fix_at from route_chunks
     where mission_id = ? and last_fix_at < ? order by last_fix_at desc limit 1`,
    [missionId, t],
  );
  const [json, lastFixAt] = (row ?? []) as [string?, number?];
  return { tracker: json ? (JSON.parse(json) as Tracker) : newTracker(), lastFixAt: lastFixAt ?? null };
}

/**
 * Removes the chunks that a fix at `t` would change, the last one always, and returns their fixes.
 * An imported chunk has points but no fixes to make them from again, so it stays.
 */
async function reopenChunks(db: Db, missionId: string, t: number): Promise<Fix[]> {
  const rows = await db.rows(
    `delete from route_chunks where mission_id = ? and fixes_json <> '[]'
     and last_fix_at >= min(?, (select max(last_fix_at) from route_chunks where mission_id = ?))
     returning fixes_json`,
    [missionId, t, missionId],
  );
  return rows.flatMap(([json]) => JSON.parse(json as string) as Fix[]);
}

export async function routeProgress(db: Db, missionId: string): Promise<RouteProgress> {
  const { tracker, lastFixAt } = await trackerBefore(db, missionId);
  finishTracking(tracker);
  return { missionId, distanceM: tracker.meter.distanceM, lastFixAt };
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
  const spans = workingSpans({ ...mission, endAt: Infinity }, await listPauses(db, mission.id));
  const arrived = batch
    .flatMap((raw) => usableFix(raw) ?? [])
    .filter(({ t }) => t <= now + CLOCK_SKEW_MS && spanAt(spans, t));

  if (arrived.length > 0) {
    const earliest = arrived.reduce((t, fix) => Math.min(t, fix.t), Infinity);
    const known = await reopenChunks(db, mission.id, earliest);
    const { tracker, lastFixAt } = await trackerBefore(db, mission.id);
    const fixes = [...new Map([...arrived, ...known].map((fix) => [fix.t, fix])).values()]
      .filter((fix) => fix.t > (lastFixAt ?? 0))
      .sort((one, other) => one.t - other.t);
    for (let first = 0; first < fixes.length; first += FIXES_PER_CHUNK) {
      const chunk = fixes.slice(first, first + FIXES_PER_CHUNK);
      const points = packPoints(track(tracker, chunk, spans));
      await db.rows("insert into route_chunks values (?, ?, ?, ?, ?)", [
        mission.id,
        chunk.at(-1)?.t ?? null,
        points,
        JSON.stringify(tracker),
        JSON.stringify(chunk),
      ]);
    }
  }
  return mission.status === "active" ? routeProgress(db, mission.id) : null;
}

export async function recordedPoints(db: Db, missionId: string): Promise<RoutePoint[]> {
  const points: RoutePoint[] = [];
  const rows = await db.rows("select points from route_chunks where mission_id = ? order by last_fix_at", [
    missionId,
  ]);
  for (const [packed] of rows) unpackPoints(packed as Uint8Array, points);
  return points.concat(finishTracking((await trackerBefore(db, missionId)).tracker));
}
