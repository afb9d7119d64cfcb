import Slider from "@react-native-community/slider";
import { usePalette } from "@/theme/usePalette";
import type { ScrubberProps } from "./controlProps";

export function Scrubber({ label, value, valueText, onChange }: ScrubberProps) {
  const palette = usePalette();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={palette.gain}
      maximumTrackTintColor={palette.line}
      thumbTintColor={palette.gain}
      style={{ flex: 1, height: 48 }}
    />
  );
}
