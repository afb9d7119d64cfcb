// The stored form of a route; docs/backup-format.md specifies it.
import { PbfReader, PbfWriter } from "pbf";
import { type RoutePoint, STEPS_PER_DEGREE } from "./fix";

const POINTS_FIELD = 1;
/** Protobuf's key for a packed field of that number. */
const POINTS_KEY = (POINTS_FIELD << 3) | 2;

export function packPoints(points: readonly RoutePoint[]): Uint8Array {
  // pbf would write no bytes at all, and expo-sqlite stores an empty blob as NULL.
  if (points.length === 0) return Uint8Array.of(POINTS_KEY, 0);
  const deltas: number[] = [];
  let [t, lat, lng, accuracyM] = [0, 0, 0, 0];
  for (const point of points) {
    const nextLat = Math.round(point.lat * STEPS_PER_DEGREE);
    const nextLng = Math.round(point.lng * STEPS_PER_DEGREE);
    deltas.push(point.t - t, nextLat - lat, nextLng - lng, point.accuracyM - accuracyM);
    t = point.t;
    lat = nextLat;
    lng = nextLng;
    accuracyM = point.accuracyM;
  }
  const pbf = new PbfWriter(new Uint8Array(points.length * 6 + 32));
  pbf.writePackedSVarint(POINTS_FIELD, deltas);
  return pbf.finish().slice();
}

/** Time is counted from the point before, and positions in steps. */
type PointVisitor = (elapsedMs: number, latSteps: number, lngSteps: number, accuracyM: number) => void;

/** Walks a packed route without building its points. Throws if the bytes are not one. */
export function visitPoints(packed: Uint8Array, visit: PointVisitor): void {
  if (packed.length === 0) return;
  const pbf = new PbfReader(packed);
  const end = packed.length;
  if (pbf.readVarint() !== POINTS_KEY || pbf.readVarint() !== end - pbf.pos)
    throw new Error("Not a packed route");
  let [latSteps, lngSteps, accuracyM] = [0, 0, 0];
  while (pbf.pos < end) {
    const elapsedMs = pbf.readSVarint();
    latSteps += pbf.readSVarint();
    lngSteps += pbf.readSVarint();
    accuracyM += pbf.readSVarint();
    visit(elapsedMs, latSteps, lngSteps, accuracyM);
  }
  if (pbf.pos !== end) throw new Error("A packed route is cut short");
}

export function unpackPoints(packed: Uint8Array, points: RoutePoint[] = []): RoutePoint[] {
  let t = 0;
  visitPoints(packed, (elapsedMs, latSteps, lngSteps, accuracyM) => {
    t += elapsedMs;
    points.push({ t, lat: latSteps / STEPS_PER_DEGREE, lng: lngSteps / STEPS_PER_DEGREE, accuracyM });
  });
  return points;
}
