import { useState } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod/mini";
import { dayAt, HOUR_MS, shiftDay, utcOffsetAt } from "@/domain/calendar";
import { RuleError } from "@/domain/errors";
import { choice, fields } from "@/domain/fields";
import { hasOdometer } from "@/domain/mission";
import { withWallTime, zoneOf } from "@/domain/missionClock";
import { editableNumber } from "@/domain/numberFormat";
import type { MissionChoices, MissionDetail } from "@/domain/records";
import { editableDistance, toMetres } from "@/domain/units";
import { goBack, goHome } from "@/hooks/navigation";
import { useRepository, useSettings, useWrite } from "@/hooks/records";
import { useDeleteMission } from "@/hooks/useDeleteMission";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useRecordId } from "@/hooks/useRecordId";
import { confirmMission } from "@/services/missionDoubts";
import { RoundButton } from "../ui/Button";
import { FormInstant, FormText } from "../ui/FormFields";
import { FormScreen } from "../ui/FormScreen";
import { TrashIcon } from "../ui/icons";
import { PartyField } from "./PartyField";

/** The form shows readings where the vehicle has them, and a distance in place of a missing end reading. */
const schemaFor = (hasReadings: boolean, endOdometer: string) =>
  z.object({
    clientId: choice("a client"),
    vehicleId: choice("a vehicle"),
    startAt: z.number(),
    endAt: z.nullable(z.number()),
    startOdometer: hasReadings ? fields.optionalOdometer : fields.unused,
    endOdometer: hasReadings ? fields.optionalOdometer : fields.unused,
    distance: takesDistance(hasReadings, endOdometer) ? fields.optionalDistance : fields.unused,
    startLabel: fields.placeLabel,
    endLabel: fields.placeLabel,
    notes: fields.note,
  });

const takesDistance = (hasReadings: boolean, endOdometer: string) =>
  !hasReadings || endOdometer.trim() === "";

const editable = (reading: number | null | undefined) =>
  typeof reading === "number" ? editableNumber(reading) : "";

/** A deleted client or an archived vehicle stays on offer for the mission that has it. */
function including<Choice extends { id: string }, Own extends { id: string }>(
  choices: readonly Choice[],
  own: Own | null,
) {
  return own && !choices.some(({ id }) => id === own.id) ? [{ ...own, isAway: true }, ...choices] : choices;
}

