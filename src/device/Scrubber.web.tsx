import { usePalette } from "@/theme/usePalette";
import type { ScrubberProps } from "./controlProps";

export function Scrubber({ label, value, valueText, onChange }: ScrubberProps) {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      max={1}
      step={0.001}
      value={value}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ flex: 1, minWidth: 0, height: 48, accentColor: usePalette().gain }}
    />
  );
}
