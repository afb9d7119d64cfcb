import { View } from "react-native";
import { useSettings } from "@/hooks/records";
import { useNow } from "@/hooks/useNow";
import { useRecorder } from "@/store/recorder";
import { usePalette } from "@/theme/usePalette";
import { useIsSample } from "../shell/SampleBanner";
import { Text } from "../ui/Text";
import { statusOf } from "./health";

export function RecordingStatus({ isPaused }: { isPaused: boolean }) {
  const palette = usePalette();
  const status = statusOf(useRecorder(), useSettings().plusMode, useNow(5000));
  const recording = useIsSample() ? (["Recording a made-up drive", "gain"] as const) : status;
  const [text, tone] = isPaused ? (["Paused", "warning"] as const) : recording;
  return (
    <View className="flex-row items-center gap-2">
      <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: palette[tone] }} />
      <Text variant="smallStrong" tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  );
}
