// With no geocoding, a start or end takes the name that the driver gave to a place close by.
import { placeText } from "./mission";
import type { Coordinates, Mission } from "./records";
import { haversineM, METRES_PER_DEGREE } from "./route/geometry";
import { placeAt } from "./stops";

const SAME_PLACE_M = 75;
/** About 110 m. Positions in one cell share a look-up. */
const CELL_DEGREES = 0.001;

export interface NamedPlace extends Coordinates {
  label: string;
  isStop: boolean;
}

export type MissionEnds = Pick<
  Mission,
  "startLabel" | "startLat" | "startLng" | "endLabel" | "endLat" | "endLng"
>;

export interface Places {
  startPlace: string;
  endPlace: string;
  /** One of the two still reads as coordinates. */
  lacksName: boolean;
}

/** South, north, west and east: all that is within reach of a cell. */
export type Box = [number, number, number, number];

const cellOf = ({ lat, lng }: Coordinates) => ({
  lat: Math.round(lat / CELL_DEGREES) * CELL_DEGREES,
  lng: Math.round(lng / CELL_DEGREES) * CELL_DEGREES,
});

export const cellKey = (place: Coordinates): string => Object.values(cellOf(place)).join();

function boxAround(place: Coordinates): Box {
  const { lat, lng } = cellOf(place);
  const reach = SAME_PLACE_M / METRES_PER_DEGREE;
  const north = CELL_DEGREES / 2 + reach;
  const east = CELL_DEGREES / 2 + reach / Math.cos((lat * Math.PI) / 180);
  return [lat - north, lat + north, lng - east, lng + east];
}

/** Where to look for names, by `cellKey`. */
export function boxesToName(missions: readonly MissionEnds[]): Record<string, Box> {
  const unnamed = missions.flatMap((mission) => [
    (mission.startLabel === null && placeAt(mission.startLat, mission.startLng)) || [],
    (mission.endLabel === null && placeAt(mission.endLat, mission.endLng)) || [],
  ]);
  return Object.fromEntries(unnamed.flat().map((place) => [cellKey(place), boxAround(place)]));
}

/** Another start or end comes before any stop, which may be a customer next door. */
function nearestLabel(place: Coordinates, named: readonly NamedPlace[]): string | null {
  let [label, bestRank]: [string | null, number] = [null, Infinity];
  for (const other of named) {
    const awayM = haversineM(place, other);
    const rank = awayM + (other.isStop ? SAME_PLACE_M : 0);
    if (awayM <= SAME_PLACE_M && rank < bestRank) [label, bestRank] = [other.label, rank];
  }
  return label;
}

export function placesOf(mission: MissionEnds, namedNear: (place: Coordinates) => NamedPlace[]): Places {
  function name(own: string | null, lat: number | null, lng: number | null) {
    const place = placeAt(lat, lng);
    const label = own ?? (place && nearestLabel(place, namedNear(place)));
    return { text: placeText(label, lat, lng), lacksName: place !== null && label === null };
  }
  const start = name(mission.startLabel, mission.startLat, mission.startLng);
  const end = name(mission.endLabel, mission.endLat, mission.endLng);
  return { startPlace: start.text, endPlace: end.text, lacksName: start.lacksName || end.lacksName };
}
