import { and, between, eq, exists, inArray, sql, type SQL } from "drizzle-orm";
import { RuleError } from "@/domain/errors";
import type { Places } from "@/domain/places";
import { countedDays } from "@/domain/report/allowance";
import { rangeFault } from "@/domain/report/period";
import type { Proof } from "@/domain/report/proof";
import { buildReport, type Report, type ReportedMoney, type ReportScope } from "@/domain/report/report";
import { selectRows } from "../bulkRows";
import type { Db } from "../connection";
import { clients, missions, sources, stops, transactions, vehicles } from "../schema";
import { driven, missionReads, selectSummaries } from "./missionReads";
import { alphabetically } from "./names";
import { describeMission, withPlaces } from "./places";
import { routeQueries } from "./routes";
import { readSettings } from "./settings";
import { selectNamedTransactions } from "./transactions";

const oldestFirst = [missions.day, missions.startAt, missions.id];

/**
 * A statement holds only what its client could be asked to pay: the expenses of its missions. A tank of fuel
 * serves other work too, and income on a mission may have come from another client.
 */
async function moneyOf(db: Db, scope: ReportScope, inScope: SQL | undefined): Promise<ReportedMoney[]> {
  const ofMissions = (where: SQL | undefined) => db.select({ id: missions.id }).from(missions).where(where);
  const { clientId, vehicleId, from, to } = scope;
  const ofVehicle = (id: string) =>
    exists(ofMissions(and(eq(missions.id, transactions.missionId), eq(missions.vehicleId, id))));
  const where = clientId
    ? and(
        inArray(transactions.missionId, ofMissions(inScope)),
        eq(sources.kind, "expense"),
        eq(sources.isRunningCost, false),
      )
    : and(between(transactions.date, from, to), vehicleId ? ofVehicle(vehicleId) : undefined);
  const running = await db.select({ id: sources.id }).from(sources).where(eq(sources.isRunningCost, true));
  const rows = await selectNamedTransactions(db)
    .where(where)
    .orderBy(transactions.date, transactions.createdAt);
  return rows.map((row) => ({ ...row, isRunningCost: running.some(({ id }) => id === row.sourceId) }));
}

/** A year may have tens of thousands of stops, which only the spreadsheets list. */
async function make(db: Db, scope: ReportScope, { withStops = false } = {}): Promise<Report> {
  const { clientId, vehicleId } = scope;
  const fault = rangeFault(scope);
  if (fault) throw new RuleError(fault);
  const inScope = and(
    driven(scope),
    clientId ? eq(missions.clientId, clientId) : undefined,
    // The plus keeps SQLite on the index by day; the one by vehicle spans all years.
    vehicleId ? sql`+${missions.vehicleId} = ${vehicleId}` : undefined,
  );
  const settings = await readSettings(db);
  const client = clientId ? await db.select().from(clients).where(eq(clients.id, clientId)).get() : null;
  if (client === undefined) throw new RuleError("That client no longer exists.");
  const summaries = await selectSummaries(db)
    .where(inScope)
    .orderBy(...oldestFirst);
  const logged = [];
  for (const mission of await withPlaces(db, summaries, clientId)) {
    const isRead = withStops && mission.stopCount > 0;
    const own = isRead ? await selectRows(db, stops, "where mission_id = ? order by seq", [mission.id]) : [];
    logged.push({ ...mission, stops: own });
  }
  return buildReport({
    scope,
    settings,
    client,
    missions: logged,
    vehicles: await db.select().from(vehicles).orderBy(alphabetically(vehicles.name)),
    money: await moneyOf(db, scope, inScope),
    drives: await db
      .select({
        id: missions.id,
        day: missions.day,
        distanceM: missions.distanceM,
        vehicleKind: vehicles.kind,
      })
      .from(missions)
      .innerJoin(vehicles, eq(vehicles.id, missions.vehicleId))
      .where(driven(countedDays(scope, settings.yearStart)))
      .orderBy(...oldestFirst),
  });
}

/** Deleted ones too: a client that is gone may still owe for past work. */
const listClients = (db: Db) =>
  db.select().from(clients).orderBy(clients.deleted, alphabetically(clients.name));

async function placesOf(db: Db, id: string): Promise<Places | null> {
  const [mission] = await withPlaces(db, await db.select().from(missions).where(eq(missions.id, id)));
  return mission
    ? { startPlace: mission.startPlace, endPlace: mission.endPlace, lacksName: mission.lacksName }
    : null;
}

/** A mission as it is handed to its client. */
async function proof(db: Db, missionId: string): Promise<Proof> {
  const detail = await missionReads.detail(db, missionId);
  const [mission] = detail ? await withPlaces(db, [detail], detail.clientId) : [];
  if (!mission) throw new RuleError("That mission no longer exists.");
  return { mission, route: await routeQueries.reads.get(db, missionId), settings: await readSettings(db) };
}

export const reportQueries = {
  reads: { make, proof, clients: listClients, placesOf },
  writes: { describeMission },
};
