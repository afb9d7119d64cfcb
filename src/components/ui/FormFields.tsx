// The inputs, bound to a field of a form from useEntryForm.
import { type Control, type FieldPathByValue, type FieldValues, useController } from "react-hook-form";
import { View } from "react-native";
import { DayPicker, TimePicker } from "@/device/DatePicker";
import { daysBetween, utcOffsetAt } from "@/domain/calendar";
import { type WallTime, wallTimeAt, withWallTime, type Zone } from "@/domain/missionClock";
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
    // Touched, even where the choice is the one that the form began with.
    field.onBlur();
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
  onChosen,
}: Bound<Typed, Values, string> & { label: string; onChosen?(): void }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <DayPicker label={label} value={field.value} onChange={(day) => (field.onChange(day), onChosen?.())} />
    </Labelled>
  );
}

interface FormInstantProps {
  label: string;
  /** The phone's, unless the mission was driven in another. */
  zone?: Zone;
  onDayMoved?(days: number): void;
}

export function FormInstant<Typed extends FieldValues, Values>({
  control,
  name,
  label,
  zone = utcOffsetAt,
  onDayMoved,
}: Bound<Typed, Values, number | null> & FormInstantProps) {
  const { field, fieldState } = useController({ control, name });
  const instant = Number(field.value);
  const shown = wallTimeAt(instant, zone(instant));
  function pick(change: Partial<WallTime>) {
    field.onChange(withWallTime(instant, change, zone));
    if (change.day) onDayMoved?.(daysBetween(shown.day, change.day));
  }
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <View className="flex-row gap-2">
        <View className="flex-[5]">
          <DayPicker label={`${label} date`} value={shown.day} onChange={(day) => pick({ day })} />
        </View>
        <View className="flex-[4]">
          <TimePicker label={`${label} time`} value={shown.minute} onChange={(minute) => pick({ minute })} />
        </View>
      </View>
    </Labelled>
  );
}
