// Turns fixes into a route. Its whole state is plain JSON, so recording resumes after any restart.
import type { Span } from "../mission";
import type { Fix, FoundStop, RoutePoint } from "./fix";
import { isGapBetween, type Outage } from "./gaps";
import { count, type Meter, pointsBySpan } from "./measure";
import { finishSampling, newSampling, sample, type Sampling } from "./sampling";
import { finishJudging, judge, type Judgement, newStretches, type Stretches } from "./stretches";
import { finishVetting, newVetting, vet, type Vetting } from "./vetting";

export interface Track {
  points: RoutePoint[];
  foundStops: FoundStop[];
}

/** What the tracker must know of the mission. */
export interface Course {
  spans: readonly Span[];
  outages: readonly Outage[];
  isOnFoot: boolean;
}

export interface Tracker {
  /** The start of the unpaused stretch being recorded. */
  spanStartAt: number | null;
  vetting: Vetting;
  stretches: Stretches;
  sampling: Sampling;
  meter: Meter;
}

const emptyTrack = (): Track => ({ points: [], foundStops: [] });

export function newTracker(): Tracker {
  return {
    spanStartAt: null,
    vetting: newVetting(),
    stretches: newStretches(),
    sampling: newSampling(),
    meter: { distanceM: 0, counted: null },
  };
}

export function spanAt(spans: readonly Span[], t: number): Span | undefined {
  return spans.find(({ startAt, endAt }) => t >= startAt && t <= endAt);
}

/** A tracker that carries on after stored points whose fixes are gone. */
export function trackerAfter(points: readonly RoutePoint[], spans: readonly Span[]): Tracker {
  const tracker = newTracker();
  pointsBySpan(points, spans).forEach((leg, index) => {
    tracker.spanStartAt = spans[index]?.startAt ?? null;
    tracker.meter.counted = null;
    for (const point of leg) count(tracker.meter, point);
  });
  return tracker;
}

function addPoints({ meter }: Tracker, points: readonly RoutePoint[], into: Track): void {
  for (const point of points) {
    count(meter, point);
    into.points.push(point);
  }
}

function addJudged(tracker: Tracker, { fixes, foundStops = [] }: Judgement, into: Track): void {
  for (const fix of fixes) addPoints(tracker, sample(tracker.sampling, fix), into);
  into.foundStops.push(...foundStops);
}

function addTrusted(tracker: Tracker, fixes: readonly Fix[], course: Course, into: Track): void {
  for (const fix of fixes) {
    const isAfterGap = isGapBetween(tracker.stretches.recent.at(-1)?.t ?? fix.t, fix.t, course.outages);
    addJudged(tracker, judge(tracker.stretches, fix, course.isOnFoot, isAfterGap), into);
  }
}

/** Adds what is still held back, as it stands if the stretch ends here. The tracker then starts afresh. */
export function finishTracking(tracker: Tracker, course: Course, into = emptyTrack()): Track {
  addTrusted(tracker, finishVetting(tracker.vetting), course, into);
  addJudged(tracker, finishJudging(tracker.stretches), into);
  addPoints(tracker, finishSampling(tracker.sampling), into);
  Object.assign(tracker, newTracker(), { meter: { distanceM: tracker.meter.distanceM, counted: null } });
  return into;
}

/** Takes fixes in time order, and returns what is now final. */
export function track(tracker: Tracker, fixes: readonly Fix[], course: Course): Track {
  const into = emptyTrack();
  for (const fix of fixes) {
    const span = spanAt(course.spans, fix.t);
    if (!span) continue;
    if (span.startAt !== tracker.spanStartAt) {
      finishTracking(tracker, course, into);
      tracker.spanStartAt = span.startAt;
    }
    addTrusted(tracker, vet(tracker.vetting, fix, course.outages), course, into);
  }
  return into;
}
