import { useQueryClient } from "@tanstack/react-query";
import { type ErrorBoundaryProps } from "expo-router";
import { View } from "react-native";
import { rootCause } from "@/domain/errors";
import { goHome } from "@/hooks/navigation";
import { Button } from "../ui/Button";
import { TriangleAlertIcon } from "../ui/icons";
import { EmptyState } from "../ui/Notice";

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

/** Stands in for one screen that threw. Recording lives above the screens, so it goes on. */
export function ScreenTrouble({ error, retry }: ErrorBoundaryProps) {
  const queryClient = useQueryClient();
  async function tryAgain() {
    await queryClient.resetQueries({ predicate: (query) => query.state.status === "error" });
    await retry();
  }
  return (
    <Trouble
      title="This screen ran into a problem"
      message={`${rootCause(error)}\nYour records are safe, and a running mission goes on.`}
      onRetry={tryAgain}
      onLeave={() => (goHome(), void tryAgain())}
    />
  );
}
