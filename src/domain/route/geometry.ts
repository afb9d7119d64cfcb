import type { Coordinates } from "../records";

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** Metres east (x) and south (y) of an origin, as a screen draws them. */
export interface PlanePoint {
  x: number;
  y: number;
}

export function haversineM(from: Coordinates, to: Coordinates): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const chord = north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** The short way round, so that a route across the date line stays in one piece. */
export function degreesEast(fromLng: number, toLng: number): number {
  return ((toLng - fromLng + 540) % 360) - 180;
}

/** A flat projection around the origin: close enough over the reach of a day's driving. */
export function planeAround(origin: Coordinates): (place: Coordinates) => PlanePoint {
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS);
  return ({ lat, lng }) => ({
    x: degreesEast(origin.lng, lng) * metresPerDegreeEast,
    y: (origin.lat - lat) * METRES_PER_DEGREE,
  });
}

/** How far a place lies from the straight stretch between two others. */
export function offsetFromStretchM(place: Coordinates, from: Coordinates, to: Coordinates): number {
  const project = planeAround(from);
  const point = project(place);
  const end = project(to);
  const along = (point.x * end.x + point.y * end.y) / (end.x * end.x + end.y * end.y || 1);
  const share = Math.max(0, Math.min(1, along));
  return Math.hypot(point.x - share * end.x, point.y - share * end.y);
}

export interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function boundsOf(points: readonly PlanePoint[]): Bounds {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { left, top, width: right - left, height: bottom - top };
}

export const cornersOf = ({ left, top, width, height }: Bounds): PlanePoint[] => [
  { x: left, y: top },
  { x: left + width, y: top + height },
];
