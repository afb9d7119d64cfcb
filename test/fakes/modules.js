// The smaller native modules.
import { createHash, randomFillSync, randomUUID } from "node:crypto";
import { Platform } from "react-native";
import { phone } from "./phone";

export const secureStore = {
  getItemAsync: async (key) => phone.keychain.get(key) ?? null,
  async setItemAsync(key, value) {
    if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key");
    if (new TextEncoder().encode(value).length > 2048) throw new Error("Value too large");
    if (phone.keychainFailsOn?.test(key)) throw new Error("The keychain refused");
    phone.keychain.set(key, value);
  },
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
};

export const asyncStorage = {
  getItem: async (key) => phone.flags.get(key) ?? null,
  setItem: async (key, value) => void phone.flags.set(key, value),
  removeItem: async (key) => void phone.flags.delete(key),
  multiRemove: async (keys) => keys.forEach((key) => phone.flags.delete(key)),
};

export const crypto = {
  CryptoDigestAlgorithm: { SHA256: "sha256" },
  digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest("hex"),
  getRandomValues: randomFillSync,
  randomUUID,
};

export const clipboard = {
  // On iOS a write from the background may claim success and do nothing. Android's module just writes.
  async setStringAsync(text) {
    if (phone.appState === "active" || Platform.OS === "android") phone.clipboard = text;
    return true;
  },
};

export const localAuthentication = {
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: async () => (!phone.biometrics.enrolled ? 1 : phone.biometrics.isWeak ? 2 : 3),
  async authenticateAsync(options) {
    const { biometrics } = phone;
    if (biometrics.pending) return { success: false, error: "app_cancel" };
    biometrics.prompts++;
    if (Platform.OS === "android" && phone.appState !== "active")
      return new Promise((resolve) => (biometrics.pending = resolve));
    // Unless that is switched off, whoever knows the phone's passcode gets through.
    if (!options.disableDeviceFallback) return { success: true };
    if (biometrics.isWeak) return { success: false, error: "not_enrolled" };
    return biometrics.recognises ? { success: true } : { success: false, error: biometrics.refusal };
  },
  async cancelAuthenticate() {
    phone.biometrics.pending?.({ success: false, error: "user_cancel" });
    phone.biometrics.pending = null;
  },
};

export const screenCapture = {
  preventScreenCaptureAsync: async () => void (phone.isCaptureBlocked = true),
  allowScreenCaptureAsync: async () => void (phone.isCaptureBlocked = false),
  enableAppSwitcherProtectionAsync: async () => {},
  disableAppSwitcherProtectionAsync: async () => {},
};

export const localization = {
  getLocales: () => [phone.locale],
  getCalendars: () => [phone.calendar],
};

export const haptics = { ImpactFeedbackStyle: {}, impactAsync: async () => void phone.taps++ };

export const keepAwake = {
  activateKeepAwakeAsync: async (tag) => void phone.awakeTags.add(tag),
  deactivateKeepAwake: async (tag) => void phone.awakeTags.delete(tag),
};

export function fakeReactNative({ AppState, Linking, PermissionsAndroid }) {
  Object.defineProperty(AppState, "currentState", { get: () => phone.appState });
  AppState.addEventListener = (_, listener) => {
    phone.appStateListeners.add(listener);
    return { remove: () => phone.appStateListeners.delete(listener) };
  };
  Linking.openSettings = async () => void phone.openedSettings.push("app");
  Linking.sendIntent = async (action) => void phone.openedSettings.push(action);
  PermissionsAndroid.check = async () => phone.grants.notification;
  PermissionsAndroid.request = async () => {
    phone.prompts.push("notification");
    phone.grants.notification = phone.answers.notification;
  };
  if (Platform.OS === "android") Object.defineProperty(Platform, "Version", { get: () => 35 });
}
