import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { BetweenMissions, OnMission } from "@/components/mission/HomeCards";
import { EndMissionButton, QuickActions, withFeedback } from "@/components/mission/QuickActions";
import { TabScreen } from "@/components/shell/TabScreen";
import { Button } from "@/components/ui/Button";
import { PlayIcon } from "@/components/ui/icons";
import { Scroll } from "@/components/ui/Screen";
import { formatDay } from "@/domain/calendar";
import { useOpenMission } from "@/hooks/reads";
import { useToday } from "@/hooks/useNow";

export default memo(function Dashboard() {
  const day = useToday();
  const mission = useOpenMission();
  if (mission === undefined) return null;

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
      <Scroll>{mission ? <OnMission mission={mission} /> : <BetweenMissions day={day} />}</Scroll>
    </TabScreen>
  );
});
