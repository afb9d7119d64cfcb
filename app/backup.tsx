import { ExportCard } from "@/components/settings/ExportCard";
import { ImportCard } from "@/components/settings/ImportCard";
import { RealRecordsOnly } from "@/components/shell/RealRecordsOnly";
import { Screen, Scroll } from "@/components/ui/Screen";
import { useSettings } from "@/hooks/records";
import { useRefresh } from "@/hooks/useRefresh";

export default function Backup() {
  const { lastExportAt } = useSettings();
  const refresh = useRefresh();
  return (
    <RealRecordsOnly title="Export and import">
      <Screen title="Export and import">
        <Scroll>
          <ExportCard lastExportAt={lastExportAt} onExported={refresh} />
          <ImportCard onReplaced={refresh} />
        </Scroll>
      </Screen>
    </RealRecordsOnly>
  );
}
