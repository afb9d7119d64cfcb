import type { ReactNode } from "react";
import { Button } from "../ui/Button";
import { LockIcon } from "../ui/icons";
import { EmptyState } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { exitSample, useIsSample } from "./SampleBanner";

/** Guards a screen that would reach the phone's GPS, vault or files from inside the sample. */
export function RealRecordsOnly({ title, children }: { title: string; children: ReactNode }) {
  if (!useIsSample()) return children;
  return (
    <Screen title={title}>
      <EmptyState
        icon={LockIcon}
        title="Not part of the sample"
        message="This works on your own records only."
      >
        <Button kind="primary" label="Go to my records" onPress={exitSample} />
      </EmptyState>
    </Screen>
  );
}
