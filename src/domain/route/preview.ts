// A route's outline for thumbnails: two characters a corner, on a 64 by 64 grid.
import simplify from "simplify-js";
import type { RoutePoint } from "./fix";
import { boundsOf, planeAround, type PlanePoint } from "./geometry";

const DIGITS = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_";
const MAX_CORNERS = 40;
const MAX_SAMPLES = 400;

export const PREVIEW_PATTERN = /^(?:[\w-]{2}){2,40}$/;

export function previewOf(points: readonly RoutePoint[]): string | null {
  if (!points[0]) return null;
  const stride = Math.ceil(points.length / MAX_SAMPLES);
  let outline = points
    .filter((_, index) => index % stride === 0 || index === points.length - 1)
    .map(planeAround(points[0]));
  const { left, top, width, height } = boundsOf(outline);
  const cellM = Math.max(width, height) / (DIGITS.length - 1);
  if (cellM === 0) return null;
  for (let toleranceM = cellM; outline.length > MAX_CORNERS; toleranceM *= 1.5) {
    outline = simplify(outline, toleranceM, true);
  }
  const digit = (metres: number) => DIGITS.charAt(Math.round(metres / cellM));
  return outline.map(({ x, y }) => digit(x - left) + digit(y - top)).join("");
}

export function previewCorners(preview: string): PlanePoint[] {
  return (preview.match(/../g) ?? []).map((pair) => ({
    x: DIGITS.indexOf(pair.charAt(0)),
    y: DIGITS.indexOf(pair.charAt(1)),
  }));
}
