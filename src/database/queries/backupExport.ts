import { count, getTableName } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { RecordCounts, RecordLists, WholeMission } from "@/domain/backup/format";
import { endsInZeros, routeLength } from "@/domain/backup/routeRules";
import type { RecordPages } from "@/domain/backup/writer";
import { DamageError } from "@/domain/errors";
import { packPoints } from "@/domain/route/packing";
import { selectRows } from "../bulkRows";
import type { Db } from "../connection";
import {
  activityNotes,
  bills,
  clients,
  foundStops,
  missions,
  outages,
  pauses,
  routeChunks,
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
  const lastRowid = Number((await db.rows(`select max(rowid) from "${getTableName(table)}"`))[0]?.[0]);
  for (let after = 0; after < lastRowid; after += size) {
    await take(await selectRows(db, table, "where rowid > ? and rowid <= ?", [after, after + size]));
  }
}

async function withTheirParts(db: Db, page: (typeof missions.$inferSelect)[]): Promise<WholeMission[]> {
  const ids = [JSON.stringify(page.map(({ id }) => id))];
  const ofPage = "where mission_id in (select value from json_each(?)) order by mission_id";
  const pausesOf = byMission(await selectRows(db, pauses, `${ofPage}, start_at`, ids));
  const stopsOf = byMission(await selectRows(db, stops, `${ofPage}, seq`, ids));
  const foundOf = byMission(await selectRows(db, foundStops, `${ofPage}, start_at`, ids));
  const outagesOf = byMission(await selectRows(db, outages, `${ofPage}, start_at`, ids));
  const notesOf = byMission(await selectRows(db, activityNotes, ofPage, ids));
  const sealed = await selectRows(db, routes, ofPage, ids);
  const routeOf = byMission(sealed);
  const open = page.find(({ status }) => status !== "completed");
  const chunks = open ? await selectRows(db, routeChunks, ofPage, ids) : [];
  if (
    sealed.some(({ points }) => endsInZeros(points)) ||
    chunks.some(({ points }) => routeLength(points) === null)
  )
    throw new DamageError("A route is damaged.");
  const soFar = open ? await recordedPoints(db, open.id) : [];
  // Not a spread, with which peak memory crept up by a fifth over fifty years of missions.
  return page.map(({ day, pausedMs, durationMs, distanceM, ...mission }) =>
    Object.assign(mission, {
      pauses: pausesOf(mission.id),
      stops: stopsOf(mission.id),
      foundStops: foundOf(mission.id),
      outages: outagesOf(mission.id),
      activityNotes: notesOf(mission.id),
      route:
        mission.id === open?.id && soFar.length > 0
          ? packPoints(soFar)
          : (routeOf(mission.id)[0]?.points ?? null),
    }),
  );
}

async function withTheirBills(db: Db, page: (typeof sources.$inferSelect)[]) {
  const all = await selectRows(db, bills, "");
  return page.map((source) => ({
    ...source,
    bills: all.flatMap(({ sourceId, ...bill }) => (sourceId === source.id ? bill : [])),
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
        take(page.map(({ lastOdometer, lastOdometerDay, estimatedPart, ...vehicle }) => vehicle)),
      ),
    sources: (take) => eachPage(db, sources, others, async (page) => take(await withTheirBills(db, page))),
    missions: (take) =>
      eachPage(db, missions, PAGE_SIZES.missions, async (page) => take(await withTheirParts(db, page))),
    transactions: (take) => eachPage(db, transactions, others, take),
  };
  const { lastExportAt, ...settings } = await readSettings(db);
  await write({ counts: await countRecords(db), settings, each: (list, take) => pagers[list](take) });
}
