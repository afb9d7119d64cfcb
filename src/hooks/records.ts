// Screens read through React Query and write through `useWrite`; SQLite stays the only truth.
import { focusManager, keepPreviousData, QueryClient, useQuery, useQueryClient } from "@tanstack/react-query";
import { createContext, useCallback, useContext } from "react";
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

/** Undefined while it loads. With `keepPrevious`, the last key's result stays up meanwhile. */
export function useRead<Data>(
  key: readonly unknown[],
  read: (repository: Repository) => Promise<Data>,
  { keepPrevious = false } = {},
): Data | undefined {
  const repository = useRepository();
  const placeholderData = keepPrevious ? keepPreviousData : undefined;
  return useQuery({ queryKey: key, queryFn: () => read(repository), placeholderData }).data;
}

/** Routes are large and no edit changes their points, so writes leave them be. */
export const ROUTE_KEY = "route";

export type Write = (work: (repository: Repository) => Promise<unknown>) => Promise<void>;

/** Runs a write, then brings every screen up to date. A failure is the caller's to show. */
export function useWrite(): Write {
  const repository = useRepository();
  const queryClient = useQueryClient();
  return useCallback(
    async (work) => {
      try {
        await work(repository);
      } finally {
        // Dropped, not marked stale: a form opened later must never start from old values.
        queryClient.removeQueries({ type: "inactive" });
        await queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== ROUTE_KEY });
      }
    },
    [repository, queryClient],
  );
}

export const showFailure = (error: unknown): void => showToast(failureMessage(error));

/** A write with no form around it: a failure shows as a toast. Resolves to whether it worked. */
export function useAction(): (work: Parameters<Write>[0]) => Promise<boolean> {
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
