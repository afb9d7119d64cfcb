// Brings in a spreadsheet. It touches no device, so `npm run sheet` and the benchmark run this very code.
import type { Repository } from "@/database/repository";
import { type Plan, planImport, type SheetChoices } from "@/domain/sheet/plan";
import type { Table } from "@/domain/sheet/table";

/** Proposed for rows that name none, unless the driver's own records leave no doubt. */
export const UNNAMED = { client: "Earlier work", vehicle: "My vehicle" };

export async function firstChoices(
  { missions }: Repository,
  tables: readonly Table[],
): Promise<SheetChoices> {
  const { clients, vehicles, vehicleId } = await missions.choices();
  const [client, ...others] = clients;
  return {
    roles: tables.map(({ roles }) => roles),
    clientName: client && others.length === 0 ? client.name : UNNAMED.client,
    vehicleName: vehicles.find(({ id }) => id === vehicleId)?.name ?? UNNAMED.vehicle,
  };
}

export async function previewSheet(
  { sheets }: Repository,
  tables: readonly Table[],
  choices: SheetChoices,
  onProgress: (share: number) => Promise<void> = async () => {},
): Promise<Plan> {
  return planImport(tables, choices, await sheets.known(), { now: Date.now(), onProgress });
}
