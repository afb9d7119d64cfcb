import { nice, ticks } from "d3-array";
import { withCurrency } from "../money";
import { formatNumber } from "../numberFormat";

const OUTLIER_FACTOR = 4;
const TICK_COUNT = 4;

/** The largest size worth scaling to: one freak value must not flatten all the others. */
export function ordinaryReach(values: readonly number[]): number {
  const sizes = values
    .map(Math.abs)
    .filter(Boolean)
    .sort((one, other) => one - other);
  const typical = sizes[Math.floor((sizes.length - 1) * 0.75)] ?? 0;
  const ordinary = sizes.filter((size) => sizes.length < 3 || size <= typical * OUTLIER_FACTOR);
  return (ordinary.at(-1) ?? 0) * (ordinary.length < sizes.length ? 1.25 : 1);
}

export interface Axis {
  ticks: number[];
  /** Screen position, clamped to the axis. */
  y(value: number): number;
  isOffScale(value: number): boolean;
}

/** An axis with round ticks that always includes zero, drawn from `top` down to `bottom`. */
export function valueAxis(values: readonly number[], top: number, bottom: number): Axis {
  const reach = ordinaryReach(values) || 1;
  const low = Math.max(-reach, Math.min(0, ...values));
  const high = Math.min(reach, Math.max(low < 0 ? 0 : reach, ...values));
  const [min, max] = nice(low, high, TICK_COUNT);
  return {
    ticks: ticks(min, max, TICK_COUNT),
    y: (value) => bottom + (top - bottom) * Math.min(1, Math.max(0, (value - min) / (max - min))),
    isOffScale: (value) => value < min || value > max,
  };
}

/** "0.25", "40", "1.5k", "2M": short enough for an axis or a grid cell. */
export function compactNumber(value: number): string {
  const size = Math.abs(value);
  const [divisor, suffix] = size >= 1e6 ? [1e6, "M"] : size >= 1e3 ? [1e3, "k"] : [1, ""];
  const short = Number((value / divisor).toPrecision(3));
  const decimals = [0, 1, 2].find((count) => Number(short.toFixed(count)) === short) ?? 3;
  return formatNumber(short, decimals) + suffix;
}

/** If one tick of the axis needs cents, all show them: "$0.00", "$0.50", "$1.00". */
export function moneyTick(value: number, ticks: readonly number[], currency: string): string {
  const needsCents = !ticks.every(Number.isInteger);
  const needsMills = ticks.some((tick) => Number(tick.toFixed(2)) !== tick);
  return withCurrency(needsCents ? formatNumber(value, needsMills ? 3 : 2) : compactNumber(value), currency);
}
