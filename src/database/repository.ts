import { isDamage } from "@/domain/errors";
import { connect, type Connection, type Db, type SqlDriver, type WriteMode } from "./connection";
import { mendRecording } from "./mendRecording";
import { migrate } from "./migrate";
import { activityQueries } from "./queries/activity";
import { backupQueries } from "./queries/backup";
import { billQueries } from "./queries/bills";
import { clientQueries } from "./queries/clients";
import { missionQueries } from "./queries/missions";
import { payoutQueries } from "./queries/payouts";
import { reportQueries } from "./queries/reports";
import { routeQueries } from "./queries/routes";
import { searchQueries } from "./queries/search";
import { settingsQueries } from "./queries/settings";
import { sheetQueries } from "./queries/sheets";
import { sourceQueries } from "./queries/sources";
import { statsQueries } from "./queries/stats";
import { transactionQueries } from "./queries/transactions";
import { vehicleQueries } from "./queries/vehicles";

type Queries = Record<string, (db: Db, ...args: never[]) => Promise<unknown>>;

interface Subject {
  reads: Queries;
  writes: Queries;
  writeMode?: WriteMode;
}

type Bound<Named> = {
  [Name in keyof Named]: Named[Name] extends (db: Db, ...args: infer Args) => infer Result
    ? (...args: Args) => Result
    : never;
};

/** Every read and write of the app, by subject. Each write runs as one transaction. */
export const SUBJECTS = {
  activity: activityQueries,
  backup: backupQueries,
  bills: billQueries,
  clients: clientQueries,
  missions: missionQueries,
  payouts: payoutQueries,
  reports: reportQueries,
  routes: routeQueries,
  search: searchQueries,
  settings: settingsQueries,
  sheets: sheetQueries,
  sources: sourceQueries,
  stats: statsQueries,
  transactions: transactionQueries,
  vehicles: vehicleQueries,
} satisfies Record<string, Subject>;

type Subjects = typeof SUBJECTS;

export type Repository = {
  [Name in keyof Subjects]: Bound<Subjects[Name]["reads"] & Subjects[Name]["writes"]>;
} & {
  /** True if this opening created the database. */
  isNew: boolean;
  close(): Promise<void>;
};

function bind(queries: Queries, run: Connection["read"]) {
  return Object.entries(queries).map(([name, query]) => [
    name,
    (...args: never[]) => run((db) => query(db, ...args)),
  ]);
}

/** Runs once more if it met damage in the running mission's route, which can be mended on the spot. */
function mending(connection: Connection, run: Connection["read"]): Connection["read"] {
  return (work) =>
    run(work).catch(async (error: unknown) => {
      if (!isDamage(error) || !(await mendRecording(connection).catch(() => false))) throw error;
      return run(work);
    });
}

/** A database that fails to open is closed and left as it is, never replaced. */
export async function repositoryOn(connection: Connection): Promise<Repository> {
  const versionFound = await migrate(connection).catch(async (error: unknown) => {
    await connection.close();
    throw error;
  });
  const subjects = Object.entries<Subject>(SUBJECTS).map(([name, { reads, writes, writeMode }]) => {
    // An export or import can't be taken up twice, and an export must name what it leaves out.
    const guarded = (run: Connection["read"]) => (name === "backup" ? run : mending(connection, run));
    const write = guarded((work) => connection.write(work, writeMode));
    return [name, Object.fromEntries([...bind(reads, guarded(connection.read)), ...bind(writes, write)])];
  });
  return { ...Object.fromEntries(subjects), isNew: versionFound === 0, close: connection.close };
}

export const openRepository = (driver: SqlDriver): Promise<Repository> =>
  repositoryOn(connect(async () => driver));
