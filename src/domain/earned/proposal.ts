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
import { groupedBy } from "../lists";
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
  incomes: (Cover & Pick<Transaction, "id" | "sourceId" | "date">)[];
  /** Finished, oldest first, each with the sources of its linked income. */
  missions: { id: string; day: Day; clientId: string; paidBy: string[] }[];
  extraSourceIds: string[];
}

/** One mission, a range of days, or neither. */
export type PaysFor = Cover & Pick<Transaction, "missionId">;

export const NOTHING_NAMED: PaysFor = { ...NO_COVER, missionId: null };

interface Payout extends DayRange {
  sourceId: string;
  date: Day;
  clientId: string | null;
}

/** The latest to end comes first. */
const payoutsIn = ({ incomes }: PayFacts): Payout[] =>
  incomes
    .flatMap(({ sourceId, date, ...cover }) => {
      const days = coveredDays(cover);
      return days ? { ...days, sourceId, date, clientId: cover.coversClientId } : [];
    })
    .sort((one, other) => daysBetween(one.to, other.to));

/** The stretch that holds the day, where payouts go by whole weeks or calendar months. */
function inRhythm(last: Payout, day: Day, paidOn: Day): DayRange | null {
  const month = monthRange(monthOf(last.from));
  if (last.from === month.from && last.to === month.to) return monthRange(monthOf(day));
  const length = daysBetween(last.from, last.to) + 1;
  if (length % 7 !== 0) return null;
  const from = shiftDay(last.from, Math.floor(daysBetween(last.from, day) / length) * length);
  // Two weeks at once may have been a late payout, so one that comes sooner is for the weeks that are over.
  const pastDays = Math.floor((daysBetween(from, paidOn) + 1) / 7) * 7;
  const isSooner = pastDays < length && daysBetween(from, day) < pastDays;
  return { from, to: shiftDay(from, (isSooner ? pastDays : length) - 1) };
}

export interface Proposal {
  paysFor: PaysFor;
  /** True once the payer's usual day for this payout has come. */
  isDue: boolean;
}

function afterPayouts(facts: PayFacts, [last, previous]: readonly Payout[], date: Day): Proposal | null {
  if (!last) return null;
  const paid = payoutsIn(facts).filter(({ sourceId }) => sourceId === last.sourceId);
  const unpaid = facts.missions.filter(
    ({ day, clientId, paidBy }) =>
      day > last.to &&
      day <= date &&
      (last.clientId ?? clientId) === clientId &&
      !paidBy.includes(last.sourceId) &&
      !paid.some((payout) => isWithin(day, payout) && (payout.clientId ?? clientId) === clientId),
  );
  const [first, latest] = [unpaid[0]?.day, unpaid.at(-1)?.day];
  if (!first || !latest) return null;
  // One early cash-out doesn't break the rhythm.
  const regular =
    inRhythm(last, first, date) || !previous || !inRhythm(previous, first, date) ? last : previous;
  const next = inRhythm(regular, first, date);
  const usualEnd = shiftDay(date, -Math.max(0, daysBetween(regular.to, regular.date)));
  // With no rhythm, or ahead of it, a cash-out is for all that has been driven.
  const days = next
    ? { from: next.from > last.to ? next.from : shiftDay(last.to, 1), to: next.to <= date ? next.to : latest }
    : { from: first, to: usualEnd < first ? latest : usualEnd };
  return {
    paysFor: { ...coverOf(days, last.clientId), missionId: null },
    isDue: next !== null && next.to <= usualEnd,
  };
}

const hasOnlyExtras = (paidBy: readonly string[], facts: PayFacts) =>
  paidBy.every((id) => facts.extraSourceIds.includes(id));

/** False for a driver who enters each mission's pay on it, and has no use for payouts. */
export const hasWorkWithoutPay = (facts: PayFacts): boolean =>
  facts.missions.some(({ paidBy }) => hasOnlyExtras(paidBy, facts));

