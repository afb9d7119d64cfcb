import { useDeferredValue } from "react";
import { MonthHeader } from "@/components/money/MonthHeader";
import { TabScreen } from "@/components/shell/TabScreen";
import { StatCards } from "@/components/stats/StatCards";
import { StatsCharts, type StatsData } from "@/components/stats/StatsCharts";
import { ChartColumnIcon } from "@/components/ui/icons";
import { EmptyState } from "@/components/ui/Notice";
import { Scroll } from "@/components/ui/Screen";
import { netCents } from "@/domain/money";
import { useRead, useSettings } from "@/hooks/records";
import { useFormat } from "@/hooks/useFormat";
import { useMonth } from "@/store/month";

export default function Stats() {
  const { money } = useFormat();
  const { plusMode } = useSettings();
  const month = useMonth();
  const data = useRead<StatsData>(
    ["stats", month, plusMode],
    async ({ stats }) => ({
      stats: await stats.month(month),
      efficiency: plusMode ? await stats.efficiency(month) : null,
    }),
    { keepPrevious: true },
  );
  // The figures at the top paint first; the charts below follow.
  const charts = useDeferredValue(data);
  const totals = data?.stats.totals;
  return (
    <TabScreen title="Stats">
      {totals && (
        <Scroll>
          <MonthHeader total={money(netCents(totals))} caption="Net" />
          {totals.missionCount === 0 && (
            <EmptyState
              icon={ChartColumnIcon}
              title="No missions this month."
              message="Finish one to see hours and distance, or choose another month."
            />
          )}
          <StatCards totals={totals} />
          {charts && <StatsCharts {...charts} />}
        </Scroll>
      )}
    </TabScreen>
  );
}
