import type { ReactNode } from "react";
import { View } from "react-native";
import { tint } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { Button } from "./Button";
import { IconTile } from "./Card";
import { Glyph } from "./Glyph";
import { type Icon, InfoIcon, TriangleAlertIcon } from "./icons";
import { Text } from "./Text";

export interface BannerProps {
  message: string;
  tone?: "info" | "warning" | "danger";
  action?: { label: string; onPress(): void };
}

export function Banner({ message, tone = "warning", action }: BannerProps) {
  const color = usePalette()[tone];
  const icon = tone === "info" ? InfoIcon : TriangleAlertIcon;
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      className="gap-2 rounded-card border p-3"
      style={{ backgroundColor: tint(color, 0.1), borderColor: tint(color, 0.3) }}
    >
      <View className="flex-row gap-2">
        <Glyph icon={icon} size={20} color={color} />
        <Text variant="small" className="flex-1">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

interface EmptyStateProps {
  icon: Icon;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-2 px-4 py-6">
      <IconTile icon={icon} size={56} />
      <Text variant="subheading" role="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text variant="small" tone="soft" className="max-w-80 text-center">
        {message}
      </Text>
      {children && <View className="mt-2 w-full max-w-80 gap-2">{children}</View>}
    </View>
  );
}
