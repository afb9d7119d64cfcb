import { and, eq, isNotNull, notExists } from "drizzle-orm";
import { RuleError } from "@/domain/errors";
import { hasOdometer, mileageOf } from "@/domain/mission";
import { checkNameIsFree, namesakeToBringBack } from "@/domain/names";
import { checked, RULES } from "@/domain/recordRules";
import type { Vehicle } from "@/domain/records";
import type { Unit } from "@/domain/units";
import { selectRows } from "../bulkRows";
import type { Db } from "../connection";
import { missions, vehicles } from "../schema";
import { BY_NAME } from "./clauses";
import { findOpenMission } from "./missionReads";
import { refreshLastOdometer } from "./odometer";
import { pinSettings, updateSettings } from "./settings";

export type VehicleInput = Pick<typeof vehicles.$inferInsert, keyof typeof RULES.vehicle>;

/** Archived vehicles are included, last. */
function list(db: Db): Promise<Vehicle[]> {
  return selectRows(db, vehicles, `order by archived, ${BY_NAME}`);
}

/** Vehicles with an odometer and no mission yet: their unit can change and nothing else moves. */
async function unused(db: Db): Promise<Vehicle[]> {
  const own = db.select({ id: missions.id }).from(missions).where(eq(missions.vehicleId, vehicles.id));
  return (await db.select().from(vehicles).where(notExists(own))).filter(({ kind }) => hasOdometer(kind));
}

/** A changed unit says that the odometer always read in it, so past distances are corrected too. */
async function rereadOdometer(db: Db, vehicleId: string, unit: Unit): Promise<void> {
  const read = and(eq(missions.vehicleId, vehicleId), isNotNull(missions.endOdometer));
  for (const mission of await db.select().from(missions).where(read))
    await db.rows("update missions set distance_m = ? where id = ?", [mileageOf(mission, unit), mission.id]);
  await refreshLastOdometer(db, vehicleId);
}

/** What was typed for another vehicle would be lost, and its readings taken in the old one's unit. */
function broughtBack(archived: Vehicle, typed: VehicleInput): Vehicle {
  const unlike = (["kind", "unit", "plate"] as const).find(
    (key) => typed[key] && archived[key] && typed[key] !== archived[key],
  );
  if (!unlike) return { ...archived, plate: archived.plate ?? typed.plate ?? null, archived: false };
  throw new RuleError(
    `An archived vehicle with another ${unlike} has this name. Choose another name, or bring that one back in Settings, Vehicles.`,
    "name",
  );
}

/** Returns its id: a new vehicle with an archived one's name brings that one back, as it was. */
async function save(db: Db, input: VehicleInput): Promise<string> {
  const known = await list(db);
  const typed = checked(RULES.vehicle, input);
  const back = namesakeToBringBack(typed, known, ({ archived }) => archived);
  const vehicle = back ? broughtBack(back, typed) : typed;
  const before = known.find(({ id }) => id === vehicle.id);
  checkNameIsFree(vehicle, known, "vehicle");
  if (vehicle.archived && (await findOpenMission(db))?.vehicleId === vehicle.id)
    throw new RuleError("This vehicle has a mission running. End the mission first.");
  await db.insert(vehicles).values(vehicle).onConflictDoUpdate({ target: vehicles.id, set: vehicle });
  await pinSettings(db);
  if (vehicle.unit === before?.unit) return vehicle.id;

  if (before) await rereadOdometer(db, vehicle.id, vehicle.unit);
  // The only vehicle set the unit that distances are shown in, so its correction is theirs too.
  const isOnly = known.every((other) => other === before) && hasOdometer(vehicle.kind ?? "car");
  if (isOnly) await updateSettings(db, { unit: vehicle.unit });
  return vehicle.id;
}

export const vehicleQueries = { reads: { list, unused }, writes: { save } };
