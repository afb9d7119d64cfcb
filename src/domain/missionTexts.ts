// How a mission and its stops read, on a screen and on paper alike.
import { formatDay } from "./calendar";
import { MEASURED_TEXT, measuredBy } from "./mission";
import { dayOn, timeOn } from "./missionClock";
import { formatNumber } from "./numberFormat";
import type { Places } from "./places";
import type { MissionSummary, Stop } from "./records";
import { REASON_LABELS } from "./stops";
import { formatDistance, formatReading, type Unit } from "./units";

export const STOP_LABELS = { pending: "Pending", done: "Done", failed: "Failed" };

/** "Failed: No answer" */
export const outcomeOf = ({ status, reason }: Stop): string =>
  STOP_LABELS[status] + (reason ? `: ${REASON_LABELS[reason]}` : "");

/** "98 done · 2 failed"; empty with no stops. */
export function stopTally({
  stopCount,
  doneStopCount: done,
  failedStopCount: failed,
}: MissionSummary): string {
  return Object.entries({ done, failed, pending: stopCount - done - failed })
    .flatMap(([status, count]) => (count > 0 ? `${formatNumber(count)} ${status}` : []))
    .join(" · ");
}

export function timesText(mission: MissionSummary): string {
  const endAt = mission.endAt ?? mission.startAt;
  const endDay = dayOn(mission, endAt);
  const times = `${timeOn(mission, mission.startAt)}–${timeOn(mission, endAt)}`;
  return endDay === mission.day ? times : `${times} (${formatDay(endDay)})`;
}

/** By their labels. An empty one is not shown. */
export function missionFacts(mission: MissionSummary & Places, unit: Unit): Record<string, string | null> {
  const reading = (value: number | null) =>
    value === null ? "none" : formatReading(value, mission.odometerUnit);
  const { startOdometer, endOdometer } = mission;
  return {
    Time: timesText(mission),
    Purpose: mission.purpose,
    Vehicle: mission.vehicleName,
    Mileage: `${formatDistance(mission.distanceM, unit)} ${MEASURED_TEXT[measuredBy(mission)]}`,
    Readings: startOdometer === null ? null : `${reading(startOdometer)} → ${reading(endOdometer)}`,
    From: mission.startPlace,
    To: mission.endPlace,
  };
}
