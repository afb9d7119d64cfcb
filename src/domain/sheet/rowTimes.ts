import { type Day, type DayRange, daysBetween, MINUTE_MS, noonOf, shiftDay, utcOffsetAt } from "../calendar";
import { coverFault, coverOf } from "../earned/cover";
import { RuleError } from "../errors";
import type { Span } from "../mission";
import { withWallTime } from "../missionClock";
import type { Pause } from "../records";
import { minutesIn } from "./figures";
import { type Moment, readMoment, saysHalfOfDay } from "./moments";
import type { Role } from "./roles";
import type { Row } from "./row";

/** Hours written as 4.3 may be this far from the times beside them. */
const ROUNDED_HOURS_MS = 7 * MINUTE_MS;

function instantOf(day: Day, minute: number): number {
  const noon = noonOf(day).getTime();
  const instant = noon + (minute - 12 * 60) * MINUTE_MS;
  return utcOffsetAt(instant) === utcOffsetAt(noon)
    ? instant
    : withWallTime(noon, { day, minute }, utcOffsetAt);
}

/** A date column may hold the time too, and a time column the date. */
function momentIn(row: Row, date: Role, time: Role): Moment {
  const [ofDate, ofTime] = [date, time].map((role) =>
    row.one(role, (cell, column) => readMoment(cell, column.isDayFirst)),
  );
  // A date alone in a column of times is a workbook's midnight.
  const minute = ofTime ? (ofTime.minute ?? 0) : ofDate?.minute;
  return { day: ofTime?.day ?? ofDate?.day, minute };
}

export function startOf(row: Row): Moment & { day: Day } {
  const { day, minute } = momentIn(row, "date", "startTime");
  if (!day) throw new RuleError("It has no date.");
  return { day, minute };
}

/** The days that a payout is for. */
export function paidDaysOf(row: Row): DayRange | null {
  const [from, to] = (["paysFrom", "paysTo"] as const).map((role) =>
    row.one(role, (cell, column) => readMoment(cell, column.isDayFirst).day),
  );
  if (!from || !to) return null;
  const fault = coverFault({ ...coverOf({ from, to }), kind: "income", missionId: null });
  if (fault) throw new RuleError(fault);
  return { from, to };
}

function lengthMs(row: Row, role: "worked" | "pause"): { ms: number; isExact: boolean } | undefined {
  return row.one(role, (cell, { header, mark }) => {
    const isInMinutes = /\bmin/i.test(header) || (role === "pause" && parseFloat(String(cell)) >= 5);
    return {
      ms: minutesIn(cell, mark, isInMinutes) * MINUTE_MS,
      isExact: isInMinutes || /[:m]/.test(String(cell)),
    };
  });
}

const HALF_DAY_MINUTES = 12 * 60;

/** "11:00" to "2:00" is three hours, unless the table counts to 24 or the hours worked are more. */
function endOf(row: Row, start: Moment): Moment {
  const end = momentIn(row, "endDate", "endTime");
  const isBare = row.one("endTime", (cell, { has24Hours }) => !has24Hours && !saysHalfOfDay(cell));
  if (!isBare || end.day || end.minute === undefined || start.minute === undefined) return end;
  const later = end.minute + HALF_DAY_MINUTES;
  const isAfternoon =
    end.minute >= 60 && end.minute < Math.min(start.minute, HALF_DAY_MINUTES) && later > start.minute;
  return isAfternoon && (lengthMs(row, "worked")?.ms ?? 0) < (later - start.minute + 60) * MINUTE_MS
    ? { minute: later }
    : end;
}

/**
 * A row without a start and an end is a moment at midnight: it has no hours, so it bends no hourly rate.
 * A break's length is known but not its time, so it is put in the middle.
 */
export function timesOf(row: Row, start: Moment & { day: Day }): Span & { pauses: Pause[] } {
  const end = endOf(row, start);
  // A workbook's date and time shows no time for midnight.
  const startMinute =
    start.minute ?? (end.minute === undefined || !end.day || row.has("startTime") ? undefined : 0);
  const endMinute =
    end.minute ??
    (end.day && start.minute && daysBetween(start.day, end.day) === 1 && !row.has("endTime") ? 0 : undefined);
  const startAt = instantOf(start.day, startMinute ?? 0);
  if (startMinute === undefined) return { startAt, endAt: startAt, pauses: [] };

  const worked = lengthMs(row, "worked");
  const pausedMs = lengthMs(row, "pause")?.ms;
  const endDay =
    end.day ?? (endMinute !== undefined && endMinute < startMinute ? shiftDay(start.day, 1) : start.day);
  let endAt =
    endMinute === undefined
      ? startAt + (worked ? worked.ms + (pausedMs ?? 0) : 0)
      : instantOf(endDay, endMinute);
  // Times lose their seconds, so the minutes worked can be one more.
  if (worked?.isExact && worked.ms === endAt - startAt + MINUTE_MS) endAt += MINUTE_MS;
  const restMs = worked ? endAt - startAt - worked.ms : 0;
  const breakMs = pausedMs ?? (worked?.isExact || restMs > ROUNDED_HOURS_MS ? restMs : 0);
  if (breakMs <= 0) return { startAt, endAt, pauses: [] };
  const breakAt = startAt + Math.floor((endAt - startAt - breakMs) / 2 / MINUTE_MS) * MINUTE_MS;
  if (breakAt < startAt) throw new RuleError("Its break is longer than the mission.");
  return { startAt, endAt, pauses: [{ startAt: breakAt, endAt: breakAt + breakMs }] };
}
