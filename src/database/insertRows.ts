import { getTableColumns, getTableName } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Db, SqlValue } from "./connection";

/** Powers of two, so that any number of rows reuses a handful of prepared statements. */
const MAX_ROWS_PER_STATEMENT = 128;

/** Bulk insert of whole rows. Drizzle's builder is several times slower than SQLite at this. */
export async function insertRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly Table["$inferSelect"][],
): Promise<void> {
  const keys = Object.keys(getTableColumns(table));
  const head = `insert into "${getTableName(table)}" (${keys.map((key) => `"${toSnakeCase(key)}"`).join()}) values `;
  const slots = `(${keys.map(() => "?").join()})`;
  let size = MAX_ROWS_PER_STATEMENT;
  for (let done = 0; done < rows.length; done += size) {
    while (size > rows.length - done) size /= 2;
    const params: SqlValue[] = [];
    for (const row of rows.slice(done, done + size)) {
      for (const key of keys) {
        const value = row[key] as SqlValue | boolean;
        params.push(typeof value === "boolean" ? Number(value) : value);
      }
    }
    await db.rows(head + Array<string>(size).fill(slots).join(), params);
  }
}
