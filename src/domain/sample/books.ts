// The made-up courier's money: pay by the mission or by the week, a tank at a time, and bills.
import { subMonths } from "date-fns/subMonths";
import type { RecordLists, WholeMission } from "../backup/format";
import { coverOfBill, dueAfter } from "../bills";
import { type Day, dayAt, daysBetween, HOUR_MS, noonOf, shiftDay, weekdayOfDay } from "../calendar";
import { chargesAt, USUAL_TERMS } from "../clientRates";
import { coverOf, NO_COVER } from "../earned/cover";
import { soundsLikeRunningCost } from "../earned/sourceNames";
import { workedMs } from "../mission";
import { sumOf } from "../numberFormat";
import type { Cover } from "../records";
import { inUnit } from "../units";
import { BILLS, type Customer, EXPENSES } from "./cast";
import type { Random } from "./drive";

const [TUESDAY, FRIDAY, SATURDAY] = [1, 4, 5];
const TANK = { miles: 120, centsAMile: 19 };

export type Employer = Customer & { id: string };
type Source = RecordLists["sources"][number];

interface BooksOptions {
  clients: readonly Employer[];
  firstDay: Day;
  lastDay: Day;
  random: Random;
  newId(): string;
}

export function createBooks({ clients, firstDay, lastDay, random, newId }: BooksOptions) {
  const around = (value: number) => value * (0.75 + random() * 0.5);
  const sources = new Map<string, Source>();
  const names = { income: [...clients.map(({ source }) => source), "Tips"], expense: EXPENSES };
  for (const kind of ["income", "expense"] as const)
    for (const name of names[kind])
      sources.set(name, {
        id: newId(),
        kind,
        name,
        archived: false,
        isRunningCost: soundsLikeRunningCost(name),
        bills: [],
      });

  let booked: RecordLists["transactions"] = [];
  function book(
    name: string,
    cents: number,
    date: Day,
    about: Partial<Cover> & { missionId?: string; createdAt?: number } = {},
  ) {
    const { id: sourceId, kind } = sources.get(name) as Source;
    const entry = { id: newId(), kind, amountCents: Math.ceil(cents), date, sourceId, note: null };
    if (cents > 0)
      booked.push({ ...entry, ...NO_COVER, missionId: null, createdAt: Date.parse(date), ...about });
  }

  // Each is booked up to the day before the last, so one that falls on the last day is left due.
  const yearsBack = Math.ceil(daysBetween(firstDay, lastDay) / 365);
  for (const { source, daysAgo, ...terms } of BILLS) {
    const first = dayAt(subMonths(noonOf(shiftDay(lastDay, -daysAgo)), 12 * yearsBack).getTime());
    const bill = { ...terms, id: newId(), note: null, firstDay: first, dueDay: first };
    for (; bill.dueDay < lastDay; bill.dueDay = dueAfter(bill))
      if (bill.dueDay >= firstDay) book(source, bill.amountCents, bill.dueDay, coverOfBill(bill));
    sources.get(source)?.bills.push(bill);
  }

  let unpaid: { client: Employer; day: Day; cents: number }[] = [];
  let milesOnTank = 0;

  /** `progress` runs from 0 to 1 over the history: the courier gets a little better. */
  function afterMission(mission: WholeMission, client: Employer, day: Day, progress: number) {
    const endAt = mission.endAt ?? mission.startAt;
    const linked = { missionId: mission.id, createdAt: endAt };
    const durationMs = workedMs({ ...mission, endAt }, mission.pauses);
    const doneStops = mission.stops.filter(({ status }) => status === "done").length;
    const rush = [FRIDAY, SATURDAY].includes(weekdayOfDay(day)) ? 1.2 : 1;
    const cents = client.rates
      ? chargesAt(
          { ...USUAL_TERMS, ...client.rates },
          { doneStops, durationMs, distanceM: mission.gpsDistanceM },
        ).totalCents
      : around((durationMs / HOUR_MS) * client.centsPerHour) * (0.9 + progress * 0.2) * rush;
    if (client.paysWeekly) unpaid.push({ client, day, cents });
    else book(client.source, cents, day, linked);
    book("Tips", around(cents * client.tipShare), day, linked);
    book("Parking", around(450), day, linked);
    if (random() < 0.93) book("Tolls", around(280), day, linked);
    if (random() < 0.03) book("Maintenance", around(16_000), day);
    milesOnTank += inUnit(mission.gpsDistanceM, "mi");
    if (milesOnTank < TANK.miles) return;
    book("Fuel", around(milesOnTank * TANK.centsAMile), day, linked);
    milesOnTank = 0;
  }

  /** Weekly payers pay on Tuesday for the week that ended on Sunday. */
  function onDay(day: Day) {
    if (weekdayOfDay(day) !== TUESDAY) return;
    const week = { from: shiftDay(day, -8), to: shiftDay(day, -2) };
    for (const client of clients) {
      const due = unpaid.filter((work) => work.client === client && work.day <= week.to);
      book(
        client.source,
        sumOf(due, ({ cents }) => cents),
        day,
        coverOf(week, client.id),
      );
    }
    unpaid = unpaid.filter((work) => work.day > week.to);
  }

  /** What has been booked since the last call. */
  function takeBooked() {
    const taken = booked;
    booked = [];
    return taken;
  }

  return { sources: [...sources.values()], afterMission, onDay, takeBooked };
}
