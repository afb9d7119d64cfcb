import { ExportCard } from "@/components/settings/ExportCard";
import { ImportCard } from "@/components/settings/ImportCard";
import { RealRecordsOnly } from "@/components/shell/RealRecordsOnly";
import { Screen, Scroll } from "@/components/ui/Screen";

export default function Backup() {
  return (
    <RealRecordsOnly title="Export and import">
      <Screen title="Export and import">
        <Scroll>
          <ExportCard />
          <ImportCard />
        </Scroll>
      </Screen>
    </RealRecordsOnly>
  );
}
