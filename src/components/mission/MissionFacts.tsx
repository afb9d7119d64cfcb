import { formatDay, formatDuration } from "@/domain/calendar";
import { MEASURED_TEXT, measuredBy, placeText } from "@/domain/mission";
import { dayOn, timeOn } from "@/domain/missionClock";
import { formatShare } from "@/domain/numberFormat";
import type { MissionDetail } from "@/domain/records";
import { coveredShare } from "@/domain/route/measure";
import { formatReading } from "@/domain/units";
import { useFormat } from "@/hooks/useFormat";
import { Card, Fact } from "../ui/Card";
import { Text } from "../ui/Text";

export function MissionFacts({ mission }: { mission: MissionDetail }) {
  const { distance } = useFormat();
  const { odometerUnit: unit, endOdometer, startAt } = mission;
  const endAt = mission.endAt ?? startAt;
  const endDay = dayOn(mission, endAt);
  const hasRoute = mission.movingMs + mission.standingMs > 0;
  const facts = {
    Time: `${timeOn(mission, startAt)}–${timeOn(mission, endAt)}${endDay === mission.day ? "" : ` (${formatDay(endDay)})`}`,
    Vehicle: mission.vehicleName,
    Mileage: `${distance(mission.distanceM)} ${MEASURED_TEXT[measuredBy(mission)]}`,
    Readings:
      mission.startOdometer !== null &&
      `${formatReading(mission.startOdometer, unit)} → ${endOdometer === null ? "none" : formatReading(endOdometer, unit)}`,
    From: placeText(mission.startLabel, mission.startLat, mission.startLng),
    To: placeText(mission.endLabel, mission.endLat, mission.endLng),
    Paused: mission.pausedMs > 0 && `${formatDuration(mission.pausedMs)} h`,
    [mission.vehicleKind === "foot" ? "Walking" : "Driving"]:
      hasRoute && `${formatDuration(mission.movingMs)} h`,
    "At stops": mission.atStopsMs > 0 && `${formatDuration(mission.atStopsMs)} h`,
    Waiting: hasRoute && `${formatDuration(mission.standingMs - mission.atStopsMs)} h`,
    "Route covers": hasRoute && `${formatShare(coveredShare(mission))} of the time`,
  };
  return (
    <Card>
      {Object.entries(facts).map(([label, value]) =>
        value ? <Fact key={label} label={label} value={value} /> : null,
      )}
      {mission.notes !== null && <Text variant="small">{mission.notes}</Text>}
    </Card>
  );
}
