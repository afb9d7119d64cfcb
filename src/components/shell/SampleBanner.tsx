import { View } from "react-native";
import { goHome } from "@/hooks/navigation";
import { leaveSample } from "@/services/sample";
import { useSample } from "@/store/sample";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

export const useIsSample = (): boolean => useSample((state) => state.repository !== null);

export function exitSample(): void {
  goHome();
  void leaveSample();
}

export function SampleBanner() {
  if (!useIsSample()) return null;
  return (
    <View className="flex-row items-center border-b border-divider bg-raised pl-4 pr-1">
      <Text variant="smallStrong" tone="warning" className="flex-1" maxFontSizeMultiplier={1.2}>
        Sample data. Nothing is kept.
      </Text>
      <Button kind="link" label="Exit sample" onPress={exitSample} />
    </View>
  );
}
