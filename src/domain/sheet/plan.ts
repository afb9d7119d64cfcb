// All that a file would add, and each row that it would not. Nothing is written here.
import type { Day } from "../calendar";
import { coverOf, NO_COVER } from "../earned/cover";
import { RuleError } from "../errors";
import { missionTotals } from "../mission";
import { clockBetween, type MissionClock } from "../missionClock";
import { totalsOfMoney } from "../money";
import { type Cover, MONEY_KINDS, type Mission, type Pause, type Transaction } from "../records";
import type { Unit } from "../units";
import { createMatcher, type KnownRecords } from "./alreadyHere";
import { isAside, totalRowsIn } from "./asides";
import { type Entry, entryOf, type RowMission } from "./entry";
import { importIdAt } from "./importId";
import { type Answers, layOut, type Questions } from "./layout";
import { createParties, type Parties } from "./parties";
import type { Role } from "./roles";
import { type ColumnsByRole, rowOf } from "./row";
import { isReadable, type Table } from "./table";

const ROWS_PER_STEP = 1000;
const SHOWN_ROWS = 5;

export interface SheetChoices extends Answers {
  /** For each table. */
  roles: Role[][];
  /** For rows that name none. */
  clientName: string;
  vehicleName: string;
}

/** The driver's records, as far as a file is compared with them. */
export interface Known extends Parties, KnownRecords {
  unit: Unit;
  currency: string;
}

export type PlannedMission = MissionClock &
  Pick<
    Mission,
    | "id"
    | "clientId"
    | "vehicleId"
    | "day"
    | "startAt"
    | "endAt"
    | "startOdometer"
    | "endOdometer"
    | "typedDistanceM"
    | "startLabel"
    | "endLabel"
    | "notes"
    | "durationMs"
    | "pausedMs"
    | "distanceM"
    | "status"
    | "enteredLater"
  > & { pauses: Pause[] };

export type PlannedMoney = Pick<
  Transaction,
  "id" | "kind" | "amountCents" | "date" | "sourceId" | "missionId" | "note" | "createdAt" | keyof Cover
>;

export interface Remark {
  id: string;
  /** "Line 14", or the sheet's name and its row. */
  where: string;
  reason: string;
}

export interface Plan {
  id: string;
  added: Parties;
  missions: PlannedMission[];
  money: PlannedMoney[];
  firstRows: Entry[];
  leftOut: Remark[];
  /** Brought in, though a form would have asked first. */
  doubtful: Remark[];
  questions: Questions;
  /** Whether any mission takes the chosen client, or the chosen vehicle. */
  lacks: { client: boolean; vehicle: boolean };
}

