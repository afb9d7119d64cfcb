import { View } from "react-native";
import * as z from "zod/mini";
import { fields } from "@/domain/fields";
import { FAILURE_REASONS, type Stop } from "@/domain/records";
import { REASON_LABELS } from "@/domain/stops";
import { useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { closeSheet } from "@/store/overlays";
import { Chip } from "../ui/Choices";
import { FormText } from "../ui/FormFields";
import { FormSheet } from "../ui/Sheet";

const schema = z.object({ note: fields.note, reason: z.nullable(z.enum(FAILURE_REASONS)) });

/** The stop is already saved as failed, so closing this loses nothing. A chip saves at once. */
export function ReasonSheet({ stop }: { stop: Pick<Stop, "id" | "missionId" | "label" | "note"> }) {
  const write = useWrite();
  const { control, status, submitWith } = useEntryForm({
    schema,
    initial: { note: stop.note ?? "", reason: null },
    save: (values) =>
      write(({ activity }) =>
        activity.saveStop({ ...stop, ...values, status: "failed", arrivedAt: Date.now() }),
      ),
    onSaved: closeSheet,
  });
  return (
    <FormSheet title="Why did it fail?" status={status} saveLabel="Save note">
      <FormText control={control} name="note" label="Note (optional)" onSubmitEditing={status.submit} />
      <View className="flex-row flex-wrap gap-2">
        {FAILURE_REASONS.map((reason) => (
          <Chip key={reason} label={REASON_LABELS[reason]} onPress={() => submitWith({ reason })} />
        ))}
      </View>
    </FormSheet>
  );
}
