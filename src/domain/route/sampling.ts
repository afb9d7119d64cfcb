// Picks the points to store from trusted fixes: every 15 s or 25 m, whichever comes first, and on turns.
import { type Fix, isDriving, type RoutePoint } from "./fix";
import { haversineM, offsetFromStretchM } from "./geometry";
import { MIN_STEP_M } from "./measure";

const EVERY_MS = 15_000;
const EVERY_M = 25;
/** A phone that reports walking pace must leave the parking place by this much. */
const LEAVING_M = 50;
const TURN_M = 3;
const SPEED_SLACK = { factor: 1.2, metres: 5 };

export interface Sampling {
  /** The latest point. It is handed over with the next one, since a turn just after it may take its place. */
  held: RoutePoint | null;
  isMoving: boolean;
  /** The fixes since that point. */
  passed: Fix[];
}

export const newSampling = (): Sampling => ({ held: null, isMoving: false, passed: [] });

/** The slower and the less exact a fix, the farther it must be before it counts as movement. */
function movementNeededM(held: RoutePoint, fix: Fix): number {
  if (isDriving(fix)) return Math.max(EVERY_M, 1.5 * fix.accuracyM);
  return Math.max(fix.speedMps === null ? EVERY_M : LEAVING_M, 2.5 * Math.max(held.accuracyM, fix.accuracyM));
}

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
function turnBefore(state: Sampling, held: RoutePoint, fix: Fix): Fix | undefined {
  const { passed, isMoving } = state;
  const longestWayM = reachM(state, held);
  let turn: Fix | undefined;
  let widestM = 0;
  for (const candidate of passed) {
    const offsetM = offsetFromStretchM(candidate, held, fix);
    const isOnTheRoad = isDriving(candidate) || (isMoving && !candidate.speedMps);
    const noiseM = isOnTheRoad ? Math.max(TURN_M, candidate.accuracyM / 2) : 2 * candidate.accuracyM;
    if (
      offsetM > Math.max(noiseM, widestM) &&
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
  Object.assign(state, {
    held: { t, lat, lng, accuracyM },
    isMoving,
    passed: state.passed.filter((fix) => fix.t > t),
  });
  return released;
}

function moveTo(state: Sampling, held: RoutePoint, fix: Fix): RoutePoint[] {
  const turn = turnBefore(state, held, fix);
  const isTooNear = turn !== undefined && haversineM(held, turn) < MIN_STEP_M;
  if (!turn || (isTooNear && !state.isMoving)) return hold(state, fix, true);
  // A step under 10 m would not count, so the turn replaces the point before it.
  if (isTooNear) state.held = null;
  const released = hold(state, turn, true);
  return haversineM(turn, fix) >= MIN_STEP_M ? [...released, ...hold(state, fix, true)] : released;
}

/** Makes a point at the latest fix's time. While standing it repeats the held position, so drift adds nothing. */
function catchUp(state: Sampling): RoutePoint[] {
  const { held, passed } = state;
  const latest = passed.at(-1);
  if (!held || !latest) return [];
  const hasDriven =
    passed.some(isDriving) && haversineM(held, latest) >= Math.max(MIN_STEP_M, latest.accuracyM);
  return hasDriven ? moveTo(state, held, latest) : hold(state, { ...held, t: latest.t }, false);
}

/** The last points, for when no more fixes will come. */
export function finishSampling(state: Sampling): RoutePoint[] {
  const released = catchUp(state);
  return state.held ? [...released, state.held] : released;
}

/** Takes the next trusted fix, and returns the points that are now final. */
export function sample(state: Sampling, fix: Fix): RoutePoint[] {
  const previous = state.passed.at(-1);
  // The last fix before a silence is kept, so that a gap begins where the signal was lost.
  const points = previous && fix.t - previous.t > EVERY_MS ? catchUp(state) : [];
  const { held } = state;
  if (!held) return hold(state, fix, false);
  state.passed.push(fix);
  const movedM = haversineM(held, fix);
  if (movedM >= movementNeededM(held, fix) && movedM <= reachM(state, held))
    points.push(...moveTo(state, held, fix));
  else if (fix.t - held.t >= EVERY_MS) points.push(...catchUp(state));
  return points;
}
