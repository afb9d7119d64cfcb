// A CSV file or a workbook as rows of cells.

import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import Papa from "papaparse";
import readWorkbook from "read-excel-file/universal";
import type { ByteSource } from "../backup/reader";
import { DAY_MS, formatTime, MINUTE_MS, YEARS } from "../calendar";
import { RuleError, rootCause } from "../errors";
import { formatNumber } from "../numberFormat";

/** A trip-by-trip tracker makes about 10,000 rows a year. */
export const SHEET_LIMITS = {
  rows: 120_000,
  cells: 4_000_000,
  lineLength: 100_000,
  fileMb: 40,
  unpackedMb: 100,
};

/** Blank is "". A workbook's dates and times become ISO text; its numbers stay numbers. */
export type Cell = string | number;

export interface Grid {
  /** A workbook's sheet has one. */
  name: string | null;
  rows: Cell[][];
  /** The line on which each row begins. */
  lines: number[];
}

const MB = 1024 ** 2;
const DELIMITERS = [",", ";", "\t", "|"];
/** A spreadsheet may save blank rows as far as this. */
const LAST_SPREADSHEET_ROW = 2 ** 20;
const SAMPLE_LENGTH = 50_000;
const SAVE_AGAIN = "Save it again as an Excel workbook (.xlsx) or as CSV UTF-8.";

function checkSize(rows: number, cells: number): void {
  if (rows <= SHEET_LIMITS.rows && cells <= SHEET_LIMITS.cells) return;
  const limit =
    rows > SHEET_LIMITS.rows
      ? `${formatNumber(SHEET_LIMITS.rows)} rows`
      : `${formatNumber(SHEET_LIMITS.cells)} cells`;
  throw new RuleError(`The file has more than ${limit}. Bring it in a year at a time.`);
}

/** A row is counted only once it has been split, and a blank one never, so these are checked first. */
function checkLines(text: string): void {
  for (let [line, from] = [1, 0]; from < text.length; line++) {
    const next = text.indexOf("\n", from) + 1 || text.length;
    if (next - from > SHEET_LIMITS.lineLength)
      throw new RuleError(`Line ${line} is longer than ${formatNumber(SHEET_LIMITS.lineLength)} characters.`);
    if (line > LAST_SPREADSHEET_ROW) checkSize(line, 0);
    from = next;
  }
}

/** A computed number that was saved as "4.25E+04" is that number. */
function textCell(written: string): Cell {
  const text = (/^[\s．，：／－０-９]+$/.test(written) ? written.normalize("NFKC") : written).trim();
  return /^-?\d([.,]\d+)?e[+-]\d\d?$/i.test(text) ? Number(text.replace(",", ".")) : text;
}

/** `rate` says how much a few rows look like a table that can be read. */
function csvGrid(bytes: Uint8Array, rate: (rows: Cell[][]) => number): Grid {
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, "\n").replace(/\0/g, "");
  if (text.includes("\ufffd"))
    throw new RuleError(`The file is not a workbook, and not text in UTF-8. ${SAVE_AGAIN}`);
  checkLines(text);
  // Papa's own guess goes by the first rows, which may be a title.
  const [[delimiter] = [","]] = DELIMITERS.map(
    (mark) =>
      [mark, rate(Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), { delimiter: mark }).data)] as const,
  ).sort((one, other) => other[1] - one[1]);

  const grid: Grid = { name: null, rows: [], lines: [] };
  let [line, cells, counted] = [1, 0, 0];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    // The fast mode splits the whole file before any row can be counted.
    fastMode: false,
    step({ data, errors, meta }) {
      if (errors.length > 0) throw new RuleError(`Line ${line} has a quotation mark that is not closed.`);
      const row = data.map(textCell);
      if (row.some((cell) => cell !== "")) {
        grid.lines.push(line);
        checkSize(grid.rows.push(row), (cells += row.length));
      }
      for (; counted < meta.cursor; counted++) if (text.charCodeAt(counted) === 10) line++;
    },
  });
  return grid;
}

/** The reader fills every row and column up to the farthest value, so how far that lies is checked first. */
function reachOf(xml: string): { rows: number; cells: number } {
  let [rows, columns] = [0, 0];
  for (const [, letters = "", row] of xml.matchAll(/[<:]c [^>]*?\br="([A-Z]+)(\d+)"(?:[^>]*[^/>])?>/g)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(
      columns,
      parseInt(
        letters.replace(/./g, (letter) => (parseInt(letter, 36) - 9).toString(27)),
        27,
      ),
    );
  }
  // No spreadsheet has a row of eight digits.
  return { rows: /[<:]row [^>]*?\br="\d{8}/.test(xml) ? Infinity : rows, cells: rows * columns };
}

/** Unpacked here, under the limit. The reader would do it in a Worker, which a phone lacks. */
function unpacked(bytes: Uint8Array): Uint8Array {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.xml(\.rels)?$/.test(name)) return false;
      if ((size += originalSize) <= SHEET_LIMITS.unpackedMb * MB) return true;
      throw new RuleError(`The workbook is larger than ${SHEET_LIMITS.unpackedMb} MB when it is unpacked.`);
    },
  });
  const total = { rows: 0, cells: 0 };
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    const { rows, cells } = reachOf(xml);
    checkSize((total.rows += rows), (total.cells += cells));
    // The reader would make a blank of "#REF!", and the row would come in without its amount.
    if (xml.includes(' t="e"')) parts[name] = strToU8(xml.replace(/([<:]c [^>]*?\bt=")e"/g, '$1str"'));
  }
  return zipSync(parts, { level: 0 });
}

/** A workbook keeps a time, or a length of time, as part of a day since one of these. */
const DAY_ZERO = { usual: Date.UTC(1899, 11, 30), mac: Date.UTC(1904, 0, 1) };

function cellOf(value: unknown): Cell {
  if (!(value instanceof Date)) return typeof value === "number" ? value : textCell(String(value ?? ""));
  const instant = Math.round(value.getTime() / 1000) * 1000;
  const sinceZeroMs = instant - (instant < DAY_ZERO.mac ? DAY_ZERO.usual : DAY_ZERO.mac);
  if (instant < Date.UTC(YEARS.first, 0)) return formatTime(Math.floor(sinceZeroMs / MINUTE_MS), true);
  return new Date(instant).toISOString().slice(0, instant % DAY_MS === 0 ? 10 : 16);
}

async function workbookGrids(bytes: Uint8Array): Promise<Grid[]> {
  try {
    return (await readWorkbook(unpacked(bytes).buffer as ArrayBuffer)).map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(cellOf)),
      lines: data.map((_, index) => index + 1),
    }));
  } catch (error) {
    if (error instanceof RuleError) throw error;
    throw new RuleError(`The file can't be read as a workbook (${rootCause(error)}). ${SAVE_AGAIN}`);
  }
}

export async function readGrids(file: ByteSource, rate: (rows: Cell[][]) => number): Promise<Grid[]> {
  if (file.size > SHEET_LIMITS.fileMb * MB)
    throw new RuleError(`The file is larger than ${SHEET_LIMITS.fileMb} MB.`);
  const bytes = await file.read(0, file.size);
  const isZip = strFromU8(bytes.subarray(0, 4), true) === "PK\x03\x04";
  return isZip ? workbookGrids(bytes) : [csvGrid(bytes, rate)];
}
