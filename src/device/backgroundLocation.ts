import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import type { RawFix } from "@/domain/route/fix";
import { PALETTES } from "@/theme/tokens";
import { FIX_REQUEST, toRawFix } from "./locationFix";

const TASK = "record-route";
const BATCH_MS = 20_000;

export const canRecordInBackground: boolean = true;

export function defineBackgroundTask(onFixes: (fixes: RawFix[]) => Promise<void>): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data, error }) => {
    if (!error) await onFixes((data?.locations ?? []).map(toRawFix));
  });
}

/** Also restarts a task that is registered but silent. On Android it throws unless the app is in front. */
export function startBackgroundTask(): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK, {
    ...FIX_REQUEST,
    // Behind another app each delivery is a job, and Android 16 silently drops jobs past a quota.
    deferredUpdatesInterval: BATCH_MS,
    // Documented as off by default, but really on; and nothing resumes after such a pause.
    pausesUpdatesAutomatically: false,
    activityType: Location.ActivityType.AutomotiveNavigation,
    showsBackgroundLocationIndicator: true,
    // Without the service, Android gives a few fixes an hour.
    foregroundService: {
      notificationTitle: "Recording your mission",
      notificationBody: "The app uploads no route.",
      notificationColor: PALETTES.dark.accent,
    },
  });
}

/** Registered, which does not prove that it delivers. */
export const hasBackgroundTask = (): Promise<boolean> => Location.hasStartedLocationUpdatesAsync(TASK);

export async function stopBackgroundTask(): Promise<void> {
  if (await hasBackgroundTask()) await Location.stopLocationUpdatesAsync(TASK);
}
