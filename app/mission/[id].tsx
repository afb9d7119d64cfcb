import { Redirect, router, useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { EarnedFigure, EarningSum, MissionRates } from "@/components/earned/MissionEarning";
import { EditMissionButton } from "@/components/mission/EditMissionButton";
import { MissionFacts } from "@/components/mission/MissionFacts";
import { NoMission } from "@/components/mission/NoMission";
import { WorkTiles } from "@/components/mission/OutcomeTiles";
import { Timeline } from "@/components/mission/Timeline";
import { ShareMissionSheet } from "@/components/reports/Sharing";
import { ReplayPlace, RouteReplay } from "@/components/route/RouteReplay";
import { FoundStopsOffer } from "@/components/stops/FoundStops";
import { Button, RoundButton } from "@/components/ui/Button";
import { CARD } from "@/components/ui/Card";
import { PlusIcon, ShareIcon, TrashIcon } from "@/components/ui/icons";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { formatFullDay } from "@/domain/calendar";
import { goBack } from "@/hooks/navigation";
import { useDeleteMission } from "@/hooks/useDeleteMission";
import { useMissionPage } from "@/hooks/useMissionPage";
import { openSheet } from "@/store/overlays";

export default function MissionDetail() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { summary, whole } = useMissionPage(id);
  const mission = whole?.mission;
  const deleteMission = useDeleteMission();
  if (!summary) return summary === null && <NoMission />;
  if (summary.status !== "completed") return <Redirect href="/mission/active" />;

  const { earning } = summary;
  const actions = mission && (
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
          {whole ? <RouteReplay {...whole} /> : <ReplayPlace mission={summary} />}
          <View className="gap-2 p-4">
            <View className="mb-2">
              <Text variant="heading">{summary.clientName}</Text>
              <Text variant="small" tone="soft">
                {formatFullDay(summary.day) + (summary.enteredLater ? " · entered later" : "")}
              </Text>
            </View>
            <EarnedFigure earning={earning} />
            <MissionRates earning={earning} stopCount={summary.stopCount} />
            <WorkTiles outcome={summary} />
          </View>
        </View>
        {mission && (
          <>
            <FoundStopsOffer mission={mission} />
            <EarningSum earning={earning} />
            <MissionFacts mission={mission} />
            <Button
              icon={PlusIcon}
              label="Add income or expense"
              onPress={() => router.navigate({ pathname: "/transaction", params: { missionId: id } })}
            />
          </>
        )}
      </Timeline>
    </Screen>
  );
}
