import { useState } from "react";
import type { VaultEntry } from "@/domain/vault";
import { useSettings, useWrite } from "@/hooks/records";
import { useTask } from "@/hooks/useTask";
import { useVaultSetup } from "@/hooks/useVaultSetup";
import { shareBackup } from "@/services/backup/files";
import { entriesWithPin } from "@/services/vault/access";
import { openSheet } from "@/store/overlays";
import { Button } from "../ui/Button";
import { TitledCard } from "../ui/Card";
import { KeyRoundIcon, UploadIcon } from "../ui/icons";
import { SwitchRow } from "../ui/Row";
import { Text } from "../ui/Text";
import { PinSheet } from "../vault/PinForms";
import { lastExportText } from "./DataSettings";
import { TaskStatus } from "./TaskStatus";

export function ExportCard() {
  const write = useWrite();
  const task = useTask("The export failed, and no file was made");
  const { lastExportAt } = useSettings();
  const hasVault = useVaultSetup() === "ready";
  const [includesVault, setIncludesVault] = useState(false);

  const share = (vault: VaultEntry[]) =>
    void task.run((onProgress) => write((repository) => shareBackup(repository, vault, onProgress)));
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
      caption="One JSON file with every record and route. It is your only copy off this phone, so keep it somewhere safe."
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
      <Button
        kind="primary"
        large
        icon={UploadIcon}
        label="Export all data"
        busy={task.isBusy}
        onPress={() => (hasVault && includesVault ? askForPin() : share([]))}
      />
      <Text variant="small" tone="soft" className="text-center">
        {lastExportText(lastExportAt)}
      </Text>
    </TitledCard>
  );
}
