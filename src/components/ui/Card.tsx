import { memo, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useIsNarrow } from "@/hooks/useWidth";
import { tint, type Tone } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { Figure } from "./Figure";
import { Glyph } from "./Glyph";
import type { Icon } from "./icons";
import { Text } from "./Text";

export const CARD = "rounded-card border border-divider bg-card";

export function Card({ className = "", ...props }: ViewProps) {
  return <View className={`${CARD} gap-3 p-4 ${className}`} {...props} />;
}

export function TitledCard({
  title,
  caption,
  children,
}: {
  title: string;
  caption?: string;
  children?: ReactNode;
}) {
  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        {caption && (
          <Text variant="small" tone="soft">
            {caption}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

export const IconTile = memo(function IconTile({
  icon,
  tone = "soft",
  size = 40,
}: {
  icon: Icon;
  tone?: Tone;
  size?: number;
}) {
  const color = usePalette()[tone];
  const style = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tint(color, 0.14) };
  return (
    <View aria-hidden className="items-center justify-center" style={style}>
      <Glyph icon={icon} size={size / 2} color={color} />
    </View>
  );
});

export interface Tile {
  label: string;
  value: string;
  tone?: Tone;
}

/** A row of figures. `inCard` steps them up a surface. */
export function Tiles({ tiles, inCard = false }: { tiles: readonly Tile[]; inCard?: boolean }) {
  const isNarrow = useIsNarrow();
  const values = tiles.map(({ value }) => value);
  return (
    <View className="flex-row gap-2">
      {tiles.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className={`flex-1 items-center gap-1 rounded-card border border-divider px-1 py-3 ${inCard ? "bg-raised" : "bg-card"}`}
        >
          <Figure
            variant="subheading"
            tone={tone}
            peers={values}
            columns={tiles.length}
            insetPt={inCard ? 28 : 18}
          >
            {value}
          </Figure>
          <Text variant="label" maxFontSizeMultiplier={isNarrow ? 1 : 1.2} className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function SectionTitle({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View className="mt-2 flex-row items-center justify-between pl-1">
      <Text variant="label" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A labelled value on one line. */
export function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View className="flex-row justify-between gap-4">
      <Text variant="small" tone="soft">
        {label}
      </Text>
      <Text variant="smallStrong" className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}
