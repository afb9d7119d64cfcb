import * as Location from "expo-location";
import { Linking, PermissionsAndroid, Platform } from "react-native";

/** "lapsed" is not allowed now, but may be asked for again, as after Android's "Only this time". */
export type Grant = "granted" | "unasked" | "lapsed" | "denied";

export interface LocationAccess {
  foreground: Grant;
  background: Grant;
  /** False where the driver allowed only an approximate position. */
  precise: boolean;
  servicesOn: boolean;
  /** Android 13 and later hide the recording notification unless it is allowed. */
  notificationShown: boolean;
}

const NOTIFICATIONS = "android.permission.POST_NOTIFICATIONS";
const asksForNotifications = () => Platform.OS === "android" && Platform.Version >= 33;

function grantOf({ status, canAskAgain }: Location.PermissionResponse): Grant {
  if (status === "granted") return "granted";
  if (status === "undetermined") return "unasked";
  return canAskAgain && Platform.OS === "android" ? "lapsed" : "denied";
}

/** Read live each time: the driver can change any of it in the phone's settings, and "Allow once" expires. */
export async function readLocationAccess(): Promise<LocationAccess> {
  const [foreground, background, servicesOn, notificationShown] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
    !asksForNotifications() || PermissionsAndroid.check(NOTIFICATIONS),
  ]);
  return {
    foreground: grantOf(foreground),
    background: grantOf(background),
    precise: foreground.android?.accuracy !== "coarse" && foreground.ios?.accuracy !== "reduced",
    servicesOn,
    notificationShown,
  };
}

export const requestForeground = (): Promise<unknown> => Location.requestForegroundPermissionsAsync();
export const requestBackground = (): Promise<unknown> => Location.requestBackgroundPermissionsAsync();

export async function requestNotification(): Promise<void> {
  if (asksForNotifications()) await PermissionsAndroid.request(NOTIFICATIONS);
}

/** A browser has no settings page that an app may open. */
export const canOpenSettings = Platform.OS !== "web";

const ANDROID_PAGES = {
  location: "android.settings.LOCATION_SOURCE_SETTINGS",
  battery: "android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS",
};

export type SettingsPage = "app" | keyof typeof ANDROID_PAGES;

export function openPhoneSettings(page: SettingsPage): Promise<void> {
  return Platform.OS === "android" && page !== "app"
    ? Linking.sendIntent(ANDROID_PAGES[page])
    : Linking.openSettings();
}
