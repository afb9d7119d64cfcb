import * as z from "zod/mini";
import { fields } from "@/domain/fields";
import { type Stop, STOP_STATUSES } from "@/domain/records";
import { defaultStopLabel } from "@/domain/timeline";

import { useAction, useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useRecordId } from "@/hooks/useRecordId";
import { currentPosition } from "@/services/recording/position";
import { closeSheet } from "@/store/overlays";
import { DeleteButton } from "../shell/DeleteButton";
import { FormChoice, FormText } from "../ui/FormFields";
import { FormSheet } from "../ui/Sheet";
import { useOfferToResume } from "./useOfferToResume";

export const STOP_LABELS = { pending: "Pending", done: "Done", failed: "Failed" };
const STATUS_OPTIONS = STOP_STATUSES.map((value) => ({ value, label: STOP_LABELS[value] }));

const schema = z.object({ label: fields.stopLabel, note: fields.note, status: z.enum(STOP_STATUSES) });

export function StopSheet({
  missionId,
  stop,
  nextSeq = 1,
}: {
  missionId: string;
  stop?: Stop;
  nextSeq?: number;
}) {
  const write = useWrite();
  const act = useAction();
  const offerToResume = useOfferToResume();
  const id = useRecordId(stop);

  // The stop is saved first: a position can take seconds, or never come.
  async function locate() {
    const position = await currentPosition();
    if (position) await act(({ activity }) => activity.locateStop(id, position));
  }

  const { control, status } = useEntryForm({
    schema,
    initial: {
      label: stop?.label ?? defaultStopLabel(nextSeq),
      note: stop?.note ?? "",
      status: stop?.status ?? "pending",
    },
    save: (values) =>
      write(({ activity }) => activity.saveStop({ ...values, id, missionId, arrivedAt: Date.now() })),
    onSaved() {
      closeSheet();
      if (stop) return;
      void locate();
      offerToResume(missionId);
    },
  });
  const actions = stop && <DeleteButton noun="stop" remove={({ activity }) => activity.removeStop(id)} />;
  return (
    <FormSheet
      title={stop ? "Edit stop" : "Add stop"}
      status={status}
      saveLabel="Save stop"
      actions={actions}
    >
      <FormText
        control={control}
        name="label"
        label="Label"
        selectTextOnFocus
        onSubmitEditing={status.submit}
      />
      <FormText control={control} name="note" label="Note (optional)" />
      <FormChoice control={control} name="status" label="Status" options={STATUS_OPTIONS} segmented />
    </FormSheet>
  );
}
