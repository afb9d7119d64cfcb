import { useEffect } from "react";
import { onAppState } from "@/device/appState";
import { keepScreenOn } from "@/device/keepAwake";
import { reconcileRecording, SILENCE_MS } from "@/services/recording/reconcile";
import { useOpenMission } from "./reads";
import { useSettings } from "./records";

/** Mounted once. Recording follows the database, so no action has to remember to start or stop it. */
export function useRecording(): void {
  const mission = useOpenMission();
  const { plusMode } = useSettings();
  const isActive = mission?.status === "active";

  useEffect(() => void reconcileRecording(), [mission?.id, isActive, plusMode]);
  useEffect(() => onAppState("active", reconcileRecording), []);

  useEffect(() => {
    if (!isActive) return;
    const allowSleep = keepScreenOn();
    // Location can be switched off, or a task fall silent, with no event to say so.
    const watchdog = setInterval(reconcileRecording, SILENCE_MS);
    return () => {
      allowSleep();
      clearInterval(watchdog);
    };
  }, [isActive]);
}
