import { memo } from "react";
import { TabScreen } from "@/components/shell/TabScreen";
import { MonthOfStats, type StatsData } from "@/components/stats/MonthOfStats";
import { useSettings } from "@/hooks/records";
import { useMonthRead } from "@/hooks/useMonthRead";

export default memo(function Stats() {
  const { plusMode } = useSettings();
  const data = useMonthRead<StatsData>(["stats", plusMode], async ({ stats }, month) => ({
    stats: await stats.month(month),
    efficiency: plusMode ? await stats.efficiency(month) : null,
  }));
  return <TabScreen title="Stats">{data && <MonthOfStats data={data} />}</TabScreen>;
});
