import { sql } from "drizzle-orm";
import { check, foreignKey, index, integer, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";
import { MAX_AMOUNT_CENTS } from "@/domain/money";
import { MONEY_KINDS, REPEATS } from "@/domain/records";
import { flag, oneOf } from "./columns";
import { missions } from "./missions";
import { clients } from "./setup";

export const sources = sqliteTable(
  "sources",
  {
    id: text().primaryKey(),
    kind: text({ enum: MONEY_KINDS }).notNull(),
    name: text().notNull(),
    archived: flag(),
    isRunningCost: flag(),
  },
  (table) => [
    uniqueIndex("sources_by_id_and_kind").on(table.id, table.kind),
    uniqueIndex("sources_by_name").on(table.kind, table.name),
    check("source_kind", oneOf(table.kind, MONEY_KINDS)),
  ],
);

export const transactions = sqliteTable(
  "transactions",
  {
    id: text().primaryKey(),
    kind: text({ enum: MONEY_KINDS }).notNull(),
    amountCents: integer().notNull(),
    date: text().notNull(),
    sourceId: text().notNull(),
    missionId: text().references(() => missions.id, { onDelete: "set null" }),
    note: text(),
    createdAt: integer().notNull(),
    coversFrom: text(),
    coversTo: text(),
    coversClientId: text().references(() => clients.id),
  },
  (table) => [
    // With the kind in the key, an expense can never be filed under an income source.
    foreignKey({ columns: [table.sourceId, table.kind], foreignColumns: [sources.id, sources.kind] }),
    index("transactions_by_date").on(table.date, table.createdAt),
    index("transactions_by_mission").on(table.missionId, table.kind, table.amountCents, table.sourceId),
    index("transactions_by_cover")
      .on(table.coversTo)
      .where(sql`covers_to is not null`),
    index("payouts_by_client")
      .on(table.coversClientId, table.coversTo, table.amountCents)
      .where(sql`covers_to is not null and kind = 'income'`),
    index("transactions_by_entry").on(table.kind, table.createdAt),
    check(
      "amount_range",
      sql`${table.amountCents} > 0 and ${table.amountCents} <= ${sql.raw(String(MAX_AMOUNT_CENTS))}`,
    ),
  ],
);

export const bills = sqliteTable("bills", {
  id: text().primaryKey(),
  sourceId: text()
    .notNull()
    .references(() => sources.id),
  amountCents: integer().notNull(),
  note: text(),
  repeats: text({ enum: REPEATS }).notNull(),
  firstDay: text().notNull(),
  dueDay: text().notNull(),
});
