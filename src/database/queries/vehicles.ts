import { and, desc, eq, isNotNull, sql } from "drizzle-orm";
import { RuleError } from "@/domain/errors";
import type { Vehicle } from "@/domain/records";
import { METRES_PER, type Unit } from "@/domain/units";
import type { Db } from "../connection";
import { missions, vehicles } from "../schema";
import { findOpenMission } from "./missionReads";
import { alphabetically, checkNameIsFree } from "./names";

/** Archived vehicles are included, last. */
function list(db: Db): Promise<Vehicle[]> {
  return db.select().from(vehicles).orderBy(vehicles.archived, alphabetically(vehicles.name));
}

/** A changed unit says that the odometer always read in it, so past distances are corrected too. */
async function save(db: Db, vehicle: Pick<Vehicle, "id" | "name" | "plate" | "unit">): Promise<void> {
  const known = await list(db);
  checkNameIsFree(vehicle, known, "vehicle");
  await db.insert(vehicles).values(vehicle).onConflictDoUpdate({ target: vehicles.id, set: vehicle });
  const unitBefore = known.find(({ id }) => id === vehicle.id)?.unit;
  if (unitBefore) await rereadOdometer(db, vehicle.id, unitBefore, vehicle.unit);
}

/** Corrects the distances of a vehicle's missions whose readings were taken to be in another unit. */
export async function rereadOdometer(db: Db, vehicleId: string, assumed: Unit, real: Unit): Promise<void> {
  if (assumed === real) return;
  await db
    .update(missions)
    .set({ distanceM: sql`round(${missions.distanceM} / ${METRES_PER[assumed]}, 2) * ${METRES_PER[real]}` })
    .where(and(eq(missions.vehicleId, vehicleId), isNotNull(missions.endOdometer)));
}

async function setArchived(db: Db, id: string, archived: boolean): Promise<void> {
  if (archived && (await findOpenMission(db))?.vehicleId === id) {
    throw new RuleError("This vehicle has a mission running. End the mission first.");
  }
  await db.update(vehicles).set({ archived }).where(eq(vehicles.id, id));
}

/** Takes the last reading from the vehicle's latest mission by date, so edits and deletes correct it. */
export async function refreshLastOdometer(db: Db, vehicleId: string): Promise<void> {
  const latest = await db
    .select({ start: missions.startOdometer, end: missions.endOdometer, day: missions.day })
    .from(missions)
    .where(and(eq(missions.vehicleId, vehicleId), eq(missions.status, "completed")))
    .orderBy(desc(missions.startAt), desc(missions.startOdometer))
    .limit(1)
    .get();
  await db
    .update(vehicles)
    .set({ lastOdometer: latest?.end ?? latest?.start ?? 0, lastOdometerDay: latest?.day ?? null })
    .where(eq(vehicles.id, vehicleId));
}

export const vehicleQueries = { reads: { list }, writes: { save, setArchived } };
