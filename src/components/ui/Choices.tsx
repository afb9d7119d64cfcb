import { useState } from "react";
import { View } from "react-native";
import { usePalette } from "@/theme/usePalette";
import { Glyph } from "./Glyph";
import { CheckIcon, ChevronDownIcon, type Icon, PlusIcon } from "./icons";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: Icon;
}

export interface ChoicesProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: Icon;
  /** Left out for a chip that is a button rather than a choice. */
  checked?: boolean;
}

export function Chip({ label, onPress, icon, checked }: ChipProps) {
  const palette = usePalette();
  const mark = checked ? CheckIcon : icon;
  const tone = checked ? "canvas" : checked === undefined ? "gain" : "ink";
  return (
    <Touchable
      role={checked === undefined ? "button" : "radio"}
      aria-checked={checked}
      onPress={onPress}
      className={`min-h-12 max-w-full flex-row items-center gap-1.5 rounded-button border px-3.5 active:opacity-60 ${checked ? "border-ink bg-ink" : "border-line bg-raised"}`}
    >
      {mark && <Glyph icon={mark} size={16} color={palette[tone]} strokeWidth={2.6} />}
      <Text variant="smallStrong" tone={tone} numberOfLines={2} className="shrink py-1">
        {label}
      </Text>
    </Touchable>
  );
}

export interface ChipsProps<Value> extends ChoicesProps<Value> {
  add?: { label: string; onPress(): void };
  shownAtFirst?: number;
}

/** One choice among any number. A long list shows its head and the chosen one until it is opened. */
export function Chips<Value>({ label, options, value, onChange, add, shownAtFirst = 5 }: ChipsProps<Value>) {
  const [isOpen, setOpen] = useState(false);
  const showsAll = isOpen || options.length <= shownAtFirst + 1;
  const shown = options.filter((option, index) => showsAll || index < shownAtFirst || option.value === value);
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {shown.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {shown.length < options.length && (
        <Chip
          label={`${options.length - shown.length} more`}
          icon={ChevronDownIcon}
          onPress={() => setOpen(true)}
        />
      )}
      {add && <Chip {...add} icon={PlusIcon} />}
    </View>
  );
}

/** One choice among two to four. */
export function Segments<Value>({ label, options, value, onChange }: ChoicesProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row overflow-hidden rounded-button border border-line bg-raised"
    >
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            className="min-h-12 flex-auto p-1 active:opacity-60"
          >
            <View
              className={`grow items-center justify-center rounded-chip px-1 ${checked ? "bg-ink" : "bg-raised"}`}
            >
              <Text
                variant="smallStrong"
                tone={checked ? "canvas" : "soft"}
                maxFontSizeMultiplier={1.3}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
