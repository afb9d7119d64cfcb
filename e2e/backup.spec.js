const { readFileSync } = require("node:fs");
const { expect, test } = require("./driver");

const browserStorage = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const items = await done(
      (await done(indexedDB.open("vault"))).transaction("items").objectStore("items").getAll(),
    );
    const texts = items.filter(({ data }) => data).map(({ data }) => new TextDecoder().decode(data));
    return {
      isKeyExtractable: items.find((item) => item instanceof CryptoKey).extractable,
      texts,
      flags: { ...localStorage },
    };
  });

test("export, wipe and import, through a real downloaded file", async ({ page, driver }) => {
  async function download(start) {
    const [file] = await Promise.all([page.waitForEvent("download"), start()]);
    return file.path();
  }

  await driver.allowLocation();
  await driver.setUp("Van", "=SUM(A1) 李 🚚");
  await driver.tap("Start Mission");
  await driver.startAt("1000");
  await driver.drive(6, "east");
  await driver.addMoney("Income", "120");
  await driver.tap("End Mission");
  await driver.type("End odometer", "1001");
  await driver.tap("Save mission");
  await driver.tap("Vault");
  await driver.setPin("4821");
  await driver.addSecret("Depot gate", "#4471");
  const stored = await browserStorage(page);
  expect(stored.isKeyExtractable).toBe(false);
  expect(JSON.stringify(stored)).not.toMatch(/Depot gate|#4471|pinHash/);

  await driver.tap("Back");
  await driver.tap("Settings");
  await driver.tap(/^Mileage log/);
  expect(readFileSync(await download(() => driver.tap("Share CSV")), "utf8")).toContain(`"'=SUM(A1) 李 🚚"`);
  await driver.tap("Close");
  await driver.tap(/^Export and import/);
  await page.getByRole("switch", { name: "Include vault" }).click();
  await driver.tap("Export all data");
  await driver.type("PIN", "4821");
  const backup = await download(() => driver.tap("Confirm"));

  await driver.tap("Back");
  await driver.tap("Wipe all data");
  await driver.tap("Wipe everything");
  await driver.sees("All data was wiped");
  await driver.sees("Add a vehicle and client to start");
  expect(await browserStorage(page)).toMatchObject({ texts: [], flags: {} });

  await page.goto("/backup");
  page.once("filechooser", (chooser) => chooser.setFiles(backup));
  await driver.tap("Import a backup");
  await driver.tap("Replace");
  await driver.type("New PIN", "1111");
  await driver.type("New PIN again", "1111");
  await driver.tap("Save PIN");
  await driver.sees("Backup imported");

  await page.goto("/");
  await driver.seesFigure("Net today: $120.00");
  await driver.tap(/=SUM\(A1\) 李 🚚/);
  await driver.seesFigure("Odometer: 1.0 mi");
  await expect(driver.field("Replay position")).toBeVisible();
  await page.goto("/vault");
  await driver.type("PIN", "1111");
  await driver.tap("Unlock");
  await driver.tap("Reveal Depot gate");
  await driver.sees("#4471");
});
