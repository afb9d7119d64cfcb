import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import { createQueue } from "@/domain/queue";

export type SqlValue = string | number | null | Uint8Array;

export interface SqlStatement {
  rows(params: SqlValue[]): Promise<unknown[][]>;
  finalize(): Promise<void>;
}

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 on Node. */
export interface SqlDriver {
  exec(sql: string): Promise<void>;
  prepare(sql: string): Promise<SqlStatement>;
  close(): Promise<void>;
}

/** Drizzle, plus plain SQL for bulk paths where building the query would cost more than running it. */
export type Db = SqliteRemoteDatabase &
  Pick<SqlDriver, "exec"> & { rows(sql: string, params?: SqlValue[]): Promise<unknown[][]> };

const WRITE_MODES = {
  /** The write-ahead log makes a small write, such as a fix, one sync of the disk. Once on, it stays on. */
  records: "PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL",
  /** For whole tables: nothing cascades, and the work checks its own keys. A fresh file gets no log to write twice. */
  tables: "PRAGMA foreign_keys = OFF",
};
export type WriteMode = keyof typeof WRITE_MODES;

export interface Connection {
  /** Runs the work alone on the connection. */
  read<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Runs the work alone on the connection, as one transaction. */
  write<Result>(work: (db: Db) => Promise<Result>, mode?: WriteMode): Promise<Result>;
  /** Closes the file, and runs the work before anything can open it again. */
  whileClosed<Result>(work: () => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

const MAX_CACHED_STATEMENTS = 200;

/** `open` is called for the first work, and again for the first after a close. */
export function connect(open: () => Promise<SqlDriver>): Connection {
  const statements = new Map<string, SqlStatement>();
  let opened: SqlDriver | undefined;
  let modeInForce: WriteMode | undefined;

  async function openDriver(): Promise<SqlDriver> {
    const driver = await open();
    try {
      await driver.exec("PRAGMA busy_timeout = 5000; PRAGMA synchronous = FULL");
    } catch (error) {
      await driver.close();
      throw error;
    }
    return (opened = driver);
  }

  const exec = async (sql: string) => (opened ?? (await openDriver())).exec(sql);

  async function discard(sql: string) {
    const statement = statements.get(sql);
    statements.delete(sql);
    // Finalizing repeats the statement's last error, which its caller already has.
    await statement?.finalize().catch(() => {});
  }

  async function rows(sql: string, params: SqlValue[] = []) {
    let statement = statements.get(sql);
    if (!statement) {
      const [oldest] = statements.keys();
      if (oldest && statements.size >= MAX_CACHED_STATEMENTS) await discard(oldest);
      statement = await (opened ?? (await openDriver())).prepare(sql);
      statements.set(sql, statement);
    }
    try {
      return await statement.rows(params);
    } catch (error) {
      await discard(sql);
      throw error;
    }
  }

  const orm = drizzle(
    async (sql, params, method) => {
      const found = await rows(sql, params);
      // For `get`, Drizzle wants the row itself, and undefined where there is none.
      return { rows: method === "get" ? (found[0] as unknown[]) : found };
    },
    // This driver reads `casing` from its third argument only.
    undefined,
    { casing: "snake_case" },
  );
  const db: Db = Object.assign(orm, { rows, exec });

  // Reads queue too: anything run inside another's transaction would be rolled back with it.
  const inTurn = createQueue();
  const read: Connection["read"] = (work) => inTurn(() => work(db));
  const whileClosed: Connection["whileClosed"] = (work) =>
    inTurn(async () => {
      const driver = opened;
      [opened, modeInForce] = [undefined, undefined];
      for (const sql of [...statements.keys()]) await discard(sql);
      await driver?.close();
      return work();
    });

  return {
    read,
    whileClosed,
    close: () => whileClosed(async () => {}),
    write: (work, mode = "records") =>
      read(async () => {
        // Set before the write that needs it rather than restored after one, so no fault can leave the wrong one.
        if (mode !== modeInForce) {
          modeInForce = undefined;
          await exec(WRITE_MODES[mode]);
          modeInForce = mode;
        }
        await exec("BEGIN IMMEDIATE");
        try {
          const result = await work(db);
          await exec("COMMIT");
          return result;
        } catch (error) {
          // After some faults, such as a full disk, SQLite has rolled back already.
          await exec("ROLLBACK").catch(() => {});
          throw error;
        }
      }),
  };
}
