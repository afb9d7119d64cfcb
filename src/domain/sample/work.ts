// A believable courier's records from a seed, for the sample and the benchmarks. Every name is made up.
import { randomLcg } from "d3-random";
import type { RecordBatch, WholeMission } from "../backup/format";
import { type Day, dayAt, daysBetween, HOUR_MS, MINUTE_MS, noonOf, shiftDay } from "../calendar";
import { USUAL_TERMS } from "../clientRates";
import { workingSpans } from "../mission";
import { clockBetween } from "../missionClock";
import { packPoints } from "../route/packing";
import { summariseRoute } from "../route/summary";
import { spansAtStops, UNMARKED } from "../stops";
import { inUnit } from "../units";
import { createBooks, type Employer } from "./books";
import { CASTS, type Customer } from "./cast";
import { makeDrive, type Random } from "./drive";

export interface WorkOptions {
  seed: number;
  missionCount: number;
  pointsPerMission: number;
  /** No mission ends after it. */
  now: number;
  cast?: keyof typeof CASTS;
}

const WORKING_DAY_SHARE = 300 / 365;
const MISSIONS_PER_BATCH = 25;
const USUAL_STOPS = 10;
const STREETS = ["Elm St", "Mill Rd", "Lake Ave", "Station Rd", "Park Ln", "Orchard Way"];

/** UUID-shaped, since the length and scatter of keys affect the speed of a real database. */
function idMaker(random: Random): () => string {
  const hex = () =>
    Math.floor(random() * 2 ** 32)
      .toString(16)
      .padStart(8, "0");
  return () => (hex() + hex() + hex() + hex()).replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}

/** Today, once enough of it has passed to hold a mission. Until then, the last one is a shift into the night. */
export const lastWorkDay = (now: number): Day => dayAt(now - 2 * HOUR_MS);

function workingDays(count: number, lastDay: Day, random: Random): Day[] {
  const days: Day[] = [];
  for (let day = lastDay; days.length < count; day = shiftDay(day, -1)) {
    if (days.length < 2 || random() < WORKING_DAY_SHARE) days.push(day);
  }
  return days.reverse();
}

function createCourier(
  { seed, pointsPerMission, now, cast = "weeklyPay" }: WorkOptions,
  firstDay: Day,
  lastDay: Day,
) {
  const random = randomLcg(seed);
  const newId = idMaker(random);
  const pick = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)] as Item;
  const around = (value: number) => value * (0.75 + random() * 0.5);

  const customers: Customer[] = CASTS[cast];
  const clients = [...new Set(customers)].map((customer): Employer => ({ ...customer, id: newId() }));
  const employerOf = ({ name }: Customer) => clients.find((client) => client.name === name) as Employer;
  const van = {
    id: newId(),
    name: "White van",
    kind: "car" as const,
    plate: null,
    unit: "mi" as const,
    archived: false,
  };
  const books = createBooks({ clients, firstDay, lastDay, random, newId });
  let odometer = 41_200;

  function timesOn(day: Day, client: Customer) {
    const lengthMs = Math.round(around(340)) * MINUTE_MS;
    const atHour = (hour: number) => noonOf(day).getTime() + Math.round((hour - 12) * 60) * MINUTE_MS;
    const justNow = now - 10 * MINUTE_MS;
    const isNightShift = day === lastDay && day < dayAt(now);
    const endAt = isNightShift
      ? justNow
      : Math.min(atHour(client.startHour + random() * 1.5) + lengthMs, justNow);
    const earliestAt = Math.max(atHour(1), Math.min(atHour(7), endAt - 2 * HOUR_MS));
    return { startAt: Math.max(endAt - lengthMs, earliestAt), endAt };
  }

  function drive(day: Day, client: Employer): WholeMission {
    const { startAt, endAt } = timesOn(day, client);
    const breakAt = startAt + 150 * MINUTE_MS;
    const pauses =
      random() < 0.6 && breakAt + HOUR_MS < endAt
        ? [{ startAt: breakAt, endAt: breakAt + Math.round(around(25)) * MINUTE_MS }]
        : [];
    const stopCount = Math.ceil(
      around(((client.stopsAMission ?? USUAL_STOPS) * (endAt - startAt)) / (6 * HOUR_MS)),
    );
    const spans = workingSpans({ startAt, endAt }, pauses);
    const { points, stops } = makeDrive(spans, stopCount, pointsPerMission, random);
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
          ? [{ id: newId(), writtenAt: startAt + 20 * MINUTE_MS, text: "Roadworks on the bridge." }]
          : [],
    };
  }

  const clientOn = (day: Day) =>
    employerOf(
      customers[
        daysBetween(day, lastDay) < 2 ? daysBetween(day, lastDay) : Math.floor(random() * customers.length)
      ] as Customer,
    );
  const createdAt = noonOf(firstDay).getTime();
  const setup = {
    clients: clients.map(({ id, name, rates }) => ({
      id,
      name,
      notes: null,
      createdAt,
      deleted: false,
      ...USUAL_TERMS,
      ...rates,
    })),
    vehicles: [van],
    sources: books.sources,
  };
  return { setup, books, clientOn, drive };
}

/** Yields a few weeks at a time, so that any length of history fits in memory. */
export function* generateWork(options: WorkOptions): Generator<RecordBatch> {
  const lastDay = lastWorkDay(options.now);
  const days = workingDays(options.missionCount, lastDay, randomLcg(options.seed));
  const { setup, books, clientOn, drive } = createCourier(options, days[0] ?? lastDay, lastDay);
  yield setup;
  let missions: WholeMission[] = [];
  for (const [index, day] of days.entries()) {
    for (let idle = shiftDay(days[index - 1] ?? day, 1); idle <= day; idle = shiftDay(idle, 1))
      books.onDay(idle);
    const client = clientOn(day);
    const mission = drive(day, client);
    books.afterMission(mission, client, day, index / days.length);
    if (missions.push(mission) < MISSIONS_PER_BATCH && day < lastDay) continue;
    yield { missions, transactions: books.takeBooked() };
    missions = [];
  }
}