function createPlanner(known: Known, choices: SheetChoices, now: number) {
  let serial = 0;
  const id = importIdAt(now);
  const newId = () => `${id}-${String(++serial).padStart(7, "0")}`;
  const { added, clients, vehicles, sources } = createParties(known, newId);
  const lacks = { client: false, vehicle: false };
  const plan: Plan = {
    id,
    added,
    missions: [],
    money: [],
    firstRows: [],
    leftOut: [],
    doubtful: [],
    questions: {},
    lacks,
  };
  const here = createMatcher(known);
  const clientOfMoney = new Map<PlannedMoney, string>();

  /** The id of the mission that is here already, or else a function that adds it. */
  function prepareMission({ day, clientName, notes }: Entry, row: RowMission): string | (() => string) {
    const { startAt, endAt, pauses, startLabel, endLabel } = row;
    const { utcOffsetMin, clockChangeAt, clockShiftMin } = clockBetween(startAt, endAt);
    const storedId = here.takeMission({
      startAt,
      utcOffsetMin,
      durationMs: endAt - startAt,
      distanceM: row.distanceM,
    });
    if (storedId) return storedId;
    const client = clients.prepare({ name: clientName ?? choices.clientName });
    const vehicle = vehicles.prepare({ name: row.vehicleName ?? choices.vehicleName, unit: row.unit });
    return () => {
      const { id: vehicleId, unit } = vehicle();
      // Readings in another unit than the vehicle's would be wrong on it, so only their distance is kept.
      const { startOdometer, endOdometer } =
        unit === row.unit ? row : { startOdometer: null, endOdometer: null };
      const typedDistanceM = endOdometer === null ? row.distanceM : null;
      const measured = { startAt, endAt, startOdometer, endOdometer, typedDistanceM, gpsDistanceM: 0 };
      const { durationMs, pausedMs, distanceM } = missionTotals(measured, pauses, unit);
      // Written out: spreading this many values took a fifth of the whole import.
      const mission: PlannedMission = {
        id: newId(),
        clientId: client().id,
        vehicleId,
        status: "completed",
        enteredLater: true,
        day,
        startAt,
        endAt,
        utcOffsetMin,
        clockChangeAt,
        clockShiftMin,
        startOdometer,
        endOdometer,
        typedDistanceM,
        startLabel,
        endLabel,
        notes,
        pauses,
        durationMs,
        pausedMs,
        distanceM,
      };
      plan.missions.push(mission);
      lacks.client ||= clientName === undefined;
      lacks.vehicle ||= row.vehicleName === undefined;
      return mission.id;
    };
  }

  /** Every check comes before anything is added, so a row that is left out leaves nothing behind. Returns any doubt. */
  function add(entry: Entry): string | undefined {
    const { day: date, mission, clientName, paidDays } = entry;
    const prepared = mission && prepareMission(entry, mission);
    const storedId = typeof prepared === "string" ? prepared : null;
    const addMission = typeof prepared === "function" ? prepared : null;
    const { amounts, isCorrected } = here.missingAmounts(entry, storedId);
    const corrected = isCorrected
      ? "It is already here with another amount, which stays as it is."
      : undefined;
    if (!addMission && amounts.length === 0) throw new RuleError(corrected ?? "It is already here.");
    const sourced = amounts.map(
      (amount) => [amount, sources.prepare({ name: amount.sourceName, kind: amount.kind })] as const,
    );
    const payer = paidDays && clientName ? clients.prepare({ name: clientName }) : undefined;

    const missionId = addMission?.() ?? storedId;
    for (const [{ kind, amountCents }, source] of sourced) {
      const note = mission ? null : entry.notes;
      const isPayout = paidDays && kind === "income";
      const money = {
        id: newId(),
        kind,
        amountCents,
        date,
        sourceId: source().id,
        missionId,
        note,
        createdAt: now,
        ...(isPayout ? coverOf(paidDays, payer?.().id) : NO_COVER),
      };
      plan.money.push(money);
      if (!mission && !isPayout && clientName) clientOfMoney.set(money, clientName);
    }
    if (plan.firstRows.length < SHOWN_ROWS)
      plan.firstRows.push({ ...entry, amounts, mission: addMission && mission });
    if (!addMission) return corrected;
    return amounts.length < entry.amounts.length
      ? "Its money is already here, so it may repeat a mission."
      : entry.doubt;
  }

  /** Money that names a client belongs to that client's one mission of the day, if the file has just one. */
  function linkMoney(): void {
    const keyOf = (clientId: string | undefined, day: Day) => `${clientId} ${day}`;
    const missionOf = new Map<string, string | null>();
    for (const { clientId, day, id: missionId } of clientOfMoney.size > 0 ? plan.missions : [])
      missionOf.set(keyOf(clientId, day), missionOf.has(keyOf(clientId, day)) ? null : missionId);
    for (const [money, name] of clientOfMoney)
      money.missionId = missionOf.get(keyOf(clients.find({ name })?.id, money.date)) ?? null;
  }

  const kindOfSource = (name: string) =>
    MONEY_KINDS.find((kind) => known.sources.some((source) => source === sources.find({ name, kind })));
  return { plan, add, linkMoney, context: { now, unit: known.unit, currency: known.currency, kindOfSource } };
}

/** `onProgress` is awaited between steps, so that a screen can draw. */
export async function planImport(
  tables: readonly Table[],
  choices: SheetChoices,
  known: Known,
  { now, onProgress }: { now: number; onProgress(share: number): Promise<void> },
): Promise<Plan> {
  const { plan, add, linkMoney, context } = createPlanner(known, choices, now);
  const rowCount = tables.reduce((sum, { rows }) => sum + rows.length, 0);
  let done = 0;
  for (const [number, table] of tables.entries()) {
    const roles = choices.roles[number] ?? [];
    if (!isReadable(roles)) continue;
    const columns: ColumnsByRole = {};
    for (const column of layOut(
      table,
      roles,
      { ...choices, unit: choices.unit ?? known.unit },
      plan.questions,
    ))
      (columns[column.role] ??= []).push(column);

    const totalRows = totalRowsIn(table, roles);
    for (const [index, cells] of table.rows.entries()) {
      if (++done % ROWS_PER_STEP === 0) await onProgress(done / rowCount);
      const remark = (reason: string) => {
        const line = table.lines[index];
        return {
          id: `${number} ${line}`,
          where: table.name === null ? `Line ${line}` : `${table.name}, row ${line}`,
          reason,
        };
      };
      try {
        if (cells.slice(table.headers.length).some(Boolean))
          throw new RuleError(
            "It has more cells than the header. A comma may be missing its quotation marks.",
          );
        const entry = entryOf(rowOf(cells, columns), context);
        if (totalRows.has(index)) {
          plan.leftOut.push(remark("It is the total of the rows above it."));
          continue;
        }
        const doubt = add(entry);
        if (doubt) plan.doubtful.push(remark(doubt));
      } catch (error) {
        if (!(error instanceof RuleError)) throw error;
        if (!isAside(cells, table.headers)) plan.leftOut.push(remark(error.message));
      }
    }
  }
  linkMoney();
  return plan;
}

export function totalsOf({ missions, money }: Plan) {
  const sum = <Item>(items: readonly Item[], of: (item: Item) => number) =>
    items.reduce((total, item) => total + of(item), 0);
  const days = [...missions.map(({ day }) => day), ...money.map(({ date }) => date)].sort();
  const [from, to] = [days[0], days.at(-1)];
  return {
    days: from && to ? { from, to } : null,
    distanceM: sum(missions, (mission) => mission.distanceM),
    durationMs: sum(missions, (mission) => mission.durationMs),
    untimedCount: sum(missions, (mission) => Number(mission.durationMs === 0)),
    ...totalsOfMoney(money),
  };
}
