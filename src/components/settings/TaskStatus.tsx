import { View } from "react-native";
import type { Task } from "@/hooks/useTask";
import { Banner } from "../ui/Notice";

export function TaskStatus({ task, label }: { task: Pick<Task, "share" | "failure">; label: string }) {
  if (task.failure) return <Banner tone="danger" message={task.failure} />;
  if (task.share === undefined) return null;
  const percent = Math.round(task.share * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-line"
    >
      <View className="h-2 bg-gain" style={{ width: `${percent}%` }} />
    </View>
  );
}