/** Corrects a finished or a running mission or, given none, adds one that was never recorded. */
export function EditMissionForm({
  edited,
  choices,
}: {
  edited: MissionDetail | null;
  choices: MissionChoices;
}) {
  const repository = useRepository();
  const write = useWrite();
  const deleteMission = useDeleteMission();
  const { unit } = useSettings();
  const id = useRecordId(edited);
  const [lastFullHour] = useState(() => Math.floor(Date.now() / HOUR_MS) * HOUR_MS);
  const isRunning = edited?.endAt === null;
  const clients = including(choices.clients, edited && { id: edited.clientId, name: edited.clientName });
  const vehicles = including(
    choices.vehicles,
    edited && {
      id: edited.vehicleId,
      name: edited.vehicleName,
      kind: edited.vehicleKind,
      unit: edited.odometerUnit,
    },
  );
  const vehicleWith = (vehicleId: string) => vehicles.find((vehicle) => vehicle.id === vehicleId);
  // Readings from before a vehicle's kind was changed stay with their missions.
  const hasReadings = (vehicleId: string) =>
    hasOdometer(vehicleWith(vehicleId)?.kind ?? "car") ||
    (vehicleId === edited?.vehicleId && edited.startOdometer !== null);
  const storedDistanceM = edited?.typedDistanceM ?? null;

  const { control, status, getValues, setValue } = useEntryForm({
    schema: (typed: { vehicleId: string; endOdometer: string }) =>
      schemaFor(hasReadings(typed.vehicleId), typed.endOdometer),
    initial: {
      clientId: edited?.clientId ?? choices.clientId,
      vehicleId: edited?.vehicleId ?? choices.vehicleId,
      startAt: edited?.startAt ?? lastFullHour - HOUR_MS,
      endAt: edited ? edited.endAt : lastFullHour,
      startOdometer: editable(edited?.startOdometer),
      endOdometer: editable(edited?.endOdometer),
      distance: editable(editableDistance(storedDistanceM, unit)),
      startLabel: edited?.startLabel ?? "",
      endLabel: edited?.endLabel ?? "",
      notes: edited?.notes ?? "",
    },
    async save({ distance, ...values }) {
      const isAsStored = distance === editableDistance(storedDistanceM, unit);
      const mission = {
        ...values,
        id,
        typedDistanceM: isAsStored ? storedDistanceM : toMetres(distance, unit),
      };
      if ((edited?.enteredLater ?? true) && values.endOdometer === null && distance === null)
        throw new RuleError(
          "This mission has no route to measure, so it needs an end reading or a distance.",
          "distance",
        );
      const odometerUnit = vehicleWith(values.vehicleId)?.unit ?? unit;
      if (!(await confirmMission(repository, () => ({ ...mission, odometerUnit })))) return false;
      const { endAt } = mission;
      return write(({ missions }) =>
        endAt === null
          ? missions.correctRunning(mission, Date.now())
          : missions.saveFinished({ ...mission, endAt }, Date.now()),
      );
    },
    onSaved: goBack,
  });

  // The end moves with the start until its own day is chosen.
  const [hasEndDay, setHasEndDay] = useState(false);
  function moveEnd(days: number) {
    const endAt = Number(getValues("endAt"));
    setValue("endAt", withWallTime(endAt, { day: shiftDay(dayAt(endAt), days) }, utcOffsetAt));
  }
  const [vehicleId, endOdometer] = useWatch({ control, name: ["vehicleId", "endOdometer"] });
  const showsReadings = hasReadings(vehicleId);
  const reading = { control, kind: "number", suffix: vehicleWith(vehicleId)?.unit } as const;
  const zone = edited ? zoneOf(edited) : undefined;
  const discard = isRunning && (
    <RoundButton
      label="Discard this mission"
      icon={TrashIcon}
      onPress={async () => (await deleteMission(edited)) && status.leave(goHome)}
    />
  );
  return (
    <FormScreen
      title={edited ? "Edit mission" : "Add a past mission"}
      subtitle={edited ? (isRunning ? "It keeps running" : undefined) : "It will be marked “entered later”"}
      status={status}
      actions={discard}
    >
      <PartyField control={control} name="clientId" party="client" choices={clients} />
      <PartyField control={control} name="vehicleId" party="vehicle" choices={vehicles} />
      <FormInstant
        control={control}
        name="startAt"
        label="Start"
        zone={zone}
        onDayMoved={edited || hasEndDay ? undefined : moveEnd}
      />
      {!isRunning && (
        <FormInstant
          control={control}
          name="endAt"
          label="End"
          zone={zone}
          onDayMoved={() => setHasEndDay(true)}
        />
      )}
      {showsReadings && <FormText {...reading} name="startOdometer" label="Start odometer" />}
      {showsReadings && !isRunning && <FormText {...reading} name="endOdometer" label="End odometer" />}
      {!isRunning && takesDistance(showsReadings, endOdometer) && (
        <FormText
          control={control}
          name="distance"
          kind="number"
          label="Distance"
          suffix={unit}
          hint={showsReadings ? "In place of readings that you don't have." : undefined}
        />
      )}
      <FormText
        control={control}
        name="startLabel"
        label={isRunning ? "Start location" : "Start location (optional)"}
      />
      {!isRunning && <FormText control={control} name="endLabel" label="End location (optional)" />}
      <FormText control={control} name="notes" kind="note" label="Notes (optional)" />
    </FormScreen>
  );
}
