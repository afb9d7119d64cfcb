import { useIsFocused } from "expo-router";
import { useMemo } from "react";
import { View } from "react-native";
import { workingSpans } from "@/domain/mission";
import type { MissionDetail } from "@/domain/records";
import { drawRoute } from "@/domain/route/drawing";
import { measureRoute } from "@/domain/route/measure";
import { useRoutePoints } from "@/hooks/reads";
import { CARD } from "../ui/Card";
import { GapList } from "./GapList";
import { RouteMap } from "./RouteMap";

export function LiveRoute({ mission }: { mission: MissionDetail }) {
  const points = useRoutePoints(mission.id, useIsFocused() && mission.status === "active");
  const route = useMemo(() => {
    const last = points?.at(-1);
    const spans = workingSpans(
      { startAt: mission.startAt, endAt: last?.t ?? mission.startAt },
      mission.pauses,
    );
    return points && { last, drawing: drawRoute(points, spans), gaps: measureRoute(points, spans).gaps };
  }, [points, mission.startAt, mission.pauses]);
  if (!route) return null;
  return (
    <View className={`${CARD} overflow-hidden`}>
      <RouteMap
        mission={mission}
        drawing={route.drawing}
        marker={route.last}
        height={190}
        emptyMessage="The route and stops will show here."
      />
      <GapList clock={mission} gaps={route.gaps} />
    </View>
  );
}
