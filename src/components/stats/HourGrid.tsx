import { Fragment } from "react";
import { Rect } from "react-native-svg";
import { type DayRange, formatDuration } from "@/domain/calendar";
import { countOf } from "@/domain/numberFormat";
import { region } from "@/domain/region";
import { compactNumber, ordinaryReach } from "@/domain/stats/axis";
import {
  cellName,
  cellRate,
  ENOUGH_MS,
  type HourCell,
  hourText,
  weekdayOf,
  WEEKDAYS,
} from "@/domain/stats/hourGrid";
import { useFormat } from "@/hooks/useFormat";
import { METRIC_TONES } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { SvgLabel } from "../ui/SvgLabel";
import { Canvas, Readout, useChartWidth } from "./chartParts";
import { useSelection } from "./useSelection";

const ROW_PT = 30;
const LEFT_PT = 38;
const TOP_PT = 18;
/** Any stronger, and the figure on the cell would lose its contrast. */
const FILL = { weakest: 0.1, strongest: 0.58 };

const columnOf = (weekday: number) => (weekday - region().firstWeekday + WEEKDAYS.length) % WEEKDAYS.length;

interface HourGridProps {
  cells: readonly HourCell[];
  best: HourCell | undefined;
  range: DayRange;
  summary: string;
}

export function HourGrid({ cells, best, range, summary }: HourGridProps) {
  const palette = usePalette();
  const { money } = useFormat();
  const columnPt = (useChartWidth() - LEFT_PT) / WEEKDAYS.length;
  const { selected, select, step } = useSelection(cells, ({ hourOfWeek }) => hourOfWeek);

  // Only hours that were ever worked get a row.
  const hours = [...new Set(cells.map(({ hourOfWeek }) => hourOfWeek % 24))].sort(
    (one, other) => one - other,
  );
  const solidRates = cells.filter(({ durationMs }) => durationMs >= ENOUGH_MS).map(cellRate);
  const highest = ordinaryReach(solidRates);
  const lowest = Math.max(0, Math.min(highest, ...solidRates));
  const strength = (rate: number) =>
    rate < 0 || highest === lowest ? 0.5 : Math.min(1, (rate - lowest) / (highest - lowest));

  function selectAt(x: number, y: number) {
    const [column, hour] = [Math.floor((x - LEFT_PT) / columnPt), hours[Math.floor((y - TOP_PT) / ROW_PT)]];
    select(
      cells.find(({ hourOfWeek }) => columnOf(weekdayOf(hourOfWeek)) === column && hourOfWeek % 24 === hour),
    );
  }
  const mark = selected && {
    title: cellName(selected.hourOfWeek),
    value: `About ${money(cellRate(selected))} per hour`,
    detail: `${formatDuration(selected.durationMs)} h from ${countOf(selected.missionIds.length, "mission")}${selected.durationMs < ENOUGH_MS ? ": too little to rely on" : ""}`,
    records: { ...range, hourOfWeek: selected.hourOfWeek },
  };

  return (
    <>
      <Canvas summary={summary} height={TOP_PT + hours.length * ROW_PT} onTouch={selectAt}>
        {WEEKDAYS.map((name, index) => (
          <SvgLabel
            key={name}
            x={LEFT_PT + (columnOf(index) + 0.5) * columnPt}
            y={11}
            textAnchor="middle"
            fill={palette.soft}
          >
            {name}
          </SvgLabel>
        ))}
        {hours.map((hour, row) => (
          <SvgLabel key={hour} x={0} y={TOP_PT + (row + 0.5) * ROW_PT + 4} fill={palette.soft}>
            {hourText(hour)}
          </SvgLabel>
        ))}
        {cells.map((cell) => {
          const rate = cellRate(cell);
          const isSolid = cell.durationMs >= ENOUGH_MS;
          const x = LEFT_PT + columnOf(weekdayOf(cell.hourOfWeek)) * columnPt;
          const y = TOP_PT + hours.indexOf(cell.hourOfWeek % 24) * ROW_PT;
          const outline = cell === selected ? palette.ink : cell === best ? palette.gain : undefined;
          return (
            <Fragment key={cell.hourOfWeek}>
              <Rect
                x={x + 1.5}
                y={y + 1.5}
                width={columnPt - 3}
                height={ROW_PT - 3}
                rx={6}
                fill={palette[rate < 0 ? "danger" : METRIC_TONES.hours]}
                fillOpacity={isSolid ? FILL.weakest + strength(rate) * (FILL.strongest - FILL.weakest) : 0}
                stroke={outline ?? (isSolid ? "none" : palette.line)}
                strokeWidth={outline ? 2 : 1}
                strokeDasharray={isSolid || outline ? undefined : [3, 3]}
              />
              <SvgLabel
                x={x + columnPt / 2}
                y={y + ROW_PT / 2 + 4}
                textAnchor="middle"
                fontWeight={isSolid ? "700" : "400"}
                fill={isSolid ? palette.ink : palette.soft}
              >
                {compactNumber(Number(Math.round(rate / 100).toPrecision(Math.abs(rate) < 1e5 ? 3 : 2)))}
              </SvgLabel>
            </Fragment>
          );
        })}
      </Canvas>
      <Readout noun="hour" mark={mark} onStep={step} />
    </>
  );
}
