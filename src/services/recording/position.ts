import { readLocationAccess } from "@/device/locationAccess";
import { freshFix, lastKnownFix } from "@/device/positions";
import type { Coordinates } from "@/domain/records";
import { MAX_ACCURACY_M, type RawFix } from "@/domain/route/fix";
import { scriptedFix } from "@/domain/sample/script";
import { useRecorder } from "@/store/recorder";
import { useSample } from "@/store/sample";
import { accessOutage } from "./reconcile";

const JUST_NOW_MS = 5000;
const WAIT_MS = 10_000;
/** Any older, and a van could be streets away. */
const FALLBACK_AGE_MS = 15_000;

/** The largest error at which a position still proves a door, or still names a depot. */
export const WITHIN_M = { stop: MAX_ACCURACY_M, place: 100 };

/** Where the recorder has just seen the phone. */
export function recordedPosition(): Coordinates | null {
  const { position = null, lastFixAt } = useRecorder.getState().progress ?? {};
  return lastFixAt && Math.abs(Date.now() - lastFixAt) <= JUST_NOW_MS ? position : null;
}

async function findFix(withinM: number): Promise<RawFix | null> {
  if (useSample.getState().repository) return scriptedFix(0, Date.now());
  if (accessOutage(await readLocationAccess())) return null;
  const ifGood = (fix: RawFix | null) =>
    fix?.accuracyM && fix.accuracyM > 0 && fix.accuracyM <= withinM ? fix : null;
  const recent = ifGood(await lastKnownFix(JUST_NOW_MS));
  if (recent) return recent;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), WAIT_MS)));
  const askedAt = Date.now();
  const fresh = await Promise.race([freshFix().catch(() => null), timeout]);
  clearTimeout(timer);
  // A phone suspends the wait behind another app, and then answers with wherever the driver has got to.
  if (Date.now() - askedAt > FALLBACK_AGE_MS) return null;
  return ifGood(fresh) ?? ifGood(await lastKnownFix(FALLBACK_AGE_MS));
}

/** Where the phone is, or null within about ten seconds. It never asks for permission and never fails. */
export async function currentPosition(withinM = WITHIN_M.place): Promise<Coordinates | null> {
  const fix = recordedPosition() ?? (await findFix(withinM).catch(() => null));
  return fix && { lat: fix.lat, lng: fix.lng };
}
