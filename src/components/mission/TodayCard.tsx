import { useState } from "react";
import { View } from "react-native";
import type { Dashboard, HomeFigures } from "@/database/queries/stats";
import { formatDuration } from "@/domain/calendar";
import { RATES } from "@/domain/earned/rates";
import { netCents } from "@/domain/money";
import { countOf } from "@/domain/numberFormat";
import { useFormat } from "@/hooks/useFormat";
import { METRIC_TONES } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { openCashToEarned } from "../earned/CashToEarned";
import { Tiles } from "../ui/Card";
import { Segments } from "../ui/Choices";
import { Figure } from "../ui/Figure";
import { Glyph } from "../ui/Glyph";
import { ChevronRightIcon } from "../ui/icons";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const REACHES = [
  { value: "today", label: "Today" },
  { value: "week", label: "Week" },
] as const;

/** The work behind the cash. It opens the sum from one to the other. */
function WorkLine({ figures }: { figures: HomeFigures }) {
  const palette = usePalette();
  const { money } = useFormat();
  const { cash, earned, accounts } = figures;
  const rate = earned.missionCount > 0 ? `${money(RATES.perHour(earned))} per hour earned` : "awaiting pay";
  return (
    <Touchable
      role="button"
      onPress={() =>
        openCashToEarned({ range: figures, cash, accounts, awaitingCount: earned.awaitingCount })
      }
      className="-my-3 min-h-12 flex-row items-center gap-1 active:opacity-60"
    >
      <Text variant="small" tone="soft" className="shrink">
        {`${countOf(cash.missionCount, "mission")} · ${formatDuration(cash.durationMs)} h · ${rate}`}
      </Text>
      <Glyph icon={ChevronRightIcon} size={14} color={palette.soft} />
    </Touchable>
  );
}

export function TodayCard({ dashboard }: { dashboard: Dashboard }) {
  const [reach, setReach] = useState<"today" | "week">("today");
  const { money, distance } = useFormat();
  const figures = dashboard[reach];
  const { cash } = figures;
  const period = reach === "week" ? "this week" : figures.from < figures.to ? "since yesterday" : "today";
  const net = netCents(cash);
  return (
    <>
      <View className="gap-1 rounded-hero border border-divider bg-card px-5 pb-5 pt-3">
        <View className="-mr-2 flex-row items-center gap-2">
          <Text variant="label" className="flex-1">{`${period} · cash\u00a0net`}</Text>
          <View className="w-36">
            <Segments label="Period" options={REACHES} value={reach} onChange={setReach} />
          </View>
        </View>
        <View accessible role="group" aria-label={`Net ${period}: ${money(net)}`}>
          <Figure variant="hero" insetPt={42} tone={net < 0 ? "danger" : "ink"}>
            {money(net)}
          </Figure>
        </View>
        {cash.missionCount > 0 ? (
          <WorkLine figures={figures} />
        ) : (
          <Text variant="small" tone="soft">{`No missions finished ${period}`}</Text>
        )}
      </View>
      <Tiles
        tiles={[
          { label: "Income", value: money(cash.incomeCents), tone: METRIC_TONES.income },
          { label: "Expenses", value: money(cash.expenseCents), tone: METRIC_TONES.expense },
          { label: "Driven", value: distance(cash.distanceM), tone: METRIC_TONES.distance },
        ]}
      />
    </>
  );
}
