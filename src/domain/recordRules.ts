// What each stored value may be. The repository checks every write by these rules, and import every record.
import * as z from "zod/mini";
import { RuleError } from "./errors";
import { fields, fitsIn } from "./fields";
import { MAX_AMOUNT_CENTS } from "./money";
import { FAILURE_REASONS, MONEY_KINDS, PAY_TIMINGS, REPEATS, STOP_STATUSES, VEHICLE_KINDS } from "./records";
import { ratesFault } from "./report/allowance";
import { MAX_ODOMETER, MAX_RATE_MILLS } from "./typedNumber";
import { UNITS } from "./units";

export const between = (min: number, max: number) => {
  const message = `must be a number from ${min} to ${max}`;
  return z.number(message).check(z.gte(min, message), z.lte(max, message));
};
export const wholeBetween = (min: number, max: number) =>
  between(min, max).check(z.refine(Number.isInteger, "must be a whole number"));
/** Text that is kept exactly as it is. */
export const exactText = (limit: number) => {
  const message = `must be text of 1 to ${limit} characters`;
  return z.string(message).check(z.refine((value) => value !== "" && fitsIn(value, limit), message));
};
export const oneOf = <Value extends string>(values: readonly Value[]) =>
  z.enum(values, `must be one of: ${values.join(", ")}`);

export const id = exactText(64);
export const flag = z.boolean("must be true or false");
export const metres = between(0, 1e10);
export const lat = z.nullable(between(-90, 90));
export const lng = z.nullable(between(-180, 180));
const note = z.nullable(fields.note);
const amountCents = wholeBetween(1, MAX_AMOUNT_CENTS);
const mills = wholeBetween(1, MAX_RATE_MILLS);
const rateMills = z.nullable(mills);
const place = z.nullable(fields.placeLabel);
const reading = z.nullable(
  between(0, MAX_ODOMETER).check(
    z.refine((value) => Math.round(value * 100) / 100 === value, "can have at most two decimals"),
  ),
);

const mileageRate = z.object(
  {
    from: fields.day,
    vehicleKind: oneOf(VEHICLE_KINDS),
    unit: oneOf(UNITS),
    rateMills: mills,
    lowerMills: rateMills,
    lowerAfter: z.nullable(between(0, MAX_ODOMETER)),
  },
  "must be an object",
);
const mileageRates = z.array(mileageRate, "must be a list").check(
  z.superRefine((rates, context) => {
    const fault = ratesFault(rates);
    if (fault) context.addIssue({ code: "custom", message: fault.message });
  }),
);

export const RULES = {
  settings: {
    unit: oneOf(UNITS),
    currency: fields.currency,
    plusMode: flag,
    mapTiles: flag,
    yearStart: fields.yearStart,
    reportName: z.nullable(fields.reportName),
    mileageRates,
  },
  client: {
    id,
    name: fields.clientName,
    notes: note,
    payTiming: oneOf(PAY_TIMINGS),
    perStopMills: rateMills,
    perHourMills: rateMills,
    perDistanceMills: rateMills,
    rateUnit: oneOf(UNITS),
  },
  vehicle: {
    id,
    name: fields.vehicleName,
    kind: oneOf(VEHICLE_KINDS),
    plate: z.nullable(fields.plate),
    unit: oneOf(UNITS),
    archived: flag,
  },
  source: { id, kind: oneOf(MONEY_KINDS), name: fields.sourceName, archived: flag, isRunningCost: flag },
  bill: { id, amountCents, note, repeats: oneOf(REPEATS), firstDay: fields.day, dueDay: fields.day },
  mission: {
    id,
    clientId: id,
    vehicleId: id,
    startOdometer: reading,
    endOdometer: reading,
    typedDistanceM: z.nullable(metres),
    startLabel: place,
    startLat: lat,
    startLng: lng,
    endLabel: place,
    endLat: lat,
    endLng: lng,
    purpose: z.nullable(fields.purpose),
    notes: note,
  },
  stop: {
    id,
    label: fields.stopLabel,
    lat,
    lng,
    status: oneOf(STOP_STATUSES),
    note,
    markedLat: lat,
    markedLng: lng,
    reason: z.nullable(oneOf(FAILURE_REASONS)),
  },
  activityNote: { id, text: fields.noteText },
  transaction: {
    id,
    kind: oneOf(MONEY_KINDS),
    amountCents,
    date: fields.day,
    missionId: z.nullable(id),
    coversFrom: z.nullable(fields.day),
    coversTo: z.nullable(fields.day),
    coversClientId: z.nullable(id),
    note,
  },
};

/** A rule's message is a whole sentence, or one that the value's name begins. */
export const faultText = (name: string, message: string): string =>
  /^[A-Z]/.test(message) ? message : `${name ? `“${name}”` : "It"} ${message}.`;

/** The values as they are to be stored. It checks those that are given, so it serves a partial change too. */
export function checked<Values extends object>(rules: Record<string, z.ZodMiniType>, values: Values): Values {
  const entries = Object.entries(values).map(([name, value]: [string, unknown]) => {
    const result = rules[name]?.safeParse(value);
    const message = result?.error?.issues[0]?.message;
    if (message) throw new RuleError(faultText(name, message), name);
    return [name, result ? result.data : value];
  });
  return Object.fromEntries(entries) as Values;
}
