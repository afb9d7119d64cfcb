import {
  type Day,
  type DayRange,
  formatDay,
  formatMonth,
  isDay,
  isWithin,
  type Month,
  monthOf,
  monthRange,
  shiftDay,
  today,
  YEARS,
} from "../calendar";

export function yearHolding(day: Day, yearStart: string): DayRange {
  const year = Number(day.slice(0, 4)) - (day.slice(5) < yearStart ? 1 : 0);
  return { from: `${year}-${yearStart}`, to: shiftDay(`${year + 1}-${yearStart}`, -1) };
}

export const formatDate = (day: Day): string => formatDay(day, "MMM d, yyyy");

export const formatRange = ({ from, to }: DayRange): string =>
  from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;

function wholeMonth({ from, to }: DayRange): Month | null {
  const whole = monthRange(monthOf(from));
  return whole.from === from && whole.to === to ? monthOf(from) : null;
}

function wholeYear({ from, to }: DayRange): string | null {
  const year = from.slice(0, 4);
  return from === `${year}-01-01` && to === `${year}-12-31` ? year : null;
}

/** "March 2026", "2026", or the first and last day. */
export function periodName(range: DayRange): string {
  const month = wholeMonth(range);
  return month ? formatMonth(month) : (wholeYear(range) ?? formatRange(range));
}

export const periodInFileName = (range: DayRange): string =>
  wholeMonth(range) ?? wholeYear(range) ?? `${range.from}-to-${range.to}`;

export function rangeFault({ from, to }: DayRange): string | undefined {
  if (!isDay(from) || !isDay(to)) return `Choose days from ${YEARS.first} on.`;
  return to < from ? "The last day is before the first." : undefined;
}

/** A month or a year is the one that holds `from`, so it follows a change of the year's first day. */
export interface Period extends DayRange {
  kind: "month" | "year" | "days";
}

export function rangeOf({ kind, from, to }: Period, yearStart: string): DayRange {
  if (kind === "days") return { from, to };
  return kind === "month" ? monthRange(monthOf(from)) : yearHolding(from, yearStart);
}

/** Of the days in view, the one nearest to today decides a month or a year. */
export function periodAs(kind: Period["kind"], range: DayRange): Period {
  if (kind === "days") return { kind, ...range };
  const now = today();
  const day = rangeFault(range) || isWithin(now, range) ? now : now < range.from ? range.from : range.to;
  return { kind, from: day, to: day };
}

/** The period to open on, from the days that another screen showed. */
export function periodOf({ from = "", to = "" }: Partial<DayRange>): Period {
  const range = { from, to };
  return periodAs(
    rangeFault(range) || wholeMonth(range) ? "month" : wholeYear(range) ? "year" : "days",
    range,
  );
}
