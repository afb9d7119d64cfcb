import type { RecordBatch, WholeMission } from "@/domain/backup/format";
import { dayAt } from "@/domain/calendar";
import { RuleError, rootCause } from "@/domain/errors";
import { missionTotals, workingSpans } from "@/domain/mission";
import { importedChunk } from "@/domain/route/chunks";
import { unpackPoints } from "@/domain/route/packing";
import { insertRows } from "../bulkRows";
import type { Db } from "../connection";
import {
  activityNotes,
  clients,
  missions,
  pauses,
  routeChunks,
  routes,
  settings,
  sources,
  stops,
  transactions,
  vehicles,
} from "../schema";
import { countRecords, readAll } from "./backupExport";
import { updateSettings } from "./settings";
import { refreshLastOdometer, rereadOdometer } from "./vehicles";

const ALL_TABLES = [
  transactions,
  routeChunks,
  routes,
  activityNotes,
  stops,
  pauses,
  missions,
  sources,
  vehicles,
  clients,
  settings,
];
/** Missions may come before their vehicles; distances in another unit are corrected at the end. */
const ASSUMED_UNIT = "mi";
const OPEN_TOTALS = { durationMs: 0, pausedMs: 0, distanceM: 0, gpsDistanceM: 0 };

async function removeAll(db: Db): Promise<void> {
  for (const table of ALL_TABLES) await db.delete(table);
}

/** Gives the freed pages back, so that no deleted record lingers in the files. It can't run in a transaction. */
async function scrub(db: Db): Promise<void> {
  await db.exec("VACUUM");
  await db.exec("PRAGMA wal_checkpoint(TRUNCATE)");
}

async function insertRouteSoFar(db: Db, { id, route, startAt, pauses }: WholeMission): Promise<void> {
  if (!route?.length) return;
  const chunk = importedChunk(unpackPoints(route), workingSpans({ startAt, endAt: Infinity }, pauses));
  await insertRows(db, routeChunks, [{ ...chunk, missionId: id }]);
}

function missionRow(mission: WholeMission): typeof missions.$inferSelect {
  const { startAt, endAt, startOdometer, endOdometer, gpsDistanceM } = mission;
  const totals =
    endAt === null
      ? OPEN_TOTALS
      : missionTotals(
          { startAt, endAt, startOdometer, endOdometer, gpsDistanceM },
          mission.pauses,
          ASSUMED_UNIT,
        );
  return Object.assign({ day: dayAt(startAt, mission.utcOffsetMin) }, mission, totals);
}

async function insertMissions(db: Db, whole: readonly WholeMission[]): Promise<void> {
  const owned = <Part>(partsOf: (mission: WholeMission) => Part[]) =>
    whole.flatMap((mission) => partsOf(mission).map((part) => ({ missionId: mission.id, ...part })));
  const rows = {
    pauses: owned((mission) => mission.pauses),
    stops: owned((mission) => mission.stops),
    notes: owned((mission) => mission.activityNotes),
    routes: owned(({ route, endAt }) => (route?.length && endAt !== null ? [{ points: route }] : [])),
  };
  await insertRows(db, missions, whole.map(missionRow));
  await insertRows(db, pauses, rows.pauses);
  await insertRows(db, stops, rows.stops);
  await insertRows(db, activityNotes, rows.notes);
  await insertRows(db, routes, rows.routes);
  for (const mission of whole) if (mission.endAt === null) await insertRouteSoFar(db, mission);
}

function explainClash(error: unknown): never {
  const clash = /UNIQUE constraint failed: (?:index '(\w+)'|(\w+)\.(\w+))/.exec(rootCause(error));
  if (!clash) throw error;
  if (clash[1]) throw new RuleError("The backup has more than one running mission.");
  throw new RuleError(
    `Two ${clash[2]?.replace("_", " ")} in the backup have the same ${clash[3] === "id" ? "id" : "name"}.`,
  );
}

async function insertBatch(db: Db, batch: RecordBatch): Promise<void> {
  await insertRows(db, clients, batch.clients ?? []);
  await insertRows(
    db,
    vehicles,
    (batch.vehicles ?? []).map((vehicle) => ({ ...vehicle, lastOdometer: 0, lastOdometerDay: null })),
  );
  await insertRows(db, sources, batch.sources ?? []);
  await insertMissions(db, batch.missions ?? []);
  await insertRows(db, transactions, batch.transactions ?? []);
  if (batch.settings) await updateSettings(db, batch.settings);
}

/** A mission's own parts come inside it, so only these two can name what is missing. */
async function checkReferences(db: Db): Promise<void> {
  for (const child of ["missions", "transactions"]) {
    const [broken] = await db.rows("select rowid, parent from pragma_foreign_key_check(?) limit 1", [child]);
    if (!broken) continue;
    // The tables were empty, so a row's number is its place in the file.
    const [place, parent] = broken as [number, string];
    const kindToo = parent === "sources" ? ", or is of the other type" : "";
    throw new RuleError(
      `The backup's ${child.slice(0, -1)} no. ${place} names a ${parent.slice(0, -1)} that is not in the file${kindToo}.`,
    );
  }
}

export interface Replacement {
  /** Hands over the new records, in any order. */
  fill(insert: (batch: RecordBatch) => Promise<void>): Promise<void>;
  /** The last chance to call it off, once the records have passed every check. */
  beforeCommit?(): Promise<void>;
}

/** One transaction: the old records stay whole unless every new one is in. */
async function replaceAll(db: Db, { fill, beforeCommit }: Replacement): Promise<void> {
  await removeAll(db);
  await fill((batch) => insertBatch(db, batch).catch(explainClash));
  await checkReferences(db);
  for (const { id, unit } of await db.select().from(vehicles)) {
    await rereadOdometer(db, id, ASSUMED_UNIT, unit);
    await refreshLastOdometer(db, id);
  }
  await beforeCommit?.();
}

export const backupQueries = {
  reads: { counts: countRecords, readAll, scrub },
  writes: { replaceAll, removeAll },
  writeMode: "tables" as const,
};
