import { useState } from "react";
import { Pressable, View } from "react-native";
import type { MonthStats } from "@/database/queries/stats";
import { formatMonth, shiftMonth } from "@/domain/calendar";
import { formatShare, NO_VALUE } from "@/domain/numberFormat";
import {
  changeFrom,
  type KeyedTotals,
  NO_TOTALS,
  type Rate,
  sumTotals,
  type Totals,
} from "@/domain/stats/totals";
import { UNIT_NAMES } from "@/domain/units";
import { useFormat } from "@/hooks/useFormat";
import { usePalette } from "@/theme/usePalette";
import { TitledCard } from "../ui/Card";
import { Figure } from "../ui/Figure";
import { Text } from "../ui/Text";
import { BarChart } from "./BarChart";
import { measuresFor, RATE_NAMES } from "./measures";

interface RatePickerProps {
  totals: Totals;
  before?: Totals;
  chosen: Rate;
  onChoose(rate: Rate): void;
}

/** The three rates side by side; the chosen one is charted below. */
function RatePicker({ totals, before, chosen, onChoose }: RatePickerProps) {
  const palette = usePalette();
  const measures = measuresFor(useFormat());
  return (
    <View role="radiogroup" aria-label="Rate to chart" className="flex-row gap-1.5">
      {RATE_NAMES.map((rate) => {
        const { name, shortName, tone, of, text } = measures[rate];
        const change = before ? changeFrom(of(before), of(totals)) : null;
        const [arrow, direction] = change !== null && change < 0 ? ["▼", "down"] : ["▲", "up"];
        const size = formatShare(change && Math.abs(change));
        return (
          <Pressable
            key={rate}
            role="radio"
            aria-checked={rate === chosen}
            aria-label={`${name}: ${text(of(totals))}${change ? `, ${direction} ${size}` : ""}`}
            onPress={() => onChoose(rate)}
            className="flex-1 items-center gap-0.5 rounded-button border-2 bg-raised py-2.5 active:opacity-60"
            style={{ borderColor: rate === chosen ? palette[tone] : palette.raised }}
          >
            <Figure variant="subheading" tone={tone} columns={3} insetPt={24}>
              {text(of(totals))}
            </Figure>
            <Text variant="label" maxFontSizeMultiplier={1.1} className="text-center">
              {shortName}
            </Text>
            {before && (
              // A longer mission is neither good nor bad.
              <Text
                variant="smallStrong"
                maxFontSizeMultiplier={1.1}
                numberOfLines={1}
                tone={!change || rate === "perMission" ? "soft" : change > 0 ? "gain" : "danger"}
              >
                {change === null ? NO_VALUE : change === 0 ? size : `${arrow} ${size}`}
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

export function MonthRates({ stats, months }: { stats: MonthStats; months: readonly KeyedTotals[] }) {
  const format = useFormat();
  const [rate, setRate] = useState<Rate>("perHour");
  const measure = measuresFor(format)[rate];
  return (
    <TitledCard
      title={`What does an hour, a ${UNIT_NAMES[format.unit].one} and a mission bring?`}
      caption={`After expenses, against ${formatMonth(shiftMonth(stats.month, -1), "MMMM")}.`}
    >
      <RatePicker
        totals={stats.totals}
        before={months.at(-2) ?? NO_TOTALS}
        chosen={rate}
        onChoose={setRate}
      />
      <BarChart
        periods={stats.days}
        by="day"
        measure={measure}
        overall={{ name: "the whole month", value: measure.of(stats.totals) }}
      />
    </TitledCard>
  );
}

export function YearRates({ months }: { months: readonly KeyedTotals[] }) {
  const [rate, setRate] = useState<Rate>("perHour");
  const measure = measuresFor(useFormat())[rate];
  const totals = sumTotals(months);
  return (
    <TitledCard title="Am I getting better?" caption="The same three over twelve months.">
      <RatePicker totals={totals} chosen={rate} onChoose={setRate} />
      <BarChart
        periods={months}
        by="month"
        measure={measure}
        overall={{ name: "all twelve months", value: measure.of(totals) }}
      />
    </TitledCard>
  );
}
