import type { Settings } from "@/domain/records";
import type { Db } from "../connection";
import { settings } from "../schema";

const DEFAULTS: Settings = { unit: "mi", currency: "$", plusMode: false, mapTiles: true, lastExportAt: null };

export async function readSettings(db: Db): Promise<Settings> {
  const row = await db.select().from(settings).get();
  if (!row) return DEFAULTS;
  const { id, ...stored } = row;
  return stored;
}

export async function updateSettings(db: Db, change: Partial<Settings>): Promise<void> {
  await db
    .insert(settings)
    .values({ id: 1, ...DEFAULTS, ...change })
    .onConflictDoUpdate({ target: settings.id, set: change });
}

export const settingsQueries = { reads: { get: readSettings }, writes: { update: updateSettings } };
