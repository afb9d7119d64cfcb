import { formatDuration } from "@/domain/calendar";
import { missionFacts } from "@/domain/missionTexts";
import { formatShare } from "@/domain/numberFormat";
import type { Places } from "@/domain/places";
import type { MissionDetail } from "@/domain/records";
import { coveredShare } from "@/domain/route/measure";
import { useSettings } from "@/hooks/records";
import { openSheet } from "@/store/overlays";
import { PlacesSheet } from "../reports/PlacesSheet";
import { Button } from "../ui/Button";
import { Card, Fact } from "../ui/Card";
import { Text } from "../ui/Text";

export function MissionFacts({ mission }: { mission: MissionDetail & Places }) {
  const { unit } = useSettings();
  const hasRoute = mission.movingMs + mission.standingMs > 0;
  const facts = {
    ...missionFacts(mission, unit),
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
      <Button
        kind="link"
        label="Places and purpose"
        onPress={() => openSheet(<PlacesSheet mission={mission} />)}
      />
    </Card>
  );
}
