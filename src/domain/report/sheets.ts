// The columns of the spreadsheets. Other programs, and this app's import, go by their headers.
import { MINUTE_MS } from "../calendar";
import { measuredBy } from "../mission";
import type { Stop } from "../records";
import { REASON_LABELS, stopPlace, stopTime } from "../stops";
import { inUnit, type Unit } from "../units";
import { type LoggedMission, purposeOf, type Report, type ReportedMoney } from "./report";
import { headingOf, summaryTables } from "./summary";
import { type Cell, clockCell, type Columns, dayCell, figure, listOf } from "./table";
import type { Sheet } from "./workbook";

const yesOrNo = (isSo: boolean) => (isSo ? "yes" : "no");
const minutes = (ms: number | null) => figure("count", ms === null ? null : Math.round(ms / MINUTE_MS));

const listed = ({ label, status, foundByGps }: Stop) =>
  `${label} (${status}${foundByGps ? ", found by GPS" : ""})`;

export const logColumns = (unit: Unit): Columns<LoggedMission> => ({
  Date: (mission) => dayCell(mission.day),
  "Start time": (mission) => clockCell("time", mission, mission.startAt),
  "End date": (mission) => clockCell("day", mission, mission.endAt),
  "End time": (mission) => clockCell("time", mission, mission.endAt),
  "Minutes worked": (mission) => minutes(mission.durationMs),
  Vehicle: (mission) => mission.vehicleName,
  Client: (mission) => mission.clientName,
  "Start place": (mission) => mission.startPlace,
  "End place": (mission) => mission.endPlace,
  Stops: (mission) => figure("count", mission.stopCount),
  "Stop list": (mission) => mission.stops.map(listed).join("; "),
  "Start odometer": (mission) => figure("reading", mission.startOdometer),
  "End odometer": (mission) => figure("reading", mission.endOdometer),
  "Odometer unit": (mission) => mission.odometerUnit,
  Distance: (mission) => figure("distance", inUnit(mission.distanceM, unit)),
  "Distance unit": () => unit,
  "Measured by": measuredBy,
  "Entered later": (mission) => yesOrNo(mission.enteredLater),
  Notes: (mission) => mission.notes,
});

function missionColumns(unit: Unit): Columns<LoggedMission> {
  // The stops have a sheet of their own.
  const { "Stop list": stopList, ...columns } = logColumns(unit);
  return {
    ...columns,
    Purpose: purposeOf,
    "Stops done": (mission) => figure("count", mission.doneStopCount),
    "Stops failed": (mission) => figure("count", mission.failedStopCount),
  };
}

const STOP_COLUMNS: Columns<{ stop: Stop; mission: LoggedMission }> = {
  Date: ({ stop, mission }) => clockCell("day", mission, stopTime(stop)),
  Client: ({ mission }) => mission.clientName,
  Stop: ({ stop }) => figure("count", stop.seq),
  Label: ({ stop }) => stop.label,
  Status: ({ stop }) => stop.status,
  Reason: ({ stop }) => stop.reason && REASON_LABELS[stop.reason],
  "Added or arrived": ({ stop, mission }) => clockCell("time", mission, stop.arrivedAt),
  Marked: ({ stop, mission }) => clockCell("time", mission, stop.markedAt),
  "Minutes spent": ({ stop }) => minutes(stop.spentMs),
  Latitude: ({ stop }) => figure("degrees", stopPlace(stop)?.lat ?? null),
  Longitude: ({ stop }) => figure("degrees", stopPlace(stop)?.lng ?? null),
  "Found by GPS": ({ stop }) => (stop.foundByGps ? "yes" : null),
  Notes: ({ stop }) => stop.note,
};

const MONEY_COLUMNS: Columns<ReportedMoney> = {
  Date: ({ date }) => dayCell(date),
  Source: ({ sourceName }) => sourceName,
  Income: ({ kind, amountCents }) => figure("cents", kind === "income" ? amountCents : null),
  Expenses: ({ kind, amountCents }) => figure("cents", kind === "expense" ? amountCents : null),
  Client: ({ clientName }) => clientName,
  Notes: ({ note }) => note,
};

function summarySheet(report: Report): Sheet {
  const { title, lines } = headingOf(report);
  const rows: Cell[][] = [[title], ...lines.map((line) => [line]), ["Currency", report.settings.currency]];
  const boldRows = [0];
  const addBold = (row?: Cell[]) => row && boldRows.push(rows.push(row) - 1);
  for (const table of summaryTables(report)) {
    rows.push([]);
    addBold([table.title]);
    addBold(table.headers);
    rows.push(...table.rows);
    addBold(table.total);
    if (table.caption) rows.push([table.caption]);
  }
  return { name: "Summary", rows, boldRows };
}

function listSheet<Row>(name: string, columns: Columns<Row>, records: readonly Row[]): Sheet {
  function slice(from: number, to: number): Cell[][] {
    const { headers, rows } = listOf(columns, records.slice(Math.max(0, from - 1), to - 1));
    return from === 0 ? [headers, ...rows] : rows;
  }
  return { name, rows: { length: records.length + 1, slice }, boldRows: [0] };
}

export function sheetsOf(report: Report): Sheet[] {
  const stops = report.missions.flatMap((mission) => mission.stops.map((stop) => ({ stop, mission })));
  return [
    summarySheet(report),
    listSheet("Missions", missionColumns(report.settings.unit), report.missions),
    listSheet("Stops", STOP_COLUMNS, stops),
    listSheet("Money", MONEY_COLUMNS, report.money),
  ];
}
