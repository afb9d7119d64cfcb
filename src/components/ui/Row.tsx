import type { ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { type Tone, TYPE_SCALE } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { CARD, IconTile } from "./Card";
import { Glyph } from "./Glyph";
import { ChevronRightIcon, type Icon } from "./icons";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A letter's width in a bold system font, as a share of its size. */
const LETTER_WIDTH = 0.6;

/** What a title needs so that none of its words is broken. */
const longestWordPt = (title: string): number =>
  Math.max(...title.split(" ").map((word) => word.length)) *
  LETTER_WIDTH *
  TYPE_SCALE.body[0] *
  PixelRatio.getFontScale();

/** At the usual text size. */
const DETAIL_LINES = 4;

const styles = StyleSheet.create({
  // If it could shrink too, a phone would ignore its width. A flex basis would outlive a row that is handed on.
  title: { flexGrow: 1, maxWidth: "100%" },
  detail: { width: "100%" },
});

interface RowProps {
  title: string;
  detail?: string | null;
  icon?: Icon;
  tone?: Tone;
  /** In place of the icon. */
  lead?: ReactNode;
  /** Shown beside the title, in place of the chevron. */
  value?: { text: string; tone: Tone };
  /** Buttons beside the tappable part. */
  actions?: ReactNode;
  /** Outlined, to be found at a glance. */
  isMarked?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function Row({
  title,
  detail,
  icon,
  tone,
  lead,
  value,
  actions,
  isMarked,
  disabled,
  onPress,
}: RowProps) {
  const palette = usePalette();
  const outline = isMarked && { borderColor: palette.accent };
  const button = (
    <Touchable
      role="button"
      disabled={disabled}
      onPress={onPress}
      className={`min-h-16 flex-row items-center gap-3 p-3 active:bg-pressed ${actions ? "flex-1" : CARD}`}
      style={outline}
    >
      {lead ?? (icon && <IconTile icon={icon} tone={tone} />)}
      {/* With too little room, the value moves under the title. */}
      <View className="flex-1 flex-row flex-wrap gap-x-2">
        <Text variant="strong" numberOfLines={2} style={[styles.title, { width: longestWordPt(title) }]}>
          {title}
        </Text>
        {value && (
          <Text variant="strong" tone={value.tone} maxFontSizeMultiplier={1.3}>
            {value.text}
          </Text>
        )}
        {detail ? (
          <Text
            variant="small"
            tone="soft"
            numberOfLines={Math.ceil(DETAIL_LINES * PixelRatio.getFontScale())}
            // Beside buttons, a larger time would be broken in two.
            {...(actions ? { maxFontSizeMultiplier: 1.4 } : null)}
            style={styles.detail}
          >
            {detail}
          </Text>
        ) : null}
      </View>
      {!value && !actions && <Glyph icon={ChevronRightIcon} size={18} color={palette.soft} />}
    </Touchable>
  );
  if (!actions) return button;
  return (
    <View className={`${CARD} flex-row items-center overflow-hidden pr-2`} style={outline}>
      {button}
      {actions}
    </View>
  );
}

interface SwitchRowProps extends Pick<RowProps, "title" | "detail" | "tone" | "disabled"> {
  icon: Icon;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ title, detail, icon, tone, value, disabled, onChange }: SwitchRowProps) {
  return (
    <View className={`${CARD} min-h-16 flex-row items-center gap-3 p-3`}>
      <IconTile icon={icon} tone={tone} />
      <Touchable
        accessible={false}
        tabIndex={-1}
        onPress={() => disabled || onChange(!value)}
        className="flex-1"
      >
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="soft">
          {detail}
        </Text>
      </Touchable>
      <Switch
        accessibilityLabel={title}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        hitSlop={14}
      />
    </View>
  );
}
