import { useState } from "react";
import { View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import type { Efficiency, RecordsFilter } from "@/database/queries/stats";
import { formatDuration, type Month, monthRange } from "@/domain/calendar";
import { netCents } from "@/domain/money";
import { NO_VALUE } from "@/domain/numberFormat";
import { NO_TOTALS, RATES, type Totals } from "@/domain/stats/totals";
import { type Format, useFormat } from "@/hooks/useFormat";
import { METRIC_TONES, type Tone } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { TitledCard } from "../ui/Card";
import { Chips } from "../ui/Choices";
import { Figure } from "../ui/Figure";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { openRecords, useChartWidth } from "./chartParts";
import { UnlinkedNote } from "./UnlinkedNote";

interface Criterion {
  label: string;
  tone: Tone;
  of(totals: Totals): number | null;
  text(value: number | null): string;
}

function criteriaFor({ money, distance, unit }: Format) {
  const hours = (ms: number | null) => (ms === null ? NO_VALUE : `${formatDuration(ms)} h`);
  return {
    perHour: { label: "Per hour", tone: METRIC_TONES.hours, of: RATES.perHour, text: money },
    perDistance: {
      label: `Per ${unit}`,
      tone: METRIC_TONES.distance,
      of: (totals) => RATES.perDistance(totals, unit),
      text: money,
    },
    net: { label: "Net", tone: METRIC_TONES.net, of: netCents, text: money },
    income: { label: "Income", tone: METRIC_TONES.income, of: (totals) => totals.incomeCents, text: money },
    expenses: {
      label: "Expenses",
      tone: METRIC_TONES.expense,
      of: (totals) => totals.expenseCents,
      text: money,
    },
    hours: { label: "Hours", tone: METRIC_TONES.hours, of: (totals) => totals.durationMs, text: hours },
    distance: {
      label: "Distance",
      tone: METRIC_TONES.distance,
      of: (totals) => totals.distanceM,
      text: distance,
    },
  } satisfies Record<string, Criterion>;
}

function RankBar({ value, low, high, tone }: { value: number; low: number; high: number; tone: Tone }) {
  const palette = usePalette();
  const width = useChartWidth();
  const x = (at: number) => ((at - low) / (high - low || 1)) * width;
  return (
    <Svg width={width} height={10}>
      <Rect y={1} width={width} height={8} rx={4} fill={palette.pressed} />
      <Rect
        x={x(Math.min(0, value))}
        y={1}
        width={Math.abs(x(value) - x(0))}
        height={8}
        rx={4}
        fill={palette[value < 0 ? "danger" : tone]}
      />
      {low < 0 && <Line x1={x(0)} x2={x(0)} y1={0} y2={10} stroke={palette.ink} />}
    </Svg>
  );
}

export function ClientRanking({ month, efficiency }: { month: Month; efficiency: Efficiency }) {
  const criteria = criteriaFor(useFormat());
  const [rankBy, setRankBy] = useState<keyof typeof criteria>("perHour");
  const criterion: Criterion = criteria[rankBy];
  const range = monthRange(month);
  const { unlinked } = efficiency.hours;

  const rank = (totals: Totals) => criterion.of(totals) ?? -Number.MAX_VALUE;
  const rows: { title: string; totals: Totals; records: RecordsFilter }[] = [...efficiency.clients]
    .sort((one, other) => rank(other) - rank(one))
    .map((client) => ({
      title: client.name + (client.deleted ? " (deleted)" : ""),
      totals: client,
      records: { ...range, clientId: client.key },
    }));
  if (unlinked.incomeCents + unlinked.expenseCents > 0) {
    rows.push({
      title: "Not linked to a mission",
      totals: { ...NO_TOTALS, ...unlinked },
      records: { ...range, only: "unlinked" },
    });
  }
  const values = rows.map(({ totals }) => criterion.of(totals) ?? 0);
  const options = Object.entries(criteria).map(([value, { label }]) => ({
    value: value as typeof rankBy,
    label,
  }));

  return (
    <TitledCard title="Who is worth it?" caption="A client's money is what is linked to its missions.">
      <Chips label="Rank by" options={options} value={rankBy} onChange={setRankBy} shownAtFirst={3} />
      <UnlinkedNote money={efficiency.hours} />
      {rows.map((row, index) => (
        <Touchable
          key={row.records.clientId ?? "unlinked"}
          role="button"
          onPress={() => openRecords(row)}
          className="gap-2 border-t border-divider pt-3 active:opacity-60"
        >
          <View className="flex-row gap-3">
            <Text variant="strong" numberOfLines={2} className="min-w-0 flex-1">
              {row.title}
            </Text>
            <Text variant="strong">{criterion.text(criterion.of(row.totals))}</Text>
          </View>
          <RankBar
            value={values[index] ?? 0}
            low={Math.min(0, ...values)}
            high={Math.max(0, ...values)}
            tone={criterion.tone}
          />
          <View className="flex-row flex-wrap gap-y-2">
            {Object.values<Criterion>(criteria)
              .filter((other) => other !== criterion)
              .map(({ label, of, text }) => (
                <View key={label} className="w-1/3">
                  <Text variant="label" maxFontSizeMultiplier={1.1}>
                    {label}
                  </Text>
                  <Figure variant="small" columns={3} insetPt={14}>
                    {text(of(row.totals))}
                  </Figure>
                </View>
              ))}
          </View>
        </Touchable>
      ))}
    </TitledCard>
  );
}
