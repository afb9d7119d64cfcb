import { View } from "react-native";
import { monthOf } from "@/domain/calendar";
import { kindOf, type Period, periodAt, periodName, periodRange } from "@/domain/stats/period";
import { useToday } from "@/hooks/useNow";
import { openSheet } from "@/store/overlays";
import { usePalette } from "@/theme/usePalette";
import { Button } from "../ui/Button";
import { Figure } from "../ui/Figure";
import { Glyph } from "../ui/Glyph";
import { ChevronDownIcon } from "../ui/icons";
import { Stepper } from "../ui/Stepper";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { MonthSheet } from "./MonthSheet";

interface PeriodHeaderProps {
  /** That of the figures on screen, which for a moment may not be the chosen one. */
  period: Period;
  total: string;
  name: string;
  /** Which kind of figure it is. */
  basis: string;
  onChoose(period: Period): void;
  onStep(step: number): void;
}

/** The period that Money or Stats shows, above its total. */
export function PeriodHeader({ period, total, name, basis, onChoose, onStep }: PeriodHeaderProps) {
  const palette = usePalette();
  const kind = kindOf(period);
  const today = useToday();
  const present = periodAt(kind, today);
  const { from, to } = periodRange(period);
  const year = periodAt("year", to);
  const isOldWeek = kind === "week" && period !== present && year !== periodAt("year", today);
  const chooseMonth = () =>
    openSheet(
      <MonthSheet month={monthOf(from)} onChoose={(month) => onChoose(periodAt(kind, `${month}-01`))} />,
    );
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-center gap-x-1">
        <Touchable role="button" onPress={chooseMonth} className="min-h-12 justify-center active:opacity-60">
          <View className="flex-row items-center gap-1.5 rounded-full border border-divider bg-raised px-4 py-2.5">
            <Text variant="label" tone="ink">
              {periodName(period) + (isOldWeek ? ` · ${year}` : "")}
            </Text>
            <Glyph icon={ChevronDownIcon} size={14} color={palette.soft} />
          </View>
        </Touchable>
        {period !== present && (
          <Button kind="link" label={`This ${kind}`} onPress={() => onChoose(present)} />
        )}
      </View>
      <Stepper noun={kind} onStep={onStep}>
        <View accessible role="group" aria-label={`${name}: ${total}`}>
          <Figure variant="hero" insetPt={104}>
            {total}
          </Figure>
        </View>
      </Stepper>
      <Text variant="label" className="text-center">
        {`${name} · ${basis}`}
      </Text>
    </View>
  );
}
