import type { ReactNode } from "react";
import { View } from "react-native";
import { RoundButton } from "./Button";
import { ChevronLeftIcon, ChevronRightIcon } from "./icons";

interface StepperProps {
  noun: string;
  onStep(step: -1 | 1): void;
  children: ReactNode;
}

export function Stepper({ noun, onStep, children }: StepperProps) {
  return (
    <View className="flex-row items-center">
      <RoundButton label={`Previous ${noun}`} icon={ChevronLeftIcon} onPress={() => onStep(-1)} />
      <View className="flex-1 items-center">{children}</View>
      <RoundButton label={`Next ${noun}`} icon={ChevronRightIcon} onPress={() => onStep(1)} />
    </View>
  );
}
