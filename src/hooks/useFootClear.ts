import { NavigationContext } from "expo-router/react-navigation";
import { useContext, useEffect, useEffectEvent, useRef } from "react";
import type { LayoutChangeEvent } from "react-native";
import { useOverlays } from "@/store/overlays";

/** Keeps toasts above the screen's footer and what is below it. Returns the footer's `onLayout`. */
export function useFootClear(belowPt: number): (event: LayoutChangeEvent) => void {
  const navigation = useContext(NavigationContext);
  const footerPt = useRef(0);
  function report() {
    if (navigation?.isFocused() ?? true) useOverlays.setState({ footPt: footerPt.current + belowPt });
  }
  const onShown = useEffectEvent(report);
  useEffect(() => {
    onShown();
    return navigation?.addListener("focus", () => onShown());
  }, [navigation]);
  return ({ nativeEvent }) => {
    footerPt.current = nativeEvent.layout.height;
    report();
  };
}
