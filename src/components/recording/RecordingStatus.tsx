import { View } from "react-native";
import { MINUTE_MS } from "@/domain/calendar";
import { GAP_MS } from "@/domain/route/measure";
import { useNow } from "@/hooks/useNow";
import { type RecorderState, useRecorder } from "@/store/recorder";
import type { Tone } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { Text } from "../ui/Text";

const RECENT_FIX_MS = 15_000;

function statusOf({ mode, progress, listeningSince }: RecorderState, now: number): [string, Tone] {
  if (mode === "off") return ["Route not being recorded", "soft"];
  const lastFixAt = progress?.lastFixAt ?? 0;
  const silentMs = now - Math.max(lastFixAt, listeningSince);
  if (silentMs >= GAP_MS) return [`No GPS fix for ${Math.floor(silentMs / MINUTE_MS)} min`, "danger"];
  if (lastFixAt < listeningSince - RECENT_FIX_MS) return ["Searching for GPS…", "warning"];
  return [
    mode === "background" ? "Recording, also in the background" : "Recording only while the app is open",
    "gain",
  ];
}

export function RecordingStatus({ isPaused }: { isPaused: boolean }) {
  const palette = usePalette();
  const recording = statusOf(useRecorder(), useNow(5000));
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
