// What happens while the vehicle is parked, and whether that makes it a stop rather than a red light.
import { driftM, type Fix, type FoundStop } from "./fix";
import { haversineM } from "./geometry";

const WALKING_MPS = 0.5;
const SHORTEST_STEP_M = 3;
const WITH_A_WALK = { ms: 20_000, metres: 5 };
const LONGER_THAN_A_RED_LIGHT_MS = 75_000;
const BESIDE_M = 8;
const NEXT_DOOR_M = 15;
/** A vehicle that leaves from this far away has been queueing. */
const CREPT_M = 80;

/** A moment of a stay, with how far the phone had been carried by then. */
interface Mark {
  fix: Fix;
  carriedM: number;
}

export interface Stay {
  /** Where and when the vehicle came to rest. */
  place: Fix;
  /** False where recording began with it already there. */
  hasArrived: boolean;
  last: Fix;
  farthestM: number;
  /** The latest step that was more than noise. */
  step: Mark;
  /** When the phone was last beside the parking place. */
  beside: Mark;
  /** Whether the phone has given a speed, which tells walking from drift better than positions do. */
  knowsSpeed: boolean;
}

export function stayAt(place: Fix, hasArrived: boolean): Stay {
  const start = { fix: place, carriedM: 0 };
  return { place, hasArrived, last: place, farthestM: 0, step: start, beside: start, knowsSpeed: false };
}

export function noteFix(stay: Stay, fix: Fix): void {
  const { step } = stay;
  const [stepM, awayM] = [haversineM(step.fix, fix), haversineM(stay.place, fix)];
  stay.knowsSpeed ||= Boolean(fix.speedMps);
  const isWalking = !stay.knowsSpeed || (fix.speedMps ?? Infinity) >= WALKING_MPS;
  // Where speed vouches for the step, only the scatter of single fixes must be outdone.
  const noiseM = stay.knowsSpeed ? fix.accuracyM / 3 : driftM(fix) - driftM({ ...fix, accuracyM: 10 });
  if (stepM >= Math.max(SHORTEST_STEP_M, noiseM))
    stay.step = { fix, carriedM: step.carriedM + (isWalking ? stepM : 0) };
  if (awayM <= BESIDE_M) stay.beside = { fix, carriedM: stay.step.carriedM };
  stay.farthestM = Math.max(stay.farthestM, awayM);
  stay.last = fix;
}

/** A walk leads out and back, whereas a queue only moves on. */
function hasWalk(from: Mark, to: Mark): boolean {
  const onwardM = haversineM(from.fix, to.fix);
  const outAndBackM = to.carriedM - from.carriedM - onwardM;
  // A long queue's bends add up too.
  const neededM = onwardM < CREPT_M ? WITH_A_WALK.metres : onwardM / 2;
  return to.fix.t - from.fix.t >= WITH_A_WALK.ms && outAndBackM >= neededM;
}

function stopAt({ lat, lng }: Fix, from: Mark, to: Mark): FoundStop {
  return { startAt: from.fix.t, endAt: to.fix.t, lat, lng };
}

/** The stops that the stay holds: none, one, or two at neighbouring doors. */
export function stopsOf(stay: Stay, hasLeft: boolean): FoundStop[] {
  const { place, last, beside } = stay;
  const start = { fix: place, carriedM: 0 };
  const end = { fix: last, carriedM: stay.step.carriedM };
  // A roll to the next house is as slow as a walk, but shows in that the vehicle leaves from there.
  const hasRolledOn = hasLeft && haversineM(place, last) >= Math.max(NEXT_DOOR_M, driftM(last));
  if (hasRolledOn && hasWalk(start, beside) && hasWalk(beside, end))
    return [stopAt(place, start, beside), stopAt(last, beside, end)];
  const hasCrept = hasRolledOn && haversineM(place, last) >= CREPT_M && !hasWalk(beside, end);
  const left = hasCrept ? beside : end;
  const isLong = stay.hasArrived && hasLeft && left.fix.t - place.t >= LONGER_THAN_A_RED_LIGHT_MS;
  return isLong || hasWalk(start, left) ? [stopAt(place, start, left)] : [];
}
