import { formatDuration } from "@/domain/calendar";
import { measuredBy, odometerDistanceM } from "@/domain/mission";
import { netCents } from "@/domain/money";
import type { MissionDetail } from "@/domain/records";
import { useFormat } from "@/hooks/useFormat";
import { METRIC_TONES } from "@/theme/tokens";
import { Tiles } from "../ui/Card";

export type Outcome = Pick<
  MissionDetail,
  | "durationMs"
  | "startOdometer"
  | "endOdometer"
  | "typedDistanceM"
  | "odometerUnit"
  | "gpsDistanceM"
  | "stopCount"
  | "incomeCents"
  | "expenseCents"
>;

export function WorkTiles({ outcome }: { outcome: Outcome }) {
  const { distance } = useFormat();
  const byOdometerM = odometerDistanceM(outcome, outcome.odometerUnit);
  return (
    <Tiles
      inCard
      tiles={[
        { label: "Duration", value: formatDuration(outcome.durationMs) },
        measuredBy(outcome) === "typed" || outcome.startOdometer === null
          ? { label: "Typed", value: distance(outcome.typedDistanceM) }
          : {
              label: "Odometer",
              value: distance(byOdometerM !== null && byOdometerM >= 0 ? byOdometerM : null),
            },
        { label: "GPS", value: distance(outcome.gpsDistanceM) },
      ]}
    />
  );
}

/** What End Mission previews. Its rates come only once it has ended, and shares the month's costs. */
export function OutcomeTiles({ outcome }: { outcome: Outcome }) {
  const { money } = useFormat();
  return (
    <>
      <WorkTiles outcome={outcome} />
      <Tiles
        inCard
        tiles={[
          { label: "Stops", value: String(outcome.stopCount) },
          { label: "Income", value: money(outcome.incomeCents), tone: METRIC_TONES.income },
          { label: "Expenses", value: money(outcome.expenseCents), tone: METRIC_TONES.expense },
        ]}
      />
      <Tiles inCard tiles={[{ label: "Net", value: money(netCents(outcome)), tone: METRIC_TONES.net }]} />
    </>
  );
}
