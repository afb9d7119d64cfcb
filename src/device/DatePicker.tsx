import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform, Pressable, Text, View } from "react-native";
import { type Day, dayAt, formatFullDay, formatTime, noonOf } from "@/domain/calendar";
import { region } from "@/domain/region";
import type { PickerProps } from "./controlProps";

/** In Android's order, from Monday. */
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;

function Picker({
  mode,
  label,
  text,
  value,
  onChange,
}: PickerProps<Date> & { mode: "date" | "time"; text: string }) {
  const picker = { mode, value, onValueChange: (_: unknown, picked: Date) => onChange(picked) };
  if (Platform.OS === "ios") {
    return (
      <View className="min-h-12 items-start justify-center">
        <DateTimePicker {...picker} display="compact" accessibilityLabel={label} />
      </View>
    );
  }
  const { is24Hour, firstWeekday } = region();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      onPress={() =>
        DateTimePickerAndroid.open({ ...picker, is24Hour, firstDayOfWeek: WEEKDAYS[firstWeekday] })
      }
      className="min-h-12 justify-center rounded-button border border-line bg-raised px-4 active:bg-pressed"
    >
      <Text className="text-body text-ink">{text}</Text>
    </Pressable>
  );
}

export function DayPicker({ label, value, onChange }: PickerProps<Day>) {
  const pick = (date: Date) => onChange(dayAt(date.getTime()));
  return (
    <Picker mode="date" label={label} text={formatFullDay(value)} value={noonOf(value)} onChange={pick} />
  );
}

/** In minutes from midnight. */
export function TimePicker({ label, value, onChange }: PickerProps<number>) {
  // A day on which no clock changed, so that it has every time once.
  const date = new Date(2001, 0, 17, 0, value);
  const pick = (picked: Date) => onChange(picked.getHours() * 60 + picked.getMinutes());
  return <Picker mode="time" label={label} text={formatTime(value)} value={date} onChange={pick} />;
}
