import { MEASURED_TEXT, measuredBy } from "../mission";
import { timeOn } from "../missionClock";
import { formatReading, inUnit } from "../units";
import { markup } from "./markup";
import { type LongTable, longTable, type Page, type Printer, shortTable } from "./page";
import { formatDate } from "./period";
import { type LoggedMission, purposeOf, type Report } from "./report";
import { headingOf, summaryTables } from "./summary";
import { type Columns, dayCell, figure, listOf } from "./table";

const lines = (...texts: (string | false)[]) => texts.filter(Boolean).join("\n");

const WHEN_AND_WHERE: Columns<LoggedMission> = {
  Date: (mission) => lines(formatDate(mission.day), timeOn(mission, mission.startAt)),
  Places: ({ startPlace, endPlace }) =>
    lines(startPlace && `From ${startPlace}`, endPlace && `To ${endPlace}`),
  Purpose: purposeOf,
};

function logTable({ missions, client, totals, settings: { unit } }: Report): LongTable {
  const distance = (metres: number) => figure("distance", inUnit(metres, unit));
  const mileage: Columns<LoggedMission> = {
    [`Distance (${unit})`]: ({ distanceM }) => distance(distanceM),
    Measured: (mission) => lines(MEASURED_TEXT[measuredBy(mission)], mission.enteredLater && "entered later"),
  };
  const notes = missions.map((mission) => mission.notes);
  if (client) {
    const work: Columns<LoggedMission> = {
      Hours: ({ durationMs }) => figure("durationMs", durationMs),
      "Stops done": ({ doneStopCount }) => figure("count", doneStopCount),
      "Stops failed": ({ failedStopCount }) => figure("count", failedStopCount),
    };
    const counts = [totals.doneStops, totals.failedStops].map((count) => figure("count", count));
    return {
      title: "Missions",
      ...listOf({ ...WHEN_AND_WHERE, ...work, ...mileage }, missions),
      total: [
        "Total",
        null,
        null,
        figure("durationMs", totals.durationMs),
        ...counts,
        distance(totals.distanceM),
        null,
      ],
      widths: [13, 25, 16, 9, 8, 7, 10, 12],
      notes,
    };
  }
  const vehicle: Columns<LoggedMission> = {
    Vehicle: ({ vehicleName }) => vehicleName,
    "Start and end reading": ({ startOdometer, endOdometer, odometerUnit }) =>
      lines(
        ...[startOdometer, endOdometer].map((each) => each !== null && formatReading(each, odometerUnit)),
      ),
  };
  return {
    title: "Mileage log",
    ...listOf({ ...WHEN_AND_WHERE, ...vehicle, ...mileage }, missions),
    total: ["Total", null, null, null, null, distance(totals.distanceM), null],
    widths: [13, 25, 15, 12, 13, 10, 12],
    notes,
  };
}

function expensesTable({ money, totals }: Report): LongTable {
  return {
    title: "Linked expenses",
    ...listOf(
      {
        Date: ({ date }) => dayCell(date),
        Expense: ({ sourceName }) => sourceName,
        Amount: ({ amountCents }) => figure("cents", amountCents),
      },
      money,
    ),
    total: ["Total", null, figure("cents", totals.expenseCents)],
    widths: [13, 67, 20],
    notes: money.map(({ note }) => note),
  };
}

export function reportPage(report: Report, printer: Printer): Page {
  const { currency } = report.settings;
  const lists = report.client ? [logTable(report), expensesTable(report)] : [logTable(report)];
  return {
    ...headingOf(report),
    body: markup`${summaryTables(report).map((table) => shortTable(table, currency))}
${lists.map((table) => longTable(table, currency, printer))}`,
  };
}
