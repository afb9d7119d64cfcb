// The one way fixes reach the database: from the open app, the background task and replay alike.
import type { Repository } from "@/database/repository";
import { rootCause } from "@/domain/errors";
import { createQueue } from "@/domain/queue";
import type { RawFix } from "@/domain/route/fix";
import { useRecorder } from "@/store/recorder";

/** Over two hours of fixes. */
const MAX_UNSAVED_FIXES = 10_000;

/** Resolves to whether a mission still wants fixes. */
export type Save = (fixes: readonly RawFix[], receivedAt: number) => Promise<boolean>;

// Batches are saved in the order of their arrival, or an earlier one would look like a clock set back.
const inTurn = createQueue();
let unsaved: RawFix[] = [];

/** Commits the batch before it returns; one that fails is tried again with the next. */
export function saveBatch(save: Save, batch: readonly RawFix[], now: number): Promise<boolean> {
  return inTurn(async () => {
    unsaved = unsaved.concat(batch).slice(-Math.max(MAX_UNSAVED_FIXES, batch.length));
    try {
      const isWanted = await save(unsaved, now);
      unsaved = [];
      useRecorder.setState({ saveFault: null });
      return isWanted;
    } catch (error) {
      useRecorder.setState({ saveFault: rootCause(error) });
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

/** Waits for the batches under way, and tries again any that failed. */
export async function recordUnsaved(repository: Repository): Promise<void> {
  if (await inTurn(async () => unsaved.length > 0)) await recordBatch(repository, [], Date.now());
}
