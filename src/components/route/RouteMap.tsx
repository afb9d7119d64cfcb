import { router } from "expo-router";
import { useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import type { MapProps } from "@/device/controlProps";
import { hasTileMap, TileMap } from "@/device/TileMap";
import type { MissionDetail } from "@/domain/records";
import { type Pin, pinsOf } from "@/domain/route/pins";
import { foundStopKey } from "@/domain/stops";
import { useSettings } from "@/hooks/records";
import { useWidth } from "@/hooks/useWidth";
import { clientTone } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { openFoundStops } from "../stops/FoundStops";
import { openStop } from "../stops/StopRow";
import { useSuggestedStops } from "../stops/useSuggestedStops";
import { RoundButton } from "../ui/Button";
import { MaximizeIcon } from "../ui/icons";
import { Text } from "../ui/Text";
import { SvgMap } from "./SvgMap";

const CARD_INSET_PT = 34;

interface RouteMapProps extends Pick<MapProps, "drawing" | "marker"> {
  mission: MissionDetail;
  /** In place of the mission's own, and with nothing to open. */
  onlyPins?: Pin[];
  /** In a card. Without it, the map fills the screen. */
  height?: number;
  emptyMessage: string;
}

/** Holds a map's place while its route is read, so that what is below stays where it is. */
export function MapPlace({ height }: { height: number }) {
  return <View testID="map's place" className="bg-raised" style={{ height }} />;
}

export function RouteMap({ mission, drawing, marker, onlyPins, height, emptyMessage }: RouteMapProps) {
  const { mapTiles } = useSettings();
  const color = usePalette()[clientTone(mission.clientNumber)];
  const found = useSuggestedStops(mission);
  const pins = useMemo(
    () => onlyPins ?? pinsOf(mission, found, drawing),
    [onlyPins, mission, found, drawing],
  );
  const width = useWidth(height ? CARD_INSET_PT : 0);
  const [filledHeight, setFilledHeight] = useState(width);
  const onPinPress = useCallback(
    ({ id, kind }: Pin) => {
      const stop = mission.stops.find((each) => each.id === id);
      if (stop) openStop(stop, mission.endAt !== null);
      else if (kind === "found")
        openFoundStops(
          mission,
          found.filter((each) => foundStopKey(each) === id),
        );
    },
    [mission, found],
  );
  if (pins.length === 0) {
    return (
      <Text variant="small" tone="soft" className="bg-raised p-5 text-center">
        {emptyMessage}
      </Text>
    );
  }
  const map = {
    drawing,
    color,
    pins,
    marker,
    onPinPress: onlyPins ? () => {} : onPinPress,
    width,
    height: height ?? filledHeight,
  };
  return (
    <View
      className="overflow-hidden bg-raised"
      style={height ? { height } : { flex: 1 }}
      onLayout={height ? undefined : ({ nativeEvent }) => setFilledHeight(nativeEvent.layout.height)}
    >
      {hasTileMap && mapTiles ? <TileMap {...map} /> : <SvgMap {...map} />}
      {height && !onlyPins ? (
        <View className="absolute bottom-1 right-1">
          <RoundButton
            label="Full-screen map"
            icon={MaximizeIcon}
            onPress={() => router.navigate({ pathname: "/map", params: { id: mission.id } })}
          />
        </View>
      ) : null}
    </View>
  );
}
