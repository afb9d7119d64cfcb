// Each permission is explained before the phone asks for it, foreground first.
import { canRecordInBackground } from "@/device/backgroundLocation";
import {
  readLocationAccess,
  requestBackground,
  requestForeground,
  requestNotification,
} from "@/device/locationAccess";
import { confirm } from "@/store/overlays";
import { useSample } from "@/store/sample";
import { reconcileRecording } from "./reconcile";

const explain = (title: string, message: string) =>
  confirm({ title, message, label: "Continue", cancelLabel: "Not now" });

/** True if location may be used while the app is open. */
export async function askForLocation(): Promise<boolean> {
  if (useSample.getState().repository) return true;
  const { foreground } = await readLocationAccess();
  if (foreground === "granted") return true;
  const isExplained =
    foreground === "denied" ||
    (await explain(
      "Use your location?",
      "It marks where a mission starts and stops, and draws the route. The app never uploads it. Choose precise location when the phone asks.",
    ));
  if (isExplained) await requestForeground();
  await reconcileRecording();
  return (await readLocationAccess()).foreground === "granted";
}

export async function askForBackground(): Promise<void> {
  if (!canRecordInBackground || !(await askForLocation())) return;
  const { background, notificationShown } = await readLocationAccess();
  if (background === "granted" && notificationShown) return;
  const isExplained = await explain(
    "Record behind other apps?",
    "To keep the route whole while a delivery or map app is in front, allow location all the time. GPS runs only during a mission, and the phone shows when it does.",
  );
  if (!isExplained) return;
  if (background !== "granted") await requestBackground();
  await requestNotification();
  await reconcileRecording();
}
