import { memo, type ReactNode, useDeferredValue } from "react";
import { View } from "react-native";
import type { CashStats, Efficiency } from "@/database/queries/stats";
import { netCents } from "@/domain/money";
import { kindOf, PERIOD_KINDS, periodRange } from "@/domain/stats/period";
import { isEmpty } from "@/domain/stats/totals";
import { useSettings } from "@/hooks/records";
import { useFormat } from "@/hooks/useFormat";
import { choosePeriod, stepPeriod, zoomPeriod } from "@/store/stats";
import { CashToEarned, openCashToEarned } from "../earned/CashToEarned";
import { PeriodHeader } from "../money/PeriodHeader";
import { ReportsButton } from "../money/ReportsButton";
import { usePlusSwitch } from "../recording/usePlusSwitch";
import { Button } from "../ui/Button";
import { Segments } from "../ui/Choices";
import { ChartColumnIcon, SparklesIcon } from "../ui/icons";
import { EmptyState } from "../ui/Notice";
import { Scroll } from "../ui/Screen";
import { BestHours } from "./BestHours";
import { ClientRanking } from "./ClientRanking";
import { NetChart } from "./NetChart";
import { Rates, UnitFigures } from "./RateCards";
import { SourcePie } from "./SourcePie";
import { StatCards } from "./StatCards";
import { TimeSplit } from "./TimeSplit";

export interface StatsData {
  cash: CashStats;
  efficiency: Efficiency;
}

const sumOfPeriod = ({ cash, efficiency }: StatsData) => ({
  range: periodRange(cash.period),
  cash: cash.totals,
  accounts: efficiency.accounts,
  awaitingCount: efficiency.totals.awaitingCount,
});

function Overview({ cash }: StatsData) {
  return (
    !isEmpty(cash.totals) && (
      <>
        <SourcePie kind="income" cash={cash} />
        <SourcePie kind="expense" cash={cash} />
        <NetChart cash={cash} />
      </>
    )
  );
}

function EfficiencyView({ cash, efficiency }: StatsData) {
  const { period, totals } = cash;
  return (
    <>
      <Rates cash={cash} efficiency={efficiency} />
      <CashToEarned {...sumOfPeriod({ cash, efficiency })} />
      {totals.missionCount > 0 && (
        <>
          <UnitFigures work={efficiency.work} />
          <BestHours period={period} hours={efficiency.hours} />
          <TimeSplit period={period} work={efficiency.work} />
        </>
      )}
    </>
  );
}

const Clients = ({ cash, efficiency }: StatsData) =>
  cash.totals.missionCount > 0 && <ClientRanking period={cash.period} clients={efficiency.clients} />;

const VIEWS = {
  overview: { label: "Overview", Charts: memo(Overview) },
  efficiency: { label: "Efficiency", Charts: memo(EfficiencyView) },
  clients: { label: "Clients", Charts: memo(Clients) },
} satisfies Record<string, { label: string; Charts(data: StatsData): ReactNode }>;

export type ViewName = keyof typeof VIEWS;

export const VIEW_OPTIONS = Object.entries(VIEWS).map(([value, { label }]) => ({
  value: value as ViewName,
  label,
}));

const KIND_LABELS = { week: "Week", month: "Month", year: "Year" };
const KIND_OPTIONS = PERIOD_KINDS.map((value) => ({ value, label: KIND_LABELS[value] }));

function PlusOffer() {
  const setPlus = usePlusSwitch();
  return (
    <EmptyState
      icon={SparklesIcon}
      title="Plus, free"
      message="Adds what an hour and a mile pay, your best hours and clients, and route recording behind other apps."
    >
      <Button kind="primary" label="Turn on Plus" onPress={() => setPlus(true)} />
    </EmptyState>
  );
}

export const StatsViews = memo(function StatsViews({ view, data }: { view: ViewName; data: StatsData }) {
  const { money } = useFormat();
  const { plusMode } = useSettings();
  // The figures at the top paint first, and the charts follow.
  const later = useDeferredValue<StatsData | null>(data, null);
  const { period, totals } = data.cash;
  const kind = kindOf(period);
  const { Charts } = VIEWS[view];
  const isOverview = view === "overview";
  const isOffered = !isOverview && !plusMode;
  const figure = isOverview
    ? { name: "Net", basis: "cash, by date", total: money(netCents(totals)) }
    : { name: "Earned", basis: "by finished missions", total: money(netCents(data.efficiency.totals)) };
  return (
    <Scroll>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <Segments
            label="Period"
            options={KIND_OPTIONS}
            value={kind}
            onChange={(chosen) => zoomPeriod(period, chosen)}
          />
        </View>
        <ReportsButton period={period} />
      </View>
      <PeriodHeader period={period} {...figure} onChoose={choosePeriod} onStep={stepPeriod} />
      {totals.missionCount === 0 && !isOffered && (
        <EmptyState
          icon={ChartColumnIcon}
          title={`No missions this ${kind}.`}
          message={`Finish one to see hours and distance, or choose another ${kind}.`}
        />
      )}
      {isOverview && (
        <StatCards
          totals={totals}
          earned={data.efficiency.totals}
          onExplain={() => openCashToEarned(sumOfPeriod(data))}
        />
      )}
      {isOffered ? <PlusOffer /> : later && <Charts {...later} />}
    </Scroll>
  );
});
