// Whole rows, in bulk or for a screen. Drizzle's builder and row mapper are several times slower than SQLite at this.
import { getTableColumns, getTableName } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Db, SqlValue } from "./connection";

/** Halved as needed, so that any number of rows reuses a handful of prepared statements. */
const MAX_ROWS_PER_STATEMENT = 128;

const repeated = (times: number, sql: string) => Array<string>(times).fill(sql).join();

function layoutOf(table: SQLiteTable, only?: readonly string[]) {
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => only?.includes(key) ?? true);
  const name = `"${getTableName(table)}"`;
  const names = columns.map(([key]) => `"${toSnakeCase(key)}"`);
  return {
    name,
    keys: columns.map(([key]) => key),
    names: names.join(),
    fullNames: names.map((column) => `${name}.${column}`).join(),
    isFlag: columns.map(([, column]) => column.dataType === "boolean"),
    json: columns.flatMap(([key, column]) => (column.dataType === "json" ? [key] : [])),
    /** By number of rows. */
    inserts: {} as Record<number, string>,
  };
}

type Layout = ReturnType<typeof layoutOf>;

const layouts = new Map<SQLiteTable, Layout>();

function layout(table: SQLiteTable) {
  const known = layouts.get(table) ?? layoutOf(table);
  layouts.set(table, known);
  return known;
}

async function insert(
  db: Db,
  { name, keys, names, json, inserts }: Layout,
  rows: readonly Record<string, unknown>[],
) {
  let size = MAX_ROWS_PER_STATEMENT;
  for (let done = 0; done < rows.length; done += size) {
    while (size > rows.length - done) size /= 2;
    const params: SqlValue[] = [];
    for (const row of rows.slice(done, done + size)) {
      for (const key of keys) {
        const value = (json.includes(key) ? JSON.stringify(row[key]) : row[key]) as SqlValue | boolean;
        params.push(typeof value === "boolean" ? Number(value) : value);
      }
    }
    // "or fail" spares SQLite a journal for each statement; the transaction is rolled back anyway.
    const sql = (inserts[size] ??=
      `insert or fail into ${name} (${names}) values ${repeated(size, `(${repeated(keys.length, "?")})`)}`);
    await db.rows(sql, params);
  }
}

/** Takes whole rows only, so that the type check finds a column that has been forgotten. */
export const insertRows = <Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly Table["$inferSelect"][],
): Promise<void> => insert(db, layout(table), rows);

/** Every row has the same keys; the other columns get their defaults. */
export const insertWithDefaults = <Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly Table["$inferInsert"][],
): Promise<void> => insert(db, layoutOf(table, Object.keys(rows[0] ?? {})), rows);

/** `clause` is the SQL that follows the table's name. */
export const selectRows = <Table extends SQLiteTable>(
  db: Db,
  table: Table,
  clause: string,
  params: SqlValue[] = [],
): Promise<Table["$inferSelect"][]> => selectWith(db, table, {}, clause, params);

/** The SQL for each field that a row has beyond its table's. */
export type MoreColumns<Row, Table extends SQLiteTable> = Record<
  Exclude<keyof Row, keyof Table["$inferSelect"]>,
  string
>;

export async function selectWith<Table extends SQLiteTable, Row extends Table["$inferSelect"]>(
  db: Db,
  table: Table,
  more: MoreColumns<Row, Table>,
  clause: string,
  params: SqlValue[],
): Promise<Row[]> {
  const { name, fullNames, json, isFlag, ...own } = layout(table);
  const keys = [...own.keys, ...Object.keys(more)];
  const sql = `select ${[fullNames, ...Object.values(more)].join()} from ${name} ${clause}`;
  return (await db.rows(sql, params)).map((values) => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => (row[key] = isFlag[index] ? values[index] === 1 : values[index]));
    for (const key of json) row[key] = JSON.parse(String(row[key]));
    return row as Row;
  });
}
