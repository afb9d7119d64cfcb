import { useState } from "react";
import type { HourStats } from "@/database/queries/stats";
import { HOUR_MS, type Month, monthRange, yearRangeUpTo } from "@/domain/calendar";
import { bestCell, cellName, cellRate, ENOUGH_MS } from "@/domain/stats/hourGrid";
import { useRead } from "@/hooks/records";
import { useFormat } from "@/hooks/useFormat";
import { TitledCard } from "../ui/Card";
import { Segments } from "../ui/Choices";
import { Text } from "../ui/Text";
import { HourGrid } from "./HourGrid";
import { UnlinkedNote } from "./UnlinkedNote";

const REACHES = [
  { value: false, label: "This month" },
  { value: true, label: "12 months" },
];

export function BestHours({ month, monthHours }: { month: Month; monthHours: HourStats }) {
  const { money, currency } = useFormat();
  const [wantsYear, setWantsYear] = useState(false);
  const yearRange = yearRangeUpTo(month);
  const yearHours = useRead(["hours", wantsYear && yearRange], async ({ stats }) =>
    wantsYear ? stats.hours(yearRange) : null,
  );
  const hours = yearHours ?? monthHours;
  const best = bestCell(hours.cells);
  const verdict = best
    ? `Best: ${cellName(best.hourOfWeek)}, about ${money(cellRate(best))} per hour.`
    : hours.cells.length > 0
      ? "No hour has enough time behind it to be named best yet."
      : "No finished missions in this period.";
  return (
    <TitledCard
      title="When should I work?"
      caption={`Net ${currency} per hour. An estimate: each mission's net is spread evenly over its unpaused time.`}
    >
      <Segments label="Period" options={REACHES} value={wantsYear} onChange={setWantsYear} />
      <Text variant="strong">{verdict}</Text>
      <UnlinkedNote money={hours} />
      {hours.cells.length > 0 && (
        <>
          <HourGrid
            cells={hours.cells}
            best={best}
            range={yearHours ? yearRange : monthRange(month)}
            summary={`Net per hour by weekday and hour. ${verdict}`}
          />
          <Text variant="small" tone="soft">
            Stronger colour pays more. Faint, dashed cells have under {ENOUGH_MS / HOUR_MS} hours behind them.
          </Text>
        </>
      )}
    </TitledCard>
  );
}
