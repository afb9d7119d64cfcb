import { useColorScheme } from "react-native";
import { type Day, formatTime, MINUTE_MS, YEARS } from "@/domain/calendar";
import type { PickerProps } from "./controlProps";

function Input({
  type,
  label,
  value,
  onPick,
}: {
  type: "date" | "time";
  label: string;
  value: string;
  onPick(input: HTMLInputElement): void;
}) {
  return (
    <input
      type={type}
      aria-label={label}
      value={value}
      max={type === "date" ? `${YEARS.last}-12-31` : undefined}
      onChange={({ target }) => target.value && onPick(target)}
      style={{ colorScheme: useColorScheme() === "dark" ? "dark" : "light" }}
      className="min-h-12 w-full rounded-button border border-line bg-raised px-2 font-sans text-small text-ink"
    />
  );
}

export function DayPicker({ label, value, onChange }: PickerProps<Day>) {
  return <Input type="date" label={label} value={value} onPick={(input) => onChange(input.value)} />;
}

export function TimePicker({ label, value, onChange }: PickerProps<number>) {
  const pick = (input: HTMLInputElement) => onChange(input.valueAsNumber / MINUTE_MS);
  return <Input type="time" label={label} value={formatTime(value, true)} onPick={pick} />;
}
