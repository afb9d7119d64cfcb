import { count, getTableColumns, gt, inArray, sql } from "drizzle-orm";
import type { AnySQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import type { RecordCounts, RecordLists, WholeMission } from "@/domain/backup/format";
import type { RecordPages } from "@/domain/backup/writer";
import { packPoints } from "@/domain/route/packing";
import type { Db } from "../connection";
import {
  activityNotes,
  clients,
  missions,
  pauses,
  routes,
  sources,
  stops,
  transactions,
  vehicles,
} from "../schema";
import { byMission } from "./byMission";
import { recordedPoints } from "./routeRecording";
import { readSettings } from "./settings";

const TABLES = { clients, vehicles, sources, missions, transactions };
const PAGE_SIZES = { missions: 25, others: 1000 };

export async function countRecords(db: Db): Promise<RecordCounts> {
  const counts = { clients: 0, vehicles: 0, sources: 0, missions: 0, transactions: 0 };
  for (const name of Object.keys(counts) as (keyof RecordCounts)[]) {
    counts[name] = (await db.select({ rows: count() }).from(TABLES[name]).get())?.rows ?? 0;
  }
  return counts;
}

/** Walks a table in the order of its storage, so that each page costs the same. */
async function eachPage<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  size: number,
  take: (rows: Table["$inferSelect"][]) => Promise<void>,
) {
  const rowid = sql<number>`rowid`;
  const columns: Record<string, AnySQLiteColumn> = getTableColumns(table);
  const page = db
    .select({ rowid, row: columns })
    .from(table as SQLiteTable)
    .where(gt(rowid, sql.placeholder("after")))
    .orderBy(rowid)
    .limit(size)
    .prepare();
  for (
    let rows = await page.all({ after: 0 });
    rows.length > 0;
    rows = await page.all({ after: rows.at(-1)?.rowid })
  ) {
    await take(rows.map(({ row }) => row));
  }
}

async function withTheirParts(db: Db, page: (typeof missions.$inferSelect)[]): Promise<WholeMission[]> {
  const ids = page.map(({ id }) => id);
  const pausesOf = byMission(
    await db
      .select()
      .from(pauses)
      .where(inArray(pauses.missionId, ids))
      .orderBy(pauses.missionId, pauses.startAt),
  );
  const stopsOf = byMission(
    await db.select().from(stops).where(inArray(stops.missionId, ids)).orderBy(stops.missionId, stops.seq),
  );
  const notesOf = byMission(
    await db.select().from(activityNotes).where(inArray(activityNotes.missionId, ids)),
  );
  const routeOf = byMission(await db.select().from(routes).where(inArray(routes.missionId, ids)));
  const open = page.find(({ status }) => status !== "completed");
  const soFar = open ? await recordedPoints(db, open.id) : [];
  return page.map(({ day, pausedMs, durationMs, distanceM, ...mission }) => ({
    ...mission,
    pauses: pausesOf(mission.id),
    stops: stopsOf(mission.id),
    activityNotes: notesOf(mission.id),
    route:
      mission.id === open?.id && soFar.length > 0
        ? packPoints(soFar)
        : (routeOf(mission.id)[0]?.points ?? null),
  }));
}

/** Lends the records to `write`. Nothing else runs on the connection meanwhile, so they are of one moment. */
export async function readAll(db: Db, write: (records: RecordPages) => Promise<void>): Promise<void> {
  const { others } = PAGE_SIZES;
  const pagers: {
    [Name in keyof RecordLists]: (take: (page: RecordLists[Name]) => Promise<void>) => Promise<void>;
  } = {
    clients: (take) => eachPage(db, clients, others, take),
    vehicles: (take) =>
      eachPage(db, vehicles, others, (page) =>
        take(page.map(({ lastOdometer, lastOdometerDay, ...vehicle }) => vehicle)),
      ),
    sources: (take) => eachPage(db, sources, others, take),
    missions: (take) =>
      eachPage(db, missions, PAGE_SIZES.missions, async (page) => take(await withTheirParts(db, page))),
    transactions: (take) => eachPage(db, transactions, others, take),
  };
  const { lastExportAt, ...settings } = await readSettings(db);
  await write({ counts: await countRecords(db), settings, each: (list, take) => pagers[list](take) });
}
