// The one way fixes reach the database: from the open app, the background task and replay alike.
import type { Repository } from "@/database/repository";
import { rootCause } from "@/domain/errors";
import type { RawFix } from "@/domain/route/fix";
import { useRecorder } from "@/store/recorder";

/** Over two hours of fixes. */
const MAX_UNSAVED_FIXES = 10_000;

let unsaved: RawFix[] = [];

/** Commits the batch before it returns; one that fails is tried again with the next. False if no mission wants fixes. */
export async function recordBatch(
  repository: Repository,
  batch: readonly RawFix[],
  now: number,
): Promise<boolean> {
  const fixes = [...unsaved, ...batch];
  unsaved = [];
  try {
    const progress = await repository.routes.record(fixes, now);
    useRecorder.setState(progress ? { progress, fault: null } : { fault: null });
    return progress !== null;
  } catch (error) {
    unsaved = [...unsaved, ...fixes].slice(-MAX_UNSAVED_FIXES);
    useRecorder.setState({ fault: `The route can't be saved: ${rootCause(error)}` });
    return true;
  }
}
