import { checked, RULES } from "@/domain/recordRules";
import type { Settings } from "@/domain/records";
import { region } from "@/domain/region";
import { FIRST_REPORT_SETTINGS } from "@/domain/report/allowance";
import { selectRows } from "../bulkRows";
import type { Db } from "../connection";
import { settings } from "../schema";

export function freshSettings(): Settings {
  const { unit, currency } = region();
  return { unit, currency, plusMode: false, mapTiles: true, lastExportAt: null, ...FIRST_REPORT_SETTINGS };
}

export async function readSettings(db: Db): Promise<Settings> {
  const [row] = await selectRows(db, settings, "");
  if (!row) return freshSettings();
  const { id, ...stored } = row;
  return stored;
}

export async function updateSettings(db: Db, input: Partial<Settings>): Promise<void> {
  const change = { ...checked(RULES.settings, input), id: 1 };
  await db
    .insert(settings)
    .values({ ...freshSettings(), ...change })
    .onConflictDoUpdate({ target: settings.id, set: change });
}

/** Stores the region's unit and symbol once a record depends on them, so that a move abroad changes neither. */
export async function pinSettings(db: Db): Promise<void> {
  await db
    .insert(settings)
    .values({ ...freshSettings(), id: 1 })
    .onConflictDoNothing();
}

export const settingsQueries = { reads: { get: readSettings }, writes: { update: updateSettings } };
