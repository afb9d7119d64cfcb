import type { Span } from "../mission";
import type { RouteFigures } from "../records";
import type { RoutePoint } from "./fix";
import { measureRoute, pointsBySpan, type Route } from "./measure";
import { previewOf } from "./preview";

/** The part of the route's standing time that was spent at stops. */
export function standingWithin(route: Route, spans: readonly Span[], atStops: readonly Span[]): number {
  const shared = atStops.flatMap((stop) =>
    spans
      .map(({ startAt, endAt }) => ({
        startAt: Math.max(startAt, stop.startAt),
        endAt: Math.min(endAt, stop.endAt),
      }))
      .filter(({ startAt, endAt }) => endAt > startAt),
  );
  return measureRoute(route, shared).standingMs;
}

export function summariseRoute(route: Route, spans: readonly Span[], atStops: readonly Span[]): RouteFigures {
  const { gpsDistanceM, movingMs, standingMs } = measureRoute(route, spans);
  const driven = ([] as RoutePoint[]).concat(...pointsBySpan(route.points, spans));
  const atStopsMs = standingWithin(route, spans, atStops);
  return { gpsDistanceM, movingMs, standingMs, atStopsMs, routePreview: previewOf(driven) };
}
