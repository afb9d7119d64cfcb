// A route in the making is stored in chunks of a minute or two. Each keeps its fixes and the tracker's state
// after them, so a new fix replays one chunk, and a late one only those from its own time on.
import type { Span } from "../mission";
import type { Fix, RoutePoint } from "./fix";
import { packPoints } from "./packing";
import { newTracker, track, type Tracker, trackerAfter } from "./tracker";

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

export const trackerAt = (checkpoint: Checkpoint | undefined): Tracker =>
  checkpoint ? (JSON.parse(checkpoint.trackerJson) as Tracker) : newTracker();

/** The chunks that follow the checkpoint, from the fixes of those that did and the fixes that have arrived. */
export function trackChunks(
  checkpoint: Checkpoint | undefined,
  reopened: readonly string[],
  arrived: readonly Fix[],
  spans: readonly Span[],
): RouteChunk[] {
  const known = reopened.flatMap((fixesJson) => JSON.parse(fixesJson) as Fix[]);
  const fixes = [...new Map([...arrived, ...known].map((fix) => [fix.t, fix])).values()]
    .filter((fix) => fix.t > (checkpoint?.lastFixAt ?? 0))
    .sort((one, other) => one.t - other.t);
  const tracker = trackerAt(checkpoint);
  return Array.from({ length: Math.ceil(fixes.length / FIXES_PER_CHUNK) }, (_, index) => {
    const own = fixes.slice(index * FIXES_PER_CHUNK, (index + 1) * FIXES_PER_CHUNK);
    const points = packPoints(track(tracker, own, spans));
    return {
      lastFixAt: own.at(-1)?.t ?? 0,
      points,
      trackerJson: JSON.stringify(tracker),
      fixesJson: JSON.stringify(own),
    };
  });
}

export function importedChunk(points: readonly RoutePoint[], spans: readonly Span[]): RouteChunk {
  const trackerJson = JSON.stringify(trackerAfter(points, spans));
  return { lastFixAt: points.at(-1)?.t ?? 0, points: packPoints(points), trackerJson, fixesJson: NO_FIXES };
}
