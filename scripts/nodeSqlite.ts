import { existsSync, renameSync, rmSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";
import type { SqlDriver } from "@/database/connection";
import type { DatabaseFolder } from "@/database/recordsFile";

/** The app's SQL driver on Node, for tests, benchmarks and replay. */
export function nodeSqlite(file = ":memory:"): SqlDriver {
  const database = new Database(file);
  // Otherwise it turns on SQLite's defensive mode, which phones and browsers don't.
  database.unsafeMode();
  return {
    exec: async (sql) => void database.exec(sql),
    prepare: async (sql) => {
      const statement = database.prepare<unknown[], unknown[]>(sql);
      return {
        rows: async (params) => {
          if (statement.reader) return statement.raw().all(params);
          statement.run(params);
          return [];
        },
        // better-sqlite3 finalizes statements when they are collected.
        finalize: async () => {},
      };
    },
    close: async () => void database.close(),
  };
}

/** The app's database folder on Node. */
export const nodeFolder = (path: string): DatabaseFolder => ({
  open: async (name) => nodeSqlite(join(path, name)),
  has: async (name) => existsSync(join(path, name)),
  rename: async (from, to) => renameSync(join(path, from), join(path, to)),
  remove: async (name) => rmSync(join(path, name)),
});
