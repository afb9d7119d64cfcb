const { driverOn, expect, test } = require("./driver");

test("a whole mission, offline once loaded and with a reload in the middle", async ({
  page,
  context,
  driver,
}) => {
  await driver.sees("Add a vehicle and client to start");
  await context.setOffline(true);
  await driver.allowLocation();
  await driver.setUp();
  await driver.tap("Start Mission");
  await driver.startAt("1000");

  await driver.drive(8, "east");
  await driver.addStop();
  await driver.tap("Mark Stop 1 done");
  await driver.drive(8, "north");
  await driver.addStop();
  await driver.tap("Mark Stop 2 failed");
  await driver.addMoney("Income", "120");

  // The page's own files come from the server; the records must come from the browser.
  await context.setOffline(false);
  await page.reload();
  await driver.seesFigure("Stops: 2");
  await driver.seesFigure("So far: 0.3 mi");
  await context.setOffline(true);

  await driver.drive(6, "east");
  await driver.addStop();
  await driver.addMoney("Expense", "30,50");
  await driver.tap("End Mission");
  await driver.type("End odometer", "1042");
  for (const figure of ["Odometer: 42.0 mi", "GPS: 0.4 mi", "Stops: 3", "Net: $89.50"])
    await driver.seesFigure(figure);
  await driver.tap("Save mission");
  // Asked only if the route covers nine tenths of this very short mission.
  const secondLook = driver.button("Yes, it's right");
  await expect(secondLook.or(page.getByText("Mission saved"))).toBeVisible();
  if (await secondLook.isVisible()) await secondLook.click();

  await driver.seesFigure("Net today: $89.50");
  await driver.tab("History");
  await driver.tap(/Parcel Loop.*\$89\.50.*42\.0 mi/s);
  for (const figure of ["Odometer: 42.0 mi", "GPS: 0.4 mi", "Its own income: $120.00", "Net: $89.50"])
    await driver.seesFigure(figure);
  const stops = page.getByRole("button", { name: /^\d Stop/ });
  await driver.scrollDownTo(stops.nth(2));
  await expect(stops).toHaveText([/Stop 1.*Done/, /Stop 2.*Failed/, /Stop 3.*Pending/]);

  const map = page.getByRole("img", { name: /^Map of the route/ });
  await expect(map.locator("text")).toHaveText(["1", "3", /ft$/, "2"]);
  const pinX = async () => Number(await map.locator("text").first().getAttribute("x"));
  await driver.tap("Zoom in");
  const [before, { x, y }] = [await pinX(), await map.boundingBox()];
  await page.mouse.move(x + 100, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 180, y + 100, { steps: 8 });
  await page.mouse.up();
  await expect.poll(pinX).toBeGreaterThan(before + 50);
});

test("a route of several stored chunks is measured whole when its mission ends", async ({ page, driver }) => {
  await driver.scriptLocation();
  await driver.setUp();
  await driver.tap("Start Mission");
  await driver.startAt("1000");
  await page.waitForFunction(() => window.onPosition);
  const startAt = await page.evaluate(() => Date.now());
  await page.clock.fastForward(450_000);
  await page.evaluate((from) => {
    for (let step = 0; step <= 220; step++) {
      const coords = { latitude: 41.9 + (step * 30) / 111_195, longitude: -87.7, accuracy: 5, speed: 15 };
      window.onPosition({ timestamp: from + step * 2000, coords });
    }
  }, startAt);
  await driver.seesFigure("So far: 4.1 mi");
  await driver.tap("End Mission");
  await driver.seesFigure("GPS: 4.1 mi");
  await driver.tap("Save mission");
  await driver.tap("Use GPS distance");
  await driver.seesFigure("Driven: 4.1 mi");
});

test("a swipe deletes a transaction without opening it, and Undo brings it back", async ({
  page,
  driver,
}) => {
  await driver.addMoney("Expense", "12");
  await driver.tab("Money");
  const { x, y, width } = await driver.button(/^Fuel/).boundingBox();
  await page.mouse.move(x + width - 20, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + width - 200, y + 30, { steps: 12 });
  await page.mouse.up();
  await driver.sees("No transactions this month");
  await driver.tap("Undo");
  await driver.sees("−$12.00");
});

test("a second tab says that the app is open in another", async ({ context, driver }) => {
  await driver.sees("Add a vehicle and client to start");
  const second = await context.newPage();
  await second.goto("/");
  await driverOn(second, context).sees(/^The app is open in another tab/);
});
