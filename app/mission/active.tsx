import { router } from "expo-router";
import { View } from "react-native";
import { EditMissionButton } from "@/components/mission/EditMissionButton";
import { LiveTiles, Stopwatch } from "@/components/mission/LiveFigures";
import { NoMission } from "@/components/mission/NoMission";
import { EndMissionButton, QuickActions, withFeedback } from "@/components/mission/QuickActions";
import { Timeline } from "@/components/mission/Timeline";
import { LocationBanner } from "@/components/recording/LocationBanner";
import { RecordingStatus } from "@/components/recording/RecordingStatus";
import { LiveRoute } from "@/components/route/LiveRoute";
import { StopButtons } from "@/components/stops/StopButtons";
import { Button, RoundButton } from "@/components/ui/Button";
import { KeyRoundIcon, PauseIcon, PlayIcon } from "@/components/ui/icons";
import { Screen } from "@/components/ui/Screen";
import { useOpenMission } from "@/hooks/reads";
import { useAction } from "@/hooks/records";

export default function ActiveMission() {
  const mission = useOpenMission();
  const act = useAction();
  if (!mission) return mission === null && <NoMission />;

  const isPaused = mission.status === "paused";
  const togglePause = () =>
    act(({ missions }) => missions[isPaused ? "resume" : "pause"](mission.id, Date.now()));
  const footer = (
    <>
      <StopButtons mission={mission} />
      <QuickActions mission={mission} last="note" />
      <View className="flex-row gap-2">
        <Button
          kind={isPaused ? "primary" : "secondary"}
          large
          grow
          icon={isPaused ? PlayIcon : PauseIcon}
          label={isPaused ? "Resume" : "Pause"}
          onPress={withFeedback(togglePause)}
        />
        <EndMissionButton />
      </View>
    </>
  );
  const actions = (
    <>
      <EditMissionButton id={mission.id} />
      <RoundButton label="Open vault" icon={KeyRoundIcon} onPress={() => router.navigate("/vault")} />
    </>
  );
  return (
    <Screen
      title="Active Mission"
      subtitle={`${mission.clientName} · ${mission.vehicleName}`}
      actions={actions}
      footer={footer}
    >
      <Timeline mission={mission}>
        <View className="items-center">
          <Stopwatch mission={mission} />
          <RecordingStatus isPaused={isPaused} />
        </View>
        <LocationBanner />
        <LiveTiles mission={mission} />
        <LiveRoute mission={mission} />
      </Timeline>
    </Screen>
  );
}
