import { odometerDistance } from "../mission";
import { ratio, sumOf } from "../numberFormat";
import type { MissionSummary, Vehicle } from "../records";
import { inUnit } from "../units";

/** Distances are in the unit that the vehicle's odometer reads in. */
export interface VehicleUse {
  vehicle: Vehicle;
  firstReading: number | null;
  lastReading: number | null;
  driven: number | null;
  work: number;
  /** Null where the readings can't bear one. */
  workShare: number | null;
}

/** A typed or GPS distance may come to a hair more than the readings around it. */
const MAX_SHARE = 1.005;

/** From the vehicle's missions, in order. */
export function vehicleUse(vehicle: Vehicle, missions: readonly MissionSummary[]): VehicleUse {
  const distanceOf = (some: readonly MissionSummary[]) =>
    sumOf(some, ({ distanceM }) => inUnit(distanceM, vehicle.unit));
  const read = missions.filter(({ startOdometer }) => startOdometer !== null);
  const [first, last, work] = [read[0], read.at(-1), distanceOf(missions)];
  if (!first || !last)
    return { vehicle, firstReading: null, lastReading: null, driven: null, work, workShare: null };

  const [firstReading, lastReading] = [first.startOdometer, last.endOdometer ?? last.startOdometer];
  const driven = odometerDistance({ startOdometer: firstReading, endOdometer: lastReading }) ?? 0;
  // Work before the first reading or after the last is no part of the distance between them.
  const between = missions.slice(
    missions.indexOf(first),
    missions.indexOf(last) + (last.endOdometer === null ? 0 : 1),
  );
  const share = ratio(distanceOf(between), driven);
  const workShare = share === null || share > MAX_SHARE ? null : Math.min(1, share);
  return { vehicle, firstReading, lastReading, driven: driven < 0 ? null : driven, work, workShare };
}
