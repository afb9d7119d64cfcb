import { useState } from "react";
import { lastExportText } from "@/domain/backupAge";
import type { VaultEntry } from "@/domain/vault";
import { useTask } from "@/hooks/useTask";
import { useVaultSetup } from "@/hooks/useVaultSetup";
import { shareBackup } from "@/services/backup/files";
import { entriesWithPin } from "@/services/vault/access";
import { openSheet } from "@/store/overlays";
import { Button } from "../ui/Button";
import { TitledCard } from "../ui/Card";
import { KeyRoundIcon, UploadIcon } from "../ui/icons";
import { Banner } from "../ui/Notice";
import { SwitchRow } from "../ui/Row";
import { Text } from "../ui/Text";
import { PinSheet } from "../vault/PinForms";
import { TaskStatus } from "./TaskStatus";

interface ExportCardProps {
  /** Left out where the settings can't be read. */
  lastExportAt?: number | null;
  onExported?(): void;
}

export function ExportCard({ lastExportAt, onExported }: ExportCardProps) {
  const task = useTask("The export failed, and no file was made");
  const hasVault = useVaultSetup() === "ready";
  const [includesVault, setIncludesVault] = useState(false);
  const [warning, setWarning] = useState<string | null>(null);

  const share = (vault: VaultEntry[]) =>
    void task.run(async (onProgress) => {
      setWarning(null);
      setWarning(await shareBackup(vault, onProgress));
      onExported?.();
    });
  // Asked every time, even while the vault is unlocked.
  const askForPin = () =>
    openSheet(
      <PinSheet
        reason="The vault's entries will be readable by anyone who has the file."
        check={async (pin) => share(await entriesWithPin(pin))}
      />,
    );
  return (
    <TitledCard
      title="Export"
      caption="One JSON file with every record and route. Save it somewhere safe, off this phone."
    >
      {hasVault && (
        <SwitchRow
          title="Include vault"
          detail="Not encrypted in the file"
          icon={KeyRoundIcon}
          tone="violet"
          value={includesVault}
          onChange={setIncludesVault}
        />
      )}
      <TaskStatus task={task} label="Exporting" />
      {warning && <Banner message={warning} />}
      <Button
        kind="primary"
        large
        icon={UploadIcon}
        label="Export all data"
        busy={task.isBusy}
        onPress={() => (hasVault && includesVault ? askForPin() : share([]))}
      />
      {lastExportAt !== undefined && (
        <Text variant="small" tone="soft" className="text-center">
          {lastExportText(lastExportAt)}
        </Text>
      )}
    </TitledCard>
  );
}
