// The part of the step from version 1 that needs the domain's rules. It runs after the SQL migrations.
import { eq } from "drizzle-orm";
import { soundsLikeRunningCost } from "@/domain/earned/sourceNames";
import { NAMED_LISTS } from "@/domain/names";
import { createNameMender, mendBlank, mendCurrency } from "@/domain/version1";
import type { Db } from "./connection";
import { refreshAllOdometers } from "./queries/odometer";
import { readSettings, updateSettings } from "./queries/settings";
import { clients, settings, sources, vehicles } from "./schema";

const NAMED_TABLES = { clients, vehicles, sources };
const REQUIRED_TEXTS = { stops: "label", activity_notes: "text" };

export async function finishFromVersion1(db: Db): Promise<void> {
  // Version 1 stored no settings until one was changed, and showed these wherever the phone was.
  await db.insert(settings).values({ id: 1, unit: "mi", currency: "$" }).onConflictDoNothing();
  await updateSettings(db, { currency: mendCurrency((await readSettings(db)).currency) });

  const mendName = createNameMender();
  for (const list of NAMED_LISTS) {
    const records = await db.select().from(NAMED_TABLES[list]);
    const renamed = records.map((record) => ({
      id: record.id,
      was: record.name,
      name: mendName(list, record),
    }));
    // From the last, since a mended name may be one that a later record still has.
    for (const { id, was, name } of renamed.reverse())
      if (name !== was) await db.rows(`update ${list} set name = ? where id = ?`, [name, id]);
  }
  for (const [table, column] of Object.entries(REQUIRED_TEXTS)) {
    for (const [id, text] of (await db.rows(`select id, ${column} from ${table}`)) as [string, string][]) {
      const mended = mendBlank(text);
      if (mended !== text) await db.rows(`update ${table} set ${column} = ? where id = ?`, [mended, id]);
    }
  }
  for (const { id, name } of await db.select().from(sources).where(eq(sources.kind, "expense")))
    if (soundsLikeRunningCost(name))
      await db.update(sources).set({ isRunningCost: true }).where(eq(sources.id, id));
  await refreshAllOdometers(db);
}
