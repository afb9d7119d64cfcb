import { sql } from "drizzle-orm";
import { check, foreignKey, index, integer, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";
import { MAX_AMOUNT_CENTS } from "@/domain/money";
import { MONEY_KINDS } from "@/domain/records";
import { flag, oneOf } from "./columns";
import { missions } from "./missions";

export const sources = sqliteTable(
  "sources",
  {
    id: text().primaryKey(),
    kind: text({ enum: MONEY_KINDS }).notNull(),
    name: text().notNull(),
    archived: flag(),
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
  },
  (table) => [
    // With the kind in the key, an expense can never be filed under an income source.
    foreignKey({ columns: [table.sourceId, table.kind], foreignColumns: [sources.id, sources.kind] }),
    index("transactions_by_date").on(table.date, table.createdAt),
    index("transactions_by_mission").on(table.missionId, table.kind, table.amountCents),
    index("transactions_by_entry").on(table.kind, table.createdAt),
    check(
      "amount_range",
      sql`${table.amountCents} > 0 and ${table.amountCents} <= ${sql.raw(String(MAX_AMOUNT_CENTS))}`,
    ),
  ],
);
