import { Button } from "../ui/Button";
import { ArchiveIcon } from "../ui/icons";

interface ArchiveButtonProps {
  archived: boolean;
  /** Saves the form, so that its edits are kept. */
  submitWith(change: { archived: boolean }): void;
}

export function ArchiveButton({ archived, submitWith }: ArchiveButtonProps) {
  return (
    <Button
      label={archived ? "Bring back" : "Archive"}
      icon={ArchiveIcon}
      onPress={() => submitWith({ archived: !archived })}
    />
  );
}
