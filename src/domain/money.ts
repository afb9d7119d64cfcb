import { formatNumber, NO_VALUE } from "./numberFormat";

export const MAX_AMOUNT_CENTS = 100_000_000;

export interface MoneyTotals {
  incomeCents: number;
  expenseCents: number;
}

export const netCents = (totals: MoneyTotals): number => totals.incomeCents - totals.expenseCents;

/** "−$1,250.00". Rates may hold a fraction of a cent, and are null where their divisor is zero. */
export function formatMoney(cents: number | null, currency: string, decimals = 2): string {
  if (cents === null) return NO_VALUE;
  const rounded = Math.sign(cents) * Math.round(Math.abs(cents));
  const symbol = /[a-z]$/i.test(currency) ? `${currency}\u00a0` : currency;
  return formatNumber(rounded / 100, decimals).replace(/^−?/, (sign) => sign + symbol);
}

/** Offered until the driver has sources of their own; each is stored when first used. */
export const SUGGESTED_SOURCES = {
  income: ["Deliveries", "Tips", "Bonus"],
  expense: ["Fuel", "Parking", "Tolls", "Maintenance"],
} as const;
