// The screens with the styles that NativeWind compiles for a phone, which differ from a browser's.
import { readFileSync } from "node:fs";
import postcss from "postcss";
import { Platform, StyleSheet } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";
import { PALETTES } from "@/theme/tokens";
import * as app from "../support/app";
import { addMission, at, driveNorth, moneyOf } from "../support/records";

let css;
beforeAll(async () => {
  process.env.NATIVEWIND_OS = Platform.OS;
  const tailwind = require("tailwindcss")(require("../../tailwind.config"));
  ({ css } = await postcss([tailwind]).process(readFileSync("src/theme/global.css"), { from: undefined }));
});

const styles = () =>
  app.screen.root
    .findAll(({ type }) => typeof type === "string")
    .map(({ props }) => StyleSheet.flatten(props.style) ?? {});

async function launchStyled() {
  setupAllComponents();
  registerCSS(css, {
    ...require("nativewind/dist/metro/common").cssToReactNativeRuntimeOptions,
    inlineRem: 16,
  });
  await app.launchWith(async (records) => {
    await records.settings.update({ plusMode: true });
    await addMission(records, {
      from: "2026-03-10 09:00",
      to: "2026-03-10 11:00",
      fixes: driveNorth(at("2026-03-10 09:00"), 60),
    });
    await records.transactions.save(moneyOf(12_000, "2026-03-10", { missionId: "mission" }));
  });
}

test("a divider is a line on one side, and cards and buttons have their colours and sizes", async () => {
  await launchStyled();
  expect(StyleSheet.flatten(app.button("Add Stop").props.style)).toMatchObject({
    minHeight: 64,
    borderRadius: 12,
  });
  for (const tab of ["Money", "Stats", "History"]) await app.openTab(tab);
  await app.tap(/Acme/);

  const dividers = styles().filter((style) => style.borderTopWidth || style.borderBottomWidth);
  expect(dividers.length).toBeGreaterThan(3);
  for (const divider of dividers) {
    expect(divider).not.toHaveProperty("borderWidth");
    expect([PALETTES.light.divider, PALETTES.light.line]).toContain(divider.borderColor.toUpperCase());
  }
  const cards = styles().filter(
    (style) => style.backgroundColor?.toUpperCase?.() === PALETTES.light.card && style.borderRadius,
  );
  expect(new Set(cards.map((card) => card.borderWidth))).toEqual(new Set([1]));
});

const isView = (node) => typeof node.type === "string";
const styleOf = (view) => StyleSheet.flatten(view.props.style) ?? {};
const viewsIn = (node) =>
  node.children.flatMap((child) =>
    typeof child === "string" ? [] : isView(child) ? [child] : viewsIn(child),
  );

// Unlike a browser, Yoga starts such a child from no width at all, so it would never wrap.
test("no wrapping row has a lone flexible child that both grows and shrinks", async () => {
  await launchStyled();
  for (const tab of ["Money", "Stats", "History"]) await app.openTab(tab);
  const rows = app.screen.root.findAll((node) => isView(node) && styleOf(node).flexWrap === "wrap");
  expect(rows.length).toBeGreaterThan(3);
  for (const row of rows) {
    const flexible = viewsIn(row)
      .map(styleOf)
      .filter(({ flexGrow, flexShrink }) => flexGrow || flexShrink);
    expect(flexible).not.toMatchObject([{ flexGrow: 1, flexShrink: 1 }]);
  }
});
