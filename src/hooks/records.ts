// Screens read through React Query and write through `useWrite`; SQLite stays the only truth.
import {
  focusManager,
  hashKey,
  keepPreviousData,
  type Query,
  QueryClient,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { NavigationContext } from "expo-router/react-navigation";
import { createContext, useCallback, useContext, useEffect, useMemo } from "react";
import type { Repository } from "@/database/repository";
import { onAppState } from "@/device/appState";
import { failureMessage } from "@/domain/errors";
import type { Settings } from "@/domain/records";
import { showToast } from "@/store/overlays";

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
 * when it comes back. The screen doesn't redraw for this, as it would with `useIsFocused`.
 */
export function useWhileShown() {
  const navigation = useContext(NavigationContext);
  const queryClient = useQueryClient();
  useEffect(() => {
    const predicate = ({ state }: Query) => state.isInvalidated || state.data === undefined;
    const behind = { predicate, type: "active" } as const;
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
  const queryHash = hashKey(key);
  const startedStale = useMemo(
    () => queryClient.getQueryCache().get(queryHash)?.state.isInvalidated,
    [queryClient, queryHash],
  );
  const placeholderData = keepPrevious ? keepPreviousData : undefined;
  const query = useQuery({
    queryKey: key,
    queryHash,
    queryFn: () => read(repository),
    placeholderData,
    ...useWhileShown(),
  });
  return startedStale && !query.isFetchedAfterMount && !keepPrevious ? undefined : query.data;
}

/** Routes are large and no edit changes their points, so writes leave them be. */
export const ROUTE_KEY = "route";

export type Work<Result = unknown> = (repository: Repository) => Promise<Result>;

/** Runs a write, then brings what is on screen up to date. A failure is the caller's to show. */
export function useWrite(): <Result>(work: Work<Result>) => Promise<Result> {
  const repository = useRepository();
  const queryClient = useQueryClient();
  return useCallback(
    async (work) => {
      try {
        return await work(repository);
      } finally {
        const records = { predicate: ({ queryKey }: Query) => queryKey[0] !== ROUTE_KEY };
        queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
        // A read that began before the write must not end after it and pass for fresh.
        void queryClient.cancelQueries(records);
        await queryClient.invalidateQueries(records);
      }
    },
    [repository, queryClient],
  );
}

export const showFailure = (error: unknown): void => showToast(failureMessage(error));

/** A write with no form around it: a failure shows as a toast. Resolves to whether it worked. */
export function useAction(): (work: Work) => Promise<boolean> {
  const write = useWrite();
  return useCallback(
    (work) =>
      write(work).then(
        () => true,
        (error: unknown) => (showFailure(error), false),
      ),
    [write],
  );
}
