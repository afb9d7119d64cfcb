import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import type { Repository } from "@/database/repository";
import { type Month, monthOf, shiftMonth } from "@/domain/calendar";
import { useChosenMonth } from "@/store/month";
import { useRead, useRepository } from "./records";
import { useToday } from "./useNow";

/** Reads the chosen month, then the one before and after, so that a step shows at once. */
export function useMonthRead<Data>(
  key: readonly unknown[],
  read: (repository: Repository, month: Month) => Promise<Data>,
): Data | undefined {
  const repository = useRepository();
  const queryClient = useQueryClient();
  const present = monthOf(useToday());
  const month = useChosenMonth((state) => state.month) ?? present;
  const data = useRead([...key, month], (records) => read(records, month), { keepPrevious: true });

  const readNeighbours = useEffectEvent(() => {
    for (const near of [shiftMonth(month, -1), shiftMonth(month, 1)])
      void queryClient.prefetchQuery({ queryKey: [...key, near], queryFn: () => read(repository, near) });
  });
  useEffect(() => void (data && readNeighbours()), [data]);
  return data;
}
