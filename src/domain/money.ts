import { HOUR_MS } from "./calendar";
import { editableNumber, formatNumber, NO_VALUE, ratio } from "./numberFormat";
import type { Transaction } from "./records";
import { region } from "./region";
import { inUnit, type Unit } from "./units";

export const MAX_AMOUNT_CENTS = 100_000_000;

export interface MoneyTotals {
  incomeCents: number;
  expenseCents: number;
}

export const netCents = (totals: MoneyTotals): number => totals.incomeCents - totals.expenseCents;

export const signedCents = ({ kind, amountCents }: Pick<Transaction, "kind" | "amountCents">): number =>
  kind === "income" ? amountCents : -amountCents;

export function totalsOfMoney(entries: readonly Pick<Transaction, "kind" | "amountCents">[]): MoneyTotals {
  const totals = { incomeCents: 0, expenseCents: 0 };
  for (const { kind, amountCents } of entries) totals[`${kind}Cents`] += amountCents;
  return totals;
}

export const perHour = (value: number, durationMs: number): number | null =>
  ratio(value, durationMs / HOUR_MS);

export const perDistance = (cents: number, metres: number, unit: Unit): number | null =>
  ratio(cents, inUnit(metres, unit));

export function withCurrency(number: string, currency: string): string {
  if (region().isSymbolLast) return `${number}\u00a0${currency}`;
  const symbol = /[a-z]\.?$/i.test(currency) ? `${currency}\u00a0` : currency;
  return number.replace(/^−?/, (sign) => sign + symbol);
}

const WITHOUT_CENTS = ["¥", "￥", "円", "₩", "₫", "₲", "JPY", "KRW", "VND", "CLP", "ISK", "PYG"];

/** None for a whole amount of a currency that has no cents. Cents that were entered are never hidden. */
export function decimalsOf(cents: number, currency: string): number {
  const hasCents =
    currency === region().currency ? region().currencyHasCents : !WITHOUT_CENTS.includes(currency);
  return hasCents || cents % 100 !== 0 ? 2 : 0;
}

export const editableAmount = (cents: number, currency: string): string =>
  editableNumber(cents / 100, decimalsOf(cents, currency));

/** "−$1,250.00". Rates may hold a fraction of a cent, and are null where their divisor is zero. */
export function formatMoney(cents: number | null, currency: string): string {
  if (cents === null) return NO_VALUE;
  const rounded = Math.sign(cents) * Math.round(Math.abs(cents));
  return withCurrency(formatNumber(rounded / 100, decimalsOf(rounded, currency)), currency);
}
