import { StartForm } from "@/components/mission/StartForm";
import { useOpenMission, useMissionChoices } from "@/hooks/reads";

export default function StartMission() {
  const choices = useMissionChoices();
  const running = useOpenMission();
  return choices && <StartForm choices={choices} isBlocked={Boolean(running)} />;
}
