import type { Repository } from "@/database/repository";
import { clearCachedFiles } from "@/device/files";
import { removeAllFlags } from "@/device/flags";
import { RuleError, rootCause } from "@/domain/errors";
import { restoreMonth } from "@/store/month";
import { reconcileRecording } from "./recording/reconcile";
import { eraseVault } from "./vault/access";
import { clearCopiedSecret } from "./vault/clipboard";

export async function wipeEverything(repository: Repository): Promise<void> {
  await repository.backup.removeAll();
  try {
    await reconcileRecording();
    await eraseVault();
    await clearCopiedSecret({ atOnce: true });
    await removeAllFlags();
    await restoreMonth();
    clearCachedFiles();
    await repository.backup.scrub();
  } catch (error) {
    throw new RuleError(
      `The records are gone, but the wipe didn't finish. Wipe again. (${rootCause(error)})`,
    );
  }
}
