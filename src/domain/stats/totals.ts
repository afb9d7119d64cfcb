import { type MoneyTotals, netCents, perDistance, perHour } from "../money";
import { ratio } from "../numberFormat";
import type { MoneyKind } from "../records";
import type { Unit } from "../units";

export interface WorkTotals {
  missionCount: number;
  durationMs: number;
  distanceM: number;
}

export type Totals = MoneyTotals & WorkTotals;

/** The totals of one day, month or client. */
export type KeyedTotals = Totals & { key: string };

export const NO_TOTALS: Totals = {
  incomeCents: 0,
  expenseCents: 0,
  missionCount: 0,
  durationMs: 0,
  distanceM: 0,
};

export interface SourceTotal {
  id: string;
  name: string;
  kind: MoneyKind;
  amountCents: number;
}

export interface ClientTotals extends KeyedTotals {
  name: string;
  deleted: boolean;
}

export interface TimeUse {
  movingMs: number;
  standingMs: number;
  pausedMs: number;
  /** Unpaused time that no route accounts for. */
  unrecordedMs: number;
  stopCount: number;
  failedStopCount: number;
}

export function sumTotals(parts: readonly Totals[]): Totals {
  const sum = { ...NO_TOTALS };
  for (const key of Object.keys(sum) as (keyof Totals)[]) for (const part of parts) sum[key] += part[key];
  return sum;
}

export const isEmpty = (totals: Totals): boolean =>
  totals.missionCount + totals.incomeCents + totals.expenseCents === 0;

/** Ratios of sums, never means of ratios. Null where the divisor is zero. */
export const RATES = {
  perHour: (totals: Totals) => perHour(netCents(totals), totals.durationMs),
  perDistance: (totals: Totals, unit: Unit) => perDistance(netCents(totals), totals.distanceM, unit),
  /** In metres. */
  perMission: (totals: Totals) => ratio(totals.distanceM, totals.missionCount),
} satisfies Record<string, (totals: Totals, unit: Unit) => number | null>;

export type Rate = keyof typeof RATES;

/** The change as a share of what was, so that a smaller loss counts as a rise. */
export function changeFrom(before: number | null, now: number | null): number | null {
  return before === null || now === null ? null : ratio(now - before, Math.abs(before));
}

const MUCH_UNLINKED_SHARE = 0.2;

/** The share of all money that has no mission, if it is large enough to bend rates that count linked money only. */
export function muchUnlinked(unlinked: MoneyTotals, all: MoneyTotals): number | null {
  const share = ratio(unlinked.incomeCents + unlinked.expenseCents, all.incomeCents + all.expenseCents);
  return share !== null && share >= MUCH_UNLINKED_SHARE ? share : null;
}
