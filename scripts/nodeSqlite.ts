import Database from "better-sqlite3";
import type { SqlDriver } from "@/database/connection";

/** The app's SQL driver on Node, for tests, benchmarks and replay. */
export function nodeSqlite(file = ":memory:"): SqlDriver {
  const database = new Database(file);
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
