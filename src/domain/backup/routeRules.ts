import { MAX_ACCURACY_M, STEPS_PER_DEGREE } from "../route/fix";
import { visitPoints } from "../route/packing";

/** How many points these bytes hold, or null if they are not a possible route. */
export function routeLength(packed: Uint8Array): number | null {
  let length = 0;
  try {
    visitPoints(packed, (elapsedMs, latSteps, lngSteps, accuracyM) => {
      const isOnEarth =
        Math.abs(latSteps) <= 90 * STEPS_PER_DEGREE && Math.abs(lngSteps) <= 180 * STEPS_PER_DEGREE;
      if (!(isOnEarth && elapsedMs > 0 && accuracyM > 0 && accuracyM <= MAX_ACCURACY_M))
        throw new Error("Impossible point");
      length++;
    });
  } catch {
    return null;
  }
  return length;
}

/** A check that costs nothing, for a blanked last page: a point is at least four bytes, and its time is never zero. */
export const endsInZeros = (packed: Uint8Array): boolean => packed.subarray(-4).every((byte) => byte === 0);
