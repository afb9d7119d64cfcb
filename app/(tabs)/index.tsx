import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { ActiveMissionCard } from "@/components/mission/ActiveMissionCard";
import { MissionRow } from "@/components/mission/MissionRow";
import { EndMissionButton, QuickActions, withFeedback } from "@/components/mission/QuickActions";
import { TodayCard } from "@/components/mission/TodayCard";
import { AwaitedPayRow } from "@/components/money/AwaitedPayRow";
import { DueBills } from "@/components/money/DueBills";
import { LocationBanner } from "@/components/recording/LocationBanner";
import { BackupReminder } from "@/components/settings/BackupReminder";
import { FirstSteps, WaysToFill } from "@/components/setup/FirstSteps";
import { useIsSample } from "@/components/shell/SampleBanner";
import { TabScreen } from "@/components/shell/TabScreen";
import { Button } from "@/components/ui/Button";
import { SectionTitle } from "@/components/ui/Card";
import { PlayIcon } from "@/components/ui/icons";
import { Scroll } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { formatDay } from "@/domain/calendar";
import { useOpenMission, useMissionChoices } from "@/hooks/reads";
import { useRead } from "@/hooks/records";
import { useToday } from "@/hooks/useNow";

export default memo(function Dashboard() {
  const day = useToday();
  const isSample = useIsSample();
  const mission = useOpenMission();
  const choices = useMissionChoices();
  const dashboard = useRead(["dashboard", day], ({ stats }) => stats.dashboard(day), { keepPrevious: true });
  if (mission === undefined || !choices || !dashboard) return null;

  const isSetUp = choices.clients.length > 0 && choices.vehicles.length > 0;
  const footer = (
    <>
      <QuickActions mission={mission} last="vault" />
      <View className="flex-row gap-2">
        <Button
          kind="primary"
          large
          grow
          icon={mission ? undefined : PlayIcon}
          label="Start Mission"
          disabled={mission !== null}
          onPress={withFeedback(() => router.navigate("/mission/start"))}
        />
        {mission && <EndMissionButton />}
      </View>
    </>
  );
  return (
    <TabScreen title="Today" subtitle={formatDay(day, "EEEE, MMMM d")} footer={footer}>
      <Scroll>
        {mission && <ActiveMissionCard mission={mission} />}
        {mission && <LocationBanner />}
        {!mission && !isSetUp && <FirstSteps choices={choices} />}
        {!mission && !isSample && dashboard.recent.length === 0 && <WaysToFill />}
        {!mission && <TodayCard dashboard={dashboard} />}
        {!mission &&
          dashboard.awaited.map((awaited) => <AwaitedPayRow key={awaited.clientId} awaited={awaited} />)}
        {!mission && <DueBills />}
        {!mission && !isSample && <BackupReminder />}
        {dashboard.recent.length > 0 && (
          <SectionTitle title="Recent missions">
            <Text variant="label" className="pr-3">
              Earned
            </Text>
          </SectionTitle>
        )}
        {dashboard.recent.map((recent) => (
          <MissionRow key={recent.id} mission={recent} />
        ))}
      </Scroll>
    </TabScreen>
  );
});
