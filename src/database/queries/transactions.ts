import { and, between, desc, eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import { type Month, monthRange } from "@/domain/calendar";
import { coverFault, NO_COVER } from "@/domain/earned/cover";
import { RuleError } from "@/domain/errors";
import type { MoneyTotals } from "@/domain/money";
import { checked, RULES } from "@/domain/recordRules";
import type { Cover, MoneyKind, NamedTransaction, Transaction } from "@/domain/records";
import type { SourceChoice } from "@/domain/sourceChoices";
import type { Db } from "../connection";
import { sources, transactions } from "../schema";
import { pinSettings } from "./settings";
import { resolveSource } from "./sources";

export interface TransactionInput
  extends Omit<Transaction, "sourceId" | "createdAt" | keyof Cover>, Partial<Cover> {
  source: SourceChoice;
  /** Used if the source turns out to be a new one. */
  newSourceId: string;
}

export interface TransactionFilter {
  month: Month;
  kind?: MoneyKind;
  sourceId?: string;
}

export const sumOfKind = (kind: MoneyKind): SQL<number> =>
  sql`coalesce(sum(case when ${transactions.kind} = ${kind} then ${transactions.amountCents} end), 0)`;

export const moneyTotals = { incomeCents: sumOfKind("income"), expenseCents: sumOfKind("expense") };

const linkedClient = sql<
  string | null
>`(select name from clients where id = coalesce(transactions.covers_client_id,
  (select client_id from missions where id = transactions.mission_id)))`;

export function selectNamedTransactions(db: Db) {
  return db
    .select({ ...getTableColumns(transactions), sourceName: sources.name, clientName: linkedClient })
    .from(transactions)
    .innerJoin(sources, eq(sources.id, transactions.sourceId));
}

export async function sumTransactions(db: Db, where: SQL | undefined): Promise<MoneyTotals> {
  const [totals = { incomeCents: 0, expenseCents: 0 }] = await db
    .select(moneyTotals)
    .from(transactions)
    .where(where);
  return totals;
}

/** A month's transactions, newest first, with their totals. */
async function month(db: Db, filter: TransactionFilter): Promise<MoneyTotals & { rows: NamedTransaction[] }> {
  const { from, to } = monthRange(filter.month);
  const where = and(
    between(transactions.date, from, to),
    // The plus keeps SQLite on the date index; the index by kind spans all years.
    filter.kind && sql`+${transactions.kind} = ${filter.kind}`,
    filter.sourceId ? eq(transactions.sourceId, filter.sourceId) : undefined,
  );
  const rows = await selectNamedTransactions(db)
    .where(where)
    .orderBy(desc(transactions.date), desc(transactions.createdAt));
  return { rows, ...(await sumTransactions(db, where)) };
}

async function get(db: Db, id: string): Promise<NamedTransaction | null> {
  return (await selectNamedTransactions(db).where(eq(transactions.id, id)).get()) ?? null;
}

export async function saveTransaction(db: Db, input: TransactionInput): Promise<void> {
  const { source, newSourceId, ...values } = checked(RULES.transaction, { ...NO_COVER, ...input });
  const fault = coverFault(values);
  if (fault) throw new RuleError(fault, "cover");
  await pinSettings(db);
  const sourceId = await resolveSource(db, values.kind, source, newSourceId);
  await db
    .insert(transactions)
    .values({ ...values, sourceId, createdAt: Date.now() })
    .onConflictDoUpdate({ target: transactions.id, set: { ...values, sourceId } });
}

async function remove(db: Db, id: string): Promise<void> {
  await db.delete(transactions).where(eq(transactions.id, id));
}

/** Undoes `remove`. A link is dropped if its mission has been deleted since. */
async function restore(db: Db, removed: readonly Transaction[]): Promise<void> {
  for (const transaction of removed) {
    const missionId = sql`(select id from missions where id = ${transaction.missionId})`;
    await db
      .insert(transactions)
      .values({ ...transaction, missionId })
      .onConflictDoNothing();
  }
}

export const transactionQueries = {
  reads: { month, get },
  writes: { save: saveTransaction, remove, restore },
};
