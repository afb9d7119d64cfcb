import { View } from "react-native";
import { formatDuration } from "@/domain/calendar";
import { type EarnedTotals, RATES } from "@/domain/earned/rates";
import { formatNumber } from "@/domain/numberFormat";
import type { Totals } from "@/domain/stats/totals";
import { useFormat } from "@/hooks/useFormat";
import { METRIC_TONES } from "@/theme/tokens";
import { CARD, IconTile } from "../ui/Card";
import { Figure } from "../ui/Figure";
import {
  BriefcaseIcon,
  ClockIcon,
  GaugeIcon,
  TrendingDownIcon,
  TrendingUpIcon,
  WalletIcon,
} from "../ui/icons";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface StatCardsProps {
  totals: Totals;
  earned: EarnedTotals;
  /** For the one figure that is not cash. */
  onExplain(): void;
}

export function StatCards({ totals, earned, onExplain }: StatCardsProps) {
  const { money, distance } = useFormat();
  const cards = [
    { label: "Income", value: money(totals.incomeCents), icon: TrendingUpIcon, tone: METRIC_TONES.income },
    {
      label: "Expenses",
      value: money(totals.expenseCents),
      icon: TrendingDownIcon,
      tone: METRIC_TONES.expense,
    },
    {
      label: "Earned / hour",
      value: money(RATES.perHour(earned)),
      icon: WalletIcon,
      tone: METRIC_TONES.hours,
      onPress: onExplain,
    },
    { label: "Distance", value: distance(totals.distanceM), icon: GaugeIcon, tone: METRIC_TONES.distance },
    { label: "Hours", value: formatDuration(totals.durationMs), icon: ClockIcon, tone: METRIC_TONES.hours },
    {
      label: "Missions",
      value: formatNumber(totals.missionCount),
      icon: BriefcaseIcon,
      tone: METRIC_TONES.missions,
    },
  ];
  const values = cards.map(({ value }) => value);
  return (
    <View className="flex-row flex-wrap gap-3">
      {cards.map(({ label, value, icon, tone, onPress }) => {
        const frame = { "aria-label": `${label}: ${value}`, className: `${CARD} grow basis-2/5 gap-2 p-3.5` };
        const content = (
          <>
            <View className="flex-row items-center gap-2">
              <IconTile icon={icon} tone={tone} size={28} />
              <Text variant="label" maxFontSizeMultiplier={1.15} className="shrink">
                {label}
              </Text>
            </View>
            <Figure variant="heading" peers={values} columns={2} insetPt={40}>
              {value}
            </Figure>
          </>
        );
        return onPress ? (
          <Touchable
            key={label}
            role="button"
            {...frame}
            className={`${frame.className} active:bg-pressed`}
            onPress={onPress}
          >
            {content}
          </Touchable>
        ) : (
          <View key={label} accessible role="group" {...frame}>
            {content}
          </View>
        );
      })}
    </View>
  );
}
