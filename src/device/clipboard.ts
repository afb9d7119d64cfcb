import { setStringAsync } from "expo-clipboard";
import { Platform } from "react-native";

/** iOS may ignore a write from behind another app, without a word. */
export const canWriteFromBackground = Platform.OS === "android";

/** The clipboard is never read: that would prompt the driver on iOS. */
export async function writeClipboard(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error("The clipboard can't be written just now.");
}
