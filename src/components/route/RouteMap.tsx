import { useMemo } from "react";
import { View } from "react-native";
import type { MapPin, MapProps } from "@/device/controlProps";
import { hasTileMap, TileMap } from "@/device/TileMap";
import type { MissionDetail } from "@/domain/records";
import type { RouteDrawing } from "@/domain/route/drawing";
import { useSettings } from "@/hooks/records";
import { STOP_TONES } from "@/theme/tokens";
import { Text } from "../ui/Text";
import { SvgMap } from "./SvgMap";

const place = (lat: number | null, lng: number | null) =>
  lat === null || lng === null ? undefined : { lat, lng };

function pinsOf(mission: MissionDetail, { lines }: RouteDrawing): MapPin[] {
  const start = lines[0]?.[0] ?? place(mission.startLat, mission.startLng);
  const end =
    mission.status === "completed" && (lines.at(-1)?.at(-1) ?? place(mission.endLat, mission.endLng));
  const pins: MapPin[] = mission.stops.flatMap(({ id, lat, lng, status, seq }) => {
    const at = place(lat, lng);
    return at ? { ...at, id, tone: STOP_TONES[status], text: String(seq) } : [];
  });
  if (end) pins.unshift({ lat: end.lat, lng: end.lng, id: "end", tone: "danger" });
  if (start) pins.unshift({ lat: start.lat, lng: start.lng, id: "start", tone: "gain" });
  return pins;
}

interface RouteMapProps extends Omit<MapProps, "pins"> {
  mission: MissionDetail;
  height: number;
  emptyMessage: string;
}

export function RouteMap({ mission, drawing, marker, height, emptyMessage }: RouteMapProps) {
  const { mapTiles } = useSettings();
  const pins = useMemo(() => pinsOf(mission, drawing), [mission, drawing]);
  if (pins.length === 0) {
    return (
      <Text variant="small" tone="soft" className="bg-raised p-5 text-center">
        {emptyMessage}
      </Text>
    );
  }
  const map = { drawing, pins, marker };
  return (
    <View className="bg-raised" style={{ height }}>
      {hasTileMap && mapTiles ? <TileMap {...map} /> : <SvgMap {...map} height={height} />}
    </View>
  );
}
