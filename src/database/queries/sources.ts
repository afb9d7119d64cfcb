import { eq } from "drizzle-orm";
import { soundsLikeRunningCost } from "@/domain/earned/sourceNames";
import { checkNameIsFree, namesakeToBringBack, sameName } from "@/domain/names";
import { checked, RULES } from "@/domain/recordRules";
import type { MoneyKind, Source } from "@/domain/records";
import { choicesOf, type SourceChoice, type SourceChoices } from "@/domain/sourceChoices";
import { selectRows } from "../bulkRows";
import type { Db } from "../connection";
import { sources, transactions } from "../schema";
import { BY_NAME } from "./clauses";

/** Archived sources are included, last. */
function list(db: Db): Promise<Source[]> {
  return selectRows(db, sources, `order by archived, ${BY_NAME}`);
}

const USUAL_SOURCES = `select source_id from
    (select id from missions where client_id = ? order by day desc limit 10) as latest
  cross join transactions on mission_id = latest.id and +kind = 'income'
  group by source_id order by count(*) desc, sum(amount_cents) desc`;

/** The sources that have paid for most of the client's latest missions, then the one of its name. */
async function usualSourceIds(db: Db, clientId: string, all: readonly Source[]): Promise<string[]> {
  const usualIds = (await db.rows(USUAL_SOURCES, [clientId])).map(([id]) => String(id));
  const [[clientName] = []] = await db.rows("select name from clients where id = ?", [clientId]);
  return [...usualIds, ...all.filter(({ name }) => sameName(name, String(clientName))).map(({ id }) => id)];
}

/** What a money form offers. It preselects the source that was used last or, for a client's income, its usual one. */
async function choices(db: Db, clientId?: string): Promise<SourceChoices> {
  const all = await list(db);
  async function ofKind(kind: MoneyKind) {
    const [last] = await selectRows(db, transactions, "where kind = ? order by created_at desc limit 1", [
      kind,
    ]);
    const usualIds = kind === "income" && clientId ? await usualSourceIds(db, clientId, all) : [];
    return choicesOf(kind, all, [...usualIds, last?.sourceId]);
  }
  return { income: await ofKind("income"), expense: await ofKind("expense") };
}

const listOfKind = (db: Db, kind: MoneyKind) => db.select().from(sources).where(eq(sources.kind, kind));

/** Returns its id: a new source with an archived one's name brings that one back. It never changes its kind. */
async function save(db: Db, input: Omit<Source, "isRunningCost"> & Partial<Source>): Promise<string> {
  const source = checked(RULES.source, input);
  const known = await listOfKind(db, source.kind);
  const back = namesakeToBringBack(source, known, ({ archived }) => archived);
  const { kind, ...saved } = back ? { ...back, archived: false } : source;
  checkNameIsFree(saved, known, "source");
  await db
    .insert(sources)
    .values({ isRunningCost: kind === "expense" && soundsLikeRunningCost(saved.name), ...saved, kind })
    .onConflictDoUpdate({ target: sources.id, set: saved });
  return saved.id;
}

/** The id of the chosen source. A name without one finds its source, or becomes one with `newId`. */
export async function resolveSource(
  db: Db,
  kind: MoneyKind,
  chosen: SourceChoice,
  newId: string,
): Promise<string> {
  if (chosen.id !== null) return chosen.id;
  const inUse = (await listOfKind(db, kind)).find(
    ({ name, archived }) => !archived && sameName(name, chosen.name),
  );
  return inUse?.id ?? save(db, { id: newId, kind, name: chosen.name, archived: false });
}

export const sourceQueries = { reads: { list, choices }, writes: { save } };
