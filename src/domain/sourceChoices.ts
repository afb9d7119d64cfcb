import { sameName } from "./fields";
import type { MoneyKind, Source } from "./records";

/** Offered until the driver has sources of their own; each is stored when first used. */
const SUGGESTED_SOURCES = {
  income: ["Deliveries", "Tips", "Bonus"],
  expense: ["Fuel", "Parking", "Tolls", "Maintenance"],
};

/** Once a driver has this many sources of a kind, the suggestions would only be in the way. */
const ENOUGH_SOURCES = 4;

export type SourceChoices = Record<MoneyKind, { names: string[]; preselected: string }>;

export function choicesOf(kind: MoneyKind, sources: readonly Source[], lastId: string | undefined) {
  const known = sources.filter((source) => source.kind === kind);
  const inUse = known.filter((source) => !source.archived);
  const suggested = SUGGESTED_SOURCES[kind].filter(
    (name) => !known.some((source) => sameName(source.name, name)),
  );
  const names = [
    ...inUse.map(({ name }) => name),
    ...suggested.slice(0, Math.max(0, ENOUGH_SOURCES - inUse.length)),
  ];
  return { names, preselected: inUse.find(({ id }) => id === lastId)?.name ?? names[0] ?? "" };
}
