import type { Span } from "../mission";
import type { RouteFigures } from "../records";
import type { RoutePoint } from "./fix";
import { measureRoute, pointsBySpan } from "./measure";
import { previewOf } from "./preview";

export function summariseRoute(points: readonly RoutePoint[], spans: readonly Span[]): RouteFigures {
  const { gpsDistanceM, movingMs, standingMs } = measureRoute(points, spans);
  const driven = ([] as RoutePoint[]).concat(...pointsBySpan(points, spans));
  return { gpsDistanceM, movingMs, standingMs, routePreview: previewOf(driven) };
}
