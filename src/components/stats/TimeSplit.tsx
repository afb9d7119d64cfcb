import { Fragment } from "react";
import { View } from "react-native";
import { Rect } from "react-native-svg";
import { formatDuration, type Month, monthRange } from "@/domain/calendar";
import { perHour } from "@/domain/money";
import { formatNumber, formatShare, NO_VALUE, ratio } from "@/domain/numberFormat";
import type { TimeUse } from "@/domain/stats/totals";
import { usePalette } from "@/theme/usePalette";
import { Tiles, TitledCard } from "../ui/Card";
import { SvgLabel } from "../ui/SvgLabel";
import { Canvas, openRecords, Readout, useChartWidth } from "./chartParts";
import { LegendRow } from "./LegendRow";
import { useSelection } from "./useSelection";

const HEIGHT = 48;
const LABELLED_PT = 16;
const USES = [
  { key: "movingMs", name: "Moving", tone: "teal" },
  { key: "standingMs", name: "Standing", tone: "violet" },
  { key: "pausedMs", name: "Paused", tone: "warning" },
  { key: "unrecordedMs", name: "Unrecorded", tone: "soft" },
] as const;

export function TimeSplit({ month, time }: { month: Month; time: TimeUse }) {
  const palette = usePalette();
  const width = useChartWidth();
  const sumUpTo = (count: number) => USES.slice(0, count).reduce((sum, { key }) => sum + time[key], 0);
  const totalMs = sumUpTo(USES.length);
  const parts = USES.map((use, index) => {
    const [hours, share] = [`${formatDuration(time[use.key])} h`, formatShare(ratio(time[use.key], totalMs))];
    const mark = {
      title: use.name,
      value: `${hours} · ${share}`,
      records: { ...monthRange(month), only: "missions" as const },
    };
    return {
      ...use,
      badge: String(index + 1),
      hours,
      share,
      mark,
      x: (sumUpTo(index) / totalMs) * width,
      width: (time[use.key] / totalMs) * width,
    };
  });
  const { selected, select, step } = useSelection(parts, ({ key }) => key);
  if (totalMs === 0)
    return <TitledCard title="Where does my time go?" caption="No finished missions this month." />;

  const stopsPerHour = perHour(time.stopCount, totalMs - time.pausedMs);
  const summary = `Time: ${parts.map(({ name, mark }) => `${name} ${mark.value}`).join(", ")}`;
  return (
    <TitledCard title="Where does my time go?" caption="Unrecorded is working time without a GPS route.">
      <Canvas
        summary={summary}
        height={HEIGHT}
        onTouch={(x) => select(parts.find((part) => x < part.x + part.width))}
      >
        {parts.map((part) => (
          <Fragment key={part.key}>
            <Rect
              x={part.x}
              y={part === selected ? 0 : 6}
              width={Math.max(0, part.width - 2)}
              height={HEIGHT - (part === selected ? 0 : 12)}
              rx={4}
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
      {selected && <Readout noun="kind of time" mark={selected.mark} onStep={step} />}
      <View>
        {parts.map(({ key, badge, tone, name, share, hours, mark }) => (
          <LegendRow
            key={key}
            badge={badge}
            tone={tone}
            name={name}
            share={share}
            value={hours}
            onPress={() => openRecords(mark)}
          />
        ))}
      </View>
      <Tiles
        inCard
        tiles={[
          {
            label: "Stops per hour",
            value: stopsPerHour === null ? NO_VALUE : formatNumber(stopsPerHour, 1),
          },
          { label: "Failed stops", value: formatShare(ratio(time.failedStopCount, time.stopCount)) },
        ]}
      />
    </TitledCard>
  );
}
