// The backup file as it is written now. docs/backup-format.md specifies it; upgrade.ts reads earlier versions.
import * as z from "zod/mini";
import { isInstant, YEARS } from "../calendar";
import { coverFault } from "../earned/cover";
import { between, exactText, flag, id, metres, oneOf, RULES, wholeBetween } from "../recordRules";
import { MISSION_STATUSES, type Settings } from "../records";
import { OUTAGE_CAUSES } from "../route/gaps";
import { PREVIEW_PATTERN } from "../route/preview";
import { VAULT_CATEGORIES, VAULT_LIMITS } from "../vault";

export const FORMAT = "courier-mileage-tracker";
export const VERSION = 2;

/** Ten years of full-time work make a file of about 160 MB, whose largest record is under 200 kB. */
export const LIMITS = {
  fileBytes: 1024 ** 3,
  recordBytes: 16 * 1024 ** 2,
  recordValues: 200_000,
  routePoints: 500_000,
  nesting: 8,
};

const MAX_OFFSET_MIN = 24 * 60;

const listOf = <Item extends z.ZodMiniType>(item: Item) => z.array(item, "must be a list");
const record = <Shape extends z.core.$ZodLooseShape>(shape: Shape) => z.object(shape, "must be an object");

const count = wholeBetween(0, Number.MAX_SAFE_INTEGER);

const NOT_A_TIME = `must be a time such as 2026-03-02T16:00:00Z, from ${YEARS.first} on`;
const instant = z.pipe(
  z.pipe(z.iso.datetime({ offset: true, error: NOT_A_TIME }), z.transform(Date.parse)),
  z.number(NOT_A_TIME).check(z.refine(isInstant, NOT_A_TIME)),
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
  settings: record(RULES.settings),
  clients: record({ ...RULES.client, createdAt: instant, deleted: flag }),
  vehicles: record(RULES.vehicle),
  sources: record({ ...RULES.source, bills: listOf(record(RULES.bill)) }),
  missions: record({
    ...RULES.mission,
    status: oneOf(MISSION_STATUSES),
    startAt: instant,
    endAt: z.nullable(instant),
    utcOffsetMin: wholeBetween(-MAX_OFFSET_MIN, MAX_OFFSET_MIN),
    clockChangeAt: z.nullable(instant),
    clockShiftMin: wholeBetween(-MAX_OFFSET_MIN, MAX_OFFSET_MIN),
    enteredLater: flag,
    gpsDistanceM: metres,
    movingMs: count,
    standingMs: count,
    atStopsMs: count,
    routePreview: z.nullable(
      z.string("must be text").check(z.regex(PREVIEW_PATTERN, "is not a route outline")),
    ),
    pauses: listOf(record({ startAt: instant, endAt: z.nullable(instant) })),
    stops: listOf(
      record({
        ...RULES.stop,
        seq: wholeBetween(1, 1e6),
        arrivedAt: instant,
        markedAt: z.nullable(instant),
        spentMs: z.nullable(count),
        foundByGps: flag,
      }),
    ),
    foundStops: listOf(
      record({ startAt: instant, endAt: instant, lat: between(-90, 90), lng: between(-180, 180) }),
    ),
    outages: listOf(record({ startAt: instant, endAt: z.nullable(instant), cause: oneOf(OUTAGE_CAUSES) })),
    activityNotes: listOf(record({ ...RULES.activityNote, writtenAt: instant })),
    route: z.nullable(z.string("must be text")),
  }),
  transactions: record({ ...RULES.transaction, sourceId: id, createdAt: instant }).check(
    z.superRefine((transaction, context) => {
      const message = coverFault(transaction);
      if (message) context.addIssue({ code: "custom", message });
    }),
  ),
  vault: record({
    id,
    title: exactText(VAULT_LIMITS.title),
    category: oneOf(VAULT_CATEGORIES),
    secret: exactText(VAULT_LIMITS.secret),
    note: z.nullable(exactText(VAULT_LIMITS.note)),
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

/** A vehicle comes no later than its missions, whose mileage depends on its unit. */
export type RecordBatch = Partial<RecordLists> & { settings?: Settings };
export type RecordCounts = Record<keyof RecordLists, number>;
