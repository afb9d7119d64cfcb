// The state of the pretend phone. It outlives the app's JavaScript, as a real phone's does.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

export const phone = { appStateListeners: new Set() };

/** What dies with the app's process. */
export function killProcess() {
  for (const connection of phone.connections ?? []) connection.close();
  Object.assign(phone, {
    connections: [],
    appStateListeners: new Set(),
    watchers: new Set(),
    definedTasks: new Map(),
    awakeTags: new Set(),
  });
}

export function discardPhone() {
  killProcess();
  if (phone.folder) rmSync(phone.folder, { recursive: true, force: true });
}

export function newPhone() {
  discardPhone();
  Object.assign(phone, {
    folder: mkdtempSync(join(tmpdir(), "courier-")),
    appState: "active",
    failingSql: null,
    // An American phone that has been set to a 24-hour clock and to weeks from Monday.
    locale: {
      languageTag: "en-US",
      regionCode: "US",
      currencyCode: "USD",
      currencySymbol: "$",
      decimalSeparator: ".",
      digitGroupingSeparator: ",",
    },
    calendar: { uses24hourClock: true, firstWeekday: 2 },
    // Location. `answers` is what the driver taps when the phone asks.
    grants: { foreground: "undetermined", background: "undetermined", notification: false },
    answers: { foreground: "granted", background: "granted", notification: true },
    prompts: [],
    precise: true,
    locationOn: true,
    position: { lat: 41.9, lng: -87.7 },
    task: null,
    openedSettings: [],
    // Vault
    keychain: new Map(),
    keychainFailsOn: null,
    flags: new Map(),
    clipboard: "",
    biometrics: { enrolled: false, isWeak: false, recognises: true, refusal: "user_cancel", prompts: 0 },
    isCaptureBlocked: false,
    // Files
    freeBytes: Infinity,
    shared: [],
    fileToPick: null,
    taps: 0,
    openPicker: null,
    keyboard: { isOpen: false, isSheetAbove: false },
  });
}

export function setAppState(state) {
  phone.appState = state;
  for (const listener of [...phone.appStateListeners]) listener(state);
}
