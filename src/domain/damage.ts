// What a damaged database has lost, in the driver's words.
import { type DayRange, formatDay } from "./calendar";
import { countOf } from "./numberFormat";

export interface Loss {
  table: string;
  /** Null where even their number can't be read. */
  count: number | null;
  days?: DayRange;
}

/** One record of each table whose name doesn't say it. */
const NOUNS: Record<string, string> = {
  activity_notes: "note",
  outages: "route gap",
  route_chunks: "route piece",
  waiting_batches: "route piece",
};

function lossText({ table, count, days }: Loss): string {
  if (table === "settings") return "the settings";
  const noun = NOUNS[table] ?? table.replaceAll("_", " ").replace(/s$/, "");
  const parts = table === "missions" ? " with their stops, notes and routes" : "";
  const when =
    days && [...new Set([days.from, days.to])].map((day) => formatDay(day, "MMM d, yyyy")).join(" to ");
  return `${count === null ? `some ${noun}s` : countOf(count, noun)}${when ? ` (${when})` : ""}${parts}`;
}

export function salvageReport(all: readonly Loss[]): string {
  // No backup holds the recorder's clocks.
  const losses = all.filter(({ table }) => table !== "route_clocks");
  const held =
    losses.length === 0
      ? "The file holds every record all the same."
      : `The file holds all but these, which couldn't be read: ${losses.map(lossText).join("; ")}.`;
  return `This phone's records are damaged. ${held} Import it, or an earlier backup, to mend them.`;
}
