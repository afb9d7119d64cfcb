import type { RecordBatch, WholeMission } from "@/domain/backup/format";
import { dayAt } from "@/domain/calendar";
import { RuleError, rootCause } from "@/domain/errors";
import { missionTotals, workingSpans } from "@/domain/mission";
import { importedChunk } from "@/domain/route/chunks";
import { newClocks } from "@/domain/route/clocks";
import { unpackPoints } from "@/domain/route/packing";
import type { Unit } from "@/domain/units";
import { insertRows } from "../bulkRows";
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
  routeClocks,
  routes,
  settings,
  sources,
  stops,
  transactions,
  vehicles,
} from "../schema";
import { findBrokenReference, tableNames } from "../tables";
import { countRecords, readAll } from "./backupExport";
import { refreshAllOdometers } from "./odometer";
import { oldestWorkAfter } from "./unsavedWork";

const OPEN_TOTALS = { durationMs: 0, pausedMs: 0, distanceM: 0, gpsDistanceM: 0 };

async function insertRouteSoFar(db: Db, { id, route, startAt, pauses }: WholeMission): Promise<void> {
  if (!route?.length) return;
  const chunk = importedChunk(unpackPoints(route), workingSpans({ startAt, endAt: Infinity }, pauses));
  await insertRows(db, routeChunks, [{ ...chunk, missionId: id }]);
  // This phone's clock may be behind the one that the route was recorded by.
  const clocksJson = JSON.stringify({ ...newClocks(), heardAt: chunk.lastFixAt, newestAt: chunk.lastFixAt });
  await insertRows(db, routeClocks, [{ missionId: id, clocksJson }]);
}

/** Each vehicle's unit, by its id. */
type Units = Map<string, Unit>;

function missionRow(mission: WholeMission, units: Units): typeof missions.$inferSelect {
  const { startAt, endAt, startOdometer, endOdometer, typedDistanceM, gpsDistanceM } = mission;
  const measured = { startOdometer, endOdometer, typedDistanceM, gpsDistanceM };
  // A missing vehicle fails the check of references.
  const unit = units.get(mission.vehicleId);
  const totals =
    endAt !== null && unit
      ? missionTotals({ startAt, endAt, ...measured }, mission.pauses, unit)
      : OPEN_TOTALS;
  return Object.assign({ day: dayAt(startAt, mission.utcOffsetMin) }, mission, totals);
}

async function insertMissions(db: Db, whole: readonly WholeMission[], units: Units): Promise<void> {
  const owned = <Part>(partsOf: (mission: WholeMission) => Part[]) =>
    whole.flatMap((mission) => partsOf(mission).map((part) => ({ missionId: mission.id, ...part })));
  const rows = {
    pauses: owned((mission) => mission.pauses),
    stops: owned((mission) => mission.stops),
    foundStops: owned((mission) => mission.foundStops),
    outages: owned((mission) => mission.outages),
    notes: owned((mission) => mission.activityNotes),
    routes: owned(({ route, endAt }) => (route?.length && endAt !== null ? [{ points: route }] : [])),
  };
  await insertRows(
    db,
    missions,
    whole.map((mission) => missionRow(mission, units)),
  );
  await insertRows(db, pauses, rows.pauses);
  await insertRows(db, stops, rows.stops);
  await insertRows(db, foundStops, rows.foundStops);
  await insertRows(db, outages, rows.outages);
  await insertRows(db, activityNotes, rows.notes);
  await insertRows(db, routes, rows.routes);
  for (const mission of whole) if (mission.endAt === null) await insertRouteSoFar(db, mission);
}

function explainClash(error: unknown): never {
  const clash = /UNIQUE constraint failed: (?:index '(\w+)'|(\w+)\.id)/.exec(rootCause(error));
  if (!clash) throw error;
  if (clash[1]) throw new RuleError("The backup has more than one running mission.");
  throw new RuleError(`Two ${clash[2]?.replace("_", " ")} in the backup have the same id.`);
}

const NOT_YET_READ = { lastOdometer: 0, lastOdometerDay: null, estimatedPart: null };

/** `insertRows` takes whole rows only, so a column that the backup lacks fails the type check here. */
async function insertBatch(db: Db, batch: RecordBatch, units: Units): Promise<void> {
  for (const { id, unit } of batch.vehicles ?? []) units.set(id, unit);
  await insertRows(db, clients, batch.clients ?? []);
  await insertRows(
    db,
    vehicles,
    (batch.vehicles ?? []).map((vehicle) => ({ ...vehicle, ...NOT_YET_READ })),
  );
  await insertRows(db, sources, batch.sources ?? []);
  await insertRows(
    db,
    bills,
    (batch.sources ?? []).flatMap(({ id, bills }) => bills.map((bill) => ({ ...bill, sourceId: id }))),
  );
  await insertMissions(db, batch.missions ?? [], units);
  await insertRows(db, transactions, batch.transactions ?? []);
  if (batch.settings) await insertRows(db, settings, [{ ...batch.settings, id: 1 }]);
}

async function checkReferences(db: Db): Promise<void> {
  const broken = await findBrokenReference(db);
  if (!broken) return;
  // The tables were empty, so a row's number is its place in the file.
  const { table, rowid, parent } = broken;
  const kindToo = parent === "sources" ? ", or is of the other type" : "";
  throw new RuleError(
    `The backup's ${table.slice(0, -1)} no. ${rowid} names a ${parent.slice(0, -1)} that is not in the file${kindToo}.`,
  );
}

export interface Replacement {
  /** Hands over the new records. */
  fill(insert: (batch: RecordBatch) => Promise<void>): Promise<void>;
  /** The last chance to call it off, once the records have passed every check. */
  beforeCommit?(): Promise<void>;
}

/** One transaction: the old records stay whole unless every new one is in. */
async function replaceAll(db: Db, { fill, beforeCommit }: Replacement): Promise<void> {
  for (const table of await tableNames(db)) await db.exec(`delete from "${table}"`);
  const units: Units = new Map();
  await fill((batch) => insertBatch(db, batch, units).catch(explainClash));
  await checkReferences(db);
  await refreshAllOdometers(db);
  await beforeCommit?.();
}

export const backupQueries = {
  reads: { counts: countRecords, readAll, oldestWorkAfter },
  writes: { replaceAll },
  writeMode: "tables" as const,
};
