// A route as it is drawn and replayed. Simplifying is for display only; figures use every point.
import simplify from "simplify-js";
import type { Span } from "../mission";
import type { Coordinates } from "../records";
import type { RoutePoint } from "./fix";
import { type Gap, isGapBetween } from "./gaps";
import { boundsOf, degreesEast, haversineM, planeAround } from "./geometry";
import { measureRoute, pointsBySpan, type Route } from "./measure";
import { firstIndexWhere } from "./search";

export interface RouteDrawing {
  /** Unbroken stretches. A pause or a gap starts a new one. */
  lines: RoutePoint[][];
  /** The straight lines across gaps, drawn dashed. */
  bridges: [RoutePoint, RoutePoint][];
}

export function drawRoute({ points, outages }: Route, spans: readonly Span[]): RouteDrawing {
  const drawing: RouteDrawing = { lines: [], bridges: [] };
  for (const leg of pointsBySpan(points, spans)) {
    let line: RoutePoint[] = [];
    for (const point of leg) {
      const previous = line[line.length - 1];
      if (previous && isGapBetween(previous.t, point.t, outages)) {
        drawing.bridges.push([previous, point]);
        line = [];
      }
      if (line.push(point) === 1) drawing.lines.push(line);
    }
  }
  return drawing;
}

/** The lines with about that many points in all: native maps freeze on thousands. */
export function thinLines(lines: readonly RoutePoint[][], maxPoints: number): Coordinates[][] {
  const origin = lines[0]?.[0];
  if (!origin) return [];
  const project = planeAround(origin);
  let thinned = lines.map((line) => line.map((place) => ({ ...project(place), place })));
  const { width, height } = boundsOf(thinned.flat());
  const total = () => thinned.reduce((sum, line) => sum + line.length - 2, 0);
  for (let toleranceM = Math.max(1, Math.max(width, height) / 8000); total() > maxPoints; toleranceM *= 2) {
    // simplify-js hands back the very objects that it was given.
    thinned = thinned.map((line) => simplify(line, toleranceM) as typeof line);
  }
  return thinned.map((line) => line.map(({ place }) => place));
}

export interface Moment extends Coordinates {
  t: number;
  distanceM: number;
  /** Null inside a gap, and before the replay has begun. */
  speedMps: number | null;
}

export interface Playback {
  gaps: Gap[];
  /** The moment at that share of the recorded time, pauses left out; null with no points. */
  at(share: number): Moment | null;
}

export function playbackOf(route: Route, spans: readonly Span[]): Playback {
  const frames: { point: RoutePoint; distanceM: number; playedMs: number }[] = [];
  const legStarts = new Set(pointsBySpan(route.points, spans).map((leg) => leg[0]));
  const { gaps } = measureRoute(route, spans, (point, distanceM) => {
    const last = frames[frames.length - 1];
    const playedMs = last ? last.playedMs + (legStarts.has(point) ? 0 : point.t - last.point.t) : 0;
    frames.push({ point, distanceM, playedMs });
  });

  function at(share: number): Moment | null {
    const playedMs = share * (frames.at(-1)?.playedMs ?? 0);
    const next = Math.min(
      frames.length - 1,
      firstIndexWhere(frames, (frame) => frame.playedMs > playedMs),
    );
    const [from, to] = [frames[Math.max(0, next - 1)], frames[next]];
    if (!from || !to) return null;
    const stepMs = to.playedMs - from.playedMs;
    const part = stepMs > 0 ? (playedMs - from.playedMs) / stepMs : 1;
    const between = (start: number, end: number) => start + (end - start) * part;
    const hasSpeed = share > 0 && stepMs > 0 && !isGapBetween(from.point.t, to.point.t, route.outages);
    return {
      t: between(from.point.t, to.point.t),
      lat: between(from.point.lat, to.point.lat),
      lng: from.point.lng + degreesEast(from.point.lng, to.point.lng) * part,
      distanceM: between(from.distanceM, to.distanceM),
      speedMps: hasSpeed ? haversineM(from.point, to.point) / (stepMs / 1000) : null,
    };
  }
  return { gaps, at };
}
