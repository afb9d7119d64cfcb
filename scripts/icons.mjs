// Draws the icons and the splash from assets/mark.svg: node scripts/icons.mjs
import { readFileSync } from "node:fs";
import { chromium } from "@playwright/test";
import { findChromium } from "./chromium.js";

const mark = readFileSync("assets/mark.svg", "utf8");
const PICTURES = [
  { name: "icon", size: 1024, zoom: 1.25, background: "#000" },
  // Also Android's adaptive icon, whose mask may cut everything outside the middle two thirds.
  { name: "splash", size: 1024, zoom: 0.9, background: "transparent" },
  // Android draws a notification's icon from its outline alone.
  { name: "notification", size: 96, zoom: 1.7, background: "transparent", filter: "brightness(0) invert(1)" },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, zoom, background, filter = "none" } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0;overflow:hidden;background:${background}"><div style="scale:${zoom};filter:${filter}">${mark}</div>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
