import { View } from "react-native";
import { earnedCents, type EarningMission } from "@/domain/earned/model";
import { RATES, sumEarned } from "@/domain/earned/rates";
import { useFormat } from "@/hooks/useFormat";
import { METRIC_TONES } from "@/theme/tokens";
import { Tiles, TitledCard } from "../ui/Card";
import { Figure } from "../ui/Figure";
import { Text } from "../ui/Text";
import { Sum } from "./Sum";
import { toneOfNet } from "./wording";

/** A finished mission's one large figure. */
export function EarnedFigure({ earning }: { earning: EarningMission }) {
  const { money } = useFormat();
  const cents = earnedCents(earning);
  const [text, caption] = earning.awaitsPay
    ? ["Awaits pay", "Left out of rates until then"]
    : [money(cents), "Net · earned"];
  return (
    <View accessible role="group" aria-label={earning.awaitsPay ? text : `Net: ${text}`} className="mb-2">
      <Figure
        variant={earning.awaitsPay ? "title" : "hero"}
        tone={earning.awaitsPay ? "warning" : toneOfNet(cents)}
        insetPt={34}
      >
        {text}
      </Figure>
      <Text variant="label">{caption}</Text>
    </View>
  );
}

export function MissionRates({ earning, stopCount }: { earning: EarningMission; stopCount: number }) {
  const { money, unit } = useFormat();
  const totals = sumEarned([earning]);
  return (
    <Tiles
      inCard
      tiles={[
        { label: "Per hour", value: money(RATES.perHour(totals)), tone: METRIC_TONES.hours },
        { label: `Per ${unit}`, value: money(RATES.perDistance(totals, unit)), tone: METRIC_TONES.distance },
        { label: "Stops", value: String(stopCount) },
      ]}
    />
  );
}

export function EarningSum({ earning }: { earning: EarningMission }) {
  const caption =
    earning.runningCostCents > 0
      ? "Its month's missions share fuel and other running costs by distance."
      : undefined;
  return (
    <TitledCard title="How it adds up" caption={caption}>
      <Sum
        first={{ label: "Its own income", cents: earning.ownIncomeCents }}
        steps={[
          { label: "Its own expenses", cents: -earning.ownExpenseCents },
          { label: "Share of a payout", cents: earning.payoutCents },
          { label: "Share of other income", cents: earning.untiedCents },
          { label: "Share of running costs", cents: -earning.runningCostCents },
        ]}
        result={{ label: earning.awaitsPay ? "So far" : "Earned", cents: earnedCents(earning) }}
      />
    </TitledCard>
  );
}
