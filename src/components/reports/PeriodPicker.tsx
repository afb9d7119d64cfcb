import { View } from "react-native";
import { DayPicker } from "@/device/DatePicker";
import { type DayRange, formatDay, shiftDay } from "@/domain/calendar";
import { type Period, periodAs, periodName } from "@/domain/report/period";
import { openSheet } from "@/store/overlays";
import { Button } from "../ui/Button";
import { Segments } from "../ui/Choices";
import { Banner } from "../ui/Notice";
import { Stepper } from "../ui/Stepper";
import { Text } from "../ui/Text";
import { Labelled } from "../ui/TextField";
import { ReportSettingsSheet } from "./ReportSettingsSheet";

const KINDS = [
  { value: "month", label: "Month" },
  { value: "year", label: "Year" },
  { value: "days", label: "Any days" },
] as const;

const ENDS = [
  ["from", "First day"],
  ["to", "Last day"],
] as const;

interface PeriodPickerProps {
  period: Period;
  range: DayRange;
  fault: string | undefined;
  onChange(period: Period): void;
}

export function PeriodPicker({ period, range, fault, onChange }: PeriodPickerProps) {
  const { kind } = period;

  function step(direction: -1 | 1) {
    const day = shiftDay(direction < 0 ? range.from : range.to, direction);
    onChange({ kind, from: day, to: day });
  }
  return (
    <>
      <Segments
        label="Period"
        options={KINDS}
        value={kind}
        onChange={(next) => onChange(periodAs(next, range))}
      />
      {kind === "days" ? (
        <View className="flex-row gap-2">
          {ENDS.map(([end, label]) => (
            <View key={end} className="flex-1">
              <Labelled label={label}>
                <DayPicker
                  label={label}
                  value={period[end]}
                  onChange={(day) => onChange({ ...period, [end]: day })}
                />
              </Labelled>
            </View>
          ))}
        </View>
      ) : (
        <View>
          <Stepper noun={kind} onStep={step}>
            <Text variant="subheading" className="text-center">
              {periodName(range)}
            </Text>
          </Stepper>
          {kind === "year" && (
            <Button
              kind="link"
              label={`Year begins ${formatDay(range.from, "MMMM d")}`}
              onPress={() => openSheet(<ReportSettingsSheet />)}
            />
          )}
        </View>
      )}
      {fault && <Banner tone="danger" message={fault} />}
    </>
  );
}
