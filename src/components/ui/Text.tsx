import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";
import { type Palette, PALETTES, type Tone, TYPE_SCALE } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";

function face(
  size: keyof typeof TYPE_SCALE,
  fontWeight?: TextStyle["fontWeight"],
  spacingEm?: number,
): TextStyle {
  const [fontSize, lineHeight] = TYPE_SCALE[size];
  const letterSpacing = spacingEm && spacingEm * fontSize;
  return { fontSize, lineHeight, fontWeight, letterSpacing, fontVariant: ["tabular-nums"] };
}

const VARIANTS = StyleSheet.create({
  hero: face("hero", "700", -0.025),
  title: face("title", "700", -0.025),
  heading: face("heading", "700"),
  subheading: face("subheading", "600"),
  strong: face("body", "600"),
  body: face("body"),
  small: face("small"),
  smallStrong: face("small", "600"),
  tab: face("tab", "600"),
  label: { ...face("label", "600", 0.05), textTransform: "uppercase" },
});

const inksOf = (palette: Palette) =>
  StyleSheet.create(Object.fromEntries(Object.values(palette).map((color) => [color, { color }])));
/** By colour. A registered style is worked out once, not for every text. */
const INKS = { ...inksOf(PALETTES.dark), ...inksOf(PALETTES.light) };

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function Text({ variant = "body", tone, style, ...props }: TextProps) {
  const color = usePalette()[tone ?? (variant === "label" ? "soft" : "ink")];
  return (
    <NativeText
      maxFontSizeMultiplier={1.8}
      // Most texts have no class, and so need none of NativeWind's work.
      cssInterop={props.className !== undefined}
      style={[VARIANTS[variant], INKS[color], style]}
      {...props}
    />
  );
}
