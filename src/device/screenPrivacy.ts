import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

/** Keeps the screen out of screenshots and the app switcher until the returned function is called. */
export function hideFromCapture(): () => void {
  if (Platform.OS === "web") return () => {};
  const ignoreRefusal = () => {};
  ScreenCapture.preventScreenCaptureAsync().catch(ignoreRefusal);
  if (Platform.OS === "ios") ScreenCapture.enableAppSwitcherProtectionAsync(1).catch(ignoreRefusal);
  return () => {
    ScreenCapture.allowScreenCaptureAsync().catch(ignoreRefusal);
    if (Platform.OS === "ios") ScreenCapture.disableAppSwitcherProtectionAsync().catch(ignoreRefusal);
  };
}
