import { memo } from "react";
import { formatDay, formatDuration } from "@/domain/calendar";
import { MEASURED_TEXT, measuredBy } from "@/domain/mission";
import { stopTally } from "@/domain/missionTexts";
import { netCents, perHour } from "@/domain/money";
import type { MissionSummary } from "@/domain/records";
import { openMission } from "@/hooks/navigation";
import { useFormat } from "@/hooks/useFormat";
import { RouteThumbnail } from "../route/RouteThumbnail";
import { Row } from "../ui/Row";

export const MissionRow = memo(function MissionRow({ mission }: { mission: MissionSummary }) {
  const { money, distance } = useFormat();
  const net = netCents(mission);
  const isThisYear = mission.day.startsWith(String(new Date().getFullYear()));
  const day =
    formatDay(mission.day, isThisYear ? undefined : "MMM d, yyyy") +
    (mission.enteredLater ? " · entered later" : "");
  const by = measuredBy(mission);
  const driven = `${formatDuration(mission.durationMs)} h · ${distance(mission.distanceM)}${by === "odometer" ? "" : ` ${MEASURED_TEXT[by]}`}`;
  const rate = net === 0 ? "" : ` · ${money(perHour(net, mission.durationMs))}/h`;
  return (
    <Row
      title={mission.clientName}
      detail={[day, driven + rate, stopTally(mission)].filter(Boolean).join("\n")}
      lead={<RouteThumbnail preview={mission.routePreview} />}
      value={{ text: money(net), tone: net < 0 ? "danger" : net > 0 ? "gain" : "soft" }}
      onPress={() => openMission(mission.id)}
    />
  );
});
