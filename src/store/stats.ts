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

/** A month is the one shared with Money. A week or year is null for the present one, and so moves on with the calendar. */
export const useChosenPeriod = create<{ kind: PeriodKind; period: Period | null }>(() => ({
  kind: "month",
  period: null,
}));

export function choosePeriod(period: Period): void {
  const kind = kindOf(period);
  if (kind === "month") chooseMonth(period);
  useChosenPeriod.setState({
    kind,
    period: kind === "month" || period === periodAt(kind, today()) ? null : period,
  });
}

export function stepPeriod(step: number): void {
  const { kind, period } = useChosenPeriod.getState();
  if (kind === "month") stepMonth(step);
  else choosePeriod(shiftPeriod(period ?? periodAt(kind, today()), step));
}

/** Stays with today if it is in view, and otherwise with the end of what was. */
export function zoomPeriod(shown: Period, kind: PeriodKind): void {
  const range = periodRange(shown);
  choosePeriod(periodAt(kind, isWithin(today(), range) ? today() : range.to));
}
