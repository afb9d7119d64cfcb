import type { Day, DayRange } from "@/domain/calendar";
import { RuleError } from "@/domain/errors";
import type { VehicleKind } from "@/domain/records";
import { countedDays, type Drive } from "@/domain/report/allowance";
import { rangeFault } from "@/domain/report/period";
import type { Proof } from "@/domain/report/proof";
import { buildReport, type Report, type ReportedMoney, type ReportScope } from "@/domain/report/report";
import { selectRows } from "../bulkRows";
import type { Db } from "../connection";
import { clients, vehicles } from "../schema";
import { BY_NAME, DRIVEN } from "./clauses";
import { listStops, missionReads, selectSummaries } from "./missionReads";
import { describeMission, withPlaces } from "./places";
import { routeQueries } from "./routes";
import { readSettings } from "./settings";
import { selectNamedTransactions } from "./transactions";

const OLDEST_FIRST = "order by day, start_at, missions.id";

// `coalesce` also keeps SQLite on the index by day; the one by vehicle spans all years.
const IN_SCOPE = `${DRIVEN} and client_id = coalesce(?, client_id) and vehicle_id = coalesce(?, vehicle_id)`;
const paramsOf = ({ from, to, clientId, vehicleId }: ReportScope) => [
  from,
  to,
  clientId ?? null,
  vehicleId ?? null,
];

const OF_VEHICLE = "and exists (select 1 from missions where id = mission_id and vehicle_id = ?)";
const AS_ENTERED = "order by date, created_at";

/**
 * A statement holds only what its client could be asked to pay: the expenses of its missions. A tank of fuel
 * serves other work too, and income on a mission may have come from another client.
 */
async function moneyOf(db: Db, scope: ReportScope): Promise<ReportedMoney[]> {
  const { clientId, vehicleId, from, to } = scope;
  const [condition, params] = clientId
    ? [`mission_id in (select id from missions where ${IN_SCOPE}) and +kind = 'expense'`, paramsOf(scope)]
    : [`date between ? and ? ${vehicleId ? OF_VEHICLE : ""}`, vehicleId ? [from, to, vehicleId] : [from, to]];
  const running = (await db.rows("select id from sources where is_running_cost")).flat();
  return (await selectNamedTransactions(db, `where ${condition} ${AS_ENTERED}`, params))
    .map((row) => ({ ...row, isRunningCost: running.includes(row.sourceId) }))
    .filter(({ isRunningCost }) => !clientId || !isRunningCost);
}

const DRIVES = `select missions.id, day, distance_m, kind from missions join vehicles on vehicles.id = vehicle_id
  where ${DRIVEN} ${OLDEST_FIRST}`;

async function drivesIn(db: Db, { from, to }: DayRange): Promise<(Drive & { id: string })[]> {
  const rows = (await db.rows(DRIVES, [from, to])) as [string, Day, number, VehicleKind][];
  return rows.map(([id, day, distanceM, vehicleKind]) => ({ id, day, distanceM, vehicleKind }));
}

/** A year may have tens of thousands of stops, which only the spreadsheets list. */
async function make(db: Db, scope: ReportScope, { withStops = false } = {}): Promise<Report> {
  const { clientId } = scope;
  const fault = rangeFault(scope);
  if (fault) throw new RuleError(fault);
  const settings = await readSettings(db);
  const client = clientId ? (await selectRows(db, clients, "where id = ?", [clientId]))[0] : null;
  if (client === undefined) throw new RuleError("That client no longer exists.");
  const summaries = await selectSummaries(db, `where ${IN_SCOPE} ${OLDEST_FIRST}`, paramsOf(scope));
  const logged = [];
  for (const mission of await withPlaces(db, summaries, clientId)) {
    const isRead = withStops && mission.stopCount > 0;
    logged.push({ ...mission, stops: isRead ? await listStops(db, mission.id) : [] });
  }
  return buildReport({
    scope,
    settings,
    client,
    missions: logged,
    vehicles: await selectRows(db, vehicles, `order by ${BY_NAME}`),
    money: await moneyOf(db, scope),
    drives:
      settings.mileageRates.length > 0 ? await drivesIn(db, countedDays(scope, settings.yearStart)) : [],
  });
}

/** Deleted ones too: a client that is gone may still owe for past work. */
const listClients = (db: Db) => selectRows(db, clients, `order by deleted, ${BY_NAME}`);

/** A mission as it is handed to its client. */
async function proof(db: Db, missionId: string): Promise<Proof> {
  const detail = await missionReads.detail(db, missionId);
  const [mission] = detail ? await withPlaces(db, [detail], detail.clientId) : [];
  if (!mission) throw new RuleError("That mission no longer exists.");
  return { mission, route: await routeQueries.reads.get(db, missionId), settings: await readSettings(db) };
}

export const reportQueries = {
  reads: { make, proof, clients: listClients },
  writes: { describeMission },
};
