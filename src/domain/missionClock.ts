import { type Day, dayAt, DAY_MS, formatTime, MINUTE_MS, utcOffsetAt } from "./calendar";

/** The wall clock that a mission was driven by. It is stored, so later travel never moves the mission. */
export interface MissionClock {
  utcOffsetMin: number;
  /** When the clocks changed during the mission, and by how many minutes. */
  clockChangeAt: number | null;
  clockShiftMin: number;
}

/** Minutes east of UTC at an instant. */
export type Zone = (instant: number) => number;

/** Searches the zone for a clock change between the two instants. */
export function clockBetween(startAt: number, endAt: number, zone: Zone = utcOffsetAt): MissionClock {
  const utcOffsetMin = zone(startAt);
  const clockShiftMin = zone(endAt) - utcOffsetMin;
  if (clockShiftMin === 0) return { utcOffsetMin, clockChangeAt: null, clockShiftMin };
  let [early, late] = [startAt, endAt];
  while (late - early > 1) {
    const middle = Math.floor((early + late) / 2);
    if (zone(middle) === utcOffsetMin) early = middle;
    else late = middle;
  }
  return { utcOffsetMin, clockChangeAt: late, clockShiftMin };
}

export function offsetOn(clock: MissionClock, instant: number): number {
  const changed = clock.clockChangeAt !== null && instant >= clock.clockChangeAt;
  return clock.utcOffsetMin + (changed ? clock.clockShiftMin : 0);
}

/** The zone in which a mission's times are corrected: the phone's, unless it was driven in another. */
export function zoneOf(mission: MissionClock & { startAt: number; endAt: number | null }): Zone {
  const isPhones = [mission.startAt, mission.endAt ?? mission.startAt].every(
    (instant) => utcOffsetAt(instant) === offsetOn(mission, instant),
  );
  return isPhones ? utcOffsetAt : (instant) => offsetOn(mission, instant);
}

/** What a clock on the wall shows. */
export interface WallTime {
  day: Day;
  /** From midnight. */
  minute: number;
}

export function wallTimeAt(instant: number, utcOffsetMin: number): WallTime {
  const day = dayAt(instant, utcOffsetMin);
  return { day, minute: Math.floor((instant - Date.parse(day)) / MINUTE_MS) + utcOffsetMin };
}

/**
 * The instant with its day or its time changed, and nothing else. In an hour that comes twice it keeps its
 * offset; a time that the clocks skip becomes the same time in the hour after.
 */
export function withWallTime(instant: number, change: Partial<WallTime>, zone: Zone): number {
  const shown = wallTimeAt(instant, zone(instant));
  const { day, minute } = { ...shown, ...change };
  // A picked time has no seconds, but one that was left alone keeps them.
  const secondsMs = minute === shown.minute ? instant - Math.floor(instant / MINUTE_MS) * MINUTE_MS : 0;
  const wallMs = Date.parse(day) + minute * MINUTE_MS + secondsMs;
  const [early, late] = [
    wallMs - zone(wallMs - DAY_MS) * MINUTE_MS,
    wallMs - zone(wallMs + DAY_MS) * MINUTE_MS,
  ];
  const fitting = [early, late].filter((candidate) => candidate + zone(candidate) * MINUTE_MS === wallMs);
  return fitting.find((candidate) => zone(candidate) === zone(instant)) ?? fitting[0] ?? early;
}

export const dayOn = (clock: MissionClock, instant: number): Day => dayAt(instant, offsetOn(clock, instant));

/** "14:05" or "2:05 PM", as the phone writes it unless told. */
export const timeOn = (clock: MissionClock, instant: number, is24Hour?: boolean): string =>
  formatTime(wallTimeAt(instant, offsetOn(clock, instant)).minute, is24Hour);
