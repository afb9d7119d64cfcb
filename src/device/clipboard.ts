import { setStringAsync } from "expo-clipboard";

/** The clipboard is never read: that would prompt the driver on iOS. */
export async function writeClipboard(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error("The clipboard can't be written just now.");
}
