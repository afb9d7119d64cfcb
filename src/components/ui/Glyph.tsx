import { memo } from "react";
import type { Icon } from "./icons";

interface GlyphProps {
  icon: Icon;
  size: number;
  color: string;
  strokeWidth?: number;
}

const UNSHRINKING = { flexShrink: 0 };

/** Memoised: an icon is several SVG elements, and it seldom changes when its parent does. */
export const Glyph = memo(function Glyph({ icon: Drawing, ...props }: GlyphProps) {
  return <Drawing {...props} style={UNSHRINKING} />;
});
