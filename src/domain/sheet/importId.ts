// Every id of one import begins with its own, so that it can be listed and undone, also after a restore.
export const IMPORT_PREFIX = "sheet-";

export const importIdAt = (now: number): string => IMPORT_PREFIX + String(now).padStart(15, "0");
