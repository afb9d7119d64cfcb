import { arc, pie, type PieArcDatum } from "d3-shape";
import { Fragment, useState } from "react";
import { View } from "react-native";
import { G, Path } from "react-native-svg";
import { type Month, monthRange } from "@/domain/calendar";
import { formatShare } from "@/domain/numberFormat";
import type { MoneyKind } from "@/domain/records";
import type { SourceTotal } from "@/domain/stats/totals";
import { useFormat } from "@/hooks/useFormat";
import type { Tone } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { Button } from "../ui/Button";
import { TitledCard } from "../ui/Card";
import { SvgLabel } from "../ui/SvgLabel";
import { Canvas, openRecords, Readout, useChartWidth } from "./chartParts";
import { LegendRow } from "./LegendRow";
import { useSelection } from "./useSelection";

const SIZE = 176;
const RADII = { inner: 50, outer: 82, selected: 88 };
/** Narrower slices have no room for their number. */
const LABELLED_RADIANS = 0.25;
const TITLES = { income: "Income by source", expense: "Expenses by source" };
// The first is the metric's own colour. Sources past these share the grey.
const TONES: Record<MoneyKind, readonly Tone[]> = {
  income: ["gain", "info", "violet", "warning", "teal", "ink"],
  expense: ["danger", "warning", "violet", "info", "teal", "ink"],
};

type Slice = PieArcDatum<SourceTotal>;

export function SourcePie({
  kind,
  month,
  sources,
}: {
  kind: MoneyKind;
  month: Month;
  sources: readonly SourceTotal[];
}) {
  const palette = usePalette();
  const { money } = useFormat();
  const middle = useChartWidth() / 2;
  const [showsAll, setShowsAll] = useState(false);
  const ofKind = sources.filter((source) => source.kind === kind);
  const slices = pie<SourceTotal>()
    .sort(null)
    .value(({ amountCents }) => amountCents)(ofKind);
  const { selected, select, step } = useSelection(slices, ({ data }) => data.id);
  if (slices.length === 0) return <TitledCard title={TITLES[kind]} caption="None this month." />;

  const totalCents = ofKind.reduce((sum, { amountCents }) => sum + amountCents, 0);
  const shareOf = ({ value }: Slice) => formatShare(value / totalCents);
  const toneOf = ({ index }: Slice) => TONES[kind][index] ?? "soft";
  const markOf = (slice: Slice) => ({
    title: slice.data.name,
    value: `${money(slice.value)} · ${shareOf(slice)}`,
    records: { ...monthRange(month), sourceId: slice.data.id },
  });
  const shape = arc<Slice>()
    .innerRadius(RADII.inner)
    .outerRadius((slice) => (slice === selected ? RADII.selected : RADII.outer));
  const listed = showsAll ? slices : slices.slice(0, TONES[kind].length);
  const summary = `${TITLES[kind]}: ${listed.map((slice) => `${slice.data.name} ${shareOf(slice)}`).join(", ")}`;

  function selectAt(x: number, y: number) {
    const clockwise = (Math.atan2(x - middle, SIZE / 2 - y) + 2 * Math.PI) % (2 * Math.PI);
    select(slices.find(({ endAngle }) => clockwise <= endAngle));
  }

  return (
    <TitledCard title={TITLES[kind]} caption={`${money(totalCents)} in all`}>
      <Canvas summary={summary} height={SIZE} onTouch={selectAt}>
        <G transform={`translate(${middle} ${SIZE / 2})`}>
          {slices.map((slice) => {
            const [x, y] = shape.centroid(slice);
            return (
              <Fragment key={slice.data.id}>
                <Path
                  d={shape(slice) ?? ""}
                  fill={palette[toneOf(slice)]}
                  stroke={palette.card}
                  strokeWidth={slices.length > 1 ? 1.5 : 0}
                />
                {slice.endAngle - slice.startAngle > LABELLED_RADIANS && (
                  <SvgLabel x={x} y={y + 4} textAnchor="middle" fontWeight="700" fill={palette.canvas}>
                    {String(slice.index + 1)}
                  </SvgLabel>
                )}
              </Fragment>
            );
          })}
        </G>
      </Canvas>
      {selected && <Readout noun="source" mark={markOf(selected)} onStep={step} />}
      <View>
        {listed.map((slice) => (
          <LegendRow
            key={slice.data.id}
            badge={String(slice.index + 1)}
            tone={toneOf(slice)}
            name={slice.data.name}
            share={shareOf(slice)}
            value={money(slice.value)}
            onPress={() => openRecords(markOf(slice))}
          />
        ))}
        {listed.length < slices.length && (
          <Button kind="link" label={`Show all ${slices.length} sources`} onPress={() => setShowsAll(true)} />
        )}
      </View>
    </TitledCard>
  );
}
