import { View } from "react-native";
import { formatDuration } from "@/domain/calendar";
import { netCents, perHour } from "@/domain/money";
import { countOf } from "@/domain/numberFormat";
import type { Totals } from "@/domain/stats/totals";
import { useFormat } from "@/hooks/useFormat";
import { METRIC_TONES } from "@/theme/tokens";
import { Tiles } from "../ui/Card";
import { Figure } from "../ui/Figure";
import { Text } from "../ui/Text";

export function TodayCard({ totals, isSinceYesterday }: { totals: Totals; isSinceYesterday: boolean }) {
  const period = isSinceYesterday ? "since yesterday" : "today";
  const { money, distance } = useFormat();
  const net = netCents(totals);
  const worked = `${countOf(totals.missionCount, "mission")} · ${formatDuration(totals.durationMs)} h · ${money(perHour(net, totals.durationMs))} per hour`;
  return (
    <>
      <View
        accessible
        role="group"
        aria-label={`Net ${period}:  ${money(net)}`}
        className="gap-1 rounded-hero border border-divider bg-card p-5"
      >
        <Text variant="label">{period} · net</Text>
        <Figure variant="hero" insetPt={42} tone={net < 0 ? "danger" : "ink"}>
          {money(net)}
        </Figure>
        <Text variant="small" tone="soft">
          {totals.missionCount > 0 ? worked : "No missions finished today"}
        </Text>
      </View>
      <Tiles
        tiles={[
          { label: "Income", value: money(totals.incomeCents), tone: METRIC_TONES.income },
          { label: "Expenses", value: money(totals.expenseCents), tone: METRIC_TONES.expense },
          { label: "Driven", value: distance(totals.distanceM), tone: METRIC_TONES.distance },
        ]}
      />
    </>
  );
}
