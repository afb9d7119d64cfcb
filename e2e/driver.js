const { test: base, expect } = require("@playwright/test");

const START = { latitude: 41.9, longitude: -87.7, accuracy: 5 };

/** A driver's hands on the page. Screens under the top one stay in the DOM, so only what shows is searched. */
function driverOn(page, context) {
  const shown = (locator) => locator.filter({ visible: true }).last();
  const exactly = (name) => ({ name, exact: typeof name === "string" });
  let at = { ...START };

  const driver = {
    button: (name) => shown(page.getByRole("button", exactly(name))),
    field: (name) => shown(page.getByLabel(name, { exact: true })),
    text: (text) => shown(page.getByText(text, { exact: typeof text === "string" })),
    tap: (name) => driver.button(name).click(),
    choose: (name) => shown(page.getByRole("radio", exactly(name))).click(),
    tab: (name) => page.getByRole("tab", { name }).click(),
    type: (name, text) => driver.field(name).fill(text),
    sees: (text) => expect(driver.text(text)).toBeVisible(),
    seesFigure: (name) => expect(shown(page.getByRole("group", exactly(name)))).toBeVisible(),

    /** Until nothing has been drawn or moved for a few frames. */
    rests: () =>
      page.evaluate(async () => {
        let stillFrames = 0;
        const observer = new MutationObserver(() => (stillFrames = 0));
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        while (stillFrames++ < 6) await new Promise(requestAnimationFrame);
        observer.disconnect();
      }),
    /** A list draws a row only as it nears the view. */
    async scrollDownTo(target) {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width - 8, height / 3);
      await expect(async () => {
        await driver.rests();
        if (!(await target.isVisible())) await page.mouse.wheel(0, height / 2);
        expect(await target.isVisible()).toBe(true);
      }).toPass({ intervals: [0], timeout: 15_000 });
    },
    async save(name) {
      await driver.tap(name);
      await expect(page.getByRole("dialog")).toHaveCount(0);
    },
    async allowLocation() {
      await context.grantPermissions(["geolocation"]);
      await context.setGeolocation(at);
    },
    /** The test then sets the clock, and hands each fix to `window.onPosition`. */
    async scriptLocation() {
      await page.clock.install();
      await driver.sees("Add a vehicle and client to start");
      await page.evaluate(() => {
        navigator.geolocation.watchPosition = (onPosition) => void (window.onPosition = onPosition);
      });
      await driver.allowLocation();
    },
    async setUp(vehicle = "White van", client = "Parcel Loop") {
      await driver.tap("Add vehicle");
      await driver.type("Vehicle name", vehicle);
      await driver.save("Save vehicle");
      await driver.tap("Add client");
      await driver.type("Client name", client);
      await driver.save("Save client");
    },
    async startAt(reading) {
      await driver.type("Start odometer", reading);
      await driver.tap("Use current location");
      await driver.tap("Start");
      await driver.sees("Active Mission");
    },
    /** Steps of 30 m, at a speed that a car could do. */
    async drive(steps, direction) {
      for (let step = 0; step < steps; step++) {
        at =
          direction === "north"
            ? { ...at, latitude: at.latitude + 30 / 111_195 }
            : { ...at, longitude: at.longitude + 30 / 82_760 };
        await context.setGeolocation(at);
        await page.waitForTimeout(450);
      }
    },
    async addStop() {
      await driver.tap("Add Stop");
      await driver.save("Save stop");
    },
    async addMoney(kind, amount) {
      await driver.tap(`Add ${kind}`);
      await driver.type("Amount", amount);
      await driver.save(`Save ${kind.toLowerCase()}`);
    },
    async setPin(pin) {
      await driver.tap("Set a PIN");
      await driver.type("New PIN", pin);
      await driver.type("New PIN again", pin);
      await driver.save("Save PIN");
    },
    async addSecret(title, secret) {
      await driver.tap("Add entry");
      await driver.type("Title", title);
      await driver.type("Secret", secret);
      await driver.tap("Save entry");
      await expect(driver.button(`Copy ${title}`)).toBeVisible();
    },
  };
  return driver;
}

/** Every test also fails on a console error, or on a request to another origin. */
const test = base.extend({
  driver: async ({ page, context, baseURL }, run) => {
    const faults = [];
    page.on(
      "console",
      (message) => message.type() === "error" && faults.push(`${message.text()} ${message.location().url}`),
    );
    page.on("pageerror", (error) => faults.push(String(error)));
    context.on(
      "request",
      (request) => new URL(request.url()).origin !== baseURL && faults.push(request.url()),
    );
    await page.goto("/");
    await run(driverOn(page, context));
    expect(faults).toEqual([]);
  },
});

module.exports = { test, expect, driverOn };
