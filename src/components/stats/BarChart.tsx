import { Circle, Line, Path, Rect } from "react-native-svg";
import type { RecordsFilter } from "@/database/queries/statsRecords";
import { valueAxis } from "@/domain/stats/axis";
import type { Stretch } from "@/domain/stats/period";
import { usePalette } from "@/theme/usePalette";
import { SvgLabel } from "../ui/SvgLabel";
import { Text } from "../ui/Text";
import { Canvas, Readout, useChartWidth } from "./chartParts";
import type { Measure } from "./measures";
import { useSelection } from "./useSelection";

const HEIGHT = 168;
const PLOT = { top: 10, bottom: HEIGHT - 24 };
const TICK_CHARACTER_PT = 6.4;
/** Even a tiny value shows as a sliver. */
const SLIVER_PT = 1.5;

export interface Bar extends Stretch {
  value: number | null;
  /** Null where nothing happened, and there is nothing to touch. */
  detail: string | null;
  /** Ringed, where that is why it has no value. */
  awaitsPay?: boolean;
}

type Drawn = Bar & { value: number; x: number };

function summaryOf(drawn: readonly Drawn[], measure: Measure, by: string): string {
  const ranked = [...drawn].sort((one, other) => other.value - one.value);
  const inWords = (bar: Drawn) => `${measure.text(bar.value)}, ${bar.name}`;
  const [highest, lowest] = [ranked[0], ranked.at(-1)];
  return `${measure.name} by ${by}. ${highest && lowest ? `Highest ${inWords(highest)}. Lowest ${inWords(lowest)}.` : "No figures."}`;
}

/** Square at the zero line and round at its end. */
function barPath(middle: number, width: number, zero: number, height: number): string {
  const radius = Math.min(width / 2, Math.abs(height), 5);
  const bend = Math.sign(height) * radius;
  const end = zero - height;
  return `M${middle - width / 2} ${zero}V${end + bend}q0 ${-bend} ${radius} ${-bend}h${width - 2 * radius}q${radius} 0 ${radius} ${bend}V${zero}z`;
}

interface BarChartProps {
  bars: readonly Bar[];
  /** What one bar is: a day, a week or a month. */
  by: string;
  measure: Measure;
  records: RecordsFilter["of"];
  /** Drawn as a dashed line. */
  overall?: { name: string; value: number | null };
}

export function BarChart({ bars, by, measure, records, overall }: BarChartProps) {
  const palette = usePalette();
  const width = useChartWidth();
  const line = typeof overall?.value === "number" ? measure.plotted(overall.value) : null;
  const axis = valueAxis(
    [...bars.map(({ value }) => measure.plotted(value ?? 0)), line ?? 0],
    PLOT.top,
    PLOT.bottom,
  );
  const left =
    8 + TICK_CHARACTER_PT * Math.max(...axis.ticks.map((tick) => measure.tick(tick, axis.ticks).length));
  const slot = (width - left) / bars.length;
  const zero = axis.y(0);

  const placed = bars.map((bar, index) => ({ ...bar, x: left + (index + 0.5) * slot }));
  const drawn = placed.filter((bar): bar is Drawn => bar.value !== null);
  const offScale = drawn.filter(({ value }) => axis.isOffScale(measure.plotted(value)));
  const awaiting = placed.filter(({ value, awaitsPay }) => value === null && awaitsPay);
  const touchable = placed.filter(({ detail }) => detail !== null);
  const { selected, select, step } = useSelection(touchable, ({ from }) => from);

  function pathOf(isLoss: boolean): string {
    const paths = drawn
      .filter(({ value }) => value < 0 === isLoss)
      .map(({ value, x }) => {
        const size = Math.max(SLIVER_PT, Math.abs(zero - axis.y(measure.plotted(value))));
        return barPath(x, Math.min(slot * 0.68, 24), zero, isLoss ? -size : size);
      });
    return `M0 0${paths.join("")}`;
  }
  const breakPath = ({ value, x }: Drawn) =>
    `M${x - slot / 2} ${value < 0 ? PLOT.bottom - 8 : PLOT.top + 12}l${slot} -4`;
  const selectNearest = (x: number) =>
    select([...touchable].sort((one, other) => Math.abs(one.x - x) - Math.abs(other.x - x))[0]);

  const mark = selected && {
    title: selected.name,
    value: `${measure.name}: ${measure.text(selected.value)}`,
    detail: selected.detail,
    records: { of: records, from: selected.from, to: selected.to },
  };
  const notes = [
    overall &&
      line !== null &&
      `${axis.isOffScale(line) ? "Off the scale" : "Dashed line"}: ${overall.name}, ${measure.text(overall.value)}.`,
    awaiting.length > 0 && "Rings: work that awaits pay.",
    ...offScale.map(({ name, value }) => `Off the scale: ${name}, ${measure.text(value)}.`),
  ].filter(Boolean);

  return (
    <>
      <Canvas summary={summaryOf(drawn, measure, by)} height={HEIGHT} onTouch={selectNearest}>
        {selected && (
          <Rect
            x={selected.x - slot / 2}
            y={2}
            width={slot}
            height={PLOT.bottom + 2}
            rx={4}
            fill={palette.line}
          />
        )}
        <Path
          d={axis.ticks.map((tick) => `M${left} ${axis.y(tick)}H${width}`).join("")}
          stroke={palette.divider}
        />
        {axis.ticks.map((tick) => (
          <SvgLabel key={tick} x={left - 6} y={axis.y(tick) + 4} textAnchor="end" fill={palette.soft}>
            {measure.tick(tick, axis.ticks)}
          </SvgLabel>
        ))}
        <Line x1={left} x2={width} y1={zero} y2={zero} stroke={palette.line} strokeWidth={1.5} />
        <Path d={pathOf(false)} fill={palette[measure.tone]} />
        <Path d={pathOf(true)} fill={palette.danger} />
        {offScale.length > 0 && (
          <Path d={offScale.map(breakPath).join("")} stroke={palette.card} strokeWidth={3} />
        )}
        {awaiting.map(({ from, x }) => (
          <Circle
            key={from}
            cx={x}
            cy={zero - 6}
            r={Math.min(slot * 0.3, 4)}
            fill="none"
            stroke={palette.warning}
            strokeWidth={1.5}
          />
        ))}
        {line !== null && !axis.isOffScale(line) && (
          <Line
            x1={left}
            x2={width}
            y1={axis.y(line)}
            y2={axis.y(line)}
            stroke={palette.ink}
            strokeDasharray={[4, 4]}
          />
        )}
        {placed.map(
          ({ from, tick, x }) =>
            tick !== null && (
              <SvgLabel
                key={from}
                x={Math.min(x, width - 11)}
                y={HEIGHT - 6}
                textAnchor="middle"
                fill={palette.soft}
              >
                {tick}
              </SvgLabel>
            ),
        )}
      </Canvas>
      {notes.length > 0 && (
        <Text variant="small" tone="soft">
          {notes.join(" ")}
        </Text>
      )}
      <Readout noun={`${by}, ${measure.name.toLowerCase()}`} mark={mark} onStep={step} />
    </>
  );
}
