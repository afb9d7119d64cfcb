// A route in the making is stored in chunks of a minute or two. Each keeps its fixes and the tracker's state
// after them, so a new fix replays one chunk, and a late one only those from its own time on.
import type { Span } from "../mission";
import { type Fix, type FoundStop, isDriving, type RoutePoint } from "./fix";
import { packPoints } from "./packing";
import { type Course, finishTracking, newTracker, track, type Tracker, trackerAfter } from "./tracker";

export const FIXES_PER_CHUNK = 64;
/** Marks a chunk that came from a backup: its points can't be made again, so it is never replayed. */
export const NO_FIXES = "[]";

export interface RouteChunk {
  lastFixAt: number;
  points: Uint8Array;
  trackerJson: string;
  fixesJson: string;
}

export type Checkpoint = Pick<RouteChunk, "lastFixAt" | "trackerJson">;

/** A damaged chunk costs its own minute or two of route, never the mission. */
export function unlessDamaged<Value>(read: () => Value): Value | undefined {
  try {
    return read();
  } catch {
    return undefined;
  }
}

export const readFixes = (json: string): Fix[] => unlessDamaged(() => [...(JSON.parse(json) as Fix[])]) ?? [];

function readTracker(json: string): Tracker {
  // Version 1 judged no stretches, and so marked no fix as moving.
  const tracker = { ...newTracker(), ...(JSON.parse(json) as Partial<Tracker>) };
  for (const fix of tracker.sampling.passed) fix.isMoving ??= isDriving(fix);
  return tracker;
}

export const trackerAt = (checkpoint: Checkpoint | undefined): Tracker =>
  (checkpoint && unlessDamaged(() => readTracker(checkpoint.trackerJson))) ?? newTracker();

/** Each time once, the last given for it. */
export function inOrderAfter(checkpoint: Checkpoint | undefined, fixes: readonly Fix[]): Fix[] {
  return [...new Map(fixes.map((fix) => [fix.t, fix])).values()]
    .filter((fix) => fix.t > (checkpoint?.lastFixAt ?? 0))
    .sort((one, other) => one.t - other.t);
}

export interface Retracked {
  chunks: RouteChunk[];
  /** These take the place of the stops found from that time on. The last may still be under way. */
  foundStops: FoundStop[];
  foundFrom: number;
}

/** What follows the checkpoint, from the fixes of the chunks that did and the fixes that have arrived. */
export function trackChunks(
  checkpoint: Checkpoint | undefined,
  reopened: readonly string[],
  arrived: readonly Fix[],
  course: Course,
): Retracked {
  const fixes = inOrderAfter(checkpoint, [...arrived, ...reopened.flatMap(readFixes)]);
  const tracker = trackerAt(checkpoint);
  const { stretches, vetting } = tracker;
  const foundFrom =
    (stretches.stay?.place ?? vetting.trusted ?? vetting.doubted[0]?.[0])?.t ?? checkpoint?.lastFixAt ?? 0;
  const foundStops: FoundStop[] = [];
  const chunks = Array.from({ length: Math.ceil(fixes.length / FIXES_PER_CHUNK) }, (_, index) => {
    const own = fixes.slice(index * FIXES_PER_CHUNK, (index + 1) * FIXES_PER_CHUNK);
    const tracked = track(tracker, own, course);
    foundStops.push(...tracked.foundStops);
    return {
      lastFixAt: own.at(-1)?.t ?? 0,
      points: packPoints(tracked.points),
      trackerJson: JSON.stringify(tracker),
      fixesJson: JSON.stringify(own),
    };
  });
  foundStops.push(...finishTracking(tracker, course).foundStops);
  return { chunks, foundStops, foundFrom };
}

export function importedChunk(points: readonly RoutePoint[], spans: readonly Span[]): RouteChunk {
  const trackerJson = JSON.stringify(trackerAfter(points, spans));
  return { lastFixAt: points.at(-1)?.t ?? 0, points: packPoints(points), trackerJson, fixesJson: NO_FIXES };
}
