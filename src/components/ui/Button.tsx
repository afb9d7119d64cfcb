import { View } from "react-native";
import { Button as PaperButton } from "react-native-paper";
import { useIsNarrow } from "@/hooks/useWidth";
import { RADII, type Tone } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { Glyph } from "./Glyph";
import type { Icon } from "./icons";
import { shielded, Touchable } from "./Touchable";

const KINDS = {
  primary: { fill: "accent", ink: "onAccent" },
  secondary: { fill: "raised", ink: "ink" },
  danger: { fill: "raised", ink: "danger" },
  link: { fill: null, ink: "gain" },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: Icon;
  /** For what is tapped in the driver's seat. */
  large?: boolean;
  grow?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  kind = "secondary",
  icon,
  large,
  grow,
  disabled,
  busy,
}: ButtonProps) {
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  const { fill, ink } = KINDS[kind];
  return (
    <PaperButton
      mode={fill === "accent" ? "contained" : fill ? "outlined" : "text"}
      compact
      onPress={shielded(onPress)}
      disabled={disabled}
      loading={busy}
      accessibilityLabel={label}
      buttonColor={fill ? palette[fill] : undefined}
      textColor={palette[ink]}
      icon={icon && (({ color }) => <Glyph icon={icon} size={18} color={color} strokeWidth={2.4} />)}
      maxFontSizeMultiplier={isNarrow ? 1.15 : 1.3}
      style={{ borderRadius: RADII.button, flexGrow: grow ? 1 : 0, flexShrink: 1 }}
      contentStyle={{ minHeight: large ? 56 : 48, paddingHorizontal: 4 }}
      labelStyle={{ fontSize: large ? 16 : 15, fontWeight: "600", letterSpacing: 0 }}
    >
      {label}
    </PaperButton>
  );
}

interface RoundButtonProps {
  label: string;
  icon: Icon;
  onPress(): void;
  /** Fills the button, to show that it is switched on. */
  activeTone?: Tone;
  /** See Touchable. */
  repeats?: boolean;
  disabled?: boolean;
}

export function RoundButton({ label, icon, onPress, activeTone, repeats, disabled }: RoundButtonProps) {
  const palette = usePalette();
  return (
    <Touchable
      role="button"
      aria-label={label}
      repeats={repeats}
      disabled={disabled}
      onPress={onPress}
      className="h-12 w-12 items-center justify-center active:opacity-60"
    >
      <View
        className="h-11 w-11 items-center justify-center rounded-full border border-divider"
        style={{ backgroundColor: palette[activeTone ?? "raised"], opacity: disabled ? 0.35 : 1 }}
      >
        <Glyph icon={icon} size={20} color={activeTone ? palette.canvas : palette.ink} />
      </View>
    </Touchable>
  );
}
