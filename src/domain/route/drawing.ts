// A route as it is drawn and replayed. Simplifying is for display only; figures use every point.
import simplify from "simplify-js";
import type { Span } from "../mission";
import type { Coordinates } from "../records";
import type { RoutePoint } from "./fix";
import { type Gap, gapBetween, isGapBetween } from "./gaps";
import { boundsOf, degreesEast, haversineM, planeAround } from "./geometry";
import { measureRoute, pointsBySpan, type Route } from "./measure";
import { firstIndexWhere } from "./search";

export interface RouteDrawing {
  /** Unbroken stretches. A pause or a gap starts a new one. */
  lines: RoutePoint[][];
  /** The straight lines across gaps, drawn dashed. */
  bridges: [RoutePoint, RoutePoint][];
}

/** `gaps` also has those before a stretch's first point and after its last, which no bridge spans. */
export function drawRoute(
  { points, outages }: Route,
  spans: readonly Span[],
): RouteDrawing & { gaps: Gap[] } {
  const drawing: RouteDrawing = { lines: [], bridges: [] };
  const gaps: Gap[] = [];
  const legs = pointsBySpan(points, spans);
  spans.forEach((span, index) => {
    let line: RoutePoint[] = [];
    let lastAt = span.startAt;
    for (const point of legs[index] ?? []) {
      if (isGapBetween(lastAt, point.t, outages)) {
        gaps.push(gapBetween(lastAt, point.t, outages));
        const previous = line[line.length - 1];
        if (previous) drawing.bridges.push([previous, point]);
        line = [];
      }
      if (line.push(point) === 1) drawing.lines.push(line);
      lastAt = point.t;
    }
    if (isGapBetween(lastAt, span.endAt, outages)) gaps.push(gapBetween(lastAt, span.endAt, outages));
  });
  return { ...drawing, gaps };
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
  /** The moment at that share of the recorded time, pauses left out; null with no points. */
  at(share: number): Moment | null;
}

function framesOf(route: Route, spans: readonly Span[]) {
  const frames: { point: RoutePoint; distanceM: number; playedMs: number }[] = [];
  const legStarts = new Set(pointsBySpan(route.points, spans).map((leg) => leg[0]));
  measureRoute(route, spans, (point, distanceM) => {
    const last = frames[frames.length - 1];
    const playedMs = last ? last.playedMs + (legStarts.has(point) ? 0 : point.t - last.point.t) : 0;
    frames.push({ point, distanceM, playedMs });
  });
  return frames;
}

export function playbackOf(route: Route, spans: readonly Span[]): Playback {
  const start = pointsBySpan(route.points, spans).find((leg) => leg.length > 0)?.[0];
  // Most routes are looked at and never replayed.
  let frames: ReturnType<typeof framesOf> | undefined;

  function at(share: number): Moment | null {
    if (start && share === 0) return { ...start, distanceM: 0, speedMps: null };
    frames ??= framesOf(route, spans);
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
    const hasSpeed = stepMs > 0 && !isGapBetween(from.point.t, to.point.t, route.outages);
    return {
      t: between(from.point.t, to.point.t),
      lat: between(from.point.lat, to.point.lat),
      lng: from.point.lng + degreesEast(from.point.lng, to.point.lng) * part,
      distanceM: between(from.distanceM, to.distanceM),
      speedMps: hasSpeed ? haversineM(from.point, to.point) / (stepMs / 1000) : null,
    };
  }
  return { at };
}
