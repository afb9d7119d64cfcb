import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from "expo-local-authentication";
import { Platform } from "react-native";
import { isInForeground } from "./appState";

/** A weak face unlock counts as enrolled, but can't answer the prompt below. */
export const hasBiometrics = async (): Promise<boolean> =>
  (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG;

const prompt = () =>
  authenticateAsync({
    promptMessage: "Unlock the vault",
    cancelLabel: "Use PIN",
    // By default the phone's own passcode and weak face unlock would open the vault too.
    disableDeviceFallback: true,
    biometricsSecurityLevel: "strong",
  });

/** May never settle: Android doesn't answer a prompt that reaches it just as the app leaves the front. */
export async function checkBiometrics(): Promise<"passed" | "declined" | "failed"> {
  if (!isInForeground()) return "declined";
  let answer = await prompt();
  // Android refuses every prompt while such a one is pending.
  if (Platform.OS === "android" && !answer.success && answer.error === "app_cancel") {
    await cancelAuthenticate();
    answer = await prompt();
  }
  if (answer.success) return "passed";
  return /cancel|fallback/.test(answer.error) ? "declined" : "failed";
}
