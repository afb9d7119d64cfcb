import { router } from "expo-router";
import { type Period, periodRange } from "@/domain/stats/period";
import { RoundButton } from "../ui/Button";
import { FileTextIcon } from "../ui/icons";

export function ReportsButton({ period }: { period: Period }) {
  const open = () => router.navigate({ pathname: "/reports", params: { ...periodRange(period) } });
  return <RoundButton label="Reports" icon={FileTextIcon} onPress={open} />;
}
