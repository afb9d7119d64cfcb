// A vehicle's readings, as its missions give them in order of date.
import { and, asc, desc, eq, gt, gte, isNotNull, isNull, lte, ne, sql } from "drizzle-orm";
import type { KnownReading } from "@/domain/mission";
import { suggestedReading } from "@/domain/mission";
import type { Db } from "../connection";
import { missions, vehicles } from "../schema";

/** A mission's place in its vehicle's history. */
export interface Placed {
  id: string;
  vehicleId: string;
  startAt: number;
}

const othersOf = ({ id, vehicleId }: Placed) => and(eq(missions.vehicleId, vehicleId), ne(missions.id, id));

/** The last reading before the mission, plus any mileage since that no end reading covers. */
async function readingBefore(db: Db, mission: Placed): Promise<KnownReading | null> {
  const earlier = and(
    othersOf(mission),
    lte(missions.startAt, mission.startAt),
    eq(missions.status, "completed"),
  );
  const last = await db
    .select({
      reading: sql<number>`coalesce(${missions.endOdometer}, ${missions.startOdometer})`,
      startAt: missions.startAt,
      day: missions.day,
      unit: vehicles.unit,
    })
    .from(missions)
    .innerJoin(vehicles, eq(vehicles.id, missions.vehicleId))
    .where(and(earlier, isNotNull(missions.startOdometer)))
    .orderBy(desc(missions.startAt), desc(missions.startOdometer))
    .limit(1)
    .get();
  if (!last) return null;
  const [unread] = await db
    .select({
      distanceM: sql<number | null>`sum(${missions.distanceM})`,
      day: sql<string>`max(${missions.day})`,
    })
    .from(missions)
    .where(and(earlier, gte(missions.startAt, last.startAt), isNull(missions.endOdometer)));
  if (!unread || unread.distanceM === null)
    return { reading: last.reading, day: last.day, estimatedPart: null };
  const reading = suggestedReading(last.reading, unread.distanceM, last.unit) ?? last.reading;
  return { reading, day: unread.day, estimatedPart: reading - last.reading };
}

async function readingAfter(db: Db, mission: Placed): Promise<KnownReading | null> {
  const next = await db
    .select({ reading: sql<number>`${missions.startOdometer}`, day: missions.day })
    .from(missions)
    .where(and(othersOf(mission), gt(missions.startAt, mission.startAt), isNotNull(missions.startOdometer)))
    .orderBy(asc(missions.startAt))
    .limit(1)
    .get();
  return next ? { ...next, estimatedPart: null } : null;
}

export async function readingsAround(db: Db, mission: Placed) {
  return { before: await readingBefore(db, mission), after: await readingAfter(db, mission) };
}

/** Called after any change to the vehicle's missions, so that edits and deletes correct the next prefill. */
export async function refreshLastOdometer(db: Db, vehicleId: string): Promise<void> {
  const last = await readingBefore(db, { id: "", vehicleId, startAt: Number.MAX_SAFE_INTEGER });
  await db
    .update(vehicles)
    .set({
      lastOdometer: last?.reading ?? 0,
      lastOdometerDay: last?.day ?? null,
      estimatedPart: last?.estimatedPart ?? null,
    })
    .where(eq(vehicles.id, vehicleId));
}

export async function refreshAllOdometers(db: Db): Promise<void> {
  for (const { id } of await db.select({ id: vehicles.id }).from(vehicles)) await refreshLastOdometer(db, id);
}
