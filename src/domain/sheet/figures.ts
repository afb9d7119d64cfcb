// Numbers in cells. The forms' own readers judge them, once the column's decimal mark is known.
import { RuleError } from "../errors";
import { MAX_TYPED_LENGTH, readAmountCents, readDistance, readOdometer } from "../typedNumber";
import type { Unit } from "../units";
import type { Cell } from "./grid";

export type DecimalMark = "." | ",";

const NOTHING = /^(?:[^\w\s]{0,2} ?[-–—]+ ?[^\w\s]?|n\/?a|none|null)?$/i;
const NEGATIVE = /^([^\d(−–-]*)[-−–](.*)$|^(.*)-$|^([^\d(]*)\((.*)\)(\D*)$/;
/** As in "130,- €". */
const NO_CENTS = /[.,][-–—]+(?!\d)/;
const UNIT_WORD = /(?:^|[^a-z])(?:(km|kms|kilomet[a-z]*)|mi|miles?)(?![a-z])/i;

/** Blank, or a mark that says so. */
export const isNothing = (cell: Cell): boolean =>
  typeof cell === "string" && (cell === "" || NOTHING.test(cell));

export const isNegative = (cell: Cell): boolean =>
  typeof cell === "number" ? cell < 0 : /[1-9]/.test(cell) && NEGATIVE.test(cell.replace(NO_CENTS, ""));

export function unitIn(cell: Cell | undefined): Unit | undefined {
  const found = typeof cell === "string" && UNIT_WORD.exec(cell);
  return found ? (found[1] ? "km" : "mi") : undefined;
}

/** The decimal mark that a number shows, or "unclear" for one such as 1,250. */
export function markShownBy(cell: Cell): DecimalMark | "unclear" | undefined {
  const [, before, mark, after] =
    (typeof cell === "string" &&
      cell.length <= MAX_TYPED_LENGTH &&
      /(\d[\d.,'’\s]*)?([.,])(\d+)\D*$/.exec(cell)) ||
    [];
  if (mark !== "." && mark !== ",") return undefined;
  if (before?.includes(mark)) return mark === "." ? "," : ".";
  return after?.length === 3 && /^[1-9]\d{0,2}$/.test(before ?? "") ? "unclear" : mark;
}

/** Unsigned and unchecked, to see whether figures add up. */
export function roughSizeOf(cell: Cell | undefined = ""): number {
  if (typeof cell === "number") return Math.abs(cell);
  if (cell.length > MAX_TYPED_LENGTH || cell.startsWith("=")) return 0;
  const [, whole = "", decimals = "0"] = /^(.*?)(?:[.,](\d\d?|\d{4,})\D*)?$/s.exec(cell) ?? [];
  return Number(`${whole.replace(/\D/g, "")}.${decimals}`);
}

/** Figures that were rounded row by row may be this far from their total. */
const SLACK = 0.005;

export const areAboutEqual = (sum: number, total: number): boolean =>
  total > 0 && Math.abs(sum - total) <= total * SLACK;

/** What a spreadsheet shows for a formula that failed. */
export const isFormulaError = (cell: Cell): boolean =>
  typeof cell === "string" && cell.startsWith("#") && /^#(?:N\/A|[A-Z/0]+[!?])$/.test(cell);

/** Unsigned, without a unit, and with a computed value's long decimals apart. */
function digitsOf(cell: Cell, mark: DecimalMark): string | number {
  if (typeof cell === "number") return Math.abs(cell);
  if (cell.length > MAX_TYPED_LENGTH) return cell;
  if (cell.startsWith("="))
    throw new RuleError("It is a formula without its value. Save the file as a workbook.");
  const text = cell
    .replace(/^'|^\+/, "")
    .replace(NO_CENTS, "")
    .replace(NEGATIVE, "$1$2$3$4$5$6")
    .replace(/ ?(kms?|mi|miles?)\.?$/i, "");
  const [, whole = "", shown, decimals] = /^\D{0,3}([\d.,'’\s]*)([.,])(\d{3,})\D{0,4}$/.exec(text) ?? [];
  const isLong = shown && !whole.includes(shown) && (shown === mark || markShownBy(text) === shown);
  return isLong ? Number(`${whole.replace(/\D/g, "")}.${decimals}`) : text;
}

const typed = (digits: string | number) => (typeof digits === "number" ? digits.toFixed(2) : digits);
const groupMarkBeside = (mark: DecimalMark) => (mark === "." ? "," : ".");

/** Unsigned. Zero is no amount. */
export function centsIn(cell: Cell, mark: DecimalMark, currency: string): number | null {
  const text = typed(digitsOf(cell, mark));
  return /\d/.test(text) && !/[1-9]/.test(text)
    ? null
    : readAmountCents(text, { currency, groupMark: groupMarkBeside(mark) });
}

function unsigned(cell: Cell): Cell {
  if (isNegative(cell)) throw new RuleError("It can't be negative.");
  return cell;
}

/** Keeps the decimals of a computed distance, which would otherwise drift over a year's rows. */
export function distanceIn(cell: Cell, mark: DecimalMark): number {
  const digits = digitsOf(unsigned(cell), mark);
  const distance = readDistance(typed(digits), groupMarkBeside(mark));
  return typeof digits === "number" ? digits : distance;
}

export const readingIn = (cell: Cell, mark: DecimalMark): number =>
  readOdometer(typed(digitsOf(unsigned(cell), markShownBy(cell) === "unclear" ? groupMarkOf(cell) : mark)));

/** An odometer never shows three decimals, so the mark that it shows groups thousands, and the other is decimal. */
const groupMarkOf = (cell: Cell): DecimalMark => (String(cell).includes(",") ? "." : ",");

/** "4:30", "4h 30m", or a number of hours or, with `isInMinutes`, of minutes. */
export function minutesIn(cell: Cell, mark: DecimalMark, isInMinutes: boolean): number {
  const [whole, hours = 0, minutes = 0] =
    /^(?:(\d+) ?(?::|h[a-z]*) ?)?(?:(\d+) ?(m[a-z]*|:\d\d)?)?$/i.exec(String(cell)) ?? [];
  if (whole && /\D/.test(whole)) return Number(hours) * 60 + Number(minutes);
  const count = distanceIn(typeof cell === "string" ? cell.replace(/ ?h[a-z]*$/i, "") : cell, mark);
  return Math.round(isInMinutes ? count : count * 60);
}
