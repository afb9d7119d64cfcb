const { readFileSync } = require("node:fs");
const { packPoints } = require("../src/domain/route/packing");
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

async function download(page, start) {
  const [file] = await Promise.all([page.waitForEvent("download"), start()]);
  return file.path();
}

function routeOf(length, startAt) {
  const pointAt = (_, step) => ({ t: startAt + step * 1000, lat: 41 + step / 1e4, lng: -87, accuracyM: 5 });
  return Buffer.from(packPoints(Array.from({ length }, pointAt))).toString("base64");
}

test("export, wipe and import, through a real downloaded file", async ({ page, driver }) => {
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
  await driver.tap(/^Reports/);
  expect(readFileSync(await download(page, () => driver.tap("Mileage CSV")), "utf8")).toContain(
    `"'=SUM(A1) 李 🚚"`,
  );
  await driver.tap("Back");
  await driver.tap(/^Export and import/);
  await page.getByRole("switch", { name: "Include vault" }).click();
  await driver.tap("Export all data");
  await driver.type("PIN", "4821");
  const backup = await download(page, () => driver.tap("Confirm"));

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

test("every route of a backup comes out of the browser's database as it went in", async ({
  page,
  driver,
}) => {
  const backup = JSON.parse(readFileSync("test/fixtures/version-1.json", "utf8"));
  const [model] = backup.missions;
  const missions = [40, 3000, 7, 900, 900].map((length, index) => ({
    ...model,
    id: `mission ${index}`,
    stops: [],
    activityNotes: [],
    route: routeOf(length, Date.parse(model.startAt) + index),
  }));
  const counts = { ...backup.counts, missions: missions.length, transactions: 0, vault: 0 };
  const buffer = Buffer.from(JSON.stringify({ ...backup, counts, missions, transactions: [], vault: [] }));

  await page.goto("/backup");
  page.once("filechooser", (chooser) => chooser.setFiles({ name: "b.json", mimeType: "text/plain", buffer }));
  await driver.tap("Import a backup");
  await driver.tap("Replace");
  await driver.sees("Backup imported");
  await page.goto("/backup");
  const exported = await download(page, () => driver.tap("Export all data"));
  expect(JSON.parse(readFileSync(exported, "utf8")).missions).toMatchObject(missions);
});
