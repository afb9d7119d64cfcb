import { type Span, workedMs, workingSpans } from "../mission";
import type { Pause } from "../records";
import { MAX_ACCURACY_M, type RoutePoint } from "./fix";
import { isGapBetween, type Outage } from "./gaps";
import { haversineM } from "./geometry";
import { firstIndexWhere } from "./search";

export const MIN_STEP_M = 10;
const MOVING_M_PER_MS = 0.5 / 1000;

/** The running sum of steps of 10 m or more, each measured from the last counted point. */
export interface Meter {
  distanceM: number;
  counted: RoutePoint | null;
}

/** Returns how far the point is from the last counted one. */
export function count(meter: Meter, point: RoutePoint): number {
  if (point.accuracyM > MAX_ACCURACY_M) return 0;
  const stepM = meter.counted ? haversineM(meter.counted, point) : 0;
  if (!meter.counted || stepM >= MIN_STEP_M) {
    meter.distanceM += stepM;
    meter.counted = point;
  }
  return stepM;
}

/** The points of each unpaused stretch. Points outside them stay stored, but count for nothing. */
export function pointsBySpan(points: readonly RoutePoint[], spans: readonly Span[]): RoutePoint[][] {
  const countWhile = (holds: (t: number) => boolean) => firstIndexWhere(points, ({ t }) => !holds(t));
  return spans.map(({ startAt, endAt }) =>
    points.slice(
      countWhile((t) => t < startAt),
      countWhile((t) => t <= endAt),
    ),
  );
}

export interface Route {
  points: readonly RoutePoint[];
  outages: readonly Outage[];
}

export interface RouteMeasure {
  gpsDistanceM: number;
  movingMs: number;
  standingMs: number;
}

export function measureRoute(
  { points, outages }: Route,
  spans: readonly Span[],
  onPoint?: (point: RoutePoint, distanceM: number) => void,
): RouteMeasure {
  const meter: Meter = { distanceM: 0, counted: null };
  const time = { movingMs: 0, standingMs: 0 };

  for (const leg of pointsBySpan(points, spans)) {
    meter.counted = null;
    let previous: RoutePoint | undefined;
    for (const point of leg) {
      const isCountedPrevious = meter.counted === previous;
      const stepM = count(meter, point);
      onPoint?.(point, meter.distanceM);
      if (previous && !isGapBetween(previous.t, point.t, outages)) {
        const elapsedMs = point.t - previous.t;
        const movedM = isCountedPrevious ? stepM : haversineM(previous, point);
        time[movedM >= elapsedMs * MOVING_M_PER_MS ? "movingMs" : "standingMs"] += elapsedMs;
      }
      previous = point;
    }
  }
  return { gpsDistanceM: meter.distanceM, ...time };
}

/** The share of a mission's unpaused time that its route accounts for. */
export function coveredShare(mission: { movingMs: number; standingMs: number; durationMs: number }): number {
  return mission.durationMs > 0 ? (mission.movingMs + mission.standingMs) / mission.durationMs : 0;
}

/** A mission's time and route if it has this span. */
export function measureWork(route: Route, span: Span, pauses: readonly Pause[]) {
  const work = { ...measureRoute(route, workingSpans(span, pauses)), durationMs: workedMs(span, pauses) };
  return { ...work, coveredShare: coveredShare(work) };
}
