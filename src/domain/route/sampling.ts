// Picks the points to store from trusted fixes: every 15 s or 25 m, whichever comes first, and on turns.
import { type Fix, isDriving, type RoutePoint } from "./fix";
import { haversineM, offsetFromStretchM } from "./geometry";
import { MIN_STEP_M } from "./measure";

const EVERY_MS = 15_000;
const EVERY_M = 25;
/** A phone that reports walking pace must leave the parking place by this much. */
const LEAVING_M = 50;
const TURN_M = 3;

export interface Sampling {
  stored: RoutePoint | null;
  /** The fixes since that point. */
  passed: Fix[];
}

export const newSampling = (): Sampling => ({ stored: null, passed: [] });

/** The slower and the less exact a fix, the farther it must be before it counts as movement. */
function movementNeededM(stored: RoutePoint, fix: Fix): number {
  if (isDriving(fix)) return Math.max(EVERY_M, 1.5 * fix.accuracyM);
  return Math.max(
    fix.speedMps === null ? EVERY_M : LEAVING_M,
    2.5 * Math.max(stored.accuracyM, fix.accuracyM),
  );
}

/** The passed fix at which the road bent most, where a straight line would cut a corner or a dead end. */
function turnBefore(stored: RoutePoint, passed: readonly Fix[], fix: Fix): Fix | undefined {
  let turn: Fix | undefined;
  let widestM = 0;
  for (const candidate of passed) {
    const offsetM = offsetFromStretchM(candidate, stored, fix);
    const noiseM = isDriving(candidate) ? Math.max(TURN_M, candidate.accuracyM / 2) : 2 * candidate.accuracyM;
    if (offsetM > Math.max(noiseM, widestM) && haversineM(stored, candidate) >= MIN_STEP_M) {
      turn = candidate;
      widestM = offsetM;
    }
  }
  return turn;
}

function store(state: Sampling, t: number, { lat, lng, accuracyM }: RoutePoint): RoutePoint {
  state.stored = { t, lat, lng, accuracyM };
  state.passed = state.passed.filter((fix) => fix.t > t);
  return state.stored;
}

function storeMovement(state: Sampling, stored: RoutePoint, fix: Fix): RoutePoint[] {
  const turn = turnBefore(stored, state.passed, fix);
  if (!turn) return [store(state, fix.t, fix)];
  const corner = store(state, turn.t, turn);
  return haversineM(corner, fix) >= MIN_STEP_M ? [corner, store(state, fix.t, fix)] : [corner];
}

/** Stores a point at the latest fix's time. While standing it repeats the held position, so drift adds nothing. */
export function finishSampling(state: Sampling): RoutePoint[] {
  const { stored, passed } = state;
  const latest = passed.at(-1);
  if (!stored || !latest) return [];
  const hasDriven =
    passed.some(isDriving) && haversineM(stored, latest) >= Math.max(MIN_STEP_M, latest.accuracyM);
  return hasDriven ? storeMovement(state, stored, latest) : [store(state, latest.t, stored)];
}

/** Takes the next trusted fix, and returns the points to store. */
export function sample(state: Sampling, fix: Fix): RoutePoint[] {
  const previous = state.passed.at(-1);
  // The last fix before a silence is kept, so that a gap begins where the signal was lost.
  const points = previous && fix.t - previous.t > EVERY_MS ? finishSampling(state) : [];
  const { stored } = state;
  if (!stored) return [store(state, fix.t, fix)];
  state.passed.push(fix);
  if (haversineM(stored, fix) >= movementNeededM(stored, fix))
    points.push(...storeMovement(state, stored, fix));
  else if (fix.t - stored.t >= EVERY_MS) points.push(...finishSampling(state));
  return points;
}
