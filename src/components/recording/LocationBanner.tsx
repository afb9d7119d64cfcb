import { canRecordInBackground } from "@/device/backgroundLocation";
import {
  canOpenSettings,
  type LocationAccess,
  openPhoneSettings,
  type SettingsPage,
} from "@/device/locationAccess";
import { showFailure, useSettings } from "@/hooks/records";
import { askForBackground, askForLocation } from "@/services/recording/permissions";
import { useRecorder } from "@/store/recorder";
import { Banner, type BannerProps } from "../ui/Notice";

const action = (label: string, run: () => Promise<unknown>) => ({
  label,
  onPress: () => void run().catch(showFailure),
});

const settings = (page: SettingsPage) =>
  canOpenSettings ? action("Open settings", () => openPhoneSettings(page)) : undefined;

/** The most serious thing that stands between the driver and a whole route, with the way to fix it. */
function obstacle(access: LocationAccess, wantsBackground: boolean): BannerProps | null {
  if (!access.servicesOn) {
    return {
      message: "Location is switched off on this phone, so the route isn't recorded. Switch it on.",
      action: settings("location"),
    };
  }
  if (access.foreground === "unasked") {
    return {
      tone: "info",
      message: "Allow location to record the route and pin your stops.",
      action: action("Allow location", askForLocation),
    };
  }
  if (access.foreground === "denied") {
    const message =
      "Location is denied, so the route isn't recorded and places must be typed. Mileage still comes from the odometer. Allow location in settings.";
    return { message, action: settings("app") };
  }
  if (!access.precise) {
    return {
      message:
        "Only approximate location is allowed, which is too rough for a route. Switch on precise location.",
      action: settings("app"),
    };
  }
  if (!wantsBackground) return null;
  if (access.background !== "granted") {
    const fix =
      access.background === "unasked" ? action("Allow in background", askForBackground) : settings("app");
    return {
      message:
        "The route is recorded only while the app is open. Allow location all the time to record behind other apps.",
      action: fix,
    };
  }
  if (access.notificationShown) return null;
  return {
    tone: "info",
    message: "Recording works, but its notification is hidden. Allow notifications to see when GPS is on.",
    action: settings("app"),
  };
}

/** With `isQuietUntilAsked`, for screens that do their own asking. */
export function LocationBanner({ isQuietUntilAsked = false }) {
  const { plusMode } = useSettings();
  const access = useRecorder((state) => state.access);
  const fault = useRecorder((state) => state.fault);
  if (fault) return <Banner tone="danger" message={fault} />;
  if (!access || (isQuietUntilAsked && access.foreground === "unasked")) return null;
  const banner = obstacle(access, plusMode && canRecordInBackground);
  return banner && <Banner {...banner} />;
}
