import { useWindowDimensions } from "react-native";
import { MAX_CONTENT_WIDTH } from "@/theme/tokens";

/** The content's width less an inset. Known before layout, so a chart or map draws in the first frame. */
export function useWidth(insetPt: number): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - insetPt;
}

const NARROW_PT = 360;

/** A phone so small that text which must keep to one line has little room to grow. */
export const useIsNarrow = (): boolean => useWidth(0) < NARROW_PT;
