// The parts of a running mission that change by themselves, each small so that nothing else redraws.
import { formatStopwatch } from "@/domain/calendar";
import { workedMs } from "@/domain/mission";
import { netCents } from "@/domain/money";
import type { MissionDetail } from "@/domain/records";
import { useFormat } from "@/hooks/useFormat";
import { useMissionNow } from "@/hooks/useMissionNow";
import { useRecorder } from "@/store/recorder";
import { Tiles } from "../ui/Card";
import { Figure } from "../ui/Figure";

export function Stopwatch({ mission }: { mission: MissionDetail }) {
  const elapsedMs = workedMs({ startAt: mission.startAt, endAt: useMissionNow(mission.id) }, mission.pauses);
  return (
    <Figure variant="hero" role="timer" insetPt={40} tone={mission.status === "paused" ? "soft" : "ink"}>
      {formatStopwatch(elapsedMs)}
    </Figure>
  );
}

export function LiveTiles({ mission, inCard }: { mission: MissionDetail; inCard?: boolean }) {
  const { money, distance } = useFormat();
  const soFar = useRecorder(({ progress }) =>
    distance(progress?.missionId === mission.id ? progress.distanceM : 0),
  );
  const tiles = [
    { label: "So far", value: soFar },
    { label: "Stops", value: String(mission.stopCount) },
    { label: "Net", value: money(netCents(mission)) },
  ];
  return <Tiles tiles={tiles} inCard={inCard} />;
}
