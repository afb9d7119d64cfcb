// How a sum is shared among missions.
import { sumOf } from "../numberFormat";

export interface Effort {
  durationMs: number;
  distanceM: number;
}

/** Whole cents in proportion to the weights, by largest remainder, so that none is lost or counted twice. */
export function splitCents(cents: number, weights: readonly number[]): number[] {
  if (weights.length === 1) return [cents];
  const total = sumOf(weights, (weight) => weight);
  const parts = weights.map((weight) => {
    const exact = total > 0 ? (cents * weight) / total : cents / weights.length;
    return { cents: Math.floor(exact), remainder: exact % 1 };
  });
  const left = cents - sumOf(parts, (part) => part.cents);
  if (left > 0)
    for (const part of [...parts].sort((one, other) => other.remainder - one.remainder).slice(0, left))
      part.cents++;
  return parts.map((part) => part.cents);
}

/**
 * A mission with no times is taken to have gone at the others' pace. With no weight, its pay would go to them
 * and raise their hourly rate.
 */
export function byTime(missions: readonly Effort[]): number[] {
  const timed = missions.filter(({ durationMs }) => durationMs > 0);
  if (timed.length === 0) return missions.map(({ distanceM }) => distanceM);
  const timedMs = sumOf(timed, ({ durationMs }) => durationMs);
  const timedM = sumOf(timed, ({ distanceM }) => distanceM);
  return missions.map(
    ({ durationMs, distanceM }) =>
      durationMs || (distanceM > 0 && timedM > 0 ? (timedMs * distanceM) / timedM : timedMs / timed.length),
  );
}

export const byDistance = (missions: readonly Effort[]): number[] =>
  missions.some(({ distanceM }) => distanceM > 0)
    ? missions.map(({ distanceM }) => distanceM)
    : byTime(missions);
