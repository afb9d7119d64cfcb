import { goHome } from "@/hooks/navigation";
import { Button } from "../ui/Button";
import { RouteIcon } from "../ui/icons";
import { EmptyState } from "../ui/Notice";
import { Screen } from "../ui/Screen";

export function NoMission() {
  return (
    <Screen title="Mission">
      <EmptyState icon={RouteIcon} title="No mission here" message="It has ended or was deleted.">
        <Button kind="primary" label="Back to Home" onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}
