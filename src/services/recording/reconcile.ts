// Makes what the phone is doing match what the database says it should be doing.
import { getRepository } from "@/database/client";
import { isInForeground } from "@/device/appState";
import { canRecordInBackground, startBackgroundTask, stopBackgroundTask } from "@/device/backgroundLocation";
import { readLocationAccess } from "@/device/locationAccess";
import { watchFixes } from "@/device/positions";
import { rootCause } from "@/domain/errors";
import { createQueue } from "@/domain/queue";
import type { RawFix } from "@/domain/route/fix";
import { type RecorderState, useRecorder } from "@/store/recorder";
import { recordBatch } from "./recorder";

/** Fixes are asked for every 2 s, so a source this quiet has probably died. */
export const SILENCE_MS = 30_000;

const inTurn = createQueue();
let stopWatching: (() => void) | undefined;
let lastHeardAt = 0;
let hasReconciled = false;

export async function receiveFixes(fixes: readonly RawFix[]): Promise<void> {
  lastHeardAt = Date.now();
  const isWanted = await recordBatch(await getRepository(), fixes, Date.now());
  // A process that the phone started for this batch may have outlived a pause, an end or Plus.
  if (!isWanted || !hasReconciled) await reconcileRecording();
}

async function listen(mode: RecorderState["mode"]): Promise<void> {
  stopWatching?.();
  stopWatching = undefined;
  if (mode === "background") await startBackgroundTask();
  else await stopBackgroundTask();
  if (mode === "whileOpen") stopWatching = await watchFixes((fix) => void receiveFixes([fix]));
  lastHeardAt = Date.now();
  if (mode !== useRecorder.getState().mode) useRecorder.setState({ mode, listeningSince: Date.now() });
}

async function reconcile(): Promise<void> {
  const repository = await getRepository();
  const mission = await repository.missions.openRow();
  const isActive = mission?.status === "active";
  const wantsBackground = isActive && canRecordInBackground && (await repository.settings.get()).plusMode;
  useRecorder.setState({ progress: mission && (await repository.routes.progress(mission.id)) });

  if (!isActive) await listen("off");
  else if (!wantsBackground) await stopBackgroundTask();
  hasReconciled = true;
  // Nothing can be started from behind another app; coming to the front reconciles again.
  if (!isInForeground()) return;

  const access = await readLocationAccess();
  useRecorder.setState({ access });
  if (!isActive) return;
  if (access.foreground !== "granted") return listen("off");

  const mode = wantsBackground && access.background === "granted" ? "background" : "whileOpen";
  if (mode === useRecorder.getState().mode && Math.abs(Date.now() - lastHeardAt) < SILENCE_MS) return;
  try {
    await listen(mode);
  } catch (error) {
    if (mode === "background") await listen("whileOpen");
    // With location switched off a start may throw; that has its own banner.
    else if (access.servicesOn) throw error;
  }
}

/** Safe to call at any time and from anywhere: calls take turns, and a fault shows as a banner. */
export function reconcileRecording(): Promise<void> {
  return inTurn(reconcile).catch((error: unknown) => {
    useRecorder.setState({ fault: `Location can't be used: ${rootCause(error)}` });
  });
}
