// The tables at the head of a report, which the PDF and the workbook share.
import { HOUR_MS } from "../calendar";
import type { Charge } from "../clientRates";
import { netCents } from "../money";
import { formatNumber } from "../numberFormat";
import { type MoneyKind, type Vehicle, VEHICLE_KIND_NAMES } from "../records";
import { inUnit, type Unit, UNIT_NAMES } from "../units";
import type { Allowance, AllowanceLine } from "./allowance";
import { formatDate, formatRange } from "./period";
import type { Report } from "./report";
import { type Cell, figure, listOf, type Table } from "./table";

const cents = (value: number) => figure("cents", value);

const vehicleName = ({ name, plate }: Vehicle) => (plate ? `${name} (${plate})` : name);

export function headingOf({ client, vehicle, scope, settings }: Report): { title: string; lines: string[] } {
  return {
    title: client ? `Statement for ${client.name}` : "Mileage and earnings report",
    lines: [
      settings.reportName ?? [],
      formatRange(scope),
      vehicle ? `Only ${vehicleName(vehicle)}` : [],
    ].flat(),
  };
}

export function cashCaption({ vehicle }: Report): string {
  const linked = vehicle ? " Only money linked to this vehicle's missions is counted." : "";
  return `Money counts on the day it was paid, and a mission on the day it began.${linked}`;
}

export const hasStops = ({ totals }: Report): boolean => totals.doneStops + totals.failedStops > 0;

function totalsTable(report: Report): Table {
  const { totals, client, settings } = report;
  const cash: Cell[][] = [
    ["Income", cents(totals.incomeCents)],
    ["Expenses", cents(totals.expenseCents)],
    ["Net", cents(netCents(totals))],
  ];
  const stops: Cell[][] = [
    ["Stops done", figure("count", totals.doneStops)],
    ["Stops failed", figure("count", totals.failedStops)],
  ];
  return {
    title: "Summary",
    rows: [
      ...(client ? [] : cash),
      ["Missions", figure("count", totals.missionCount)],
      ["Hours worked", figure("durationMs", totals.durationMs)],
      [`Distance (${settings.unit})`, figure("distance", inUnit(totals.distanceM, settings.unit))],
      ...(hasStops(report) ? stops : []),
    ],
    caption: client ? undefined : cashCaption(report),
  };
}

function sourcesTable({ sources, totals }: Report, kind: MoneyKind): Table {
  return {
    title: kind === "income" ? "Income by source" : "Expenses by source",
    headers: ["Source", "Amount"],
    rows: sources
      .filter((source) => source.kind === kind)
      .map((source) => [source.name, cents(source.cents)]),
    total: ["Total", cents(totals[`${kind}Cents`])],
  };
}

function vehiclesTable({ vehicleUses }: Report): Table {
  return {
    title: "Vehicles",
    ...listOf(
      {
        Vehicle: ({ vehicle }) => vehicleName(vehicle),
        Unit: ({ vehicle }) => vehicle.unit,
        "First reading": (use) => figure("reading", use.firstReading),
        "Last reading": (use) => figure("reading", use.lastReading),
        "Driven in all": (use) => figure("distance", use.driven),
        "For work": (use) => figure("distance", use.work),
        "Work share": (use) => figure("share", use.workShare),
      },
      vehicleUses,
    ),
    caption:
      "The share is the work between the first and last reading, out of all that was driven between them.",
  };
}

function rateName({ rate, isLower }: AllowanceLine, { lines }: Allowance): string {
  const isOneKind = lines.every((line) => line.rate.vehicleKind === rate.vehicleKind);
  return [
    isOneKind ? "From" : `${VEHICLE_KIND_NAMES[rate.vehicleKind]}, from`,
    ` ${formatDate(rate.from)}`,
    isLower ? `, past ${formatNumber(rate.lowerAfter ?? 0)} ${rate.unit} a year` : "",
  ].join("");
}

function allowanceTables({ allowance, totals, settings: { unit } }: Report): Table[] {
  if (!allowance) return [];
  const { lines, unratedM, totalCents } = allowance;
  const rated = lines.map((line) => [
    rateName(line, allowance),
    figure("distance", line.distance),
    line.rate.unit,
    figure("mills", line.rateMills),
    cents(line.cents),
  ]);
  const unrated = ["No rate", figure("distance", inUnit(unratedM, unit)), unit, null, null];
  return [
    {
      title: "Mileage allowance",
      headers: ["Applies", "Distance", "Unit", "Rate", "Amount"],
      rows: unratedM > 0 ? [unrated, ...rated] : rated,
      total: ["Total", null, null, null, cents(totalCents)],
      caption: "At the rates that the driver entered.",
    },
    {
      title: "Allowance beside actual costs",
      rows: [
        ["Mileage allowance", cents(totalCents)],
        ["Running costs paid", cents(totals.runningCostCents)],
      ],
      caption: "Running costs are among the expenses. The allowance is not, and is never added to them.",
    },
  ];
}

function chargeRow({ per, quantity, rateMills, cents: amount }: Charge, unit: Unit): Cell[] {
  const measured = {
    stop: ["Stops done", figure("count", quantity)],
    hour: ["Hours worked", figure("durationMs", quantity * HOUR_MS)],
    distance: [`Distance in ${UNIT_NAMES[unit].many}`, figure("distance", quantity)],
  };
  return [...measured[per], figure("mills", rateMills), cents(amount)];
}

function amountTables({ client, charges, totals }: Report): Table[] {
  if (!client || !charges) return [];
  const passedOn = [
    ["At the rates", cents(charges.totalCents)],
    ["Linked expenses", cents(totals.expenseCents)],
  ];
  return [
    {
      title: "Amount at the client's rates",
      headers: ["Work", "Quantity", "Rate", "Amount"],
      rows: charges.lines.map((line) => chargeRow(line, client.rateUnit)),
      total: ["Total", null, null, cents(charges.totalCents)],
    },
    {
      title: "With expenses",
      rows: totals.expenseCents > 0 ? passedOn : [],
      total: ["Total if expenses are passed on", cents(charges.totalCents + totals.expenseCents)],
    },
  ];
}

export const summaryTables = (report: Report): Table[] =>
  [
    totalsTable(report),
    ...amountTables(report),
    sourcesTable(report, "income"),
    sourcesTable(report, "expense"),
    vehiclesTable(report),
    ...allowanceTables(report),
  ].filter(({ rows }) => rows.length > 0);
