import { useState } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod/mini";
import { fields } from "@/domain/fields";
import { STOP_LABELS } from "@/domain/missionTexts";
import { FAILURE_REASONS, type Stop, STOP_STATUSES } from "@/domain/records";
import { REASON_LABELS, stopPlace } from "@/domain/stops";
import { defaultStopLabel } from "@/domain/timeline";
import { useOpenMission } from "@/hooks/reads";
import { useAction, useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useRecordId } from "@/hooks/useRecordId";
import { closeSheet } from "@/store/overlays";
import { DeleteButton } from "../shell/DeleteButton";
import { usePinStop } from "../stops/useMarkStop";
import { Button } from "../ui/Button";
import { FormChoice, FormText } from "../ui/FormFields";
import { FormSheet } from "../ui/Sheet";
import { useOfferToResume } from "./useOfferToResume";

const STATUS_OPTIONS = STOP_STATUSES.map((value) => ({ value, label: STOP_LABELS[value] }));
const REASON_OPTIONS = FAILURE_REASONS.map((value) => ({ value, label: REASON_LABELS[value] }));

const schema = z.object({
  label: fields.stopLabel,
  note: fields.note,
  status: z.enum(STOP_STATUSES),
  reason: z.enum([...FAILURE_REASONS, ""]),
});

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
  const pin = usePinStop();
  const [isPinned, setPinned] = useState(Boolean(stop && stopPlace(stop)));
  const isRunning = useOpenMission()?.id === missionId;
  const offerToResume = useOfferToResume();
  const id = useRecordId(stop);

  const { control, status } = useEntryForm({
    schema,
    initial: {
      label: stop?.label ?? defaultStopLabel(nextSeq),
      note: stop?.note ?? "",
      status: stop?.status ?? "pending",
      reason: stop?.reason ?? "",
    },
    save: (values) =>
      write(({ activity }) =>
        activity.saveStop({ ...values, reason: values.reason || null, id, missionId, arrivedAt: Date.now() }),
      ),
    onSaved(saved) {
      closeSheet();
      if (isRunning && stop?.status === "pending" && saved.status !== "pending") pin(id, "locateMarking");
      if (stop) return;
      pin(id, "locateStop");
      offerToResume(missionId);
    },
  });
  const isFailed = useWatch({ control, name: "status" }) === "failed";
  const clearPin = async () => setPinned(!(await act(({ activity }) => activity.clearPin(id))));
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
      {isFailed && (
        <FormChoice control={control} name="reason" label="Reason (optional)" options={REASON_OPTIONS} />
      )}
      {isPinned && <Button kind="link" label="Clear its pin on the map" onPress={clearPin} />}
    </FormSheet>
  );
}

export function AddStopSheet() {
  const mission = useOpenMission();
  return mission && <StopSheet missionId={mission.id} nextSeq={(mission.stops.at(-1)?.seq ?? 0) + 1} />;
}
