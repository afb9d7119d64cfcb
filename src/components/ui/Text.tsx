import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { type Palette, PALETTES, type Tone } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";

const VARIANTS = {
  hero: "text-hero font-bold tracking-tight",
  title: "text-title font-bold tracking-tight",
  heading: "text-heading font-bold",
  subheading: "text-subheading font-semibold",
  strong: "text-body font-semibold",
  body: "text-body",
  small: "text-small",
  smallStrong: "text-small font-semibold",
  tab: "text-tab font-semibold",
  label: "text-label font-semibold uppercase tracking-wider",
};

const inksOf = (palette: Palette) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.values(palette).map((color) => [color, { color, fontVariant: ["tabular-nums" as const] }]),
    ),
  );
/** By colour. A registered style is worked out once, not for every text. */
const INKS = { ...inksOf(PALETTES.dark), ...inksOf(PALETTES.light) };

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function Text({ variant = "body", tone, className = "", style, ...props }: TextProps) {
  const color = usePalette()[tone ?? (variant === "label" ? "soft" : "ink")];
  return (
    <NativeText
      maxFontSizeMultiplier={1.8}
      className={`${VARIANTS[variant]} ${className}`}
      style={[INKS[color], style]}
      {...props}
    />
  );
}
