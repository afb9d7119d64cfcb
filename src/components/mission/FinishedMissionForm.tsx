import { useState } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod/mini";
import { HOUR_MS, utcOffsetAt } from "@/domain/calendar";
import { doubtAboutDuration, doubtAboutOverlap, doubtAboutReadings } from "@/domain/doubts";
import { RuleError } from "@/domain/errors";
import { choice, fields } from "@/domain/fields";
import { checkReadings, workedMs } from "@/domain/mission";
import { editableNumber } from "@/domain/numberFormat";
import type { Client, MissionDetail, Vehicle, MissionChoices } from "@/domain/records";
import { goBack } from "@/hooks/navigation";
import { useRepository, useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useRecordId } from "@/hooks/useRecordId";
import { FormInstant, FormText } from "../ui/FormFields";
import { FormScreen } from "../ui/FormScreen";
import { confirmDoubt } from "./confirmDoubt";
import { PartyField } from "./PartyField";

const schema = z.object({
  clientId: choice("a client"),
  vehicleId: choice("a vehicle"),
  startAt: z.number(),
  endAt: z.number(),
  startOdometer: fields.odometer,
  endOdometer: fields.optionalOdometer,
  startLabel: fields.placeLabel,
  endLabel: fields.placeLabel,
  notes: fields.note,
});

const editable = (reading: number | null | undefined) =>
  typeof reading === "number" ? editableNumber(reading) : "";

/** A deleted client or an archived vehicle stays on offer for the mission that has it. */
function including<Choice extends { id: string }>(
  choices: readonly Choice[],
  own: Choice | null,
): readonly Choice[] {
  return own && !choices.some(({ id }) => id === own.id) ? [own, ...choices] : choices;
}

/** Corrects a finished mission or, given none, adds one that was never recorded. */
export function FinishedMissionForm({
  edited,
  choices,
}: {
  edited: MissionDetail | null;
  choices: MissionChoices;
}) {
  const repository = useRepository();
  const write = useWrite();
  const id = useRecordId(edited);
  const [lastFullHour] = useState(() => Math.floor(Date.now() / HOUR_MS) * HOUR_MS);
  const clients = including<Pick<Client, "id" | "name">>(
    choices.clients,
    edited && { id: edited.clientId, name: edited.clientName },
  );
  const vehicles = including<Pick<Vehicle, "id" | "name" | "unit">>(
    choices.vehicles,
    edited && { id: edited.vehicleId, name: edited.vehicleName, unit: edited.odometerUnit },
  );
  const unitOf = (vehicleId: string) => vehicles.find((vehicle) => vehicle.id === vehicleId)?.unit;

  /** Only what was changed is questioned. */
  async function doubtsAbout(values: z.output<typeof schema>) {
    const isReread =
      values.startOdometer !== edited?.startOdometer || values.endOdometer !== edited.endOdometer;
    const isRetimed = values.startAt !== edited?.startAt || values.endAt !== edited.endAt;
    return [
      isReread ? doubtAboutReadings(values, unitOf(values.vehicleId) ?? "mi") : null,
      isRetimed ? doubtAboutDuration(workedMs(values, edited?.pauses ?? [])) : null,
      isRetimed ? doubtAboutOverlap(await repository.missions.overlapping(values, id)) : null,
    ];
  }

  const { control, status, getValues, setValue } = useEntryForm({
    schema,
    initial: {
      clientId: edited?.clientId ?? choices.clientId,
      vehicleId: edited?.vehicleId ?? choices.vehicleId,
      startAt: edited?.startAt ?? lastFullHour - HOUR_MS,
      endAt: edited?.endAt ?? lastFullHour,
      startOdometer: editable(edited?.startOdometer),
      endOdometer: editable(edited?.endOdometer),
      startLabel: edited?.startLabel ?? "",
      endLabel: edited?.endLabel ?? "",
      notes: edited?.notes ?? "",
    },
    async save(values) {
      if (values.endOdometer === null && (edited?.enteredLater ?? true)) {
        throw new RuleError(
          "Enter the odometer reading: this mission has no route to measure.",
          "endOdometer",
        );
      }
      checkReadings(values);
      for (const doubt of await doubtsAbout(values))
        if (!(await confirmDoubt(doubt, "Save anyway"))) return false;
      return write(({ missions }) => missions.saveFinished({ ...values, id }, Date.now()));
    },
    onSaved: goBack,
  });

  const unit = unitOf(useWatch({ control, name: "vehicleId" }));
  const aheadMin = edited ? edited.utcOffsetMin - utcOffsetAt(edited.startAt) : 0;
  return (
    <FormScreen
      title={edited ? "Edit mission" : "Add a past mission"}
      subtitle={edited ? undefined : "It will be marked “entered later”"}
      status={status}
    >
      <PartyField control={control} name="clientId" party="client" choices={clients} />
      <PartyField control={control} name="vehicleId" party="vehicle" choices={vehicles} />
      <FormInstant
        control={control}
        name="startAt"
        label="Start"
        aheadMin={aheadMin}
        onDayMoved={edited ? undefined : (byMs) => setValue("endAt", getValues("endAt") + byMs)}
      />
      <FormInstant control={control} name="endAt" label="End" aheadMin={aheadMin} />
      <FormText control={control} name="startOdometer" kind="number" label="Start odometer" suffix={unit} />
      <FormText control={control} name="endOdometer" kind="number" label="End odometer" suffix={unit} />
      <FormText control={control} name="startLabel" label="Start location (optional)" />
      <FormText control={control} name="endLabel" label="End location (optional)" />
      <FormText control={control} name="notes" kind="note" label="Notes (optional)" />
    </FormScreen>
  );
}
