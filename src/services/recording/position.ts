import { readLocationAccess } from "@/device/locationAccess";
import { freshFix, lastKnownFix } from "@/device/positions";
import type { Coordinates } from "@/domain/records";
import type { RawFix } from "@/domain/route/fix";

const JUST_NOW_MS = 5000;
const WAIT_MS = 10_000;
const FALLBACK_AGE_MS = 60_000;

async function findFix(): Promise<RawFix | null> {
  const access = await readLocationAccess();
  // An approximate position is kilometres out, which is no proof of where anything happened.
  if (access.foreground !== "granted" || !access.precise || !access.servicesOn) return null;
  const recent = await lastKnownFix(JUST_NOW_MS);
  if (recent) return recent;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), WAIT_MS)));
  const fresh = await Promise.race([freshFix().catch(() => null), timeout]);
  clearTimeout(timer);
  return fresh ?? lastKnownFix(FALLBACK_AGE_MS);
}

/** Where the phone is, or null within about ten seconds. It never asks for permission and never fails. */
export async function currentPosition(): Promise<Coordinates | null> {
  const fix = await findFix().catch(() => null);
  return fix && { lat: fix.lat, lng: fix.lng };
}
