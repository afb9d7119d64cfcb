import * as Location from "expo-location";
import type { RawFix } from "@/domain/route/fix";
import { FIX_REQUEST, toRawFix } from "./locationFix";

const QUIET_REQUEST = { ...FIX_REQUEST, mayShowUserSettingsDialog: false };

/** Delivers fixes while the app is open, until the returned function is called. */
export async function watchFixes(onFix: (fix: RawFix) => void): Promise<() => void> {
  const subscription = await Location.watchPositionAsync(QUIET_REQUEST, (location) =>
    onFix(toRawFix(location)),
  );
  return () => subscription.remove();
}

/** May never settle. */
export async function freshFix(): Promise<RawFix> {
  return toRawFix(await Location.getCurrentPositionAsync(QUIET_REQUEST));
}

export async function lastKnownFix(maxAgeMs: number): Promise<RawFix | null> {
  const location = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
  return location && toRawFix(location);
}
