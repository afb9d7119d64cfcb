// Receives the background task's batches, with a screen or without one.
import { getRepository } from "@/database/client";
import { LIVE } from "@/database/recordsFile";
import { leaveBatch } from "@/database/waitingBatches";
import { defineBackgroundTask, stopBackgroundTask } from "@/device/backgroundLocation";
import { openSqlite } from "@/device/sqlite";
import { rootCause } from "@/domain/errors";
import type { RawFix } from "@/domain/route/fix";
import { useRecorder } from "@/store/recorder";
import { outlastCopiedSecret } from "../vault/clipboard";
import { receiveFixes } from "./reconcile";
import { type Save, saveBatch } from "./recorder";

const leaveWaiting: Save = async (fixes, receivedAt) => {
  try {
    return await leaveBatch(await openSqlite(LIVE, { isShared: false }), fixes, receivedAt);
  } catch (error) {
    if (!rootCause(error).includes("no such table")) throw error;
    // The app has been updated and not opened since.
    return (await (await getRepository()).routes.record(fixes, receivedAt)) !== null;
  }
};

async function receiveWithNoScreen(fixes: readonly RawFix[]): Promise<void> {
  // A process that the phone started for this batch may have outlived a pause, an end or Plus.
  if (!(await saveBatch(leaveWaiting, fixes, Date.now()))) await stopBackgroundTask();
}

defineBackgroundTask(async (fixes) => {
  await (useRecorder.getState().hasScreen ? receiveFixes(fixes) : receiveWithNoScreen(fixes));
  await outlastCopiedSecret();
});
