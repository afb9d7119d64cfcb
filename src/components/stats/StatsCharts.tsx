import { memo } from "react";
import type { Efficiency, MonthStats } from "@/database/queries/stats";
import { isEmpty, sumTotals } from "@/domain/stats/totals";
import { useFormat } from "@/hooks/useFormat";
import { usePlusSwitch } from "../recording/usePlusSwitch";
import { Button } from "../ui/Button";
import { TitledCard } from "../ui/Card";
import { SparklesIcon } from "../ui/icons";
import { BarChart } from "./BarChart";
import { BestHours } from "./BestHours";
import { ClientRanking } from "./ClientRanking";
import { measuresFor } from "./measures";
import { MonthRates, YearRates } from "./RateCards";
import { SourcePie } from "./SourcePie";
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

export const StatsCharts = memo(function StatsCharts({ stats, efficiency }: StatsData) {
  const { net } = measuresFor(useFormat());
  const { month, sources } = stats;
  const hasMonth = !isEmpty(stats.totals);
  const hasYear = efficiency !== null && !isEmpty(sumTotals(efficiency.months));
  return (
    <>
      {hasMonth && (
        <TitledCard title="Daily net">
          <BarChart periods={stats.days} by="day" measure={net} />
        </TitledCard>
      )}
      {hasYear && hasMonth && <MonthRates stats={stats} months={efficiency.months} />}
      {hasYear && <YearRates months={efficiency.months} />}
      {hasYear && <BestHours month={month} monthHours={efficiency.hours} />}
      {hasYear && hasMonth && <ClientRanking month={month} efficiency={efficiency} />}
      {hasYear && hasMonth && <TimeSplit month={month} time={efficiency.time} />}
      {hasMonth && <SourcePie kind="income" month={month} sources={sources} />}
      {hasMonth && <SourcePie kind="expense" month={month} sources={sources} />}
      {!efficiency && <PlusOffer />}
    </>
  );
});
