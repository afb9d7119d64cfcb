// What a report says, apart from how a screen, a page or a spreadsheet writes it.
import { type Day, dayAt, formatDuration, formatTime, MINUTE_MS } from "../calendar";
import { formatRate } from "../clientRates";
import { type MissionClock, offsetOn, wallTimeAt } from "../missionClock";
import { formatMoney, withCurrency } from "../money";
import { formatNumber } from "../numberFormat";
import { formatDate } from "./period";

/** A day or a time is the wall clock's, as milliseconds from 1970. */
const TEXTS = {
  count: (value: number) => formatNumber(value),
  cents: (value: number, currency: string) => formatMoney(value, currency),
  mills: (value: number, currency: string) => withCurrency(formatRate(value), currency),
  distance: (value: number) => formatNumber(value, 1),
  reading: (value: number) => formatNumber(value, String(value).split(".")[1]?.length ?? 0),
  degrees: (value: number) => formatNumber(value, 5),
  share: (value: number) => `${formatNumber(value * 100, 1)}%`,
  durationMs: formatDuration,
  day: (value: number) => formatDate(dayAt(value, 0)),
  time: (value: number) => formatTime(wallTimeAt(value, 0).minute),
};

export type FigureKind = keyof typeof TEXTS;
export interface Figure {
  kind: FigureKind;
  value: number;
}
export type Cell = Figure | string | null;

export const figure = (kind: FigureKind, value: number | null): Cell =>
  value === null ? null : { kind, value };

export const dayCell = (day: Day): Cell => figure("day", Date.parse(day));

export const clockCell = (kind: "day" | "time", clock: MissionClock, instant: number | null): Cell =>
  instant === null ? null : { kind, value: instant + offsetOn(clock, instant) * MINUTE_MS };

export const isFigure = (cell: Cell | undefined): cell is Figure => typeof cell === "object" && cell !== null;

export const cellText = (cell: Cell | undefined, currency: string): string =>
  isFigure(cell) ? TEXTS[cell.kind](cell.value, currency) : (cell ?? "");

export interface Table {
  title: string;
  /** None for a list of labelled values. */
  headers?: string[];
  rows: Cell[][];
  total?: Cell[];
  caption?: string;
}

/** Each column's header, with its cell for a record. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

export function listOf<Row>(columns: Columns<Row>, rows: readonly Row[]) {
  const cells = Object.values(columns);
  return { headers: Object.keys(columns), rows: rows.map((row) => cells.map((cell) => cell(row))) };
}
