import { useState } from "react";
import { View } from "react-native";
import { formatMonth, type Month, shiftMonth } from "@/domain/calendar";
import { closeSheet } from "@/store/overlays";
import { Chip } from "../ui/Choices";
import { Sheet } from "../ui/Sheet";
import { Stepper } from "../ui/Stepper";
import { Text } from "../ui/Text";

export function MonthSheet({ month, onChoose }: { month: Month; onChoose(month: Month): void }) {
  const [january, setJanuary] = useState(`${month.slice(0, 4)}-01`);
  function choose(chosen: Month) {
    onChoose(chosen);
    closeSheet();
  }
  return (
    <Sheet title="Choose a month">
      <Stepper noun="year" onStep={(step) => setJanuary(shiftMonth(january, 12 * step))}>
        <Text variant="heading">{january.slice(0, 4)}</Text>
      </Stepper>
      <View role="radiogroup" aria-label="Month" className="flex-row flex-wrap gap-2">
        {Array.from({ length: 12 }, (_, index) => shiftMonth(january, index)).map((option) => (
          <View key={option} className="grow basis-1/4">
            <Chip
              label={formatMonth(option, "MMM")}
              checked={option === month}
              onPress={() => choose(option)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}
