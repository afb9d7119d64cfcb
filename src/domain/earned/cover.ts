// The days that a payout or an expense is for, when that is not its own date.
import { type DayRange, daysBetween } from "../calendar";
import type { Cover, Transaction } from "../records";

/** Also how far a read must look for a cover that reaches into its days. */
export const MAX_COVER_DAYS = 366;

export const NO_COVER: Cover = { coversFrom: null, coversTo: null, coversClientId: null };

export const coverOf = ({ from, to }: DayRange, clientId: string | null = null): Cover => ({
  coversFrom: from,
  coversTo: to,
  coversClientId: clientId,
});

export const coveredDays = ({
  coversFrom: from,
  coversTo: to,
}: Omit<Cover, "coversClientId">): DayRange | null => (from !== null && to !== null ? { from, to } : null);

/** Why the entry can't be stored so; null if it can. */
export function coverFault(entry: Cover & Pick<Transaction, "kind" | "missionId">): string | null {
  const days = coveredDays(entry);
  if (!days)
    return (
      (entry.coversFrom ?? entry.coversTo ?? entry.coversClientId) &&
      "The days that it covers need a first and a last day."
    );
  if (days.to < days.from) return "The last day that it covers is before the first.";
  if (daysBetween(days.from, days.to) >= MAX_COVER_DAYS) return "It can cover a year at most.";
  if (entry.missionId !== null) return "It is for one mission or for a range of days, not both.";
  return entry.kind === "expense" && entry.coversClientId !== null
    ? "Only income covers a client's work."
    : null;
}
