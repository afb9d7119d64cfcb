import type { Repository } from "@/database/repository";
import type { Doubt } from "@/domain/doubts";
import { checkReadings, checkTimes } from "@/domain/mission";
import { doubtsAboutMission, type Draft, spanOf } from "@/domain/missionDoubts";
import { confirm } from "@/store/overlays";

/** True if there is no doubt, or the driver stands by the entry. */
export async function confirmDoubt(doubt: Doubt | null): Promise<boolean> {
  return doubt === null || confirm({ label: "Yes, it's right", ...doubt, cancelLabel: "Go back" });
}

/** Throws for what can't be saved at all, then asks about what looks like a slip. False if the driver goes back. */
export async function confirmMission(
  { missions, routes, settings }: Repository,
  draftAt: (now: number) => Draft,
): Promise<boolean> {
  const phoneNow = Date.now();
  const stored = await missions.detail(draftAt(phoneNow).id);
  const clocks = stored?.endAt === null ? await routes.clockFaults(phoneNow) : undefined;
  const now = phoneNow + (clocks?.setBackMs ?? 0);
  const draft = draftAt(now);
  checkTimes(draft, Math.max(now, stored?.endAt ?? stored?.startAt ?? now));
  checkReadings(draft);
  const route = stored && (await routes.get(draft.id));
  const doubts = doubtsAboutMission(draft, {
    stored,
    route: route?.points.length ? route : null,
    readings: await missions.readingsAround(draft),
    overlapping: await missions.overlapping(spanOf(draft, now), draft.id),
    now,
    clocks,
    unit: (await settings.get()).unit,
  });
  for (const doubt of doubts) if (!(await confirmDoubt(doubt))) return false;
  return true;
}
