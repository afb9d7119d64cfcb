// Entries that are allowed but look like slips, each as the question to put to the driver.
import {
  type Day,
  daysBetween,
  formatDay,
  formatDuration,
  formatFullDay,
  HOUR_MS,
  MINUTE_MS,
} from "./calendar";
import { BIG_JUMP_UNITS, type KnownReading, odometerDistance, type Readings } from "./mission";
import { timeOn } from "./missionClock";
import { formatNumber } from "./numberFormat";
import type { MissionSummary } from "./records";
import { formatDistance, formatReading, inUnit, type Unit } from "./units";

export const WELL_COVERED_SHARE = 0.9;
/** Any longer, and the driver probably forgot to end it or picked the wrong day. */
export const LONGEST_DAY_MS = 16 * HOUR_MS;
const MISMATCH = { share: 0.1, units: 2 };
const USUAL_DAYS = { back: 366, ahead: 31 };

export interface Doubt {
  title: string;
  message: string;
  /** The answer that stands by the entry, where "Yes, it's right" would not fit. */
  label?: string;
}

export interface RecordedRoute {
  gpsDistanceM: number;
  coveredShare: number;
}

const bigJump = (from: number, to: number, unit: Unit): Doubt => ({
  title: `More than ${formatNumber(BIG_JUMP_UNITS)} ${unit}?`,
  message: `That is a big jump, from ${formatReading(from, unit)} to ${formatReading(to, unit)}.`,
});

/** How far a true distance may lie from one measured by GPS. */
const slackOf = (distance: number) => Math.max(MISMATCH.units, MISMATCH.share * distance);

export function doubtAboutStart(reading: number, last: KnownReading, unit: Unit): Doubt | null {
  if (reading - last.reading > BIG_JUMP_UNITS) return bigJump(last.reading, reading, unit);
  const estimated = last.estimatedPart ?? 0;
  if (reading >= last.reading - Math.min(estimated, slackOf(estimated))) return null;
  const known = `${estimated ? "about " : ""}${formatReading(last.reading, unit)}`;
  const message = `This vehicle read ${known} on ${formatDay(last.day)}, and you entered ${formatReading(reading, unit)}.`;
  return { title: "Lower than last time?", message };
}

export function doubtAboutEnd(reading: number, next: KnownReading, unit: Unit): Doubt | null {
  if (next.reading - reading > BIG_JUMP_UNITS) return bigJump(reading, next.reading, unit);
  if (reading <= next.reading) return null;
  const message = `This vehicle's next mission, on ${formatDay(next.day)}, began at ${formatReading(next.reading, unit)}, and you entered ${formatReading(reading, unit)}. Unless you correct one of them, ${formatNumber(reading - next.reading, 1)} ${unit} may count twice.`;
  return { title: "Higher than next time?", message };
}

export function doubtAboutReadings(readings: Readings, unit: Unit, route?: RecordedRoute): Doubt | null {
  const distance = odometerDistance(readings);
  const { startOdometer, endOdometer } = readings;
  if (startOdometer === null || endOdometer === null || distance === null) return null;
  if (distance > BIG_JUMP_UNITS) return bigJump(startOdometer, endOdometer, unit);
  if (!route || route.coveredShare < WELL_COVERED_SHARE) return null;
  const byGps = inUnit(route.gpsDistanceM, unit);
  if (Math.abs(distance - byGps) <= slackOf(byGps)) return null;
  const byOdometer = `${formatNumber(distance, 1)} ${unit}`;
  return {
    title: "Check the reading",
    message: `The odometer gives ${byOdometer}, but the recorded route is ${formatDistance(route.gpsDistanceM, unit)}.`,
  };
}

export function doubtAboutTypedDistance(distanceM: number, unit: Unit): Doubt | null {
  if (inUnit(distanceM, unit) <= BIG_JUMP_UNITS) return null;
  return { title: "That far?", message: `The mission would count as ${formatDistance(distanceM, unit)}.` };
}

export function doubtAboutDuration(durationMs: number, { mayBeShort = false } = {}): Doubt | null {
  const isLong = durationMs > LONGEST_DAY_MS;
  if (!isLong && (mayBeShort || durationMs >= MINUTE_MS)) return null;
  return {
    title: isLong ? "That long?" : "That short?",
    message: `The mission would count as ${formatDuration(durationMs)} hours of work. Check its start and end.`,
  };
}

export function doubtAboutDay(day: Day, today: Day): Doubt | null {
  const ahead = daysBetween(today, day);
  if (ahead <= USUAL_DAYS.ahead && -ahead <= USUAL_DAYS.back) return null;
  return {
    title: "Is the date right?",
    message: `${formatFullDay(day)} is more than ${ahead > 0 ? "a month ahead" : "a year ago"}.`,
  };
}

export function doubtAboutOverlap(other: MissionSummary | null): Doubt | null {
  return (
    other && {
      title: "Two missions at once?",
      message: `These times overlap the mission for ${other.clientName} that began ${formatDay(other.day)} at ${timeOn(other, other.startAt)}. The shared hours would count twice.`,
    }
  );
}
