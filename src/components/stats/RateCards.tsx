import { useState } from "react";
import { View } from "react-native";
import type { CashStats, Efficiency } from "@/database/queries/stats";
import { changeFrom, type EarnedTotals, type Rate } from "@/domain/earned/rates";
import { perDistance } from "@/domain/money";
import { formatNumber, formatShare, NO_VALUE } from "@/domain/numberFormat";
import {
  kindOf,
  periodName,
  periodRange,
  type Stretch,
  stretchOfPart,
  stretchOfPeriod,
} from "@/domain/stats/period";
import { isEmpty } from "@/domain/stats/totals";
import { useFormat } from "@/hooks/useFormat";
import { METRIC_TONES } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { openRecords } from "../earned/openRecords";
import { awaitingText, earnedInWords, untimedText } from "../earned/wording";
import { Tiles, TitledCard } from "../ui/Card";
import { Segments } from "../ui/Choices";
import { Figure } from "../ui/Figure";
import { HourglassIcon } from "../ui/icons";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { type Bar, BarChart } from "./BarChart";
import { RATE_NAMES, rateMeasures } from "./measures";

interface RatePickerProps {
  totals: EarnedTotals;
  before: EarnedTotals | undefined;
  chosen: Rate;
  onChoose(rate: Rate): void;
}

/** The three rates side by side; the chosen one is charted below. */
function RatePicker({ totals, before, chosen, onChoose }: RatePickerProps) {
  const palette = usePalette();
  const measures = rateMeasures(useFormat());
  const values = Object.values(measures).map(({ of, text }) => text(of(totals)));
  return (
    <View role="radiogroup" aria-label="Rate to chart" className="flex-row gap-1.5">
      {RATE_NAMES.map((rate) => {
        const { name, shortName, tone, of, text } = measures[rate];
        const change = before ? changeFrom(of(before), of(totals)) : null;
        const [arrow, direction] = change !== null && change < 0 ? ["▼", "down"] : ["▲", "up"];
        const size = formatShare(change && Math.abs(change));
        return (
          <Touchable
            key={rate}
            role="radio"
            aria-checked={rate === chosen}
            aria-label={`${name}: ${text(of(totals))}${change ? `, ${direction} ${size}` : ""}`}
            onPress={() => onChoose(rate)}
            className="flex-1 items-center gap-0.5 rounded-button border-2 bg-raised py-2.5 active:opacity-60"
            style={{ borderColor: rate === chosen ? palette[tone] : palette.raised }}
          >
            <Figure variant="subheading" tone={tone} peers={values} columns={3} insetPt={24}>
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
          </Touchable>
        );
      })}
    </View>
  );
}

export function Rates({
  cash: { period, parts: cashParts },
  efficiency,
}: {
  cash: CashStats;
  efficiency: Efficiency;
}) {
  const format = useFormat();
  const [rate, setRate] = useState<Rate>("perHour");
  const [wantsTrend, setWantsTrend] = useState(false);
  const measure = rateMeasures(format)[rate];
  const { totals, parts, trend } = efficiency;
  const previous = trend.at(-2);
  const before = previous?.missionCount ? previous : undefined;
  const kind = kindOf(period);
  const showsTrend = wantsTrend && kind !== "year";

  const barOf = (earned: EarnedTotals, stretch: Stretch, hasCash = false): Bar => ({
    ...stretch,
    value: measure.of(earned),
    awaitsPay: earned.awaitingCount > 0,
    detail: hasCash || earned.missionCount + earned.awaitingCount > 0 ? earnedInWords(earned, format) : null,
  });
  const bars = showsTrend
    ? trend.map((earned, index) => barOf(earned, stretchOfPeriod(earned.key, index)))
    : parts.map((earned, index) =>
        barOf(
          earned,
          stretchOfPart(period, earned.key, index),
          cashParts[index] && !isEmpty(cashParts[index]),
        ),
      );
  const untimed = totals.untimedCount > 0 ? ` ${untimedText(totals.untimedCount)}.` : "";
  const reaches = [
    { value: false, label: "By day" },
    { value: true, label: `12 ${kind}s` },
  ];
  return (
    <>
      <TitledCard
        title="What does an hour bring?"
        caption={`Earned after costs${before ? `, against ${periodName(before.key)}` : ""}.${untimed}`}
      >
        <RatePicker totals={totals} before={before} chosen={rate} onChoose={setRate} />
        {kind !== "year" && (
          <Segments label="Bars" options={reaches} value={wantsTrend} onChange={setWantsTrend} />
        )}
        {bars.some(({ detail }) => detail !== null) && (
          <BarChart
            bars={bars}
            by={showsTrend ? kind : kind === "year" ? "month" : "day"}
            measure={measure}
            records="earned"
            overall={{
              name: showsTrend ? periodName(period) : `the whole ${kind}`,
              value: measure.of(totals),
            }}
          />
        )}
      </TitledCard>
      {totals.awaitingCount > 0 && (
        <Row
          title={awaitingText(totals.awaitingCount)}
          detail="Left out of these rates, with their hours and costs"
          icon={HourglassIcon}
          tone="warning"
          onPress={() =>
            openRecords({ title: "Awaiting pay", records: { ...periodRange(period), of: "awaiting" } })
          }
        />
      )}
    </>
  );
}

export function UnitFigures({ work }: { work: Efficiency["work"] }) {
  const { money, unit } = useFormat();
  const { costCents, distanceM, payPerStopCents, stopsPerHour, failedShare } = work;
  return (
    <View className="gap-2">
      <Tiles
        tiles={[
          {
            label: `Cost per ${unit}`,
            value: money(perDistance(costCents, distanceM, unit)),
            tone: METRIC_TONES.expense,
          },
          { label: "Pay per stop", value: money(payPerStopCents), tone: METRIC_TONES.income },
        ]}
      />
      <Tiles
        tiles={[
          {
            label: "Stops per hour",
            value: stopsPerHour === null ? NO_VALUE : formatNumber(stopsPerHour, 1),
          },
          { label: "Failed stops", value: formatShare(failedShare) },
        ]}
      />
    </View>
  );
}
