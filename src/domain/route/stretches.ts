// Tells the vehicle's movement from standing, drift and walks to the door. It judges whole stretches, not fixes:
// one is driven if it somewhere outpaces a courier on foot and gets away. Between two, the vehicle is parked.
import { driftM, type Fix, type FoundStop } from "./fix";
import { haversineM } from "./geometry";
import { noteFix, type Stay, stayAt, stopsOf } from "./stays";

/** In m/s. A stretch lasts while it is `fast`, must reach `peak`, and takes in a few `rolling` seconds at each end. */
const PACES = {
  vehicle: { rolling: 0.8, fast: 2.2, peak: 2.7 },
  foot: { rolling: 0.6, fast: 0.6, peak: 0.9 },
};
const ROLLING_MS = { before: 9000, after: 11_000 };
/** How far a stretch must get: with its peak, without it, and across a gap, where a walk can't be told from it. */
const AWAY_M = { peaked: 16, crawling: 100, unseen: 150 };
/** Over less time than this, a change of position is mostly noise. */
const SPEED_BASE_MS = 4000;
const MAX_UNDECIDED_FIXES = 90;
const TRAIL = { fromM: 40, everyMs: 15_000, maxFixes: 40 };

/** A fix of the vehicle. While it is parked, the position is the parking place's. */
export interface Judged extends Fix {
  isMoving: boolean;
}

export interface Stretches {
  /** The last few seconds, to work out a speed from. */
  recent: Fix[];
  fastAt: number;
  /** Some phones report a speed of 0 for "unknown". One that has given any other means it. */
  knowsSpeed: boolean;
  /** Null while the vehicle moves. */
  stay: Stay | null;
  /** Slow fixes away from the parking place: a walk if they lead back to it, a creeping queue if not. */
  trail: Fix[];
  /** The stretch that is not yet known to be driven. */
  undecided: Fix[];
  hasPeaked: boolean;
}

export interface Judgement {
  fixes: Judged[];
  foundStops?: FoundStop[];
}

export function newStretches(): Stretches {
  return { recent: [], fastAt: 0, knowsSpeed: false, stay: null, trail: [], undecided: [], hasPeaked: false };
}

const moving = (fix: Fix): Judged => ({ ...fix, isMoving: true });
const parkedAt = (place: Fix, { t }: Fix): Judged => ({ ...place, t, speedMps: 0, isMoving: false });

/** The reported speed, unless there is none or the positions belie it. */
function speedAt({ recent, knowsSpeed, stay }: Stretches, fix: Fix): number {
  while (recent[1] && fix.t - recent[1].t >= SPEED_BASE_MS) recent.shift();
  const [base = fix] = recent;
  const seconds = Math.max(SPEED_BASE_MS, fix.t - base.t) / 1000;
  const isReported = knowsSpeed && fix.speedMps !== null;
  // A reflection moves a standing phone, but not far.
  if (isReported && stay && haversineM(stay.place, fix) < AWAY_M.crawling) return fix.speedMps ?? 0;
  const noiseM = isReported ? base.accuracyM + fix.accuracyM : Math.max(0, fix.accuracyM - 10) / 2;
  return Math.max(fix.speedMps ?? 0, (haversineM(base, fix) - noiseM) / seconds);
}

/** Takes fixes at which the vehicle did not drive, and returns those that are known to leave it parked. */
function stand({ trail }: Stretches, stay: Stay, fixes: readonly Fix[]): Judged[] {
  const settled: Fix[] = [];
  for (const fix of fixes) {
    noteFix(stay, fix);
    if (haversineM(stay.place, fix) < TRAIL.fromM + fix.accuracyM) settled.push(...trail.splice(0), fix);
    else {
      if (fix.t - (trail.at(-2)?.t ?? 0) <= TRAIL.everyMs) trail.pop();
      trail.push(fix);
      settled.push(...trail.splice(0, trail.length - TRAIL.maxFixes));
    }
  }
  return settled.map((fix) => parkedAt(stay.place, fix));
}

