// The open mission's route. Plain SQL, since this runs every second or two for hours.
import { workingSpans } from "@/domain/mission";
import type { Coordinates } from "@/domain/records";
import {
  type Checkpoint,
  inOrderAfter,
  NO_FIXES,
  readFixes,
  trackChunks,
  trackerAt,
  unlessDamaged,
} from "@/domain/route/chunks";
import {
  type Batch,
  type ClockFaults,
  type Clocks,
  missionTime,
  newClocks,
  releaseHeld,
  timeFixes,
} from "@/domain/route/clocks";
import { type Fix, type RawFix, type RoutePoint, usableFixes } from "@/domain/route/fix";
import type { Outage, OutageCause } from "@/domain/route/gaps";
import { unpackPoints } from "@/domain/route/packing";
import { type Course, finishTracking, spanAt, track } from "@/domain/route/tracker";
import { insertRows } from "../bulkRows";
import type { Db } from "../connection";
import { foundStops, IS_OPEN, routeChunks } from "../schema";
import { listPauses } from "./missionReads";

/** Ten minutes of batches: a day of them is taken in steps, between which the screen can read. */
const BATCHES_PER_STEP = 30;
const ALL = -1;
/** Longer than the tracker holds a fix in doubt. */
const OUTAGES_NEEDED_MS = 20 * 60_000;

export interface RouteProgress {
  missionId: string;
  distanceM: number;
  /** By the phone's clock, as it reads now. */
  lastFixAt: number | null;
  /** Where that fix was, unless it is in doubt. */
  position: Coordinates | null;
  /** How far the phone's clock has been set back during the mission. */
  setBackMs: number;
  /** When the latest found stop ended, or was last seen to go on. */
  foundUntil: number | null;
}

export interface Recording {
  missionId: string;
  startAt: number;
  isActive: boolean;
  isOnFoot: boolean;
  clocks: Clocks;
  hasWaiting: boolean;
}

export async function findRecording(db: Db): Promise<Recording | undefined> {
  const [row] = await db.rows(
    `select missions.id, start_at, status, kind, (select clocks_json from route_clocks where mission_id = missions.id),
     exists (select 1 from waiting_batches) from missions join vehicles on vehicles.id = vehicle_id
     where ${IS_OPEN}`,
  );
  if (!row) return undefined;
  const [missionId, startAt, status, kind, json, hasWaiting] = row as [string, number, ...unknown[]];
  const clocks = { ...newClocks(), ...unlessDamaged(() => JSON.parse(String(json)) as Partial<Clocks>) };
  const flags = { isActive: status === "active", isOnFoot: kind === "foot", hasWaiting: hasWaiting === 1 };
  return { missionId, startAt, clocks, ...flags };
}

export async function listOutages(db: Db, missionId: string, since = 0): Promise<Outage[]> {
  const rows = await db.rows(
    "select start_at, end_at, cause from outages where mission_id = ? and coalesce(end_at, ?) >= ? order by start_at",
    [missionId, since, since],
  );
  return (rows as [number, number | null, OutageCause][]).map(([startAt, endAt, cause]) => ({
    startAt,
    endAt,
    cause,
  }));
}

export async function endOutage(db: Db, missionId: string, endAt: number): Promise<void> {
  await db.rows("update outages set end_at = max(start_at, ?) where mission_id = ? and end_at is null", [
    endAt,
    missionId,
  ]);
}

async function lastCheckpoint(db: Db, missionId: string): Promise<Checkpoint | undefined> {
  const [row] = await db.rows(
    "select last_fix_at, tracker_json from route_chunks where mission_id = ? order by last_fix_at desc limit 1",
    [missionId],
  );
  return row && { lastFixAt: row[0] as number, trackerJson: row[1] as string };
}

