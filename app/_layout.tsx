import "@/theme/global.css";
import { type ErrorBoundaryProps, Stack } from "expo-router";
import { useEffect } from "react";
import { Appearance } from "@/components/shell/Appearance";
import { Overlays } from "@/components/shell/Overlays";
import { RecordsProvider } from "@/components/shell/RecordsProvider";
import { SampleBanner } from "@/components/shell/SampleBanner";
import { ScreenTrouble, Trouble } from "@/components/shell/Trouble";
import { ScreenNotice } from "@/components/ui/Screen";
import { readLocale } from "@/device/locale";
import { causeOf } from "@/domain/errors";
import { regionOf } from "@/domain/locale";
import { setRegion } from "@/domain/region";
import { useRecording } from "@/hooks/useRecording";
import { guardVault } from "@/services/vault/guard";

setRegion(regionOf(readLocale()));

const NOTICE = <SampleBanner />;

export const unstable_settings = { anchor: "(tabs)" };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return (
    <Appearance>
      <Trouble title="The app ran into a problem" message={causeOf(error)} onRetry={retry} />
    </Appearance>
  );
}

function BehindTheScreens() {
  useRecording();

  return null;
}

export default function RootLayout() {
  useEffect(() => guardVault(), []);
  return (
    <Appearance>
      <RecordsProvider>
        <BehindTheScreens />
        <Overlays>
          <ScreenNotice value={NOTICE}>
            <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={ScreenTrouble} />
          </ScreenNotice>
        </Overlays>
      </RecordsProvider>
    </Appearance>
  );
}
