// Damage as failing flash leaves it: one page of zeros.
import { readFileSync, writeFileSync } from "node:fs";
import Database from "better-sqlite3";

const PAGE_BYTES = 4096;

/** Each page of a closed database, with its table and whether it belongs to one of that table's indexes. */
export function pagesOf(file) {
  const database = new Database(file);
  const owners = database
    .prepare(
      `select pageno as page, coalesce(tbl_name, 'sqlite_schema') as "table", type = 'index' as isIndex,
       path = '/' as isRoot, pagetype as kind from dbstat left join sqlite_schema using (name)`,
    )
    .all();
  const count = database.pragma("page_count", { simple: true });
  database.close();
  return Array.from({ length: count }, (_, index) => ({
    page: index + 1,
    table: "free",
    ...owners.find(({ page }) => page === index + 1),
  }));
}

export function zeroPage(file, page) {
  writeFileSync(file, readFileSync(file).fill(0, (page - 1) * PAGE_BYTES, page * PAGE_BYTES));
}
