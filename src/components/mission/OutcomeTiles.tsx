import { formatDuration } from "@/domain/calendar";
import { measuredBy, mileageOf, odometerDistanceM } from "@/domain/mission";
import { netCents, perDistance, perHour } from "@/domain/money";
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

/** A mission's figures, as End Mission previews them and Mission Detail shows them. */
export function OutcomeTiles({ outcome }: { outcome: Outcome }) {
  const { money, distance, unit } = useFormat();
  const byOdometerM = odometerDistanceM(outcome, outcome.odometerUnit);
  return (
    <>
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
      <Tiles
        inCard
        tiles={[
          { label: "Income", value: money(outcome.incomeCents), tone: METRIC_TONES.income },
          { label: "Expenses", value: money(outcome.expenseCents), tone: METRIC_TONES.expense },
          { label: "Net", value: money(netCents(outcome)), tone: METRIC_TONES.net },
        ]}
      />
      <Tiles
        inCard
        tiles={[
          { label: "Stops", value: String(outcome.stopCount) },
          { label: "Per hour", value: money(perHour(netCents(outcome), outcome.durationMs)) },
          {
            label: `Per ${unit}`,
            value: money(perDistance(netCents(outcome), mileageOf(outcome, outcome.odometerUnit), unit)),
          },
        ]}
      />
    </>
  );
}
