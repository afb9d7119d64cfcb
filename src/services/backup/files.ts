import type { Repository } from "@/database/repository";
import { type PickedFile, pickFile, shareFile } from "@/device/files";
import { type BackupHeader, readHeader } from "@/domain/backup/reader";
import { type DayRange, today } from "@/domain/calendar";
import { RuleError } from "@/domain/errors";
import { mileageLogCsv } from "@/domain/mileageLog";
import type { VaultEntry } from "@/domain/vault";
import { reconcileRecording } from "../recording/reconcile";
import { stageEntries } from "../vault/entries";
import { exportRecords, type ImportOptions, importRecords } from "./transfer";

type OnProgress = (share: number) => void;

export async function shareBackup(
  repository: Repository,
  vault: VaultEntry[],
  onProgress: OnProgress,
): Promise<void> {
  const exportedAt = Date.now();
  await shareFile(`courier-backup-${today()}.json`, "application/json", (write) =>
    exportRecords(repository, { exportedAt, vault, write, onProgress }),
  );
  await repository.settings.update({ lastExportAt: exportedAt });
}

export interface ChosenBackup extends BackupHeader {
  file: PickedFile;
}

/** Null if the driver picked nothing. The caller discards the file when done with it. */
export async function chooseBackup(): Promise<ChosenBackup | null> {
  const file = await pickFile();
  try {
    return file && { file, ...(await readHeader(file)) };
  } catch (error) {
    file?.discard();
    throw error;
  }
}

export async function restoreBackup(
  repository: Repository,
  { file }: ChosenBackup,
  options: Omit<ImportOptions, "prepareVault">,
): Promise<void> {
  // The vault's entries are written beside the present ones, and take their place only after the records are in.
  let switchVault: (() => Promise<void>) | undefined;
  await importRecords(repository, file, {
    ...options,
    prepareVault: async (entries) => void (switchVault = await stageEntries(entries)),
  });
  await reconcileRecording();
  await switchVault?.().catch(() => {
    throw new RuleError(
      "The records were imported, but the vault couldn't be written and is as it was. Import again.",
    );
  });
}

export async function shareMileageLog(
  repository: Repository,
  period: string,
  range: DayRange,
): Promise<void> {
  const missions = await repository.missions.logbook(range);
  if (missions.length === 0) throw new RuleError("There are no finished missions in that period.");
  const csv = mileageLogCsv(missions, (await repository.settings.get()).unit);
  await shareFile(`mileage-log-${period}.csv`, "text/csv", (write) => write(csv));
}
