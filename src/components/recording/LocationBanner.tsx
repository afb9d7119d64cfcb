import { useShallow } from "zustand/react/shallow";
import { canOpenSettings, openPhoneSettings } from "@/device/locationAccess";
import { showFailure, useSettings } from "@/hooks/records";
import { askForBackground, askForLocation } from "@/services/recording/permissions";
import { useRecorder } from "@/store/recorder";
import { Banner } from "../ui/Notice";
import { obstacleOf, type Remedy } from "./health";

const action = (label: string, run: () => Promise<unknown>) => ({
  label,
  onPress: () => void run().catch(showFailure),
});

const settings = (page: "app" | "location") =>
  canOpenSettings ? action("Open settings", () => openPhoneSettings(page)) : undefined;

const ACTIONS = {
  askLocation: action("Allow location", askForLocation),
  askBackground: action("Allow in background", askForBackground),
  appSettings: settings("app"),
  locationSettings: settings("location"),
} satisfies Record<Remedy, unknown>;

/** With `isQuietUntilAsked`, for screens that do their own asking. */
export function LocationBanner({ isQuietUntilAsked = false }) {
  const { plusMode } = useSettings();
  const obstacle = useRecorder(useShallow((state) => obstacleOf(state, plusMode)));
  const isUnasked = useRecorder(({ access }) => access?.foreground === "unasked");
  if (!obstacle || (isQuietUntilAsked && isUnasked)) return null;
  const { message, tone, remedy } = obstacle;
  return <Banner message={message} tone={tone} action={remedy && ACTIONS[remedy]} />;
}
