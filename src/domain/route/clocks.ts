// Puts fixes on the mission's clock. A fix carries the receiver's time, which can be minutes or years from the
// phone's, and the phone's can be set back. The mission's clock is the phone's, except that it never runs backwards.
import { DAY_MS, MINUTE_MS } from "../calendar";
import type { Fix } from "./fix";

/** GPS counts weeks in ten bits, and some receivers guess the wrong era. */
const ERA_MS = 1024 * 7 * DAY_MS;
const AGREES_MS = { ahead: 5000, behind: 20_000 };
/** Late batches come in a rush; only another clock keeps the same distance for this long. */
const STEADY = { forMs: 10_000, withinMs: 3000 };
const USUAL_STEP_MS = 2000;
const LONGEST_SILENCE_MS = DAY_MS / 2;
const MAX_HELD_FIXES = 150;

export interface Batch {
  /** By the phone's clock. */
  receivedAt: number;
  fixes: Fix[];
}

export interface Clocks {
  /** The mission's clock minus the phone's. */
  setBackMs: number;
  /** The mission's clock minus the fixes'. */
  offsetMs: number;
  /** When the last batch came, and the time given to the newest fix. */
  heardAt: number;
  newestAt: number;
  /** The route up to here was timed by another offset, so nothing may be put into it. */
  closedUntil: number;
  /** The first of the fixes that have kept this same distance from the clock. */
  doubt: { t: number; lagMs: number } | null;
  /** Fixes that wait for the doubt to be settled, with their own times. */
  held: Fix[];
}

export function newClocks(): Clocks {
  return { setBackMs: 0, offsetMs: 0, heardAt: 0, newestAt: 0, closedUntil: 0, doubt: null, held: [] };
}

/** A clock that leaps forward by what it was set back has been put right, as after a restart with a flat battery. */
function setBackAt({ setBackMs, heardAt }: Clocks, now: number): number {
  const slackMs = setBackMs > LONGEST_SILENCE_MS ? Infinity : MINUTE_MS;
  const isPutRight =
    setBackMs > 2 * MINUTE_MS && now >= heardAt - AGREES_MS.ahead && now <= heardAt + slackMs;
  return isPutRight ? 0 : setBackMs;
}

/** The mission's time when the phone's clock reads `now`. */
export const missionTime = (clocks: Clocks, now: number): number =>
  Math.max(now + setBackAt(clocks, now), clocks.heardAt);

export interface ClockFaults {
  /** How far the phone's clock is now behind what the mission has seen of it. */
  setBackMs: number;
  /** How far it is ahead of the fixes. */
  aheadMs: number;
}

/** Hands over the held fixes that fall inside the mission so far. */
export function releaseHeld(clocks: Clocks, startAt: number): Fix[] {
  const { held, offsetMs } = clocks;
  const [from, to] = [Math.max(startAt, clocks.closedUntil + 1), clocks.heardAt + AGREES_MS.ahead];
  const fits = ({ t }: Fix) => t + offsetMs >= from && t + offsetMs <= to;
  clocks.held = held.filter((fix) => !fits(fix)).slice(-MAX_HELD_FIXES);
  const released = held.filter(fits).map((fix) => ({ ...fix, t: fix.t + offsetMs }));
  clocks.newestAt = released.reduce((newest, { t }) => Math.max(newest, t), clocks.newestAt);
  return released;
}

function hear(clocks: Clocks, receivedAt: number, fixCount: number, startAt: number): void {
  clocks.setBackMs = setBackAt(clocks, receivedAt);
  const lastAt = Math.max(clocks.heardAt, startAt);
  const backMs = lastAt - (receivedAt + clocks.setBackMs);
  if (backMs > AGREES_MS.ahead) {
    // No clock says how long this batch took, but its size does.
    clocks.setBackMs += backMs + Math.min(Math.max(1, fixCount) * USUAL_STEP_MS, MINUTE_MS);
    clocks.closedUntil = clocks.newestAt;
  }
  clocks.heardAt = missionTime(clocks, receivedAt);
}

/** Takes batches in the order of their arrival, and returns the fixes whose time on the mission is now known. */
export function timeFixes(clocks: Clocks, { receivedAt, fixes }: Batch, startAt: number): Fix[] {
  const dated = fixes.map((fix) => ({
    ...fix,
    t: fix.t + Math.round((receivedAt - fix.t) / ERA_MS) * ERA_MS,
  }));
  const newest = dated.reduce((t, fix) => Math.max(t, fix.t), -Infinity);
  hear(clocks, receivedAt, fixes.length, startAt);
  if (dated.length === 0) return [];

  const { doubt } = clocks;
  const lagMs = clocks.heardAt - (newest + clocks.offsetMs);
  const agrees = lagMs >= -AGREES_MS.ahead && lagMs <= AGREES_MS.behind;
  const isSteady = doubt !== null && Math.abs(lagMs - doubt.lagMs) <= STEADY.withinMs;
  const isOtherClock = !agrees && isSteady && newest - doubt.t >= STEADY.forMs;
  if (isOtherClock) {
    clocks.offsetMs += Math.min(lagMs, doubt.lagMs);
    clocks.closedUntil = clocks.newestAt;
  }
  if (agrees || isOtherClock) {
    clocks.held = clocks.held.concat(dated);
    const released = releaseHeld(clocks, startAt);
    clocks.doubt = null;
    clocks.held = [];
    return released;
  }

  // What was held under a doubt that has now lapsed was merely late.
  const late = isSteady ? [] : releaseHeld(clocks, startAt);
  if (!isSteady) clocks.doubt = { t: newest, lagMs };
  clocks.held = clocks.held.concat(dated);
  // Fixes that carry the route on can do no harm; those that would go into its past wait.
  return newest + clocks.offsetMs > clocks.newestAt ? late.concat(releaseHeld(clocks, startAt)) : late;
}
