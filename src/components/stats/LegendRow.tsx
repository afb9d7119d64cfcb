import { Pressable, View } from "react-native";
import type { Tone } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { Text } from "../ui/Text";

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
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2.5 border-t border-hairline active:opacity-60"
    >
      <View
        className="h-6 w-6 items-center justify-center rounded-chip"
        style={{ backgroundColor: palette[tone] }}
      >
        <Text variant="label" tone="canvas" allowFontScaling={false}>
          {badge}
        </Text>
      </View>
      <Text variant="small" className="flex-1 py-1">
        {name}
      </Text>
      <Text variant="small" tone="soft" maxFontSizeMultiplier={1.2}>
        {share}
      </Text>
      <Text variant="smallStrong" maxFontSizeMultiplier={1.2} className="min-w-16 text-right">
        {value}
      </Text>
    </Pressable>
  );
}