/** The vehicle drives off from where the trail ends, so it crept there, unless the trail overshoots as a walk does. */
function creep(stay: Stay, trail: readonly Fix[]): Judged[] {
  let at = stay.place;
  const end = trail.at(-1) ?? at;
  const isOneWay = stay.farthestM <= haversineM(at, end) + TRAIL.fromM / 2;
  return trail.map((fix) => {
    const hasGained = haversineM(fix, end) <= haversineM(at, end) - fix.accuracyM;
    return isOneWay && hasGained ? moving((at = fix)) : parkedAt(at, fix);
  });
}

function hasGotAway({ undecided, hasPeaked }: Stretches, stay: Stay, fix: Fix): boolean {
  // From the parking place too: a run back to the van is no drive.
  const awayM = Math.min(haversineM(stay.last, fix), haversineM(stay.place, fix));
  const noiseM = Math.max(driftM(undecided[0] ?? fix), driftM(fix));
  return awayM >= Math.max(hasPeaked ? AWAY_M.peaked : AWAY_M.crawling, noiseM);
}

function hasMovedUnseen(stay: Stay, previous: Fix, fix: Fix, isOnFoot: boolean): boolean {
  const neededM = (isOnFoot ? AWAY_M.peaked : AWAY_M.unseen) + fix.accuracyM;
  return haversineM(previous, fix) >= AWAY_M.peaked && haversineM(stay.place, fix) >= neededM;
}

function driveOff(state: Stretches, stay: Stay, nextStay: Stay | null): Judgement {
  const fixes = [...creep(stay, state.trail.splice(0)), ...state.undecided.splice(0).map(moving)];
  state.hasPeaked = false;
  state.stay = nextStay;
  return { fixes, foundStops: stopsOf(stay, true) };
}

/** Takes the next trusted fix. `isAfterGap` says that the vehicle may have gone anywhere unseen. */
export function judge(state: Stretches, fix: Fix, isOnFoot: boolean, isAfterGap: boolean): Judgement {
  const pace = PACES[isOnFoot ? "foot" : "vehicle"];
  const { stay, undecided } = state;
  const previous = state.recent.at(-1);
  state.knowsSpeed ||= Boolean(fix.speedMps);
  const speedMps = speedAt(state, fix);
  const [isRolling, isFast] = [speedMps >= pace.rolling, speedMps >= pace.fast];
  state.recent.push(fix);
  if (isFast) state.fastAt = fix.t;

  if (!stay || !previous) {
    const isSeen = previous !== undefined && !isAfterGap;
    if (!isSeen || !isRolling || fix.t - state.fastAt > ROLLING_MS.after) state.stay = stayAt(fix, isSeen);
    return { fixes: [moving(fix)] };
  }

  undecided.push(fix);
  state.hasPeaked ||= speedMps >= pace.peak;
  if (isAfterGap && hasMovedUnseen(stay, previous, fix, isOnFoot))
    return driveOff(state, stay, stayAt(fix, false));
  if (isFast && !isAfterGap && hasGotAway(state, stay, fix)) return driveOff(state, stay, null);

  const mayYetDrive = isRolling && !isAfterGap && undecided.length < MAX_UNDECIDED_FIXES;
  const keptFrom = !mayYetDrive ? Infinity : isFast ? -Infinity : fix.t - ROLLING_MS.before;
  const stood = undecided.splice(0, undecided.filter(({ t }) => t <= keptFrom).length);
  if (stood.length > 0) state.hasPeaked = false;
  return { fixes: stand(state, stay, stood) };
}

/** For when no more fixes will come: what is still undecided was not driven. */
export function finishJudging(state: Stretches): Judgement {
  const { stay } = state;
  if (!stay) return { fixes: [] };
  const settled = stand(state, stay, state.undecided);
  const fixes = [...settled, ...state.trail.map((fix) => parkedAt(stay.place, fix))];
  return { fixes, foundStops: stopsOf(stay, false) };
}
