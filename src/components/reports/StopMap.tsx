import { useMemo } from "react";
import { View } from "react-native";
import type { MissionDetail, Stop } from "@/domain/records";
import { surroundingsOf } from "@/domain/report/proof";
import { useRoute } from "@/hooks/reads";
import { RouteMap } from "../route/RouteMap";
import { CARD } from "../ui/Card";

const HEIGHT = 220;

export function StopMap({ mission, stop }: { mission: MissionDetail; stop: Stop }) {
  const route = useRoute(mission.id);
  const around = useMemo(() => route && surroundingsOf(mission, stop, route), [mission, stop, route]);
  return (
    around && (
      <View className={`${CARD} overflow-hidden`}>
        <RouteMap
          mission={mission}
          drawing={around.drawing}
          onlyPins={around.pins}
          height={HEIGHT}
          emptyMessage="No position was recorded."
        />
      </View>
    )
  );
}
