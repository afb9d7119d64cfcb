import { and, eq } from "drizzle-orm";
import { coverOfBill, dueAfter } from "@/domain/bills";
import type { Day } from "@/domain/calendar";
import { checked, RULES } from "@/domain/recordRules";
import type { Bill, MoneyKind } from "@/domain/records";
import type { SourceChoice } from "@/domain/sourceChoices";
import { type MoreColumns, selectWith } from "../bulkRows";
import type { Db } from "../connection";
import { bills } from "../schema";
import { BY_NAME } from "./clauses";
import { resolveSource } from "./sources";
import { removeTransaction, saveTransaction, type TransactionInput } from "./transactions";

export interface NamedBill extends Bill {
  /** Its source's. */
  name: string;
  kind: MoneyKind;
  archived: boolean;
  /** The date of an entry that looks like this one, typed in by hand. */
  enteredOn: Day | null;
}

const near = (sign: "-" | "+") => `date(due_day, iif(repeats = 'weekly', '${sign}3 days', '${sign}10 days'))`;

const NAMED: MoreColumns<NamedBill, typeof bills> = {
  name: "name",
  kind: "kind",
  archived: "archived",
  enteredOn: `(select max(date) from transactions where date between ${near("-")} and ${near("+")}
    and source_id = bills.source_id and amount_cents = bills.amount_cents)`,
};

async function selectBills(db: Db, where: string, params: string[]): Promise<NamedBill[]> {
  const clause = `join sources on sources.id = source_id ${where} order by due_day, ${BY_NAME}`;
  const found = await selectWith<typeof bills, NamedBill>(db, bills, NAMED, clause, params);
  return found.map((bill) => ({ ...bill, archived: Boolean(bill.archived) }));
}

const list = (db: Db): Promise<NamedBill[]> => selectBills(db, "", []);

/** Archiving a source stops its bills. */
const due = (db: Db, day: Day): Promise<NamedBill[]> =>
  selectBills(db, "where due_day <= ? and not archived", [day]);

type BillInput = Omit<Bill, "sourceId"> & { source: SourceChoice; newSourceId: string };

async function save(db: Db, input: BillInput): Promise<void> {
  const { source, newSourceId, ...values } = checked(RULES.bill, input);
  const bill = { ...values, sourceId: await resolveSource(db, "expense", source, newSourceId) };
  await db.insert(bills).values(bill).onConflictDoUpdate({ target: bills.id, set: bill });
}

/** Saves the expense, as the first of a bill that repeats. */
async function start(db: Db, first: TransactionInput, repeats: Bill["repeats"]): Promise<void> {
  const { id, amountCents, note, date, source, newSourceId } = first;
  const schedule = { repeats, firstDay: date, dueDay: date };
  await saveTransaction(
    db,
    first.missionId || first.coversFrom ? first : { ...first, ...coverOfBill(schedule) },
  );
  await save(db, { id, amountCents, note, source, newSourceId, ...schedule, dueDay: dueAfter(schedule) });
}

/** Books the bill as `transactionId`, or with none skips it. A day that has been settled is left alone. */
async function settle(
  db: Db,
  { id, dueDay }: Pick<Bill, "id" | "dueDay">,
  transactionId: string | null,
): Promise<void> {
  const [bill] = await selectBills(db, "where bills.id = ? and due_day = ?", [id, dueDay]);
  if (!bill) return;
  await db
    .update(bills)
    .set({ dueDay: dueAfter(bill) })
    .where(eq(bills.id, id));
  if (transactionId === null) return;
  const { kind, amountCents, note, sourceId, name } = bill;
  await saveTransaction(db, {
    id: transactionId,
    kind,
    amountCents,
    note,
    date: dueDay,
    missionId: null,
    source: { id: sourceId, name },
    newSourceId: sourceId,
    ...coverOfBill(bill),
  });
}

/** Undoes `settle`, unless the bill has been settled or changed again since. */
async function unsettle(db: Db, settled: Bill, transactionId: string | null): Promise<void> {
  const { id, dueDay } = settled;
  const isUntouched = and(eq(bills.id, id), eq(bills.dueDay, dueAfter(settled)));
  const reopened = await db.update(bills).set({ dueDay }).where(isUntouched).returning({ id: bills.id });
  if (reopened.length > 0 && transactionId) await removeTransaction(db, transactionId);
}

async function remove(db: Db, id: string): Promise<void> {
  await db.delete(bills).where(eq(bills.id, id));
}

export const billQueries = { reads: { list, due }, writes: { save, start, settle, unsettle, remove } };
