import { useIsFocused } from "expo-router";
import { useMemo } from "react";
import { View } from "react-native";
import { workingSpans } from "@/domain/mission";
import type { MissionDetail } from "@/domain/records";
import { drawRoute } from "@/domain/route/drawing";
import { useRoute } from "@/hooks/reads";
import { useRecorder } from "@/store/recorder";
import { CARD } from "../ui/Card";
import { GapList } from "./GapList";
import { MapPlace, RouteMap } from "./RouteMap";

const MAP_HEIGHT = 204;

export function LiveRoute({
  mission,
  isFullScreen = false,
}: {
  mission: MissionDetail;
  isFullScreen?: boolean;
}) {
  const stored = useRoute(mission.id, useIsFocused() && mission.status === "active");
  const route = useMemo(() => {
    const last = stored?.points.at(-1);
    const spans = workingSpans(
      { startAt: mission.startAt, endAt: last?.t ?? mission.startAt },
      mission.pauses,
    );
    return stored && { last, drawing: drawRoute(stored, spans) };
  }, [stored, mission.startAt, mission.pauses]);
  const hasHadFix = useRecorder(
    ({ progress }) => progress?.missionId === mission.id && progress.lastFixAt !== null,
  );
  if (!route && !hasHadFix) return null;
  const map = !route ? (
    <MapPlace height={MAP_HEIGHT} />
  ) : (
    <RouteMap
      mission={mission}
      drawing={route.drawing}
      marker={route.last}
      height={isFullScreen ? undefined : MAP_HEIGHT}
      emptyMessage="The route and stops will show here."
    />
  );
  if (isFullScreen) return route && map;
  return (
    <View className={`${CARD} overflow-hidden`}>
      {map}
      <GapList clock={mission} gaps={route?.drawing.gaps ?? []} />
    </View>
  );
}
