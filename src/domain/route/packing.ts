// The stored form of a route; docs/backup-format.md specifies it.
import Pbf from "pbf";
import { type RoutePoint, STEPS_PER_DEGREE } from "./fix";

const POINTS_FIELD = 1;
/** Protobuf's key for a packed field of that number. */
const POINTS_KEY = (POINTS_FIELD << 3) | 2;

export function packPoints(points: readonly RoutePoint[]): Uint8Array {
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
  const pbf = new Pbf(new Uint8Array(points.length * 6 + 32));
  pbf.writePackedSVarint(POINTS_FIELD, deltas);
  return pbf.finish().slice();
}

/** Zigzag decoding. pbf's own takes a floating-point remainder, which triples the time of reading a route. */
const signed = (zigzag: number) => (zigzag & 1 ? (zigzag + 1) / -2 : zigzag / 2);

type PointVisitor = (t: number, lat: number, lng: number, accuracyM: number) => void;

/** Walks a packed route without building its points. Throws if the bytes are not one. */
export function visitPoints(packed: Uint8Array, visit: PointVisitor): void {
  if (packed.length === 0) return;
  const pbf = new Pbf(packed);
  const end = packed.length;
  if (pbf.readVarint() !== POINTS_KEY || pbf.readVarint() !== end - pbf.pos)
    throw new Error("Not a packed route");
  let [t, lat, lng, accuracyM] = [0, 0, 0, 0];
  while (pbf.pos < end) {
    t += signed(pbf.readVarint());
    lat += signed(pbf.readVarint());
    lng += signed(pbf.readVarint());
    accuracyM += signed(pbf.readVarint());
    visit(t, lat / STEPS_PER_DEGREE, lng / STEPS_PER_DEGREE, accuracyM);
  }
  if (pbf.pos !== end) throw new Error("A packed route is cut short");
}

export function unpackPoints(packed: Uint8Array, points: RoutePoint[] = []): RoutePoint[] {
  visitPoints(packed, (t, lat, lng, accuracyM) => points.push({ t, lat, lng, accuracyM }));
  return points;
}
