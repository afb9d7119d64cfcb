import { useState } from "react";
import { View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import type { ClientTotals, Efficiency } from "@/database/queries/stats";
import { formatDuration } from "@/domain/calendar";
import type { EarnedTotals } from "@/domain/earned/rates";
import { netCents } from "@/domain/money";
import { countOf, formatShare, NO_VALUE } from "@/domain/numberFormat";
import { type Period, periodRange } from "@/domain/stats/period";
import { type Format, useFormat } from "@/hooks/useFormat";
import { clientTone, METRIC_TONES, type Tone } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { openRecords } from "../earned/openRecords";
import { awaitingText, untimedText } from "../earned/wording";
import { CARD, TitledCard } from "../ui/Card";
import { Segments } from "../ui/Choices";
import { Figure } from "../ui/Figure";
import { WalletIcon } from "../ui/icons";
import { Banner } from "../ui/Notice";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { useChartWidth } from "./chartParts";
import { rateMeasures } from "./measures";

interface Criterion {
  shortName: string;
  tone: Tone;
  of(totals: EarnedTotals): number | null;
  text(value: number | null): string;
}

function criteriaFor(format: Format) {
  const { money, distance } = format;
  const { perHour, perDistance } = rateMeasures(format);
  const hours = (ms: number | null) => (ms === null ? NO_VALUE : `${formatDuration(ms)} h`);
  return {
    perHour,
    perDistance,
    earned: { shortName: "Earned", tone: METRIC_TONES.net, of: netCents, text: money },
    income: {
      shortName: "Income",
      tone: METRIC_TONES.income,
      of: (totals) => totals.incomeCents,
      text: money,
    },
    costs: {
      shortName: "Costs",
      tone: METRIC_TONES.expense,
      of: (totals) => totals.expenseCents,
      text: money,
    },
    hours: { shortName: "Hours", tone: METRIC_TONES.hours, of: (totals) => totals.durationMs, text: hours },
    distance: {
      shortName: "Distance",
      tone: METRIC_TONES.distance,
      of: (totals) => totals.distanceM,
      text: distance,
    },
  } satisfies Record<string, Criterion>;
}

const RANKINGS = ["perHour", "perDistance", "earned"] as const;

interface Rank {
  place: number;
  text: string;
  tone: Tone;
  value: number;
  low: number;
  high: number;
}

function RankBar({ value, low, high, tone }: Rank) {
  const palette = usePalette();
  const width = useChartWidth();
  const x = (at: number) => ((at - low) / (high - low || 1)) * width;
  return (
    <Svg width={width} height={10}>
      <Rect y={1} width={width} height={8} rx={4} fill={palette.pressed} />
      <Rect
        x={x(Math.min(0, value))}
        y={1}
        width={Math.abs(x(value) - x(0))}
        height={8}
        rx={4}
        fill={palette[value < 0 ? "danger" : tone]}
      />
      {low < 0 && <Line x1={x(0)} x2={x(0)} y1={0} y2={10} stroke={palette.ink} />}
    </Svg>
  );
}

interface ClientCardProps {
  client: ClientTotals;
  period: Period;
  rank: Rank | undefined;
  facts: readonly Criterion[];
}

function ClientCard({ client, period, rank, facts }: ClientCardProps) {
  const title = client.name + (client.deleted ? " (deleted)" : "");
  const { missionCount, untimedCount, awaitingCount } = client;
  const counts = [
    missionCount > 0 && countOf(missionCount, "mission"),
    awaitingCount > 0 && awaitingText(awaitingCount),
  ];
  return (
    <Touchable
      role="button"
      onPress={() =>
        openRecords({ title, records: { ...periodRange(period), of: "client", id: client.key } })
      }
      className={`${CARD} gap-3 p-4 active:bg-pressed`}
    >
      <View className="flex-row items-center gap-3">
        {rank && (
          <View className="h-8 w-8 items-center justify-center rounded-chip bg-pressed">
            <Text variant="smallStrong" allowFontScaling={false}>
              {rank.place}
            </Text>
          </View>
        )}
        <View className="min-w-0 flex-1">
          <Text variant="strong" numberOfLines={4}>
            {title}
          </Text>
          <Text variant="small" tone="soft">
            {counts.filter(Boolean).join(" · ")}
          </Text>
        </View>
        {rank && (
          <Text variant="subheading" tone={rank.value < 0 ? "danger" : rank.tone} maxFontSizeMultiplier={1.2}>
            {rank.text}
          </Text>
        )}
      </View>
      {rank && <RankBar {...rank} tone={clientTone(client.clientNumber)} />}
      {untimedCount > 0 && (
        <Text variant="small" tone="soft">
          {`${untimedText(untimedCount)}.`}
        </Text>
      )}
      {missionCount > 0 && (
        <View className="flex-row flex-wrap gap-y-2">
          {facts.map(({ shortName, of, text }) => (
            <View key={shortName} className="w-1/3">
              <Text variant="label" maxFontSizeMultiplier={1.1}>
                {shortName}
              </Text>
              <Figure variant="small" columns={3} insetPt={14}>
                {text(of(client))}
              </Figure>
            </View>
          ))}
        </View>
      )}
    </Touchable>
  );
}

export function ClientRanking({ period, clients }: { period: Period; clients: Efficiency["clients"] }) {
  const format = useFormat();
  const criteria = criteriaFor(format);
  const [rankBy, setRankBy] = useState<(typeof RANKINGS)[number]>("perHour");
  const criterion: Criterion = criteria[rankBy];
  const { totals, basis, untiedCents } = clients;
  const showUntied = () =>
    openRecords({ title: "Not tied to a client", records: { ...periodRange(period), of: "untied" } });

  const ranked = totals
    .flatMap((client) => {
      const value = basis.isSound && client.missionCount > 0 ? criterion.of(client) : null;
      return value === null ? [] : { client, value };
    })
    .sort((one, other) => other.value - one.value);
  const values = ranked.map(({ value }) => value);
  const scale = { low: Math.min(0, ...values), high: Math.max(0, ...values), tone: criterion.tone };
  const cards = [
    ...ranked.map(({ client, value }, index) => ({
      client,
      rank: { ...scale, value, place: index + 1, text: criterion.text(value) },
    })),
    ...totals
      .filter((client) => !ranked.some((one) => one.client === client))
      .map((client) => ({ client, rank: undefined })),
  ];
  // Without most of its income, a client's net would be a loss that it never made.
  const facts = basis.isSound
    ? Object.values<Criterion>(criteria).filter((other) => other !== criterion)
    : [criteria.costs, criteria.hours, criteria.distance];

  return (
    <>
      <TitledCard
        title="Who is worth it?"
        caption="Each client's own pay, less its missions' share of the costs."
      >
        {basis.isSound ? (
          <Segments
            label="Rank by"
            options={RANKINGS.map((value) => ({ value, label: criteria[value].shortName }))}
            value={rankBy}
            onChange={setRankBy}
          />
        ) : (
          <Text variant="strong">
            {untiedCents > 0 ? "No order can be named." : "No order can be named until there is pay."}
          </Text>
        )}
        {!basis.isSound && untiedCents > 0 && (
          <Banner
            tone="info"
            message={`${formatShare(basis.leftOutShare)} of the income names no client. Open each entry and say what it pays for.`}
            action={{ label: "Tie it to clients", onPress: showUntied }}
          />
        )}
      </TitledCard>
      {cards.map((card) => (
        <ClientCard key={card.client.key} {...card} period={period} facts={facts} />
      ))}
      {basis.isSound && untiedCents > 0 && (
        <Row
          title="Not tied to a client"
          detail="Left out of the ranking"
          icon={WalletIcon}
          value={{ text: format.money(untiedCents), tone: METRIC_TONES.income }}
          onPress={showUntied}
        />
      )}
    </>
  );
}
