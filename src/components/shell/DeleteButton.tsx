import { useAction, type Work } from "@/hooks/records";
import { closeSheet, confirm } from "@/store/overlays";
import { RoundButton } from "../ui/Button";
import { TrashIcon } from "../ui/icons";

interface DeleteButtonProps {
  noun: string;
  message?: string;
  remove: Work;
}

/** For a sheet's header: asks, deletes and closes the sheet. */
export function DeleteButton({ noun, message = "This can't be undone.", remove }: DeleteButtonProps) {
  const act = useAction();
  async function askAndDelete() {
    const isSure = await confirm({
      title: `Delete this ${noun}?`,
      message,
      label: "Delete",
      isDestructive: true,
    });
    if (isSure && (await act(remove))) closeSheet();
  }
  return <RoundButton label={`Delete ${noun}`} icon={TrashIcon} onPress={askAndDelete} />;
}
