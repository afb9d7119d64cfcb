import { Line, Path, Rect } from "react-native-svg";
import { type DayRange, formatDay, formatMonth, monthRange } from "@/domain/calendar";
import { valueAxis } from "@/domain/stats/axis";
import { isEmpty, type KeyedTotals } from "@/domain/stats/totals";
import { useFormat } from "@/hooks/useFormat";
import { usePalette } from "@/theme/usePalette";
import { SvgLabel } from "../ui/SvgLabel";
import { Text } from "../ui/Text";
import { Canvas, Readout, useChartWidth } from "./chartParts";
import { type Measure, totalsInWords } from "./measures";
import { useSelection } from "./useSelection";

const HEIGHT = 176;
const PLOT = { top: 10, bottom: HEIGHT - 24 };
const TICK_CHARACTER_PT = 6.4;

interface Period {
  title(key: string): string;
  /** The label under the bar, if it has one. */
  tick(key: string, index: number): string | false;
  range(key: string): DayRange;
}

const PERIODS: Record<"day" | "month", Period> = {
  day: {
    title: (day) => formatDay(day),
    tick: (_, index) => index % 7 === 0 && String(index + 1),
    range: (day) => ({ from: day, to: day }),
  },
  month: {
    title: formatMonth,
    tick: (month, index) => index % 2 === 1 && formatMonth(month, "MMM"),
    range: monthRange,
  },
};

interface Bar {
  totals: KeyedTotals;
  value: number;
  index: number;
}

function summaryOf(bars: readonly Bar[], measure: Measure, by: keyof typeof PERIODS): string {
  const ranked = [...bars].sort((one, other) => other.value - one.value);
  const inWords = (bar: Bar) => `${measure.text(bar.value)}, ${PERIODS[by].title(bar.totals.key)}`;
  const [highest, lowest] = [ranked[0], ranked.at(-1)];
  return `${measure.name} by ${by}. ${highest && lowest ? `Highest ${inWords(highest)}. Lowest ${inWords(lowest)}.` : "No figures."}`;
}

interface BarChartProps {
  periods: readonly KeyedTotals[];
  by: keyof typeof PERIODS;
  measure: Measure;
  /** Drawn as a dashed line. */
  overall?: { name: string; value: number | null };
}

export function BarChart({ periods, by, measure, overall }: BarChartProps) {
  const palette = usePalette();
  const format = useFormat();
  const width = useChartWidth();
  const period = PERIODS[by];
  const touchable = periods.filter((totals) => !isEmpty(totals));
  const { selected, select, step } = useSelection(touchable, ({ key }) => key);

  const bars = periods
    .map((totals, index) => ({ totals, index, value: measure.of(totals) }))
    .filter((bar): bar is Bar => bar.value !== null);
  const line = typeof overall?.value === "number" ? measure.plotted(overall.value) : null;
  const axis = valueAxis(
    [...bars.map(({ value }) => measure.plotted(value)), line ?? 0],
    PLOT.top,
    PLOT.bottom,
  );
  const left = 6 + TICK_CHARACTER_PT * Math.max(...axis.ticks.map((tick) => measure.tick(tick).length));
  const slot = (width - left) / periods.length;
  const barWidth = Math.min(slot * 0.7, 22);
  const middleOf = (index: number) => left + (index + 0.5) * slot;
  const zero = axis.y(0);

  function barPath({ value, index }: Bar): string {
    const end = axis.y(measure.plotted(value));
    // Even a tiny value shows as a sliver.
    return `M${middleOf(index) - barWidth / 2} ${zero}h${barWidth}V${value < 0 ? Math.max(end, zero + 1.5) : Math.min(end, zero - 1.5)}h${-barWidth}z`;
  }
  const offScale = bars.filter(({ value }) => axis.isOffScale(measure.plotted(value)));
  const breakPath = ({ value, index }: Bar) =>
    `M${middleOf(index) - slot / 2} ${value < 0 ? PLOT.bottom - 8 : PLOT.top + 12}l${slot} -4`;

  function selectNearest(x: number) {
    const offset = (totals: KeyedTotals) => Math.abs(middleOf(periods.indexOf(totals)) - x);
    select([...touchable].sort((one, other) => offset(one) - offset(other))[0]);
  }
  const mark = selected && {
    title: period.title(selected.key),
    value: `${measure.name}: ${measure.text(measure.of(selected))}`,
    detail: totalsInWords(selected, format),
    records: period.range(selected.key),
  };
  const notes = [
    overall &&
      line !== null &&
      `${axis.isOffScale(line) ? "Off the scale" : "Dashed line"}: ${overall.name}, ${measure.text(overall.value)}.`,
    ...offScale.map(
      ({ totals, value }) => `Off the scale: ${period.title(totals.key)}, ${measure.text(value)}.`,
    ),
  ].filter(Boolean);

  return (
    <>
      <Canvas summary={summaryOf(bars, measure, by)} height={HEIGHT} onTouch={selectNearest}>
        {selected && (
          <Rect
            x={middleOf(periods.indexOf(selected)) - slot / 2}
            y={2}
            width={slot}
            height={PLOT.bottom}
            rx={3}
            fill={palette.line}
          />
        )}
        <Path
          d={axis.ticks.map((tick) => `M${left} ${axis.y(tick)}H${width}`).join("")}
          stroke={palette.divider}
        />
        {axis.ticks.map((tick) => (
          <SvgLabel key={tick} x={left - 6} y={axis.y(tick) + 4} textAnchor="end" fill={palette.soft}>
            {measure.tick(tick)}
          </SvgLabel>
        ))}
        <Path
          d={`M0 0${bars
            .filter(({ value }) => value >= 0)
            .map(barPath)
            .join("")}`}
          fill={palette[measure.tone]}
        />
        <Path
          d={`M0 0${bars
            .filter(({ value }) => value < 0)
            .map(barPath)
            .join("")}`}
          fill={palette.danger}
        />
        {offScale.length > 0 && (
          <Path d={offScale.map(breakPath).join("")} stroke={palette.card} strokeWidth={3} />
        )}
        <Line x1={left} x2={width} y1={zero} y2={zero} stroke={palette.soft} />
        {line !== null && !axis.isOffScale(line) && (
          <Line
            x1={left}
            x2={width}
            y1={axis.y(line)}
            y2={axis.y(line)}
            stroke={palette.ink}
            strokeWidth={1.5}
            strokeDasharray={[5, 4]}
          />
        )}
        {periods.map(({ key }, index) => {
          const label = period.tick(key, index);
          return (
            label && (
              <SvgLabel
                key={key}
                x={Math.min(middleOf(index), width - 11)}
                y={HEIGHT - 6}
                textAnchor="middle"
                fill={palette.soft}
              >
                {label}
              </SvgLabel>
            )
          );
        })}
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
