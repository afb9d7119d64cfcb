// Importing a backup, from picking the file to the last write. Nothing changes until every question is answered.
import { getRepository, recordsFile } from "@/database/client";
import { type PickedFile, pickFile } from "@/device/files";
import type { RecordCounts } from "@/domain/backup/format";
import { type Waiver, waiverFor } from "@/domain/backup/missionRules";
import { type BackupHeader, readHeader, readVault } from "@/domain/backup/reader";
import { dayAt, formatFullDay } from "@/domain/calendar";
import { failureMessage, RuleError } from "@/domain/errors";
import { countOf } from "@/domain/numberFormat";
import type { VaultEntry } from "@/domain/vault";
import { ask, confirm } from "@/store/overlays";
import { useVault } from "@/store/vault";
import { reconcileRecording } from "../recording/reconcile";
import { loadVaultSetup } from "../vault/access";
import { type StagedVault, stageVault } from "../vault/backups";
import { importRecords } from "./transfer";

export interface RestoreOptions {
  /** Null if the driver backed out. The present PIN has been checked; a new one is not yet stored. */
  askForPin(which: "present" | "new", reason: string): Promise<string | null>;
  onProgress(share: number): void;
  /** Called as soon as the records are the file's, even if the vault then fails. */
  onReplaced(): unknown;
}

const REPLACE = { label: "Replace", isDestructive: true };
const VAULT_ALONE = { label: "Restore the vault alone", isDestructive: true };

const WAIVER_QUESTIONS = {
  damagedRoutes: {
    title: "The backup has damaged routes",
    message:
      "Everything else can be imported. Those missions keep their distance, times, stops and money, but have no line on the map.",
    label: "Import without them",
    isDestructive: true,
  },
  futureMissions: {
    title: "The backup has missions in the future",
    message:
      "They were recorded while a phone's clock was wrong, or the file was edited. If you import them, they stand at the top of History until you correct their dates.",
    label: "Import them as they are",
  },
} satisfies Record<Waiver, Parameters<typeof confirm>[0]>;

function inWords({ missions, transactions, clients, vehicles }: RecordCounts): string {
  return `${countOf(missions, "mission")}, ${countOf(transactions, "transaction")}, ${countOf(clients, "client")} and ${countOf(vehicles, "vehicle")}`;
}

/** Damage may hide either fact, and must not stand in the way. */
async function whatWillGo(): Promise<string> {
  const repository = await getRepository().catch(() => null);
  const counts = await repository?.backup.counts().catch(() => null);
  const running = await repository?.missions.openRow().catch(() => null);
  const records = counts
    ? `This phone's ${inWords(counts)} will go.`
    : "It takes the place of this phone's records, which can't be read.";
  return running ? `${records} So will the mission that is running now.` : records;
}

async function askWhatToRestore({ exportedAt, counts }: BackupHeader) {
  const hasVault = counts.vault > 0;
  const vault = hasVault
    ? `The file's vault (${counts.vault} ${counts.vault === 1 ? "entry" : "entries"}) replaces yours.`
    : "The vault stays as it is.";
  return ask({
    title: "Replace all records?",
    message: `The backup of ${formatFullDay(dayAt(exportedAt))} holds ${inWords(counts)}.\n\n${await whatWillGo()}\n\n${vault}`,
    answers: hasVault ? [REPLACE, VAULT_ALONE] : [REPLACE],
  });
}

/** Null if the driver backed out. */
async function getVaultAccess({ askForPin }: RestoreOptions): Promise<{ firstPin?: string } | null> {
  await loadVaultSetup();
  const { setup, entries } = useVault.getState();
  if (setup === "unreadable")
    throw new RuleError(
      "The backup holds vault entries, but this phone's vault can't be read. Erase the vault first.",
    );
  if (setup === "noPin") {
    const firstPin = await askForPin(
      "new",
      "The backup holds vault entries, but never a PIN. Choose one to keep them behind.",
    );
    return firstPin === null ? null : { firstPin };
  }
  const reason =
    "The backup holds vault entries. They replace the ones on this phone, which needs your PIN. If you have forgotten it, erase the vault first.";
  return entries || (await askForPin("present", reason)) !== null ? {} : null;
}

/** False if the records were replaced but the vault could not be. */
async function restoreAll(
  file: PickedFile,
  stage: (entries: VaultEntry[]) => Promise<StagedVault>,
  options: RestoreOptions,
  waived: Waiver[] = [],
): Promise<boolean> {
  let vault: StagedVault | undefined;
  try {
    await recordsFile.replace(async (fresh) => {
      const entries = await importRecords(fresh, file, { onProgress: options.onProgress, waived });
      if (entries.length > 0) vault = await stage(entries);
    });
  } catch (error) {
    await vault?.discard();
    const waiver = waiverFor(error);
    if (!waiver || !(await confirm(WAIVER_QUESTIONS[waiver]))) throw error;
    return restoreAll(file, stage, options, [...waived, waiver]);
  }
  try {
    await vault?.commit();
    return true;
  } catch (error) {
    // Not thrown: the screen that would show it may go with the old records.
    const message = failureMessage(
      error,
      "The records were imported, but the vault's entries couldn't be stored",
    );
    void ask({ title: "The vault is as it was", message, answers: [], cancelLabel: "OK" });
    return false;
  } finally {
    await reconcileRecording();
    await options.onReplaced();
  }
}

/** Resolves to what was restored, or to null if the driver backed out or has been told what failed. */
export async function restoreBackup(options: RestoreOptions): Promise<"all" | "vault" | null> {
  const file = await pickFile();
  if (!file) return null;
  try {
    const header = await readHeader(file);
    const answer = await askWhatToRestore(header);
    const access = answer && (header.counts.vault > 0 ? await getVaultAccess(options) : {});
    if (!access) return null;
    const stage = (entries: VaultEntry[]) =>
      stageVault({ ...access, entries, exportedAt: header.exportedAt });
    if (answer === REPLACE) return (await restoreAll(file, stage, options)) ? "all" : null;
    await (await stage(await readVault(file, header, options.onProgress))).commit();
    return "vault";
  } finally {
    file.discard();
  }
}
