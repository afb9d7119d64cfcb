// When a running mission really ended, for the driver who forgot to end it.
import { HOUR_MS, MINUTE_MS } from "./calendar";
import { LONGEST_DAY_MS } from "./doubts";
import { workedMs } from "./mission";
import { dayOn } from "./missionClock";
import type { MissionDetail } from "./records";
import type { RoutePoint } from "./route/fix";
import { GAP_MS } from "./route/gaps";
import { haversineM } from "./route/geometry";
import { MIN_STEP_M } from "./route/measure";
import { timelineOf } from "./timeline";

/** Idle for this long, and through this hour of the night, the driver was probably asleep. */
const ASLEEP = { idleMs: 4 * HOUR_MS, atMs: 4 * HOUR_MS };
/** Money, notes and pauses this recent may be the tidying up of yesterday's mission. */
const CATCHING_UP_MS = HOUR_MS;

function lastMoveAt(points: readonly RoutePoint[]): number {
  const lastMove = points.findLast((point, index) => {
    const before = points[index - 1];
    // Opening the app somewhere else, hours later, is no drive.
    return before && point.t - before.t <= GAP_MS && haversineM(before, point) >= MIN_STEP_M;
  });
  return lastMove?.t ?? -Infinity;
}

/** When the driver last logged anything, took a break or drove, rounded up to the minute: a likely end. */
function lastActivityAt(mission: MissionDetail, movedAt: number, now: number): number {
  const times = timelineOf(mission).map((entry) =>
    entry.type === "pause" ? (entry.pause.endAt ?? entry.at) : entry.at,
  );
  const latest = Math.max(mission.startAt, movedAt, ...times);
  return Math.min(Math.ceil(latest / MINUTE_MS) * MINUTE_MS, Math.max(now, mission.startAt));
}

export function likelyEnd(
  mission: MissionDetail,
  points: readonly RoutePoint[],
  now: number,
): { at: number; isForgotten: boolean } {
  const workedSince = (startAt: number) => workedMs({ startAt, endAt: now }, mission.pauses);
  const nightOf = (instant: number) => dayOn(mission, instant - ASLEEP.atMs);
  const earlier = {
    ...mission,
    pauses: mission.pauses.filter(({ startAt }) => startAt < now - CATCHING_UP_MS),
    transactions: mission.transactions.filter(({ createdAt }) => createdAt < now - CATCHING_UP_MS),
    activityNotes: mission.activityNotes.filter(({ writtenAt }) => writtenAt < now - CATCHING_UP_MS),
  };
  const movedAt = lastMoveAt(points);
  const idleSince = lastActivityAt(earlier, movedAt, now);
  // With no activity at all, it may be a night shift on which nothing is logged.
  const wasActive = idleSince - mission.startAt >= MINUTE_MS;
  if (wasActive && workedSince(idleSince) > ASLEEP.idleMs && nightOf(idleSince) !== nightOf(now))
    return { at: idleSince, isForgotten: true };
  return {
    at: lastActivityAt(mission, movedAt, now),
    isForgotten: workedSince(mission.startAt) > LONGEST_DAY_MS,
  };
}
