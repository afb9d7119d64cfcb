// Turns fixes into route points. Its whole state is plain JSON, so recording resumes after any restart.
import type { Span } from "../mission";
import type { Fix, RoutePoint } from "./fix";
import { count, type Meter, pointsBySpan } from "./measure";
import { finishSampling, newSampling, sample, type Sampling } from "./sampling";
import { finishVetting, newVetting, vet, type Vetting } from "./vetting";

export interface Tracker {
  /** The start of the unpaused stretch being recorded. */
  spanStartAt: number | null;
  vetting: Vetting;
  sampling: Sampling;
  meter: Meter;
}

export function newTracker(): Tracker {
  return {
    spanStartAt: null,
    vetting: newVetting(),
    sampling: newSampling(),
    meter: { distanceM: 0, counted: null },
  };
}

export function spanAt(spans: readonly Span[], t: number): Span | undefined {
  return spans.find(({ startAt, endAt }) => t >= startAt && t <= endAt);
}

function counted(tracker: Tracker, points: RoutePoint[]): RoutePoint[] {
  for (const point of points) count(tracker.meter, point);
  return points;
}

/** A tracker that carries on after stored points whose fixes are gone. */
export function trackerAfter(points: readonly RoutePoint[], spans: readonly Span[]): Tracker {
  const tracker = newTracker();
  pointsBySpan(points, spans).forEach((leg, index) => {
    tracker.spanStartAt = spans[index]?.startAt ?? null;
    tracker.meter.counted = null;
    counted(tracker, leg);
  });
  return tracker;
}

/** The points still held back, as they stand if the stretch ends here. The tracker then starts afresh. */
export function finishTracking(tracker: Tracker): RoutePoint[] {
  const points = finishVetting(tracker.vetting).flatMap((fix) => sample(tracker.sampling, fix));
  counted(tracker, points);
  points.push(...counted(tracker, finishSampling(tracker.sampling)));
  Object.assign(tracker, newTracker(), { meter: { distanceM: tracker.meter.distanceM, counted: null } });
  return points;
}

/** Takes fixes in time order, and returns the points that are now final. */
export function track(tracker: Tracker, fixes: readonly Fix[], spans: readonly Span[]): RoutePoint[] {
  const points: RoutePoint[] = [];
  for (const fix of fixes) {
    const span = spanAt(spans, fix.t);
    if (!span) continue;
    if (span.startAt !== tracker.spanStartAt) {
      points.push(...finishTracking(tracker));
      tracker.spanStartAt = span.startAt;
    }
    for (const trusted of vet(tracker.vetting, fix))
      points.push(...counted(tracker, sample(tracker.sampling, trusted)));
  }
  return points;
}
