import * as z from "zod/mini";
import { formatFullDay } from "@/domain/calendar";
import { fields } from "@/domain/fields";
import { timesText } from "@/domain/missionTexts";
import type { Places } from "@/domain/places";
import type { MissionSummary } from "@/domain/records";
import { useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { closeSheet } from "@/store/overlays";
import { FormText } from "../ui/FormFields";
import { FormSheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

const schema = z.object({
  startLabel: fields.placeLabel,
  endLabel: fields.placeLabel,
  purpose: fields.purpose,
});

export function PlacesSheet({ mission }: { mission: MissionSummary & Places }) {
  const write = useWrite();
  const { control, status } = useEntryForm({
    schema,
    initial: {
      startLabel: mission.startLabel ?? "",
      endLabel: mission.endLabel ?? "",
      purpose: mission.purpose ?? "",
    },
    save: (words) => write(({ reports }) => reports.describeMission(mission.id, words)),
    onSaved: closeSheet,
  });
  return (
    <FormSheet title="Places and purpose" status={status}>
      <Text variant="small" tone="soft">
        {`${mission.clientName}, ${formatFullDay(mission.day)}, ${timesText(mission)}. Other missions that begin or end at the same spot take its name.`}
      </Text>
      <FormText control={control} name="startLabel" label="From" placeholder={mission.startPlace} />
      <FormText control={control} name="endLabel" label="To" placeholder={mission.endPlace} />
      <FormText control={control} name="purpose" label="Purpose" placeholder={mission.clientName} />
    </FormSheet>
  );
}
