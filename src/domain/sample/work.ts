// A believable courier's records from a seed, for the sample and the benchmarks. Every name is made up.
import { randomLcg } from "d3-random";
import type { RecordBatch, RecordLists, WholeMission } from "../backup/format";
import { type Day, dayAt, HOUR_MS, MINUTE_MS, noonOf, shiftDay } from "../calendar";
import { USUAL_TERMS } from "../clientRates";
import { NO_COVER } from "../earned/cover";
import { soundsLikeRunningCost } from "../earned/sourceNames";
import { workedMs, workingSpans } from "../mission";
import { clockBetween } from "../missionClock";
import type { MoneyKind } from "../records";
import { packPoints } from "../route/packing";
import { summariseRoute } from "../route/summary";
import { spansAtStops, UNMARKED } from "../stops";
import { inUnit } from "../units";
import { makeDrive, type Random } from "./drive";

export interface WorkOptions {
  seed: number;
  missionCount: number;
  pointsPerMission: number;
  /** No mission ends after it. */
  now: number;
}

const WORKING_DAY_SHARE = 300 / 365;
const MISSIONS_PER_BATCH = 25;
const CLIENTS = [
  { name: "Parcel Loop", source: "Parcel pay", centsPerHour: 2300, startHour: 7.5, tipShare: 0.03 },
  { name: "Hot Plate", source: "Food delivery", centsPerHour: 1900, startHour: 15.5, tipShare: 0.45 },
  { name: "Corner Pharmacy", source: "Invoices", centsPerHour: 2900, startHour: 9.5, tipShare: 0.05 },
  { name: "Green Basket", source: "Grocery runs", centsPerHour: 1750, startHour: 11.5, tipShare: 0.2 },
] as const;
const SOURCES = {
  income: [...CLIENTS.map(({ source }) => source), "Tips", "Weekly bonus"],
  expense: ["Fuel", "Parking", "Tolls", "Maintenance", "Insurance"],
};
const STREETS = ["Elm St", "Mill Rd", "Lake Ave", "Station Rd", "Park Ln", "Orchard Way"];

/** UUID-shaped, since the length and scatter of keys affect the speed of a real database. */
function idMaker(random: Random): () => string {
  const hex = () =>
    Math.floor(random() * 2 ** 32)
      .toString(16)
      .padStart(8, "0");
  return () => (hex() + hex() + hex() + hex()).replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}

/** Today, once enough of it has passed to hold a mission. */
export const lastWorkDay = (now: number): Day => dayAt(now - 9 * HOUR_MS);

function workingDays(count: number, lastDay: Day, random: Random): Day[] {
  const days: Day[] = [];
  for (let day = lastDay; days.length < count; day = shiftDay(day, -1)) {
    if (day === lastDay || random() < WORKING_DAY_SHARE) days.push(day);
  }
  return days.reverse();
}

