// The backup file, version 1. docs/backup-format.md specifies it.
import * as z from "zod/mini";
import { DAY_MS, YEARS } from "../calendar";
import { fields, fitsIn, TEXT_LIMITS } from "../fields";
import { MAX_AMOUNT_CENTS } from "../money";
import { MISSION_STATUSES, MONEY_KINDS, type Settings, STOP_STATUSES } from "../records";
import { PREVIEW_PATTERN } from "../route/preview";
import { MAX_ODOMETER } from "../typedNumber";
import { UNITS } from "../units";
import { VAULT_CATEGORIES, VAULT_LIMITS } from "../vault";

export const FORMAT = "courier-mileage-tracker";
export const VERSION = 1;

/** Ten years of full-time work make a file of about 160 MB, whose largest record is under 200 kB. */
export const LIMITS = { fileBytes: 1024 ** 3, recordBytes: 16 * 1024 ** 2, nesting: 8 };

const MAX_OFFSET_MIN = 24 * 60;

const between = (min: number, max: number) => {
  const message = `must be a number from ${min} to ${max}`;
  return z.number(message).check(z.gte(min, message), z.lte(max, message));
};
const wholeBetween = (min: number, max: number) =>
  between(min, max).check(z.refine(Number.isInteger, "must be a whole number"));
const text = (limit: number) => {
  const message = `must be text of 1 to ${limit} characters`;
  return z.string(message).check(z.refine((value) => value !== "" && fitsIn(value, limit), message));
};
const oneOf = <Value extends string>(values: readonly Value[]) =>
  z.enum(values, `must be one of: ${values.join(", ")}`);
const listOf = <Item extends z.ZodMiniType>(item: Item) => z.array(item, "must be a list");
const record = <Shape extends z.core.$ZodLooseShape>(shape: Shape) => z.object(shape, "must be an object");

const id = text(64);
const flag = z.boolean("must be true or false");
const note = z.nullable(text(TEXT_LIMITS.note));
const label = z.nullable(text(TEXT_LIMITS.label));
const lat = z.nullable(between(-90, 90));
const lng = z.nullable(between(-180, 180));
const odometer = between(0, MAX_ODOMETER).check(
  z.refine((value) => Math.round(value * 100) / 100 === value, "can have at most two decimals"),
);
const count = wholeBetween(0, Number.MAX_SAFE_INTEGER);

const NOT_A_TIME = `must be a time such as 2026-03-02T16:00:00Z, from ${YEARS.first} to ${YEARS.last}`;
const instant = z.pipe(
  z.pipe(z.iso.datetime({ offset: true, error: NOT_A_TIME }), z.transform(Date.parse)),
  z
    .number(NOT_A_TIME)
    .check(
      z.gte(Date.UTC(YEARS.first, 0) + DAY_MS, NOT_A_TIME),
      z.lt(Date.UTC(YEARS.last + 1, 0), NOT_A_TIME),
    ),
);

/** Each list of the file, with the name of one of its records. */
export const LIST_NOUNS = {
  clients: "client",
  vehicles: "vehicle",
  sources: "source",
  missions: "mission",
  transactions: "transaction",
  vault: "vault entry",
} as const;
export type ListName = keyof typeof LIST_NOUNS;
export const LIST_NAMES = Object.keys(LIST_NOUNS) as ListName[];

export const PARTS = {
  exportedAt: instant,
  counts: record({
    clients: count,
    vehicles: count,
    sources: count,
    missions: count,
    transactions: count,
    vault: wholeBetween(0, VAULT_LIMITS.entries),
  }),
  settings: record({
    unit: oneOf(UNITS),
    currency: text(TEXT_LIMITS.currency),
    plusMode: flag,
    mapTiles: flag,
  }),
  clients: record({ id, name: text(TEXT_LIMITS.clientName), notes: note, createdAt: instant, deleted: flag }),
  vehicles: record({
    id,
    name: text(TEXT_LIMITS.vehicleName),
    plate: z.nullable(text(TEXT_LIMITS.plate)),
    unit: oneOf(UNITS),
    archived: flag,
  }),
  sources: record({ id, kind: oneOf(MONEY_KINDS), name: text(TEXT_LIMITS.sourceName), archived: flag }),
  missions: record({
    id,
    clientId: id,
    vehicleId: id,
    status: oneOf(MISSION_STATUSES),
    startAt: instant,
    endAt: z.nullable(instant),
    utcOffsetMin: wholeBetween(-MAX_OFFSET_MIN, MAX_OFFSET_MIN),
    clockChangeAt: z.nullable(instant),
    clockShiftMin: wholeBetween(-MAX_OFFSET_MIN, MAX_OFFSET_MIN),
    startOdometer: odometer,
    endOdometer: z.nullable(odometer),
    startLabel: label,
    startLat: lat,
    startLng: lng,
    endLabel: label,
    endLat: lat,
    endLng: lng,
    notes: note,
    enteredLater: flag,
    gpsDistanceM: between(0, 1e10),
    movingMs: count,
    standingMs: count,
    routePreview: z.nullable(
      z.string("must be text").check(z.regex(PREVIEW_PATTERN, "is not a route outline")),
    ),
    pauses: listOf(record({ startAt: instant, endAt: z.nullable(instant) })),
    stops: listOf(
      record({
        id,
        seq: wholeBetween(1, 1e6),
        label: text(TEXT_LIMITS.label),
        lat,
        lng,
        arrivedAt: instant,
        status: oneOf(STOP_STATUSES),
        note,
      }),
    ),
    activityNotes: listOf(record({ id, writtenAt: instant, text: text(TEXT_LIMITS.note) })),
    route: z.nullable(z.string("must be text")),
  }),
  transactions: record({
    id,
    kind: oneOf(MONEY_KINDS),
    amountCents: wholeBetween(1, MAX_AMOUNT_CENTS),
    date: fields.day,
    sourceId: id,
    missionId: z.nullable(id),
    note,
    createdAt: instant,
  }),
  vault: record({
    id,
    title: text(VAULT_LIMITS.title),
    category: oneOf(VAULT_CATEGORIES),
    secret: text(VAULT_LIMITS.secret),
    note: z.nullable(text(VAULT_LIMITS.note)),
    updatedAt: instant,
  }),
};

export type PartName = keyof typeof PARTS;
/** As it stands in the file. */
export type Written<Name extends PartName> = z.input<(typeof PARTS)[Name]>;
export type Parsed<Name extends PartName> = z.output<(typeof PARTS)[Name]>;

/** A mission with all that belongs to it, its route packed. */
export type WholeMission = Omit<Parsed<"missions">, "route"> & { route: Uint8Array | null };

/** The records of a backup, without the values that the database works out for itself. */
export interface RecordLists {
  clients: Parsed<"clients">[];
  vehicles: Parsed<"vehicles">[];
  sources: Parsed<"sources">[];
  missions: WholeMission[];
  transactions: Parsed<"transactions">[];
}

export type RecordBatch = Partial<RecordLists> & { settings?: Partial<Settings> };
export type RecordCounts = Record<keyof RecordLists, number>;
