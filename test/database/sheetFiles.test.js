// The kinds of file that a spreadsheet comes in, and those that are refused.
import { strToU8, unzipSync, zipSync } from "fflate";
import { readTables } from "@/domain/sheet/table";
import { at, HOUR, openTestRepository } from "../support/records";
import { planOf, sourceOf, workbookOf } from "../support/sheets";

const MILE = 1609.344;

let repository;
beforeEach(async () => void (repository = await openTestRepository()));

test.each([
  ["0", 46_083],
  ["1", 44_621],
])("a workbook with date1904=%s gives the same dates and times", async (isMac, serial) => {
  const typed = (kind, value) => ({ kind, value });
  const rows = [
    ["Date", "Start", "End", "Miles"],
    [typed("day", 0), typed("time", 9 * HOUR), typed("time", 17.5 * HOUR), typed("distance", 12.345)],
  ];
  const parts = unzipSync(await workbookOf([{ name: "Trips", rows }]));
  const edit = (path, from, to) =>
    (parts[path] = strToU8(Buffer.from(parts[path]).toString().replace(from, to)));
  edit("xl/workbook.xml", "<sheets", `<workbookPr date1904="${isMac}"/><sheets`);
  edit("xl/worksheets/sheet1.xml", "25569", serial);
  expect((await planOf(repository, zipSync(parts))).missions).toMatchObject([
    { startAt: at("2026-03-02 09:00"), endAt: at("2026-03-02 17:30"), distanceM: 12.345 * MILE },
  ]);
});

describe("a file is refused with its cause", () => {
  async function workbookWith(change) {
    const parts = unzipSync(
      await workbookOf([
        {
          name: "Trips",
          rows: [
            ["Date", "Miles"],
            ["2026-03-02", "5"],
          ],
        },
      ]),
    );
    const path = "xl/worksheets/sheet1.xml";
    return zipSync({ ...parts, [path]: strToU8(change(Buffer.from(parts[path]).toString())) }, { level: 1 });
  }

  test.each([
    ["No table was found", () => ""],
    ["No table was found", () => "Date,Miles\n"],
    ["not text in UTF-8", () => Buffer.from("Date,Client,Miles\n2026-03-02,Café,5", "latin1")],
    ["not text in UTF-8", () => Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16])],
    ["Line 2 has a quotation mark", () => 'Date,Miles,Notes\n2026-03-02,5,"open\n2026-03-03,6,'],
    ["can't be read as a workbook", async () => (await workbookWith((xml) => xml)).subarray(0, 900)],
    ["more than 120,000 rows", () => `Date,Miles\n${"2026-03-02,5\n".repeat(120_000)}`],
    [
      "more than 120,000 rows",
      () => workbookWith((xml) => xml.replace(/r="([AB]?)2"/g, (_, column) => `r="${column}900000"`)),
    ],
    ["more than 120,000 rows", () => "\n".repeat(2e6)],
    ["Line 2 is longer than 100,000", () => `Date,Miles\n${",".repeat(2e5)}`],
    ["more than 4,000,000 cells", () => workbookWith((xml) => xml.replace('r="B2"', 'r="XFD9000"'))],
    [
      "larger than 100 MB when it is unpacked",
      () => workbookWith((xml) => xml + " ".repeat(101 * 1024 ** 2)),
    ],
  ])("%s", async (cause, make) => {
    await expect(readTables(sourceOf(await make()))).rejects.toMatchObject({
      name: "RuleError",
      message: expect.stringContaining(cause),
    });
  });

  test("past the size limit, before any of it is read", async () => {
    const read = jest.fn();
    await expect(readTables({ size: 41 * 1024 ** 2, read })).rejects.toThrow("larger than 40 MB");
    expect(read).not.toHaveBeenCalled();
  });
});

test("tabs, a row of units, full-width digits and exponents give the same plan", async () => {
  const rows = ["Date\tDistance\tCosts", "\tkm\t-", "2026-03-02\t1.25E+01\t３．５０"];
  expect(await planOf(repository, rows.join("\r\n"))).toMatchObject({
    distanceM: 12_500,
    expenseCents: 350,
    reasons: [],
    questions: {},
  });
});
