import { sql } from "drizzle-orm";
import { check, index, integer, real, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";
import { FAILURE_REASONS, MISSION_STATUSES, STOP_STATUSES } from "@/domain/records";
import { flag, oneOf } from "./columns";
import { clients, vehicles } from "./setup";

/** Written out, since SQLite uses a partial index only for the very same expression. */
export const IS_OPEN = "status <> 'completed'";

/** A label that the driver typed, and the position of the stop's pin. No commas, which drizzle-kit splits on. */
export const hasOwnLabel = "label <> 'Stop ' || seq";
export const pinLat = "case when marked_lat is null then lat else marked_lat end";
export const pinLng = "case when marked_lng is null then lng else marked_lng end";

export const missions = sqliteTable(
  "missions",
  {
    id: text().primaryKey(),
    clientId: text()
      .notNull()
      .references(() => clients.id),
    vehicleId: text()
      .notNull()
      .references(() => vehicles.id),
    status: text({ enum: MISSION_STATUSES }).notNull(),
    day: text().notNull(),
    startAt: integer().notNull(),
    endAt: integer(),
    utcOffsetMin: integer().notNull(),
    clockChangeAt: integer(),
    clockShiftMin: integer().notNull().default(0),
    pausedMs: integer().notNull().default(0),
    durationMs: integer().notNull().default(0),
    startOdometer: real(),
    endOdometer: real(),
    typedDistanceM: real(),
    distanceM: real().notNull().default(0),
    gpsDistanceM: real().notNull().default(0),
    movingMs: integer().notNull().default(0),
    standingMs: integer().notNull().default(0),
    atStopsMs: integer().notNull().default(0),
    enteredLater: flag(),
    startLabel: text(),
    startLat: real(),
    startLng: real(),
    endLabel: text(),
    endLat: real(),
    endLng: real(),
    routePreview: text(),
    purpose: text(),
    notes: text(),
  },
  (table) => [
    uniqueIndex("one_open_mission")
      .on(sql.raw(`(${IS_OPEN})`))
      .where(sql.raw(IS_OPEN)),
    index("missions_by_start").on(table.startAt, table.id),
    index("missions_by_day").on(table.day),
    index("missions_by_vehicle").on(table.vehicleId, table.startAt),
    index("missions_by_client").on(table.clientId, table.day),
    index("named_starts")
      .on(table.startLat)
      .where(sql`start_label is not null`),
    index("named_ends")
      .on(table.endLat)
      .where(sql`end_label is not null`),
    check("mission_status", oneOf(table.status, MISSION_STATUSES)),
    check("completed_has_end", sql`(${table.status} = 'completed') = (${table.endAt} is not null)`),
    check("end_after_start", sql`${table.endAt} >= ${table.startAt}`),
    check("end_reading_has_start", sql`${table.endOdometer} is null or ${table.startOdometer} is not null`),
    check(
      "odometer_order",
      sql`${table.startOdometer} >= 0 and ${table.endOdometer} >= ${table.startOdometer}`,
    ),
  ],
);

/** The column by which a record belongs to a mission and is deleted with it. */
export const ownedByMission = () =>
  text()
    .notNull()
    .references(() => missions.id, { onDelete: "cascade" });

export const pauses = sqliteTable(
  "pauses",
  { missionId: ownedByMission(), startAt: integer().notNull(), endAt: integer() },
  (table) => [
    index("pauses_by_mission").on(table.missionId, table.startAt),
    check("pause_order", sql`${table.endAt} >= ${table.startAt}`),
  ],
);

export const stops = sqliteTable(
  "stops",
  {
    id: text().primaryKey(),
    missionId: ownedByMission(),
    seq: integer().notNull(),
    label: text().notNull(),
    lat: real(),
    lng: real(),
    arrivedAt: integer().notNull(),
    status: text({ enum: STOP_STATUSES }).notNull(),
    note: text(),
    markedAt: integer(),
    markedLat: real(),
    markedLng: real(),
    reason: text({ enum: FAILURE_REASONS }),
    spentMs: integer(),
    foundByGps: flag(),
  },
  (table) => [
    uniqueIndex("stops_in_order").on(table.missionId, table.seq),
    // Small, since most stops are done: those are counted as all less these.
    index("stops_not_done")
      .on(table.missionId, table.status)
      .where(sql`status <> 'done'`),
    index("named_stops").on(sql.raw(pinLat), sql.raw(pinLng)).where(sql.raw(hasOwnLabel)),
    check("stop_status", oneOf(table.status, STOP_STATUSES)),
  ],
);

export const activityNotes = sqliteTable(
  "activity_notes",
  {
    id: text().primaryKey(),
    missionId: ownedByMission(),
    writtenAt: integer().notNull(),
    text: text().notNull(),
  },
  (table) => [index("notes_by_mission").on(table.missionId, table.writtenAt)],
);
