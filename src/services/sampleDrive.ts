// Stands in for the phone's GPS while the sample is open. Its fixes go through the real recorder's rules.
import type { Repository } from "@/database/repository";
import type { LocationAccess } from "@/device/locationAccess";
import { causeOf } from "@/domain/errors";
import { workedMs } from "@/domain/mission";
import { scriptedFix } from "@/domain/sample/script";
import { useRecorder } from "@/store/recorder";
import { useSample } from "@/store/sample";

const FIX_EVERY_MS = 2000;
/** A timer sleeps behind other apps; the fixes that it missed are made up on return, up to so many. */
const MAX_MISSED = 900;
const ALLOWED: LocationAccess = {
  foreground: "granted",
  background: "granted",
  precise: true,
  servicesOn: true,
  notificationShown: true,
};

let timer: ReturnType<typeof setInterval> | undefined;

const isOpen = (sample: Repository) => useSample.getState().repository === sample;

async function driveOn(sample: Repository): Promise<void> {
  const mission = await sample.missions.open();
  if (mission?.status !== "active") return;
  const now = Date.now();
  const since = Math.max(
    useRecorder.getState().progress?.lastFixAt ?? 0,
    mission.pauses.at(-1)?.endAt ?? mission.startAt,
  );
  const length = Math.max(1, Math.min(MAX_MISSED, Math.floor((now - since) / FIX_EVERY_MS)));
  const fixes = Array.from({ length }, (_, index) => {
    const t = now - (length - 1 - index) * FIX_EVERY_MS;
    return scriptedFix(workedMs({ startAt: mission.startAt, endAt: t }, mission.pauses), t);
  });
  const progress = await sample.routes.record(fixes, now);
  if (isOpen(sample)) useRecorder.setState({ progress, saveFault: null });
}

export function stopScript(): void {
  clearInterval(timer);
  timer = undefined;
}

/** Runs the script while the sample has an active mission, and tells the screens that all is allowed. */
export async function followScript(sample: Repository): Promise<void> {
  const isActive = (await sample.missions.openRow())?.status === "active";
  const progress = await sample.routes.progress();
  if (!isOpen(sample)) return;
  useRecorder.setState({ access: ALLOWED, mode: isActive ? "background" : "off", progress });
  if (!isActive) return stopScript();
  if (timer) return;
  const tick = () =>
    driveOn(sample).catch(
      (error: unknown) => isOpen(sample) && useRecorder.setState({ saveFault: causeOf(error) }),
    );
  useRecorder.setState({ listeningSince: Date.now() });
  timer = setInterval(tick, FIX_EVERY_MS);
  await tick();
}
