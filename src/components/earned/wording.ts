import { formatDuration } from "@/domain/calendar";
import type { EarnedTotals } from "@/domain/earned/rates";
import { netCents } from "@/domain/money";
import { countOf } from "@/domain/numberFormat";
import type { Format } from "@/hooks/useFormat";
import type { Tone } from "@/theme/tokens";

export const awaitingText = (count: number): string =>
  `${countOf(count, "mission")} ${count === 1 ? "awaits" : "await"} pay`;

export const untimedText = (count: number): string =>
  `The hourly rate leaves out ${countOf(count, "mission")} without times`;

export const toneOfNet = (cents: number): Tone => (cents < 0 ? "danger" : cents > 0 ? "gain" : "soft");

/** What a rate was made from. */
export function earnedInWords(totals: EarnedTotals, { money, distance }: Format): string {
  const { missionCount, untimedCount, awaitingCount, durationMs, distanceM } = totals;
  const lines = [
    missionCount > 0 &&
      `${money(netCents(totals))} earned · ${countOf(missionCount, "mission")} · ${formatDuration(durationMs)} h · ${distance(distanceM)}`,
    untimedCount > 0 && untimedText(untimedCount),
    awaitingCount > 0 && awaitingText(awaitingCount),
  ];
  return lines.filter(Boolean).join("\n") || "No missions";
}
