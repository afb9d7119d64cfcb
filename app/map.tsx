import { useLocalSearchParams } from "expo-router";
import { NoMission } from "@/components/mission/NoMission";
import { LiveRoute } from "@/components/route/LiveRoute";
import { RouteReplay } from "@/components/route/RouteReplay";
import { Screen } from "@/components/ui/Screen";
import { useMission } from "@/hooks/reads";

export default function FullScreenMap() {
  const mission = useMission(useLocalSearchParams<{ id: string }>().id);
  if (!mission) return mission === null && <NoMission />;
  const Route = mission.endAt === null ? LiveRoute : RouteReplay;
  return (
    <Screen title="Route" subtitle={mission.clientName}>
      <Route mission={mission} isFullScreen />
    </Screen>
  );
}
