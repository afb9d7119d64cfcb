import { Fragment } from "react";
import { View } from "react-native";
import { Rect } from "react-native-svg";
import type { Efficiency } from "@/database/queries/stats";
import { formatDuration } from "@/domain/calendar";
import { formatShare, sumOf } from "@/domain/numberFormat";
import { type Period, periodRange } from "@/domain/stats/period";
import { TIME_USE_NAMES, type TimeUse } from "@/domain/stats/timeUse";
import type { Tone } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { openRecords } from "../earned/openRecords";
import { TitledCard } from "../ui/Card";
import { SvgLabel } from "../ui/SvgLabel";
import { Canvas, useChartWidth } from "./chartParts";
import { LegendRow } from "./LegendRow";

const HEIGHT = 48;
const LABELLED_PT = 16;

const TIME_LOOKS: Record<TimeUse, { name: string; tone: Tone }> = {
  driving: { name: "Driving", tone: "teal" },
  atStops: { name: "At stops", tone: "gain" },
  waiting: { name: "Waiting", tone: "violet" },
  paused: { name: "Paused", tone: "warning" },
  unrecorded: { name: "Unrecorded", tone: "soft" },
};

export function TimeSplit({ period, work: { timeMs } }: { period: Period; work: Efficiency["work"] }) {
  const palette = usePalette();
  const width = useChartWidth();
  const uses = TIME_USE_NAMES.filter((use) => timeMs[use] > 0);
  const msUpTo = (count: number) => sumOf(uses.slice(0, count), (use) => timeMs[use]);
  const totalMs = msUpTo(uses.length);
  if (totalMs === 0) return null;

  const parts = uses.map((use, index) => ({
    ...TIME_LOOKS[use],
    badge: String(index + 1),
    value: `${formatDuration(timeMs[use])} h`,
    share: formatShare(timeMs[use] / totalMs),
    x: (msUpTo(index) / totalMs) * width,
    width: (timeMs[use] / totalMs) * width,
    onPress: () => openRecords({ title: TIME_LOOKS[use].name, records: { ...periodRange(period), of: use } }),
  }));
  const summary = `Time: ${parts.map(({ name, value, share }) => `${name} ${value} · ${share}`).join(", ")}`;
  return (
    <TitledCard title="Where does my time go?" caption="Waiting is standing still away from a stop.">
      <Canvas
        summary={summary}
        height={HEIGHT}
        onTouch={(x) => parts.find((part) => x < part.x + part.width)?.onPress()}
      >
        {parts.map((part) => (
          <Fragment key={part.name}>
            <Rect
              x={part.x}
              y={6}
              width={Math.max(1, part.width - 2)}
              height={HEIGHT - 12}
              rx={6}
              fill={palette[part.tone]}
            />
            {part.width > LABELLED_PT && (
              <SvgLabel
                x={part.x + part.width / 2 - 1}
                y={HEIGHT / 2 + 4}
                textAnchor="middle"
                fontWeight="700"
                fill={palette.canvas}
              >
                {part.badge}
              </SvgLabel>
            )}
          </Fragment>
        ))}
      </Canvas>
      <View>
        {parts.map((part) => (
          <LegendRow key={part.name} {...part} />
        ))}
      </View>
    </TitledCard>
  );
}
