import { View } from "react-native";
import type { Tone } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface LegendRowProps {
  /** The number that the slice carries too, so that colour isn't the only link between them. */
  badge: string;
  tone: Tone;
  name: string;
  share: string;
  value: string;
  onPress(): void;
}

export function LegendRow({ badge, tone, name, share, value, onPress }: LegendRowProps) {
  const palette = usePalette();
  return (
    <Touchable
      role="button"
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2.5 border-t border-divider active:opacity-60"
    >
      <View
        className="h-6 w-6 items-center justify-center rounded-chip"
        style={{ backgroundColor: palette[tone] }}
      >
        <Text variant="label" tone="canvas" allowFontScaling={false}>
          {badge}
        </Text>
      </View>
      {/* With too little room, the figures move under the name. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2.5 py-1">
        <Text variant="small" className="min-w-0 grow basis-24">
          {name}
        </Text>
        <View className="flex-row gap-2.5">
          <Text variant="small" tone="soft" maxFontSizeMultiplier={1.2}>
            {share}
          </Text>
          <Text variant="smallStrong" maxFontSizeMultiplier={1.2} className="min-w-16 text-right">
            {value}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
