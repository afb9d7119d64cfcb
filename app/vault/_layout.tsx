import { Stack } from "expo-router";
import { useEffect } from "react";
import { RealRecordsOnly } from "@/components/shell/RealRecordsOnly";
import { hideFromCapture } from "@/device/screenPrivacy";

export default function VaultLayout() {
  useEffect(() => hideFromCapture(), []);
  return (
    <RealRecordsOnly title="Vault">
      <Stack screenOptions={{ headerShown: false }} />
    </RealRecordsOnly>
  );
}
