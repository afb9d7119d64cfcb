import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import type { Repository } from "@/database/repository";
import { type Month, monthOf } from "@/domain/calendar";
import { type Period, periodAt, shiftPeriod } from "@/domain/stats/period";
import { useChosenMonth } from "@/store/month";
import { useChosenPeriod } from "@/store/stats";
import { useRead, useRepository } from "./records";
import { useToday } from "./useNow";

/** The month that Money and Stats share. */
export function useMonth(): Month {
  const present = monthOf(useToday());
  return useChosenMonth((state) => state.month) ?? present;
}

/** The week, month or year that Stats shows. */
export function usePeriod(): Period {
  const { kind, period } = useChosenPeriod();
  const month = useMonth();
  const today = useToday();
  return kind === "month" ? month : (period ?? periodAt(kind, today));
}

/** Reads the period, then the one before and after, so that a step shows at once. */
export function usePeriodRead<Data>(
  key: readonly unknown[],
  period: Period,
  read: (repository: Repository, period: Period) => Promise<Data>,
): Data | undefined {
  const repository = useRepository();
  const queryClient = useQueryClient();
  const data = useRead([...key, period], (records) => read(records, period), { keepPrevious: true });

  const readNeighbours = useEffectEvent(() => {
    for (const near of [shiftPeriod(period, -1), shiftPeriod(period, 1)])
      void queryClient.prefetchQuery({ queryKey: [...key, near], queryFn: () => read(repository, near) });
  });
  useEffect(() => void (data && readNeighbours()), [data]);
  return data;
}
