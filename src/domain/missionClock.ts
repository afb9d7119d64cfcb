import { type Day, dayAt, MINUTE_MS, utcOffsetAt } from "./calendar";

/** The wall clock that a mission was driven by. It is stored, so later travel never moves the mission. */
export interface MissionClock {
  utcOffsetMin: number;
  /** When the clocks changed during the mission, and by how many minutes. */
  clockChangeAt: number | null;
  clockShiftMin: number;
}

/** Reads the phone's time zone for a clock change between the two instants. */
export function clockBetween(
  startAt: number,
  endAt: number,
  utcOffsetMin = utcOffsetAt(startAt),
): MissionClock {
  const before = utcOffsetAt(startAt);
  const clockShiftMin = utcOffsetAt(endAt) - before;
  if (clockShiftMin === 0) return { utcOffsetMin, clockChangeAt: null, clockShiftMin };
  let [early, late] = [startAt, endAt];
  while (late - early > 1) {
    const middle = Math.floor((early + late) / 2);
    if (utcOffsetAt(middle) === before) early = middle;
    else late = middle;
  }
  return { utcOffsetMin, clockChangeAt: late, clockShiftMin };
}

export function offsetOn(clock: MissionClock, instant: number): number {
  const changed = clock.clockChangeAt !== null && instant >= clock.clockChangeAt;
  return clock.utcOffsetMin + (changed ? clock.clockShiftMin : 0);
}

export const dayOn = (clock: MissionClock, instant: number): Day => dayAt(instant, offsetOn(clock, instant));

/** "14:05" */
export function timeOn(clock: MissionClock, instant: number): string {
  return new Date(instant + offsetOn(clock, instant) * MINUTE_MS).toISOString().slice(11, 16);
}
