import type { ReactNode } from "react";
import { type GestureResponderEvent, Pressable, View } from "react-native";
import Svg from "react-native-svg";
import type { RecordsFilter } from "@/database/queries/statsRecords";
import { useWidth } from "@/hooks/useWidth";
import { openRecords } from "../earned/openRecords";
import { Button } from "../ui/Button";
import { Stepper } from "../ui/Stepper";
import { Text } from "../ui/Text";

/** The room inside a card. */
export const useChartWidth = (): number => useWidth(66);

interface CanvasProps {
  /** What a screen reader says in place of the picture. */
  summary: string;
  height: number;
  onTouch(x: number, y: number): void;
  children: ReactNode;
}

/** The whole chart is one target, so a thumb needn't hit a thin bar. */
export function Canvas({ summary, height, onTouch, children }: CanvasProps) {
  const width = useChartWidth();
  function touch({ nativeEvent }: GestureResponderEvent) {
    // A browser's click names its place differently.
    const {
      locationX,
      locationY,
      offsetX = 0,
      offsetY = 0,
    } = nativeEvent as typeof nativeEvent & Partial<MouseEvent>;
    onTouch(locationX ?? offsetX, locationY ?? offsetY);
  }
  return (
    <Pressable role="img" aria-label={summary} tabIndex={-1} onPress={touch}>
      <View style={{ pointerEvents: "none" }}>
        <Svg width={width} height={height}>
          {children}
        </Svg>
      </View>
    </Pressable>
  );
}

/** One bar or cell, in words. */
export interface Mark {
  title: string;
  value: string;
  detail: string | null;
  records: RecordsFilter;
}

interface ReadoutProps {
  noun: string;
  mark: Mark | undefined;
  onStep(step: -1 | 1): void;
}

/** The touched mark's exact values. The arrows reach every mark without aiming, and with a screen reader. */
export function Readout({ noun, mark, onStep }: ReadoutProps) {
  return (
    <View className="rounded-button bg-raised">
      <Stepper noun={noun} onStep={onStep}>
        <View aria-live="polite" className="items-center py-2">
          <Text variant="small" tone="soft" className="text-center">
            {mark?.title ?? "Touch the chart for exact figures"}
          </Text>
          {mark && (
            <Text variant="strong" className="text-center">
              {mark.value}
            </Text>
          )}
        </View>
      </Stepper>
      {mark?.detail ? (
        <Text variant="small" tone="soft" className="px-3 text-center">
          {mark.detail}
        </Text>
      ) : null}
      {mark && <Button kind="link" label="See the records" onPress={() => openRecords(mark)} />}
    </View>
  );
}
