import { useIsFocused } from "expo-router";
import { memo, useEffect, useMemo, useRef, useState } from "react";
import { Platform, StyleSheet, Text, View } from "react-native";
import MapView, { type MapMarker, Marker, Polyline, type Region } from "react-native-maps";
import type { Coordinates } from "@/domain/records";
import { type RouteDrawing, thinLines } from "@/domain/route/drawing";
import { METRES_PER_DEGREE } from "@/domain/route/geometry";
import { isOnTop, MARKER, type Pin, PIN_TONES, pinLook } from "@/domain/route/pins";
import { usePalette } from "@/theme/usePalette";
import type { MapProps } from "./controlProps";

const MAX_DRAWN_POINTS = 800;
const CENTRED = { x: 0.5, y: 0.5 };

/** Google's map crashes on Android in a build that has no key. */
export const hasTileMap: boolean = Platform.OS === "ios" || Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY);

const toLatLng = ({ lat, lng }: Coordinates) => ({ latitude: lat, longitude: lng });

function regionAround(places: readonly Coordinates[]) {
  const [lats, lngs] = [places.map(({ lat }) => lat), places.map(({ lng }) => lng)];
  const middle = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  const reach = (values: number[]) =>
    Math.min(170, Math.max(0.004, (Math.max(...values) - Math.min(...values)) * 1.4));
  return {
    latitude: middle(lats),
    longitude: middle(lngs),
    latitudeDelta: reach(lats),
    longitudeDelta: reach(lngs),
  };
}

/** Whether the place lies in the middle share of the region. */
const isWithin = ({ lat, lng }: Coordinates, region: Region, share: number) =>
  Math.abs(lat - region.latitude) <= (region.latitudeDelta * share) / 2 &&
  Math.abs(lng - region.longitude) <= (region.longitudeDelta * share) / 2;

interface SpotProps {
  pin: Coordinates & Pick<Pin, "kind" | "text" | "roomM">;
  scale: number;
  zIndex: number;
  onPress?(): void;
}

function Spot({ pin, scale, zIndex, onPress }: SpotProps) {
  const palette = usePalette();
  const color = palette[PIN_TONES[pin.kind]];
  const { radiusPt, text, isHollow } = pinLook(pin, scale);
  const size = 2 * radiusPt + 4;
  // Android shows a picture of the pin, and takes a new one only when asked.
  const marker = useRef<MapMarker>(null);
  const look = [text, size, color].join();
  const pictured = useRef(look);
  useEffect(() => {
    if (Platform.OS === "android" && pictured.current !== look) marker.current?.redraw();
    pictured.current = look;
  }, [look]);
  return (
    <Marker ref={marker} coordinate={toLatLng(pin)} anchor={CENTRED} zIndex={zIndex} onPress={onPress}>
      {/* A dot is too small to tap, so each pin has a clear margin. */}
      <View collapsable={false} className="h-9 w-9 items-center justify-center">
        <View
          className="items-center justify-center rounded-full border-2"
          style={{
            minWidth: size,
            height: size,
            backgroundColor: isHollow ? palette.raised : color,
            borderColor: isHollow ? color : palette.canvas,
          }}
        >
          {text && (
            <Text allowFontScaling={false} className="text-label font-bold text-canvas">
              {text}
            </Text>
          )}
        </View>
      </View>
    </Marker>
  );
}

interface RouteProps extends Pick<RouteDrawing, "bridges">, Pick<MapProps, "color" | "pins" | "onPinPress"> {
  lines: Coordinates[][];
  scale: number;
}

const Route = memo(function Route({ lines, bridges, color, pins, scale, onPinPress }: RouteProps) {
  const { soft } = usePalette();
  return (
    <>
      {lines.map((line, index) => (
        <Polyline key={index} coordinates={line.map(toLatLng)} strokeColor={color} strokeWidth={4} />
      ))}
      {bridges.map((bridge) => (
        <Polyline
          key={bridge[0].t}
          coordinates={bridge.map(toLatLng)}
          strokeColor={soft}
          strokeWidth={3}
          lineDashPattern={[6, 8]}
        />
      ))}
      {pins.map((pin, index) => (
        <Spot
          key={`${pin.id} ${pin.kind}`}
          pin={pin}
          scale={scale}
          zIndex={isOnTop(pin) ? pins.length + 1 : index}
          onPress={() => onPinPress(pin)}
        />
      ))}
    </>
  );
});

function NativeMap({ drawing, color, pins, marker, onPinPress, height }: MapProps) {
  const map = useRef<MapView>(null);
  const isMovedByHand = useRef(false);
  const lines = useMemo(() => thinLines(drawing.lines, MAX_DRAWN_POINTS), [drawing]);
  const region = useMemo(() => regionAround([...lines.flat(), ...pins]), [lines, pins]);
  // A growing route stays in view until the driver takes the map over.
  useEffect(() => void (isMovedByHand.current || map.current?.animateToRegion(region)), [region]);

  const [shown, setShown] = useState<Region>(region);
  const scale = height / (shown.latitudeDelta * METRES_PER_DEGREE);
  const lastMarker = useRef(marker);
  useEffect(() => {
    const from = lastMarker.current;
    lastMarker.current = marker;
    // As on the plain map: a marker that the driver has panned away from is not followed.
    const isLeaving =
      marker && marker !== from && (!from || isWithin(from, shown, 1)) && !isWithin(marker, shown, 0.8);
    if (isLeaving && isMovedByHand.current) map.current?.setCamera({ center: toLatLng(marker) });
  }, [marker, shown]);
  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      onTouchMove={() => (isMovedByHand.current = true)}
      onRegionChangeComplete={setShown}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
    >
      <Route
        color={color}
        lines={lines}
        bridges={drawing.bridges}
        pins={pins}
        scale={scale}
        onPinPress={onPinPress}
      />
      {marker && <Spot pin={{ ...marker, ...MARKER }} scale={scale} zIndex={pins.length} />}
    </MapView>
  );
}

/** Android's map loses pins when it comes back from under another screen, so there it is made anew. */
export function TileMap(props: MapProps) {
  return (useIsFocused() || Platform.OS !== "android") && <NativeMap {...props} />;
}
