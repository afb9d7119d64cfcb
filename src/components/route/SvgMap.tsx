import { memo, useMemo } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, G, Path } from "react-native-svg";
import type { MapPin, MapProps } from "@/device/controlProps";
import type { RouteDrawing } from "@/domain/route/drawing";
import { boundsOf, planeAround, type PlanePoint } from "@/domain/route/geometry";
import {
  type Camera,
  cameraOver,
  cutIntoPieces,
  isInView,
  pathThrough,
  scaleBar,
  type Size,
  toScreen,
} from "@/domain/route/planeView";
import { useSettings } from "@/hooks/records";
import { useWidth } from "@/hooks/useWidth";
import { usePalette } from "@/theme/usePalette";
import { RoundButton } from "../ui/Button";
import { MaximizeIcon, MinusIcon, PlusIcon } from "../ui/icons";
import { SvgLabel } from "../ui/SvgLabel";
import { useCamera } from "./useCamera";

const CARD_INSET_PT = 34;
const BUTTONS_PT = 32;
const SCALE_BAR_PT = 90;

function layOut({ lines, bridges }: RouteDrawing, pins: readonly MapPin[]) {
  const project = planeAround(lines[0]?.[0] ?? pins[0] ?? { lat: 0, lng: 0 });
  const projected = lines.map((line) => line.map(project));
  return {
    project,
    pieces: cutIntoPieces(projected),
    bridges: bridges.map((bridge) => pathThrough(bridge.map(project))).join(""),
    bounds: boundsOf(pins.map(project).concat(...projected)),
  };
}

function Pin({ at, tone, text }: { at: PlanePoint } & Pick<MapPin, "tone" | "text">) {
  const palette = usePalette();
  return (
    <>
      {/* The halo keeps the start and end in sight under a stop's pin. */}
      {!text && <Circle cx={at.x} cy={at.y} r={16} fill={palette[tone]} fillOpacity={0.3} />}
      <Circle
        cx={at.x}
        cy={at.y}
        r={text ? 10.5 : 7}
        fill={palette[tone]}
        stroke={palette.canvas}
        strokeWidth={2}
      />
      {text && (
        <SvgLabel x={at.x} y={at.y + 4} textAnchor="middle" fontWeight="700" fill={palette.canvas}>
          {text}
        </SvgLabel>
      )}
    </>
  );
}

interface LayerProps {
  layout: ReturnType<typeof layOut>;
  pins: readonly MapPin[];
  camera: Camera;
  size: Size;
}

// Memoised, so that moving the replay marker redraws nothing else.
const RouteLayer = memo(function RouteLayer({ layout, pins, camera, size }: LayerProps) {
  const palette = usePalette();
  const { scale } = camera;
  const origin = toScreen({ x: 0, y: 0 }, camera, size);
  const path = layout.pieces
    .map((piece) => (isInView(piece.bounds, camera, size) ? piece.pathAt(scale) : ""))
    .join("");
  const bar = scaleBar(scale, SCALE_BAR_PT, useSettings().unit);
  return (
    <>
      <G
        transform={`translate(${origin.x} ${origin.y}) scale(${scale})`}
        fill="none"
        strokeLinejoin="round"
        strokeLinecap="round"
      >
        {path ? <Path d={path} stroke={palette.info} strokeWidth={3.5 / scale} /> : null}
        {layout.bridges ? (
          <Path
            d={layout.bridges}
            stroke={palette.soft}
            strokeWidth={2.5 / scale}
            strokeDasharray={[4 / scale, 7 / scale]}
          />
        ) : null}
      </G>
      {pins.map((pin) => (
        <Pin key={pin.id} at={toScreen(layout.project(pin), camera, size)} tone={pin.tone} text={pin.text} />
      ))}
      <Path
        d={`M12 ${size.height - 14}v4h${bar.lengthPt}v-4`}
        fill="none"
        stroke={palette.soft}
        strokeWidth={1.5}
      />
      <SvgLabel x={18 + bar.lengthPt} y={size.height - 9} fill={palette.soft}>
        {bar.label}
      </SvgLabel>
    </>
  );
});

/** The route on a plain ground: it needs no network and tells no one where the driver has been. */
export function SvgMap({ drawing, pins, marker, height }: MapProps & { height: number }) {
  const width = useWidth(CARD_INSET_PT);
  // The route is centred in what the buttons leave free.
  const size = useMemo(() => ({ width: width - BUTTONS_PT, height }), [width, height]);
  const layout = useMemo(() => layOut(drawing, pins), [drawing, pins]);
  const whole = useMemo(() => cameraOver(layout.bounds, size), [layout, size]);
  const { camera, isZoomed, zoom, showWhole, gesture } = useCamera(whole);
  return (
    <>
      <GestureDetector gesture={gesture} touchAction={isZoomed ? "none" : "pan-y"}>
        <View accessible role="img" aria-label="Map of the route and its stops" collapsable={false}>
          <Svg width={width} height={height}>
            <RouteLayer layout={layout} pins={pins} camera={camera} size={size} />
            {marker && <Pin at={toScreen(layout.project(marker), camera, size)} tone="ink" />}
          </Svg>
        </View>
      </GestureDetector>
      <View className="absolute right-1 top-1">
        <RoundButton label="Zoom in" icon={PlusIcon} onPress={() => zoom(2)} />
        {isZoomed && <RoundButton label="Zoom out" icon={MinusIcon} onPress={() => zoom(0.5)} />}
        {isZoomed && <RoundButton label="Show the whole route" icon={MaximizeIcon} onPress={showWhole} />}
      </View>
    </>
  );
}
