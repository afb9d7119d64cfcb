import { memo, useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, G, Path } from "react-native-svg";
import type { MapProps } from "@/device/controlProps";
import type { RouteDrawing } from "@/domain/route/drawing";
import { boundsOf, cornersOf, planeAround, type PlanePoint } from "@/domain/route/geometry";
import { isOnTop, MARKER, type Pin, PIN_TONES, pinLook, pinNear } from "@/domain/route/pins";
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
import { usePalette } from "@/theme/usePalette";
import { RoundButton } from "../ui/Button";
import { RouteIcon, MinusIcon, PlusIcon } from "../ui/icons";
import { SvgLabel } from "../ui/SvgLabel";
import { useCamera } from "./useCamera";

const BUTTONS_PT = 32;
const SCALE_BAR_PT = 90;

function layOut({ lines, bridges }: RouteDrawing, pins: readonly Pin[]) {
  const project = planeAround(lines[0]?.[0] ?? pins[0] ?? { lat: 0, lng: 0 });
  const pieces = cutIntoPieces(lines.map((line) => line.map(project)));
  const lonePoints = lines.filter((line) => line.length === 1).flat();
  return {
    project,
    pieces,
    bridges: bridges.map((bridge) => pathThrough(bridge.map(project))).join(""),
    bounds: boundsOf([
      ...[...pins, ...lonePoints].map(project),
      ...pieces.flatMap(({ bounds }) => cornersOf(bounds)),
    ]),
  };
}

function Spot({
  at,
  pin,
  scale,
}: {
  at: PlanePoint;
  pin: Pick<Pin, "kind" | "text" | "roomM">;
  scale: number;
}) {
  const palette = usePalette();
  const color = palette[PIN_TONES[pin.kind]];
  const { radiusPt, text, hasHalo, isHollow } = pinLook(pin, scale);
  return (
    <>
      {hasHalo && <Circle cx={at.x} cy={at.y} r={16} fill={color} fillOpacity={0.3} />}
      <Circle
        cx={at.x}
        cy={at.y}
        r={radiusPt}
        fill={isHollow ? palette.raised : color}
        stroke={isHollow ? color : palette.canvas}
        strokeWidth={text || hasHalo ? 2 : 1.2}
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
  pins: readonly Pin[];
  camera: Camera;
  size: Size;
}

function Spots({ layout, pins, camera, size }: LayerProps) {
  return pins.map((pin) => (
    <Spot key={pin.id} at={toScreen(layout.project(pin), camera, size)} pin={pin} scale={camera.scale} />
  ));
}

// Memoised, so that moving the replay marker redraws nothing else.
const RouteLayer = memo(function RouteLayer({
  layout,
  pins,
  camera,
  size,
  color,
}: LayerProps & Pick<MapProps, "color">) {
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
        {path ? <Path d={path} stroke={color} strokeWidth={3.5 / scale} /> : null}
        {layout.bridges ? (
          <Path
            d={layout.bridges}
            stroke={palette.soft}
            strokeWidth={2.5 / scale}
            strokeDasharray={[4 / scale, 7 / scale]}
          />
        ) : null}
      </G>
      <Spots layout={layout} pins={pins.filter((pin) => !isOnTop(pin))} camera={camera} size={size} />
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
export function SvgMap({ drawing, color, pins, marker, onPinPress, width, height }: MapProps) {
  // The route is centred in what the buttons leave free.
  const size = useMemo(() => ({ width: width - BUTTONS_PT, height }), [width, height]);
  const layout = useMemo(() => layOut(drawing, pins), [drawing, pins]);
  const whole = useMemo(() => cameraOver(layout.bounds, size), [layout, size]);
  const markerAt = marker ? layout.project(marker) : null;
  const { camera, isZoomed, zoom, showWhole, gesture: panOrPinch } = useCamera(whole, size, markerAt);
  const tap = Gesture.Tap()
    .withTestId("map tap")
    .runOnJS(true)
    .maxDistance(10)
    .onEnd((touch) => {
      const pin = pinNear(touch, pins, (place) => toScreen(layout.project(place), camera, size));
      if (pin) onPinPress(pin);
    });
  const gesture = Gesture.Race(panOrPinch, tap);
  return (
    <>
      <GestureDetector gesture={gesture} touchAction={isZoomed ? "none" : "pan-y"}>
        <View accessible role="img" aria-label="Map of the route and its stops" collapsable={false}>
          <Svg width={width} height={height}>
            <RouteLayer color={color} layout={layout} pins={pins} camera={camera} size={size} />
            {markerAt && <Spot at={toScreen(markerAt, camera, size)} pin={MARKER} scale={camera.scale} />}
            <Spots layout={layout} pins={pins.filter(isOnTop)} camera={camera} size={size} />
          </Svg>
        </View>
      </GestureDetector>
      <View className="absolute right-1 top-1">
        <RoundButton label="Zoom in" icon={PlusIcon} repeats onPress={() => zoom(2)} />
        {isZoomed && <RoundButton label="Zoom out" icon={MinusIcon} repeats onPress={() => zoom(0.5)} />}
        {isZoomed && <RoundButton label="Show the whole route" icon={RouteIcon} onPress={showWhole} />}
      </View>
    </>
  );
}
