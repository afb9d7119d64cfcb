// What income entered with no mission running is likely to pay for.
import { coverOfBill } from "../bills";
import {
  type Day,
  type DayRange,
  daysBetween,
  isWithin,
  monthOf,
  monthRange,
  shiftDay,
  weekRange,
} from "../calendar";
import { sameName } from "../names";
import type { Client, Cover, MoneyKind, Transaction } from "../records";
import type { SourceChoice, SourcesOfKind } from "../sourceChoices";
import { coveredDays, coverOf, NO_COVER } from "./cover";

/** Long enough for a payer that pays by the quarter, a month late. */
export const PROPOSAL_REACH_DAYS = 130;
/** A first payout is not taken to be for anything older. */
const FIRST_PAYOUT_DAYS = 62;
/** Platforms count their weeks from Monday, in any region. */
const payWeek = (day: Day) => weekRange(day, 0);

export interface PayFacts {
  clients: Pick<Client, "id" | "name">[];
  /** Those linked to no mission, newest first. */
  incomes: (Cover & Pick<Transaction, "sourceId" | "date">)[];
  /** Finished, oldest first, each with the sources of its linked income. */
  missions: { id: string; day: Day; clientId: string; paidBy: string[] }[];
  tipSourceIds: string[];
}

/** One mission, a range of days, or neither. */
export type PaysFor = Cover & Pick<Transaction, "missionId">;

export const NOTHING_NAMED: PaysFor = { ...NO_COVER, missionId: null };

interface Payout extends DayRange {
  date: Day;
  clientId: string | null;
}

/** The latest to end, of those that pass. */
function lastPayout(
  facts: PayFacts,
  passes: (income: PayFacts["incomes"][number]) => boolean,
): Payout | undefined {
  let last: Payout | undefined;
  for (const income of facts.incomes) {
    const days = coveredDays(income);
    if (days && passes(income) && (!last || days.to > last.to))
      last = { ...days, date: income.date, clientId: income.coversClientId };
  }
  return last;
}

/** The stretch that holds the day, where payouts go by whole weeks or calendar months. */
function inRhythm(last: Payout, day: Day): DayRange | null {
  const month = monthRange(monthOf(last.from));
  if (last.from === month.from && last.to === month.to) return monthRange(monthOf(day));
  const length = daysBetween(last.from, last.to) + 1;
  if (length % 7 !== 0) return null;
  const from = shiftDay(last.from, Math.floor(daysBetween(last.from, day) / length) * length);
  return { from, to: shiftDay(from, length - 1) };
}

export interface Proposal {
  paysFor: PaysFor;
  /** True once the payer's usual day for this payout has come. */
  isDue: boolean;
}

function afterPayout(facts: PayFacts, last: Payout, sourceId: string | null, date: Day): Proposal | null {
  const unpaid = facts.missions.filter(
    ({ day, clientId, paidBy }) =>
      day > last.to &&
      day <= date &&
      (last.clientId ?? clientId) === clientId &&
      !paidBy.some((id) => id === sourceId),
  );
  const [first, latest] = [unpaid[0]?.day, unpaid.at(-1)?.day];
  if (!first || !latest) return null;
  const usualEnd = shiftDay(date, -Math.max(0, daysBetween(last.to, last.date)));
  const next = inRhythm(last, first);
  // With no rhythm, or ahead of it, a cash-out is for all that has been driven.
  const days =
    next && next.to <= date
      ? next
      : { from: next?.from ?? first, to: next || usualEnd < first ? latest : usualEnd };
  return {
    paysFor: { ...coverOf(days, last.clientId), missionId: null },
    isDue: next !== null && next.to <= usualEnd,
  };
}

function firstPayout(facts: PayFacts, clientId: string, sourceId: string | null, date: Day): Proposal | null {
  // Earlier pay from this source, though it names no days, was for the weeks before its own.
  const paidOn = facts.incomes.find(
    (income) => income.sourceId === sourceId && income.date < date && income.coversTo === null,
  )?.date;
  const reach = { from: paidOn ? payWeek(paidOn).from : shiftDay(date, -FIRST_PAYOUT_DAYS), to: date };
  const coveredTo = lastPayout(facts, ({ coversClientId }) => coversClientId === clientId)?.to ?? "";
  const unpaid = facts.missions.filter(
    ({ day, paidBy, ...mission }) =>
      mission.clientId === clientId &&
      isWithin(day, reach) &&
      day > coveredTo &&
      paidBy.every((id) => facts.tipSourceIds.includes(id)),
  );
  const [first, latest] = [unpaid[0], unpaid.at(-1)];
  if (!first || !latest) return null;
  const thisWeek = payWeek(date).from;
  if (first === latest && first.day >= thisWeek)
    return { paysFor: { ...NO_COVER, missionId: first.id }, isDue: false };
  const monday = payWeek(first.day).from;
  const days =
    first.day < thisWeek
      ? { from: monday > coveredTo ? monday : shiftDay(coveredTo, 1), to: shiftDay(thisWeek, -1) }
      : { from: first.day, to: latest.day };
  return { paysFor: { ...coverOf(days, clientId), missionId: null }, isDue: false };
}

const namesakeOf = (source: SourceChoice, { clients }: PayFacts) =>
  clients.find(({ name }) => sameName(name, source.name))?.id;

/** Goes by the source's last payout, or else by the client of the same name. Home's offer names the client itself. */
export function proposePay(
  facts: PayFacts,
  source: SourceChoice,
  date: Day,
  clientId?: string,
): Proposal | null {
  const last = lastPayout(
    facts,
    ({ sourceId, coversClientId }) =>
      sourceId === source.id && (!clientId || (coversClientId ?? clientId) === clientId),
  );
  if (last) return afterPayout(facts, last, source.id, date);
  const payer = clientId ?? namesakeOf(source, facts);
  return payer ? firstPayout(facts, payer, source.id, date) : null;
}

/** The source whose payday has come, or else the usual one. */
export const likeliestPayer = (
  facts: PayFacts,
  { options, preselected }: SourcesOfKind,
  date: Day,
): SourceChoice => options.find((source) => proposePay(facts, source, date)?.isDue) ?? preselected;

/** Where a driver who asks for a range of days starts from: last week's work, or the year ahead. */
export function usualCover(kind: MoneyKind, facts: PayFacts, source: SourceChoice, date: Day): PaysFor {
  if (kind === "expense")
    return { ...coverOfBill({ repeats: "yearly", firstDay: date, dueDay: date }), missionId: null };
  const days = payWeek(shiftDay(date, -7));
  const worked = new Set(
    facts.missions.flatMap(({ day, clientId }) => (isWithin(day, days) ? clientId : [])),
  );
  const client = namesakeOf(source, facts) ?? (worked.size === 1 ? [...worked][0] : undefined);
  return { ...coverOf(days, client), missionId: null };
}
