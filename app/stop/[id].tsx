import { useIsFocused, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { StopSheet } from "@/components/mission/StopSheet";
import { NotesSwitch, ShareButtons } from "@/components/reports/Sharing";
import { StopMap } from "@/components/reports/StopMap";
import { Button, RoundButton } from "@/components/ui/Button";
import { Card, Fact } from "@/components/ui/Card";
import { PencilIcon, RouteIcon } from "@/components/ui/icons";
import { Screen, Scroll } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { stopFacts } from "@/domain/report/proof";
import { goBack, openMission } from "@/hooks/navigation";
import { useMission } from "@/hooks/reads";
import { useRepository } from "@/hooks/records";
import { shareStop } from "@/services/reports";
import { openSheet } from "@/store/overlays";

export default function StopPage() {
  const { id, missionId = "" } = useLocalSearchParams<{ id: string; missionId?: string }>();
  const repository = useRepository();
  const mission = useMission(missionId);
  const [hasNotes, setHasNotes] = useState(false);
  const stop = mission?.stops.find((each) => each.id === id);
  // Deleted here, or from its mission on top of this page.
  const isGone = useIsFocused() && mission !== undefined && !stop;
  useEffect(() => void (isGone && goBack()), [isGone]);
  if (!mission || !stop) return null;

  return (
    <Screen
      title={`Stop ${stop.seq}`}
      actions={
        <RoundButton
          label="Edit stop"
          icon={PencilIcon}
          onPress={() => openSheet(<StopSheet missionId={missionId} stop={stop} />)}
        />
      }
      footer={
        <ShareButtons offers={[{ label: "Share PDF", share: () => shareStop(repository, stop, hasNotes) }]} />
      }
    >
      <Scroll>
        <Card>
          <Text variant="heading">{stop.label}</Text>
          {stopFacts(mission, stop).map(([label, value]) => (
            <Fact key={label} label={label} value={value} />
          ))}
          {stop.note !== null && <Text variant="small">{stop.note}</Text>}
        </Card>
        <StopMap mission={mission} stop={stop} />
        {stop.note !== null && <NotesSwitch value={hasNotes} onChange={setHasNotes} />}
        <Button icon={RouteIcon} label="Open the mission" onPress={() => openMission(missionId)} />
      </Scroll>
    </Screen>
  );
}
