import { type Day, isInstant, YEARS } from "./calendar";
import { RuleError } from "./errors";
import type { Mission, Pause, VehicleKind } from "./records";
import { inUnit, METRES_PER, type Unit } from "./units";

export const BIG_JUMP_UNITS = 2000;

export interface Span {
  startAt: number;
  endAt: number;
}

export type Readings = Pick<Mission, "startOdometer" | "endOdometer">;

/** What another mission says that the odometer read. */
export interface KnownReading {
  reading: number;
  day: Day;
  /** How much of it is mileage added to an earlier reading; null where it was read. */
  estimatedPart: number | null;
}

export const hasOdometer = (kind: VehicleKind): boolean => kind === "car" || kind === "motorbike";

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
  if (startOdometer === null || endOdometer === null) return null;
  return Math.round((endOdometer - startOdometer) * 100) / 100;
}

export function odometerDistanceM(readings: Readings, unit: Unit): number | null {
  const distance = odometerDistance(readings);
  return distance === null ? null : distance * METRES_PER[unit];
}

/** The reading after that distance, to a tenth; null if it comes to no more than the start. */
export function suggestedReading(startOdometer: number, distanceM: number, unit: Unit): number | null {
  const reading = Math.round((startOdometer + inUnit(distanceM, unit)) * 10) / 10;
  return distanceM > 0 && reading > startOdometer ? reading : null;
}

export type Measured = Readings & Pick<Mission, "typedDistanceM" | "gpsDistanceM">;

/** The reported mileage: the odometer's, else a distance that the driver typed, else the GPS distance. */
export const mileageOf = (mission: Measured, odometerUnit: Unit): number =>
  odometerDistanceM(mission, odometerUnit) ?? mission.typedDistanceM ?? mission.gpsDistanceM;

export function measuredBy(mission: Omit<Measured, "gpsDistanceM">): "odometer" | "typed" | "GPS" {
  return mission.endOdometer !== null ? "odometer" : mission.typedDistanceM !== null ? "typed" : "GPS";
}

/** As it follows a distance. */
export const MEASURED_TEXT = { odometer: "by odometer", typed: "as typed", GPS: "by GPS" };

/** The figures that a finished mission stores, so that SQL can sum them. */
export function missionTotals(
  mission: Span & Measured,
  pauses: readonly Pause[],
  odometerUnit: Unit,
): { durationMs: number; pausedMs: number; distanceM: number } {
  const durationMs = workedMs(mission, pauses);
  return {
    durationMs,
    pausedMs: mission.endAt - mission.startAt - durationMs,
    distanceM: mileageOf(mission, odometerUnit),
  };
}

export function checkReadings(readings: Readings): void {
  if (readings.startOdometer === null && readings.endOdometer !== null)
    throw new RuleError("An end reading needs a start reading.", "startOdometer");
  if ((odometerDistance(readings) ?? 0) < 0)
    throw new RuleError("End reading is below start.", "endOdometer");
}

/** For a mission or a pause, either of which may still be going on. */
export function checkTimes({ startAt, endAt }: Pause, now = Infinity): void {
  if (!isInstant(startAt)) throw new RuleError(`The start must be from ${YEARS.first} on.`, "startAt");
  if (endAt === null && startAt > now) throw new RuleError("The start time is in the future.", "startAt");
  if (endAt === null) return;
  if (endAt < startAt) throw new RuleError("The end time is before the start.", "endAt");
  if (endAt > now) throw new RuleError("The end time is in the future.", "endAt");
}

export function checkPauseIsWithin(pause: Pause, mission: Pause, now: number): void {
  if (pause.startAt < mission.startAt) throw new RuleError("The break begins before the mission.", "startAt");
  if ((pause.endAt ?? Infinity) > (mission.endAt ?? Infinity))
    throw new RuleError("The break ends after the mission.", "endAt");
  checkTimes(pause, mission.endAt ?? now);
}

export function checkPauses(pauses: readonly Pause[]): void {
  pauses.forEach((pause, index) => {
    checkTimes(pause);
    if ((pauses[index + 1]?.startAt ?? Infinity) < (pause.endAt ?? Infinity))
      throw new RuleError("Two breaks overlap or are out of order.");
  });
}

/** A place's label or, failing that, its coordinates. */
export function placeText(
  label: string | null,
  lat: number | null,
  lng: number | null,
  decimals = 4,
): string {
  if (label !== null || lat === null || lng === null) return label ?? "";
  const degrees = (value: number, sides: string) =>
    `${Math.abs(value).toFixed(decimals)}°${sides.charAt(value < 0 ? 1 : 0)}`;
  return `${degrees(lat, "NS")} ${degrees(lng, "EW")}`;
}
