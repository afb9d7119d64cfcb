import { type Day, HOUR_MS, shiftDay } from "./calendar";
import { dayOn } from "./missionClock";
import type { Mission } from "./records";

/** A shift that ends just before midnight is looked at just after. */
const JUST_FINISHED_MS = HOUR_MS;

/** Today or, until another mission is finished, the day on which a shift into the night began. */
export function firstDayOnHome(latest: Mission | undefined, today: Day): Day {
  if (latest?.day !== shiftDay(today, -1) || latest.endAt === null) return today;
  return dayOn(latest, latest.endAt + JUST_FINISHED_MS) >= today ? latest.day : today;
}
