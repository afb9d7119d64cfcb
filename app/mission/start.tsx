import { StartForm } from "@/components/mission/StartForm";
import { RealRecordsOnly } from "@/components/shell/RealRecordsOnly";
import { useOpenMission, useMissionChoices } from "@/hooks/reads";

export default function StartMission() {
  const choices = useMissionChoices();
  const running = useOpenMission();
  return (
    <RealRecordsOnly title="Start Mission">
      {choices && <StartForm choices={choices} isBlocked={Boolean(running)} />}
    </RealRecordsOnly>
  );
}
