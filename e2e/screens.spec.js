// Visits every screen, checks it with axe and leaves its picture in test-results/screens.
const { AxeBuilder } = require("@axe-core/playwright");
const { driverOn, expect, test } = require("./driver");

const LOOKS = [
  { colorScheme: "dark", viewport: { width: 320, height: 640 } },
  { colorScheme: "light", viewport: { width: 430, height: 900 } },
  ...(process.env.ALL_LOOKS
    ? [
        { colorScheme: "light", viewport: { width: 320, height: 640 } },
        { colorScheme: "dark", viewport: { width: 430, height: 900 } },
      ]
    : []),
];

for (const look of LOOKS) {
  const lookName = `${look.colorScheme}-${look.viewport.width}`;

  async function inspect(page, name) {
    await driverOn(page).rests();
    await page.screenshot({ path: `test-results/screens/${lookName}/${name}.png` });
    // The app has no frames, so axe needs no second page to gather its results in.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
    const { violations } = await axe.analyze();
    const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
    expect.soft(serious.map(({ id, nodes }) => `${name}: ${id} ${nodes[0].html.slice(0, 200)}`)).toEqual([]);
  }

  test.describe(lookName, () => {
    test.use(look);

    test("the screens of a first day", async ({ page, driver }) => {
      await driver.sees("Add a vehicle and client to start");
      await inspect(page, "fresh");
      await driver.tap("Add vehicle");
      await inspect(page, "vehicle-sheet");
      await driver.tap("Close");
      await driver.setUp();
      await driver.allowLocation();
      await driver.tap("Start Mission");
      await inspect(page, "start");
      await driver.startAt("1000");
      await driver.drive(5, "east");
      await driver.addStop();
      await driver.drive(4, "north");
      await driver.tap("Add Income");
      await driver.type("Amount", "86.50");
      await inspect(page, "income-sheet");
      await driver.save("Save income");
      await driver.tap("Add Stop");
      await inspect(page, "stop-sheet");
      await driver.save("Save stop");
      await driver.scrollDownTo(driver.button("Mark Stop 1 done"));
      await driver.tap("Mark Stop 1 done");
      await inspect(page, "active-list");
      await page.getByRole("timer").last().scrollIntoViewIfNeeded();
      await inspect(page, "active");
      await driver.tap("Back");
      await inspect(page, "home-running");
      await driver.tap("End Mission");
      await driver.type("End odometer", "4000");
      await inspect(page, "end");
      await driver.tap("Save mission");
      await inspect(page, "question");
      await driver.tap("Yes, it's right");
      await driver.tap("Vault");
      await driver.setPin("4821");
      await driver.addSecret("Mill Road depot", "#4471");
      await inspect(page, "vault");
      await driver.tap(/^Mill Road depot/);
      await inspect(page, "vault-entry");
      await driver.tap("Back");
      await driver.tap("Lock the vault");
      await inspect(page, "vault-locked");
      await driver.tap("Back");
      await driver.tap("Settings");
      await inspect(page, "settings");
      for (const list of ["Clients", "Vehicles", "Sources"]) {
        await driver.tap(list);
        await inspect(page, list.toLowerCase());
        await driver.tap("Back");
      }
      await driver.tap(/^Reports/);
      await inspect(page, "reports");
      await driver.tap(/^Mileage allowance/);
      await inspect(page, "mileage-rate");
      await driver.tap("Close");
      await driver.tap("Back");
      await driver.tap(/^Export and import/);
      await inspect(page, "backup");
      await driver.tap("Back");
      await driver.tap(/^Bring in past work/);
      const buffer = Buffer.from(
        "Date,Client,Miles,Pay\n2025-02-23,Café Nord,40.5,102\n2025-02-30,Café Nord,8,20",
      );
      page.once("filechooser", (chooser) =>
        chooser.setFiles({ name: "rounds.csv", mimeType: "text/csv", buffer }),
      );
      await driver.tap("Choose a file");
      await expect(driver.button("Bring it in")).toBeVisible();
      await inspect(page, "spreadsheet");
    });

    test("the screens of the sample", async ({ page, driver }) => {
      await driver.tap("Look around with sample data");
      await driver.sees("Recent missions");
      await inspect(page, "home");
      await driver.tab("History");
      await inspect(page, "history");
      await driver.tap("Failed");
      await inspect(page, "history-failed");
      await driver.tap(/· Failed/);
      await inspect(page, "stop");
      await driver.tap("Back");
      await driver.tap("Only failed stops");
      await driver.tap(/ mi · /);
      await driver.field("Replay position").fill("0.4");
      await inspect(page, "mission");
      await driver.text("Activity").evaluate((title) => title.scrollIntoView({ block: "center" }));
      await inspect(page, "mission-list");
      await driver.tap("Edit mission");
      await inspect(page, "mission-edit");
      await driver.tap("Back");
      await driver.tap("Back");
      await driver.tab("Money");
      await driver.tap("Previous month");
      await inspect(page, "money");
      await driver.tap("Add transaction");
      await inspect(page, "transaction");
      await driver.tap("Back");
      await driver.tab("Stats");
      await inspect(page, "stats");
      const inspectCard = async (name, title) => {
        await driver.scrollDownTo(driver.text(title));
        await driver.text(title).evaluate((heading) => heading.parentElement.parentElement.scrollIntoView());
        await inspect(page, `stats-${name}`);
      };
      await inspectCard("sources", "Income by source");
      await inspectCard("daily", "Daily net");
      await driver.choose("Clients");
      await inspect(page, "stats-clients");
      await driver.choose("Efficiency");
      await driver.choose("Year");
      await driver.tap("Previous year");
      await page.getByRole("img", { name: /^Net per hour by month/ }).click();
      await inspectCard("rates", /^What does an hour/);
      await inspectCard("sum", "From cash to earned");
      await driver.scrollDownTo(driver.button("Next hour"));
      await driver.tap("Next hour");
      await inspectCard("hours", "When should I work?");
      await inspectCard("time", "Where does my time go?");
      await driver.tap("See the records");
      await inspect(page, "records");
      await driver.tap("Back");
      await driver.tab("Home");
      await driver.tap(/^Record payout/);
      await driver.tap(/^Pays for/);
      await inspect(page, "payout");
      await driver.tap("Close");
      await driver.tap("Exit sample");
      await driver.sees("Add a vehicle and client to start");
    });
  });
}
