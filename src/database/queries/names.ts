import { sql, type SQL } from "drizzle-orm";
import type { AnySQLiteColumn } from "drizzle-orm/sqlite-core";
import { RuleError } from "@/domain/errors";
import { sameName } from "@/domain/fields";

interface Named {
  id: string;
  name: string;
}

export const alphabetically = (column: AnySQLiteColumn): SQL => sql`${column} collate nocase`;

export function checkNameIsFree(record: Named, others: readonly Named[], noun: string): void {
  if (others.some((other) => other.id !== record.id && sameName(other.name, record.name))) {
    throw new RuleError(`There is already a ${noun} named “${record.name}”.`, "name");
  }
}
