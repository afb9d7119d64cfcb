// A made-up day of driving around a street grid.
import { HOUR_MS } from "../calendar";
import type { Span } from "../mission";
import type { Coordinates } from "../records";
import { type RoutePoint, toStoredDegrees } from "../route/fix";

const DEPOT = { lat: 41.905, lng: -87.72 };
const DEGREES_PER_METRE = { lat: 1 / 111_195, lng: 1 / 82_750 };
const BLOCK_M = 200;
const ROUND_BLOCKS = 30;
const FULL_ROUND_MS = 5.5 * HOUR_MS;
const SPARSE_STOPS = 13;
const TURNS_PER_LEG = 6;

export type Random = () => number;

interface Waypoint {
  t: number;
  east: number;
  north: number;
}

export interface Drive {
  points: RoutePoint[];
  stops: (Coordinates & { arrivedAt: number; spentMs: number })[];
}

export const coordinatesOf = (east: number, north: number): Coordinates => ({
  lat: toStoredDegrees(DEPOT.lat + north * DEGREES_PER_METRE.lat),
  lng: toStoredDegrees(DEPOT.lng + east * DEGREES_PER_METRE.lng),
});

/** The corners on the way to an address, reached within that time. */
function leg(from: Waypoint, to: Omit<Waypoint, "t">, drivingMs: number, random: Random): Waypoint[] {
  const corners = [from];
  for (let turn = 0, at = from; turn < TURNS_PER_LEG; turn++) {
    const axis = turn % 2 ? "north" : "east";
    const blocks = Math.round(
      ((to[axis] - at[axis]) / BLOCK_M) * (turn < TURNS_PER_LEG - 2 ? random() * 0.7 : 1),
    );
    at = { ...at, [axis]: at[axis] + blocks * BLOCK_M, t: at.t + Math.abs(blocks) + 1 };
    corners.push(at);
  }
  const msPerBlock = Math.min(32_000, drivingMs / ((corners.at(-1)?.t ?? 0) - from.t));
  return corners.slice(1).map((corner) => ({ ...corner, t: from.t + (corner.t - from.t) * msPerBlock }));
}

function sampleAlong(
  waypoints: readonly Waypoint[],
  span: Span,
  count: number,
  random: Random,
): RoutePoint[] {
  const points: RoutePoint[] = [];
  const stepMs = (span.endAt - span.startAt) / count;
  let next = 1;
  let accuracyM = 5;
  for (let index = 0; index < count; index++) {
    const t = Math.round(span.startAt + (index + random() * 0.5) * stepMs);
    while ((waypoints[next]?.t ?? Infinity) < t) next++;
    const [from, to] = [waypoints[next - 1], waypoints[next]];
    if (!from || !to) break;
    const part = (t - from.t) / (to.t - from.t);
    const isMoving = from.east !== to.east || from.north !== to.north;
    const wobbleM = isMoving ? random() * 4 - 2 : 0;
    if (isMoving) accuracyM = 4 + Math.floor(random() * 8);
    const { lat, lng } = coordinatesOf(
      from.east + (to.east - from.east) * part + wobbleM,
      from.north + (to.north - from.north) * part - wobbleM,
    );
    points.push({ t, lat, lng, accuracyM });
  }
  return points;
}

export function makeDrive(
  spans: readonly Span[],
  stopCount: number,
  pointCount: number,
  random: Random,
): Drive {
  const totalMs = spans.reduce((sum, span) => sum + span.endAt - span.startAt, 0);
  const drive: Drive = { points: [], stops: [] };
  // The addresses lie roughly on a loop that leaves the depot and heads back towards it.
  const heading = random() * 2 * Math.PI;
  const radius = ROUND_BLOCKS * Math.min(1, totalMs / FULL_ROUND_MS);
  function nextAddress() {
    const angle = heading + (2 * Math.PI * (drive.stops.length + 1)) / (stopCount + 2);
    // On a dense round the next address is close by.
    const reach = radius * (1 + (random() - 0.5) * Math.min(1, SPARSE_STOPS / stopCount));
    const blocks = (side: (angle: number) => number) =>
      Math.round(reach * side(angle) - radius * side(heading));
    return { east: blocks(Math.cos) * BLOCK_M, north: blocks(Math.sin) * BLOCK_M };
  }
  let at = { t: 0, east: 0, north: 0 };
  for (const span of spans) {
    const share = (span.endAt - span.startAt) / totalMs;
    const legs = Math.max(1, Math.round(stopCount * share));
    const legMs = (span.endAt - span.startAt) / legs;
    at = { ...at, t: span.startAt };
    const waypoints = [at];
    for (let index = 1; index <= legs; index++) {
      waypoints.push(...leg(at, nextAddress(), legMs * 0.8, random));
      const arrival = waypoints.at(-1) ?? at;
      drive.stops.push({
        ...coordinatesOf(arrival.east, arrival.north),
        arrivedAt: Math.round(arrival.t),
        spentMs: Math.round(legMs * 0.15),
      });
      at = { ...arrival, t: span.startAt + index * legMs };
      waypoints.push(at);
    }
    drive.points = drive.points.concat(sampleAlong(waypoints, span, Math.round(pointCount * share), random));
  }
  return drive;
}
