import { memo, useEffect, useMemo, useRef } from "react";
import { Platform, StyleSheet, Text, View } from "react-native";
import MapView, { Marker, Polyline } from "react-native-maps";
import type { Coordinates } from "@/domain/records";
import { type RouteDrawing, thinLines } from "@/domain/route/drawing";
import { usePalette } from "@/theme/usePalette";
import type { MapPin, MapProps } from "./controlProps";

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

function Pin({ pin }: { pin: MapPin }) {
  const palette = usePalette();
  const size = pin.text ? 26 : 16;
  return (
    <Marker coordinate={toLatLng(pin)} anchor={CENTRED}>
      <View
        className="items-center justify-center rounded-full border-2 border-canvas"
        style={{ minWidth: size, height: size, backgroundColor: palette[pin.tone] }}
      >
        <Text allowFontScaling={false} className="text-label font-bold text-canvas">
          {pin.text}
        </Text>
      </View>
    </Marker>
  );
}

const Route = memo(function Route({
  lines,
  bridges,
  pins,
}: Pick<RouteDrawing, "bridges"> & { lines: Coordinates[][]; pins: readonly MapPin[] }) {
  const { info, soft } = usePalette();
  return (
    <>
      {lines.map((line, index) => (
        <Polyline key={index} coordinates={line.map(toLatLng)} strokeColor={info} strokeWidth={4} />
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
      {pins.map((pin) => (
        <Pin key={`${pin.id} ${pin.tone}`} pin={pin} />
      ))}
    </>
  );
});

export function TileMap({ drawing, pins, marker }: MapProps) {
  const map = useRef<MapView>(null);
  const isMovedByHand = useRef(false);
  const lines = useMemo(() => thinLines(drawing.lines, MAX_DRAWN_POINTS), [drawing]);
  const region = useMemo(() => regionAround([...lines.flat(), ...pins]), [lines, pins]);
  // A growing route stays in view until the driver takes the map over.
  useEffect(() => void (isMovedByHand.current || map.current?.animateToRegion(region)), [region]);
  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      onTouchMove={() => (isMovedByHand.current = true)}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
    >
      <Route lines={lines} bridges={drawing.bridges} pins={pins} />
      {marker && <Pin pin={{ ...marker, id: "marker", tone: "ink" }} />}
    </MapView>
  );
}
