// How the recording is doing. The status line and the banner both come from here, so they can't disagree.
import { canRecordInBackground } from "@/device/backgroundLocation";
import type { LocationAccess } from "@/device/locationAccess";
import { formatSpell } from "@/domain/calendar";
import { GAP_MS } from "@/domain/route/gaps";
import type { RecorderState } from "@/store/recorder";
import type { Tone } from "@/theme/tokens";

const RECENT_FIX_MS = 15_000;

export type Remedy = "askLocation" | "askBackground" | "appSettings" | "locationSettings";

export interface Obstacle {
  message: string;
  tone: "info" | "warning" | "danger";
  remedy?: Remedy;
  /** The status line, where it stops the recording altogether. */
  stops?: string;
}

const blocking = (stops: string, message: string, remedy: Remedy): Obstacle => ({
  tone: "warning",
  stops: `Not recording: ${stops}`,
  message,
  remedy,
});

function accessObstacle({ servicesOn, foreground, precise }: LocationAccess): Obstacle | null {
  if (!servicesOn) {
    const message = "Location is switched off on this phone, so the route isn't recorded. Switch it on.";
    return blocking("location is off", message, "locationSettings");
  }
  if (foreground === "denied") {
    const message =
      "Location is denied, so the route isn't recorded and places must be typed. Mileage still comes from the odometer. Allow location in settings.";
    return blocking("location is denied", message, "appSettings");
  }
  if (foreground !== "granted")
    return blocking(
      "location isn't allowed",
      "Allow location to record the route and pin your stops.",
      "askLocation",
    );
  if (precise) return null;
  const message =
    "Only approximate location is allowed, which is too rough for a route. Switch on precise location.";
  return blocking("location is approximate", message, "appSettings");
}

function backgroundObstacle({ background, notificationShown }: LocationAccess): Obstacle | null {
  if (background !== "granted") {
    return {
      tone: "warning",
      message:
        "The route is recorded only while the app is open. Allow location all the time to record behind other apps.",
      remedy: background === "denied" ? "appSettings" : "askBackground",
    };
  }
  if (notificationShown) return null;
  const message = "The recording's notification is hidden. Allow notifications to see when GPS is on.";
  return { tone: "info", message, remedy: "appSettings" };
}

type Conditions = Pick<RecorderState, "access" | "saveFault" | "sourceFault">;

/** The most serious thing that stands between the driver and a whole route. */
export function obstacleOf(
  { access, saveFault, sourceFault }: Conditions,
  plusMode: boolean,
): Obstacle | null {
  if (saveFault)
    return {
      tone: "danger",
      stops: "Route not being saved",
      message: `The route can't be saved: ${saveFault}`,
    };
  const blocked = access && accessObstacle(access);
  if (blocked) return blocked;
  if (sourceFault)
    return { tone: "danger", stops: "Not recording", message: `Location can't be used: ${sourceFault}` };
  return access && plusMode && canRecordInBackground ? backgroundObstacle(access) : null;
}

/** Green only while the route is whole wherever the driver goes next. */
export function statusOf(state: RecorderState, plusMode: boolean, now: number): [string, Tone] {
  const { mode, progress, listeningSince } = state;
  const obstacle = obstacleOf(state, plusMode);
  if (obstacle?.stops) return [obstacle.stops, obstacle.tone];
  if (mode === "off") return ["Starting GPS…", "soft"];
  const lastFixAt = progress?.lastFixAt ?? 0;
  const silentMs = now - Math.max(lastFixAt, listeningSince);
  if (silentMs >= GAP_MS) return [`No GPS fix for ${formatSpell(silentMs)}`, "danger"];
  if (lastFixAt < listeningSince - RECENT_FIX_MS) return ["Searching for GPS…", "warning"];
  return mode === "background" && obstacle?.tone !== "warning"
    ? ["Recording, also in the background", "gain"]
    : ["Recording only while the app is open", "warning"];
}
