import type { Repository } from "@/database/repository";
import { useAction } from "@/hooks/records";
import { closeSheet } from "@/store/overlays";
import { Button } from "../ui/Button";
import { ArchiveIcon } from "../ui/icons";

interface ArchiveButtonProps {
  subject: keyof Pick<Repository, "vehicles" | "sources">;
  record: { id: string; archived: boolean };
}

export function ArchiveButton({ subject, record }: ArchiveButtonProps) {
  const act = useAction();
  async function toggle() {
    if (await act((repository) => repository[subject].setArchived(record.id, !record.archived))) closeSheet();
  }
  return <Button label={record.archived ? "Bring back" : "Archive"} icon={ArchiveIcon} onPress={toggle} />;
}
