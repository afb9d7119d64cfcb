import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { RoundButton } from "./Button";
import { ChevronLeftIcon, ChevronRightIcon } from "./icons";

interface StepperProps {
  noun: string;
  onStep(step: -1 | 1): void;
  children: ReactNode;
}

const Arrow = memo(function Arrow({ noun, step, onStep }: Omit<StepperProps, "children"> & { step: -1 | 1 }) {
  const [word, icon] = step < 0 ? ["Previous", ChevronLeftIcon] : ["Next", ChevronRightIcon];
  return <RoundButton label={`${word} ${noun}`} icon={icon} repeats onPress={() => onStep(step)} />;
});

export function Stepper({ children, ...props }: StepperProps) {
  return (
    <View className="flex-row items-center">
      <Arrow step={-1} {...props} />
      <View className="flex-1 items-center">{children}</View>
      <Arrow step={1} {...props} />
    </View>
  );
}
