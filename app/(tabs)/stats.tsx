import { memo, useState } from "react";
import { TabScreen } from "@/components/shell/TabScreen";
import { type StatsData, StatsViews, type ViewName, VIEW_OPTIONS } from "@/components/stats/StatsViews";
import { Segments } from "@/components/ui/Choices";
import { usePeriod, usePeriodRead } from "@/hooks/usePeriodRead";

export default memo(function Stats() {
  const [view, setView] = useState<ViewName>("overview");
  const period = usePeriod();
  const data = usePeriodRead<StatsData>(["stats"], period, async ({ stats }, shown) => {
    // Asked for together, so that no write comes between them.
    const [cash, efficiency] = await Promise.all([stats.cash(shown), stats.efficiency(shown)]);
    return { cash, efficiency };
  });
  return (
    <TabScreen
      title="Stats"
      footer={<Segments label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />}
    >
      {data && <StatsViews view={view} data={data} />}
    </TabScreen>
  );
});
