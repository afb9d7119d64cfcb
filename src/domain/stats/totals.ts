import type { MoneyTotals } from "../money";
import type { MoneyKind } from "../records";

/** Cash by transaction date, and the work of the same days' finished missions. */
export interface Totals extends MoneyTotals {
  missionCount: number;
  durationMs: number;
  distanceM: number;
}

export const NO_TOTALS: Totals = {
  incomeCents: 0,
  expenseCents: 0,
  missionCount: 0,
  durationMs: 0,
  distanceM: 0,
};

/** The figures of one day, week, month or client. */
export type Keyed<Figures> = Figures & { key: string };

export interface SourceTotal {
  id: string;
  name: string;
  kind: MoneyKind;
  amountCents: number;
}

export function sumTotals(parts: readonly Totals[]): Totals {
  const sum = { ...NO_TOTALS };
  for (const key of Object.keys(sum) as (keyof Totals)[]) for (const part of parts) sum[key] += part[key];
  return sum;
}

export const isEmpty = (totals: Totals): boolean =>
  totals.missionCount + totals.incomeCents + totals.expenseCents === 0;
