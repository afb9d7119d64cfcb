import { useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { HISTORY_PAGE_SIZE, type HistoryCursor } from "@/database/queries/missionReads";
import { DAY_MS, type Month, monthOf, shiftMonth } from "@/domain/calendar";
import { findIn, type Search } from "@/domain/search";
import { useRead, useRepository, useWhileShown } from "./records";

/** A mission's day is by its own clock, so the month is sure to be over only a day later in UTC. */
const afterMonth = (month: Month): HistoryCursor => ({
  startAt: Date.parse(`${shiftMonth(month, 1)}-01`) + DAY_MS,
  id: "",
});

/** Finished missions, from the newest or from the end of that month. */
export function useHistory(upTo: Month | null) {
  const repository = useRepository();
  const queryClient = useQueryClient();
  const queryKey = ["history", upTo];
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => repository.missions.history(pageParam),
    initialPageParam: upTo ? afterMonth(upTo) : undefined,
    ...useWhileShown(),
    getNextPageParam: (page): HistoryCursor | undefined => page[HISTORY_PAGE_SIZE - 1],
  });
  const missions = data?.pages.flat().filter(({ day }) => !upTo || monthOf(day) <= upTo);

  function loadMore() {
    // A covered list can reach its end too, and a new page would pass the stale ones off as fresh.
    if (!queryClient.getQueryState(queryKey)?.isInvalidated) void fetchNextPage({ cancelRefetch: false });
  }
  return { missions, loadMore };
}

const TEXTS_KEY = ["searchTexts"];

/** For the search field's `onFocus`: the texts are read while the keyboard comes up. */
export function usePrepareSearch(): () => void {
  const repository = useRepository();
  const queryClient = useQueryClient();
  return () =>
    void queryClient.prefetchQuery({ queryKey: TEXTS_KEY, queryFn: () => repository.search.texts() });
}

/** With no search, nothing is read. */
export function useSearch(search: Search | null) {
  const texts = useRead(
    search ? TEXTS_KEY : ["noSearch"],
    async (records) => search && records.search.texts(),
  );
  const [longer, setLonger] = useState<{ search: Search | null; limit: number }>();
  const limit = longer?.search === search ? longer.limit : HISTORY_PAGE_SIZE;
  const hits = texts && search ? findIn(texts, search, limit) : null;
  const found = useRead(["found", hits], async (repository) => hits && repository.search.found(hits), {
    keepPrevious: true,
  });
  return {
    found,
    loadMore: () => hits?.length === limit && setLonger({ search, limit: limit + HISTORY_PAGE_SIZE }),
  };
}
