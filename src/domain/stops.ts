// How the stops that the driver taps and those that the recorder finds fit together.
import type { Span } from "./mission";
import type { Coordinates, FailureReason, MissionDetail, Stop } from "./records";
import type { FoundStop } from "./route/fix";
import { haversineM } from "./route/geometry";

/** A driver taps while rolling up to the door, or only after pulling away. */
const TAP_MARGIN_MS = { before: 15_000, after: 45_000 };
const AT_HAND_M = 75;

export const REASON_LABELS: Record<FailureReason, string> = {
  noAnswer: "No answer",
  noAccess: "No access",
  refused: "Refused",
  wrongAddress: "Wrong address",
};

/** What a stop holds until it is marked, or timed by the recorder. */
export const UNMARKED = {
  markedAt: null,
  markedLat: null,
  markedLng: null,
  reason: null,
  spentMs: null,
  foundByGps: false,
} satisfies Partial<Stop>;

export const placeAt = (lat: number | null, lng: number | null): Coordinates | null =>
  lat === null || lng === null ? null : { lat, lng };

/** A stop may be added long before it is reached, so its marking says best when and where it happened. */
export const stopTime = (stop: Pick<Stop, "markedAt" | "arrivedAt">): number =>
  stop.markedAt ?? stop.arrivedAt;

export const stopPlace = (stop: Pick<Stop, "markedLat" | "markedLng" | "lat" | "lng">): Coordinates | null =>
  placeAt(stop.markedLat, stop.markedLng) ?? placeAt(stop.lat, stop.lng);

export const foundStopKey = ({ startAt }: FoundStop): string => `found ${startAt}`;

/** A found stop that was dropped leaves one of no length, since the recorder may work the route out again. */
const isDropMark = ({ startAt, endAt }: FoundStop) => endAt === startAt;

/** Found stops are in order. */
function foundStopAt(t: number, found: readonly FoundStop[]): FoundStop | undefined {
  const next = found.findIndex(({ endAt }) => endAt > t);
  const [left, ahead] = next < 0 ? [found.at(-1)] : [found[next - 1], found[next]];
  if (ahead && ahead.startAt <= t) return ahead;
  const [sinceMs, untilMs] = [left ? t - left.endAt : Infinity, ahead ? ahead.startAt - t : Infinity];
  if (untilMs <= TAP_MARGIN_MS.before && untilMs < sinceMs) return ahead;
  return sinceMs <= TAP_MARGIN_MS.after ? left : undefined;
}

/** A stop that was tried again counts as added at its first try, so at the very place of its marking. */
export const firstTryAt = (stop: Stop): number =>
  stop.lat !== null && stop.lat === stop.markedLat && stop.lng === stop.markedLng
    ? stop.arrivedAt
    : stopTime(stop);

/** The found stops that this one takes over, in order: two, if it was tried again. */
export function visitsOf(stop: Stop, found: readonly FoundStop[]): FoundStop[] {
  return [...new Set([firstTryAt(stop), stopTime(stop)])].flatMap((t) => foundStopAt(t, found) ?? []);
}

export const withoutDropped = (found: readonly FoundStop[]): FoundStop[] => {
  const marks = found.filter(isDropMark).map(({ startAt }) => startAt);
  return found.filter(({ startAt, endAt }) => !marks.some((at) => at >= startAt && at <= endAt));
};

type Found = Pick<MissionDetail, "stops" | "foundStops" | "startAt" | "endAt">;

/** The found stops that no stop has taken over. They count nowhere until the driver keeps them. */
export function suggestedStops({ stops, startAt, endAt, ...mission }: Found): FoundStop[] {
  const foundStops = withoutDropped(mission.foundStops);
  const taken = new Set(stops.flatMap((stop) => visitsOf(stop, foundStops)));
  const isWithin = (found: FoundStop) => found.startAt >= startAt && found.startAt < (endAt ?? Infinity);
  return foundStops.filter((found) => !taken.has(found) && isWithin(found));
}

/** The time spent at the stops, in order, with stops that share it or follow at once joined. */
export function spansAtStops(stops: readonly Pick<Stop, "arrivedAt" | "spentMs">[]): Span[] {
  const spans: Span[] = [];
  for (const { arrivedAt, spentMs } of [...stops].sort((one, other) => one.arrivedAt - other.arrivedAt)) {
    if (spentMs === null) continue;
    const last = spans.at(-1);
    if (last && arrivedAt <= last.endAt) last.endAt = Math.max(last.endAt, arrivedAt + spentMs);
    else spans.push({ startAt: arrivedAt, endAt: arrivedAt + spentMs });
  }
  return spans;
}

/**
 * The pending stop that Done or Failed would mark: the first that was added here, or else the next in the list.
 * One that the driver has passed over waits until they come back to it.
 */
export function stopAtHand(stops: readonly Stop[], here: Coordinates | null): Stop | undefined {
  const pending = stops.filter(({ status }) => status === "pending");
  const isHere = (stop: Stop) => {
    const place = stopPlace(stop);
    return here !== null && place !== null && haversineM(place, here) <= AT_HAND_M;
  };
  const lastMarked = stops.filter(({ status }) => status !== "pending").at(-1);
  return pending.find(isHere) ?? pending.find(({ seq }) => seq > (lastMarked?.seq ?? 0));
}
