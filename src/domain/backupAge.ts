// What is in no backup. The app knows only that a file was made: the share sheet doesn't say where it went, if anywhere.
import { DAY_MS, dayAt, formatFullDay } from "./calendar";

const REMIND_AFTER_MS = 14 * DAY_MS;

const dayText = (at: number) => formatFullDay(dayAt(at));

export const lastExportText = (at: number | null): string =>
  at === null ? "Never exported" : `Last file made: ${dayText(at)}`;

/** A date ahead of the clock would hide all work up to then, so it counts as none. */
export const coveredUntil = (lastExportAt: number | null, now: number): number =>
  lastExportAt === null || lastExportAt > now + DAY_MS ? -1 : lastExportAt;

export const isBackupDue = (oldestUnsavedAt: number, now: number): boolean =>
  now - oldestUnsavedAt >= REMIND_AFTER_MS;

/** What a wipe would lose for good. */
export function backupGapsText(
  lastExportAt: number | null,
  vaultExportedAt: number | null | "empty",
): string {
  const records =
    lastExportAt === null
      ? "No backup of the records was ever made."
      : `The last backup file was made on ${dayText(lastExportAt)}; check that you saved it. It lacks whatever was entered or changed since.`;
  if (vaultExportedAt === "empty" || (vaultExportedAt !== null && vaultExportedAt === lastExportAt))
    return records;
  return vaultExportedAt === null
    ? `${records} The vault, as it is now, is in no backup.`
    : `${records} The vault is only in the file of ${dayText(vaultExportedAt)}.`;
}
