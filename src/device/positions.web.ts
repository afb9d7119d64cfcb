// expo-location's web build accepts a position of any age and mixes up its watch ids.
import type { RawFix } from "@/domain/route/fix";
import { toRawFix } from "./locationFix";

const OPTIONS = { enableHighAccuracy: true, maximumAge: 0 };

let lastKnown: RawFix | null = null;
const remember = (position: GeolocationPosition) => (lastKnown = toRawFix(position));

export async function watchFixes(onFix: (fix: RawFix) => void): Promise<() => void> {
  const id = navigator.geolocation.watchPosition((position) => onFix(remember(position)), null, OPTIONS);
  return () => navigator.geolocation.clearWatch(id);
}

export function freshFix(): Promise<RawFix> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition((position) => resolve(remember(position)), reject, OPTIONS);
  });
}

export async function lastKnownFix(maxAgeMs: number): Promise<RawFix | null> {
  return lastKnown && Date.now() - lastKnown.t <= maxAgeMs ? lastKnown : null;
}
