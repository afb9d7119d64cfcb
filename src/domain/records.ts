// The stored records. Instants (`…At`) are epoch milliseconds.
import type { Day } from "./calendar";
import type { MissionClock } from "./missionClock";
import type { FoundStop } from "./route/fix";
import type { Unit } from "./units";

export const MISSION_STATUSES = ["active", "paused", "completed"] as const;
export const STOP_STATUSES = ["pending", "done", "failed"] as const;
export const FAILURE_REASONS = ["noAnswer", "noAccess", "refused", "wrongAddress"] as const;
export const MONEY_KINDS = ["income", "expense"] as const;
export const PAY_TIMINGS = ["byRecords", "later", "atOnce"] as const;
export const REPEATS = ["weekly", "monthly", "yearly"] as const;
export const VEHICLE_KINDS = ["car", "motorbike", "bicycle", "foot"] as const;

export type VehicleKind = (typeof VEHICLE_KINDS)[number];
export type MissionStatus = (typeof MISSION_STATUSES)[number];
export type StopStatus = (typeof STOP_STATUSES)[number];
export type FailureReason = (typeof FAILURE_REASONS)[number];
export type MoneyKind = (typeof MONEY_KINDS)[number];

export const VEHICLE_KIND_NAMES: Record<VehicleKind, string> = {
  car: "Car or van",
  motorbike: "Motorbike or scooter",
  bicycle: "Bicycle",
  foot: "On foot",
};

export interface Coordinates {
  lat: number;
  lng: number;
}

/** What a client pays, in thousandths of the currency. */
export interface ClientRates {
  perStopMills: number | null;
  perHourMills: number | null;
  perDistanceMills: number | null;
  rateUnit: Unit;
}

export interface ClientTerms extends ClientRates {
  /** By the records, it pays later once a payout has covered its missions. */
  payTiming: (typeof PAY_TIMINGS)[number];
}

export interface Client extends ClientTerms {
  id: string;
  name: string;
  notes: string | null;
  createdAt: number;
  deleted: boolean;
}

export interface Vehicle {
  id: string;
  name: string;
  kind: VehicleKind;
  plate: string | null;
  /** The unit that its odometer reads in. */
  unit: Unit;
  lastOdometer: number;
  /** Null until the vehicle has finished a mission with a reading. */
  lastOdometerDay: Day | null;
  /** How much of `lastOdometer` is mileage added to an earlier reading; null where it was read. */
  estimatedPart: number | null;
  archived: boolean;
}

/** What is kept of a finished route, so that lists and totals never read its points. */
export interface RouteFigures {
  gpsDistanceM: number;
  movingMs: number;
  standingMs: number;
  /** The part of the standing time that was spent at stops. The rest is waiting. */
  atStopsMs: number;
  /** A tiny outline for thumbnails; null where there is no line to draw. */
  routePreview: string | null;
}

/** While a mission is open, its duration, distance and route figures are still zero. */
export interface Mission extends MissionClock, RouteFigures {
  id: string;
  clientId: string;
  vehicleId: string;
  status: MissionStatus;
  /** The local day on which it started. */
  day: Day;
  startAt: number;
  endAt: number | null;
  pausedMs: number;
  durationMs: number;
  startOdometer: number | null;
  endOdometer: number | null;
  typedDistanceM: number | null;
  /** Reported mileage: see `mileageOf`. */
  distanceM: number;
  startLabel: string | null;
  startLat: number | null;
  startLng: number | null;
  endLabel: string | null;
  endLat: number | null;
  endLng: number | null;
  /** Null where it is the client's name. */
  purpose: string | null;
  notes: string | null;
  enteredLater: boolean;
}

export interface Pause {
  startAt: number;
  /** Null while the pause lasts. */
  endAt: number | null;
}

export interface Stop {
  id: string;
  missionId: string;
  seq: number;
  label: string;
  /** Where it was added. `stopPlace` gives its pin. */
  lat: number | null;
  lng: number | null;
  /** When it was added or, once it has a time spent, when the vehicle arrived. */
  arrivedAt: number;
  status: StopStatus;
  note: string | null;
  /** When and where it was marked done or failed, if that was during the mission. */
  markedAt: number | null;
  markedLat: number | null;
  markedLng: number | null;
  reason: FailureReason | null;
  /** How long the vehicle stood there, where the recorder saw it. */
  spentMs: number | null;
  /** Kept from the recorder's suggestions, which is no proof of delivery. */
  foundByGps: boolean;
}

export interface ActivityNote {
  id: string;
  missionId: string;
  writtenAt: number;
  text: string;
}

export interface Source {
  id: string;
  kind: MoneyKind;
  name: string;
  archived: boolean;
  /** Its expenses are shared by the month's missions, linked or not. */
  isRunningCost: boolean;
}

/** An amount that comes round again, and is booked when the driver confirms it. */
export interface Bill {
  id: string;
  sourceId: string;
  amountCents: number;
  note: string | null;
  repeats: (typeof REPEATS)[number];
  /** The day that its due days are counted from. */
  firstDay: Day;
  dueDay: Day;
}

/** The days that money is for and, for income, the one client; see earned/cover.ts. */
export interface Cover {
  coversFrom: Day | null;
  coversTo: Day | null;
  coversClientId: string | null;
}

export interface Transaction extends Cover {
  id: string;
  kind: MoneyKind;
  amountCents: number;
  date: Day;
  sourceId: string;
  missionId: string | null;
  note: string | null;
  createdAt: number;
}

export interface NamedTransaction extends Transaction {
  sourceName: string;
  /** The client of the mission that it is linked to, or whose work it covers. */
  clientName: string | null;
}

/** What the driver may claim for each mile or kilometre, from a day until the next rate's. */
export interface MileageRate {
  from: Day;
  vehicleKind: VehicleKind;
  unit: Unit;
  /** In thousandths of the currency. */
  rateMills: number;
  /** The lower rate past that distance in a year: both, or neither. */
  lowerMills: number | null;
  lowerAfter: number | null;
}

export interface Settings {
  unit: Unit;
  currency: string;
  plusMode: boolean;
  mapTiles: boolean;
  lastExportAt: number | null;
  /** The month and day on which the driver's year begins: "04-06". */
  yearStart: string;
  reportName: string | null;
  mileageRates: MileageRate[];
}

/** A mission as lists show it. */
export interface MissionSummary extends Mission {
  clientName: string;
  /** 1 for the first client ever added. It picks the client's colour. */
  clientNumber: number;
  vehicleName: string;
  vehicleKind: VehicleKind;
  odometerUnit: Unit;
  incomeCents: number;
  expenseCents: number;
  stopCount: number;
  doneStopCount: number;
  failedStopCount: number;
}

export interface MissionDetail extends MissionSummary {
  pauses: Pause[];
  stops: Stop[];
  /** All that the recorder found; `suggestedStops` leaves out those that a stop has taken over. */
  foundStops: FoundStop[];
  activityNotes: ActivityNote[];
  transactions: NamedTransaction[];
}

export interface MissionChoices {
  clients: Client[];
  vehicles: Vehicle[];
  /** Preselected; empty where there is none to choose. */
  clientId: string;
  vehicleId: string;
}
