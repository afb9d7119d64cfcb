import Papa from "papaparse";
import { MINUTE_MS } from "./calendar";
import { measuredBy, placeText } from "./mission";
import { dayOn, timeOn } from "./missionClock";
import type { MissionSummary, Stop } from "./records";
import { inUnit, type Unit } from "./units";

export type LoggedMission = MissionSummary & { stops: Pick<Stop, "label" | "status">[] };

/** Spreadsheets run a cell that begins with one of these, even after spaces; Papa puts an apostrophe before it. */
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
/** Without it, Excel reads UTF-8 as a local code page. */
const BYTE_ORDER_MARK = "\ufeff";

export function mileageLogCsv(missions: readonly LoggedMission[], unit: Unit): string {
  const endOf = (mission: LoggedMission) => mission.endAt ?? mission.startAt;
  const columns: Record<string, (mission: LoggedMission) => string | number | null> = {
    Date: (mission) => mission.day,
    "Start time": (mission) => timeOn(mission, mission.startAt, true),
    "End date": (mission) => dayOn(mission, endOf(mission)),
    "End time": (mission) => timeOn(mission, endOf(mission), true),
    "Minutes worked": (mission) => Math.round(mission.durationMs / MINUTE_MS),
    Vehicle: (mission) => mission.vehicleName,
    Client: (mission) => mission.clientName,
    "Start place": (mission) => placeText(mission.startLabel, mission.startLat, mission.startLng),
    "End place": (mission) => placeText(mission.endLabel, mission.endLat, mission.endLng),
    Stops: (mission) => mission.stopCount,
    "Stop list": (mission) => mission.stops.map(({ label, status }) => `${label} (${status})`).join("; "),
    "Start odometer": (mission) => mission.startOdometer,
    "End odometer": (mission) => mission.endOdometer,
    "Odometer unit": (mission) => mission.odometerUnit,
    Distance: (mission) => Math.round(inUnit(mission.distanceM, unit) * 100) / 100,
    "Distance unit": () => unit,
    "Measured by": measuredBy,
    "Entered later": (mission) => (mission.enteredLater ? "yes" : "no"),
    Notes: (mission) => mission.notes,
  };
  const data = missions.map((mission) => Object.values(columns).map((cell) => cell(mission)));
  // All text is quoted, so that a spreadsheet that splits on semicolons finds no formula after one.
  const quotes = (cell: unknown) => typeof cell === "string";
  return (
    BYTE_ORDER_MARK +
    Papa.unparse({ fields: Object.keys(columns), data }, { escapeFormulae: FORMULA, quotes })
  );
}
