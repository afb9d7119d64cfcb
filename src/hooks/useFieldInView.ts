import { useRef } from "react";
import { type LayoutChangeEvent, type NativeScrollEvent, Platform, TextInput, type View } from "react-native";

/** Room for the hint or error under a field. */
const MARGIN_PT = 48;

/** When the keyboard shrinks a scroll view, iOS leaves the focused field behind it; this scrolls it back. */
export function useFieldInView<Scroller extends { scrollTo(place: { y: number }): void }>() {
  const scroller = useRef<Scroller>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    if (Platform.OS !== "ios" || !content.current) return;
    const reveal = (_left: number, top: number, _width: number, height: number) => {
      const y = top + height + MARGIN_PT - nativeEvent.layout.height;
      if (y > offset.current) scroller.current?.scrollTo({ y });
    };
    // Measuring fails for a field that is outside this content.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, reveal, () => {});
  }
  const onScroll = ({ nativeEvent }: { nativeEvent: NativeScrollEvent }) =>
    void (offset.current = nativeEvent.contentOffset.y);
  return { scroller, content, onLayout, onScroll };
}
