import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { Tone } from "@/theme/tokens";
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
  label: "text-label font-semibold uppercase tracking-wider",
};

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
      style={[{ color, fontVariant: ["tabular-nums"] }, style]}
      {...props}
    />
  );
}
