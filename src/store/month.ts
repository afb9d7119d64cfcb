import { create } from "zustand";
import { readFlag, writeFlag } from "@/device/flags";
import { type Month, monthOf, shiftMonth, today } from "@/domain/calendar";
import { useSample } from "./sample";

/** The month that Money and Stats show; null for the present one. */
export const useChosenMonth = create<{ month: Month | null }>(() => ({ month: null }));

export function chooseMonth(month: Month): void {
  // The present month is remembered as "now", so the app moves on when the calendar does.
  const chosen = month === monthOf(today()) ? null : month;
  useChosenMonth.setState({ month: chosen });
  // The sample leaves nothing behind.
  if (!useSample.getState().repository) writeFlag("month", chosen ?? "").catch(() => {});
}

export const stepMonth = (step: number): void =>
  chooseMonth(shiftMonth(useChosenMonth.getState().month ?? monthOf(today()), step));

export async function restoreMonth(): Promise<void> {
  useChosenMonth.setState({ month: (await readFlag("month").catch(() => null)) || null });
}
