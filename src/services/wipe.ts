import { recordsFile } from "@/database/client";
import { clearCachedFiles } from "@/device/files";
import { removeAllFlags } from "@/device/flags";
import { failureMessage, RuleError } from "@/domain/errors";
import { restoreMonth } from "@/store/month";
import { reconcileRecording } from "./recording/reconcile";
import { eraseVault } from "./vault/access";
import { clearCopiedSecret } from "./vault/clipboard";

export async function wipeEverything(): Promise<void> {
  try {
    // First, since on a full phone they may be what makes room for the empty database.
    clearCachedFiles();
    await recordsFile.erase();
    await reconcileRecording();
    await eraseVault();
    await clearCopiedSecret({ atOnce: true });
    await removeAllFlags();
    await restoreMonth();
  } catch (error) {
    throw new RuleError(failureMessage(error, "The wipe didn't finish, so wipe again"));
  }
}

/** For records that won't open: an empty database takes their place, and they are kept aside. The vault stays. */
export async function startAfresh(): Promise<void> {
  await recordsFile.replace(async () => {}, { keepsOld: true });
  await reconcileRecording();
}
