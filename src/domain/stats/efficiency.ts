// The Plus figures of a period. A comparison is made only where the records can bear it.
import type { DayRange } from "../calendar";
import {
  costsOf,
  drivenOn,
  earnedCents,
  type EarningMission,
  type Earnings,
  incomeOf,
} from "../earned/model";
import { sumEarned } from "../earned/rates";
import { groupedBy } from "../lists";
import { perHour } from "../money";
import { ratio, sumOf } from "../numberFormat";
import { type GridMission, type HourCell, hourGrid } from "./hourGrid";
import { TIME_USE_NAMES, TIME_USES, type Timed, type TimeUse } from "./timeUse";

export interface WorkedMission extends EarningMission, GridMission, Timed {
  /** When each done stop was marked. */
  doneAt: number[];
  failedStops: number;
}

/** With this share of the income or more left out of a comparison, it names no best and no order. */
const TOO_MUCH_LEFT_OUT = 0.2;

export interface Basis {
  /** The share of the income that the comparison can't use. */
  leftOutShare: number;
  isSound: boolean;
}

function basisOf(missions: readonly EarningMission[], leftOutOf: (mission: EarningMission) => number): Basis {
  const share = ratio(sumOf(missions, leftOutOf), sumOf(missions, incomeOf));
  return { leftOutShare: share ?? 0, isSound: share !== null && share < TOO_MUCH_LEFT_OUT };
}

const rated = <Mission extends EarningMission>(missions: readonly Mission[]) =>
  missions.filter(({ awaitsPay }) => !awaitsPay);

export const finishedIn = ({ missions }: Earnings, range: DayRange): EarningMission[] =>
  drivenOn(range, missions).filter(({ isRunning }) => !isRunning);

/** On income that is linked to a mission or covers one client. */
export function clientsOf(missions: readonly EarningMission[]) {
  const tiedOnly = (mission: EarningMission) =>
    mission.untiedCents > 0 ? { ...mission, untiedCents: 0 } : mission;
  const untiedOf = ({ untiedCents }: EarningMission) => untiedCents;
  return {
    totals: new Map(
      [...groupedBy(missions, ({ clientId }) => clientId)].map(([id, own]) => [
        id,
        sumEarned(own.map(tiedOnly)),
      ]),
    ),
    untiedCents: sumOf(rated(missions), untiedOf),
    basis: basisOf(rated(missions), untiedOf),
  };
}

/** A weekly sum can't tell one hour from another. */
export const isPaidByTheLump = (mission: EarningMission): boolean =>
  incomeOf(mission) > 0 && mission.ownIncomeCents * 2 <= incomeOf(mission);

/** A mission on which no stop was logged says nothing about stops. */
const withStops = (missions: readonly WorkedMission[]) => missions.filter(({ doneAt }) => doneAt.length > 0);

export const GRIDS = {
  pay: (missions: readonly WorkedMission[]): HourCell[] =>
    hourGrid<WorkedMission>(
      rated(missions).filter((mission) => !isPaidByTheLump(mission)),
      { spread: earnedCents },
    ),
  stops: (missions: readonly WorkedMission[]): HourCell[] =>
    hourGrid(withStops(missions), { instants: ({ doneAt }) => doneAt }),
};

export type Grid = keyof typeof GRIDS;

export function hoursOf(missions: readonly WorkedMission[]) {
  const timed = rated(missions).filter(({ durationMs }) => durationMs > 0);
  return {
    pay: GRIDS.pay(missions),
    stops: GRIDS.stops(missions),
    basis: basisOf(timed, (mission) => (isPaidByTheLump(mission) ? incomeOf(mission) : 0)),
  };
}

const doneIn = (missions: readonly WorkedMission[]) => sumOf(missions, ({ doneAt }) => doneAt.length);

export function workOf(missions: readonly WorkedMission[]) {
  const paid = rated(withStops(missions));
  const timed = withStops(missions).filter(({ durationMs }) => durationMs > 0);
  const failed = sumOf(missions, ({ failedStops }) => failedStops);
  return {
    /** Costs are known before the pay is, so missions that await it count here. */
    costCents: sumOf(missions, costsOf),
    distanceM: sumOf(missions, ({ distanceM }) => distanceM),
    payPerStopCents: ratio(sumOf(paid, incomeOf), doneIn(paid)),
    stopsPerHour: perHour(
      doneIn(timed),
      sumOf(timed, ({ durationMs }) => durationMs),
    ),
    failedShare: ratio(failed, failed + doneIn(missions)),
    timeMs: Object.fromEntries(TIME_USE_NAMES.map((use) => [use, sumOf(missions, TIME_USES[use])])) as Record<
      TimeUse,
      number
    >,
  };
}
