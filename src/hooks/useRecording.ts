import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { onAppState, onUncovered } from "@/device/appState";
import { keepScreenOn } from "@/device/keepAwake";
import { expectLastBatch, reconcileRecording, SILENCE_MS } from "@/services/recording/reconcile";
import { useRecorder } from "@/store/recorder";
import { useOpenMission } from "./reads";
import { useSettings } from "./records";

/** Once location is back on, the driver leaves for the map app at once, and nothing can be started from there. */
const WHILE_OFF_MS = 1000;
/** How often the screens read a found stop again while it goes on. */
const FOUND_REFRESH_MS = 15_000;

function followApp(): () => void {
  useRecorder.setState({ hasScreen: true });
  const subscriptions = [
    onAppState("active", () => (expectLastBatch(), reconcileRecording())),
    onAppState("background", reconcileRecording),
    onUncovered(reconcileRecording),
  ];
  return () => {
    useRecorder.setState({ hasScreen: false });
    for (const remove of subscriptions) remove();
  };
}

/** Mounted once. Recording follows the database, so no action has to remember to start or stop it. */
export function useRecording(): void {
  const mission = useOpenMission();
  const { plusMode } = useSettings();
  const queryClient = useQueryClient();
  const isActive = mission?.status === "active";
  const isLocationOff = useRecorder(({ access }) => access?.servicesOn === false);
  const foundStep = useRecorder(({ progress }) => Math.floor((progress?.foundUntil ?? 0) / FOUND_REFRESH_MS));

  useEffect(followApp, []);
  useEffect(
    () => void reconcileRecording(),
    [mission?.id, mission?.startAt, mission?.vehicleId, mission?.pauses, isActive, plusMode],
  );
  useEffect(() => (isActive ? keepScreenOn() : undefined), [isActive]);

  useEffect(() => {
    if (!isActive) return;
    // Location can be switched, or a task fall silent, with no event to say so.
    const watchdog = setInterval(reconcileRecording, isLocationOff ? WHILE_OFF_MS : SILENCE_MS);
    return () => clearInterval(watchdog);
  }, [isActive, isLocationOff]);

  useEffect(() => {
    for (const key of foundStep ? ["openMission", "mission"] : [])
      void queryClient.invalidateQueries({ queryKey: [key] });
  }, [foundStep, queryClient]);
}
