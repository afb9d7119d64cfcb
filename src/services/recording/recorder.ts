// The one way fixes reach the database: from the open app, the background task and replay alike.
import type { Repository } from "@/database/repository";
import { causeOf } from "@/domain/errors";
import { createQueue } from "@/domain/queue";
import type { RawFix } from "@/domain/route/fix";
import { useRecorder } from "@/store/recorder";

/** Over two hours of fixes. */
const MAX_UNSAVED_FIXES = 10_000;

interface Arrival {
  fixes: readonly RawFix[];
  receivedAt: number;
}

/** Resolves to whether a mission still wants fixes. */
export type Save = (fixes: readonly RawFix[], receivedAt: number) => Promise<boolean>;

// Batches are saved in the order of their arrival, or an earlier one would look like a clock set back.
const inTurn = createQueue();
let unsaved: Arrival[] = [];
let wasWanted = true;

/**
 * Commits the batch before it returns. Those that arrive during a save are saved as one, so a slow disk never
 * builds a backlog; one that fails is tried again with the next.
 */
export function saveBatch(save: Save, batch: readonly RawFix[], now: number): Promise<boolean> {
  unsaved.push({ fixes: batch, receivedAt: now });
  return inTurn(async () => {
    const receivedAt = unsaved.at(-1)?.receivedAt;
    if (receivedAt === undefined) return wasWanted;
    const fixes = unsaved.flatMap((arrival) => arrival.fixes);
    unsaved = [];
    try {
      wasWanted = await save(fixes, receivedAt);
      useRecorder.setState({ saveFault: null });
      return wasWanted;
    } catch (error) {
      unsaved.unshift({ fixes: fixes.slice(-MAX_UNSAVED_FIXES), receivedAt });
      useRecorder.setState({ saveFault: causeOf(error) });
      return true;
    }
  });
}

/** Takes the batch into the route at once. */
export function recordBatch(repository: Repository, batch: readonly RawFix[], now: number): Promise<boolean> {
  const save: Save = async (fixes, receivedAt) => {
    const progress = await repository.routes.record(fixes, receivedAt);
    if (progress) useRecorder.setState({ progress });
    return progress !== null;
  };
  return saveBatch(save, batch, now);
}

export const hasUnsaved = (): boolean => unsaved.length > 0;

/** Waits for the batches under way, and tries again any that failed. */
export async function recordUnsaved(repository: Repository): Promise<void> {
  if (await inTurn(async () => hasUnsaved())) await recordBatch(repository, [], Date.now());
}
