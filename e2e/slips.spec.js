// Slips that depend on where and when a thumb lands.
const { expect, test } = require("./driver");

async function middleOf(locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2, left: x + width / 4 };
}

/** Two touches on the left half of the button, which is where Pause is. */
async function doubleTap(page, locator, apartMs) {
  const { left, y } = await middleOf(locator);
  const first = page.touchscreen.tap(left, y);
  await page.waitForTimeout(apartMs);
  await Promise.all([first, page.touchscreen.tap(left + 4, y - 3)]);
  await expect(page.getByTestId("tap shield")).toHaveCount(0);
}

for (const apartMs of [150, 350]) {
  test(`the second touch of a double tap, ${apartMs} ms later, reaches nothing`, async ({ page, driver }) => {
    const twice = (name) => doubleTap(page, driver.button(name), apartMs);
    const staysActive = () => expect(driver.button("Pause")).toBeVisible();
    await driver.setUp();
    await twice("Start Mission");
    await driver.type("Start odometer", "1000");
    await driver.type("Start location", "Depot");
    await twice("Start");
    await staysActive();
    for (const [opener, label, save] of [
      ["Add Stop", "Label", "Save stop"],
      ["Add Income", "Amount", "Save income"],
      ["Add Expense", "Amount", "Save expense"],
      ["Add Note", "Note", "Save note"],
    ]) {
      await twice(opener);
      await driver.type(label, "12");
      await twice(save);
      await expect(page.getByRole("dialog")).toHaveCount(0);
      await staysActive();
    }
    await driver.seesFigure("Stops: 1");
    await twice("Pause");
    await expect(driver.button("Resume")).toBeVisible();
  });
}

test("a quick tap elsewhere works, just after Start and just after End", async ({ page, driver }) => {
  async function touch(name) {
    const { x, y, width, height } = await driver.button(name).boundingBox();
    await page.touchscreen.tap(x + width / 2, y + height / 2);
  }
  await driver.setUp();
  await driver.tap("Start Mission");
  await driver.type("Start odometer", "1000");
  await driver.type("Start location", "Depot");
  await driver.tap("Start");
  await driver.sees("Active Mission");
  await touch("Add Note");
  await driver.sees("Add note");
  await driver.tap("Close");
  await driver.tap("End Mission");
  await driver.type("End odometer", "1010");
  await driver.tap("Save mission");
  await driver.sees("Mission saved");
  await touch("Add Stop");
  await expect(page.getByRole("heading", { name: "Start Mission" })).toBeVisible();
});

test("a forgotten pause, a mistyped start and a refusal out of view", async ({ page, driver }) => {
  await page.setViewportSize({ width: 320, height: 560 });
  await page.clock.install({ time: new Date("2026-03-16T09:00:00-05:00") });
  await driver.sees("Add a vehicle and client to start");
  await page.reload();
  await driver.setUp();
  await driver.tap("Start Mission");
  await driver.type("Start odometer", "10000");
  await driver.type("Start location", "Depot");
  await driver.tap("Start");
  await driver.tap("Edit mission");
  await driver.type("Start odometer", "1000");
  await driver.tap("Save");
  await page.clock.fastForward("01:00:00");
  await driver.tap("Pause");
  await driver.button("Resume").waitFor();
  await page.clock.fastForward("07:00:00");
  await driver.addMoney("Income", "150");
  await driver.tap("I went back to work earlier");
  await driver.type("Resumed time", "10:30");
  await driver.save("Save break");

  await driver.tap("End Mission");
  await driver.tap("Set an earlier end time");
  await driver.type("End time", "18:00");
  await driver.type("End odometer", "1050");
  await driver.tap("Save mission");
  await expect(driver.text("The end time is in the future.")).toBeInViewport();
  await driver.type("End time", "17:00");
  await driver.tap("Save mission");
  await driver.sees(/7:30 h · 50.0 mi/);
});

test("money that is saved far down the month is scrolled into view", async ({ page, driver }) => {
  await driver.tap("Look around with sample data");
  await driver.tab("Money");
  await driver.tap("Add transaction");
  await driver.type("Amount", "4321");
  const firstOfLastMonth = await page.evaluate(() => {
    const now = new Date();
    return new Date(Date.UTC(now.getFullYear(), now.getMonth() - 1)).toISOString().slice(0, 10);
  });
  await driver.type("Date", firstOfLastMonth);
  await driver.tap("Save");
  await expect(driver.button(/\+\$4,321\.00/)).toBeInViewport();
});

test.describe("in Ireland", () => {
  test.use({ locale: "en-IE" });
  test("a fresh install is in euros and kilometres", async ({ driver }) => {
    await driver.seesFigure("Income: €0.00");
    await driver.seesFigure("Driven: 0.0 km");
  });
});

test("a search that is typed far down History keeps every letter", async ({ page, driver }) => {
  await driver.tap("Look around with sample data");
  await driver.sees("Recent missions");
  await driver.tab("History");
  await driver.sees(/cash.net$/);
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 1500);
  await expect(page.getByRole("button", { name: "Failed", exact: true })).not.toBeInViewport();

  await driver.field("Search").pressSequentially("h");
  await expect(driver.button("Failed")).toBeInViewport();
  await driver.rests();
  await page.keyboard.type("ot pl");
  await expect(driver.field("Search")).toHaveValue("hot pl");
});

test("a month that is chosen in Stats opens Money at its top", async ({ page, driver }) => {
  await driver.tap("Look around with sample data");
  await driver.sees("Recent missions");
  await driver.tab("Money");
  await driver.tap("Previous month");
  await driver.rests();
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 1500);
  await expect(page.getByRole("button", { name: "Previous month" })).not.toBeInViewport();
  await driver.tab("Stats");
  await driver.tap("Previous month");
  await driver.tab("Money");
  await expect(driver.button("Previous month")).toBeInViewport();
});

test.describe("on a small phone", () => {
  test.use({ viewport: { width: 320, height: 520 } });
  test("the code of the vault's last entry comes into view when it is revealed", async ({ driver }) => {
    await driver.tap("Vault");
    await driver.setPin("4821");
    for (const door of ["C", "B", "A"]) await driver.addSecret(`Door ${door}`, `#447${door}`);
    await driver.tap("Reveal Door C");
    await expect(driver.text("#447C")).toBeInViewport({ ratio: 1 });
  });
});

test("a new stop doesn't move the rows of a running mission that is scrolled down", async ({
  page,
  driver,
}) => {
  await driver.setUp();
  await driver.tap("Start Mission");
  await driver.type("Start odometer", "1000");
  await driver.type("Start location", "Depot");
  await driver.tap("Start");
  const done = (door) => driver.button(`Done: Stop ${door}`).press("Enter");
  for (let door = 1; door <= 12; door++) await done(door);
  await expect(driver.button(/^12 Stop/)).toBeInViewport();
  const row = driver.button(/^4 Stop/);
  await driver.scrollDownTo(driver.button(/^1 Stop/));
  await page.mouse.wheel(0, 1000);
  await expect(page.getByRole("timer").last()).not.toBeInViewport();
  await driver.rests();
  const before = await row.boundingBox();
  await done(13);
  await driver.button("Done: Stop 14").waitFor();
  await driver.rests();
  expect(await row.boundingBox()).toEqual(before);
});
