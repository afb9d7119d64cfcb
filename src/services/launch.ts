import { getRepository } from "@/database/client";
import type { Repository } from "@/database/repository";
import { clearCachedFiles } from "@/device/files";
import { readFlag } from "@/device/flags";
import { restoreMonth } from "@/store/month";
import { eraseVault } from "./vault/access";
import { clearCopiedSecret } from "./vault/clipboard";

let hasCheckedInstall = false;

async function tidyUp(repository: Repository): Promise<void> {
  // iOS keeps the keychain through an uninstall. Setting a PIN writes this flag, so with neither
  // a database nor the flag, any vault found belongs to an earlier install.
  const isFirstOpening = repository.isNew && !hasCheckedInstall;
  hasCheckedInstall = true;
  if (isFirstOpening && (await readFlag("vaultAttempts")) === null) await eraseVault();
  clearCachedFiles();
}

/** Opens the records. Tidying runs behind the first screen and can't keep the app from opening. */
export async function launch(): Promise<Repository> {
  void clearCopiedSecret();
  const [repository] = await Promise.all([getRepository(), restoreMonth()]);
  tidyUp(repository).catch(() => {});
  return repository;
}
