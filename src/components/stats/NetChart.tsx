import type { CashStats } from "@/database/queries/stats";
import { netCents } from "@/domain/money";
import { kindOf, stretchOfPart } from "@/domain/stats/period";
import { isEmpty } from "@/domain/stats/totals";
import { useFormat } from "@/hooks/useFormat";
import { TitledCard } from "../ui/Card";
import { type Bar, BarChart } from "./BarChart";
import { netMeasure } from "./measures";

export function NetChart({ cash: { period, parts } }: { cash: CashStats }) {
  const format = useFormat();
  const [title, by] = kindOf(period) === "year" ? ["Monthly net", "month"] : ["Daily net", "day"];
  const bars = parts.map((totals, index): Bar => ({
    ...stretchOfPart(period, totals.key, index),
    value: isEmpty(totals) ? null : netCents(totals),
    detail: isEmpty(totals)
      ? null
      : `${format.money(totals.incomeCents)} in · ${format.money(totals.expenseCents)} out`,
  }));
  return (
    <TitledCard title={title} caption="Cash, by the date of each transaction.">
      <BarChart bars={bars} by={by} measure={netMeasure(format)} records="cash" />
    </TitledCard>
  );
}
