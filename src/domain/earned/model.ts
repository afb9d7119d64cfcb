// What each mission earned, whenever the money was paid. Every rate comes from here; see docs/figures.md.
import { type Day, type DayRange, daysBetween, monthOf, monthsOf, monthRange } from "../calendar";
import { groupedBy } from "../lists";
import type { MoneyKind } from "../records";
import { firstIndexWhere } from "../route/search";
import { byDistance, byTime, type Effort, splitCents } from "./shares";

export interface Earning {
  ownIncomeCents: number;
  /** Linked expenses, without running costs. */
  ownExpenseCents: number;
  /** Its share of payouts for its client. */
  payoutCents: number;
  /** Its share of income that names no mission and no one client. */
  untiedCents: number;
  runningCostCents: number;
  awaitsPay: boolean;
}

export interface EarningMission extends Earning, Effort {
  id: string;
  day: Day;
  clientId: string;
  isRunning: boolean;
}

export type Earned<Mission> = Mission & { earning: EarningMission };

/** A transaction that is not one mission's own. */
export interface SharedMoney {
  id: string;
  kind: MoneyKind;
  amountCents: number;
  date: Day;
  covers: DayRange | null;
  clientId: string | null;
}

/** Money that found no mission. */
export interface Unmatched extends Pick<SharedMoney, "id" | "kind" | "amountCents"> {
  day: Day;
}

/** Of whole months, with the missions in the order of their days. */
export interface Earnings {
  missions: EarningMission[];
  unmatched: Unmatched[];
}

export const incomeOf = (earning: Earning): number =>
  earning.ownIncomeCents + earning.payoutCents + earning.untiedCents;

export const costsOf = (earning: Earning): number => earning.ownExpenseCents + earning.runningCostCents;

export const earnedCents = (earning: Earning): number => incomeOf(earning) - costsOf(earning);

/** Of missions that are in the order of their days. */
export const drivenOn = ({ from, to }: DayRange, missions: readonly EarningMission[]): EarningMission[] =>
  missions.slice(
    firstIndexWhere(missions, ({ day }) => day >= from),
    firstIndexWhere(missions, ({ day }) => day > to),
  );

/** An expense's part in each month that it covers, dated on the first such day of the month. */
function byMonthsCovered({ id, kind, amountCents }: SharedMoney, covers: DayRange): Unmatched[] {
  const stretches = monthsOf(covers).map((month) => {
    const { from, to } = monthRange(month);
    const day = from > covers.from ? from : covers.from;
    return { day, days: daysBetween(day, to < covers.to ? to : covers.to) + 1 };
  });
  const parts = splitCents(
    amountCents,
    stretches.map(({ days }) => days),
  );
  return stretches.map(({ day }, index) => ({ id, kind, day, amountCents: parts[index] ?? 0 }));
}

type Share = "payoutCents" | "untiedCents" | "runningCostCents";

function handOut(cents: number, share: Share, missions: readonly EarningMission[]): void {
  if (cents === 0) return;
  const parts = splitCents(cents, (share === "runningCostCents" ? byDistance : byTime)(missions));
  missions.forEach((mission, index) => (mission[share] += parts[index] ?? 0));
}

/**
 * Adds each mission's shares of the money to it, and returns what found no mission. A mission's figure is whole
 * if all of its month is given, with every payout that covers it and all that those cover.
 */
export function shareOut(missions: readonly EarningMission[], money: readonly SharedMoney[]): Unmatched[] {
  const finished = missions.filter(({ isRunning }) => !isRunning);
  const byClient = groupedBy(finished, ({ clientId }) => clientId);
  const months = new Map(
    [...groupedBy(finished, ({ day }) => monthOf(day))].map(([month, own]) => [
      month,
      { income: 0, expense: 0, missions: own },
    ]),
  );

  const unmatched: Unmatched[] = [];
  function pool(part: Unmatched) {
    const month = months.get(monthOf(part.day));
    if (month) month[part.kind] += part.amountCents;
    else if (part.amountCents > 0) unmatched.push(part);
  }
  for (const entry of money) {
    const { id, kind, amountCents, date, covers, clientId } = entry;
    const whole = { id, kind, amountCents, day: date };
    if (!covers) pool(whole);
    else if (kind === "expense") byMonthsCovered(entry, covers).forEach(pool);
    else {
      const covered = drivenOn(covers, clientId === null ? finished : (byClient.get(clientId) ?? []));
      if (covered.length === 0) unmatched.push(whole);
      else handOut(amountCents, clientId === null ? "untiedCents" : "payoutCents", covered);
    }
  }
  for (const month of months.values()) {
    handOut(month.income, "untiedCents", month.missions);
    handOut(month.expense, "runningCostCents", month.missions);
  }
  return unmatched;
}
