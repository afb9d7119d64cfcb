// Every question about a mission that is about to be saved. Starting, ending and editing all ask through here,
// and only about what is new.
import { dayAt, formatDuration, formatSpell, HOUR_MS, MINUTE_MS } from "./calendar";
import {
  type Doubt,
  doubtAboutDay,
  doubtAboutDuration,
  doubtAboutEnd,
  doubtAboutOverlap,
  doubtAboutReadings,
  doubtAboutStart,
  doubtAboutTypedDistance,
  type RecordedRoute,
} from "./doubts";
import { type KnownReading, MEASURED_TEXT, measuredBy, mileageOf, type Span, workedMs } from "./mission";
import { timeOn } from "./missionClock";
import { countOf, formatShare } from "./numberFormat";
import type { MissionDetail, MissionSummary } from "./records";
import type { ClockFaults } from "./route/clocks";
import { measureWork, type Route } from "./route/measure";
import { stopTime } from "./stops";
import { pausesWithin } from "./timeline";
import { formatDistance, type Unit } from "./units";

const MOSTLY_MISSED_SHARE = 0.5;
/** Less than this doesn't show in a distance. */
const NOTICEABLE_M = 80;
const WRONG_CLOCK_MS = 2 * MINUTE_MS;
const LONGEST_BREAK_MS = 4 * HOUR_MS;

/** The mission as it would be saved. It has no end while it runs. */
export type Draft = Pick<
  MissionDetail,
  | "id"
  | "vehicleId"
  | "odometerUnit"
  | "startAt"
  | "endAt"
  | "startOdometer"
  | "endOdometer"
  | "typedDistanceM"
> & {
  /** The driver has chosen the GPS distance already. */
  acceptsGps?: boolean;
};

type Field = keyof Draft & keyof MissionDetail;

export interface Surroundings {
  /** Null for a new mission. */
  stored: MissionDetail | null;
  /** Null where it has no points. */
  route: Route | null;
  readings: { before: KnownReading | null; after: KnownReading | null };
  overlapping: MissionSummary | null;
  now: number;
  /** For a running mission. */
  clocks?: ClockFaults;
  /** The unit that distances are shown in. */
  unit: Unit;
}

export const spanOf = ({ startAt, endAt }: Pick<Draft, "startAt" | "endAt">, now: number): Span => ({
  startAt,
  endAt: endAt ?? Math.max(startAt, now),
});

const routeOver = (span: Span, { stored, route }: Surroundings): RecordedRoute | undefined =>
  route ? measureWork(route, span, stored?.pauses ?? []) : undefined;

const gpsDistanceOver = (span: Span, around: Surroundings): number =>
  routeOver(span, around)?.gpsDistanceM ?? around.stored?.gpsDistanceM ?? 0;

/** What lies within the stored times and outside the new ones, in words. */
function cutOff(draft: Draft, stored: MissionDetail, around: Surroundings): string[] {
  // Time that passes while the form is open is no edit.
  const was = { startAt: stored.startAt, endAt: stored.endAt ?? Infinity };
  const kept = {
    startAt: Math.max(was.startAt, draft.startAt),
    endAt: Math.min(was.endAt, draft.endAt ?? Infinity),
  };
  const stopsIn = ({ startAt, endAt }: Span) =>
    stored.stops.map(stopTime).filter((at) => at >= startAt && at <= endAt).length;
  const pausedIn = (span: Span) => Math.max(0, span.endAt - span.startAt) - workedMs(span, stored.pauses);
  const routeM = gpsDistanceOver(was, around) - gpsDistanceOver(kept, around);
  const stops = stopsIn(was) - stopsIn(kept);
  // An earlier end is meant to drop the break that a forgotten mission was left on.
  const pausedMs = stored.endAt === null ? 0 : pausedIn(was) - pausedIn(kept);
  return [
    routeM >= NOTICEABLE_M && `${formatDistance(routeM, around.unit)} of its route`,
    stops > 0 && countOf(stops, "stop"),
    pausedMs > 0 && `${formatDuration(pausedMs)} h of breaks`,
  ].filter((part) => part !== false);
}

/** A change of mileage that the driver did not type. */
function mileageChange(draft: Draft, stored: MissionDetail, around: Surroundings): string | null {
  const by = measuredBy(draft);
  const isTyped = by === "typed" || (by === "odometer" && draft.odometerUnit === stored.odometerUnit);
  if (stored.endAt === null || isTyped) return null;
  const gpsDistanceM = gpsDistanceOver(spanOf(draft, around.now), around);
  const distanceM = mileageOf({ ...draft, gpsDistanceM }, draft.odometerUnit);
  if (Math.abs(distanceM - stored.distanceM) < NOTICEABLE_M) return null;
  const [from, to] = [stored.distanceM, distanceM].map((metres) => formatDistance(metres, around.unit));
  return `The mileage goes from ${from} to ${to} ${MEASURED_TEXT[by]}.`;
}

function doubtAboutLoss(draft: Draft, stored: MissionDetail, around: Surroundings): Doubt | null {
  const [lost, mileage] = [cutOff(draft, stored, around), mileageChange(draft, stored, around)];
  if (lost.length === 0)
    return mileage ? { title: "Change the mileage?", message: mileage, label: "Save anyway" } : null;
  return {
    title: "Cut off part of the mission?",
    message: `Outside the new times: ${lost.join(", ")}. ${mileage ?? ""}`.trim(),
    label: "Save anyway",
  };
}

