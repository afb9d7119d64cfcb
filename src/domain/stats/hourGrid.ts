// The hours of the week, each with the unpaused time that missions spent in it on their own wall clocks.
import { formatTime, HOUR_MS, MINUTE_MS } from "../calendar";
import { type Span, workingSpans } from "../mission";
import { type MissionClock, offsetOn } from "../missionClock";
import { perHour } from "../money";
import type { Pause } from "../records";
import { ordinaryReach } from "./axis";

export const WEEKDAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"] as const;
/** With less time behind it, a cell is one lucky or unlucky shift. */
export const ENOUGH_MS = 2 * HOUR_MS;
/** The shades span at least this share of the best rate, so that a few cents don't look like a gulf. */
const LEAST_SPREAD = 0.25;
const ALIKE_WITHIN = 0.02;
const HOURS_A_WEEK = 7 * 24;
/** 1 January 1970 was a Thursday. */
const EPOCH_HOUR_OF_WEEK = 3 * 24;

export interface GridMission extends Span, MissionClock {
  id: string;
  durationMs: number;
  pauses: Pause[];
}

export interface HourCell {
  /** Monday 00:00 is 0. */
  hourOfWeek: number;
  durationMs: number;
  /** Cents or stops. */
  value: number;
  missionIds: string[];
}

export const weekdayOf = (hourOfWeek: number): number => Math.floor(hourOfWeek / 24);
export const hourText = (hourOfWeek: number): string =>
  formatTime((hourOfWeek % 24) * 60).replace(/:00(?=\s)/, "");
export const cellName = (hourOfWeek: number): string =>
  `${WEEKDAYS[weekdayOf(hourOfWeek)]} ${hourText(hourOfWeek)}`;
export const cellRate = (cell: HourCell): number => perHour(cell.value, cell.durationMs) ?? 0;

/** What a grid counts: a sum that is spread evenly over the mission's time, or things that each have an instant. */
interface Counted<Mission> {
  spread?(mission: Mission): number;
  instants?(mission: Mission): readonly number[];
}

/** The cells that hold any time, in the order of the week. */
export function hourGrid<Mission extends GridMission>(
  missions: readonly Mission[],
  counted: Counted<Mission>,
): HourCell[] {
  const cells: (HourCell | undefined)[] = [];
  for (const mission of missions) {
    const valuePerMs = (counted.spread?.(mission) ?? 0) / mission.durationMs;
    const worked: { until: number; cell: HourCell }[] = [];
    for (const span of workingSpans(mission, mission.pauses)) {
      for (let from = span.startAt; from < span.endAt;) {
        const offsetMs = offsetOn(mission, from) * MINUTE_MS;
        const localHour = Math.floor((from + offsetMs) / HOUR_MS);
        const changeAt =
          mission.clockChangeAt !== null && mission.clockChangeAt > from ? mission.clockChangeAt : Infinity;
        const until = Math.min(span.endAt, (localHour + 1) * HOUR_MS - offsetMs, changeAt);
        const hourOfWeek = (((localHour + EPOCH_HOUR_OF_WEEK) % HOURS_A_WEEK) + HOURS_A_WEEK) % HOURS_A_WEEK;
        const cell = (cells[hourOfWeek] ??= { hourOfWeek, durationMs: 0, value: 0, missionIds: [] });
        cell.durationMs += until - from;
        cell.value += (until - from) * valuePerMs;
        if (cell.missionIds[cell.missionIds.length - 1] !== mission.id) cell.missionIds.push(mission.id);
        worked.push({ until, cell });
        from = until;
      }
    }
    // One that falls in a break counts in the hour after it, and one after the end in the last.
    for (const instant of counted.instants?.(mission) ?? []) {
      const hour = worked.find(({ until }) => instant < until) ?? worked.at(-1);
      if (hour) hour.cell.value++;
    }
  }
  return cells.filter((cell) => cell !== undefined);
}

const solid = (cells: readonly HourCell[]) => cells.filter(({ durationMs }) => durationMs >= ENOUGH_MS);

/** The best, and those about as good: pay is spread evenly, so a shift's hours tie. None if all tie. */
export function bestCells(cells: readonly HourCell[]): { top: HourCell | undefined; best: HourCell[] } {
  const ranked = solid(cells).sort((one, other) => cellRate(other) - cellRate(one));
  const [top] = ranked;
  const least = top ? cellRate(top) - Math.abs(cellRate(top)) * ALIKE_WITHIN : 0;
  const best = ranked.filter((cell) => cellRate(cell) >= least);
  return { top, best: best.length > 1 && best.length === ranked.length ? [] : best };
}

/** How strongly a rate is shaded among these cells, from 0 to 1. */
export function strengthAmong(cells: readonly HourCell[]): (rate: number) => number {
  const solidRates = solid(cells).map(cellRate);
  const highest = ordinaryReach(solidRates);
  // From the lowest tenth, so that one poor hour doesn't make all the others look alike.
  const poor = solidRates.sort((one, other) => one - other)[Math.floor(solidRates.length / 10)];
  const lowest = Math.max(0, Math.min(highest, poor ?? 0));
  const spread = Math.max(highest - lowest, highest * LEAST_SPREAD);
  const middle = (highest + lowest) / 2;
  return (rate) =>
    rate < 0 || spread === 0 ? 0.5 : Math.max(0, Math.min(1, 0.5 + (rate - middle) / spread));
}