/** What the tracker needs to go on from the checkpoint. */
async function courseAfter(db: Db, recording: Recording, checkpoint?: Checkpoint): Promise<Course> {
  const { missionId, startAt, isOnFoot } = recording;
  const spans = workingSpans({ startAt, endAt: Infinity }, await listPauses(db, missionId));
  const outages = await listOutages(db, missionId, (checkpoint?.lastFixAt ?? 0) - OUTAGES_NEEDED_MS);
  return { spans, outages, isOnFoot };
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

async function addToRoute(
  db: Db,
  recording: Recording,
  timed: readonly Fix[],
  from = Infinity,
): Promise<void> {
  const { missionId } = recording;
  const earliest = timed.reduce((t, fix) => Math.min(t, fix.t), from);
  const reopened = await reopenChunks(db, missionId, earliest);
  const checkpoint = await lastCheckpoint(db, missionId);
  const course = await courseAfter(db, recording, checkpoint);
  const arrived = timed.filter(({ t }) => spanAt(course.spans, t));
  const tracked = trackChunks(checkpoint, reopened, arrived, course);
  const owned = <Row>(rows: Row[]) => rows.map((row) => ({ ...row, missionId }));
  await insertRows(db, routeChunks, owned(tracked.chunks));
  await db.rows("delete from found_stops where mission_id = ? and start_at >= ? and end_at > start_at", [
    missionId,
    tracked.foundFrom,
  ]);
  await insertRows(db, foundStops, owned(tracked.foundStops));
  // Location that was switched off can come back with no screen there to see it.
  const outage = course.outages.at(-1);
  if (outage?.endAt === null && outage.cause !== "away" && earliest > outage.startAt)
    await endOutage(db, missionId, earliest);
}

/** Works a running mission's route out again, after its start, its pauses or its vehicle were corrected. */
export async function retrack(db: Db, missionId: string): Promise<void> {
  const recording = await findRecording(db);
  if (recording?.missionId === missionId) await addToRoute(db, recording, [], 0);
}

async function waitingBatches(db: Db, { hasWaiting }: Recording, limit: number): Promise<Batch[]> {
  if (!hasWaiting) return [];
  const rows = await db.rows("select received_at, fixes_json from waiting_batches order by rowid limit ?", [
    limit,
  ]);
  return rows.map(([receivedAt, json]) => ({
    receivedAt: receivedAt as number,
    fixes: readFixes(json as string),
  }));
}

/** Moves the recording's clocks on. With `isFinal`, no later batch will settle a doubt. */
function timeBatches({ clocks, startAt }: Recording, batches: readonly Batch[], isFinal = false): Fix[] {
  const timed = batches.flatMap((batch) => timeFixes(clocks, batch, startAt));
  return isFinal ? timed.concat(releaseHeld(clocks, startAt)) : timed;
}

/** Takes the batches that were left waiting, then this one, into the route. */
async function fold(db: Db, recording: Recording, { batch, limit = ALL, isFinal }: Folding): Promise<void> {
  const waiting = await waitingBatches(db, recording, limit);
  const timed = timeBatches(recording, batch ? [...waiting, batch] : waiting, isFinal);
  if (timed.length > 0) await addToRoute(db, recording, timed);
  await db.rows("insert or replace into route_clocks (mission_id, clocks_json) values (?, ?)", [
    recording.missionId,
    JSON.stringify(recording.clocks),
  ]);
  if (waiting.length === 0) return;
  await db.rows(
    "delete from waiting_batches where rowid in (select rowid from waiting_batches order by rowid limit ?)",
    [limit],
  );
}

interface Folding {
  batch?: Batch;
  limit?: number;
  isFinal?: boolean;
}

async function progressOf(db: Db, recording: Recording): Promise<RouteProgress> {
  const {
    missionId,
    isOnFoot,
    clocks: { setBackMs },
  } = recording;
  const checkpoint = await lastCheckpoint(db, missionId);
  const tracker = trackerAt(checkpoint);
  const { trusted, doubted } = tracker.vetting;
  const position = trusted && doubted.length === 0 ? { lat: trusted.lat, lng: trusted.lng } : null;
  const outages = doubted.length > 0 ? await listOutages(db, missionId, trusted?.t) : [];
  finishTracking(tracker, { spans: [], outages, isOnFoot });
  const [[foundUntil] = []] = await db.rows(
    "select end_at from found_stops where mission_id = ? and end_at > start_at order by start_at desc limit 1",
    [missionId],
  );
  return {
    missionId,
    distanceM: tracker.meter.distanceM,
    lastFixAt: checkpoint ? checkpoint.lastFixAt - setBackMs : null,
    position,
    setBackMs,
    foundUntil: (foundUntil as number | undefined) ?? null,
  };
}

export async function routeProgress(db: Db): Promise<RouteProgress | null> {
  const recording = await findRecording(db);
  return recording ? progressOf(db, recording) : null;
}

/**
 * Adds a batch of fixes to the open mission, and returns null unless that is active. The route depends only on
 * the set of fixes, not on their order, their batches or how often each arrives.
 */
export async function recordFixes(
  db: Db,
  fixes: readonly RawFix[],
  receivedAt: number,
): Promise<RouteProgress | null> {
  const recording = await findRecording(db);
  if (!recording) return null;
  await fold(db, recording, { batch: { receivedAt, fixes: usableFixes(fixes) } });
  return recording.isActive ? progressOf(db, recording) : null;
}

/** Takes some of the waiting batches into the route. False if there were none. */
export async function foldWaiting(db: Db): Promise<boolean> {
  const recording = await findRecording(db);
  if (recording?.hasWaiting) await fold(db, recording, { limit: BATCHES_PER_STEP });
  return recording?.hasWaiting ?? false;
}

/** Takes in all that is waiting or in doubt, and returns the points. The recording's own rows go. */
export async function finishRecording(db: Db, missionId: string): Promise<RoutePoint[]> {
  const recording = await findRecording(db);
  if (recording?.missionId !== missionId) return [];
  await fold(db, recording, { isFinal: true });
  const points = await recordedPoints(db, missionId);
  for (const table of ["route_chunks", "route_clocks"])
    await db.rows(`delete from ${table} where mission_id = ?`, [missionId]);
  return points;
}

/** The open mission's points as they would stand if it ended now. It writes nothing. */
export async function recordedPoints(db: Db, missionId: string): Promise<RoutePoint[]> {
  const recording = await findRecording(db);
  if (recording?.missionId !== missionId) return [];
  const rows = await db.rows("select points from route_chunks where mission_id = ? order by last_fix_at", [
    missionId,
  ]);
  const stored = rows.map(([packed]) => unlessDamaged(() => unpackPoints(packed as Uint8Array)) ?? []);
  const checkpoint = await lastCheckpoint(db, missionId);
  const course = await courseAfter(db, recording, checkpoint);
  const unfolded = timeBatches(recording, await waitingBatches(db, recording, ALL), true);
  const tracker = trackerAt(checkpoint);
  const rest = track(tracker, inOrderAfter(checkpoint, unfolded), course);
  return ([] as RoutePoint[]).concat(...stored, finishTracking(tracker, course, rest).points);
}

export async function clockFaults(db: Db, now: number): Promise<ClockFaults> {
  const recording = await findRecording(db);
  if (!recording) return { setBackMs: 0, aheadMs: 0 };
  const { clocks, startAt } = recording;
  timeBatches(recording, await waitingBatches(db, recording, ALL));
  const setBackMs = Math.max(missionTime(clocks, now), startAt) - now;
  return { setBackMs, aheadMs: clocks.offsetMs - clocks.setBackMs };
}

/** The open mission's time when the phone's clock reads `now`: later, if that has been set back. */
export const missionNow = async (db: Db, now: number): Promise<number> =>
  now + (await clockFaults(db, now)).setBackMs;
