// When money is made: each mission's net, spread evenly over its unpaused time on its own wall clock.
import { formatTime, HOUR_MS, MINUTE_MS } from "../calendar";
import { type Span, workedMs, workingSpans } from "../mission";
import { type MissionClock, offsetOn } from "../missionClock";
import { perHour } from "../money";
import type { Pause } from "../records";

export const WEEKDAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"] as const;
/** With less time behind it, a cell is one lucky or unlucky shift. */
export const ENOUGH_MS = 2 * HOUR_MS;
const HOURS_A_WEEK = 7 * 24;
/** 1 January 1970 was a Thursday. */
const EPOCH_HOUR_OF_WEEK = 3 * 24;

export interface GridMission extends Span, MissionClock {
  id: string;
  netCents: number;
  pauses: Pause[];
}

export interface HourCell {
  /** Monday 00:00 is 0. */
  hourOfWeek: number;
  durationMs: number;
  netCents: number;
  missionIds: string[];
}

export const weekdayOf = (hourOfWeek: number): number => Math.floor(hourOfWeek / 24);
export const hourText = (hourOfWeek: number): string =>
  formatTime((hourOfWeek % 24) * 60).replace(/:00(?=\s)/, "");
export const cellName = (hourOfWeek: number): string =>
  `${WEEKDAYS[weekdayOf(hourOfWeek)]} ${hourText(hourOfWeek)}`;
export const cellRate = (cell: HourCell): number => perHour(cell.netCents, cell.durationMs) ?? 0;

/** The cells that hold any time, in the order of the week. */
export function hourGrid(missions: readonly GridMission[]): HourCell[] {
  const cells = new Map<number, HourCell>();
  for (const mission of missions) {
    const centsPerMs = mission.netCents / workedMs(mission, mission.pauses);
    for (const span of workingSpans(mission, mission.pauses)) {
      for (let from = span.startAt; from < span.endAt;) {
        const offsetMs = offsetOn(mission, from) * MINUTE_MS;
        const localHour = Math.floor((from + offsetMs) / HOUR_MS);
        const changeAt =
          mission.clockChangeAt !== null && mission.clockChangeAt > from ? mission.clockChangeAt : Infinity;
        const until = Math.min(span.endAt, (localHour + 1) * HOUR_MS - offsetMs, changeAt);
        const hourOfWeek = (localHour + EPOCH_HOUR_OF_WEEK) % HOURS_A_WEEK;
        const cell = cells.get(hourOfWeek) ?? { hourOfWeek, durationMs: 0, netCents: 0, missionIds: [] };
        cell.durationMs += until - from;
        cell.netCents += (until - from) * centsPerMs;
        if (cell.missionIds[cell.missionIds.length - 1] !== mission.id) cell.missionIds.push(mission.id);
        cells.set(hourOfWeek, cell);
        from = until;
      }
    }
  }
  return [...cells.values()].sort((one, other) => one.hourOfWeek - other.hourOfWeek);
}

export function bestCell(cells: readonly HourCell[]): HourCell | undefined {
  return cells
    .filter((cell) => cell.durationMs >= ENOUGH_MS)
    .sort((one, other) => cellRate(other) - cellRate(one))[0];
}
