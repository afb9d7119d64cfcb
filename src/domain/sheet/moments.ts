// Dates and times as people and programs write them.
import { type Day, dayAt, DAY_MS, isDay, MINUTE_MS, utcOffsetAt } from "../calendar";
import { RuleError } from "../errors";
import { wallTimeAt } from "../missionClock";
import type { Cell } from "./grid";

/** Either part may be missing. */
export interface Moment {
  day?: Day;
  minute?: number;
}

/** How each month's name begins in English, German, French, Spanish, Italian, Dutch and Portuguese. */
const MONTHS = [
  /^(jan|jän|ene|gen)/,
  /^f[eé][bv]/,
  /^(m[aä]r|mrt|maa|mrz)/,
  /^(apr|avr|abr)/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ao[uû]|ago)/,
  /^se[pt]/,
  /^(o[ckut]t)/,
  /^nov/,
  /^(d[eé][cz]|dic)/,
];
/** Spreadsheets count days from 30 December 1899; these are the years 1982 to 2118. */
const SERIALS = { first: 30_000, last: 80_000, of1970: 25_569 };

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun|mo|di|mi|do|fr|sa|so)[a-z]*\.?,? +(?=\d|[a-z]+\.? \d)/;
const YEAR_FIRST = /^(\d{4})(?:[-/.] ?(\d\d?)[-/.] ?(\d\d?)|(\d\d)(\d\d))(?!\d)/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?!\d)/;
const NAME_FIRST = /^([^\d\s.]{3,})\.?[ -](\d\d?)(?:st|nd|rd|th)?,?[ -](\d{4}|\d\d)(?![\d:])/;
const NAME_SECOND = /^(\d\d?)(?:st|nd|rd|th|\.)?[ -/]?([^\d\s./-]{3,}?)\.?,?[ -/](\d{4}|\d\d)(?![\d:])/;
const TIME =
  /^(\d\d?)(?:[:.h]?(\d\d)(?::\d\d(?:\.\d+)?)?)? ?(?:([ap])\.? ?m?\.?|h|uhr)?(?: ?(z|utc|gmt)?([+-]\d\d)?:?(\d\d)?(?: utc)?| [a-z]{2,4})$/;

const plain = (cell: Cell) => String(cell).toLowerCase().replace(/\s+/g, " ").replace(WEEKDAY, "");

export const saysHalfOfDay = (cell: Cell): boolean => /\d ?[ap]\.? ?m?\.?(?![a-z])/i.test(String(cell));

/** What a date says of the order: true for day first, false for month first, "unclear" if it could be either. */
export function orderShownBy(cell: Cell): boolean | "unclear" | undefined {
  const [, first = 0, , second = 0] = YEAR_LAST.exec(plain(cell))?.map(Number) ?? [];
  if (first === second) return undefined;
  return first > 12 ? true : second > 12 ? false : "unclear";
}

/** The year, month and day at the start of the text, and how much of it they take. */
function dateIn(
  text: string,
  isDayFirst: boolean,
): [whole: string, ...parts: (string | number | undefined)[]] | null {
  const month = (name = "") => MONTHS.findIndex((pattern) => pattern.test(name)) + 1;
  let found;
  if ((found = YEAR_FIRST.exec(text)))
    return [found[0], found[1], found[2] ?? found[4], found[3] ?? found[5]];
  if ((found = YEAR_LAST.exec(text)))
    return [found[0], found[4], found[isDayFirst ? 3 : 1], found[isDayFirst ? 1 : 3]];
  if ((found = NAME_FIRST.exec(text))) return [found[0], found[3], month(found[1]), found[2]];
  if ((found = NAME_SECOND.exec(text))) return [found[0], found[3], month(found[2]), found[1]];
  return null;
}

function serialMoment(serial: number): Moment | null {
  if (serial >= 0 && serial < 1) return { minute: Math.floor(Math.round((serial * DAY_MS) / 1000) / 60) };
  if (!(serial >= SERIALS.first && serial < SERIALS.last)) return null;
  const instant = Math.round(((serial - SERIALS.of1970) * DAY_MS) / 1000) * 1000;
  return Number.isInteger(serial) ? { day: dayAt(instant, 0) } : wallTimeAt(instant, 0);
}

/** Null if the cell is no date or time. A time with a UTC offset is moved to the phone's clock. */
export function momentOf(cell: Cell, isDayFirst: boolean): Moment | null {
  const isSerial =
    typeof cell === "number" ? cell < 1 || cell > 2400 : /^(\d{5}([.,]\d+)?|0[.,]\d{3,})$/.test(cell);
  const serial = isSerial && serialMoment(Number(String(cell).replace(",", ".")));
  if (serial) return serial;
  // A number such as 9.3 could be half past or eighteen minutes past.
  if (typeof cell === "number" && !Number.isInteger(cell)) return null;

  const text = plain(cell);
  const [whole = "", year, ...monthAndDay] = dateIn(text, isDayFirst) ?? [];
  const day = whole
    ? [String(year).padStart(4, "20"), ...monthAndDay.map((part) => String(part).padStart(2, "0"))].join("-")
    : undefined;
  if (day && !isDay(day)) return null;
  const rest = text.slice(whole.length).replace(/^(?:t|[ ,.-]*(?:at )?)/, "");
  if (rest === "") return { day };

  const [, hours, minutes = 0, half, utc, offsetHours, offsetMinutes = 0] = TIME.exec(rest) ?? [];
  const hour = half ? (Number(hours) % 12) + (half === "p" ? 12 : 0) : Number(hours);
  const minute = hour * 60 + Number(minutes);
  if (!(minute <= 24 * 60 && Number(minutes) < 60) || (half && Number(hours) > 12)) return null;
  if (!day || !(utc ?? offsetHours)) return { day, minute };
  const offsetMin =
    Number(offsetHours ?? 0) * 60 + Number(offsetMinutes) * (offsetHours?.startsWith("-") ? -1 : 1);
  const instant = Date.parse(day) + (minute - offsetMin) * MINUTE_MS;
  return wallTimeAt(instant, utcOffsetAt(instant));
}

export function readMoment(cell: Cell, isDayFirst: boolean): Moment {
  const moment = momentOf(cell, isDayFirst);
  if (!moment) throw new RuleError("It is not a time, or a date with its year.");
  return moment;
}
