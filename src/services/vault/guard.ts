import { onAppState } from "@/device/appState";
import { lockVault } from "./access";
import { clearCopiedSecret } from "./clipboard";

const AUTO_LOCK_MS = 60_000;

/** Locks the vault after a minute in the background, until the returned function is called. */
export function guardVault(): () => void {
  let leftAt: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const subscriptions = [
    onAppState("background", () => {
      if (leftAt !== null) return;
      leftAt = Date.now();
      timer = setTimeout(lockVault, AUTO_LOCK_MS);
    }),
    onAppState("active", () => {
      // The timer may never have run, so the clock decides; one that was set back locks too.
      const awayMs = Date.now() - (leftAt ?? Date.now());
      if (leftAt !== null && (awayMs >= AUTO_LOCK_MS || awayMs < 0)) lockVault();
      leftAt = null;
      clearTimeout(timer);
      void clearCopiedSecret();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
