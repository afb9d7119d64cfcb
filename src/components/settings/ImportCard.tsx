import { useTask } from "@/hooks/useTask";
import { restoreBackup } from "@/services/backup/restore";
import { showToast } from "@/store/overlays";
import { Button } from "../ui/Button";
import { TitledCard } from "../ui/Card";
import { DownloadIcon } from "../ui/icons";
import { askForPin } from "../vault/askForPin";
import { TaskStatus } from "./TaskStatus";

const DONE = { all: "Backup imported", vault: "Vault restored. The records are as they were." };

export function ImportCard({ onReplaced }: { onReplaced(): unknown }) {
  const task = useTask("The import failed, and nothing was changed");
  const choose = () =>
    task.run(async (onProgress) => {
      const restored = await restoreBackup({ askForPin, onProgress, onReplaced });
      if (restored) showToast(DONE[restored]);
    });
  return (
    <TitledCard
      title="Import"
      caption="Replaces the records on this phone with a backup's, or only the vault. If anything in the file is wrong, nothing changes."
    >
      <TaskStatus task={task} label="Importing" />
      <Button large icon={DownloadIcon} label="Import a backup" busy={task.isBusy} onPress={choose} />
    </TitledCard>
  );
}
