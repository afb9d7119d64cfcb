import { Fragment } from "react";
import { G, Rect } from "react-native-svg";
import type { RecordsFilter } from "@/database/queries/statsRecords";
import { formatDuration } from "@/domain/calendar";
import { countOf } from "@/domain/numberFormat";
import { region } from "@/domain/region";
import {
  cellName,
  cellRate,
  ENOUGH_MS,
  type HourCell,
  hourText,
  strengthAmong,
  weekdayOf,
  WEEKDAYS,
} from "@/domain/stats/hourGrid";
import { usePalette } from "@/theme/usePalette";
import { SvgLabel } from "../ui/SvgLabel";
import { Canvas, Readout, useChartWidth } from "./chartParts";
import type { GridMeasure } from "./measures";
import { useSelection } from "./useSelection";

/** Rows shrink as they multiply, so that the grid and its figures fit one screen. */
const ROW_PT = { most: 32, least: 20, inAll: 320 };
const LEFT_PT = 40;
const TOP_PT = 18;
const CALLOUT = { heightPt: 28, characterPt: 6.8 };
/** Any stronger, and the figure on the cell would lose its contrast. */
const FILL = { weakest: 0.1, strongest: 0.58 };

const columnOf = (weekday: number) => (weekday - region().firstWeekday + WEEKDAYS.length) % WEEKDAYS.length;

/** The touched cell's figures, right beside it: the readout under the grid may be off the screen. */
function Callout({
  text,
  middle,
  top,
  bottom,
}: {
  text: string;
  middle: number;
  top: number;
  bottom: number;
}) {
  const palette = usePalette();
  const room = useChartWidth();
  const width = Math.min(room, text.length * CALLOUT.characterPt + 16);
  const x = Math.max(0, Math.min(room - width, middle - width / 2));
  const y = top > CALLOUT.heightPt + 2 ? top - CALLOUT.heightPt - 2 : bottom + 2;
  return (
    <G testID="callout" transform={`translate(${x} ${y})`}>
      <Rect width={width} height={CALLOUT.heightPt} rx={8} fill={palette.ink} />
      <SvgLabel
        x={width / 2}
        y={CALLOUT.heightPt / 2 + 4}
        fontSize={12}
        fontWeight="700"
        textAnchor="middle"
        fill={palette.canvas}
      >
        {text}
      </SvgLabel>
    </G>
  );
}

interface HourGridProps {
  cells: readonly HourCell[];
  best: readonly HourCell[];
  measure: GridMeasure;
  records: RecordsFilter;
  summary: string;
}

export function HourGrid({ cells, best, measure, records, summary }: HourGridProps) {
  const palette = usePalette();
  const width = useChartWidth();
  const columnPt = (width - LEFT_PT) / WEEKDAYS.length;
  const { selected, select, step } = useSelection(cells, ({ hourOfWeek }) => hourOfWeek);

  // Only hours that were ever worked get a row.
  const hours = [...new Set(cells.map(({ hourOfWeek }) => hourOfWeek % 24))].sort(
    (one, other) => one - other,
  );
  const rowPt = Math.max(ROW_PT.least, Math.min(ROW_PT.most, ROW_PT.inAll / hours.length));
  const cornerOf = ({ hourOfWeek }: HourCell) => ({
    x: LEFT_PT + columnOf(weekdayOf(hourOfWeek)) * columnPt,
    y: TOP_PT + hours.indexOf(hourOfWeek % 24) * rowPt,
  });
  const strength = strengthAmong(cells);

  function selectAt(x: number, y: number) {
    const [column, hour] = [Math.floor((x - LEFT_PT) / columnPt), hours[Math.floor((y - TOP_PT) / rowPt)]];
    select(
      cells.find(({ hourOfWeek }) => columnOf(weekdayOf(hourOfWeek)) === column && hourOfWeek % 24 === hour),
    );
  }
  const mark = selected && {
    title: cellName(selected.hourOfWeek),
    value: `About ${measure.text(cellRate(selected))} per hour`,
    detail: `${formatDuration(selected.durationMs)} h from ${countOf(selected.missionIds.length, "mission")}${selected.durationMs < ENOUGH_MS ? ": too little to rely on" : ""}`,
    records: { ...records, id: String(selected.hourOfWeek) },
  };

  return (
    <>
      <Canvas summary={summary} height={TOP_PT + Math.max(2, hours.length) * rowPt} onTouch={selectAt}>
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
          <SvgLabel key={hour} x={0} y={TOP_PT + (row + 0.5) * rowPt + 4} fill={palette.soft}>
            {hourText(hour)}
          </SvgLabel>
        ))}
        {cells.map((cell) => {
          const rate = cellRate(cell);
          const isSolid = cell.durationMs >= ENOUGH_MS;
          const { x, y } = cornerOf(cell);
          const outline = cell === selected ? palette.ink : best.includes(cell) ? palette.gain : undefined;
          return (
            <Fragment key={cell.hourOfWeek}>
              <Rect
                x={x + 1.5}
                y={y + 1.5}
                width={columnPt - 3}
                height={rowPt - 3}
                rx={5}
                fill={palette[rate < 0 ? "danger" : measure.tone]}
                fillOpacity={isSolid ? FILL.weakest + strength(rate) * (FILL.strongest - FILL.weakest) : 0}
                stroke={outline ?? (isSolid ? "none" : palette.line)}
                strokeWidth={outline ? 2 : 1}
                strokeDasharray={isSolid || outline ? undefined : [3, 3]}
              />
              <SvgLabel
                x={x + columnPt / 2}
                y={y + rowPt / 2 + 4}
                textAnchor="middle"
                fontWeight={isSolid ? "700" : "400"}
                fill={isSolid ? palette.ink : palette.soft}
              >
                {measure.inCell(rate)}
              </SvgLabel>
            </Fragment>
          );
        })}
        {selected && (
          <Callout
            text={`${cellName(selected.hourOfWeek)} · ${measure.text(cellRate(selected))} · ${formatDuration(selected.durationMs)} h`}
            middle={cornerOf(selected).x + columnPt / 2}
            top={cornerOf(selected).y}
            bottom={cornerOf(selected).y + rowPt}
          />
        )}
      </Canvas>
      <Readout noun="hour" mark={mark} onStep={step} />
    </>
  );
}
