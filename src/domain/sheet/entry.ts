// What one row stands for: a mission, money, or both. It throws the reason if the row must be left out.
import { type Day, dayAt, type DayRange, daysBetween } from "../calendar";
import { type Doubt, doubtAboutDuration, doubtAboutReadings, doubtAboutTypedDistance } from "../doubts";
import { RuleError } from "../errors";
import { checkReadings, checkTimes, odometerDistanceM, type Readings, type Span, workedMs } from "../mission";
import { checked, RULES } from "../recordRules";
import type { Mission, Pause } from "../records";
import { METRES_PER, type Unit } from "../units";
import { distanceIn, readingIn, roughSizeOf, unitIn } from "./figures";
import { DISTANCE_ROLES, PERSONAL, type Role, WORK, wordsOf } from "./roles";
import type { Row } from "./row";
import { amountsOf, type MoneyContext, type RowAmount } from "./rowMoney";
import { paidDaysOf, startOf, timesOf } from "./rowTimes";

export interface RowMission extends Span, Readings, Pick<Mission, "startLabel" | "endLabel"> {
  pauses: Pause[];
  /** What its readings, or else its distance, were written in. */
  unit: Unit;
  distanceM: number;
  vehicleName: string | undefined;
}

export interface Entry {
  day: Day;
  clientName: string | undefined;
  notes: string | null;
  mission: RowMission | null;
  /** What a form would have asked about. */
  doubt: string | undefined;
  amounts: RowAmount[];
  /** For income with no mission. */
  paidDays: DayRange | null;
}

export interface EntryContext extends MoneyContext {
  now: number;
  unit: Unit;
}

const FARTHEST_AHEAD_DAYS = 31;
/** A courier's own trip may be medical or a move, so these count only where nothing calls the row work. */
const OTHER_DEDUCTIONS = /^(medical|charity|moving)$/;

/** The purposes that are worth a note. */
function workPurposes(row: Row): string[] {
  const said = row.all("purpose", (cell, { header }) => {
    const words = wordsOf(cell);
    const isYes = /^(y|yes|true|x|1)$/.test(words);
    if (!isYes && !/^(n|no|false|0)$/.test(words)) return words;
    return isYes === PERSONAL.test(wordsOf(header)) ? "personal" : "work";
  });
  // A category is a source of money, but one of them may be "Personal".
  said.push(
    ...row.all("source", wordsOf).filter((words) => /^(personal|privatfahrt|commute|commuting)$/.test(words)),
  );
  const isWork = said.some((words) => WORK.test(words));
  const other = said.find((words) => PERSONAL.test(words) || (!isWork && OTHER_DEDUCTIONS.test(words)));
  if (other && !(isWork && said[0] !== other)) throw new RuleError(`It is marked “${other}”, not as work.`);
  const notes = [row.text("client"), row.text("notes")];
  return row
    .texts("purpose")
    .filter((text, index) => !/^(business|work)$/.test(said[index] ?? "") && !notes.includes(text));
}

function mileageOf(row: Row): Pick<RowMission, keyof Readings | "unit" | "distanceM"> | null {
  const [distanceUnit, odometerUnit] = [unitIn(row.text("distanceUnit")), unitIn(row.text("odometerUnit"))];
  const distances = (role: Role) =>
    row.all(role, (cell, column) => {
      const unit = unitIn(cell) ?? distanceUnit ?? column.unit;
      return { unit, distanceM: distanceIn(cell, column.mark) * METRES_PER[unit] };
    });
  const [start, end] = (["startOdometer", "endOdometer"] as const).map((role) =>
    row.one(role, (cell, column) => ({
      reading: readingIn(cell, column.mark),
      unit: unitIn(cell) ?? odometerUnit ?? distanceUnit ?? column.unit,
    })),
  );
  const readings = { startOdometer: start?.reading ?? null, endOdometer: end?.reading ?? null };
  const forWork = distances("workDistance");
  const parts = [...(forWork.length > 0 ? forWork : distances("distance")), ...distances("moreDistance")];
  const distanceM = parts.reduce((sum, part) => sum + part.distanceM, 0);

  // Some trackers write 0 for a reading that they don't have.
  if (start && end && end.reading > 0) {
    checkReadings(readings);
    const byOdometerM = odometerDistanceM(readings, start.unit) ?? 0;
    const isPartlyPersonal = forWork.length > 0 && byOdometerM - distanceM > METRES_PER[start.unit];
    if (!isPartlyPersonal) return { ...readings, unit: start.unit, distanceM: byOdometerM };
  }
  const unit = (start ?? parts[0])?.unit;
  return parts[0] && unit
    ? { startOdometer: start?.reading || null, endOdometer: null, unit, distanceM }
    : null;
}

const hasSome = (row: Row, role: Role) => row.all(role, (cell) => roughSizeOf(cell)).some((size) => size > 0);

/** Where the table has a column for the work part, a blank in it beside a personal part means none. */
function isAllPersonal(row: Row): boolean {
  const forWork = row.has("workDistance") ? (["workDistance"] as const) : DISTANCE_ROLES;
  return hasSome(row, "personalDistance") && !forWork.some((role) => hasSome(row, role));
}

function doubtAboutRow(row: Row, mission: RowMission, hasMileage: boolean): string | undefined {
  if (!hasMileage && DISTANCE_ROLES.some(row.has))
    return "It has no distance, so it counts for its hours and money only.";
  if (hasSome(row, "personalDistance") && !row.has("workDistance"))
    return "It has a personal distance too, which was not taken off.";
  return doubtAbout(mission)?.message;
}

const doubtAbout = (mission: RowMission): Doubt | null =>
  doubtAboutDuration(workedMs(mission, mission.pauses), { mayBeShort: true }) ??
  doubtAboutReadings(mission, mission.unit) ??
  doubtAboutTypedDistance(mission.distanceM, mission.unit);

export function entryOf(row: Row, context: EntryContext): Entry {
  const purposes = workPurposes(row);
  const start = startOf(row);
  if (daysBetween(dayAt(context.now), start.day) > FARTHEST_AHEAD_DAYS)
    throw new RuleError("Its date is in the future.");
  const amounts = amountsOf(row, context);
  const times = timesOf(row, start);
  const isPersonal = isAllPersonal(row);
  if (isPersonal && amounts.length === 0) throw new RuleError("Its distance is personal, not work.");
  const isTimed = !isPersonal && times.endAt > times.startAt;
  const written = isPersonal ? null : mileageOf(row);
  // A day off is often a row of zeros.
  const mileage = written?.distanceM || isTimed ? written : null;
  if (!mileage && amounts.length === 0)
    throw new RuleError(DISTANCE_ROLES.some(row.has) ? "It has no distance." : "It has no amount.");

  const { notes, startLabel, endLabel } = checked(RULES.mission, {
    notes: [...purposes, ...row.texts("notes")].join("\n"),
    startLabel: row.text("startPlace") ?? null,
    endLabel: row.text("endPlace") ?? null,
  });
  // A paid shift counts for its hours even without a distance.
  const driven =
    mileage ??
    (isTimed && {
      startOdometer: null,
      endOdometer: null,
      unit: context.unit,
      distanceM: 0,
    });
  if (driven) checkTimes(times, context.now);
  const mission = driven
    ? Object.assign(times, driven, { startLabel, endLabel, vehicleName: row.text("vehicle") })
    : null;
  return {
    day: start.day,
    clientName: row.text("client"),
    notes,
    mission,
    amounts,
    paidDays: mission ? null : paidDaysOf(row),
    doubt: mission ? doubtAboutRow(row, mission, mileage !== null) : undefined,
  };
}
