// Entries that are allowed but look like slips, each as the question to put to the driver.
import { formatDay, formatDuration, HOUR_MS } from "./calendar";
import { BIG_JUMP_UNITS, odometerDistance, type Readings } from "./mission";
import { timeOn } from "./missionClock";
import { formatNumber } from "./numberFormat";
import type { MissionSummary } from "./records";
import { formatDistance, formatReading, inUnit, type Unit } from "./units";

export const WELL_COVERED_SHARE = 0.9;
/** Any longer, and the driver probably forgot to end it or picked the wrong day. */
export const LONGEST_DAY_MS = 16 * HOUR_MS;
const MISMATCH = { share: 0.1, units: 2 };

export interface Doubt {
  title: string;
  message: string;
}

export interface RecordedRoute {
  gpsDistanceM: number;
  coveredShare: number;
}

const bigJump = (from: number, to: number, unit: Unit): Doubt => ({
  title: `More than ${formatNumber(BIG_JUMP_UNITS)} ${unit}?`,
  message: `That is a big jump, from ${formatReading(from, unit)} to ${formatReading(to, unit)}.`,
});

export function doubtAboutStart(reading: number, last: number, unit: Unit): Doubt | null {
  if (reading - last > BIG_JUMP_UNITS) return bigJump(last, reading, unit);
  if (reading >= last) return null;
  const message = `This vehicle last read ${formatReading(last, unit)}, and you entered ${formatReading(reading, unit)}.`;
  return { title: "Lower than last time?", message };
}

export function doubtAboutReadings(readings: Readings, unit: Unit, route?: RecordedRoute): Doubt | null {
  const distance = odometerDistance(readings);
  if (readings.endOdometer === null || distance === null) return null;
  if (distance > BIG_JUMP_UNITS) return bigJump(readings.startOdometer, readings.endOdometer, unit);
  if (!route || route.coveredShare < WELL_COVERED_SHARE) return null;
  const byGps = inUnit(route.gpsDistanceM, unit);
  if (Math.abs(distance - byGps) <= Math.max(MISMATCH.units, MISMATCH.share * byGps)) return null;
  const byOdometer = `${formatNumber(distance, 1)} ${unit}`;
  return {
    title: "Check the reading",
    message: `The odometer gives ${byOdometer}, but the recorded route is ${formatDistance(route.gpsDistanceM, unit)}.`,
  };
}

export function doubtAboutDuration(durationMs: number): Doubt | null {
  if (durationMs <= LONGEST_DAY_MS) return null;
  return {
    title: "That long?",
    message: `The mission would count as ${formatDuration(durationMs)} hours of work. Check its start and end.`,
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

export function suggestedReading(startOdometer: number, gpsDistanceM: number, unit: Unit): number | null {
  const reading = Math.round((startOdometer + inUnit(gpsDistanceM, unit)) * 10) / 10;
  return gpsDistanceM > 0 && reading > startOdometer ? reading : null;
}
