import { eq, sql } from "drizzle-orm";
import { type Month, monthRange } from "@/domain/calendar";
import { coverFault, NO_COVER } from "@/domain/earned/cover";
import { RuleError } from "@/domain/errors";
import { type MoneyTotals, totalsOfMoney } from "@/domain/money";
import { checked, RULES } from "@/domain/recordRules";
import type { Cover, MoneyKind, NamedTransaction, Transaction } from "@/domain/records";
import type { SourceChoice } from "@/domain/sourceChoices";
import { type MoreColumns, selectWith } from "../bulkRows";
import type { Db, SqlValue } from "../connection";
import { transactions } from "../schema";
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

const NAMES: MoreColumns<NamedTransaction, typeof transactions> = {
  sourceName: "(select name from sources where id = source_id)",
  clientName: `(select name from clients where id = coalesce(covers_client_id,
    (select client_id from missions where id = mission_id)))`,
};

export const selectNamedTransactions = (
  db: Db,
  clause: string,
  params: SqlValue[],
): Promise<NamedTransaction[]> => selectWith(db, transactions, NAMES, clause, params);

export const LATEST_FIRST = "order by date desc, created_at desc";

/** A month's transactions, newest first, with their totals. */
async function month(db: Db, filter: TransactionFilter): Promise<MoneyTotals & { rows: NamedTransaction[] }> {
  const { from, to } = monthRange(filter.month);
  const rows = await selectNamedTransactions(
    db,
    `where date between ? and ? and kind = coalesce(?, kind) and source_id = coalesce(?, source_id) ${LATEST_FIRST}`,
    [from, to, filter.kind ?? null, filter.sourceId ?? null],
  );
  return { rows, ...totalsOfMoney(rows) };
}

async function get(db: Db, id: string): Promise<NamedTransaction | null> {
  return (await selectNamedTransactions(db, "where id = ?", [id]))[0] ?? null;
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

export async function removeTransaction(db: Db, id: string): Promise<void> {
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
  writes: { save: saveTransaction, remove: removeTransaction, restore },
};
