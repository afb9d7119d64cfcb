import { router } from "expo-router";
import { backupGapsText, lastExportText } from "@/domain/backupAge";
import { goHome } from "@/hooks/navigation";
import { useAction, useSettings } from "@/hooks/records";
import { vaultExportedAt } from "@/services/vault/backups";
import { wipeEverything } from "@/services/wipe";
import { confirm, showToast } from "@/store/overlays";
import { DownloadIcon, FileSpreadsheetIcon, TrashIcon } from "../ui/icons";
import { Row } from "../ui/Row";

export function DataSettings() {
  const act = useAction();
  const { lastExportAt } = useSettings();

  async function askAndWipe() {
    const gaps = backupGapsText(lastExportAt, await vaultExportedAt().catch(() => null));
    const message = `Every mission, route, transaction and vault entry on this phone is deleted for good, with the PIN and the settings.\n\n${gaps}`;
    const isSure = await confirm({
      title: "Wipe all data?",
      message,
      label: "Wipe everything",
      isDestructive: true,
    });
    if (!isSure || !(await act(wipeEverything))) return;
    goHome();
    showToast("All data was wiped");
  }

  return (
    <>
      <Row
        title="Export and import"
        detail={lastExportText(lastExportAt)}
        icon={DownloadIcon}
        tone="info"
        onPress={() => router.navigate("/backup")}
      />
      <Row
        title="Bring in past work"
        detail="From a spreadsheet or another tracker"
        icon={FileSpreadsheetIcon}
        tone="info"
        onPress={() => router.navigate("/sheet")}
      />
      <Row title="Wipe all data" icon={TrashIcon} tone="danger" onPress={askAndWipe} />
    </>
  );
}
