// Where a period's money stands, and the sum that leads from its cash to what it earned.
import { type DayRange, isWithin } from "../calendar";
import { type MoneyTotals, netCents } from "../money";
import { sumOf } from "../numberFormat";
import { costsOf, drivenOn, type Earnings, incomeOf } from "./model";

export type Accounts = Record<"earned" | "awaiting" | "running" | "unmatched", MoneyTotals>;

/** Over all time, the four come to the cash. */
export function accountsOf({ missions, unmatched }: Earnings, range: DayRange): Accounts {
  const none = () => ({ incomeCents: 0, expenseCents: 0 });
  const accounts = { earned: none(), awaiting: none(), running: none(), unmatched: none() };
  for (const mission of drivenOn(range, missions)) {
    const account = accounts[mission.isRunning ? "running" : mission.awaitsPay ? "awaiting" : "earned"];
    account.incomeCents += incomeOf(mission);
    account.expenseCents += costsOf(mission);
  }
  for (const { day, kind, amountCents } of unmatched)
    if (isWithin(day, range)) accounts.unmatched[`${kind}Cents`] += amountCents;
  return accounts;
}

/** What is added to the cash net, step by step, to reach what was earned. */
export function stepsFromCash(cash: MoneyTotals, accounts: Accounts) {
  const all = Object.values(accounts);
  return {
    payOfOtherDays: sumOf(all, ({ incomeCents }) => incomeCents) - cash.incomeCents,
    costsOfOtherDays: cash.expenseCents - sumOf(all, ({ expenseCents }) => expenseCents),
    awaiting: -netCents(accounts.awaiting),
    running: -netCents(accounts.running),
    unmatched: -netCents(accounts.unmatched),
  };
}
