import { arc, pie, type PieArcDatum } from "d3-shape";
import { Fragment, useState } from "react";
import { View } from "react-native";
import { G, Path } from "react-native-svg";
import type { CashStats } from "@/database/queries/stats";
import { formatShare, sumOf } from "@/domain/numberFormat";
import type { MoneyKind } from "@/domain/records";
import { kindOf, periodRange } from "@/domain/stats/period";
import type { SourceTotal } from "@/domain/stats/totals";
import { useFormat } from "@/hooks/useFormat";
import type { Tone } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { openRecords } from "../earned/openRecords";
import { Button } from "../ui/Button";
import { TitledCard } from "../ui/Card";
import { SvgLabel } from "../ui/SvgLabel";
import { Canvas, useChartWidth } from "./chartParts";
import { LegendRow } from "./LegendRow";

const SIZE = 164;
const RADII = { inner: 56, outer: 82 };
const TOUCH_PT = 28;
/** Narrower slices have no room for their number. */
const LABELLED_RADIANS = 0.25;
const TITLES = { income: "Income by source", expense: "Expenses by source" };
// The first is the metric's own colour. Sources past these share the grey.
const TONES: Record<MoneyKind, readonly Tone[]> = {
  income: ["gain", "info", "violet", "warning", "teal", "ink"],
  expense: ["danger", "warning", "violet", "info", "teal", "ink"],
};

type Slice = PieArcDatum<SourceTotal>;

export function SourcePie({ kind, cash: { period, sources } }: { kind: MoneyKind; cash: CashStats }) {
  const palette = usePalette();
  const { money } = useFormat();
  const middle = useChartWidth() / 2;
  const [showsAll, setShowsAll] = useState(false);
  const ofKind = sources.filter((source) => source.kind === kind);
  const slices = pie<SourceTotal>()
    .sort(null)
    .value(({ amountCents }) => amountCents)(ofKind);
  if (slices.length === 0)
    return <TitledCard title={TITLES[kind]} caption={`None this ${kindOf(period)}.`} />;

  const totalCents = sumOf(ofKind, ({ amountCents }) => amountCents);
  const total = money(totalCents);
  const shareOf = ({ value }: Slice) => formatShare(value / totalCents);
  const toneOf = ({ index }: Slice) => TONES[kind][index] ?? "soft";
  const open = ({ data: { id, name } }: Slice) =>
    openRecords({ title: name, records: { ...periodRange(period), of: "source", id } });
  const shape = arc<Slice>()
    .innerRadius(RADII.inner)
    .outerRadius(RADII.outer)
    .cornerRadius(4)
    .padAngle(0.025);
  const listed = showsAll ? slices : slices.slice(0, TONES[kind].length);
  const summary = `${TITLES[kind]}: ${listed.map((slice) => `${slice.data.name} ${shareOf(slice)}`).join(", ")}`;

  function openAt(x: number, y: number) {
    const clockwise = (Math.atan2(x - middle, SIZE / 2 - y) + 2 * Math.PI) % (2 * Math.PI);
    const slice = slices.find(({ endAngle }) => clockwise <= endAngle);
    const reach = Math.hypot(x - middle, y - SIZE / 2);
    if (slice && Math.abs(reach - (RADII.inner + RADII.outer) / 2) < TOUCH_PT) open(slice);
  }

  return (
    <TitledCard title={TITLES[kind]}>
      <Canvas summary={summary} height={SIZE} onTouch={openAt}>
        <G transform={`translate(${middle} ${SIZE / 2})`}>
          {slices.map((slice) => {
            const [x, y] = shape.centroid(slice);
            return (
              <Fragment key={slice.data.id}>
                <Path d={shape(slice) ?? ""} fill={palette[toneOf(slice)]} />
                {slice.endAngle - slice.startAngle > LABELLED_RADIANS && (
                  <SvgLabel x={x} y={y + 4} textAnchor="middle" fontWeight="700" fill={palette.canvas}>
                    {String(slice.index + 1)}
                  </SvgLabel>
                )}
              </Fragment>
            );
          })}
          <SvgLabel
            y={2}
            fontSize={Math.min(18, (RADII.inner * 2.7) / total.length)}
            fontWeight="700"
            textAnchor="middle"
            fill={palette.ink}
          >
            {total}
          </SvgLabel>
          <SvgLabel y={19} textAnchor="middle" fill={palette.soft}>
            in all
          </SvgLabel>
        </G>
      </Canvas>
      <View>
        {listed.map((slice) => (
          <LegendRow
            key={slice.data.id}
            badge={String(slice.index + 1)}
            tone={toneOf(slice)}
            name={slice.data.name}
            share={shareOf(slice)}
            value={money(slice.value)}
            onPress={() => open(slice)}
          />
        ))}
        {listed.length < slices.length && (
          <Button kind="link" label={`Show all ${slices.length} sources`} onPress={() => setShowsAll(true)} />
        )}
      </View>
    </TitledCard>
  );
}