export function doubtAboutBreak(mission: MissionDetail, { startAt, endAt }: Span): Doubt | null {
  const stops = mission.stops.map(stopTime).filter((at) => at > startAt && at <= endAt).length;
  if (stops === 0 && endAt - startAt <= LONGEST_BREAK_MS) return null;
  const logged = stops > 0 ? `, though you logged ${countOf(stops, "stop")} in it` : "";
  return {
    title: "Was that all a break?",
    message: `${timeOn(mission, startAt)}–${timeOn(mission, endAt)} counts as ${formatDuration(endAt - startAt)} hours off work${logged}.`,
  };
}

function doubtAboutBreaks(ended: MissionDetail & Span): Doubt | null {
  for (const { startAt, endAt } of pausesWithin(ended)) {
    const doubt = doubtAboutBreak(ended, { startAt, endAt: endAt ?? ended.endAt });
    if (doubt) return { ...doubt, message: `${doubt.message} To correct it, go back and tap the break.` };
  }
  return null;
}

function doubtAboutClock(ended: MissionDetail & Span, { setBackMs, aheadMs }: ClockFaults): Doubt | null {
  const isOff = Math.abs(aheadMs) >= WRONG_CLOCK_MS;
  if (setBackMs < WRONG_CLOCK_MS && !isOff) return null;
  const fault =
    setBackMs >= WRONG_CLOCK_MS
      ? "The phone's clock was set back during this mission."
      : `The phone's clock is ${formatSpell(Math.abs(aheadMs))} ${aheadMs > 0 ? "ahead of" : "behind"} GPS time.`;
  const times = `${timeOn(ended, ended.startAt)}–${timeOn(ended, ended.endAt)}`;
  return {
    title: "Are the times right?",
    message: `${fault} The mission will be saved as ${times}, ${formatDuration(workedMs(ended, ended.pauses))} h of work. You can edit that afterwards.`,
    label: "Save these times",
  };
}

function doubtAboutNoReading(draft: Draft, route: RecordedRoute | undefined, unit: Unit): Doubt | null {
  if (measuredBy(draft) !== "GPS") return null;
  if (!route?.gpsDistanceM) {
    const message = "No route was recorded, so the mission would count no mileage. You can add it later.";
    return { title: "End without a distance?", message, label: "End anyway" };
  }
  const distance = formatDistance(route.gpsDistanceM, unit);
  const label = "Use GPS distance";
  if (route.coveredShare < MOSTLY_MISSED_SHARE) {
    const message = `The route covers ${formatShare(route.coveredShare)} of the time, so its ${distance} may be far too short. You can correct it later.`;
    return { title: "GPS missed most of it", message, label };
  }
  if (draft.acceptsGps || draft.startOdometer === null) return null;
  const message = `The mileage will be the GPS distance, ${distance}. You can add the reading later.`;
  return { title: "End without a reading?", message, label };
}

function readingDoubts(
  draft: Draft,
  isNew: (...keys: Field[]) => boolean,
  around: Surroundings,
  route: RecordedRoute | undefined,
) {
  const { startOdometer, endOdometer, typedDistanceM, odometerUnit } = draft;
  const { before, after } = around.readings;
  const lastReading = endOdometer ?? startOdometer;
  return [
    before &&
      startOdometer !== null &&
      isNew("startOdometer", "vehicleId", "startAt") &&
      doubtAboutStart(startOdometer, before, odometerUnit),
    after &&
      lastReading !== null &&
      isNew("endOdometer", "vehicleId", "startAt") &&
      doubtAboutEnd(lastReading, after, odometerUnit),
    isNew("startOdometer", "endOdometer") && doubtAboutReadings(draft, odometerUnit, route),
    typedDistanceM !== null &&
      isNew("typedDistanceM") &&
      doubtAboutTypedDistance(typedDistanceM, around.unit),
  ];
}

/** In the order in which to ask them. */
export function doubtsAboutMission(draft: Draft, around: Surroundings): Doubt[] {
  const { stored, now } = around;
  const isNew = (...keys: Field[]) => keys.some((key) => draft[key] !== stored?.[key]);
  const span = spanOf(draft, now);
  const route = routeOver(span, around);
  const isRetimed = isNew("startAt", "endAt");
  const ended = stored?.endAt === null && draft.endAt !== null && { ...stored, ...span };
  const mayBeShort = span.endAt >= now;
  const doubts = [
    isNew("startAt") && doubtAboutDay(dayAt(draft.startAt), dayAt(now)),
    isRetimed && doubtAboutDuration(workedMs(span, stored?.pauses ?? []), { mayBeShort }),
    ended && around.clocks && doubtAboutClock(ended, around.clocks),
    ended && doubtAboutBreaks(ended),
    stored && doubtAboutLoss(draft, stored, around),
    isRetimed && doubtAboutOverlap(around.overlapping),
    ...readingDoubts(draft, isNew, around, route),
    ended && doubtAboutNoReading(draft, route, around.unit),
  ];
  return doubts.flatMap((doubt) => doubt || []);
}
