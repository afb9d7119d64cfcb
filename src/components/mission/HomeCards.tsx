import { type Dashboard, RECENT_COUNT } from "@/database/queries/stats";
import type { Day } from "@/domain/calendar";
import type { MissionDetail } from "@/domain/records";
import { useMissionChoices } from "@/hooks/reads";
import { useRead } from "@/hooks/records";
import { AwaitedPayRow } from "../money/AwaitedPayRow";
import { DueBills, useDueBills } from "../money/DueBills";
import { LocationBanner } from "../recording/LocationBanner";
import { BackupReminder, useBackupDueSince } from "../settings/BackupReminder";
import { FirstSteps, WaysToFill } from "../setup/FirstSteps";
import { useIsSample } from "../shell/SampleBanner";
import { SectionTitle } from "../ui/Card";
import { Text } from "../ui/Text";
import { ActiveMissionCard } from "./ActiveMissionCard";
import { MissionRow } from "./MissionRow";
import { TodayCard } from "./TodayCard";

function RecentMissions({ recent }: Pick<Dashboard, "recent">) {
  if (recent.length === 0) return null;
  return (
    <>
      <SectionTitle title="Recent missions">
        <Text variant="label" className="pr-3">
          Earned
        </Text>
      </SectionTitle>
      {recent.map((mission) => (
        <MissionRow key={mission.id} mission={mission} />
      ))}
    </>
  );
}

/** It shows no totals, so it reads none: its reads run again after every door. */
export function OnMission({ mission }: { mission: MissionDetail }) {
  const recent = useRead(["recent"], ({ missions }) => missions.history(undefined, RECENT_COUNT));
  return (
    <>
      <ActiveMissionCard mission={mission} />
      <LocationBanner />
      {recent && <RecentMissions recent={recent} />}
    </>
  );
}

export function BetweenMissions({ day }: { day: Day }) {
  const isSample = useIsSample();
  const choices = useMissionChoices();
  const dashboard = useRead(["dashboard", day], ({ stats }) => stats.dashboard(day), { keepPrevious: true });
  const dueBills = useDueBills();
  const backupDueSince = useBackupDueSince();
  // All at once: a row that came late would push the others from under a thumb.
  if (!choices || !dashboard || !dueBills || backupDueSince === undefined) return null;

  const isSetUp = choices.clients.length > 0 && choices.vehicles.length > 0;
  return (
    <>
      {!isSetUp && <FirstSteps choices={choices} />}
      {!isSample && dashboard.recent.length === 0 && <WaysToFill />}
      <TodayCard dashboard={dashboard} />
      {dashboard.awaited.map((awaited) => (
        <AwaitedPayRow key={awaited.clientId} awaited={awaited} />
      ))}
      <DueBills bills={dueBills} />
      {!isSample && backupDueSince !== null && <BackupReminder since={backupDueSince} />}
      <RecentMissions recent={dashboard.recent} />
    </>
  );
}
