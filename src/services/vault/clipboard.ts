// Timers sleep while the app is in the background, so the deadline is stored and checked on every return.
import { isInForeground } from "@/device/appState";
import { writeClipboard } from "@/device/clipboard";
import { readFlag, removeFlag, writeFlag } from "@/device/flags";

export const CLEAR_AFTER_MS = 30_000;

let timer: ReturnType<typeof setTimeout> | undefined;

/** Clears a copied secret if its time is up, or with `atOnce`; otherwise waits for its time. Never fails. */
export async function clearCopiedSecret({ atOnce = false } = {}): Promise<void> {
  try {
    const deadline = await readFlag("clipboardClearAt");
    clearTimeout(timer);
    if (!deadline) return;
    const remainingMs = Number(deadline) - Date.now();
    if (!atOnce && remainingMs > 0 && remainingMs <= CLEAR_AFTER_MS) {
      timer = setTimeout(() => void clearCopiedSecret(), remainingMs);
      return;
    }
    await writeClipboard("");
    // A write from the background may be ignored without a word, so it is repeated on return.
    if (isInForeground()) await removeFlag("clipboardClearAt");
  } catch {
    // The deadline is still stored, so the next return to the app tries again.
  }
}

export async function copySecret(secret: string): Promise<void> {
  await writeFlag("clipboardClearAt", String(Date.now() + CLEAR_AFTER_MS));
  await writeClipboard(secret);
  await clearCopiedSecret();
}
