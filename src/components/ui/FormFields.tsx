// The inputs, bound to a field of a form from useEntryForm.
import { type Control, type FieldPathByValue, type FieldValues, useController } from "react-hook-form";
import { View } from "react-native";
import { DatePicker } from "@/device/DatePicker";
import { dayAt, MINUTE_MS, noonOf } from "@/domain/calendar";
import { Chips, type ChipsProps, Segments } from "./Choices";
import { Labelled, TextField, type TextFieldProps } from "./TextField";

export interface Bound<Typed extends FieldValues, Values, Value> {
  control: Control<Typed, unknown, Values>;
  name: FieldPathByValue<Typed, Value>;
}

export function FormText<Typed extends FieldValues, Values>({
  control,
  name,
  ...props
}: Bound<Typed, Values, string> & TextFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <TextField ref={ref} value={value} onChangeText={onChange} error={fieldState.error?.message} {...props} />
  );
}

interface FormChoiceProps extends Omit<ChipsProps<string>, "value" | "onChange"> {
  segmented?: boolean;
  hint?: string;
  onChosen?(value: string): void;
}

export function FormChoice<Typed extends FieldValues, Values>({
  control,
  name,
  segmented,
  hint,
  onChosen,
  ...props
}: Bound<Typed, Values, string> & FormChoiceProps) {
  const { field, fieldState } = useController({ control, name });
  const Choices = segmented ? Segments : Chips;
  function choose(value: string) {
    if (value === field.value) return;
    field.onChange(value);
    onChosen?.(value);
  }
  return (
    <Labelled label={props.label} hint={hint} error={fieldState.error?.message}>
      <Choices<string> {...props} value={field.value} onChange={choose} />
    </Labelled>
  );
}

export function FormDay<Typed extends FieldValues, Values>({
  control,
  name,
  label,
}: Bound<Typed, Values, string> & { label: string }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <DatePicker
        mode="date"
        label={label}
        value={noonOf(field.value)}
        onChange={(date) => field.onChange(dayAt(date.getTime()))}
      />
    </Labelled>
  );
}

interface FormInstantProps {
  label: string;
  /** How far the clock to show is ahead of the phone's, for a mission driven in another time zone. */
  aheadMin?: number;
  onDayMoved?(byMs: number): void;
}

export function FormInstant<Typed extends FieldValues, Values>({
  control,
  name,
  label,
  aheadMin = 0,
  onDayMoved,
}: Bound<Typed, Values, number | null> & FormInstantProps) {
  const { field, fieldState } = useController({ control, name });
  const aheadMs = aheadMin * MINUTE_MS;
  const picker = {
    value: new Date(Number(field.value) + aheadMs),
    // The pickers show no seconds, so none are kept.
    onChange: (date: Date) => field.onChange(Math.floor(date.getTime() / MINUTE_MS) * MINUTE_MS - aheadMs),
  };
  function pickDay(date: Date) {
    picker.onChange(date);
    onDayMoved?.(Math.round((date.getTime() - picker.value.getTime()) / MINUTE_MS) * MINUTE_MS);
  }
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <View className="flex-row gap-2">
        <View className="flex-[5]">
          <DatePicker mode="date" label={`${label} date`} value={picker.value} onChange={pickDay} />
        </View>
        <View className="flex-[4]">
          <DatePicker mode="time" label={`${label} time`} {...picker} />
        </View>
      </View>
    </Labelled>
  );
}
