import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from "expo-local-authentication";

export const hasBiometrics = async (): Promise<boolean> => (await hasHardwareAsync()) && isEnrolledAsync();

export async function checkBiometrics(): Promise<boolean> {
  if (!(await hasBiometrics())) return false;
  const { success } = await authenticateAsync({
    promptMessage: "Unlock the vault",
    cancelLabel: "Use PIN",
    // By default the phone's own passcode and weak face unlock would open the vault too.
    disableDeviceFallback: true,
    biometricsSecurityLevel: "strong",
  });
  return success;
}
