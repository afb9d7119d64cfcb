import { EndForm } from "@/components/mission/EndForm";
import { NoMission } from "@/components/mission/NoMission";
import { useOpenMission, useSourceChoices } from "@/hooks/reads";
import { useLastPresent } from "@/hooks/useLastPresent";

export default function EndMission() {
  const mission = useLastPresent(useOpenMission());
  // A corrected client has other sources, and the form must keep its text while they are read.
  const sources = useLastPresent(useSourceChoices(mission?.clientId));
  if (mission === null) return <NoMission />;
  return mission && sources && <EndForm mission={mission} sources={sources} />;
}
