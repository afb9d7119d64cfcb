import { NavigationContext } from "expo-router/react-navigation";
import { useContext, useEffect, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { useOverlays } from "@/store/overlays";

/** Keeps toasts above the screen's footer and what is below it. Returns the footer's `onLayout`. */
export function useFootClear(belowPt: number): (event: LayoutChangeEvent) => void {
  const navigation = useContext(NavigationContext);
  const [footerPt, setFooterPt] = useState(0);
  useEffect(() => {
    const report = () => useOverlays.setState({ footPt: footerPt + belowPt });
    if (navigation?.isFocused() ?? true) report();
    return navigation?.addListener("focus", report);
  }, [navigation, footerPt, belowPt]);
  return ({ nativeEvent }) => setFooterPt(nativeEvent.layout.height);
}
