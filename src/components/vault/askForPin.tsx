import { checkPin } from "@/services/vault/access";
import { openSheet, useOverlays } from "@/store/overlays";
import { NewPinSheet, PinSheet } from "./PinForms";

/** The present PIN, checked, or a new one, not stored. Null if the sheet was closed without one. */
export function askForPin(which: "present" | "new", reason: string): Promise<string | null> {
  let given: string | null = null;
  const take = (pin: string) => void (given = pin);
  const sheet =
    which === "new" ? (
      <NewPinSheet hasPin={false} reason={reason} onChosen={take} />
    ) : (
      <PinSheet reason={reason} check={(pin) => checkPin(pin).then(() => take(pin))} />
    );
  openSheet(sheet);
  return new Promise((resolve) => {
    const stopWatching = useOverlays.subscribe((overlays) => {
      if (overlays.sheet === sheet) return;
      stopWatching();
      resolve(given);
    });
  });
}
