import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { boundsOf } from "@/domain/route/geometry";
import { pathThrough } from "@/domain/route/planeView";
import { previewCorners } from "@/domain/route/preview";
import { usePalette } from "@/theme/usePalette";
import { IconTile } from "../ui/Card";
import { RouteIcon } from "../ui/icons";

const SIZE = 52;
/** The preview's grid and a margin. */
const BOX = 88;

export function RouteThumbnail({ preview }: { preview: string | null }) {
  const palette = usePalette();
  if (!preview) return <IconTile icon={RouteIcon} size={SIZE} />;
  const corners = previewCorners(preview);
  const { width, height } = boundsOf(corners);
  return (
    <View aria-hidden className="rounded-card bg-raised">
      <Svg width={SIZE} height={SIZE} viewBox={`${(width - BOX) / 2} ${(height - BOX) / 2} ${BOX} ${BOX}`}>
        <Path
          d={pathThrough(corners)}
          fill="none"
          stroke={palette.info}
          strokeWidth={3.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
