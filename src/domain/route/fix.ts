import type { Span } from "../mission";
import type { Coordinates } from "../records";

export const MAX_ACCURACY_M = 50;
/** Positions are kept to a hundred-thousandth of a degree, about a metre. */
export const STEPS_PER_DEGREE = 1e5;
/** Faster than anyone walks a parcel to a door. */
const DRIVING_MPS = 2.3;

export interface RoutePoint extends Coordinates {
  t: number;
  accuracyM: number;
}

export interface Fix extends RoutePoint {
  speedMps: number | null;
}

/** Where the vehicle stood while the driver seems to have got out. A suggestion, until the driver keeps it. */
export type FoundStop = Span & Coordinates;

/** A fix as the phone hands it over. */
export interface RawFix extends Coordinates {
  t: number;
  accuracyM: number | null;
  speedMps: number | null;
}

export const toStoredDegrees = (degrees: number): number =>
  Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE + 0;

/** The fix at the precision that is stored, or null if it is of no use. Phones mark "unknown" with 0 or less. */
export function usableFix({ t, lat, lng, accuracyM, speedMps }: RawFix): Fix | null {
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  if (!onEarth || !Number.isFinite(t) || accuracyM === null) return null;
  if (!(accuracyM > 0 && accuracyM <= MAX_ACCURACY_M)) return null;
  return {
    t: Math.round(t),
    lat: toStoredDegrees(lat),
    lng: toStoredDegrees(lng),
    accuracyM: Math.ceil(accuracyM),
    speedMps: speedMps !== null && speedMps >= 0 ? Math.round(speedMps * 10) / 10 : null,
  };
}

export const usableFixes = (fixes: readonly RawFix[]): Fix[] => fixes.flatMap((raw) => usableFix(raw) ?? []);

export const isDriving = (fix: Fix): boolean => (fix.speedMps ?? 0) >= DRIVING_MPS;

/** How far a standing phone's position strays. A good one barely does; a poor one, by several times its accuracy. */
export const driftM = ({ accuracyM }: Fix): number => 4 * Math.max(0, accuracyM - 6);
