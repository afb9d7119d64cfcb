import { DAY_MS, YEARS } from "./calendar";
import { RuleError } from "./errors";
import type { Pause } from "./records";
import { METRES_PER, type Unit } from "./units";

export const BIG_JUMP_UNITS = 2000;

export interface Span {
  startAt: number;
  endAt: number;
}

export interface Readings {
  startOdometer: number;
  endOdometer: number | null;
}

/** The unpaused stretches of a mission, in order. Pauses are sorted, and count only inside the mission. */
export function workingSpans({ startAt, endAt }: Span, pauses: readonly Pause[]): Span[] {
  const spans: Span[] = [];
  let from = startAt;
  for (const pause of pauses) {
    const until = Math.min(pause.startAt, endAt);
    if (until > from) spans.push({ startAt: from, endAt: until });
    from = Math.max(from, pause.endAt ?? Infinity);
  }
  if (endAt > from) spans.push({ startAt: from, endAt });
  return spans;
}

export function workedMs(span: Span, pauses: readonly Pause[]): number {
  return workingSpans(span, pauses).reduce((total, { startAt, endAt }) => total + endAt - startAt, 0);
}

/** In the odometer's own unit. Readings have two decimals at most, so rounding drops only the float tail. */
export function odometerDistance({ startOdometer, endOdometer }: Readings): number | null {
  return endOdometer === null ? null : Math.round((endOdometer - startOdometer) * 100) / 100;
}

export function odometerDistanceM(readings: Readings, unit: Unit): number | null {
  const distance = odometerDistance(readings);
  return distance === null ? null : distance * METRES_PER[unit];
}

/** The figures that a finished mission stores, so that SQL can sum them. */
export function missionTotals(
  mission: Span & Readings & { gpsDistanceM: number },
  pauses: readonly Pause[],
  odometerUnit: Unit,
): { durationMs: number; pausedMs: number; distanceM: number } {
  const durationMs = workedMs(mission, pauses);
  return {
    durationMs,
    pausedMs: mission.endAt - mission.startAt - durationMs,
    distanceM: odometerDistanceM(mission, odometerUnit) ?? mission.gpsDistanceM,
  };
}

export function checkReadings(readings: Readings): void {
  if ((odometerDistance(readings) ?? 0) < 0)
    throw new RuleError("End reading is below start.", "endOdometer");
}

export function checkTimes({ startAt, endAt }: Span, now: number): void {
  if (startAt < Date.UTC(YEARS.first, 0) + DAY_MS)
    throw new RuleError(`The start is before ${YEARS.first}.`, "startAt");
  if (endAt < startAt) throw new RuleError("The end time is before the start.", "endAt");
  if (endAt > now) throw new RuleError("The end time is in the future.", "endAt");
}

/** A place's label or, failing that, its coordinates. */
export function placeText(label: string | null, lat: number | null, lng: number | null): string {
  if (label !== null || lat === null || lng === null) return label ?? "";
  const degrees = (value: number, sides: string) =>
    `${Math.abs(value).toFixed(4)}°${sides.charAt(value < 0 ? 1 : 0)}`;
  return `${degrees(lat, "NS")} ${degrees(lng, "EW")}`;
}
