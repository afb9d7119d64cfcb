import type { ActivityNote, MissionDetail, NamedTransaction, Pause, Stop } from "./records";
import type { FoundStop } from "./route/fix";
import { foundStopKey, stopTime } from "./stops";

export const defaultStopLabel = (seq: number): string => `Stop ${seq}`;

export type TimelineEntry = { id: string; at: number } & (
  | { type: "stop"; stop: Stop }
  | { type: "found"; found: FoundStop }
  | { type: "note"; note: ActivityNote }
  | { type: "money"; transaction: NamedTransaction }
  | { type: "pause"; pause: ShownPause }
);

/** A pause cut to its mission's times. */
export interface ShownPause extends Pause {
  storedStartAt: number;
}

export function pausesWithin(mission: Pick<MissionDetail, "startAt" | "endAt" | "pauses">): ShownPause[] {
  const [startAt, endAt] = [mission.startAt, mission.endAt ?? Infinity];
  return mission.pauses
    .filter((pause) => pause.startAt < endAt && (pause.endAt ?? Infinity) > startAt)
    .map((pause) => ({
      storedStartAt: pause.startAt,
      startAt: Math.max(pause.startAt, startAt),
      endAt: pause.endAt === null ? null : Math.min(pause.endAt, endAt),
    }));
}

/** Everything that happened on a mission, oldest first. */
export function timelineOf(mission: MissionDetail, suggested: readonly FoundStop[] = []): TimelineEntry[] {
  // Stops keep their order, whenever each was marked.
  let latestStopAt = -Infinity;
  const entries: TimelineEntry[] = [
    ...mission.stops.map((stop) => {
      latestStopAt = Math.max(latestStopAt, stopTime(stop));
      return { type: "stop", id: stop.id, at: latestStopAt, stop } as const;
    }),
    ...suggested.map(
      (found) => ({ type: "found", id: foundStopKey(found), at: found.startAt, found }) as const,
    ),
    ...mission.activityNotes.map(
      (note) => ({ type: "note", id: note.id, at: note.writtenAt, note }) as const,
    ),
    ...mission.transactions.map(
      (transaction) =>
        ({ type: "money", id: transaction.id, at: transaction.createdAt, transaction }) as const,
    ),
    ...pausesWithin(mission).map(
      (pause, index) => ({ type: "pause", id: `pause ${index}`, at: pause.startAt, pause }) as const,
    ),
  ];
  return entries.sort((one, other) => one.at - other.at);
}
