import { QueryClientProvider } from "@tanstack/react-query";
import { Component, type ReactNode, useEffect, useState } from "react";
import type { Repository } from "@/database/repository";
import { isDamage } from "@/domain/errors";
import { createQueryClient, RepositoryContext, SettingsContext, useRead } from "@/hooks/records";
import { launch } from "@/services/launch";
import { useSample } from "@/store/sample";
import { ClosedRecords } from "./ClosedRecords";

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

/** Catches damage that is met outside any screen, as in the settings or the running mission. */
class DamageBoundary extends Component<{ onDamage(error: unknown): void; children: ReactNode }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(error: unknown) {
    if (!isDamage(error)) throw error;
    return { hasFailed: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onDamage(error);
  }

  render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}

export function RecordsProvider({ children }: { children: ReactNode }) {
  const sample = useSample((state) => state.repository);
  const [opened, setOpened] = useState<{ repository?: Repository; failure?: unknown }>({});
  const isOpening = !opened.repository && !opened.failure;

  useEffect(() => {
    if (!isOpening) return;
    launch().then(
      (repository) => setOpened({ repository }),
      (failure: unknown) => setOpened({ failure }),
    );
  }, [isOpening]);

  if (opened.failure) return <ClosedRecords failure={opened.failure} onRetry={() => setOpened({})} />;
  return (
    opened.repository && (
      <DamageBoundary onDamage={(failure) => setOpened({ failure })}>
        <WithCache key={sample ? "sample" : "real"} repository={sample ?? opened.repository}>
          {children}
        </WithCache>
      </DamageBoundary>
    )
  );
}
