import type { Client, Vehicle } from "@/domain/records";
import { useRead } from "./records";

export interface MissionChoices {
  clients: Client[];
  vehicles: Vehicle[];
  /** Those of the last mission where they are still in use; empty where there are none. */
  clientId: string;
  vehicleId: string;
}

export function useMissionChoices(): MissionChoices | undefined {
  return useRead(["missionChoices"], async (repository) => {
    const clients = await repository.clients.list();
    const vehicles = (await repository.vehicles.list()).filter(({ archived }) => !archived);
    const [last] = await repository.missions.history(undefined, 1);
    const preselect = (records: readonly { id: string }[], lastId?: string) =>
      (records.find(({ id }) => id === lastId) ?? records[0])?.id ?? "";
    return {
      clients,
      vehicles,
      clientId: preselect(clients, last?.clientId),
      vehicleId: preselect(vehicles, last?.vehicleId),
    };
  });
}
