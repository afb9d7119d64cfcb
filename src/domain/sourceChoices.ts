import { EXTRA_NAMES } from "./earned/sourceNames";
import { sameName } from "./names";
import type { MoneyKind, Source } from "./records";

/** Offered until the driver has sources of their own; each is stored when first used. */
const SUGGESTED_SOURCES = {
  income: ["Deliveries", "Tips", "Bonus"],
  expense: ["Fuel", "Parking", "Tolls", "Maintenance"],
};

/** Once a driver has this many sources of a kind, the suggestions would only be in the way. */
const ENOUGH_SOURCES = 4;

/** A stored source, or with no id a name that becomes one when it is saved. */
export interface SourceChoice {
  id: string | null;
  name: string;
}

export interface SourcesOfKind {
  options: SourceChoice[];
  preselected: SourceChoice;
  /** The likeliest that is not for tips or bonuses. */
  forPay: SourceChoice;
}

export type SourceChoices = Record<MoneyKind, SourcesOfKind>;

export const isForExtras = ({ name }: SourceChoice): boolean =>
  EXTRA_NAMES.some((tip) => sameName(tip, name));

export function choicesOf(
  kind: MoneyKind,
  sources: readonly Source[],
  likeliestIds: readonly (string | undefined)[],
): SourcesOfKind {
  const known = sources.filter((source) => source.kind === kind);
  const inUse = known.filter((source) => !source.archived).map(({ id, name }) => ({ id, name }));
  const suggested = SUGGESTED_SOURCES[kind]
    .filter((name) => !known.some((source) => sameName(source.name, name)))
    .slice(0, Math.max(0, ENOUGH_SOURCES - inUse.length));
  const options = [...inUse, ...suggested.map((name) => ({ id: null, name }))];
  const likeliest = [
    ...likeliestIds.flatMap((likely) => inUse.filter(({ id }) => id === likely)),
    ...options,
  ];
  const preselected = likeliest[0] ?? { id: null, name: "" };
  return { options, preselected, forPay: likeliest.find((source) => !isForExtras(source)) ?? preselected };
}
