import { Redirect, router, useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { EarnedFigure, EarningSum, MissionRates } from "@/components/earned/MissionEarning";
import { EditMissionButton } from "@/components/mission/EditMissionButton";
import { MissionFacts } from "@/components/mission/MissionFacts";
import { NoMission } from "@/components/mission/NoMission";
import { WorkTiles } from "@/components/mission/OutcomeTiles";
import { Timeline } from "@/components/mission/Timeline";
import { ShareMissionSheet } from "@/components/reports/Sharing";
import { RouteReplay } from "@/components/route/RouteReplay";
import { FoundStopsOffer } from "@/components/stops/FoundStops";
import { Button, RoundButton } from "@/components/ui/Button";
import { CARD } from "@/components/ui/Card";
import { PlusIcon, ShareIcon, TrashIcon } from "@/components/ui/icons";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { formatFullDay } from "@/domain/calendar";
import { goBack } from "@/hooks/navigation";
import { useRead } from "@/hooks/records";
import { useDeleteMission } from "@/hooks/useDeleteMission";
import { useLastPresent } from "@/hooks/useLastPresent";
import { openSheet } from "@/store/overlays";

export default function MissionDetail() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const mission = useLastPresent(useRead(["missionInFull", id], ({ missions }) => missions.inFull(id)));
  const deleteMission = useDeleteMission();
  if (!mission) return mission === null && <NoMission />;
  if (mission.status !== "completed") return <Redirect href="/mission/active" />;

  const { earning } = mission;
  const actions = (
    <>
      <RoundButton
        label="Share mission"
        icon={ShareIcon}
        onPress={() => openSheet(<ShareMissionSheet mission={mission} />)}
      />
      <EditMissionButton id={id} />
      <RoundButton
        label="Delete mission"
        icon={TrashIcon}
        onPress={async () => (await deleteMission(mission)) && goBack()}
      />
    </>
  );
  return (
    <Screen title="Mission" actions={actions}>
      <Timeline mission={mission}>
        <View className={`${CARD} overflow-hidden`}>
          <RouteReplay mission={mission} />
          <View className="gap-2 p-4">
            <View className="mb-2">
              <Text variant="heading">{mission.clientName}</Text>
              <Text variant="small" tone="soft">
                {formatFullDay(mission.day) + (mission.enteredLater ? " · entered later" : "")}
              </Text>
            </View>
            <EarnedFigure earning={earning} />
            <MissionRates earning={earning} stopCount={mission.stopCount} />
            <WorkTiles outcome={mission} />
          </View>
        </View>
        <FoundStopsOffer mission={mission} />
        <EarningSum earning={earning} />
        <MissionFacts mission={mission} />
        <Button
          icon={PlusIcon}
          label="Add income or expense"
          onPress={() => router.navigate({ pathname: "/transaction", params: { missionId: id } })}
        />
      </Timeline>
    </Screen>
  );
}
