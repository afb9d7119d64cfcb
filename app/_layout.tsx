import "@/theme/global.css";
import { type ErrorBoundaryProps, Stack } from "expo-router";
import { useEffect } from "react";
import { Appearance } from "@/components/shell/Appearance";
import { Overlays } from "@/components/shell/Overlays";
import { RecordsProvider } from "@/components/shell/RecordsProvider";
import { ScreenTrouble, Trouble } from "@/components/shell/Trouble";
import { rootCause } from "@/domain/errors";
import { useCatchUp } from "@/hooks/quietTime";
import { useRecording } from "@/hooks/useRecording";
import { guardVault } from "@/services/vault/guard";

export const unstable_settings = { anchor: "(tabs)" };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return (
    <Appearance>
      <Trouble title="The app ran into a problem" message={rootCause(error)} onRetry={retry} />
    </Appearance>
  );
}

function BehindTheScreens() {
  useRecording();
  useCatchUp();
  return null;
}

export default function RootLayout() {
  useEffect(() => guardVault(), []);
  return (
    <Appearance>
      <RecordsProvider>
        <BehindTheScreens />
        <Overlays>
          <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={ScreenTrouble} />
        </Overlays>
      </RecordsProvider>
    </Appearance>
  );
}
