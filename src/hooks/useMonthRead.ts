import { useQueries } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import type { Repository } from "@/database/repository";
import { type Month, monthOf, shiftMonth } from "@/domain/calendar";
import { useChosenMonth } from "@/store/month";
import { useWhenQuiet } from "./quietTime";
import { useRead, useRepository } from "./records";
import { useToday } from "./useNow";

/** The chosen month. A hidden screen follows it only in quiet time, so as not to hold up the one in front. */
function useMonthHere(): Month {
  const navigation = useNavigation();
  const present = monthOf(useToday());
  const chosen = useChosenMonth((state) => state.month) ?? present;
  const [followed, setFollowed] = useState(chosen);
  const follow = useCallback(() => setFollowed(chosen), [chosen]);
  if (followed !== chosen && navigation.isFocused()) follow();
  useWhenQuiet(followed !== chosen && follow);
  useEffect(() => navigation.addListener("focus", follow), [navigation, follow]);
  return followed;
}

/** Reads the chosen month, and has the one before and after read in quiet time, so that a step shows at once. */
export function useMonthRead<Data>(
  key: readonly unknown[],
  read: (repository: Repository, month: Month) => Promise<Data>,
): Data | undefined {
  const repository = useRepository();
  const month = useMonthHere();
  useQueries({
    queries: [shiftMonth(month, -1), shiftMonth(month, 1)].map((near) => ({
      queryKey: [...key, near],
      queryFn: () => read(repository, near),
      enabled: false,
      throwOnError: false,
      notifyOnChangeProps: [],
    })),
  });
  return useRead([...key, month], (records) => read(records, month), { keepPrevious: true });
}
