import { and, between, desc, eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import { type Month, monthRange } from "@/domain/calendar";
import type { MoneyTotals } from "@/domain/money";
import type { MoneyKind, NamedTransaction, Transaction } from "@/domain/records";
import type { Db } from "../connection";
import { sources, transactions } from "../schema";
import { findOrCreateSource } from "./sources";

export interface TransactionInput extends Omit<Transaction, "sourceId" | "createdAt"> {
  /** A name that is new becomes a source, with the id `newSourceId`. */
  sourceName: string;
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

export function selectNamedTransactions(db: Db) {
  return db
    .select({ ...getTableColumns(transactions), sourceName: sources.name })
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
  const { sourceName, newSourceId, ...values } = input;
  const sourceId = await findOrCreateSource(db, { id: newSourceId, kind: input.kind, name: sourceName });
  await db
    .insert(transactions)
    .values({ ...values, sourceId, createdAt: Date.now() })
    .onConflictDoUpdate({ target: transactions.id, set: { ...values, sourceId } });
}

async function remove(db: Db, id: string): Promise<void> {
  await db.delete(transactions).where(eq(transactions.id, id));
}

/** Undoes `remove`. The link is dropped if the mission has been deleted since. */
async function restore(db: Db, transaction: Transaction): Promise<void> {
  const missionId = sql`(select id from missions where id = ${transaction.missionId})`;
  await db
    .insert(transactions)
    .values({ ...transaction, missionId })
    .onConflictDoNothing();
}

export const transactionQueries = {
  reads: { month, get },
  writes: { save: saveTransaction, remove, restore },
};
