import { sql, type SQL } from "drizzle-orm";
import type { AnySQLiteColumn } from "drizzle-orm/sqlite-core";

export const alphabetically = (column: AnySQLiteColumn): SQL => sql`${column} collate nocase`;
