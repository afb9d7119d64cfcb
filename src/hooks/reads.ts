// The reads that several screens share.
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { today } from "@/domain/calendar";
import { ROUTE_KEY, useRead, useRepository } from "./records";

export const useOpenMission = () => useRead(["openMission"], (repository) => repository.missions.open());
export const useMission = (id: string) =>
  useRead(["mission", id], (repository) => repository.missions.detail(id));
export const useClients = () => useRead(["clients"], (repository) => repository.clients.list());
export const useVehicles = () => useRead(["vehicles"], (repository) => repository.vehicles.list());
export const useSources = () => useRead(["sources"], (repository) => repository.sources.list());
export const useMissionChoices = () =>
  useRead(["missionChoices"], (repository) => repository.missions.choices());
export const useSourceChoices = (clientId?: string) =>
  useRead(["sourceChoices", clientId], (repository) => repository.sources.choices(clientId));

export function usePayFacts() {
  // Not the ticking day: a form that is open at midnight would be emptied.
  const [day] = useState(today);
  return useRead(["payFacts", day], (repository) => repository.payouts.facts(day));
}

/** A longer route costs more to draw and changes less to the eye, so it is read less often. */
const refreshMs = (pointCount: number) => 2000 + 2 * pointCount;

/** Read afresh by each screen that shows it and, if `isLive`, from time to time. */
export function useRoute(missionId: string, isLive = false) {
  const repository = useRepository();
  return useQuery({
    queryKey: [ROUTE_KEY, missionId],
    queryFn: () => repository.routes.get(missionId),
    refetchInterval: ({ state }) => isLive && refreshMs(state.data?.points.length ?? 0),
    refetchOnMount: "always",
    refetchOnWindowFocus: isLive && "always",
    gcTime: 0,
    structuralSharing: false,
  }).data;
}
