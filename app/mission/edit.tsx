import { useLocalSearchParams } from "expo-router";
import { EditMissionForm } from "@/components/mission/EditMissionForm";
import { useMission, useMissionChoices } from "@/hooks/reads";
import { useLastPresent } from "@/hooks/useLastPresent";

/** Edits the mission `id`, or adds a past one. */
export default function EditMission() {
  const edited = useLastPresent(useMission(useLocalSearchParams<{ id?: string }>().id ?? ""));
  const choices = useMissionChoices();
  return choices && edited !== undefined && <EditMissionForm edited={edited} choices={choices} />;
}
