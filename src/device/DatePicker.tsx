import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { Platform, Pressable, Text, View } from "react-native";
import type { DatePickerProps } from "./controlProps";

export function DatePicker({ mode, label, value, onChange }: DatePickerProps) {
  const picker = { mode, value, onValueChange: (_: unknown, picked: Date) => onChange(picked) };
  if (Platform.OS === "ios") {
    return (
      <View className="min-h-12 items-start justify-center">
        <DateTimePicker {...picker} display="compact" accessibilityLabel={label} />
      </View>
    );
  }
  const text = format(value, mode === "date" ? "EEE, MMM d, yyyy" : "HH:mm");
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
      className="min-h-12 justify-center rounded-button border border-line bg-raised px-4 active:bg-pressed"
    >
      <Text className="text-body text-ink">{text}</Text>
    </Pressable>
  );
}
