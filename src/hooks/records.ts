// Screens read through React Query and write through `useWrite`; SQLite stays the only truth.
import {
  focusManager,
  keepPreviousData,
  type Query,
  QueryClient,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { NavigationContext } from "expo-router/react-navigation";
import { createContext, useCallback, useContext, useEffect, useState } from "react";
import type { Repository } from "@/database/repository";
import { onAppState } from "@/device/appState";
import { failureMessage } from "@/domain/errors";
import type { Settings } from "@/domain/records";
import { showToast } from "@/store/overlays";
import { isBehind } from "./quietTime";

// The live map polls only while someone can see it.
onAppState("active", () => focusManager.setFocused(true));
onAppState("background", () => focusManager.setFocused(false));

export const createQueryClient = () =>
  new QueryClient({
    // "always": by default React Query would stop reading the database in airplane mode.
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, retry: false, throwOnError: true },
    },
  });

export const RepositoryContext = createContext<Repository | null>(null);
export const SettingsContext = createContext<Settings | null>(null);

function provided<Value>(value: Value | null): Value {
  if (!value) throw new Error("Records were used outside RecordsProvider.");
  return value;
}

export const useRepository = (): Repository => provided(useContext(RepositoryContext));
export const useSettings = (): Settings => provided(useContext(SettingsContext));

/**
 * Query options for a screen: while another is on top, a write only marks its reads stale, and they run again
 * in quiet time or when it comes back. The screen doesn't redraw for this, as it would with `useIsFocused`.
 */
export function useWhileShown() {
  const navigation = useContext(NavigationContext);
  const queryClient = useQueryClient();
  useEffect(() => {
    const behind = { predicate: isBehind, type: "active" } as const;
    return navigation?.addListener(
      "focus",
      () => void queryClient.refetchQueries(behind, { cancelRefetch: false }),
    );
  }, [navigation, queryClient]);
  return { enabled: () => navigation?.isFocused() ?? true };
}

/** Undefined while it loads. With `keepPrevious`, the last key's result stays up meanwhile. */
export function useRead<Data>(
  key: readonly unknown[],
  read: (repository: Repository) => Promise<Data>,
  { keepPrevious = false } = {},
): Data | undefined {
  const repository = useRepository();
  const queryClient = useQueryClient();
  // A form takes its first values once, so it must not start from what a hidden screen left stale.
  const [startedStale] = useState(() => queryClient.getQueryState(key)?.isInvalidated);
  const placeholderData = keepPrevious ? keepPreviousData : undefined;
  const query = useQuery({
    queryKey: key,
    queryFn: () => read(repository),
    placeholderData,
    ...useWhileShown(),
  });
  return startedStale && !query.isFetchedAfterMount && !keepPrevious ? undefined : query.data;
}

/** Routes are large and no edit changes their points, so writes leave them be. */
export const ROUTE_KEY = "route";

export type Write = (work: (repository: Repository) => Promise<unknown>) => Promise<void>;

/**
 * Runs a write, then brings what is on screen up to date. A failure is the caller's to show.
 * With `showsIn`, it waits only for the reads of those keys, and the others follow in quiet time.
 */
export function useWrite(showsIn?: readonly unknown[]): Write {
  const repository = useRepository();
  const queryClient = useQueryClient();
  return useCallback(
    async (work) => {
      try {
        await work(repository);
      } finally {
        const isStale = ({ queryKey }: Query) => queryKey[0] !== ROUTE_KEY;
        const isUrgent = (query: Query) => query.isActive() && (showsIn?.includes(query.queryKey[0]) ?? true);
        queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
        // A read that began before the write must not end after it and pass for fresh.
        void queryClient.cancelQueries({ predicate: (query) => isStale(query) && !isUrgent(query) });
        void queryClient.invalidateQueries({ predicate: isStale, refetchType: "none" });
        await queryClient.refetchQueries({ predicate: (query) => isStale(query) && isUrgent(query) });
      }
    },
    [repository, queryClient, showsIn],
  );
}

export const showFailure = (error: unknown): void => showToast(failureMessage(error));

/** A write with no form around it: a failure shows as a toast. Resolves to whether it worked. */
export function useAction(showsIn?: readonly unknown[]): (work: Parameters<Write>[0]) => Promise<boolean> {
  const write = useWrite(showsIn);
  return useCallback(
    (work) =>
      write(work).then(
        () => true,
        (error: unknown) => (showFailure(error), false),
      ),
    [write],
  );
}
