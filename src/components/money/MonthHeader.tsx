import { View } from "react-native";
import { formatMonth, type Month, monthOf } from "@/domain/calendar";
import { useToday } from "@/hooks/useNow";
import { chooseMonth, stepMonth } from "@/store/month";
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

interface MonthHeaderProps {
  /** The month of the figures on screen, which for a moment may not be the chosen one. */
  month: Month;
  total: string;
  caption: string;
}

/** The month that Money and Stats share, above its total. */
export function MonthHeader({ month, total, caption }: MonthHeaderProps) {
  const palette = usePalette();
  const present = monthOf(useToday());
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-center gap-x-1">
        <Touchable
          role="button"
          onPress={() => openSheet(<MonthSheet month={month} onChoose={chooseMonth} />)}
          className="min-h-12 justify-center active:opacity-60"
        >
          <View className="flex-row items-center gap-1.5 rounded-full border border-divider bg-raised px-4 py-2.5">
            <Text variant="label" tone="ink">
              {formatMonth(month)}
            </Text>
            <Glyph icon={ChevronDownIcon} size={14} color={palette.soft} />
          </View>
        </Touchable>
        {month !== present && <Button kind="link" label="This month" onPress={() => chooseMonth(present)} />}
      </View>
      <Stepper noun="month" onStep={stepMonth}>
        <Figure variant="hero" insetPt={104}>
          {total}
        </Figure>
      </Stepper>
      <Text variant="label" className="text-center">
        {caption}
      </Text>
    </View>
  );
}
