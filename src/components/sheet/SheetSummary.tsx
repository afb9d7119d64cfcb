import { View } from "react-native";
import { formatDuration, formatFullDay } from "@/domain/calendar";
import { workedMs } from "@/domain/mission";
import { countOf, formatNumber } from "@/domain/numberFormat";
import type { Entry } from "@/domain/sheet/entry";
import { type Plan, totalsOf } from "@/domain/sheet/plan";
import { useFormat } from "@/hooks/useFormat";
import { METRIC_TONES } from "@/theme/tokens";
import { KINDS } from "../money/kinds";
import { Fact, Tiles, TitledCard } from "../ui/Card";
import { Text } from "../ui/Text";

export const inWords = (missionCount: number, moneyCount: number): string =>
  [missionCount > 0 && countOf(missionCount, "mission"), moneyCount > 0 && countOf(moneyCount, "transaction")]
    .filter(Boolean)
    .join(" and ");

function FirstRow({ entry: { day, clientName, mission, amounts } }: { entry: Entry }) {
  const { money, distance } = useFormat();
  const durationMs = mission && workedMs(mission, mission.pauses);
  const figures = [
    durationMs && `${formatDuration(durationMs)} h`,
    mission && distance(mission.distanceM),
    ...amounts.map(
      ({ kind, amountCents, sourceName }) => `${sourceName} ${KINDS[kind].sign}${money(amountCents)}`,
    ),
  ];
  return (
    <View className="border-t border-divider pt-2">
      <Text variant="smallStrong">{[formatFullDay(day), clientName].filter(Boolean).join(" · ")}</Text>
      <Text variant="small" tone="soft">
        {figures.filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}

export function SheetSummary({ plan }: { plan: Plan }) {
  const { money, distance } = useFormat();
  const totals = totalsOf(plan);
  const leftOut =
    plan.leftOut.length > 0 ? ` ${countOf(plan.leftOut.length, "row")} left out, listed below.` : "";
  if (!totals.days) return <TitledCard title="Nothing to bring in" caption={leftOut.trim()} />;
  const untimed =
    totals.untimedCount > 0
      ? ` ${formatNumber(totals.untimedCount)} without times, which count for distance and money but no hourly rate.`
      : "";
  return (
    <>
      <TitledCard
        title={inWords(plan.missions.length, plan.money.length)}
        caption={`${formatFullDay(totals.days.from)} to ${formatFullDay(totals.days.to)}.${untimed}${leftOut}`}
      >
        <View className="gap-2">
          <Tiles
            inCard
            tiles={[
              { label: "Distance", value: distance(totals.distanceM), tone: METRIC_TONES.distance },
              { label: "Hours", value: formatDuration(totals.durationMs), tone: METRIC_TONES.hours },
            ]}
          />
          <Tiles
            inCard
            tiles={[
              { label: "Income", value: money(totals.incomeCents), tone: METRIC_TONES.income },
              { label: "Expenses", value: money(totals.expenseCents), tone: METRIC_TONES.expense },
            ]}
          />
        </View>
        {(["clients", "vehicles", "sources"] as const).map(
          (list) =>
            plan.added[list].length > 0 && (
              <Fact
                key={list}
                label={`New ${list}`}
                value={plan.added[list].map(({ name }) => name).join(", ")}
              />
            ),
        )}
      </TitledCard>
      <TitledCard title="The first rows">
        {plan.firstRows.map((entry, index) => (
          <FirstRow key={index} entry={entry} />
        ))}
      </TitledCard>
    </>
  );
}
