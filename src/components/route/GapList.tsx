import { useState } from "react";
import { Platform, View } from "react-native";
import { openPhoneSettings } from "@/device/locationAccess";
import { formatSpell } from "@/domain/calendar";
import { type MissionClock, timeOn } from "@/domain/missionClock";
import type { Gap, GapCause } from "@/domain/route/gaps";
import { useSettings } from "@/hooks/records";
import { usePalette } from "@/theme/usePalette";
import { Glyph } from "../ui/Glyph";
import { ChevronDownIcon, ChevronRightIcon } from "../ui/icons";
import { Banner } from "../ui/Notice";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const CAUSES: Record<GapCause, string> = {
  away: "App not in front",
  off: "Location off",
  denied: "Location not allowed",
  closed: "App not running",
  noSignal: "No signal",
};

function Advice({ causes }: { causes: ReadonlySet<GapCause> }) {
  const { plusMode } = useSettings();
  if (!plusMode && causes.has("away")) {
    return (
      <Text variant="small" tone="soft">
        Plus mode, free in Settings, keeps recording behind other apps.
      </Text>
    );
  }
  if (!plusMode || Platform.OS !== "android" || !(causes.has("closed") || causes.has("noSignal")))
    return null;
  return (
    <Banner
      tone="info"
      message="Battery saving may have stopped the recording. Set this app to “Unrestricted” or “Don't optimise”."
      action={{ label: "Battery settings", onPress: () => void openPhoneSettings("battery") }}
    />
  );
}

/** One line with the count and the total, which opens into each gap and its cause. */
export function GapList({ clock, gaps }: { clock: MissionClock; gaps: readonly Gap[] }) {
  const palette = usePalette();
  const [isOpen, setOpen] = useState(false);
  const [first] = gaps;
  if (!first) return null;
  const causes = new Set(gaps.map(({ cause }) => cause));
  const totalMs = gaps.reduce((sum, { startAt, endAt }) => sum + endAt - startAt, 0);
  const summary = [
    gaps.length === 1 ? "1 gap" : `${gaps.length} gaps`,
    formatSpell(totalMs),
    ...(causes.size === 1 ? [CAUSES[first.cause]] : []),
  ];
  return (
    <View>
      <Touchable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="min-h-12 flex-row items-center gap-2 px-4 active:bg-pressed"
      >
        <Text variant="smallStrong" tone="warning" className="flex-1">
          {summary.join(" · ")}
        </Text>
        <Glyph icon={isOpen ? ChevronDownIcon : ChevronRightIcon} size={18} color={palette.soft} />
      </Touchable>
      {isOpen && (
        <View className="gap-2 px-4 pb-3">
          <Advice causes={causes} />
          {gaps.map(({ startAt, endAt, cause }) => (
            <Text key={startAt} variant="small" tone="soft">
              {`${timeOn(clock, startAt)}–${timeOn(clock, endAt)} · ${CAUSES[cause]}`}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}
