// The library makes the workbook's parts, styles and text table. Rows are streamed into its sheets from here:
// it would build them all at once, which takes seconds for a year's stops and can show no progress.
import { Util, Workbook } from "excel-builder-vanilla";
import { Zip, ZipDeflate } from "fflate";
import { DAY_MS, MINUTE_MS } from "../calendar";
import { sumOf } from "../numberFormat";
import { withoutControls } from "./markup";
import { type Cell, type FigureKind, isFigure } from "./table";

export interface Sheet {
  name: string;
  /** An array will do. A long list makes its cells only as they are asked for, which spares the collector. */
  rows: { length: number; slice(from: number, to: number): Cell[][] };
  boldRows: number[];
}

/** Spreadsheets count days from 30 December 1899. */
const DAYS_BEFORE_1970 = 25_569;
const ROWS_PER_STEP = 500;
const BOLD = { font: { bold: true } };
const WIDTHS = { least: 12, most: 48, sampleRows: 200 };

const same = (value: number) => value;
const timeOfDay = (ms: number) => ms - Math.floor(ms / DAY_MS) * DAY_MS;

const NUMBERS: Record<FigureKind, { format?: string; of(value: number): number }> = {
  count: { of: same },
  cents: { format: "#,##0.00", of: (cents) => cents / 100 },
  mills: { format: "0.00#", of: (mills) => mills / 1000 },
  distance: { format: "#,##0.0#", of: (distance) => Math.round(distance * 1e6) / 1e6 },
  reading: { of: same },
  degrees: { of: (degrees) => Math.round(degrees * 1e6) / 1e6 },
  share: { format: "0.0%", of: same },
  durationMs: { format: "[h]:mm", of: (ms) => Math.round(ms / MINUTE_MS) / (DAY_MS / MINUTE_MS) },
  day: { format: "yyyy-mm-dd", of: (ms) => Math.floor(ms / DAY_MS) + DAYS_BEFORE_1970 },
  time: { format: "hh:mm", of: (ms) => Math.floor(timeOfDay(ms) / MINUTE_MS) / (DAY_MS / MINUTE_MS) },
};

/** A spreadsheet would read "_x0041_" as "A". */
const literal = (text: string) => withoutControls(text).replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_");

function rowWriter(workbook: Workbook) {
  const styleOf = (style: object) => workbook.getStyleSheet().createFormat(style).id;
  const stylesIn = (look: object) =>
    Object.fromEntries(
      Object.entries(NUMBERS).map(([kind, { format }]) => [kind, ` s="${styleOf({ ...look, format })}"`]),
    );
  const [plain, bold] = [stylesIn({}), stylesIn(BOLD)];
  const boldText = ` s="${styleOf(BOLD)}"`;
  const texts = new Map<string, number>();

  function textIndex(text: string): number {
    const index = texts.get(text) ?? workbook.sharedStrings.addString(literal(text));
    if (index === texts.size) texts.set(text, index);
    return index;
  }

  return (cells: readonly Cell[], number: number, isBold: boolean): string => {
    let xml = `<row r="${number}">`;
    cells.forEach((cell, column) => {
      if (!cell) return;
      const start = `<c r="${Util.positionToLetterRef(column + 1, number)}"`;
      xml += isFigure(cell)
        ? `${start}${(isBold ? bold : plain)[cell.kind]}><v>${NUMBERS[cell.kind].of(cell.value)}</v></c>`
        : `${start}${isBold ? boldText : ""} t="s"><v>${textIndex(cell)}</v></c>`;
    });
    return `${xml}</row>`;
  };
}

function widthsOf({ rows }: Sheet): number[] {
  const widths: number[] = [];
  // A title or a caption runs on into the empty cells beside it.
  for (const row of rows.slice(0, WIDTHS.sampleRows).filter(({ length }) => length > 1))
    row.forEach((cell, column) => {
      const needed = typeof cell === "string" ? Math.min(WIDTHS.most, cell.length + 2) : 0;
      widths[column] = Math.max(widths[column] ?? WIDTHS.least, needed);
    });
  return widths;
}

function addSheet(workbook: Workbook, sheet: Sheet) {
  const worksheet = workbook.createWorksheet({ name: sheet.name });
  const widths = widthsOf(sheet);
  worksheet.setColumns(widths.map((width) => ({ width })));
  workbook.addWorksheet(worksheet);
  return { ...sheet, lastCell: Util.positionToLetterRef(widths.length, sheet.rows.length) };
}

/** Hands over the file's bytes piece by piece, and waits for `onProgress` after each run of rows. */
export async function writeWorkbook(
  sheets: readonly Sheet[],
  write: (bytes: Uint8Array) => Promise<void>,
  onProgress: (share: number) => Promise<void>,
): Promise<void> {
  const workbook = new Workbook();
  // The library's first fill is an empty element, which openpyxl, and so pandas, refuses.
  workbook.getStyleSheet().fills[0] = { type: "pattern", patternType: "none" };
  const rowXml = rowWriter(workbook);
  const added = new Map(
    sheets.map((sheet, index) => [`/xl/worksheets/sheet${index + 1}.xml`, addSheet(workbook, sheet)]),
  );
  const { "/xl/sharedStrings.xml": stillEmpty, ...parts } = await workbook.generateFiles();

  const [encoder, zipped] = [new TextEncoder(), [] as Uint8Array[]];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    zipped.push(bytes);
  });
  const rowCount = sumOf(sheets, ({ rows }) => rows.length);
  let rowsDone = 0;

  async function flush() {
    for (const bytes of zipped.splice(0)) await write(bytes);
  }
  function open(path: string) {
    const entry = new ZipDeflate(path.slice(1), { level: 1 });
    zip.add(entry);
    return (xml: string, isLast = false) => entry.push(encoder.encode(xml), isLast);
  }

  for (const [path, xml] of Object.entries(parts)) {
    const [push, sheet] = [open(path), added.get(path)];
    if (!sheet) {
      push(xml, true);
      continue;
    }
    const [before, after] = xml.replace('ref="A1"', `ref="A1:${sheet.lastCell}"`).split("<sheetData/>");
    push(`${before}<sheetData>`);
    for (let first = 0; first < sheet.rows.length; first += ROWS_PER_STEP) {
      const rows = sheet.rows.slice(first, first + ROWS_PER_STEP);
      const numbered = (cells: Cell[], at: number) =>
        rowXml(cells, first + at + 1, sheet.boldRows.includes(first + at));
      push(rows.map(numbered).join(""));
      rowsDone += rows.length;
      await flush();
      if (rows.length === ROWS_PER_STEP) await onProgress(rowsDone / rowCount);
    }
    push(`</sheetData>${after}`, true);
  }
  open("/xl/sharedStrings.xml")(workbook.sharedStrings.toXML().toString(), true);
  zip.end();
  await flush();
}
