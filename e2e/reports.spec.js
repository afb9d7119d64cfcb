const { readFileSync } = require("node:fs");
const readXlsx = require("read-excel-file/universal");
const { test, expect } = require("./driver");

/** Taps, and gives the page that went to the print dialog. */
async function printedBy(page, tap) {
  await page.evaluate(() => {
    window.printed = new Promise((resolve) =>
      // Capturing, so as to come before the app's own listener.
      document.addEventListener(
        "load",
        ({ target }) => (target.contentWindow.print = () => resolve(target.srcdoc)),
        { capture: true, once: true },
      ),
    );
  });
  await tap();
  return page.evaluate(() => window.printed);
}

async function download(page, tap) {
  const [file] = await Promise.all([page.waitForEvent("download"), tap()]);
  return new Uint8Array(readFileSync(await file.path())).buffer;
}

const pageCount = (pdf) => pdf.toString("latin1").match(/\/Type \/Page\b/g).length;

test("a year's report prints and downloads, and a failed stop is found and printed", async ({
  page,
  context,
  driver,
}) => {
  await driver.tap("Look around with sample data");
  await driver.sees("Recent missions");
  await driver.tab("Money");
  await driver.tap("Previous month");
  await driver.tap("Reports");
  await driver.choose("Year");
  await driver.sees(/^Year begins/);
  const report = await printedBy(page, () => driver.tap("Share PDF"));
  const sheets = await readXlsx(await download(page, () => driver.tap("Workbook")));
  const missionCount = sheets[1].data.length - 1;
  await driver.seesFigure(`Missions: ${missionCount}`);

  await driver.tap("Back");
  await driver.tab("History");
  await driver.tap("Failed");
  await driver.tap(/· Failed/);
  const stop = await printedBy(page, () => driver.tap("Share PDF"));

  const paper = await context.newPage();
  for (const format of ["A4", "Letter"]) {
    await paper.setContent(stop);
    expect(pageCount(await paper.pdf({ format }))).toBe(1);
  }
  await paper.setContent(report);
  await expect(paper.getByText(/^by (odometer|GPS)|^as typed/)).toHaveCount(missionCount);
});
