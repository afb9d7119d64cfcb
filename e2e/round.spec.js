const AxeBuilder = require("@axe-core/playwright").default;
const { expect, test } = require("./driver");

/** Two minutes a door along a street plan, each with a walk of 25 m; the page's clock moves with the fixes. */
async function driveDoors(page, from, to) {
  for (let door = from; door < to; door++) {
    await page.clock.fastForward(120_000);
    await page.evaluate((index) => {
      const placeOf = (count) => [Math.floor(count / 8) * 250, Math.abs((count % 16) - 7.5) * 180];
      const [start, end] = [placeOf(index), placeOf(index + 1)];
      const now = Date.now();
      for (let second = 4; second <= 120; second += 4) {
        const [north, east] = start.map(
          (metres, axis) => metres + (end[axis] - metres) * Math.min(1, second / 32),
        );
        const walkedM = Math.max(0, 25 - Math.abs(second - 80) * 1.25);
        const coords = {
          latitude: 41.9 + (north + walkedM) / 111_195,
          longitude: -87.7 + east / 82_760,
          accuracy: 5,
          speed: null,
        };
        window.onPosition({ timestamp: now - (120 - second) * 1000, coords });
      }
    }, door);
  }
}

test("a round: one tap or none for each stop, and a map that stays readable", async ({
  page,
  driver,
}, info) => {
  async function look(name) {
    await driver.rests();
    await page.screenshot({ path: info.outputPath(`${name}.png`) });
    expect((await new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa"]).analyze()).violations).toEqual([]);
  }
  await driver.scriptLocation();
  await driver.setUp();
  await driver.tap("Settings");
  await driver.field("Plus mode").click();
  await driver.tap("Back");
  await driver.tap("Start Mission");
  await driver.startAt("1000");
  await page.waitForFunction(() => window.onPosition);

  await driveDoors(page, 0, 3);
  await driver.sees(/^Stop found/);
  await driver.button("Done: Stop 1").dblclick({ delay: 80 });
  await driver.seesFigure("Stops: 1");
  await driveDoors(page, 3, 20);
  await driver.seesFigure("So far: 2.3 mi");
  await driver.tap("Failed: Stop 2");
  await look("reason");
  await driver.save("No answer");
  await driveDoors(page, 20, 40);
  await look("active");

  await driver.tap("End Mission");
  await driver.sees("38 more stops found");
  await driver.tap(/^GPS suggests/);
  await look("end");
  await driver.tap("Go through");
  await look("through");
  await driver.save("Keep 38 stops as done");
  await driver.tap("Save mission");
  await driver.tap(/Parcel Loop.*by GPS/s);
  await look("detail");

  await driver.tap("Full-screen map");
  const map = page.getByRole("img", { name: /^Map of the route/ }).last();
  await expect(map.locator("text")).toContainText(["20"]);
  await look("full");
  await driver.tap("Play replay");
  for (let zoom = 0; zoom < 2; zoom++) await driver.tap("Zoom in");
  await page.clock.runFor(4000);
  expect(Number(await driver.field("Replay position").inputValue())).toBeGreaterThan(0.1);
  await driver.tap("Pause replay");
  await expect(map.locator('circle[r="7"]').last()).toBeInViewport();
  await look("zoomed");
  await driver.tap("Show the whole route");
  // A forced click waits for nothing, and the map has only just been redrawn.
  await driver.rests();
  await map.locator("text", { hasText: /^20$/ }).click({ force: true });
  await driver.sees("No answer");
});
