// A row hands its figures to the page that it opens, so the page slides in with them rather than empty.
import { useQueryClient } from "@tanstack/react-query";
import type { Earned } from "@/domain/earned/model";
import type { MissionSummary } from "@/domain/records";
import { openMission } from "./navigation";
import { useRoute } from "./reads";
import { useRead } from "./records";
import { useLastPresent } from "./useLastPresent";

/** Nothing observes this key, so the next write drops it. */
const rowKey = (id: string) => ["tappedRow", id];

export function useOpenFromRow(): (row: Earned<MissionSummary>) => void {
  const queryClient = useQueryClient();
  return (row) => {
    queryClient.setQueryData(rowKey(row.id), row);
    openMission(row.id);
  };
}

/** `summary` is null if there is no such mission. `whole` comes at once, so the page is laid out only once more. */
export function useMissionPage(id: string) {
  const queryClient = useQueryClient();
  const mission = useLastPresent(useRead(["missionInFull", id], ({ missions }) => missions.inFull(id)));
  const route = useRoute(id);
  const row = queryClient.getQueryData<Earned<MissionSummary>>(rowKey(id));
  return {
    summary: mission === undefined ? row : mission,
    whole: mission && route ? { mission, route } : undefined,
  };
}
