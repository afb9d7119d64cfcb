import { Dimensions, StyleSheet } from "react-native";
import * as app from "../support/app";
import { addMission, moneyOf } from "../support/records";

const usual = Dimensions.get("window");
const styleOf = (text) => StyleSheet.flatten(app.screen.getAllByText(text).at(-1).props.style);

async function launchSmall(url) {
  Dimensions.set({ window: { ...usual, width: 320, fontScale: 1.5 } });
  await app.launchWith(async (repository) => {
    await addMission(repository, { from: "2026-03-10 09:00", to: "2026-03-10 11:00" });
    await repository.transactions.save(moneyOf(123_456, "2026-03-10"));
    await repository.transactions.save(moneyOf(-500, "2026-03-10"));
  }, url);
}

test("figures side by side shrink together", async () => {
  await launchSmall("/reports");
  expect(styleOf("$5.00").fontSize).toBe(styleOf("$1,234.56").fontSize);
  expect(styleOf("$5.00").fontSize).toBeLessThan(18);
});

test("with large text, a title keeps its size and a row keeps room for its longest word", async () => {
  await launchSmall("/money");
  expect(app.screen.getByRole("heading", { name: "Money" }).props.maxFontSizeMultiplier).toBe(1);
  expect(styleOf("Platform A").width).toBeCloseTo("Platform".length * 0.6 * 16 * 1.5);
});
