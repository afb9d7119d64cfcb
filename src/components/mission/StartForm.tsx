import { router } from "expo-router";
import { useWatch } from "react-hook-form";
import * as z from "zod/mini";
import { formatDay } from "@/domain/calendar";
import { doubtAboutStart } from "@/domain/doubts";
import { choice, fields } from "@/domain/fields";
import { editableNumber } from "@/domain/numberFormat";
import type { MissionChoices } from "@/domain/records";
import { formatReading } from "@/domain/units";
import { useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useRecordId } from "@/hooks/useRecordId";
import { LocationBanner } from "../recording/LocationBanner";
import { FormText } from "../ui/FormFields";
import { FormScreen } from "../ui/FormScreen";
import { confirmDoubt } from "./confirmDoubt";
import { PartyField } from "./PartyField";
import { PlaceField, usePlace } from "./PlaceField";

const schema = z.object({
  clientId: choice("a client"),
  vehicleId: choice("a vehicle"),
  startOdometer: fields.odometer,
  startLabel: fields.placeLabel,
  notes: fields.note,
});

export function StartForm({ choices, isBlocked }: { choices: MissionChoices; isBlocked: boolean }) {
  const write = useWrite();
  const id = useRecordId();
  const place = usePlace();
  const vehicleWith = (vehicleId: string) => choices.vehicles.find((vehicle) => vehicle.id === vehicleId);

  function prefill(vehicleId: string) {
    const vehicle = vehicleWith(vehicleId);
    return vehicle?.lastOdometerDay ? editableNumber(vehicle.lastOdometer) : "";
  }

  const { control, status, setValue } = useEntryForm({
    schema,
    initial: {
      clientId: choices.clientId,
      vehicleId: choices.vehicleId,
      startOdometer: prefill(choices.vehicleId),
      startLabel: "",
      notes: "",
    },
    async save(values) {
      const vehicle = vehicleWith(values.vehicleId);
      const doubt = vehicle?.lastOdometerDay
        ? doubtAboutStart(values.startOdometer, vehicle.lastOdometer, vehicle.unit)
        : null;
      if (!(await confirmDoubt(doubt))) return false;
      const position = await place.settled();
      const start = {
        ...values,
        id,
        startAt: Date.now(),
        startLat: position?.lat ?? null,
        startLng: position?.lng ?? null,
      };
      return write(({ missions }) => missions.start(start));
    },
    onSaved: () => router.replace("/mission/active"),
  });

  const vehicle = vehicleWith(useWatch({ control, name: "vehicleId" }));
  const hint = vehicle?.lastOdometerDay
    ? `Last read ${formatReading(vehicle.lastOdometer, vehicle.unit)} on ${formatDay(vehicle.lastOdometerDay)}.`
    : undefined;
  return (
    <FormScreen
      title="Start Mission"
      subtitle={isBlocked ? "A mission is already running" : undefined}
      status={status}
      saveLabel="Start"
      saveDisabled={isBlocked}
    >
      <PartyField control={control} name="clientId" party="client" choices={choices.clients} />
      <PartyField
        control={control}
        name="vehicleId"
        party="vehicle"
        choices={choices.vehicles}
        onChosen={(chosen) => setValue("startOdometer", prefill(chosen))}
      />
      <FormText
        control={control}
        name="startOdometer"
        kind="number"
        label="Start odometer"
        suffix={vehicle?.unit}
        hint={hint}
      />
      <PlaceField control={control} name="startLabel" label="Start location" place={place} />
      <LocationBanner isQuietUntilAsked />
      <FormText control={control} name="notes" kind="note" label="Notes (optional)" />
    </FormScreen>
  );
}
