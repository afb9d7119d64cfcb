import type { ActivityNote, MissionDetail, NamedTransaction, Pause, Stop } from "./records";

export type TimelineEntry = { id: string; at: number } & (
  | { type: "stop"; stop: Stop }
  | { type: "note"; note: ActivityNote }
  | { type: "money"; transaction: NamedTransaction }
  | { type: "pause"; pause: Pause }
);

/** Everything that happened on a mission, oldest first. */
export function timelineOf(mission: MissionDetail): TimelineEntry[] {
  const [startAt, endAt] = [mission.startAt, mission.endAt ?? Infinity];
  // Stops keep their order even if the phone's clock was set back between them.
  let latestStopAt = -Infinity;
  const entries: TimelineEntry[] = [
    ...mission.stops.map((stop) => {
      latestStopAt = Math.max(latestStopAt, stop.arrivedAt);
      return { type: "stop", id: stop.id, at: latestStopAt, stop } as const;
    }),
    ...mission.activityNotes.map(
      (note) => ({ type: "note", id: note.id, at: note.writtenAt, note }) as const,
    ),
    ...mission.transactions.map(
      (transaction) =>
        ({ type: "money", id: transaction.id, at: transaction.createdAt, transaction }) as const,
    ),
    ...mission.pauses
      .filter((pause) => pause.startAt < endAt && (pause.endAt ?? Infinity) > startAt)
      .map((pause, index) => {
        const within = {
          startAt: Math.max(pause.startAt, startAt),
          endAt: pause.endAt && Math.min(pause.endAt, endAt),
        };
        return { type: "pause", id: `pause ${index}`, at: within.startAt, pause: within } as const;
      }),
  ];
  return entries.sort((one, other) => one.at - other.at);
}
