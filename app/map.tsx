import { useLocalSearchParams } from "expo-router";
import { NoMission } from "@/components/mission/NoMission";
import { LiveRoute } from "@/components/route/LiveRoute";
import { RouteReplay } from "@/components/route/RouteReplay";
import { Screen } from "@/components/ui/Screen";
import type { MissionDetail } from "@/domain/records";
import { useMission, useRoute } from "@/hooks/reads";

function FinishedRoute({ mission }: { mission: MissionDetail }) {
  const route = useRoute(mission.id);
  return route && <RouteReplay mission={mission} route={route} isFullScreen />;
}

export default function FullScreenMap() {
  const mission = useMission(useLocalSearchParams<{ id: string }>().id);
  if (!mission) return mission === null && <NoMission />;
  return (
    <Screen title="Route" subtitle={mission.clientName}>
      {mission.endAt === null ? (
        <LiveRoute mission={mission} isFullScreen />
      ) : (
        <FinishedRoute mission={mission} />
      )}
    </Screen>
  );
}
