import { useState } from "react";
import { View } from "react-native";
import type { MissionDetail } from "@/domain/records";
import type { ReportScope } from "@/domain/report/report";
import { stopPlace } from "@/domain/stops";
import { useRepository } from "@/hooks/records";
import { useTask } from "@/hooks/useTask";
import { REPORT_FILES, shareMission } from "@/services/reports";
import { TaskStatus } from "../settings/TaskStatus";
import { Button } from "../ui/Button";
import { NotebookPenIcon, ShareIcon } from "../ui/icons";
import { SwitchRow } from "../ui/Row";
import { Sheet } from "../ui/Sheet";

interface Offer {
  label: string;
  share(onProgress: (share: number) => void): Promise<void>;
}

/** The first is the main one, and the others share a row above it. */
export function ShareButtons({ offers: [main, ...others] }: { offers: [Offer, ...Offer[]] }) {
  const task = useTask("The file couldn't be made");
  const buttonFor = ({ label, share }: Offer) => ({
    label,
    disabled: task.isBusy,
    onPress: () => void task.run(share),
  });
  return (
    <View className="gap-2">
      <TaskStatus task={task} label="Making the file" />
      {others.length > 0 && (
        <View className="flex-row gap-2">
          {others.map((offer) => (
            <Button key={offer.label} grow {...buttonFor(offer)} />
          ))}
        </View>
      )}
      <Button kind="primary" large icon={ShareIcon} {...buttonFor(main)} />
    </View>
  );
}

export function NotesSwitch(props: { value: boolean; onChange(value: boolean): void }) {
  return (
    <SwitchRow
      title="Include notes"
      detail={props.value ? "Whoever gets the file can read them" : "Your notes stay out of the file"}
      icon={NotebookPenIcon}
      tone="violet"
      {...props}
    />
  );
}

export function ShareReport({ scope, hasMissions }: { scope: ReportScope; hasMissions: boolean }) {
  const repository = useRepository();
  const offer = (label: string, file: keyof typeof REPORT_FILES): Offer => ({
    label,
    share: (onProgress) => REPORT_FILES[file](repository, scope, onProgress),
  });
  const log = hasMissions ? [offer("Mileage CSV", "csv")] : [];
  return <ShareButtons offers={[offer("Share PDF", "pdf"), offer("Workbook", "workbook"), ...log]} />;
}

export function ShareMissionSheet({ mission }: { mission: MissionDetail }) {
  const repository = useRepository();
  const [hasNotes, setHasNotes] = useState(false);
  const offer = (label: string, as: "pdf" | "gpx"): Offer => ({
    label,
    share: () => shareMission(repository, mission.id, { as, hasNotes }),
  });
  const isOnMap = mission.routePreview !== null || mission.stops.some(stopPlace);
  return (
    <Sheet title="Share this mission">
      <NotesSwitch value={hasNotes} onChange={setHasNotes} />
      <ShareButtons
        offers={[offer("Share PDF", "pdf"), ...(isOnMap ? [offer("Route as GPX", "gpx")] : [])]}
      />
    </Sheet>
  );
}
