import { getRepository, recordsFile } from "@/database/client";
import { type Produce, shareFile } from "@/device/files";
import { today } from "@/domain/calendar";
import { salvageReport } from "@/domain/damage";
import { failureMessage, isDamage, RuleError } from "@/domain/errors";
import type { VaultEntry } from "@/domain/vault";
import { noteExport } from "../vault/backups";
import { exportRecords } from "./transfer";

/** Resolves, once a file has been offered, to whatever the driver should know about it. */
export async function shareBackup(
  vault: VaultEntry[],
  onProgress: (share: number) => void,
): Promise<string | null> {
  const exportedAt = Date.now();
  const repository = await getRepository().catch(() => null);
  let warning: string | null = null;

  const share = (name: string, produce: Produce) =>
    shareFile(`${name}-${today()}.json`, "application/json", produce);
  const options = { exportedAt, vault, onProgress };
  /** False if it runs into damage. */
  const orDamaged = (work: Promise<void>) =>
    work.then(
      () => true,
      (error: unknown) => (isDamage(error) ? false : Promise.reject(error)),
    );

  const isWhole =
    repository &&
    (await orDamaged(share("courier-backup", (write) => exportRecords(repository, { ...options, write }))));
  // Under another name, so that it can't be saved over a whole backup.
  const isShared =
    isWhole ||
    (await orDamaged(
      share("courier-rescued", async (write) => {
        warning = salvageReport(
          await recordsFile.salvage((copy) => exportRecords(copy, { ...options, write })),
        );
      }),
    ));
  if (!isShared)
    throw new RuleError("None of the records can be read, so no file was made. Import a backup.");

  if (vault.length > 0) await noteExport(vault, exportedAt);
  await repository?.settings.update({ lastExportAt: exportedAt }).catch((error: unknown) => {
    warning ??= failureMessage(error, "The file was made, but its date couldn't be noted");
  });
  return warning;
}
