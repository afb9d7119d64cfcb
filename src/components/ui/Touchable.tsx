// A tap often changes what lies under the thumb: Save closes its sheet, and Pause is there instead. So each tap
// leaves a small shield on its spot for a moment, which takes the second touch of a double tap.
import { type GestureResponderEvent, Pressable, type PressableProps } from "react-native";
import { create } from "zustand";

const SHIELD = { lastsMs: 500, sizePt: 72 };

const useShieldedSpot = create<{ left: number; top: number } | null>(() => null);
let timer: ReturnType<typeof setTimeout> | undefined;

/** For a control that is not built on Touchable. A press by keyboard or screen reader has no spot. */
export const shielded =
  (onPress: () => void) =>
  (event?: GestureResponderEvent): void => {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX && pageY) {
      useShieldedSpot.setState({ left: pageX - SHIELD.sizePt / 2, top: pageY - SHIELD.sizePt / 2 }, true);
      clearTimeout(timer);
      timer = setTimeout(() => useShieldedSpot.setState(null, true), SHIELD.lastsMs);
    }
    onPress();
  };

interface TouchableProps extends Omit<PressableProps, "onPress"> {
  onPress(): void;
  /** For a control that is meant to be tapped in a row, such as an arrow. */
  repeats?: boolean;
}

export function Touchable({ onPress, repeats, ...props }: TouchableProps) {
  return <Pressable {...props} onPress={repeats ? () => onPress() : shielded(onPress)} />;
}

/** Drawn once, above everything and across the whole window. */
export function TapShield() {
  const spot = useShieldedSpot();
  return (
    spot && (
      <Pressable
        testID="tap shield"
        aria-hidden
        accessible={false}
        tabIndex={-1}
        android_disableSound
        style={{ position: "absolute", width: SHIELD.sizePt, height: SHIELD.sizePt, ...spot }}
      />
    )
  );
}
