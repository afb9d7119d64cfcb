import { memo } from "react";
import { formatDay, formatDuration } from "@/domain/calendar";
import { type Earned, earnedCents } from "@/domain/earned/model";
import { RATES, sumEarned } from "@/domain/earned/rates";
import { MEASURED_TEXT, measuredBy } from "@/domain/mission";
import { stopTally } from "@/domain/missionTexts";
import type { MissionSummary } from "@/domain/records";
import { useFormat } from "@/hooks/useFormat";
import { useOpenFromRow } from "@/hooks/useMissionPage";
import { clientTone } from "@/theme/tokens";
import { toneOfNet } from "../earned/wording";
import { RouteThumbnail } from "../route/RouteThumbnail";
import { Row } from "../ui/Row";

interface MissionRowProps {
  mission: Earned<MissionSummary>;
  /** In place of what it earned. */
  figure?: string;
}

export const MissionRow = memo(function MissionRow({ mission, figure }: MissionRowProps) {
  const { money, distance } = useFormat();
  const open = useOpenFromRow();
  const { earning } = mission;
  const net = earnedCents(earning);
  const perHour = RATES.perHour(sumEarned([earning]));
  const isThisYear = mission.day.startsWith(String(new Date().getFullYear()));
  const day =
    formatDay(mission.day, isThisYear ? undefined : "MMM d, yyyy") +
    (mission.enteredLater ? " · entered later" : "");
  const by = measuredBy(mission);
  const driven = `${formatDuration(mission.durationMs)} h · ${distance(mission.distanceM)}${by === "odometer" ? "" : ` ${MEASURED_TEXT[by]}`}`;
  const rate = perHour ? ` · ${money(perHour)}/h` : "";
  const value = earning.awaitsPay
    ? ({ text: "Awaits pay", tone: "warning" } as const)
    : { text: money(net), tone: toneOfNet(net) };
  return (
    <Row
      title={mission.clientName}
      detail={[day, driven + rate, stopTally(mission)].filter(Boolean).join("\n")}
      lead={<RouteThumbnail preview={mission.routePreview} tone={clientTone(mission.clientNumber)} />}
      value={figure ? { text: figure, tone: "ink" } : value}
      onPress={() => open(mission)}
    />
  );
});
