import { useRecyclingState } from "@shopify/flash-list";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { usePalette } from "@/theme/usePalette";
import { Glyph } from "../ui/Glyph";
import { TrashIcon } from "../ui/icons";

const DELETING_PT = 96;
const SLIDE_BACK_MS = 200;

interface SwipeProps {
  testID: string;
  onDelete(): Promise<unknown>;
  /** A browser would take the end of a swipe for a tap, so the row should ignore taps meanwhile. */
  children(isSwiping: boolean): ReactNode;
}

/** One gesture a row: gesture-handler's Swipeable costs several times as much to mount. */
export function SwipeToDelete({ testID, onDelete, children }: SwipeProps) {
  const palette = usePalette();
  const [isSwiping, setSwiping] = useRecyclingState(false, [testID]);
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  // The list hands a deleted row on to another transaction, which must not arrive swiped.
  useEffect(() => (isSwiping ? () => offset.set(0) : undefined), [isSwiping, offset]);
  const pan = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .activeOffsetX(-16)
    .failOffsetY([-12, 12])
    .onStart(() => setSwiping(true))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, wasCompleted) => {
      const isDeleting = wasCompleted && translationX < -DELETING_PT;
      void Promise.resolve(isDeleting && onDelete()).then(() => {
        offset.set(withTiming(0, { duration: SLIDE_BACK_MS }));
        setTimeout(() => setSwiping(false), SLIDE_BACK_MS);
      });
    });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <View aria-hidden className="absolute inset-0 items-end justify-center rounded-card bg-danger pr-8">
            <Glyph icon={TrashIcon} size={22} color={palette.canvas} />
          </View>
        )}
        <Animated.View style={slide}>{children(isSwiping)}</Animated.View>
      </View>
    </GestureDetector>
  );
}
