// Which missions await pay, and what a new payout is likely to be for.
import { type Day, type DayRange, shiftDay } from "@/domain/calendar";
import { MAX_COVER_DAYS } from "@/domain/earned/cover";
import { type PayFacts, PROPOSAL_REACH_DAYS } from "@/domain/earned/proposal";
import { EXTRA_NAMES } from "@/domain/earned/sourceNames";
import type { SourceChoice } from "@/domain/sourceChoices";
import type { Db } from "../connection";
import { BY_NAME, DRIVEN } from "./clauses";

const EXTRAS = `select id from sources where lower(name) in (${EXTRA_NAMES.map((name) => `'${name}'`).join()})`;

// Of two that end on one day, the larger is the pay and the other a bonus by some other name.
const LATEST = "order by covers_to desc, amount_cents desc limit 1";
const PAYOUTS = `select rowid as payout, covers_to, amount_cents from transactions
  where covers_to is not null and kind = 'income' and +source_id not in (${EXTRAS})`;
const itsDay = (which: "min" | "max") => `(select ${which}(day) from missions where client_id = clients.id)`;

/** Each client that pays later, with its last payout: one for that client, or one for all that covered any of its missions. */
// "limit -1" keeps SQLite from looking for the payout a second time for the outer "where".
const PAYERS = `with payers as materialized (
  select * from (select id as payer, pay_timing, (select payout from (
      select * from (${PAYOUTS} and covers_client_id = clients.id ${LATEST})
      union all
      select * from (${PAYOUTS} and covers_client_id is null
        and covers_to between ${itsDay("min")} and date(${itsDay("max")}, '+${MAX_COVER_DAYS} days')
        and exists (select 1 from missions
          where client_id = clients.id and day between covers_from and covers_to and status = 'completed')
        ${LATEST})
    ) ${LATEST}) as payout
    from clients where pay_timing <> 'atOnce' limit -1)
  where payout is not null or pay_timing = 'later')`;

// Before its first payout, any income but an extra shows that a mission has been paid.
const AWAITING = `${PAYERS}
  select missions.id, day, payer, last.source_id
  from payers left join transactions as last on last.rowid = payout cross join missions
  where client_id = payer and day > max(?, coalesce(last.covers_to, '')) and day <= ? and status = 'completed'
    and not exists (select 1 from transactions where mission_id = missions.id and kind = 'income'
      and coalesce(source_id = last.source_id, source_id not in (${EXTRAS})))`;

interface AwaitingMission {
  id: string;
  day: Day;
  clientId: string;
  /** Of its client's last payout. */
  sourceId: string | null;
}

export async function awaitingMissions(db: Db, { from, to }: DayRange): Promise<AwaitingMission[]> {
  const rows = (await db.rows(AWAITING, [shiftDay(from, -1), to])) as [string, Day, string, string | null][];
  return rows.map(([id, day, clientId, sourceId]) => ({ id, day, clientId, sourceId }));
}

export interface AwaitedPay extends DayRange {
  clientId: string;
  clientName: string;
  missionCount: number;
  /** That of its last payout, or one named after it. */
  source: SourceChoice;
}

const PAYER_NAMES =
  "select name, (select name from sources where id = ?) from clients where id = ? and not deleted";

/** By client, as far back as one payout can cover. */
export async function awaitedPay(db: Db, today: Day): Promise<AwaitedPay[]> {
  const missions = await awaitingMissions(db, { from: shiftDay(today, 1 - MAX_COVER_DAYS), to: today });
  const awaited: AwaitedPay[] = [];
  for (const [clientId, sourceId] of new Map(
    missions.map(({ clientId, sourceId }) => [clientId, sourceId]),
  )) {
    const [names] = (await db.rows(PAYER_NAMES, [sourceId, clientId])) as [string, string | null][];
    if (!names) continue;
    const [clientName, sourceName] = names;
    const days = missions.flatMap((mission) => (mission.clientId === clientId ? mission.day : [])).sort();
    awaited.push({
      clientId,
      clientName,
      from: days[0] ?? today,
      to: days.at(-1) ?? today,
      missionCount: days.length,
      source: { id: sourceId, name: sourceName ?? clientName },
    });
  }
  return awaited;
}

async function paysLater(db: Db, clientId: string): Promise<boolean> {
  return (await db.rows(`${PAYERS} select 1 from payers where payer = ?`, [clientId])).length > 0;
}

const COVERED = `select count(*) from missions where ${DRIVEN} and client_id = coalesce(?, client_id)`;

/** The missions that a payout would cover. */
async function countCovered(db: Db, { from, to }: DayRange, clientId: string | null): Promise<number> {
  return Number((await db.rows(COVERED, [from, to, clientId]))[0]?.[0]);
}

const UNLINKED_INCOME = `select id, source_id, date, covers_from, covers_to, covers_client_id from transactions
  where date >= ? and +kind = 'income' and +mission_id is null order by date desc`;
const MISSIONS_AND_PAYERS = `select id, day, client_id, (select json_group_array(source_id) from transactions
    where mission_id = missions.id and kind = 'income')
  from missions where ${DRIVEN} order by day`;

async function facts(db: Db, today: Day): Promise<PayFacts> {
  const from = shiftDay(today, -PROPOSAL_REACH_DAYS);
  const incomes = (await db.rows(UNLINKED_INCOME, [from])) as [
    string,
    string,
    Day,
    Day | null,
    Day | null,
    string | null,
  ][];
  const missions = (await db.rows(MISSIONS_AND_PAYERS, [from, today])) as [string, Day, string, string][];
  const clients = (await db.rows(`select id, name from clients where not deleted order by ${BY_NAME}`)) as [
    string,
    string,
  ][];
  return {
    clients: clients.map(([id, name]) => ({ id, name })),
    incomes: incomes.map(([id, sourceId, date, coversFrom, coversTo, coversClientId]) => ({
      id,
      sourceId,
      date,
      coversFrom,
      coversTo,
      coversClientId,
    })),
    missions: missions.map(([id, day, clientId, paidBy]) => ({
      id,
      day,
      clientId,
      paidBy: JSON.parse(paidBy) as string[],
    })),
    extraSourceIds: (await db.rows(EXTRAS)).map(([id]) => String(id)),
  };
}

export const payoutQueries = { reads: { facts, paysLater, countCovered }, writes: {} };
