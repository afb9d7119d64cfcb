import { useState } from "react";
import type { Efficiency } from "@/database/queries/stats";
import { HOUR_MS } from "@/domain/calendar";
import { countOf, formatShare } from "@/domain/numberFormat";
import type { Grid } from "@/domain/stats/efficiency";
import { bestCells, cellName, cellRate, ENOUGH_MS } from "@/domain/stats/hourGrid";
import { kindOf, type Period, periodRange } from "@/domain/stats/period";
import { useFormat } from "@/hooks/useFormat";
import { openRecords } from "../earned/openRecords";
import { TitledCard } from "../ui/Card";
import { Segments } from "../ui/Choices";
import { Banner } from "../ui/Notice";
import { Text } from "../ui/Text";
import { HourGrid } from "./HourGrid";
import { gridMeasures } from "./measures";

const GRID_OPTIONS = [
  { value: "pay", label: "Pay per hour" },
  { value: "stops", label: "Stops per hour" },
] as const;

const CAPTIONS = {
  pay: "An estimate: what each mission earned is spread evenly over its unpaused time.",
  stops: "Stops marked done, in the hour in which you marked them.",
};
const NOTHING_YET = {
  pay: "No mission here has pay of its own yet.",
  stops: "No stops were marked done. Mark them as you go to see your busiest hours.",
};

export function BestHours({ period, hours }: { period: Period; hours: Efficiency["hours"] }) {
  const { basis } = hours;
  const [chosen, setChosen] = useState<Grid>();
  const grid = chosen ?? (basis.isSound || hours.stops.length === 0 ? "pay" : "stops");
  const measure = gridMeasures(useFormat())[grid];
  const range = periodRange(period);
  const cells = hours[grid];
  const mayNameBest = grid === "stops" || basis.isSound;
  const { top, best } = bestCells(mayNameBest ? cells : []);

  function verdict(): string {
    const ties = best.length > 1 ? ` and ${countOf(best.length - 1, "more ringed hour")}` : "";
    if (top && best.length > 0)
      return `${grid === "pay" ? "Best" : "Busiest"}: ${cellName(top.hourOfWeek)}${ties}, about ${measure.text(cellRate(top))} per hour.`;
    if (top) return `No hour stands out: about ${measure.text(cellRate(top))} per hour in each.`;
    if (!mayNameBest) return "No best hour can be named by pay.";
    if (cells.length === 0) return NOTHING_YET[grid];
    return `No hour has enough time behind it to be named best yet.${kindOf(period) === "year" ? "" : " Try a longer period."}`;
  }
  const showLumps = () =>
    openRecords({ title: "Paid by the lump", records: { ...range, of: "paidByTheLump" } });
  return (
    <TitledCard title="When should I work?" caption={CAPTIONS[grid]}>
      <Segments<Grid> label="Show" options={GRID_OPTIONS} value={grid} onChange={setChosen} />
      <Text variant="strong">{verdict()}</Text>
      {grid === "pay" && basis.leftOutShare > 0 && !basis.isSound && (
        <Banner
          tone="info"
          message={`${formatShare(basis.leftOutShare)} of the income came in lump sums, which can't tell one hour from another. Enter each mission's pay when you end it, or go by stops per hour.`}
          action={{ label: "See those missions", onPress: showLumps }}
        />
      )}
      {cells.length > 0 && (
        <>
          <HourGrid
            key={grid}
            cells={cells}
            best={best}
            measure={measure}
            records={{ ...range, of: grid }}
            summary={`${measure.name} by weekday and hour. ${verdict()}`}
          />
          <Text variant="small" tone="soft">
            {cells.some(({ value }) => value > 0) && "Stronger colour is more. "}
            {`Dashed cells have under ${ENOUGH_MS / HOUR_MS} hours behind them.`}
            {grid === "pay" && basis.leftOutShare > 0 && " Missions paid by the lump are left out."}
          </Text>
        </>
      )}
    </TitledCard>
  );
}
