import { formatNumber, NO_VALUE } from "./numberFormat";

export const UNITS = ["mi", "km"] as const;
export type Unit = (typeof UNITS)[number];

export const METRES_PER: Record<Unit, number> = { mi: 1609.344, km: 1000 };

export const UNIT_NAMES: Record<Unit, { one: string; many: string }> = {
  mi: { one: "mile", many: "miles" },
  km: { one: "kilometre", many: "kilometres" },
};

export const inUnit = (metres: number, unit: Unit): number => metres / METRES_PER[unit];

export const toMetres = (distance: number | null, unit: Unit): number | null =>
  distance === null ? null : distance * METRES_PER[unit];

/** To the two decimals that a field takes. */
export const editableDistance = (metres: number | null, unit: Unit): number | null =>
  metres === null ? null : Math.round(inUnit(metres, unit) * 100) / 100;

/** "42.0 mi" */
export function formatDistance(metres: number | null, unit: Unit): string {
  return metres === null ? NO_VALUE : `${formatNumber(inUnit(metres, unit), 1)} ${unit}`;
}

/** "1,042.5 mi": a reading keeps the decimals that it was entered with. */
export function formatReading(reading: number, unit: Unit): string {
  return `${formatNumber(reading, String(reading).split(".")[1]?.length ?? 0)} ${unit}`;
}
