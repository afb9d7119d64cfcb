import { desc, eq } from "drizzle-orm";
import { sameName } from "@/domain/fields";
import type { MoneyKind, Source } from "@/domain/records";
import { choicesOf, type SourceChoices } from "@/domain/sourceChoices";
import type { Db } from "../connection";
import { sources, transactions } from "../schema";
import { alphabetically, checkNameIsFree } from "./names";

/** Archived sources are included, last. */
function list(db: Db): Promise<Source[]> {
  return db.select().from(sources).orderBy(sources.archived, alphabetically(sources.name));
}

/** What a money form offers, with the source that was used last preselected. */
async function choices(db: Db): Promise<SourceChoices> {
  const all = await list(db);
  async function ofKind(kind: MoneyKind) {
    const last = await db
      .select({ sourceId: transactions.sourceId })
      .from(transactions)
      .where(eq(transactions.kind, kind))
      .orderBy(desc(transactions.createdAt))
      .limit(1)
      .get();
    return choicesOf(kind, all, last?.sourceId);
  }
  return { income: await ofKind("income"), expense: await ofKind("expense") };
}

const listOfKind = (db: Db, kind: MoneyKind) => db.select().from(sources).where(eq(sources.kind, kind));

/** Creates or renames; a source never changes its kind. */
async function save(db: Db, source: Pick<Source, "id" | "kind" | "name">): Promise<void> {
  checkNameIsFree(source, await listOfKind(db, source.kind), "source");
  await db
    .insert(sources)
    .values(source)
    .onConflictDoUpdate({ target: sources.id, set: { name: source.name } });
}

async function setArchived(db: Db, id: string, archived: boolean): Promise<void> {
  await db.update(sources).set({ archived }).where(eq(sources.id, id));
}

/** The id of the source with that name, which is created as `candidate` if there is none. */
export async function findOrCreateSource(
  db: Db,
  candidate: Pick<Source, "id" | "kind" | "name">,
): Promise<string> {
  const known = (await listOfKind(db, candidate.kind)).find(({ name }) => sameName(name, candidate.name));
  if (!known) await db.insert(sources).values(candidate);
  return known?.id ?? candidate.id;
}

export const sourceQueries = { reads: { list, choices }, writes: { save, setArchived } };
