import { formatDuration } from "@/domain/calendar";
import { chargeText } from "@/domain/clientRates";
import { netCents } from "@/domain/money";
import { countOf, formatNumber } from "@/domain/numberFormat";
import type { Client } from "@/domain/records";
import type { Report } from "@/domain/report/report";
import { cashCaption } from "@/domain/report/summary";
import { formatDistance } from "@/domain/units";
import { useFormat } from "@/hooks/useFormat";
import { openSheet } from "@/store/overlays";
import { ClientSheet } from "../setup/ClientSheet";
import { type Tile, Tiles } from "../ui/Card";
import { BanknoteIcon, FileTextIcon, GaugeIcon, MapPinIcon } from "../ui/icons";
import { EmptyState } from "../ui/Notice";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { PlacesSheet } from "./PlacesSheet";
import { RateSheet, RatesSheet } from "./RateSheets";

function AllowanceRow({ report: { allowance, totals, scope } }: { report: Report }) {
  const { money, distance } = useFormat();
  const unrated = allowance && allowance.unratedM > 0 ? `\n${distance(allowance.unratedM)} with no rate` : "";
  return (
    <Row
      title="Mileage allowance"
      detail={
        allowance ? `Beside ${money(totals.runningCostCents)} of running costs${unrated}` : "Add your rate"
      }
      icon={GaugeIcon}
      tone="info"
      value={allowance ? { text: money(allowance.totalCents), tone: "ink" } : undefined}
      onPress={() =>
        openSheet(allowance ? <RatesSheet viewedDay={scope.from} /> : <RateSheet viewedDay={scope.from} />)
      }
    />
  );
}

function AmountRow({ report: { charges, totals }, client }: { report: Report; client: Client }) {
  const { money } = useFormat();
  const lines = charges && [
    ...charges.lines.map((line) => chargeText(line, client.rateUnit)),
    ...(totals.expenseCents > 0 ? [`${money(charges.totalCents + totals.expenseCents)} with expenses`] : []),
  ];
  if (!charges && client.deleted) return null;
  return (
    <Row
      title="At this client's rates"
      detail={lines?.join("\n") ?? "Add its rates"}
      icon={BanknoteIcon}
      tone="gain"
      value={charges ? { text: money(charges.totalCents), tone: "gain" } : undefined}
      disabled={client.deleted}
      onPress={() => openSheet(<ClientSheet client={client} isForRates />)}
    />
  );
}

export function ReportFigures({ report }: { report: Report }) {
  const { money } = useFormat();
  const { totals, client, missions } = report;
  if (missions.length + report.money.length === 0)
    return (
      <EmptyState
        icon={FileTextIcon}
        title="Nothing to report"
        message="No finished mission or money falls in these days. Choose others."
      />
    );

  const expenses: Tile = { label: "Expenses", value: money(totals.expenseCents), tone: "danger" };
  const cash: Tile[] = [
    { label: "Income", value: money(totals.incomeCents), tone: "gain" },
    expenses,
    { label: "Net", value: money(netCents(totals)), tone: "info" },
  ];
  const work: Tile[] = [
    { label: "Missions", value: formatNumber(totals.missionCount) },
    { label: "Hours", value: formatDuration(totals.durationMs) },
    { label: "Distance", value: formatDistance(totals.distanceM, report.settings.unit) },
  ];
  const stops: Tile[] = [
    { label: "Stops done", value: formatNumber(totals.doneStops) },
    { label: "Failed", value: formatNumber(totals.failedStops) },
    expenses,
  ];
  const unnamed = missions.filter(({ lacksName }) => lacksName);
  const latestUnnamed = unnamed.at(-1);
  return (
    <>
      <Tiles tiles={client ? work : cash} />
      <Tiles tiles={client ? stops : work} />
      <Text variant="small" tone="soft" className="px-1">
        {client
          ? "A statement holds this client's work alone, with no income and no running costs."
          : cashCaption(report)}
      </Text>
      {client ? <AmountRow report={report} client={client} /> : <AllowanceRow report={report} />}
      {latestUnnamed && (
        <Row
          title="Name a place"
          detail={`Coordinates show on ${countOf(unnamed.length, "mission")}`}
          icon={MapPinIcon}
          tone="warning"
          onPress={() => openSheet(<PlacesSheet mission={latestUnnamed} />)}
        />
      )}
    </>
  );
}
