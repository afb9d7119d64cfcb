import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { boundsOf } from "@/domain/route/geometry";
import { PIN_TONES } from "@/domain/route/pins";
import { pathThrough } from "@/domain/route/planeView";
import { previewCorners } from "@/domain/route/preview";
import { useWidth } from "@/hooks/useWidth";
import type { Tone } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { Glyph } from "../ui/Glyph";
import { RouteIcon } from "../ui/icons";

const LARGEST_PT = 76;
/** Of the screen's width, so that a small phone keeps its room for the text. */
const WIDTH_SHARE = 0.19;
/** The preview's grid and a margin. */
const BOX = 86;
/** The start is the larger, so that it still shows under the end of a round trip. */
const RADII = { start: 6.5, end: 4 };

export function RouteThumbnail({ preview, tone }: { preview: string | null; tone: Tone }) {
  const palette = usePalette();
  const size = Math.min(LARGEST_PT, Math.round(useWidth(0) * WIDTH_SHARE));
  const corners = previewCorners(preview ?? "");
  const [start, end] = [corners[0], corners.at(-1)];
  const { width, height } = boundsOf(corners);
  return (
    <View
      aria-hidden
      testID="route thumbnail"
      className="items-center justify-center rounded-card bg-raised"
      style={{ width: size, height: size }}
    >
      {start && end ? (
        <Svg width={size} height={size} viewBox={`${(width - BOX) / 2} ${(height - BOX) / 2} ${BOX} ${BOX}`}>
          <Path
            d={pathThrough(corners)}
            fill="none"
            stroke={palette[tone]}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          <Circle cx={start.x} cy={start.y} r={RADII.start} fill={palette[PIN_TONES.start]} />
          <Circle cx={end.x} cy={end.y} r={RADII.end} fill={palette[PIN_TONES.end]} stroke={palette.raised} />
        </Svg>
      ) : (
        <Glyph icon={RouteIcon} size={24} color={palette[tone]} />
      )}
    </View>
  );
}
