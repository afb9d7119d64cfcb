// What a bar chart can plot, and how each is worded.
import { formatDuration } from "@/domain/calendar";
import { netCents, withCurrency } from "@/domain/money";
import { countOf } from "@/domain/numberFormat";
import { compactNumber } from "@/domain/stats/axis";
import { isEmpty, type Rate, RATES, type Totals } from "@/domain/stats/totals";
import { inUnit, UNIT_NAMES } from "@/domain/units";
import type { Format } from "@/hooks/useFormat";
import { METRIC_TONES, type Tone } from "@/theme/tokens";

export interface Measure {
  name: string;
  shortName: string;
  tone: Tone;
  /** In cents or metres; null where there is nothing to divide by. */
  of(totals: Totals): number | null;
  text(value: number | null): string;
  /** The value in the unit that the axis shows. */
  plotted(value: number): number;
  tick(plotted: number): string;
}

export const RATE_NAMES = Object.keys(RATES) as Rate[];

export function measuresFor({ money, distance, currency, unit }: Format): Record<Rate | "net", Measure> {
  const inMoney = {
    text: money,
    plotted: (cents: number) => cents / 100,
    tick: (value: number) => withCurrency(compactNumber(value), currency),
  };
  const { one, many } = UNIT_NAMES[unit];
  return {
    net: {
      ...inMoney,
      name: "Net",
      shortName: "Net",
      tone: METRIC_TONES.net,
      of: (totals) => (isEmpty(totals) ? null : netCents(totals)),
    },
    perHour: {
      ...inMoney,
      name: "Net per hour",
      shortName: "Per hour",
      tone: METRIC_TONES.hours,
      of: RATES.perHour,
    },
    perDistance: {
      ...inMoney,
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

export function totalsInWords(totals: Totals, { money, distance }: Format): string {
  const work = `${countOf(totals.missionCount, "mission")} · ${formatDuration(totals.durationMs)} h · ${distance(totals.distanceM)}`;
  return `${money(totals.incomeCents)} in · ${money(totals.expenseCents)} out\n${work}`;
}
