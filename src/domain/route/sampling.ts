// Picks the points to store from the vehicle's fixes: every 15 s or 25 m, whichever comes first, and on turns.
import { isDriving, type RoutePoint } from "./fix";
import { haversineM, offsetFromStretchM } from "./geometry";
import { MIN_STEP_M } from "./measure";
import type { Judged } from "./stretches";

const EVERY_MS = 15_000;
const EVERY_M = 25;
const TURN_M = 3;
const SPEED_SLACK = { factor: 1.2, metres: 5 };

export interface Sampling {
  /** The latest point. It is handed over with the next one, since a turn just after it may take its place. */
  held: RoutePoint | null;
  isMoving: boolean;
  /** The fixes since that point. */
  passed: Judged[];
}

export const newSampling = (): Sampling => ({ held: null, isMoving: false, passed: [] });

/**
 * The most that the vehicle can have covered since the held point, going by the reported speeds. These come from
 * the Doppler shift, and stay true while reflections off buildings push the position sideways.
 */
function reachM({ passed }: Sampling, held: RoutePoint): number {
  let [metres, t, before] = [0, held.t, 0];
  for (const fix of passed) {
    metres += (Math.max(before, fix.speedMps ?? Infinity) * (fix.t - t)) / 1000;
    [t, before] = [fix.t, fix.speedMps ?? 0];
  }
  return passed.some(isDriving) ? metres * SPEED_SLACK.factor + SPEED_SLACK.metres : Infinity;
}

/** The passed fix at which the road bent most, where a straight line would cut a corner or a dead end. */
function turnBefore(state: Sampling, held: RoutePoint, fix: Judged): Judged | undefined {
  const longestWayM = reachM(state, held);
  let turn: Judged | undefined;
  let widestM = 0;
  for (const candidate of state.passed) {
    const offsetM = offsetFromStretchM(candidate, held, fix);
    if (
      offsetM > Math.max(TURN_M, candidate.accuracyM / 2, widestM) &&
      haversineM(held, candidate) + haversineM(candidate, fix) <= longestWayM
    ) {
      turn = candidate;
      widestM = offsetM;
    }
  }
  return turn;
}

/** Holds a new point, and returns the one that it releases. */
function hold(state: Sampling, { t, lat, lng, accuracyM }: RoutePoint, isMoving: boolean): RoutePoint[] {
  const released = state.held ? [state.held] : [];
  state.held = { t, lat, lng, accuracyM };
  state.isMoving = isMoving;
  state.passed = state.passed.filter((fix) => fix.t > t);
  return released;
}

function moveTo(state: Sampling, held: RoutePoint, fix: Judged): RoutePoint[] {
  const turn = turnBefore(state, held, fix);
  const isTooNear = turn !== undefined && haversineM(held, turn) < MIN_STEP_M;
  if (!turn || (isTooNear && !state.isMoving)) return hold(state, fix, true);
  // A step under 10 m would not count, so the turn replaces the point before it.
  if (isTooNear) state.held = null;
  const released = hold(state, turn, true);
  return haversineM(turn, fix) >= MIN_STEP_M ? [...released, ...hold(state, fix, true)] : released;
}

/** Makes a point at the latest fix's time. */
function catchUp(state: Sampling): RoutePoint[] {
  const { held, passed } = state;
  const latest = passed.at(-1);
  if (!held || !latest) return [];
  const released = passed.some((fix) => fix.isMoving) ? moveTo(state, held, latest) : [];
  return state.passed.length > 0 ? [...released, ...hold(state, latest, false)] : released;
}

/** The last points, for when no more fixes will come. */
export function finishSampling(state: Sampling): RoutePoint[] {
  const released = catchUp(state);
  return state.held ? [...released, state.held] : released;
}

/** Takes the vehicle's next fix, and returns the points that are now final. */
export function sample(state: Sampling, fix: Judged): RoutePoint[] {
  const previous = state.passed.at(-1);
  // A point marks each arrival and departure, and the last fix before a silence, so that their times are exact.
  const isAtEdge = previous && (fix.t - previous.t > EVERY_MS || fix.isMoving !== previous.isMoving);
  const points = isAtEdge ? catchUp(state) : [];
  const { held } = state;
  if (!held) return hold(state, fix, false);
  state.passed.push(fix);
  const movedM = haversineM(held, fix);
  if (movedM >= Math.max(EVERY_M, 1.5 * fix.accuracyM) && movedM <= reachM(state, held))
    points.push(...moveTo(state, held, fix));
  else if (fix.t - held.t >= EVERY_MS) points.push(...catchUp(state));
  return points;
}
