// Makes what the phone is doing match what the database says it should be doing.
import { getRepository } from "@/database/client";
import type { Repository } from "@/database/repository";
import { isInBackground, isInForeground } from "@/device/appState";
import {
  canRecordInBackground,
  hasBackgroundTask,
  startBackgroundTask,
  stopBackgroundTask,
} from "@/device/backgroundLocation";
import { type LocationAccess, readLocationAccess } from "@/device/locationAccess";
import { watchFixes } from "@/device/positions";
import { causeOf } from "@/domain/errors";
import { createQueue } from "@/domain/queue";
import type { RawFix } from "@/domain/route/fix";
import type { OutageCause } from "@/domain/route/gaps";
import { type RecorderState, useRecorder } from "@/store/recorder";
import { useSample } from "@/store/sample";
import { followScript } from "../sampleDrive";
import { hasUnsaved, recordBatch, recordUnsaved } from "./recorder";

/** Fixes are asked for every 2 s, so a source this quiet has probably died. */
export const SILENCE_MS = 30_000;
/** The phone hands over what it deferred within a fix or two of the app's return. */
const LAST_BATCH_WAIT_MS = 3000;

const inTurn = createQueue();
const launchedAt = Date.now();
let launchNoted: Promise<void> | undefined;
let stopWatching: (() => void) | undefined;
let lastHeardAt = 0;
/** The access under which the source was started. */
let startedUnder = "";
/** Set from the app's return until the deferred batch has come, or has had its time. */
let lastBatch: { arrival: Promise<void>; arrive(): void } | undefined;

/** The silence before this process must be judged before a fix ends it. At worst its gap reads "no signal". */
async function records(): Promise<Repository> {
  const repository = await getRepository();
  await (launchNoted ??= repository.routes.noteLaunch(launchedAt).catch(() => {}));
  return repository;
}

export async function receiveFixes(fixes: readonly RawFix[]): Promise<void> {
  const awaited = lastBatch;
  const receivedAt = (lastHeardAt = Date.now());
  const isWanted = await recordBatch(await records(), fixes, receivedAt);
  awaited?.arrive();
  if (!isWanted) void reconcileRecording();
}

/** For when the app comes to the front. */
export function expectLastBatch(): void {
  if (useRecorder.getState().mode !== "background") return;
  let arrive = () => {};
  const arrival = new Promise<void>((resolve) => (arrive = resolve));
  setTimeout(arrive, LAST_BATCH_WAIT_MS);
  lastBatch = { arrival, arrive };
}

/** Resolves once the route holds every fix so far. Stopping the task or ending the mission would lose the rest. */
export async function settleRecording(): Promise<void> {
  await lastBatch?.arrival;
  await recordUnsaved(await records());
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

export function accessOutage(access: LocationAccess): OutageCause | null {
  if (!access.servicesOn) return "off";
  return access.foreground === "granted" && access.precise ? null : "denied";
}

async function listenUnder(access: LocationAccess, wantsBackground: boolean): Promise<void> {
  if (access.foreground !== "granted") return listen("off");
  const mode = wantsBackground && access.background === "granted" ? "background" : "whileOpen";
  const under = JSON.stringify(access);
  const hasChanged = under !== startedUnder;
  const isLively = !hasChanged && Math.abs(Date.now() - lastHeardAt) < SILENCE_MS;
  // With location off a start subscribes to nothing, whereas a running source resumes by itself.
  const running = useRecorder.getState().mode;
  if (mode !== running || (access.servicesOn && !isLively)) {
    startedUnder = "";
    await listen(mode).catch((error: unknown) => {
      if (mode !== "background") throw error;
      return listen("whileOpen");
    });
  }
  startedUnder = under;
  if (hasChanged) useRecorder.setState({ listeningSince: Date.now() });
}

/** Catches up with what was recorded with no screen. Its failure must not keep the GPS from starting. */
async function takeStock({ routes }: Repository, outage: OutageCause | null): Promise<void> {
  while (await routes.foldWaiting());
  await routes.noteOutage(outage, Date.now());
  useRecorder.setState({ progress: await routes.progress() });
  if (!hasUnsaved()) useRecorder.setState({ saveFault: null });
}

async function wanted({ missions, settings }: Repository) {
  const isActive = (await missions.openRow())?.status === "active";
  return { isActive, wantsBackground: isActive && canRecordInBackground && (await settings.get()).plusMode };
}

async function reconcile(): Promise<void> {
  const sample = useSample.getState().repository;
  if (sample) return followScript(sample);
  const repository = await records();
  if (!(await wanted(repository)).wantsBackground) await settleRecording();
  // Read again, since the driver may have resumed during that wait.
  const { isActive, wantsBackground } = await wanted(repository);
  if (!isActive) await listen("off");
  else if (!wantsBackground) await stopBackgroundTask();

  const access = await readLocationAccess();
  useRecorder.setState({ access });
  // Nothing can be started from behind another app; coming to the front reconciles again.
  const listening = isActive && isInForeground() ? listenUnder(access, wantsBackground) : Promise.resolve();
  useRecorder.setState({ sourceFault: await listening.then(() => null, causeOf) });

  // iOS mounts the screens even when it starts the app behind others, for a task of an earlier process.
  const isAway = isInBackground() && !(await hasBackgroundTask());
  const outage = isActive ? (accessOutage(access) ?? (isAway ? "away" : null)) : null;
  await takeStock(repository, outage).catch((error: unknown) =>
    useRecorder.setState({ saveFault: causeOf(error) }),
  );
}

/** Safe to call at any time and from any screen: calls take turns, and a fault shows as a banner. */
export function reconcileRecording(): Promise<void> {
  return inTurn(reconcile).catch((error: unknown) => useRecorder.setState({ sourceFault: causeOf(error) }));
}
