// Reading a table around its damaged pages. Never inside a transaction: SQLite ends one's writes at the first fault.
import { isDamage } from "@/domain/errors";
import type { Db, SqlValue } from "./connection";

const PAGE_ROWS = 64;
/** No table has had this many rows, so beyond it there is nothing left to look for. */
const FURTHEST_LEAP = 2 ** 26;

/** Null if it runs into damage. */
export const rowsOrNull = (db: Db, sql: string, params?: SqlValue[]): Promise<unknown[][] | null> =>
  db.rows(sql, params).catch((error: unknown) => (isDamage(error) ? null : Promise.reject(error)));

/** Of one table and its indexes, or of the whole file. */
export async function isSound(db: Db, table?: string): Promise<boolean> {
  return (await rowsOrNull(db, `PRAGMA quick_check(${table ? `"${table}"` : 1})`))?.[0]?.[0] === "ok";
}

/** The statements that make the table and its indexes. */
export async function definitionOf(db: Db, table: string): Promise<string> {
  const rows = await db.rows(
    "select sql from sqlite_schema where tbl_name = ? and sql <> '' order by type desc",
    [table],
  );
  return rows.flat().join(";");
}

/** Hands over each row that can be read, its rowid first, and returns whether it had to pass any over. */
export async function eachReadableRow(
  db: Db,
  table: string,
  take: (row: SqlValue[]) => Promise<unknown> | unknown,
): Promise<boolean> {
  const rowsFrom = (rowid: number, limit: number) =>
    rowsOrNull(db, `select rowid, * from "${table}" where rowid >= ? order by rowid limit ?`, [rowid, limit]);
  let hasSkipped = false;
  /** A row this far on is known to be readable, so it is worth trying each one before it. */
  let readableAt = -1;
  for (let next = 0; ;) {
    const rows = (next >= readableAt && (await rowsFrom(next, PAGE_ROWS))) || (await rowsFrom(next, 1));
    if (rows?.length === 0) return hasSkipped;
    for (const row of rows ?? []) await take(row as SqlValue[]);
    if (rows) {
      next = Number(rows.at(-1)?.[0]) + 1;
      continue;
    }
    hasSkipped = true;
    for (let leap = 1; readableAt <= next; leap *= 2) {
      if (leap > FURTHEST_LEAP) return true;
      if (await rowsFrom(next + leap, 1)) readableAt = next + leap;
    }
    next++;
  }
}

/** Takes a row as `eachReadableRow` gives it. False if the damage has made it break the table's rules. */
export async function insertReadRow(db: Db, table: string, [, ...values]: SqlValue[]): Promise<boolean> {
  const marks = values.map(() => "?").join();
  return (await db.rows(`insert or ignore into "${table}" values (${marks}) returning 1`, values)).length > 0;
}
