// In a browser expo-print ignores the page that it is given, and prints the app's own screen.
import type { Printer } from "@/domain/report/page";

export const PRINTER: Printer = {
  repeatsHeaders: !navigator.vendor.startsWith("Apple"),
  takesCssMargins: true,
};

let lastFrame: HTMLIFrameElement | undefined;

/** Opens the print dialog, where the driver chooses the paper or saves a PDF. */
export async function sharePage(name: string, html: string): Promise<void> {
  lastFrame?.remove();
  const frame = Object.assign(document.createElement("iframe"), { srcdoc: html, title: name, inert: true });
  lastFrame = frame;
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
  await new Promise((onload) => document.body.append(Object.assign(frame, { onload })));
  // Some browsers return from `print` while their dialog still needs the frame.
  frame.contentWindow?.addEventListener("afterprint", () => setTimeout(() => frame.remove()));
  frame.contentWindow?.print();
}
