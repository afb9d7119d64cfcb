import type { ReactElement } from "react";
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
import { LongScroll, useTopOf } from "../ui/List";
import { EmptyState } from "../ui/Notice";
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

function overviewCards({ cash }: StatsData): ReactElement[] {
  if (isEmpty(cash.totals)) return [];
  return [
    <SourcePie key="income" kind="income" cash={cash} />,
    <SourcePie key="expense" kind="expense" cash={cash} />,
    <NetChart key="net" cash={cash} />,
  ];
}

function efficiencyCards({ cash, efficiency }: StatsData): ReactElement[] {
  const { period, totals } = cash;
  const ofWork = [
    <UnitFigures key="units" work={efficiency.work} />,
    <BestHours key="hours" period={period} hours={efficiency.hours} />,
    <TimeSplit key="time" period={period} work={efficiency.work} />,
  ];
  return [
    <Rates key="rates" cash={cash} efficiency={efficiency} />,
    <CashToEarned key="sum" {...sumOfPeriod({ cash, efficiency })} />,
    ...(totals.missionCount > 0 ? ofWork : []),
  ];
}

function clientCards({ cash, efficiency }: StatsData): ReactElement[] {
  if (cash.totals.missionCount === 0) return [];
  return [<ClientRanking key="clients" period={cash.period} clients={efficiency.clients} />];
}

const VIEWS = {
  overview: { label: "Overview", cardsOf: overviewCards },
  efficiency: { label: "Efficiency", cardsOf: efficiencyCards },
  clients: { label: "Clients", cardsOf: clientCards },
};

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

export function StatsViews({ view, data }: { view: ViewName; data: StatsData }) {
  const { money } = useFormat();
  const { plusMode } = useSettings();
  const list = useTopOf(view);
  const { period, totals } = data.cash;
  const kind = kindOf(period);
  const isOverview = view === "overview";
  const isOffered = !isOverview && !plusMode;
  const figure = isOverview
    ? { name: "Net", basis: "cash, by date", total: money(netCents(totals)) }
    : { name: "Earned", basis: "by finished missions", total: money(netCents(data.efficiency.totals)) };
  return (
    <LongScroll ref={list}>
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
      {isOffered ? <PlusOffer /> : VIEWS[view].cardsOf(data)}
    </LongScroll>
  );
}
