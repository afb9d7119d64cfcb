import { EndForm } from "@/components/mission/EndForm";
import { NoMission } from "@/components/mission/NoMission";
import type { MissionDetail } from "@/domain/records";
import { useOpenMission, useRoute, useSourceChoices } from "@/hooks/reads";
import { useLastPresent } from "@/hooks/useLastPresent";

function Ending({ mission }: { mission: MissionDetail }) {
  // A corrected client has other sources, and the form must keep its text while they are read.
  const sources = useLastPresent(useSourceChoices(mission.clientId));
  const route = useRoute(mission.id);
  return sources && route && <EndForm mission={mission} route={route} sources={sources} />;
}

export default function EndMission() {
  const mission = useLastPresent(useOpenMission());
  return mission === null ? <NoMission /> : mission && <Ending mission={mission} />;
}
