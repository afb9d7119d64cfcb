const { expect, test } = require("./driver");

const BACKUP = "test/fixtures/version-1.json";
const PIN = "4821";

/** Leaves the app, runs `work` on each of the browser's database files, and returns its results. */
async function withDatabaseFiles(page, work) {
  await page.route("**/away", (route) =>
    route.fulfill({ contentType: "text/html", body: "<title>Away</title>" }),
  );
  await page.goto("/away");
  const files = await page.evaluateHandle(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
    const found = [];
    for await (const handle of folder.values())
      if ((await (await handle.getFile()).slice(0, 512).text()).includes(".db\0")) found.push(handle);
    return found;
  });
  // The app's worker lets go of them a moment after the page has gone.
  let result;
  await expect(async () => void (result = await page.evaluate(work, files))).toPass();
  return result;
}

/** Zeroes the first page of every database. The browser's file has 4,096 bytes of its own before it. */
const damage = (page) =>
  withDatabaseFiles(page, async (files) => {
    for (const file of files) {
      const stream = await file.createWritable({ keepExistingData: true });
      await stream.write({ type: "write", position: 4096, data: new Uint8Array(4096) });
      await stream.close();
    }
    return files.length;
  });

async function restore(page, driver) {
  page.once("filechooser", (chooser) => chooser.setFiles(BACKUP));
  await driver.tap("Import a backup");
  await driver.tap("Replace");
}

test("damaged database: the vault opens and a backup restores, more often than the browser has files", async ({
  page,
  driver,
}) => {
  await page.goto("/backup");
  await restore(page, driver);
  await driver.type("New PIN", PIN);
  await driver.type("New PIN again", PIN);
  await driver.tap("Save PIN");
  await driver.sees("Backup imported");

  for (let time = 1; time <= 6; time++) {
    expect(await damage(page)).toBe(time);
    await page.goto("/");
    await driver.sees("Your records can't be opened");
    await driver.tap("Open the vault");
    await driver.type("PIN", PIN);
    await driver.tap("Unlock");
    await driver.tap("Reveal Depot gate");
    await driver.sees("#4471");
    await driver.tap("Back");
    await restore(page, driver);
    await expect(driver.button("End Mission")).toBeVisible();
  }

  await page.goto("/settings");
  await driver.tap("Wipe all data");
  await driver.tap("Wipe everything");
  await driver.sees("Add a vehicle and client to start");
  expect(await withDatabaseFiles(page, (files) => files.length)).toBe(1);
});
