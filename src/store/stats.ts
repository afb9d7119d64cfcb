import { create } from "zustand";
import { isWithin, today } from "@/domain/calendar";
import {
  kindOf,
  type Period,
  periodAt,
  type PeriodKind,
  periodRange,
  shiftPeriod,
} from "@/domain/stats/period";
import { chooseMonth, stepMonth } from "./month";

/** The week or year that Stats shows; null while it shows the month that it shares with Money. */
export const useChosenPeriod = create<{ period: Period | null }>(() => ({ period: null }));

export function choosePeriod(period: Period): void {
  const isMonth = kindOf(period) === "month";
  if (isMonth) chooseMonth(period);
  useChosenPeriod.setState({ period: isMonth ? null : period });
}

export function stepPeriod(step: number): void {
  const { period } = useChosenPeriod.getState();
  if (period) choosePeriod(shiftPeriod(period, step));
  else stepMonth(step);
}

/** Stays with today if it is in view, and otherwise with the end of what was. */
export function zoomPeriod(shown: Period, kind: PeriodKind): void {
  const range = periodRange(shown);
  choosePeriod(periodAt(kind, isWithin(today(), range) ? today() : range.to));
}
