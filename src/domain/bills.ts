import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { type Day, dayAt, noonOf, shiftDay } from "./calendar";
import { coverOf, NO_COVER } from "./earned/cover";
import type { Bill, Cover } from "./records";

type Schedule = Pick<Bill, "repeats" | "firstDay" | "dueDay">;

/** Counted from the first day, so that a bill of the 31st is back on the 31st after February. */
export function dueAfter({ repeats, firstDay, dueDay }: Schedule): Day {
  if (repeats === "weekly") return shiftDay(dueDay, 7);
  const monthsSoFar = differenceInCalendarMonths(noonOf(dueDay), noonOf(firstDay));
  return dayAt(addMonths(noonOf(firstDay), monthsSoFar + (repeats === "yearly" ? 12 : 1)).getTime());
}

/** A yearly bill covers its year, or one month's rates would bear it all. */
export const coverOfBill = (bill: Schedule): Cover =>
  bill.repeats === "yearly" ? coverOf({ from: bill.dueDay, to: shiftDay(dueAfter(bill), -1) }) : NO_COVER;
