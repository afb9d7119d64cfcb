// GPX 1.1. The order of the elements is the schema's.
import { outcomeOf } from "../missionTexts";
import type { Coordinates, Stop } from "../records";
import { stopPlace, stopTime } from "../stops";
import { markup } from "./markup";
import { drawingOf, type Proof } from "./proof";

/** The schema has longitudes from −180 up to, but without, 180. */
function at({ lat, lng }: Coordinates) {
  return markup`lat="${lat.toFixed(6)}" lon="${lng.toFixed(6).replace(/^180/, "-180")}"`;
}

const time = (instant: number) => markup`<time>${new Date(instant).toISOString()}</time>`;

function waypoint(stop: Stop) {
  const place = stopPlace(stop);
  return (
    place &&
    markup`<wpt ${at(place)}>${time(stopTime(stop))}<name>${stop.label}</name>${
      stop.note && markup`<cmt>${stop.note}</cmt>`
    }<desc>${outcomeOf(stop)}</desc>${stop.foundByGps && markup`<src>Found by GPS</src>`}</wpt>\n`
  );
}

export function missionGpx({ mission, route }: Proof): string {
  const name = markup`<name>${mission.clientName}, ${mission.day}</name>`;
  const segments = drawingOf(mission, route).lines.map(
    (line) =>
      markup`<trkseg>\n${line.map((point) => markup`<trkpt ${at(point)}>${time(point.t)}</trkpt>\n`)}</trkseg>\n`,
  );
  return markup`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Courier Mileage Tracker" xmlns="http://www.topografix.com/GPX/1/1">
<metadata>${name}${time(mission.startAt)}</metadata>
${mission.stops.map(waypoint)}${segments.length > 0 && markup`<trk>${name}\n${segments}</trk>\n`}</gpx>
`.source;
}
