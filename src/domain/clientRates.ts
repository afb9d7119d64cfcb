import { formatDuration, HOUR_MS, MINUTE_MS } from "./calendar";
import { countOf, editableNumber, formatNumber, sumOf } from "./numberFormat";
import type { ClientRates, ClientTerms } from "./records";
import { formatDistance, inUnit, METRES_PER, type Unit } from "./units";

export const USUAL_TERMS: ClientTerms = {
  payTiming: "byRecords",
  perStopMills: null,
  perHourMills: null,
  perDistanceMills: null,
  rateUnit: "mi",
};

export const hasRates = ({ perStopMills, perHourMills, perDistanceMills }: Partial<ClientRates>): boolean =>
  typeof (perStopMills ?? perHourMills ?? perDistanceMills) === "number";

export interface RatedWork {
  doneStops: number;
  durationMs: number;
  distanceM: number;
}

const minutesOf = ({ durationMs }: Pick<RatedWork, "durationMs">) => Math.round(durationMs / MINUTE_MS);
const tenthsOf = ({ distanceM }: Pick<RatedWork, "distanceM">, unit: Unit) =>
  Math.round(inUnit(distanceM, unit) * 10);

export interface Charge {
  per: "stop" | "hour" | "distance";
  /** Stops, hours, or distance in the rate's unit. */
  quantity: number;
  rateMills: number;
  cents: number;
}

/** To the minute and the tenth, as a statement shows it. */
export const asShown = <Work extends Omit<RatedWork, "doneStops">>(work: Work, unit: Unit): Work => ({
  ...work,
  durationMs: minutesOf(work) * MINUTE_MS,
  distanceM: (tenthsOf(work, unit) / 10) * METRES_PER[unit],
});

/** What the work comes to at a client's rates. Time and distance count as they are shown, so each line can be checked. */
export function chargesAt(rates: ClientRates, work: RatedWork): { lines: Charge[]; totalCents: number } {
  // Whole steps, since 0.1 × a rate has a float tail that could tip a half cent.
  const line = (per: Charge["per"], rateMills: number | null, steps: number, stepsInOne: number): Charge[] =>
    rateMills === null
      ? []
      : [
          {
            per,
            rateMills,
            quantity: steps / stepsInOne,
            cents: Math.round((steps * rateMills) / (stepsInOne * 10)),
          },
        ];
  const lines = [
    ...line("stop", rates.perStopMills, work.doneStops, 1),
    ...line("hour", rates.perHourMills, minutesOf(work), 60),
    ...line("distance", rates.perDistanceMills, tenthsOf(work, rates.rateUnit), 10),
  ];
  return { lines, totalCents: sumOf(lines, ({ cents }) => cents) };
}

const decimalsOfRate = (mills: number) => (mills % 10 === 0 ? 2 : 3);

/** "0.95", "0.725" */
export const formatRate = (mills: number): string => formatNumber(mills / 1000, decimalsOfRate(mills));

export const editableRate = (mills: number | null): string =>
  mills === null ? "" : editableNumber(mills / 1000, decimalsOfRate(mills));

/** "98 stops × 0.95 = 93.10" */
export function chargeText({ per, quantity, rateMills, cents }: Charge, rateUnit: Unit): string {
  const measure = {
    stop: countOf(quantity, "stop"),
    hour: `${formatDuration(quantity * HOUR_MS)} h`,
    distance: formatDistance(quantity * METRES_PER[rateUnit], rateUnit),
  };
  return `${measure[per]} × ${formatRate(rateMills)} = ${formatNumber(cents / 100, 2)}`;
}
