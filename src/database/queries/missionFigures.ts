import { and, eq } from "drizzle-orm";
import { dayAt } from "@/domain/calendar";
import { checkReadings, missionTotals, workingSpans } from "@/domain/mission";
import { clockBetween, zoneOf } from "@/domain/missionClock";
import type { Mission } from "@/domain/records";
import type { Db } from "../connection";
import { missions, transactions } from "../schema";
import { listPauses, requireVehicle } from "./missionReads";
import { refreshLastOdometer } from "./odometer";
import { sealRoute } from "./routes";

/** Applies the change, and works out again all that follows from times, pauses, readings and route. */
export async function changeMission(
  db: Db,
  before: Mission,
  change: Partial<Mission>,
  { hasNewPauses = false } = {},
): Promise<void> {
  const changed = { ...before, ...change };
  checkReadings(changed);
  const { id, startAt, endAt } = changed;
  const isRetimed = startAt !== before.startAt || endAt !== before.endAt;
  const clock = isRetimed ? clockBetween(startAt, endAt ?? startAt, zoneOf(before)) : undefined;
  const day = dayAt(startAt, (clock ?? before).utcOffsetMin);
  const update = { ...change, ...clock, day };

  if (endAt !== null) {
    const [span, pauses] = [{ startAt, endAt }, await listPauses(db, id)];
    const route = (isRetimed || hasNewPauses) && (await sealRoute(db, id, workingSpans(span, pauses)));
    const { unit } = await requireVehicle(db, changed.vehicleId);
    Object.assign(update, route, missionTotals({ ...changed, ...route, ...span }, pauses, unit));
  }
  await db.update(missions).set(update).where(eq(missions.id, id));
  if (day !== before.day) {
    const onOldDay = and(eq(transactions.missionId, id), eq(transactions.date, before.day));
    await db.update(transactions).set({ date: day }).where(onOldDay);
  }
  for (const vehicleId of new Set([before.vehicleId, changed.vehicleId]))
    await refreshLastOdometer(db, vehicleId);
}
