import { sql } from "drizzle-orm";
import { check, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { type MileageRate, PAY_TIMINGS, VEHICLE_KINDS } from "@/domain/records";
import { UNITS } from "@/domain/units";
import { flag, oneOf } from "./columns";

export const clients = sqliteTable("clients", {
  id: text().primaryKey(),
  name: text().notNull(),
  notes: text(),
  createdAt: integer().notNull(),
  deleted: flag(),
  payTiming: text({ enum: PAY_TIMINGS }).notNull().default("byRecords"),
  perStopMills: integer(),
  perHourMills: integer(),
  perDistanceMills: integer(),
  rateUnit: text({ enum: UNITS }).notNull().default("mi"),
});

export const vehicles = sqliteTable(
  "vehicles",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    kind: text({ enum: VEHICLE_KINDS }).notNull().default("car"),
    plate: text(),
    unit: text({ enum: UNITS }).notNull(),
    lastOdometer: real().notNull().default(0),
    lastOdometerDay: text(),
    estimatedPart: real(),
    archived: flag(),
  },
  (table) => [check("vehicle_unit", oneOf(table.unit, UNITS))],
);

/** At most one row; until it exists, the defaults apply. */
export const settings = sqliteTable(
  "settings",
  {
    id: integer().primaryKey(),
    unit: text({ enum: UNITS }).notNull(),
    currency: text().notNull(),
    plusMode: flag(),
    mapTiles: flag(true),
    lastExportAt: integer(),
    yearStart: text().notNull().default("01-01"),
    reportName: text(),
    mileageRates: text({ mode: "json" }).$type<MileageRate[]>().notNull().default([]),
  },
  (table) => [
    check("one_settings_row", sql`${table.id} = 1`),
    check("settings_unit", oneOf(table.unit, UNITS)),
  ],
);
