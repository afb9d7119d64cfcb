import { eq } from "drizzle-orm";
import { type Span, workingSpans } from "@/domain/mission";
import type { RouteFigures, Stop } from "@/domain/records";
import type { FoundStop, RoutePoint } from "@/domain/route/fix";
import type { Route } from "@/domain/route/measure";
import { packPoints, unpackPoints } from "@/domain/route/packing";
import { standingWithin, summariseRoute } from "@/domain/route/summary";
import { spansAtStops, visitsOf, withoutDropped } from "@/domain/stops";
import { selectRows } from "../bulkRows";
import type { Db } from "../connection";
import { missions, routes } from "../schema";
import { listFoundStops, listPauses, listStops, requireMission } from "./missionReads";
import { noteLaunch, noteOutage } from "./routeOutages";
import {
  clockFaults,
  finishRecording,
  foldWaiting,
  listOutages,
  recordedPoints,
  recordFixes,
  routeProgress,
} from "./routeRecording";

async function sealedPoints(db: Db, missionId: string): Promise<RoutePoint[] | undefined> {
  const [row] = await selectRows(db, routes, "where mission_id = ?", [missionId]);
  return row && unpackPoints(row.points);
}

/** Every stored point of a mission, open or finished, in time order. */
async function points(db: Db, missionId: string): Promise<RoutePoint[]> {
  return (await sealedPoints(db, missionId)) ?? recordedPoints(db, missionId);
}

async function get(db: Db, missionId: string): Promise<Route> {
  return { points: await points(db, missionId), outages: await listOutages(db, missionId) };
}

const timesOf = ({ startAt, endAt }: FoundStop) => ({ arrivedAt: startAt, spentMs: endAt - startAt });

/** Gives each stop the arrival and time of the found stop that it takes over, and returns the time at stops. */
async function timeStops(db: Db, missionId: string): Promise<Span[]> {
  const [stops, foundStops] = [
    await listStops(db, missionId),
    withoutDropped(await listFoundStops(db, missionId)),
  ];
  const timed: Pick<Stop, "arrivedAt" | "spentMs">[] = [];
  for (const stop of stops) {
    const visits = visitsOf(stop, foundStops).map(timesOf);
    const [first = stop] = visits;
    timed.push(first, ...visits.slice(1));
    // One that was never marked may have been added anywhere, as at the depot.
    const wasThere = stop.markedAt !== null || stop.foundByGps;
    if (wasThere && (stop.arrivedAt !== first.arrivedAt || stop.spentMs !== first.spentMs))
      await db.rows("update stops set arrived_at = ?, spent_ms = ? where id = ?", [
        first.arrivedAt,
        first.spentMs,
        stop.id,
      ]);
  }
  return spansAtStops(timed);
}

/** Packs the recording into one row, if that is still to do, and measures the route over these spans. */
export async function sealRoute(
  db: Db,
  missionId: string,
  spans: readonly Span[],
): Promise<Partial<RouteFigures>> {
  const sealed = await sealedPoints(db, missionId);
  const route = {
    points: sealed ?? (await finishRecording(db, missionId)),
    outages: await listOutages(db, missionId),
  };
  // A mission imported without its route has nothing to measure again, and its distance may be its only mileage.
  if (route.points.length === 0) return { movingMs: 0, standingMs: 0, atStopsMs: 0 };
  if (!sealed) await db.insert(routes).values({ missionId, points: packPoints(route.points) });
  return summariseRoute(route, spans, await timeStops(db, missionId));
}

/** After a finished mission has gained or lost a stop. */
export async function remeasureStops(db: Db, missionId: string): Promise<void> {
  const { startAt, endAt, standingMs } = await requireMission(db, missionId);
  if (endAt === null || standingMs === 0) return;
  const spans = workingSpans({ startAt, endAt }, await listPauses(db, missionId));
  const route = await get(db, missionId);
  if (route.points.length === 0) return;
  const atStopsMs = Math.min(standingMs, standingWithin(route, spans, await timeStops(db, missionId)));
  await db.update(missions).set({ atStopsMs }).where(eq(missions.id, missionId));
}

export const routeQueries = {
  reads: { points, get, progress: routeProgress, clockFaults },
  writes: { record: recordFixes, foldWaiting, noteOutage, noteLaunch },
};
