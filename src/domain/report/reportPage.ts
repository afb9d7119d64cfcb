import { MEASURED_TEXT, measuredBy } from "../mission";
import { timeOn } from "../missionClock";
import { sumOf } from "../numberFormat";
import { formatReading, inUnit } from "../units";
import { markup } from "./markup";
import { type LongTable, longTable, type Page, type Printer, shortTable } from "./page";
import { formatDate } from "./period";
import { type LoggedMission, purposeOf, type Report } from "./report";
import { hasStops, headingOf, summaryTables } from "./summary";
import { type Cell, dayCell, figure, type FigureKind, listOf } from "./table";

const lines = (...texts: (string | false)[]) => texts.filter(Boolean).join("\n");

interface LogColumn {
  header: string;
  /** Its share of the page, beside the others'. */
  width: number;
  cell(mission: LoggedMission): Cell;
  total?: Cell;
}

const DATE: LogColumn = {
  header: "Date",
  width: 13,
  cell: (mission) => lines(formatDate(mission.day), timeOn(mission, mission.startAt)),
  total: "Total",
};
const PLACES: LogColumn = {
  header: "Places",
  width: 25,
  cell: ({ startPlace, endPlace }) => lines(startPlace && `From ${startPlace}`, endPlace && `To ${endPlace}`),
};
const PURPOSE: LogColumn = { header: "Purpose", width: 15, cell: purposeOf };
const VEHICLE: LogColumn = { header: "Vehicle", width: 12, cell: ({ vehicleName }) => vehicleName };
const READINGS: LogColumn = {
  header: "Start and end reading",
  width: 13,
  cell: ({ startOdometer, endOdometer, odometerUnit }) =>
    lines(...[startOdometer, endOdometer].map((each) => each !== null && formatReading(each, odometerUnit))),
};
const MEASURED: LogColumn = {
  header: "Measured",
  width: 12,
  cell: (mission) => lines(MEASURED_TEXT[measuredBy(mission)], mission.enteredLater && "entered later"),
};

function logColumns(report: Report): LogColumn[] {
  const { missions, client, settings } = report;
  const summed = (
    header: string,
    width: number,
    kind: FigureKind,
    of: (mission: LoggedMission) => number,
  ): LogColumn => ({
    header,
    width,
    cell: (mission) => figure(kind, of(mission)),
    total: figure(kind, sumOf(missions, of)),
  });
  const distance = summed(`Distance (${settings.unit})`, 10, "distance", ({ distanceM }) =>
    inUnit(distanceM, settings.unit),
  );
  if (!client) return [DATE, PLACES, PURPOSE, VEHICLE, READINGS, distance, MEASURED];
  const stops = [
    summed("Stops done", 8, "count", ({ doneStopCount }) => doneStopCount),
    summed("Stops failed", 8, "count", ({ failedStopCount }) => failedStopCount),
  ];
  // With none given, the purpose is only the client's own name.
  const hasPurposes = missions.some(({ purpose }) => purpose !== null);
  return [
    DATE,
    PLACES,
    ...(hasPurposes ? [PURPOSE] : []),
    summed("Hours", 9, "durationMs", ({ durationMs }) => durationMs),
    ...(hasStops(report) ? stops : []),
    distance,
    MEASURED,
  ];
}

function logTable(report: Report): LongTable {
  const columns = logColumns(report);
  const whole = sumOf(columns, ({ width }) => width);
  return {
    title: report.client ? "Missions" : "Mileage log",
    headers: columns.map(({ header }) => header),
    rows: report.missions.map((mission) => columns.map(({ cell }) => cell(mission))),
    total: columns.map(({ total }) => total ?? null),
    widths: columns.map(({ width }) => (100 * width) / whole),
    notes: report.missions.map(({ notes }) => notes),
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
