// Tells true fixes from false ones. A fix that jumps is held back until what follows shows which it was.
import { MINUTE_MS } from "../calendar";
import { type Fix, isDriving } from "./fix";
import { isGapBetween, type Outage } from "./gaps";
import { haversineM } from "./geometry";

const TOP_SPEED_MPS = 70;
const ACCELERATION_MPS2 = 2.5;
const JUMP_M = { driving: 75, standing: 30 };
/** A false position sticks or flickers; a true one travels on. */
const PROOF_M = 50;
const PROOF_AFTER_IMPOSSIBLE_JUMP_MS = 30_000;
/** Longer than a phone stays stuck in a tunnel. */
const MAX_DOUBT_MS = 10 * MINUTE_MS;
const UNDER_WAY_MS = 20_000;
const MAX_RUNS = 4;
const STANDING_SAMPLE_MS = 5000;

/** Fixes that follow from each other without a jump. */
type Run = [Fix, ...Fix[]];

export interface Vetting {
  trusted: Fix | null;
  /** The trusted fix before that one. */
  earlier?: Fix | null;
  doubted: Run[];
}

export const newVetting = (): Vetting => ({ trusted: null, doubted: [] });

const lastOf = (run: Run): Fix => run[run.length - 1] ?? run[0];

function isReachable(from: Fix, to: Fix): boolean {
  const seconds = (to.t - from.t) / 1000;
  // A speed of 0 says nothing: some phones report it whenever they don't know.
  const reported = from.speedMps && to.speedMps ? Math.max(from.speedMps, to.speedMps) : Infinity;
  const speed = Math.min(TOP_SPEED_MPS, reported * 1.3 + ACCELERATION_MPS2 * seconds);
  return haversineM(from, to) <= speed * seconds + from.accuracyM + to.accuracyM + 10;
}

/** Where a phone gives no speed, a step is no jump if the one before it was at least half as fast. */
function followsOn(earlier: Fix | null | undefined, from: Fix, to: Fix): boolean {
  const isUnderWay = earlier && !to.speedMps && to.t - earlier.t <= UNDER_WAY_MS;
  const carriedM = isUnderWay ? (haversineM(earlier, from) * (to.t - from.t)) / (from.t - earlier.t) : 0;
  const limitM = isDriving(to) ? JUMP_M.driving : JUMP_M.standing + Math.min(2 * carriedM, JUMP_M.driving);
  return haversineM(from, to) <= limitM && isReachable(from, to);
}

function trust(state: Vetting, fixes: Run): Fix[] {
  state.earlier = fixes.at(-2);
  state.trusted = lastOf(fixes);
  return fixes;
}

function isProven(run: Run, trusted: Fix | null): boolean {
  const lastedMs = lastOf(run).t - run[0].t;
  const neededMs = !trusted || isReachable(trusted, run[0]) ? 0 : PROOF_AFTER_IMPOSSIBLE_JUMP_MS;
  return lastedMs > MAX_DOUBT_MS || (lastedMs >= neededMs && haversineM(run[0], lastOf(run)) >= PROOF_M);
}

/** Trusts the proven run, and the doubted ones before it that lie on a way the vehicle could have taken. */
function settle(state: Vetting, proven: Run): Fix[] {
  const passed: Fix[] = [];
  for (const run of state.doubted) {
    const before = state.trusted;
    const [first, last, next] = [run[0], lastOf(run), proven[0]];
    const isOnTheWay =
      before !== null && haversineM(before, first) + haversineM(last, next) <= 1.2 * haversineM(before, next);
    const fits = (!before || isReachable(before, first)) && (isOnTheWay || isReachable(last, next));
    if (run === proven || fits) passed.push(...trust(state, run));
  }
  state.doubted = [];
  return passed;
}

/** The doubted run that the fix carries on; those after it were false. */
function runContinuedBy(state: Vetting, fix: Fix): Run | undefined {
  for (let index = state.doubted.length - 1; index >= 0; index--) {
    const run = state.doubted[index];
    if (run && followsOn(run.at(-2), lastOf(run), fix)) {
      state.doubted.length = index + 1;
      return run;
    }
  }
  return undefined;
}

/** A parked run can last minutes, so it keeps one fix in every few seconds, and its latest. */
function extend(run: Run, fix: Fix): void {
  const slotOf = ({ t }: Fix) => Math.floor((t - run[0].t) / STANDING_SAMPLE_MS);
  const [beforeLast, last] = [run.at(-2), lastOf(run)];
  if (beforeLast && !isDriving(last) && slotOf(last) === slotOf(beforeLast)) run.pop();
  run.push(fix);
}

function weigh(state: Vetting, fix: Fix): Fix[] {
  const latest = state.doubted.at(-1);
  const isReachableFromLatest = latest !== undefined && isReachable(lastOf(latest), fix);
  // Driving out and back is a dead-end street; only a standing phone's round trip is drift.
  const drivesOn = isReachableFromLatest && isDriving(fix) && isDriving(lastOf(latest));
  let run = drivesOn ? latest : runContinuedBy(state, fix);
  if (!run && state.trusted && followsOn(state.earlier, state.trusted, fix)) {
    state.doubted = [];
    trust(state, [state.trusted, fix]);
    return [fix];
  }
  // With fixes far apart in time, every step is a jump; a second one onward bears out the first.
  if (!run && isReachableFromLatest && latest.length === 1) {
    const before = state.doubted.at(-2)?.at(-1) ?? state.trusted;
    if (before && haversineM(before, fix) >= haversineM(latest[0], fix)) run = latest;
  }

  if (!run) {
    state.doubted.push([fix]);
    if (state.doubted.length <= MAX_RUNS) return [];
    if (!state.trusted || isReachable(state.trusted, fix))
      return settle(state, state.doubted[MAX_RUNS] ?? [fix]);
    state.doubted.splice(1, 1);
    return [];
  }
  extend(run, fix);
  return isProven(run, state.trusted) ? settle(state, run) : [];
}

/** The best guess at the doubted fixes, for when no more will come. */
export function finishVetting(state: Vetting): Fix[] {
  const { trusted, doubted } = state;
  const likeliest = trusted
    ? doubted.filter((run) => isReachable(trusted, run[0])).at(-1)
    : [...doubted].sort((one, other) => other.length - one.length)[0];
  state.doubted = likeliest ? doubted.slice(0, doubted.indexOf(likeliest) + 1) : [];
  return likeliest ? settle(state, likeliest) : [];
}

/** Takes the next fix in time, and returns the fixes that can now be trusted. */
export function vet(state: Vetting, fix: Fix, outages: readonly Outage[]): Fix[] {
  const { trusted, doubted } = state;
  const [first, last] = [doubted[0]?.[0], doubted.at(-1)?.at(-1)];
  // A place seen between two gaps can never travel on, yet the vehicle was there: a customer between two pickups.
  const isBetweenGaps =
    first &&
    last &&
    isGapBetween(last.t, fix.t, outages) &&
    (!trusted || isGapBetween(trusted.t, first.t, outages));
  return isBetweenGaps ? [...finishVetting(state), ...weigh(state, fix)] : weigh(state, fix);
}
