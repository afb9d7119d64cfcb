import type { Mission } from "../records";

export type Timed = Pick<Mission, "durationMs" | "pausedMs" | "movingMs" | "standingMs" | "atStopsMs">;

/** Together, a mission's time from start to end. */
export const TIME_USES = {
  driving: (mission: Timed) => mission.movingMs,
  atStops: (mission: Timed) => mission.atStopsMs,
  waiting: (mission: Timed) => mission.standingMs - mission.atStopsMs,
  paused: (mission: Timed) => mission.pausedMs,
  unrecorded: (mission: Timed) => mission.durationMs - mission.movingMs - mission.standingMs,
};

export type TimeUse = keyof typeof TIME_USES;
export const TIME_USE_NAMES = Object.keys(TIME_USES) as TimeUse[];

export const isTimeUse = (name: string): name is TimeUse => TIME_USE_NAMES.some((use) => use === name);
