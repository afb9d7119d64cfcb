import { format } from "date-fns/format";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { region } from "./region";

/** "2026-03-08". Days and months are strings, never instants, so no time zone can move them. */
export type Day = string;
/** "2026-03" */
export type Month = string;

/** All that a wrong clock can show: west of Greenwich, one that has been reset reads 1969. */
export const YEARS = { first: 1969, last: 9998 };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const isInstant = (instant: number): boolean =>
  instant >= Date.UTC(YEARS.first, 0) + DAY_MS && instant < Date.UTC(YEARS.last, 11, 31);

const twoDigits = (value: number) => String(value).padStart(2, "0");

/** Minutes east of UTC on the phone's clock at that instant. */
export function utcOffsetAt(instant: number): number {
  return 0 - new Date(instant).getTimezoneOffset();
}

export function dayAt(instant: number, utcOffsetMin = utcOffsetAt(instant)): Day {
  return new Date(instant + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 10);
}

export function isDay(text: string): boolean {
  const year = Number(text.slice(0, 4));
  if (year < YEARS.first || year > YEARS.last || !/^\d{4}-\d\d-\d\d$/.test(text)) return false;
  // An engine may read the 30th of February as a day in March.
  return new Date(text).getUTCDate() === Number(text.slice(8));
}

export const today = (): Day => dayAt(Date.now());

export const shiftDay = (day: Day, count: number): Day => dayAt(Date.parse(day) + count * DAY_MS, 0);

export const monthOf = (day: Day): Month => day.slice(0, 7);

export function shiftMonth(month: Month, count: number): Month {
  const index = Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1 + count;
  return `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}`;
}

/** Noon on the phone's clock: the one hour that no clock change pushes into another day. */
export const noonOf = (day: Day): Date => new Date(`${day}T12:00:00`);

/** The first and last day, both included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export function monthRange(month: Month): DayRange {
  const from = `${month}-01`;
  return { from, to: `${month}-${getDaysInMonth(noonOf(from))}` };
}

export const isWithin = (day: Day, { from, to }: DayRange): boolean => from <= day && day <= to;

/** Each month that the days touch. */
export function monthsOf({ from, to }: DayRange): Month[] {
  const months: Month[] = [];
  for (let month = monthOf(from); month <= monthOf(to); month = shiftMonth(month, 1)) months.push(month);
  return months;
}

export function daysOf(month: Month): Day[] {
  const count = Number(monthRange(month).to.slice(8));
  return Array.from({ length: count }, (_, index) => `${month}-${twoDigits(index + 1)}`);
}

/** Monday is 0. */
export const weekdayOfDay = (day: Day): number => (new Date(day).getUTCDay() + 6) % 7;

/** The week that holds the day, as the phone's region begins it unless told. */
export function weekRange(day: Day, firstWeekday = region().firstWeekday): DayRange {
  const from = shiftDay(day, -((weekdayOfDay(day) - firstWeekday + 7) % 7));
  return { from, to: shiftDay(from, 6) };
}

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** The pattern has the month first; "Mon, Mar 16" becomes "Mon 16 Mar" where the region has the day first. */
export const formatDay = (day: Day, pattern = "EEE, MMM d"): string =>
  format(noonOf(day), region().isDayFirst ? pattern.replace(/(M+) d/, "d $1").replace(/,/g, "") : pattern);

/** "14:05" or "2:05 PM", from the minutes since midnight. */
export function formatTime(minute: number, is24Hour = region().is24Hour): string {
  const [hour, minutes] = [Math.floor(minute / 60), twoDigits(minute % 60)];
  return is24Hour
    ? `${twoDigits(hour)}:${minutes}`
    : `${hour % 12 || 12}:${minutes}\u00a0${hour < 12 ? "AM" : "PM"}`;
}

export const formatFullDay = (day: Day): string => formatDay(day, "EEE, MMM d, yyyy");

/** "Dec 21–27" or "21–27 Dec", with both months where they differ, and both years. */
export function formatDays({ from, to }: DayRange): string {
  const short = (day: Day) => formatDay(day, "MMM d");
  if (from === to) return short(from);
  if (daysBetween(from, to) > 300)
    return `${formatDay(from, "MMM d, yyyy")} – ${formatDay(to, "MMM d, yyyy")}`;
  if (monthOf(from) !== monthOf(to)) return `${short(from)} – ${short(to)}`;
  return region().isDayFirst
    ? `${formatDay(from, "d")}–${short(to)}`
    : `${short(from)}–${formatDay(to, "d")}`;
}

export const formatMonth = (month: Month, pattern = "MMMM yyyy"): string => formatDay(`${month}-01`, pattern);

/** "2:05": hours and minutes, to the nearest minute. */
export function formatDuration(ms: number): string {
  const minutes = Math.round(ms / MINUTE_MS);
  return `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
}

/** "45 s", "12 min" or "2:05 h": for a stop or a gap, which may be very short. */
export function formatSpell(ms: number): string {
  const [seconds, minutes] = [Math.round(ms / 1000), Math.round(ms / MINUTE_MS)];
  return seconds < 60 ? `${seconds} s` : minutes < 60 ? `${minutes} min` : `${formatDuration(ms)} h`;
}

/** "2:05:09" */
export function formatStopwatch(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  return `${Math.floor(seconds / 3600)}:${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
}