function createCourier({ seed, pointsPerMission, now }: WorkOptions, firstDay: Day) {
  const random = randomLcg(seed);
  const newId = idMaker(random);
  const pick = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)] as Item;
  const around = (value: number) => value * (0.75 + random() * 0.5);

  const clients = CLIENTS.map((client) => ({ ...client, id: newId() }));
  const van = {
    id: newId(),
    name: "White van",
    kind: "car" as const,
    plate: null,
    unit: "mi" as const,
    archived: false,
  };
  const sources = (["income", "expense"] as const).flatMap((kind) =>
    SOURCES[kind].map((name) => ({
      id: newId(),
      kind,
      name,
      archived: false,
      isRunningCost: soundsLikeRunningCost(name),
      bills: [],
    })),
  );
  let odometer = 41_200;

  function drive(day: Day, client: (typeof clients)[number]): WholeMission {
    const lengthMs = Math.round(around(340)) * MINUTE_MS;
    const usualStartAt =
      noonOf(day).getTime() + Math.round((client.startHour - 12) * 60 + random() * 90) * MINUTE_MS;
    const startAt = Math.min(usualStartAt, now - lengthMs);
    const endAt = startAt + lengthMs;
    const pauses =
      random() < 0.6
        ? [{ startAt: startAt + 150 * MINUTE_MS, endAt: startAt + Math.round(around(25) + 150) * MINUTE_MS }]
        : [];
    const spans = workingSpans({ startAt, endAt }, pauses);
    const { points, stops } = makeDrive(spans, Math.round(around(10)), pointsPerMission, random);
    const figures = summariseRoute({ points, outages: [] }, spans, spansAtStops(stops));
    const startOdometer = odometer + Math.round(random() * 12);
    odometer = startOdometer + Math.round(inUnit(figures.gpsDistanceM, "mi") * 1.02);
    return {
      ...{
        id: newId(),
        clientId: client.id,
        vehicleId: van.id,
        status: "completed",
        enteredLater: false,
        notes: null,
      },
      ...{
        startAt,
        endAt,
        ...clockBetween(startAt, endAt),
        pauses,
        startOdometer,
        endOdometer: odometer,
        typedDistanceM: null,
        purpose: null,
      },
      ...{ startLabel: "Depot", startLat: null, startLng: null, endLabel: null, endLat: null, endLng: null },
      ...figures,
      foundStops: [],
      outages: [],
      route: packPoints(points),
      stops: stops.map((stop, index) => ({
        ...UNMARKED,
        ...stop,
        markedAt: stop.arrivedAt + stop.spentMs,
        id: newId(),
        seq: index + 1,
        label: `${Math.ceil(random() * 400)} ${pick(STREETS)}`,
        status: random() < 0.04 ? "failed" : "done",
        note: null,
      })),
      activityNotes:
        random() < 0.15
          ? [{ id: newId(), writtenAt: startAt + HOUR_MS, text: "Roadworks on the bridge." }]
          : [],
    };
  }

  /** `progress` runs from 0 to 1 over the history: the courier gets a little better. */
  function work(date: Day, progress: number, into: Pick<RecordLists, "missions" | "transactions">) {
    const client = pick(clients);
    const mission = drive(date, client);
    const endAt = mission.endAt ?? mission.startAt;
    const weekday = noonOf(date).getDay();
    const hours = workedMs({ ...mission, endAt }, mission.pauses) / HOUR_MS;
    const payCents =
      around(hours * client.centsPerHour) *
      (0.9 + progress * 0.2) *
      (weekday === 5 || weekday === 6 ? 1.2 : 1);
    function book(name: string, cents: number, missionId: string | null = mission.id) {
      const { id: sourceId, kind } = sources.find((source) => source.name === name) as {
        id: string;
        kind: MoneyKind;
      };
      into.transactions.push({
        id: newId(),
        kind,
        amountCents: Math.ceil(cents),
        date,
        sourceId,
        missionId,
        note: null,
        createdAt: endAt,
        ...NO_COVER,
      });
    }
    into.missions.push(mission);
    book(client.source, payCents);
    book("Tips", around(payCents * client.tipShare));
    book("Fuel", around(100 + inUnit(mission.gpsDistanceM, "mi") * 19));
    book("Parking", around(450));
    if (random() < 0.93) book("Tolls", around(280));
    if (random() < 0.03) book("Maintenance", around(16_000), null);
    if (date.endsWith("-05")) book("Insurance", 14_200, null);
    if (weekday === 1) book("Weekly bonus", around(3500), null);
  }

  const createdAt = noonOf(firstDay).getTime();
  const setup = {
    clients: clients.map(({ id, name }) => ({
      id,
      name,
      notes: null,
      createdAt,
      deleted: false,
      ...USUAL_TERMS,
    })),
    vehicles: [van],
    sources,
  };
  return { setup, work };
}

/** Yields a few weeks at a time, so that any length of history fits in memory. */
export function* generateWork(options: WorkOptions): Generator<RecordBatch> {
  const lastDay = lastWorkDay(options.now);
  const days = workingDays(options.missionCount, lastDay, randomLcg(options.seed));
  const courier = createCourier(options, days[0] ?? lastDay);
  yield courier.setup;
  for (let first = 0; first < days.length; first += MISSIONS_PER_BATCH) {
    const batch = { missions: [], transactions: [] };
    for (const day of days.slice(first, first + MISSIONS_PER_BATCH))
      courier.work(day, first / days.length, batch);
    yield batch;
  }
}
