import { memo } from "react";
import Svg, { Circle, Line, Path, Polyline, Rect } from "react-native-svg";
import type { Icon } from "./icons";

interface GlyphProps {
  icon: Icon;
  size: number;
  color: string;
  strokeWidth?: number;
}

const SHAPES = { circle: Circle, line: Line, polyline: Polyline, rect: Rect };
const UNSHRINKING = { flexShrink: 0 };

/** Each SVG element is a view of its own, so an icon's paths are drawn as one. */
export const Glyph = memo(function Glyph({ icon: { node }, size, color, strokeWidth = 2 }: GlyphProps) {
  const pen = {
    fill: "none",
    stroke: color,
    strokeWidth,
    strokeLinecap: "round",
    strokeLinejoin: "round",
  } as const;
  // A path's first move may be relative, and then counts from the origin.
  const paths = node.map(([name, { d }]) => (name === "path" ? `M0 0${d}` : "")).join("");
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={UNSHRINKING}>
      {paths ? <Path d={paths} {...pen} /> : null}
      {node.map(([name, { key, ...outline }]) => {
        if (name === "path") return null;
        const Shape = SHAPES[name as keyof typeof SHAPES];
        return <Shape key={key} {...outline} {...pen} />;
      })}
    </Svg>
  );
});
