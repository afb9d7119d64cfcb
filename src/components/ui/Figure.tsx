import { useWindowDimensions } from "react-native";
import { useWidth } from "@/hooks/useWidth";
import { TYPE_SCALE } from "@/theme/tokens";
import { Text, type TextProps } from "./Text";

/** A digit's width in a bold system font, as a share of its size. */
const DIGIT_WIDTH = 0.6;

interface FigureProps extends TextProps {
  children: string;
  variant: "hero" | "title" | "heading" | "subheading" | "small";
  /** How many figures stand side by side, and the points of each one's width that it can't use. */
  columns?: number;
  insetPt: number;
  /** The figures around it, so that all take the size that the longest needs. */
  peers?: readonly string[];
}

/** A number on one line. It shrinks to fit, since a figure that wraps or ends in "…" is a wrong figure. */
export function Figure({ children, variant, columns = 1, insetPt, peers = [], ...props }: FigureProps) {
  const { fontScale } = useWindowDimensions();
  const room = useWidth(32) / columns - insetPt;
  const [size, lineHeight] = TYPE_SCALE[variant];
  const length = Math.max(children.length, ...peers.map((peer) => peer.length));
  const fontSize = Math.min(size * fontScale, room / (length * DIGIT_WIDTH));
  const style = { fontSize, lineHeight: Math.max(lineHeight, fontSize * 1.2) };
  return (
    <Text variant={variant} numberOfLines={1} allowFontScaling={false} style={style} {...props}>
      {children}
    </Text>
  );
}
