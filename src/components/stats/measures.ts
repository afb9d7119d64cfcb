// What a bar chart can plot, and how each is worded.
import { type EarnedTotals, type Rate, RATES } from "@/domain/earned/rates";
import { formatNumber, NO_VALUE } from "@/domain/numberFormat";
import { compactNumber, moneyTick } from "@/domain/stats/axis";
import type { Grid } from "@/domain/stats/efficiency";
import { inUnit, UNIT_NAMES } from "@/domain/units";
import type { Format } from "@/hooks/useFormat";
import { METRIC_TONES, type Tone } from "@/theme/tokens";

export interface Measure {
  name: string;
  tone: Tone;
  /** Of cents or metres; null where there is nothing to divide by. */
  text(value: number | null): string;
  /** The value in the unit that the axis shows. */
  plotted(value: number): number;
  tick(plotted: number, ticks: readonly number[]): string;
}

interface RateMeasure extends Measure {
  shortName: string;
  of(totals: EarnedTotals): number | null;
}

export const RATE_NAMES = Object.keys(RATES) as Rate[];

export const netMeasure = ({ money, currency }: Format): Measure => ({
  name: "Net",
  tone: METRIC_TONES.net,
  text: money,
  plotted: (cents) => cents / 100,
  tick: (value, ticks) => moneyTick(value, ticks, currency),
});

export function rateMeasures(format: Format): Record<Rate, RateMeasure> {
  const { distance, unit } = format;
  const { one, many } = UNIT_NAMES[unit];
  return {
    perHour: {
      ...netMeasure(format),
      name: "Net per hour",
      shortName: "Per hour",
      tone: METRIC_TONES.hours,
      of: RATES.perHour,
    },
    perDistance: {
      ...netMeasure(format),
      name: `Net per ${one}`,
      shortName: `Per ${unit}`,
      tone: METRIC_TONES.distance,
      of: (totals) => RATES.perDistance(totals, unit),
    },
    perMission: {
      name: `${many.charAt(0).toUpperCase()}${many.slice(1)} per mission`,
      shortName: "Per mission",
      tone: METRIC_TONES.missions,
      of: RATES.perMission,
      text: distance,
      plotted: (metres) => inUnit(metres, unit),
      tick: (value) => `${compactNumber(value)} ${unit}`,
    },
  };
}

export interface GridMeasure extends Pick<Measure, "name" | "tone" | "text"> {
  /** Short enough for a cell. */
  inCell(rate: number): string;
}

export const gridMeasures = ({ money }: Format): Record<Grid, GridMeasure> => ({
  pay: {
    name: "Net per hour",
    tone: METRIC_TONES.hours,
    text: money,
    inCell: (cents) =>
      compactNumber(Number(Math.round(cents / 100).toPrecision(Math.abs(cents) < 1e5 ? 3 : 2))),
  },
  stops: {
    name: "Stops per hour",
    tone: "teal",
    text: (rate) => (rate === null ? NO_VALUE : `${formatNumber(rate, 1)} stops`),
    inCell: (rate) => formatNumber(rate, rate < 10 ? 1 : 0),
  },
});
