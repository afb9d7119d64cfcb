// No two clients, vehicles or sources of a kind share a name: they would look like one entry in a picker.
import { RuleError } from "./errors";
import { cleanText } from "./fields";

interface Named {
  id: string;
  name: string;
}

export const nameKey = (name: string) => cleanText(name).normalize().toLowerCase();

export const sameName = (one: string, other: string): boolean => nameKey(one) === nameKey(other);

export const nameIsTaken = (noun: string, name: string): RuleError =>
  new RuleError(`There is already a ${noun} named “${name}”.`, "name");

export function checkNameIsFree(record: Named, others: readonly Named[], noun: string): void {
  if (others.some((other) => other.id !== record.id && sameName(other.name, record.name)))
    throw nameIsTaken(noun, record.name);
}

/** The archived or deleted record that a new one of the same name stands for. */
export function namesakeToBringBack<Known extends Named>(
  record: Named,
  known: readonly Known[],
  isAway: (record: Known) => boolean,
): Known | undefined {
  if (known.some(({ id }) => id === record.id)) return undefined;
  const namesakes = known.filter(({ name }) => sameName(name, record.name));
  return namesakes.every(isAway) ? namesakes.at(-1) : undefined;
}

export const NAMED_LISTS = ["clients", "vehicles", "sources"] as const;
export type NamedList = (typeof NAMED_LISTS)[number];

/** For records that come one at a time: takes the name if it is free. A deleted client holds none. */
export function createNameRegister() {
  const taken = new Set<string>();
  return (list: NamedList, record: { name: string; kind?: unknown; deleted?: unknown }): boolean => {
    const key = `${list === "sources" ? String(record.kind) : list} ${nameKey(record.name)}`;
    if (record.deleted) return true;
    if (taken.has(key)) return false;
    taken.add(key);
    return true;
  };
}
