import type { Records, RecordsFilter } from "@/database/queries/statsRecords";
import { formatDuration } from "@/domain/calendar";
import { earnedCents } from "@/domain/earned/model";
import { RATES, sumEarned } from "@/domain/earned/rates";
import { netCents, signedCents } from "@/domain/money";
import { sumOf } from "@/domain/numberFormat";
import { cellRate } from "@/domain/stats/hourGrid";
import { isTimeUse, TIME_USES } from "@/domain/stats/timeUse";
import { type Format, useFormat } from "@/hooks/useFormat";
import { awaitingText } from "../earned/wording";
import { Card } from "../ui/Card";
import { Figure } from "../ui/Figure";
import { Text } from "../ui/Text";
import { gridMeasures } from "./measures";

interface Total {
  label: string;
  value: string;
  notes?: (string | false)[];
}

function totalOf(
  of: RecordsFilter["of"],
  { missions, transactions, cell, unmatchedCents }: Records,
  format: Format,
): Total {
  const { money, unit } = format;
  const cashCents = sumOf(transactions, signedCents);
  const earnings = missions.map(({ earning }) => earning);
  if (isTimeUse(of)) return { label: "Time", value: `${formatDuration(sumOf(missions, TIME_USES[of]))} h` };
  switch (of) {
    case "cash":
      return { label: "Cash net", value: money(cashCents) };
    case "source":
    case "untied":
      return { label: "Total", value: money(Math.abs(cashCents)) };
    case "unmatched":
      return {
        label: "Not matched",
        value: money(unmatchedCents ?? 0),
        notes: [
          "No finished mission falls in the days that this money is for.",
          unmatchedCents !== cashCents && "Only the part that falls in this period counts.",
        ],
      };
    case "pay":
    case "stops":
      return {
        label: "Per hour",
        value: gridMeasures(format)[of].text(cell ? cellRate(cell) : null),
        notes: [
          `From the ${formatDuration(cell?.durationMs ?? 0)} h that these missions spent in this hour.`,
        ],
      };
    case "awaiting":
      return {
        label: "So far",
        value: money(sumOf(earnings, earnedCents)),
        notes: ["Their hours and costs are left out of rates until they are paid."],
      };
    default: {
      const totals = sumEarned(earnings);
      const untiedCents =
        of === "client" ? sumOf(earnings, (one) => (one.awaitsPay ? 0 : one.untiedCents)) : 0;
      return {
        label: "Earned",
        value: money(netCents(totals)),
        notes: [
          `${money(RATES.perHour(totals))} per hour · ${money(RATES.perDistance(totals, unit))} per ${unit}`,
          totals.awaitingCount > 0 && `Left out: ${awaitingText(totals.awaitingCount)}.`,
          untiedCents > 0 &&
            `With ${money(untiedCents)} of income that names no client, which the ranking leaves out.`,
        ],
      };
    }
  }
}

export function RecordsTotal({ of, records }: { of: RecordsFilter["of"]; records: Records }) {
  const { label, value, notes = [] } = totalOf(of, records, useFormat());
  const note = notes.filter(Boolean).join("\n");
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}${note && `. ${note}`}`} style={{ gap: 4 }}>
      <Text variant="label">{label}</Text>
      <Figure variant="title" insetPt={34}>
        {value}
      </Figure>
      {note !== "" && (
        <Text variant="small" tone="soft">
          {note}
        </Text>
      )}
    </Card>
  );
}
