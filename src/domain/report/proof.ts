// What proves one mission or one stop.
import { formatFullDay, formatSpell, MINUTE_MS } from "../calendar";
import { placeText, workingSpans } from "../mission";
import { dayOn, timeOn } from "../missionClock";
import { STOP_LABELS } from "../missionTexts";
import type { Places } from "../places";
import type { MissionDetail, MissionSummary, Settings, Stop } from "../records";
import { drawRoute, type RouteDrawing } from "../route/drawing";
import { haversineM } from "../route/geometry";
import type { Route } from "../route/measure";
import { type Pin, pinsOf } from "../route/pins";
import { REASON_LABELS, stopPlace, stopTime } from "../stops";

export interface Proof {
  mission: MissionDetail & Places;
  route: Route;
  settings: Settings;
}

const AROUND = { ms: 10 * MINUTE_MS, metres: 400 };
const PROOF_DECIMALS = 5;

export const drawingOf = (mission: MissionDetail, route: Route): RouteDrawing =>
  drawRoute(
    route,
    workingSpans({ startAt: mission.startAt, endAt: mission.endAt ?? Infinity }, mission.pauses),
  );

/** The way in and out, and the stop's pin alone: any other would show another address. */
export function surroundingsOf(mission: MissionDetail, stop: Stop, route: Route) {
  const [place, at] = [stopPlace(stop), stopTime(stop)];
  const [from, to] = stop.spentMs === null ? [at, at] : [stop.arrivedAt, stop.arrivedAt + stop.spentMs];
  const lines = drawingOf(mission, route).lines.flatMap((line) => {
    const runs: (typeof line)[] = [[]];
    for (const point of line) {
      const isThen = point.t >= from - AROUND.ms && point.t <= to + AROUND.ms;
      if (isThen && (!place || haversineM(place, point) <= AROUND.metres)) runs.at(-1)?.push(point);
      else if (runs.at(-1)?.length) runs.push([]);
    }
    return runs.filter(({ length }) => length > 1);
  });
  const drawing: RouteDrawing = { lines, bridges: [] };
  const pins: Pin[] = pinsOf({ ...mission, stops: [stop] }, [], drawing).filter(({ id }) => id === stop.id);
  return { drawing, pins };
}

export function positionOf(stop: Stop): string | null {
  const place = stopPlace(stop);
  return place && placeText(null, place.lat, place.lng, PROOF_DECIMALS);
}

/** Labelled, as the stop's page and its PDF show them. */
export function stopFacts(mission: MissionSummary, stop: Stop): [string, string][] {
  const day = dayOn(mission, stopTime(stop));
  const when = (at: number) =>
    timeOn(mission, at) + (dayOn(mission, at) === day ? "" : ` on ${formatFullDay(dayOn(mission, at))}`);
  const unknown = "Not recorded";
  const facts = {
    Status: STOP_LABELS[stop.status],
    Reason: stop.reason && REASON_LABELS[stop.reason],
    Date: formatFullDay(day),
    // A stop can be added long before it is reached; only the recorder sees the vehicle arrive.
    [stop.spentMs === null ? "Added" : "Arrived"]: when(stop.arrivedAt),
    Marked: stop.status !== "pending" && (stop.markedAt === null ? unknown : when(stop.markedAt)),
    "Time spent": stop.spentMs === null ? unknown : formatSpell(stop.spentMs),
    Position: positionOf(stop) ?? unknown,
    Logged: stop.foundByGps && "Found by GPS, and kept by the driver",
    Client: mission.clientName,
    Vehicle: mission.vehicleName,
  };
  return Object.entries(facts).flatMap(([label, value]) => (value ? [[label, value]] : []));
}
