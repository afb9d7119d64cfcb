// The route for print: our own drawing, since tiles would come from the network.
import { PALETTES } from "@/theme/tokens";
import type { Coordinates } from "../records";
import { type RouteDrawing, thinLines } from "../route/drawing";
import { boundsOf, planeAround } from "../route/geometry";
import { type Pin, PIN_TONES, pinLook } from "../route/pins";
import { cameraOver, pathThrough, scaleBar, toScreen } from "../route/planeView";
import type { Unit } from "../units";
import { type Markup, markup } from "./markup";

const SIZE = { width: 700, height: 330 };
const MAX_POINTS = 3000;
const { light } = PALETTES;

export function routePicture(drawing: RouteDrawing, pins: readonly Pin[], unit: Unit): Markup | null {
  const lines = thinLines(drawing.lines, MAX_POINTS);
  const places = [...pins, ...lines.flat()];
  if (!places[0]) return null;
  const project = planeAround(places[0]);
  const camera = cameraOver(boundsOf(places.map(project)), SIZE);
  const onPage = (place: Coordinates) => toScreen(project(place), camera, SIZE);
  const path = (some: readonly Coordinates[][]) => some.map((line) => pathThrough(line.map(onPage))).join("");
  const bar = scaleBar(camera.scale, 120, unit);

  function drawPin(pin: Pin) {
    const [{ x, y }, { radiusPt, text }] = [onPage(pin), pinLook(pin, camera.scale)];
    return markup`<circle cx="${x}" cy="${y}" r="${radiusPt}" fill="${light[PIN_TONES[pin.kind]]}" stroke="#fff"/>
${text && markup`<text x="${x}" y="${y + 3.5}" fill="#fff" font-weight="bold" text-anchor="middle">${text}</text>`}`;
  }
  return markup`<svg viewBox="0 0 ${SIZE.width} ${SIZE.height}" role="img" aria-label="The route" font-size="10">
<g fill="none" stroke="${light.info}" stroke-width="2" stroke-linejoin="round">
<path d="${path(lines)}"/><path d="${path(drawing.bridges)}" stroke-dasharray="5 5"/></g>${pins.map(drawPin)}
<path d="M12 ${SIZE.height - 10}h${bar.lengthPt}" stroke="#111" stroke-width="2"/>
<text x="12" y="${SIZE.height - 16}">${bar.label}</text><text x="12" y="20">↑ North</text></svg>`;
}
