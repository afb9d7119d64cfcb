import type { DayRange } from "../calendar";
import { asShown, type Charge, chargesAt } from "../clientRates";
import { type MoneyTotals, totalsOfMoney } from "../money";
import { sumOf } from "../numberFormat";
import type { Places } from "../places";
import type {
  Client,
  MissionSummary,
  MoneyKind,
  NamedTransaction,
  Settings,
  Stop,
  Vehicle,
} from "../records";
import { type Allowance, allowanceFor } from "./allowance";
import { type VehicleUse, vehicleUse } from "./vehicleUse";

/** With a client, the report is a statement to hand to that client. */
export interface ReportScope extends DayRange {
  clientId?: string;
  vehicleId?: string;
  hasNotes: boolean;
}

export type LoggedMission = MissionSummary & Places & { stops: Stop[] };

export type ReportedMoney = NamedTransaction & { isRunningCost: boolean };

export interface ReportRecords {
  scope: ReportScope;
  settings: Settings;
  client: Client | null;
  vehicles: Vehicle[];
  /** Finished and within the scope, oldest first. Their stops are read only for the files that list them. */
  missions: LoggedMission[];
  /** By date within the scope; for a statement, the expenses of its missions. */
  money: ReportedMoney[];
  /** Every finished mission of the allowance's `countedDays`, unless there is no rate. */
  drives: Pick<MissionSummary, "id" | "day" | "distanceM" | "vehicleKind">[];
}

export interface ReportTotals extends MoneyTotals {
  missionCount: number;
  durationMs: number;
  distanceM: number;
  doneStops: number;
  failedStops: number;
  runningCostCents: number;
}

export interface SourceSum {
  name: string;
  kind: MoneyKind;
  cents: number;
}

export interface Report extends Pick<ReportRecords, "scope" | "settings" | "client" | "missions" | "money"> {
  vehicle: Vehicle | null;
  totals: ReportTotals;
  /** Largest first. */
  sources: SourceSum[];
  /** None in a statement, since the readings tell of other work. */
  vehicleUses: VehicleUse[];
  /** Null in a statement, and where the driver has entered no rate. */
  allowance: Allowance | null;
  /** Null unless it is a statement for a client that has rates. */
  charges: { lines: Charge[]; totalCents: number } | null;
}

function totalsOf({ missions, money }: ReportRecords): ReportTotals {
  return {
    ...totalsOfMoney(money),
    runningCostCents: totalsOfMoney(money.filter(({ isRunningCost }) => isRunningCost)).expenseCents,
    missionCount: missions.length,
    durationMs: sumOf(missions, ({ durationMs }) => durationMs),
    distanceM: sumOf(missions, ({ distanceM }) => distanceM),
    doneStops: sumOf(missions, ({ doneStopCount }) => doneStopCount),
    failedStops: sumOf(missions, ({ failedStopCount }) => failedStopCount),
  };
}

function bySource(money: readonly ReportedMoney[]): SourceSum[] {
  const sums = new Map<string, SourceSum>();
  for (const { sourceId, sourceName, kind, amountCents } of money)
    sums.set(sourceId, { name: sourceName, kind, cents: (sums.get(sourceId)?.cents ?? 0) + amountCents });
  return [...sums.values()].sort((one, other) => other.cents - one.cents);
}

const withoutNote = <Noted extends { note: string | null }>(record: Noted): Noted =>
  record.note === null ? record : { ...record, note: null };

/** Done to the records before any file is made from them, so that none can let a note through. */
export const withoutNotes = <Noted extends { notes: string | null; stops: Stop[] }>(
  mission: Noted,
): Noted => ({
  ...mission,
  notes: null,
  stops: mission.stops.map(withoutNote),
});

export const purposeOf = ({ purpose, clientName }: MissionSummary): string => purpose ?? clientName;

/** A client checks the bill against the rows, so they are in its rate's unit and add up as they are shown. */
function asBilled(records: ReportRecords, { perDistanceMills, rateUnit }: Client): ReportRecords {
  const unit = perDistanceMills === null ? records.settings.unit : rateUnit;
  const missions = records.missions.map((mission) => asShown(mission, unit));
  return { ...records, missions, settings: { ...records.settings, unit } };
}

export function buildReport(stored: ReportRecords): Report {
  const records = stored.client ? asBilled(stored, stored.client) : stored;
  const { scope, settings, client, vehicles, missions, money, drives } = records;
  const totals = totalsOf(records);
  const claimed = new Set(missions.map(({ id }) => id));
  const charges = client && chargesAt(client, totals);
  return {
    scope,
    settings,
    client,
    totals,
    vehicle: vehicles.find(({ id }) => id === scope.vehicleId) ?? null,
    missions: scope.hasNotes ? missions : missions.map(withoutNotes),
    money: scope.hasNotes ? money : money.map(withoutNote),
    sources: bySource(money),
    vehicleUses: (client ? [] : vehicles).flatMap((vehicle) => {
      const own = missions.filter(({ vehicleId }) => vehicleId === vehicle.id);
      return own.length > 0 ? [vehicleUse(vehicle, own)] : [];
    }),
    allowance:
      client || settings.mileageRates.length === 0
        ? null
        : allowanceFor(drives, ({ id }) => claimed.has(id), settings),
    charges: charges?.lines.length ? charges : null,
  };
}
