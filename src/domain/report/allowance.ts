// The mileage allowance at the driver's own dated rates. The app knows no country's.
import type { Day, DayRange } from "../calendar";
import { formatRate } from "../clientRates";
import type { Doubt } from "../doubts";
import { RuleError } from "../errors";
import { sumOf } from "../numberFormat";
import type { MileageRate, MissionSummary, Settings, VehicleKind } from "../records";
import { inUnit, METRES_PER } from "../units";
import { yearHolding } from "./period";

export type Drive = Pick<MissionSummary, "day" | "distanceM" | "vehicleKind">;

export const FIRST_REPORT_SETTINGS = {
  yearStart: "01-01",
  reportName: null,
  mileageRates: [],
} satisfies Partial<Settings>;

export interface AllowanceLine {
  rate: MileageRate;
  isLower: boolean;
  rateMills: number;
  /** In the rate's unit, to the tenth that is shown, so that the line can be checked by hand. */
  distance: number;
  cents: number;
}

export interface Allowance {
  lines: AllowanceLine[];
  /** Driven before the first rate's day, or in a kind of vehicle that has none. */
  unratedM: number;
  totalCents: number;
}

const MAX_RATES = 200;

export function ratesFault(rates: readonly MileageRate[]): RuleError | undefined {
  if (rates.length > MAX_RATES) return new RuleError(`There can be at most ${MAX_RATES} mileage rates.`);
  if (new Set(rates.map(({ from, vehicleKind }) => from + vehicleKind)).size < rates.length)
    return new RuleError("Another mileage rate begins on that day.", "from");
  for (const { lowerMills, lowerAfter } of rates) {
    if (lowerMills === null && lowerAfter !== null)
      return new RuleError("Enter the lower rate, or clear its distance.", "lowerMills");
    if (lowerMills !== null && lowerAfter === null)
      return new RuleError("Enter the yearly distance past which the lower rate applies.", "lowerAfter");
  }
}

export const newestFirst = (rates: readonly MileageRate[]): MileageRate[] =>
  [...rates].sort((one, other) => Date.parse(other.from) - Date.parse(one.from));

/** A rate seldom moves this far in one step, but 75 for 0.75 is soon typed. */
const LIKELY_FACTOR = 3;

export function doubtAboutRate(rate: MileageRate, stored: readonly MileageRate[]): Doubt | null {
  const { rateMills, lowerMills } = rate;
  const title = "Is the rate right?";
  if (lowerMills !== null && lowerMills >= rateMills)
    return {
      title,
      message: `The lower rate, ${formatRate(lowerMills)}, is not below ${formatRate(rateMills)}.`,
    };
  const [latest] = newestFirst(stored.filter(({ vehicleKind }) => vehicleKind === rate.vehicleKind));
  if (!latest || Math.max(rateMills / latest.rateMills, latest.rateMills / rateMills) <= LIKELY_FACTOR)
    return null;
  return {
    title,
    message: `${formatRate(rateMills)} is far from your latest rate, ${formatRate(latest.rateMills)}.`,
  };
}

function lineOf(rate: MileageRate, isLower: boolean, metres: number): AllowanceLine {
  const rateMills = (isLower ? rate.lowerMills : null) ?? rate.rateMills;
  const tenths = Math.round(inUnit(metres, rate.unit) * 10);
  return { rate, isLower, rateMills, distance: tenths / 10, cents: Math.round((tenths * rateMills) / 100) };
}

/** The days whose distance decides when the range reaches a lower rate. */
export const countedDays = ({ from, to }: DayRange, yearStart: string): DayRange => ({
  from: yearHolding(from, yearStart).from,
  to,
});

/**
 * `drives` are all of the counted days, in order. Each adds to its year's distance for its kind of vehicle,
 * and those that are claimed make the lines.
 */
export function allowanceFor<Driven extends Drive>(
  drives: readonly Driven[],
  isClaimed: (drive: Driven) => boolean,
  { mileageRates, yearStart }: Pick<Settings, "mileageRates" | "yearStart">,
): Allowance {
  const rates = newestFirst(mileageRates);
  const soFarM = new Map<`${Day} ${VehicleKind}`, number>();
  const claimed = new Map<MileageRate, { fullM: number; lowerM: number }>();
  let unratedM = 0;
  for (const drive of drives) {
    const { day, distanceM, vehicleKind } = drive;
    const year = `${yearHolding(day, yearStart).from} ${vehicleKind}` as const;
    const beforeM = soFarM.get(year) ?? 0;
    soFarM.set(year, beforeM + distanceM);
    if (!isClaimed(drive)) continue;
    const rate = rates.find((each) => each.vehicleKind === vehicleKind && each.from <= day);
    if (!rate) {
      unratedM += distanceM;
      continue;
    }
    const fullM = Math.max(
      0,
      Math.min(distanceM, (rate.lowerAfter ?? Infinity) * METRES_PER[rate.unit] - beforeM),
    );
    const sum = claimed.get(rate) ?? { fullM: 0, lowerM: 0 };
    claimed.set(rate, { fullM: sum.fullM + fullM, lowerM: sum.lowerM + distanceM - fullM });
  }
  const lines = [...claimed]
    .flatMap(([rate, { fullM, lowerM }]) => [lineOf(rate, false, fullM), lineOf(rate, true, lowerM)])
    .filter(({ distance }) => distance > 0);
  return { lines, unratedM, totalCents: sumOf(lines, ({ cents }) => cents) };
}
