// Records from a spreadsheet: added in one transaction, and removed again as a whole.
import { and, eq, gte, lt, sql } from "drizzle-orm";
import { rootCause } from "@/domain/errors";
import { IMPORT_PREFIX, importIdAt } from "@/domain/sheet/importId";
import type { Known, Plan } from "@/domain/sheet/plan";
import { insertWithDefaults } from "../bulkRows";
import type { Db } from "../connection";
import { clients, missions, pauses, sources, transactions, vehicles } from "../schema";
import { clientQueries } from "./clients";
import { refreshAllOdometers } from "./odometer";
import { pinSettings, readSettings } from "./settings";
import { sourceQueries } from "./sources";
import { vehicleQueries } from "./vehicles";

const ROWS_PER_STEP = 2048;

async function known(db: Db): Promise<Known> {
  const { unit, currency } = await readSettings(db);
  const { id, startAt, utcOffsetMin, durationMs, distanceM } = missions;
  const { date, kind, amountCents, missionId } = transactions;
  return {
    unit,
    currency,
    clients: await db.select().from(clients).orderBy(clients.deleted),
    vehicles: await vehicleQueries.reads.list(db),
    sources: await sourceQueries.reads.list(db),
    missions: await db.select({ id, startAt, utcOffsetMin, durationMs, distanceM }).from(missions),
    money: await db
      .select({ date, kind, amountCents, missionId, sourceName: sources.name })
      .from(transactions)
      .innerJoin(sources, eq(sources.id, transactions.sourceId)),
  };
}

async function add(db: Db, plan: Plan, onProgress: (share: number) => void): Promise<void> {
  for (const client of plan.added.clients) await clientQueries.writes.save(db, { ...client, notes: null });
  for (const vehicle of plan.added.vehicles) await vehicleQueries.writes.save(db, vehicle);
  for (const source of plan.added.sources)
    await sourceQueries.writes.save(db, { ...source, archived: false });
  await pinSettings(db);

  const total = plan.missions.length + plan.money.length;
  for (let done = 0; done < plan.missions.length; done += ROWS_PER_STEP) {
    const step = plan.missions.slice(done, done + ROWS_PER_STEP);
    await insertWithDefaults(db, missions, step);
    await insertWithDefaults(
      db,
      pauses,
      step.flatMap(({ id, pauses: own }) => own.map((pause) => ({ ...pause, missionId: id }))),
    );
    onProgress(done / total);
  }
  for (let done = 0; done < plan.money.length; done += ROWS_PER_STEP) {
    await insertWithDefaults(db, transactions, plan.money.slice(done, done + ROWS_PER_STEP));
    onProgress((plan.missions.length + done) / total);
  }
  await refreshAllOdometers(db);
}

type Imported = typeof missions | typeof transactions | typeof clients | typeof vehicles | typeof sources;

/** "~" sorts after every character of an id. */
const beginsWith = (table: Imported, prefix: string) =>
  and(gte(table.id, prefix), lt(table.id, `${prefix}~`));

export interface PastImport {
  id: string;
  at: number;
  missionCount: number;
  moneyCount: number;
}

/** Those of which a mission or a transaction is left, newest first. */
async function list(db: Db): Promise<PastImport[]> {
  const countsOf = (table: Imported) => {
    const id = sql<string>`substr(${table.id}, 1, ${sql.raw(String(importIdAt(0).length))})`;
    return db
      .select({ id, count: sql<number>`count(*)` })
      .from(table)
      .where(beginsWith(table, IMPORT_PREFIX))
      .groupBy(id);
  };
  const [ofMissions, ofMoney] = [await countsOf(missions), await countsOf(transactions)];
  const ids = [...new Set([...ofMissions, ...ofMoney].map(({ id }) => id))].sort().reverse();
  return ids.map((id) => ({
    id,
    at: Number(id.slice(IMPORT_PREFIX.length)),
    missionCount: ofMissions.find((counted) => counted.id === id)?.count ?? 0,
    moneyCount: ofMoney.find((counted) => counted.id === id)?.count ?? 0,
  }));
}

/** Money that was added to its missions since stays, unlinked, and so does a client, vehicle or source now in use. */
async function undo(db: Db, id: string): Promise<void> {
  for (const table of [transactions, missions]) await db.delete(table).where(beginsWith(table, id));
  for (const table of [clients, vehicles, sources]) {
    for (const party of await db.select({ id: table.id }).from(table).where(beginsWith(table, id))) {
      await db
        .delete(table)
        .where(eq(table.id, party.id))
        .catch((error: unknown) => {
          if (!rootCause(error).includes("FOREIGN KEY")) throw error;
        });
    }
  }
  await refreshAllOdometers(db);
}

export const sheetQueries = { reads: { known, list }, writes: { add, undo } };
