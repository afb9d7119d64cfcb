// What is done to every table asks the database which there are, so that a new one can't be forgotten.
import type { Db } from "./connection";

export async function tableNames(db: Db): Promise<string[]> {
  const rows = await db.rows(
    "select name from sqlite_schema where type = 'table' and name not like 'sqlite_%'",
  );
  return rows.map(([name]) => String(name));
}

export interface BrokenReference {
  table: string;
  rowid: number;
  parent: string;
}

export async function findBrokenReference(db: Db): Promise<BrokenReference | null> {
  const [row] = await db.rows(`select "table", rowid, parent from pragma_foreign_key_check limit 1`);
  return row ? { table: String(row[0]), rowid: Number(row[1]), parent: String(row[2]) } : null;
}
