import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { PartyFilters, type Parties } from "@/components/reports/PartyFilters";
import { PeriodPicker } from "@/components/reports/PeriodPicker";
import { ReportFigures } from "@/components/reports/ReportFigures";
import { ReportSettingsSheet } from "@/components/reports/ReportSettingsSheet";
import { NotesSwitch, ShareReport } from "@/components/reports/Sharing";
import { RoundButton } from "@/components/ui/Button";
import { SettingsIcon } from "@/components/ui/icons";
import { Screen, Scroll } from "@/components/ui/Screen";
import type { DayRange } from "@/domain/calendar";
import { periodOf, rangeFault, rangeOf } from "@/domain/report/period";
import { useRead, useSettings } from "@/hooks/records";
import { openSheet } from "@/store/overlays";

export default function Reports() {
  const { yearStart } = useSettings();
  const inView: Partial<DayRange> = useLocalSearchParams();
  const [period, setPeriod] = useState(() => periodOf(inView));
  const [parties, setParties] = useState<Parties>({});
  const [hasNotes, setHasNotes] = useState(true);
  const range = rangeOf(period, yearStart);
  const fault = rangeFault(range);
  const shown = { ...range, ...parties, hasNotes: false };
  const report = useRead(["report", shown], async ({ reports }) => (fault ? null : reports.make(shown)), {
    keepPrevious: true,
  });

  function narrow(next: Parties) {
    // Notes are the driver's own until they choose to show them to this client.
    if (next.clientId !== parties.clientId) setHasNotes(!next.clientId);
    setParties(next);
  }
  const hasRecords = report && report.missions.length + report.money.length > 0;
  return (
    <Screen
      title="Reports"
      actions={
        <RoundButton
          label="Report settings"
          icon={SettingsIcon}
          onPress={() => openSheet(<ReportSettingsSheet />)}
        />
      }
      footer={
        hasRecords && (
          // The key drops a failure along with the period that it was for.
          <ShareReport
            key={JSON.stringify(shown)}
            scope={{ ...shown, hasNotes }}
            hasMissions={report.missions.length > 0}
          />
        )
      }
    >
      <Scroll>
        <PeriodPicker period={period} range={range} fault={fault} onChange={setPeriod} />
        <PartyFilters value={parties} onChange={narrow} />
        {report && <ReportFigures report={report} />}
        {hasRecords && <NotesSwitch value={hasNotes} onChange={setHasNotes} />}
      </Scroll>
    </Screen>
  );
}
