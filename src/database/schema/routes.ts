import { customType, index, integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { OUTAGE_CAUSES } from "@/domain/route/gaps";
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

/** How the open mission's clocks stand to each other; see domain/route/clocks.ts. */
export const routeClocks = sqliteTable("route_clocks", {
  missionId: ownedByMission().primaryKey(),
  clocksJson: text().notNull(),
});

/** Batches that came with no screen, in order, until they are taken into the open mission's route. */
export const waitingBatches = sqliteTable("waiting_batches", {
  missionId: ownedByMission(),
  receivedAt: integer().notNull(),
  fixesJson: text().notNull(),
});

export const foundStops = sqliteTable(
  "found_stops",
  {
    missionId: ownedByMission(),
    startAt: integer().notNull(),
    endAt: integer().notNull(),
    lat: real().notNull(),
    lng: real().notNull(),
  },
  (table) => [index("found_stops_in_order").on(table.missionId, table.startAt)],
);

export const outages = sqliteTable(
  "outages",
  {
    missionId: ownedByMission(),
    startAt: integer().notNull(),
    endAt: integer(),
    cause: text({ enum: OUTAGE_CAUSES }).notNull(),
  },
  (table) => [index("outages_in_order").on(table.missionId, table.startAt)],
);
