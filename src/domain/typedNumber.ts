import { RuleError } from "./errors";
import { MAX_AMOUNT_CENTS } from "./money";
import { formatNumber } from "./numberFormat";
import { region } from "./region";

export const MAX_ODOMETER = 9_999_999;
export const MAX_TYPED_LENGTH = 40;

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
// Groups of three, or India's groups of two before the last, then decimals behind another mark.
const GROUPED = /^((?!0\D)\d{1,3}([., '])(?:(?:\d{3}\2)*|(?:\d{2}\2)*)\d{3})(?:(?!\2)[.,](\d*))?$/;
const CURRENCY_SIGN = "(?:[A-Z]{0,3}[$£¥₠-⃀]|[A-Z]{3})";
const AROUND_AMOUNT = new RegExp(`^${CURRENCY_SIGN}|${CURRENCY_SIGN}$`, "g");

/** Turns the digits and marks of other keyboards into ASCII. */
function toAscii(text: string): string {
  if (text.length > MAX_TYPED_LENGTH) throw new RuleError("That is too long to be a number.");
  return text
    .replace(/[٠-٩۰-۹０-９]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[٫．]/g, ".")
    .replace(/，/g, ",")
    .replace(/[’٬]/g, "'")
    .replace(/[\u200e\u200f]/g, "")
    .replace(/\s+/g, " ")
    .trim();
}

/** Reads digits straight into hundredths or thousandths, never through a float. `marksThousands` settles "1,250". */
function readScaled(
  text: string,
  noun: string,
  marksThousands: (mark: string) => boolean,
  places: 2 | 3 = 2,
): number {
  if (text === "") throw new RuleError(`Enter the ${noun}.`);
  if (/^[-−–]|-$/.test(text)) throw new RuleError(`The ${noun} can't be negative.`);
  const plain = PLAIN.exec(text);
  const grouped = GROUPED.exec(text);
  const isGrouped = grouped && (!plain || marksThousands(grouped[2] ?? ""));
  const [whole = "", decimals = ""] = isGrouped ? [grouped[1], grouped[3]] : [plain?.[1], plain?.[2]];
  if (whole + decimals === "")
    throw new RuleError(`The ${noun} must be a number: digits and one decimal mark.`);
  if (decimals.length > places)
    throw new RuleError(`The ${noun} can have at most ${places === 2 ? "two" : "three"} decimals.`);
  return Number(whole.replace(/\D/g, "") + decimals.padEnd(places, "0"));
}

function withoutCurrency(typed: string, currency: string): string {
  let text = toAscii(typed).replace(AROUND_AMOUNT, "");
  if (/^[^\d.,-]/.test(currency)) {
    if (text.startsWith(currency)) text = text.slice(currency.length);
    else if (text.endsWith(currency)) text = text.slice(0, -currency.length);
  }
  return text.trim() || typed.trim();
}

export function readAmountCents(
  typed: string,
  { currency = "", groupMark = region().marks.group } = {},
): number {
  const cents = readScaled(withoutCurrency(typed, currency), "amount", (mark) => mark === groupMark);
  if (cents === 0) throw new RuleError("The amount must be more than zero.");
  if (cents > MAX_AMOUNT_CENTS) {
    throw new RuleError(`The amount can be at most ${formatNumber(MAX_AMOUNT_CENTS / 100, 2)}.`);
  }
  return cents;
}

export const MAX_RATE_MILLS = 1_000_000_000;

/** In thousandths, since a rate for a mile is often such as 0.725. */
export function readRateMills(typed: string, currency = ""): number {
  const mills = readScaled(
    withoutCurrency(typed, currency),
    "rate",
    (mark) => mark === region().marks.group,
    3,
  );
  if (mills === 0) throw new RuleError("The rate must be more than zero.");
  if (mills > MAX_RATE_MILLS)
    throw new RuleError(`The rate can be at most ${formatNumber(MAX_RATE_MILLS / 1000)}.`);
  return mills;
}

const withoutUnit = (typed: string) => toAscii(typed).replace(/ ?(mi|km)$/i, "");

/** An odometer never shows three decimals, so a mark before three digits always groups thousands. */
export function readOdometer(typed: string): number {
  const reading = readScaled(withoutUnit(typed), "odometer reading", () => true) / 100;
  if (reading > MAX_ODOMETER) {
    throw new RuleError(`The odometer reading can be at most ${formatNumber(MAX_ODOMETER)}.`);
  }
  return reading;
}

const MAX_DISTANCE = 99_999;

/** In the unit that the field shows. */
export function readDistance(typed: string, groupMark: string = region().marks.group): number {
  const distance = readScaled(withoutUnit(typed), "distance", (mark) => mark === groupMark) / 100;
  if (distance > MAX_DISTANCE)
    throw new RuleError(`The distance can be at most ${formatNumber(MAX_DISTANCE)}.`);
  return distance;
}
