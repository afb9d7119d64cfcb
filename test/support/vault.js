// A phone with one mission and one gate code.
import * as app from "./app";
import { addMission, at, driveNorth } from "./records";

export const PIN = "4821";
export const storedEntries = () => require("@/store/vault").useVault.getState().entries;

/** Ends in the unlocked vault. */
export async function launchWithVault() {
  await app.launchWith((records) =>
    addMission(records, {
      from: "2026-03-10 09:00",
      to: "2026-03-10 11:00",
      fixes: driveNorth(at("2026-03-10 09:00"), 60),
    }),
  );
  await app.tap("Vault");
  await app.setPin(PIN);
  await app.addSecret("Depot gate", "#4471", "Behind the café");
}

export async function expectOpens(pin = PIN) {
  await app.relaunch("/vault");
  await app.enterPin(pin);
  app.sees("Depot gate");
}
