import { sameName } from "@/domain/fields";
import { SUGGESTED_SOURCES } from "@/domain/money";
import type { MoneyKind, Source } from "@/domain/records";
import { useRead } from "./records";

/** Once a driver has this many sources of a kind, the suggestions would only be in the way. */
const ENOUGH_SOURCES = 4;

export type SourceChoices = Record<MoneyKind, { names: string[]; preselected: string }>;

function choicesOf(kind: MoneyKind, sources: readonly Source[], lastId: string | null) {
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

export function useSourceChoices(): SourceChoices | undefined {
  return useRead(["sourceChoices"], async ({ sources, transactions }) => {
    const all = await sources.list();
    return {
      income: choicesOf("income", all, await transactions.lastSourceId("income")),
      expense: choicesOf("expense", all, await transactions.lastSourceId("expense")),
    };
  });
}
