import { eq } from "drizzle-orm";
import type { Span } from "@/domain/mission";
import type { RouteFigures } from "@/domain/records";
import type { RoutePoint } from "@/domain/route/fix";
import { packPoints, unpackPoints } from "@/domain/route/packing";
import { summariseRoute } from "@/domain/route/summary";
import type { Db } from "../connection";
import { routeChunks, routes } from "../schema";
import { recordedPoints, recordFixes, routeProgress } from "./routeRecording";

async function sealedPoints(db: Db, missionId: string): Promise<RoutePoint[] | undefined> {
  const row = await db
    .select({ points: routes.points })
    .from(routes)
    .where(eq(routes.missionId, missionId))
    .get();
  return row && unpackPoints(row.points);
}

/** Every stored point of a mission, open or finished, in time order. */
async function points(db: Db, missionId: string): Promise<RoutePoint[]> {
  return (await sealedPoints(db, missionId)) ?? recordedPoints(db, missionId);
}

/** Packs the recording into one row, if that is still to do, and measures the route over these spans. */
export async function sealRoute(
  db: Db,
  missionId: string,
  spans: readonly Span[],
): Promise<Partial<RouteFigures>> {
  let route = await sealedPoints(db, missionId);
  if (!route) {
    route = await recordedPoints(db, missionId);
    if (route.length > 0) await db.insert(routes).values({ missionId, points: packPoints(route) });
    await db.delete(routeChunks).where(eq(routeChunks.missionId, missionId));
  }
  // A mission imported without its route has nothing to measure again, and its distance may be its only mileage.
  return route.length > 0 ? summariseRoute(route, spans) : { movingMs: 0, standingMs: 0 };
}

export const routeQueries = { reads: { points, progress: routeProgress }, writes: { record: recordFixes } };
