import { useLocalSearchParams } from "expo-router";
import { FinishedMissionForm } from "@/components/mission/FinishedMissionForm";
import { useMission, useMissionChoices } from "@/hooks/reads";

/** Edits the mission `id`, or adds a past one. */
export default function EditMission() {
  const edited = useMission(useLocalSearchParams<{ id?: string }>().id ?? "");
  const choices = useMissionChoices();
  return choices && edited !== undefined && <FinishedMissionForm edited={edited} choices={choices} />;
}
