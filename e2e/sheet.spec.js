const { expect, test } = require("./driver");

test("a spreadsheet is brought in, and found in the year's report", async ({ page, driver }) => {
  const year = new Date().getFullYear() - 1;
  const rows = [
    "My rounds",
    "Date;Start;End;Client;Distance (mi);Earnings;Fuel",
    `23.02.${year};17:00;21:00;Café Nord;40,5;1.020,00;12,50`,
    `14.11.${year};22:00;01:00;Café Nord;20;80;`,
  ];
  await driver.tap("Bring in past work");
  page.once("filechooser", (chooser) =>
    chooser.setFiles({ name: "rounds.csv", mimeType: "text/csv", buffer: Buffer.from(rows.join("\r\n")) }),
  );
  await driver.tap("Choose a file");
  await driver.seesFigure("Hours: 7:00");
  await driver.tap("Bring it in");
  await driver.sees("2 missions and 3 transactions brought in");

  await page.goto(`/reports?from=${year}-01-01&to=${year}-12-31`);
  for (const figure of ["Income: $1,100.00", "Expenses: $12.50", "Distance: 60.5 mi"])
    await driver.seesFigure(figure);
  const [download] = await Promise.all([page.waitForEvent("download"), driver.tap(/workbook/i)]);

  await page.goto("/sheet");
  const path = await download.path();
  page.once("filechooser", (chooser) => chooser.setFiles(path));
  await driver.tap("Choose a file");
  await driver.sees(/^5 rows left out/);
  await expect(driver.button("Bring it in")).toBeDisabled();
});
