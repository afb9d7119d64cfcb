import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useColorScheme } from "react-native";
import type { DatePickerProps } from "./controlProps";

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

export function DatePicker({ mode, label, value, onChange }: DatePickerProps) {
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const text = format(value, PATTERNS[mode]);

  function pick(typed: string) {
    const picked = parse(typed, PATTERNS[mode], value);
    if (mode === "date") picked.setHours(value.getHours(), value.getMinutes(), value.getSeconds());
    if (!Number.isNaN(picked.getTime())) onChange(picked);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={text}
      onChange={(event) => pick(event.target.value)}
      style={{ colorScheme }}
      className="min-h-12 w-full rounded-button border border-line bg-raised px-2 font-sans text-small text-ink"
    />
  );
}