function firstPayout(facts: PayFacts, clientId: string, sourceId: string | null, date: Day): Proposal | null {
  // Earlier pay from this source, though it names no days, was for the weeks before its own.
  const paidOn = facts.incomes.find(
    (income) => income.sourceId === sourceId && income.date < date && income.coversTo === null,
  )?.date;
  const reach = { from: paidOn ? payWeek(paidOn).from : shiftDay(date, -FIRST_PAYOUT_DAYS), to: date };
  const pay = payoutsIn(facts).filter((payout) => !hasOnlyExtras([payout.sourceId], facts));
  const coveredTo = pay.find((payout) => payout.clientId === clientId)?.to ?? "";
  const unpaid = facts.missions.filter(
    ({ day, paidBy, ...mission }) =>
      mission.clientId === clientId &&
      isWithin(day, reach) &&
      day > coveredTo &&
      hasOnlyExtras(paidBy, facts),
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
  const own = payoutsIn(facts).filter(
    (payout) => payout.sourceId === source.id && (!clientId || (payout.clientId ?? clientId) === clientId),
  );
  // One source may pay for several clients, each in its turn.
  const proposals = [...groupedBy(own, (payout) => payout.clientId ?? "").values()].flatMap(
    (payouts) => afterPayouts(facts, payouts, date) ?? [],
  );
  if (own.length > 0) return proposals.find(({ isDue }) => isDue) ?? proposals[0] ?? null;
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
function usualCover(kind: MoneyKind, facts: PayFacts, source: SourceChoice, date: Day): PaysFor {
  if (kind === "expense")
    return { ...coverOfBill({ repeats: "yearly", firstDay: date, dueDay: date }), missionId: null };
  const days = payWeek(shiftDay(date, -7));
  const worked = new Set(
    facts.missions.flatMap(({ day, clientId }) => (isWithin(day, days) ? clientId : [])),
  );
  const client = namesakeOf(source, facts) ?? (worked.size === 1 ? [...worked][0] : undefined);
  return { ...coverOf(days, client), missionId: null };
}

/** An entry that is edited is not the payout before itself. */
export const factsBefore = (facts: PayFacts, edited: Pick<Transaction, "id" | "date">): PayFacts => ({
  ...facts,
  incomes: facts.incomes.filter(({ id, date }) => id !== edited.id && date <= edited.date),
});

/** What the driver has set, or a wish for some range of days, or null for whatever is proposed. */
export type CoverChoice = PaysFor | { wantsDays: true; clientId?: string } | null;

export interface Payment {
  kind: MoneyKind;
  source: SourceChoice;
  date: Day;
  cover: CoverChoice;
}

export const isSet = (cover: CoverChoice): cover is PaysFor => cover !== null && !("wantsDays" in cover);

/** Until the driver sets it, it follows the source, date and client. `awaited` is what Home offered to record. */
export function coverInForce(
  { kind, source, date, cover }: Payment,
  facts: PayFacts,
  awaited?: DayRange & { clientId: string },
): PaysFor {
  if (isSet(cover)) return cover;
  const clientId = cover?.clientId ?? awaited?.clientId;
  const proposal = kind === "income" ? proposePay(facts, source, date, clientId) : null;
  const offered = awaited && awaited.clientId === clientId ? coverOf(awaited, clientId) : NO_COVER;
  const proposed = proposal?.paysFor ?? { ...offered, missionId: null };
  if (!cover) return proposed;
  const linked = facts.missions.find(({ id }) => id === proposed.missionId);
  const ofItsDay = linked && {
    ...coverOf({ from: linked.day, to: linked.day }, linked.clientId),
    missionId: null,
  };
  const days = coveredDays(proposed) ? proposed : (ofItsDay ?? usualCover(kind, facts, source, date));
  return { ...days, coversClientId: cover.clientId ?? days.coversClientId };
}
