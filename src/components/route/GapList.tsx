import { Platform, View } from "react-native";
import { openPhoneSettings } from "@/device/locationAccess";
import type { Span } from "@/domain/mission";
import { type MissionClock, timeOn } from "@/domain/missionClock";
import { useSettings } from "@/hooks/records";
import { Banner } from "../ui/Notice";
import { Text } from "../ui/Text";

export function GapList({ clock, gaps }: { clock: MissionClock; gaps: readonly Span[] }) {
  const { plusMode } = useSettings();
  if (gaps.length === 0) return null;
  return (
    <View className="gap-2 px-4 py-3">
      <Text variant="small" tone="warning">
        No signal{" "}
        {gaps.map(({ startAt, endAt }) => `${timeOn(clock, startAt)}–${timeOn(clock, endAt)}`).join(", ")}
      </Text>
      {!plusMode && (
        <Text variant="small" tone="soft">
          Without Plus, the route is recorded only while the app is open.
        </Text>
      )}
      {plusMode && Platform.OS === "android" && (
        <Banner
          tone="info"
          message="If you had a signal then, battery saving may have stopped the recording. Set this app to “Unrestricted” or “Don't optimise”."
          action={{ label: "Battery settings", onPress: () => void openPhoneSettings("battery") }}
        />
      )}
    </View>
  );
}
