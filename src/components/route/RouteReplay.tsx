import { useEffect, useMemo, useState } from "react";
import { View } from "react-native";
import { Scrubber } from "@/device/Scrubber";
import { workingSpans } from "@/domain/mission";
import { timeOn } from "@/domain/missionClock";
import { formatNumber } from "@/domain/numberFormat";
import type { Mission, MissionDetail } from "@/domain/records";
import { drawRoute, playbackOf } from "@/domain/route/drawing";
import { GAP_MS } from "@/domain/route/gaps";
import type { Route } from "@/domain/route/measure";
import { inUnit } from "@/domain/units";
import { useFormat } from "@/hooks/useFormat";
import { RoundButton } from "../ui/Button";
import { PauseIcon, PlayIcon } from "../ui/icons";
import { Text } from "../ui/Text";
import { GapList } from "./GapList";
import { MapPlace, RouteMap } from "./RouteMap";

const HEIGHTS = { map: 260, noMap: 60, controls: 81, gaps: 48 };
const FRAME_MS = 50;
const REPLAY_MS = 30_000;

function usePlayhead() {
  const [{ share, isPlaying }, set] = useState({ share: 0, isPlaying: false });
  useEffect(() => {
    if (!isPlaying) return;
    const advance = (from: number) => Math.min(1, from + FRAME_MS / REPLAY_MS);
    const timer = setInterval(
      () => set((now) => ({ share: advance(now.share), isPlaying: now.share < 1 })),
      FRAME_MS,
    );
    return () => clearInterval(timer);
  }, [isPlaying]);
  return {
    share,
    isPlaying,
    toggle: () => set({ share: share < 1 ? share : 0, isPlaying: !isPlaying }),
    seek: (to: number) => set({ share: to, isPlaying: false }),
  };
}

interface RouteReplayProps {
  mission: MissionDetail;
  route: Route;
  isFullScreen?: boolean;
}

export function RouteReplay({ mission, route, isFullScreen }: RouteReplayProps) {
  const { unit, distance } = useFormat();
  const { share, isPlaying, toggle, seek } = usePlayhead();
  const { startAt, endAt, pauses } = mission;
  const { drawing, playback } = useMemo(() => {
    const spans = workingSpans({ startAt, endAt: endAt ?? Infinity }, pauses);
    return { drawing: drawRoute(route, spans), playback: playbackOf(route, spans) };
  }, [route, startAt, endAt, pauses]);
  const moment = playback.at(share);
  const speed =
    typeof moment?.speedMps === "number" &&
    `${formatNumber(inUnit(moment.speedMps * 3600, unit))} ${unit === "mi" ? "mph" : "km/h"}`;
  const readout =
    moment && [timeOn(mission, moment.t), speed, distance(moment.distanceM)].filter(Boolean).join(" · ");
  return (
    <>
      <RouteMap
        mission={mission}
        drawing={drawing}
        marker={share > 0 ? moment : null}
        height={isFullScreen ? undefined : HEIGHTS.map}
        emptyMessage="No route was recorded."
      />
      {readout && (
        <View className="border-b border-divider">
          <View className="flex-row items-center gap-2 pl-2 pr-4 pt-1">
            <RoundButton
              label={isPlaying ? "Pause replay" : "Play replay"}
              icon={isPlaying ? PauseIcon : PlayIcon}
              onPress={toggle}
            />
            <Scrubber label="Replay position" value={share} valueText={readout} onChange={seek} />
          </View>
          <Text variant="smallStrong" tone="soft" maxFontSizeMultiplier={1.2} className="min-h-7 text-center">
            {readout}
          </Text>
          {!isFullScreen && <GapList clock={mission} gaps={drawing.gaps} />}
        </View>
      )}
    </>
  );
}

/** As tall as the mission's stored figures say that its replay will be. */
export function ReplayPlace({ mission }: { mission: Mission }) {
  const recordedMs = mission.movingMs + mission.standingMs;
  if (recordedMs === 0 && mission.routePreview === null)
    return <MapPlace height={mission.startLat === null ? HEIGHTS.noMap : HEIGHTS.map} />;
  const hasGap = mission.durationMs - recordedMs > GAP_MS;
  return <MapPlace height={HEIGHTS.map + HEIGHTS.controls + (hasGap ? HEIGHTS.gaps : 0)} />;
}
