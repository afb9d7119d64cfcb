import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { causeOf, isDamage } from "@/domain/errors";
import { showFailure } from "@/hooks/records";
import { startAfresh } from "@/services/wipe";
import { confirm } from "@/store/overlays";
import { ExportCard } from "../settings/ExportCard";
import { ImportCard } from "../settings/ImportCard";
import { Button } from "../ui/Button";
import { KeyRoundIcon, TriangleAlertIcon } from "../ui/icons";
import { EmptyState } from "../ui/Notice";
import { Scroll } from "../ui/Screen";

interface RescueProps {
  title: string;
  failure: unknown;
  /** Also called once other records have taken these ones' place. */
  onRetry(): void;
  /** More ways out. */
  children?: ReactNode;
}

/** Every way on from records that can't be read. It needs nothing from them. */
export function Rescue({ title, failure, onRetry, children }: RescueProps) {
  const { top, bottom } = useSafeAreaInsets();
  const cause = isDamage(failure)
    ? "Their file is damaged. Export what can be read, then import that file or an earlier backup."
    : causeOf(failure);

  async function askAndStartAfresh() {
    const isSure = await confirm({
      title: "Start with no records?",
      message:
        "Missions and money start empty, and the app won't show or export the present ones again, so export first. Their file is kept on this phone until you wipe all data. The vault stays as it is.",
      label: "Start with no records",
      isDestructive: true,
    });
    if (isSure) await startAfresh().then(onRetry, showFailure);
  }

  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: top, paddingBottom: bottom }}>
      <Scroll>
        <EmptyState icon={TriangleAlertIcon} title={title} message={`${cause}\nNothing has been deleted.`}>
          <Button icon={KeyRoundIcon} label="Open the vault" onPress={() => router.navigate("/vault")} />
          {children}
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
        <ExportCard />
        <ImportCard onReplaced={onRetry} />
        <Button kind="danger" label="Start afresh" onPress={askAndStartAfresh} />
      </Scroll>
    </View>
  );
}
