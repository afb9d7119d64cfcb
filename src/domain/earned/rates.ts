// Sums of what missions earned, and the rates that follow. Rates are ratios of sums, never means of ratios.
import { MINUTE_MS } from "../calendar";
import { perDistance, perHour } from "../money";
import { ratio } from "../numberFormat";
import type { Unit } from "../units";
import { costsOf, type Earning, incomeOf } from "./model";
import type { Effort } from "./shares";

/** Of finished missions. Those that await pay are only counted: their hours and costs are left out. */
export interface EarnedTotals extends Effort {
  missionCount: number;
  incomeCents: number;
  expenseCents: number;
  /** What the missions that have times earned. */
  timedCents: number;
  untimedCount: number;
  awaitingCount: number;
}

export function sumEarned(missions: readonly (Earning & Effort)[]): EarnedTotals {
  const sum = {
    missionCount: 0,
    durationMs: 0,
    distanceM: 0,
    incomeCents: 0,
    expenseCents: 0,
    timedCents: 0,
    untimedCount: 0,
    awaitingCount: 0,
  };
  for (const mission of missions) {
    if (mission.awaitsPay) {
      sum.awaitingCount++;
      continue;
    }
    const income = incomeOf(mission);
    const costs = costsOf(mission);
    sum.missionCount++;
    sum.durationMs += mission.durationMs;
    sum.distanceM += mission.distanceM;
    sum.incomeCents += income;
    sum.expenseCents += costs;
    if (mission.durationMs > 0) sum.timedCents += income - costs;
    else sum.untimedCount++;
  }
  return sum;
}

/** Null where the divisor is zero, or a time that shows as 0:00. */
export const RATES = {
  perHour: ({ timedCents, durationMs }: EarnedTotals) =>
    durationMs < MINUTE_MS / 2 ? null : perHour(timedCents, durationMs),
  perDistance: (totals: EarnedTotals, unit: Unit) =>
    perDistance(totals.incomeCents - totals.expenseCents, totals.distanceM, unit),
  /** In metres. */
  perMission: (totals: EarnedTotals) => ratio(totals.distanceM, totals.missionCount),
} satisfies Record<string, (totals: EarnedTotals, unit: Unit) => number | null>;

export type Rate = keyof typeof RATES;

/** The change as a share of what was, so that a smaller loss counts as a rise. What rounds to 0% is none. */
export function changeFrom(before: number | null, now: number | null): number | null {
  const change = before === null || now === null ? null : ratio(now - before, Math.abs(before));
  return change !== null && Math.abs(change) < 0.005 ? 0 : change;
}
