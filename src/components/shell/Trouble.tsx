import { useQueryClient } from "@tanstack/react-query";
import { type ErrorBoundaryProps, router } from "expo-router";
import { NavigationContext } from "expo-router/react-navigation";
import { useCallback, useContext, useEffect } from "react";
import { View } from "react-native";
import { causeOf, isDamage } from "@/domain/errors";
import { goHome } from "@/hooks/navigation";
import { useOpenMission } from "@/hooks/reads";
import { useRefresh } from "@/hooks/useRefresh";
import { Button } from "../ui/Button";
import { TriangleAlertIcon } from "../ui/icons";
import { EmptyState } from "../ui/Notice";
import { Rescue } from "./Rescue";

interface TroubleProps {
  title: string;
  message: string;
  onRetry(): void;
  onLeave?(): void;
}

export function Trouble({ title, message, onRetry, onLeave }: TroubleProps) {
  return (
    <View className="flex-1 justify-center bg-canvas p-4">
      <EmptyState icon={TriangleAlertIcon} title={title} message={message}>
        <Button kind="primary" label="Try again" onPress={onRetry} />
        {onLeave && <Button label="Back to Home" onPress={onLeave} />}
      </EmptyState>
    </View>
  );
}

/** A damaged page can take Home away, and with it the way to End. */
function RunningMissionButton() {
  if (!useOpenMission()) return null;
  return <Button label="End Mission" onPress={() => router.navigate("/mission/end")} />;
}

/** Stands in for one screen that threw. Recording lives above the screens, so it goes on. */
export function ScreenTrouble({ error, retry }: ErrorBoundaryProps) {
  const queryClient = useQueryClient();
  const refresh = useRefresh();
  const navigation = useContext(NavigationContext);
  const tryAgain = useCallback(async () => {
    await queryClient.resetQueries({ predicate: (query) => query.state.status === "error" });
    await retry();
  }, [queryClient, retry]);
  // What was wrong may have been mended on another screen.
  useEffect(() => navigation?.addListener("focus", () => void tryAgain()), [navigation, tryAgain]);
  const leave = () => (goHome(), void tryAgain());

  if (isDamage(error)) {
    return (
      <Rescue
        title="Some records can't be read"
        failure={error}
        onRetry={() => void refresh().then(tryAgain)}
      >
        <RunningMissionButton />
        <Button label="Back to Home" onPress={leave} />
      </Rescue>
    );
  }
  return (
    <Trouble
      title="This screen ran into a problem"
      message={`${causeOf(error)}\nYour records are safe, and a running mission goes on.`}
      onRetry={tryAgain}
      onLeave={leave}
    />
  );
}
