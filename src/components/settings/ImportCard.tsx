import type { RecordCounts } from "@/domain/backup/format";
import { type Waiver, waiverFor } from "@/domain/backup/missionRules";
import { dayAt, formatFullDay } from "@/domain/calendar";
import { RuleError } from "@/domain/errors";
import { countOf } from "@/domain/numberFormat";
import { useRepository, useWrite } from "@/hooks/records";
import { useTask } from "@/hooks/useTask";
import { useVaultSetup } from "@/hooks/useVaultSetup";
import { chooseBackup, type ChosenBackup, restoreBackup } from "@/services/backup/files";
import { unlockWithPin } from "@/services/vault/access";
import { confirm, openSheet, showToast } from "@/store/overlays";
import { useVault } from "@/store/vault";
import { Button } from "../ui/Button";
import { TitledCard } from "../ui/Card";
import { DownloadIcon } from "../ui/icons";
import { NewPinSheet, PinSheet } from "../vault/PinForms";
import { TaskStatus } from "./TaskStatus";

function inWords({ missions, transactions, clients, vehicles }: RecordCounts): string {
  return `${countOf(missions, "mission")}, ${countOf(transactions, "transaction")}, ${countOf(clients, "client")} and ${countOf(vehicles, "vehicle")}`;
}

function askToReplace({ exportedAt, counts }: ChosenBackup, present: RecordCounts): Promise<boolean> {
  const vault =
    counts.vault > 0 ? `The file's vault (${counts.vault}) replaces yours.` : "The vault stays as it is.";
  const message = `The backup of ${formatFullDay(dayAt(exportedAt))} holds ${inWords(counts)}.\n\nThis phone's ${inWords(present)} will go. ${vault}`;
  return confirm({ title: "Replace all records?", message, label: "Replace", isDestructive: true });
}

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

export function ImportCard() {
  const repository = useRepository();
  const write = useWrite();
  const task = useTask("The import failed, and nothing was changed");
  const vaultSetup = useVaultSetup();

  const restore = (backup: ChosenBackup) =>
    task.run(async (onProgress) => {
      const attempt = (waived: Waiver[]): Promise<void> =>
        write((records) => restoreBackup(records, backup, { onProgress, waived })).catch(
          async (error: unknown) => {
            const waiver = waiverFor(error);
            if (!waiver || !(await confirm(WAIVER_QUESTIONS[waiver]))) throw error;
            await attempt([...waived, waiver]);
          },
        );
      await attempt([]).finally(backup.file.discard);
      showToast("Backup imported");
    });

  async function choose() {
    let ready: ChosenBackup | undefined;
    await task.run(async () => {
      const backup = await chooseBackup();
      if (!backup) return;
      if (!(await askToReplace(backup, await repository.backup.counts()))) return backup.file.discard();
      if (backup.counts.vault === 0 || useVault.getState().entries) ready = backup;
      else if (vaultSetup === "noPin")
        openSheet(<NewPinSheet hasPin={false} onSaved={() => restore(backup)} />);
      else if (vaultSetup === "ready")
        openSheet(
          <PinSheet
            reason="The backup holds vault entries."
            check={unlockWithPin}
            onAccepted={() => restore(backup)}
          />,
        );
      else
        throw new RuleError(
          "The backup holds vault entries, but this phone's vault can't be read. Erase the vault first.",
        );
    });
    if (ready) await restore(ready);
  }

  return (
    <TitledCard
      title="Import"
      caption="Replaces the records on this phone with a backup's. If anything in the file is wrong, nothing changes."
    >
      <TaskStatus task={task} label="Importing" />
      <Button large icon={DownloadIcon} label="Import a backup" busy={task.isBusy} onPress={choose} />
    </TitledCard>
  );
}
