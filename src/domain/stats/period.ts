import {
  type Day,
  type DayRange,
  daysOf,
  formatDay,
  formatDays,
  formatMonth,
  monthOf,
  monthRange,
  monthsOf,
  shiftDay,
  shiftMonth,
  weekRange,
} from "../calendar";

/** A year ("2026"), a month ("2026-03") or a week, which is named by its first day ("2026-03-02"). */
export type Period = string;

export const PERIOD_KINDS = ["week", "month", "year"] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** What one bar stands for. */
export interface Stretch extends DayRange {
  name: string;
  /** Under the bar, where there is room for it. */
  tick: string | null;
}

interface PeriodRules {
  at(day: Day): Period;
  range(period: Period): DayRange;
  shift(period: Period, count: number): Period;
  name(period: Period): string;
  /** Its days, or a year's months. */
  parts(period: Period): (Day | Period)[];
}

const RULES: Record<PeriodKind, PeriodRules> = {
  week: {
    at: (day) => weekRange(day).from,
    range: (from) => ({ from, to: shiftDay(from, 6) }),
    shift: (from, count) => shiftDay(from, 7 * count),
    name: (from) => formatDays(periodRange(from)),
    parts: (from) => Array.from({ length: 7 }, (_, index) => shiftDay(from, index)),
  },
  month: {
    at: monthOf,
    range: monthRange,
    shift: shiftMonth,
    name: (month) => formatMonth(month),
    parts: daysOf,
  },
  year: {
    at: (day) => day.slice(0, 4),
    range: (year) => ({ from: `${year}-01-01`, to: `${year}-12-31` }),
    shift: (year, count) => String(Number(year) + count),
    name: (year) => year,
    parts: (year) => monthsOf(periodRange(year)),
  },
};

export const kindOf = ({ length }: Period): PeriodKind =>
  length === 4 ? "year" : length === 7 ? "month" : "week";

export const periodAt = (kind: PeriodKind, day: Day): Period => RULES[kind].at(day);
export const periodRange = (period: Period): DayRange => RULES[kindOf(period)].range(period);
export const shiftPeriod = (period: Period, count: number): Period =>
  RULES[kindOf(period)].shift(period, count);
export const periodName = (period: Period): string => RULES[kindOf(period)].name(period);
export const partsOf = (period: Period): string[] => RULES[kindOf(period)].parts(period);

/** The part of the period that the day falls in. */
export const partAt = (period: Period, day: Day): string => (kindOf(period) === "year" ? monthOf(day) : day);

/** Twelve weeks or months that end with this one; a year has its own months to show its trend. */
export function periodsUpTo(period: Period): Period[] {
  const length = kindOf(period) === "year" ? 1 : 12;
  return Array.from({ length }, (_, index) => shiftPeriod(period, index + 1 - length));
}

export function stretchOfPart(period: Period, part: string, index: number): Stretch {
  if (kindOf(period) === "year") return stretchOfPeriod(part, index);
  const tick =
    kindOf(period) === "week" ? formatDay(part, "EEE") : index % 7 === 0 ? String(index + 1) : null;
  return { from: part, to: part, name: formatDay(part), tick };
}

/** As one of twelve. */
export function stretchOfPeriod(period: Period, index: number): Stretch {
  const range = periodRange(period);
  const [every, pattern] = kindOf(period) === "week" ? [3, "MMM d"] : [2, "MMM"];
  return {
    ...range,
    name: periodName(period),
    tick: index % every === 1 ? formatDay(range.from, pattern) : null,
  };
}
