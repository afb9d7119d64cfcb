import { customType, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { ownedByMission } from "./missions";

// Drizzle's own blob column needs Node's Buffer.
const bytes = customType<{ data: Uint8Array }>({ dataType: () => "blob" });

/** A finished mission's route, packed. */
export const routes = sqliteTable("routes", {
  missionId: ownedByMission().primaryKey(),
  points: bytes().notNull(),
});

/** The open mission's route; see domain/route/chunks.ts. */
export const routeChunks = sqliteTable(
  "route_chunks",
  {
    missionId: ownedByMission(),
    lastFixAt: integer().notNull(),
    points: bytes().notNull(),
    trackerJson: text().notNull(),
    fixesJson: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.missionId, table.lastFixAt] })],
);
