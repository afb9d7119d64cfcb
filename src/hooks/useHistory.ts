import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { HISTORY_PAGE_SIZE, type HistoryCursor } from "@/database/queries/missionReads";
import { useRepository, useWhileShown } from "./records";

export function useHistory() {
  const repository = useRepository();
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: ["history"],
    queryFn: ({ pageParam }) => repository.missions.history(pageParam),
    initialPageParam: undefined as HistoryCursor | undefined,
    ...useWhileShown(),
    getNextPageParam: (page) => page[HISTORY_PAGE_SIZE - 1],
  });
  const missions = useMemo(() => data?.pages.flat(), [data]);
  // Cancelling would drop a refresh that an edit has just started.
  return { missions, loadMore: () => void fetchNextPage({ cancelRefetch: false }) };
}
