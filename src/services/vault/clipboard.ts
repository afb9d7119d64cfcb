// Timers sleep while the app is in the background, so the deadline is stored and checked on every return.
import { isInForeground } from "@/device/appState";
import { canWriteFromBackground, writeClipboard } from "@/device/clipboard";
import { readFlag, removeFlag, writeFlag } from "@/device/flags";
import { RuleError } from "@/domain/errors";

export const CLEAR_AFTER_MS = 30_000;

let timer: ReturnType<typeof setTimeout> | undefined;

/** Null if no secret is out. A deadline too far ahead means that the clock was set back, so it counts as past. */
async function timeLeftMs(): Promise<number | null> {
  const deadline = await readFlag("clipboardClearAt");
  if (!deadline) return null;
  const leftMs = Number(deadline) - Date.now();
  return leftMs > 0 && leftMs <= CLEAR_AFTER_MS ? leftMs : 0;
}

/** Clears a copied secret if its time is up, or with `atOnce`; otherwise waits for its time. Never fails. */
export async function clearCopiedSecret({ atOnce = false } = {}): Promise<void> {
  try {
    const leftMs = await timeLeftMs();
    clearTimeout(timer);
    if (leftMs === null) return;
    if (!atOnce && leftMs > 0) {
      timer = setTimeout(() => void clearCopiedSecret(), leftMs);
      return;
    }
    await writeClipboard("");
    if (canWriteFromBackground || isInForeground()) await removeFlag("clipboardClearAt");
  } catch {
    // The deadline is still stored, so the next return to the app tries again.
  }
}

export async function copySecret(secret: string): Promise<void> {
  if (secret === "") throw new RuleError("There is no secret to copy yet.");
  await writeFlag("clipboardClearAt", String(Date.now() + CLEAR_AFTER_MS));
  await writeClipboard(secret);
  await clearCopiedSecret();
}

/**
 * For the background task to await. Behind another app, Android runs timers only while a task is at work,
 * so the task stays until a copied secret's time is up. Never fails.
 */
export async function outlastCopiedSecret(): Promise<void> {
  if (!canWriteFromBackground || isInForeground()) return;
  const leftMs = await timeLeftMs().catch(() => null);
  if (!leftMs) return clearCopiedSecret();
  await new Promise((resolve) => setTimeout(resolve, leftMs));
  await outlastCopiedSecret();
}
