import { region } from "./region";

/** Shown where a divisor is zero. */
export const NO_VALUE = "—";

export const ratio = (value: number, divisor: number): number | null =>
  divisor > 0 ? value / divisor : null;

export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += valueOf(item);
  return sum;
}

export function formatNumber(value: number, decimals = 0): string {
  const { group, decimal } = region().marks;
  const scaled = Math.round(Math.abs(value) * 10 ** decimals);
  const digits = String(scaled).padStart(decimals + 1, "0");
  const whole = digits.slice(0, digits.length - decimals).replace(/\B(?=(\d{3})+$)/g, group);
  const sign = value < 0 && scaled > 0 ? "−" : "";
  return sign + whole + (decimals > 0 ? decimal + digits.slice(-decimals) : "");
}

/** A number as it is put into a text field: no grouping, so that it reads back the same. */
export function editableNumber(value: number, decimals?: number): string {
  return (decimals === undefined ? String(value) : value.toFixed(decimals)).replace(
    ".",
    region().marks.decimal,
  );
}

export function countOf(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? "" : "s"}`;
}

export const formatShare = (share: number | null): string =>
  share === null ? NO_VALUE : `${formatNumber(share * 100)}%`;
