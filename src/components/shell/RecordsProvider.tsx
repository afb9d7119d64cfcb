import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import type { Repository } from "@/database/repository";
import { rootCause } from "@/domain/errors";
import { createQueryClient, RepositoryContext, SettingsContext, useRead } from "@/hooks/records";
import { launch } from "@/services/launch";
import { useSample } from "@/store/sample";
import { Trouble } from "./Trouble";

function WithSettings({ children }: { children: ReactNode }) {
  const settings = useRead(["settings"], (repository) => repository.settings.get());
  return settings && <SettingsContext value={settings}>{children}</SettingsContext>;
}

/** Each database has its own cache, so the sample and the real records can never show in each other's place. */
function WithCache({ repository, children }: { repository: Repository; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <RepositoryContext value={repository}>
      <QueryClientProvider client={queryClient}>
        <WithSettings>{children}</WithSettings>
      </QueryClientProvider>
    </RepositoryContext>
  );
}

function explain(error: unknown): string {
  const cause = rootCause(error);
  return /NoModificationAllowed|Access Handle/.test(cause)
    ? "The app is open in another tab. Close that one, then reload this page."
    : `${cause}\nNothing has been changed or deleted.`;
}

export function RecordsProvider({ children }: { children: ReactNode }) {
  const sample = useSample((state) => state.repository);
  const [opened, setOpened] = useState<{ repository?: Repository; failure?: string }>({});
  const isOpening = !opened.repository && !opened.failure;

  useEffect(() => {
    if (!isOpening) return;
    launch().then(
      (repository) => setOpened({ repository }),
      (error: unknown) => setOpened({ failure: explain(error) }),
    );
  }, [isOpening]);

  if (opened.failure) {
    return (
      <Trouble title="Your records can't be opened" message={opened.failure} onRetry={() => setOpened({})} />
    );
  }
  return (
    opened.repository && (
      <WithCache key={sample ? "sample" : "real"} repository={sample ?? opened.repository}>
        {children}
      </WithCache>
    )
  );
}
