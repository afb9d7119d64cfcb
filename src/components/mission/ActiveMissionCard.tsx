import { router } from "expo-router";
import { View } from "react-native";
import type { MissionDetail } from "@/domain/records";
import { usePalette } from "@/theme/usePalette";
import { RecordingStatus } from "../recording/RecordingStatus";
import { Glyph } from "../ui/Glyph";
import { ChevronRightIcon } from "../ui/icons";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { LiveTiles, Stopwatch } from "./LiveFigures";

export function ActiveMissionCard({ mission }: { mission: MissionDetail }) {
  const palette = usePalette();
  return (
    <Touchable
      role="button"
      onPress={() => router.navigate("/mission/active")}
      className="gap-3 rounded-hero border border-accent bg-card p-4 active:bg-raised"
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">
          <Text variant="label" tone="gain">
            Active mission
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {mission.clientName} · {mission.vehicleName}
          </Text>
        </View>
        <Glyph icon={ChevronRightIcon} size={22} color={palette.soft} />
      </View>
      <View>
        <Stopwatch mission={mission} />
        <RecordingStatus isPaused={mission.status === "paused"} />
      </View>
      <LiveTiles mission={mission} inCard />
    </Touchable>
  );
}
