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
      <Text variant="small" maxFontSizeMultiplier={1.4} className="min-w-0 flex-1 py-1">
        {name}
      </Text>
      {/* Stacked, the figures leave a name room on the smallest phone, so every row has one shape. */}
      <View className="items-end py-1">
        <Text variant="smallStrong" maxFontSizeMultiplier={1.2}>
          {value}
        </Text>
        <Text variant="small" tone="soft" maxFontSizeMultiplier={1.2}>
          {share}
        </Text>
      </View>
    </Touchable>
  );
}
