// The pins of a mission's map. A round has a hundred, so each is only as large as its neighbours allow.
import { STOP_TONES } from "@/theme/tokens";
import type { Coordinates, MissionDetail } from "../records";
import { foundStopKey, placeAt, stopPlace } from "../stops";
import type { RouteDrawing } from "./drawing";
import type { FoundStop } from "./fix";
import { planeAround, type PlanePoint } from "./geometry";

/** From the lowest drawn to the topmost. */
const KINDS = ["start", "end", "found", "done", "pending", "failed"] as const;
export type PinKind = (typeof KINDS)[number] | "marker";

export const PIN_TONES = {
  ...STOP_TONES,
  start: "gain",
  end: "danger",
  found: "soft",
  marker: "ink",
} as const;

const NUMBER_NEEDS_PT = 36;
const TAP_PT = 24;

export interface Pin extends Coordinates {
  id: string;
  kind: PinKind;
  text?: string;
  /** How far the nearest other stop is. */
  roomM: number;
}

export const MARKER = { kind: "marker", roomM: Infinity } as const;

/** Not even the marker covers a failed stop. */
export const isOnTop = ({ kind }: Pin): boolean => kind === "failed";

export function pinsOf(mission: MissionDetail, found: readonly FoundStop[], { lines }: RouteDrawing): Pin[] {
  const pin = (place: Coordinates | null, id: string, kind: PinKind, text?: string): Pin[] =>
    place ? [{ lat: place.lat, lng: place.lng, id, kind, text, roomM: Infinity }] : [];
  const stops = mission.stops.flatMap((stop) => pin(stopPlace(stop), stop.id, stop.status, String(stop.seq)));
  const places = stops.map(planeAround(stops[0] ?? { lat: 0, lng: 0 }));
  places.forEach((place, index) => {
    const gaps = places.map((other) =>
      other === place ? Infinity : Math.hypot(other.x - place.x, other.y - place.y),
    );
    (stops[index] as Pin).roomM = Math.min(...gaps);
  });
  const start = lines[0]?.[0] ?? placeAt(mission.startLat, mission.startLng);
  const end = lines.at(-1)?.at(-1) ?? placeAt(mission.endLat, mission.endLng);
  const all = [
    ...pin(start, "start", "start"),
    ...pin(mission.endAt === null ? null : end, "end", "end"),
    ...found.flatMap((stop) => pin(stop, foundStopKey(stop), "found")),
    ...stops,
  ];
  return KINDS.flatMap((kind) => all.filter((each) => each.kind === kind));
}

/** A failed stop always shows its number; the others once there is room. `scale` is in points a metre. */
export function pinLook({ kind, text, roomM }: Pick<Pin, "kind" | "text" | "roomM">, scale: number) {
  const isNumbered = text !== undefined && (kind === "failed" || roomM * scale >= NUMBER_NEEDS_PT);
  // The halo keeps the start and end in sight under a stop's pin.
  const hasHalo = kind === "start" || kind === "end" || kind === "marker";
  const radiusPt = isNumbered ? 11 : hasHalo ? 7 : 3.5;
  return { radiusPt, text: isNumbered ? text : undefined, hasHalo, isHollow: kind === "found" };
}

/** The stop under a thumb. A failed one lies on top, so it is taken to be a little nearer. */
export function pinNear(
  touch: PlanePoint,
  pins: readonly Pin[],
  onScreen: (place: Coordinates) => PlanePoint,
): Pin | undefined {
  let [nearest, nearestPt]: [Pin | undefined, number] = [undefined, TAP_PT];
  for (const pin of pins) {
    if (pin.kind === "start" || pin.kind === "end") continue;
    const { x, y } = onScreen(pin);
    const awayPt = Math.hypot(x - touch.x, y - touch.y) - (pin.kind === "failed" ? 11 : 0);
    if (awayPt <= nearestPt) [nearest, nearestPt] = [pin, awayPt];
  }
  return nearest;
}
