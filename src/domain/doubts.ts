// Entries that are allowed but look like slips, each as the question to put to the driver.
import { BIG_JUMP_UNITS, odometerDistance, type Readings } from "./mission";
import { formatNumber } from "./numberFormat";
import { formatDistance, formatReading, inUnit, type Unit } from "./units";

export const WELL_COVERED_SHARE = 0.9;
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

export function suggestedReading(startOdometer: number, gpsDistanceM: number, unit: Unit): number | null {
  const reading = Math.round((startOdometer + inUnit(gpsDistanceM, unit)) * 10) / 10;
  return gpsDistanceM > 0 && reading > startOdometer ? reading : null;
}
