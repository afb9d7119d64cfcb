import { Accuracy, type LocationObject } from "expo-location";
import type { RawFix } from "@/domain/route/fix";

/**
 * The default accuracy is about 100 m, which the 50 m rule would discard. Android combines time and distance
 * with AND and iOS ignores time, so we ask for everything and apply "15 s or 25 m" ourselves.
 */
export const FIX_REQUEST = { accuracy: Accuracy.High, timeInterval: 2000, distanceInterval: 0 };

export function toRawFix({ timestamp, coords }: LocationObject): RawFix {
  return {
    t: timestamp,
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
  };
}
