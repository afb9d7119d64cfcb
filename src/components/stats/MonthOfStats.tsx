import { memo, type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";
import type { Efficiency, MonthStats } from "@/database/queries/stats";
import { netCents } from "@/domain/money";
import { isEmpty, sumTotals } from "@/domain/stats/totals";
import { useFormat } from "@/hooks/useFormat";
import { MonthHeader } from "../money/MonthHeader";
import { usePlusSwitch } from "../recording/usePlusSwitch";
import { Button } from "../ui/Button";
import { TitledCard } from "../ui/Card";
import { ChartColumnIcon, SparklesIcon } from "../ui/icons";
import { EmptyState } from "../ui/Notice";
import { List } from "../ui/Screen";
import { BarChart } from "./BarChart";
import { BestHours } from "./BestHours";
import { ClientRanking } from "./ClientRanking";
import { measuresFor } from "./measures";
import { MonthRates, YearRates } from "./RateCards";
import { SourcePie } from "./SourcePie";
import { StatCards } from "./StatCards";
import { TimeSplit } from "./TimeSplit";

function PlusOffer() {
  const setPlus = usePlusSwitch();
  return (
    <TitledCard
      title="Plus, free"
      caption="Adds what an hour and a mile pay, your best hours and clients, and route recording behind other apps."
    >
      <Button icon={SparklesIcon} label="Turn on Plus" onPress={() => setPlus(true)} />
    </TitledCard>
  );
}

export interface StatsData {
  stats: MonthStats;
  /** Null without Plus. */
  efficiency: Efficiency | null;
}

function DailyNet({ days }: Pick<MonthStats, "days">) {
  const { net } = measuresFor(useFormat());
  return (
    <TitledCard title="Daily net">
      <BarChart periods={days} by="day" measure={net} />
    </TitledCard>
  );
}

interface Chart {
  id: string;
  card: ReactElement;
}

function chartsOf({ stats, efficiency }: StatsData): Chart[] {
  const { month, sources } = stats;
  const hasMonth = !isEmpty(stats.totals);
  const hasYear = efficiency !== null && !isEmpty(sumTotals(efficiency.months));
  const cards = {
    daily: hasMonth && <DailyNet days={stats.days} />,
    rates: hasYear && hasMonth && <MonthRates stats={stats} months={efficiency.months} />,
    year: hasYear && <YearRates months={efficiency.months} />,
    hours: hasYear && <BestHours month={month} monthHours={efficiency.hours} />,
    clients: hasYear && hasMonth && <ClientRanking month={month} efficiency={efficiency} />,
    time: hasYear && hasMonth && <TimeSplit month={month} time={efficiency.time} />,
    income: hasMonth && <SourcePie kind="income" month={month} sources={sources} />,
    expenses: hasMonth && <SourcePie kind="expense" month={month} sources={sources} />,
    offer: !efficiency && <PlusOffer />,
  };
  return Object.entries(cards).flatMap(([id, card]) => (card ? { id, card } : []));
}

const renderChart = ({ item }: { item: Chart }) => <View className="pb-1">{item.card}</View>;

export const MonthOfStats = memo(function MonthOfStats({ data }: { data: StatsData }) {
  const { money } = useFormat();
  // The figures at the top paint first, and the charts follow.
  const later = useDeferredValue(data);
  const charts = useMemo(() => chartsOf(later), [later]);
  // A chart is drawn when the driver nears it. It then stays, to keep what was chosen on it.
  const [drawnCount, setDrawnCount] = useState(1);
  const { month, totals } = data.stats;
  const header = (
    <>
      <MonthHeader month={month} total={money(netCents(totals))} caption="Net" />
      {totals.missionCount === 0 && (
        <EmptyState
          icon={ChartColumnIcon}
          title="No missions this month."
          message="Finish one to see hours and distance, or choose another month."
        />
      )}
      <StatCards totals={totals} />
    </>
  );
  return (
    <List
      data={charts.slice(0, drawnCount)}
      header={header}
      renderItem={renderChart}
      initialNumToRender={charts.length}
      onEndReached={() => setDrawnCount(drawnCount + 1)}
      onEndReachedThreshold={1}
    />
  );
});
