// The arithmetic of the tile-less map: what is in view, and how much of the line is worth drawing.
import simplify from "simplify-js";
import { METRES_PER, type Unit } from "../units";
import { type Bounds, boundsOf, type PlanePoint } from "./geometry";

export interface Size {
  width: number;
  height: number;
}

/** The plane point at the middle of the screen, and screen points per metre. */
export interface Camera extends PlanePoint {
  scale: number;
}

const MARGIN_PT = 36;
const SMALLEST_EXTENT_M = 200;
const POINTS_PER_PIECE = 500;
const METRES_PER_FOOT = 0.3048;

export function cameraOver(bounds: Bounds, size: Size): Camera {
  const fit = (screen: number, metres: number) =>
    Math.max(1, screen - 2 * MARGIN_PT) / Math.max(metres, SMALLEST_EXTENT_M);
  const scale = Math.min(fit(size.width, bounds.width), fit(size.height, bounds.height));
  return { x: bounds.left + bounds.width / 2, y: bounds.top + bounds.height / 2, scale };
}

export function toScreen(point: PlanePoint, camera: Camera, size: Size): PlanePoint {
  return {
    x: (point.x - camera.x) * camera.scale + size.width / 2,
    y: (point.y - camera.y) * camera.scale + size.height / 2,
  };
}

/** Scales the view so that the plane point under that screen point stays there. */
export function zoomAbout(camera: Camera, scale: number, focus: PlanePoint, size: Size): Camera {
  const shift = 1 / camera.scale - 1 / scale;
  return {
    x: camera.x + (focus.x - size.width / 2) * shift,
    y: camera.y + (focus.y - size.height / 2) * shift,
    scale,
  };
}

/** How far inside the screen's edge the point is; negative outside. */
export function insetPt(point: PlanePoint, camera: Camera, size: Size): number {
  const { x, y } = toScreen(point, camera, size);
  return Math.min(x, y, size.width - x, size.height - y);
}

/**
 * Centres a marker when it nears the edge, so that the map is redrawn only now and then. One that was out of
 * view already is left there: the driver is looking at something else.
 */
export function follow(camera: Camera, from: PlanePoint | null, to: PlanePoint, size: Size): Camera {
  const wasInView = !from || insetPt(from, camera, size) >= 0;
  return wasInView && insetPt(to, camera, size) < MARGIN_PT ? { ...camera, x: to.x, y: to.y } : camera;
}

export const pathThrough = (points: readonly PlanePoint[]): string =>
  points
    .map(({ x, y }, index) => `${index ? "L" : "M"}${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`)
    .join("");

/** A short piece of line, so that a close view draws only the pieces that it shows. */
export interface Piece {
  bounds: Bounds;
  pathAt(scale: number): string;
}

export function cutIntoPieces(lines: readonly PlanePoint[][]): Piece[] {
  return lines.flatMap((line) =>
    Array.from({ length: Math.ceil((line.length - 1) / POINTS_PER_PIECE) }, (_, index) => {
      const points = line.slice(index * POINTS_PER_PIECE, (index + 1) * POINTS_PER_PIECE + 1);
      const paths = new Map<number, string>();
      function pathAt(scale: number) {
        // Detail changes only when the scale doubles, so most frames of a pinch reuse the path.
        const toleranceM = 2 ** Math.floor(-Math.log2(scale));
        const path = paths.get(toleranceM) ?? pathThrough(simplify(points, toleranceM));
        paths.set(toleranceM, path);
        return path;
      }
      return { bounds: boundsOf(points), pathAt };
    }),
  );
}

export function isInView({ left, top, width, height }: Bounds, camera: Camera, size: Size): boolean {
  const corner = toScreen({ x: left, y: top }, camera, size);
  const fitsAcross = corner.x <= size.width + MARGIN_PT && corner.x + width * camera.scale >= 0;
  return fitsAcross && corner.y <= size.height && corner.y + height * camera.scale >= 0;
}

/** The longest round distance that fits in that many screen points. */
export function scaleBar(scale: number, maxPt: number, unit: Unit): { lengthPt: number; label: string } {
  const maxM = maxPt / scale;
  const small = unit === "mi" ? { name: "ft", metres: METRES_PER_FOOT } : { name: "m", metres: 1 };
  const { name, metres } = maxM >= METRES_PER[unit] ? { name: unit, metres: METRES_PER[unit] } : small;
  const magnitude = 10 ** Math.floor(Math.log10(maxM / metres));
  const count = ([5, 2].find((step) => step * magnitude * metres <= maxM) ?? 1) * magnitude;
  return { lengthPt: count * metres * scale, label: `${count} ${name}` };
}
