import { useWatch } from "react-hook-form";
import * as z from "zod/mini";
import { fields } from "@/domain/fields";
import { hasOdometer } from "@/domain/mission";
import { type Vehicle, VEHICLE_KINDS } from "@/domain/records";
import { UNIT_NAMES, UNITS } from "@/domain/units";
import { useSettings, useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useRecordId } from "@/hooks/useRecordId";
import { closeSheet, confirm } from "@/store/overlays";
import { FormChoice, FormText } from "../ui/FormFields";
import { FormSheet } from "../ui/Sheet";
import { ArchiveButton } from "./ArchiveButton";
import { VEHICLE_OPTIONS } from "./vehicleKinds";

export const UNIT_OPTIONS = [
  { value: "mi", label: "Miles" },
  { value: "km", label: "Kilometres" },
] as const;

const schema = z.object({
  name: fields.vehicleName,
  kind: z.enum(VEHICLE_KINDS),
  plate: fields.plate,
  unit: z.enum(UNITS),
  archived: z.boolean(),
});

export function VehicleSheet({ vehicle, onSaved }: { vehicle?: Vehicle; onSaved?(id: string): void }) {
  const write = useWrite();
  const { unit } = useSettings();
  const id = useRecordId(vehicle);
  const { control, status, submitWith } = useEntryForm({
    schema,
    initial: {
      name: vehicle?.name ?? "",
      plate: vehicle?.plate ?? "",
      kind: vehicle?.kind ?? "car",
      unit: vehicle?.unit ?? unit,
      archived: vehicle?.archived ?? false,
    },
    async save(values) {
      if (vehicle?.lastOdometerDay && values.unit !== vehicle.unit) {
        const message = `Every past reading of this vehicle will count as ${UNIT_NAMES[values.unit].many}, which changes its mileage. Distances that you typed stay as they are. To change only how distances are shown, use Settings.`;
        if (!(await confirm({ title: "Change the odometer's unit?", message, label: "Change unit" })))
          return false;
      }
      const savedId = await write(({ vehicles }) => vehicles.save({ id, ...values }));
      onSaved?.(savedId);
    },
    onSaved: closeSheet,
  });
  const isMotorised = hasOdometer(useWatch({ control, name: "kind" }));
  return (
    <FormSheet
      title={vehicle ? "Edit vehicle" : "New vehicle"}
      status={status}
      saveLabel="Save vehicle"
      actions={vehicle && <ArchiveButton archived={vehicle.archived} submitWith={submitWith} />}
    >
      <FormText
        control={control}
        name="name"
        label="Vehicle name"
        placeholder="White van"
        autoFocus={!vehicle}
        onSubmitEditing={status.submit}
      />
      <FormChoice
        control={control}
        name="kind"
        label="Kind"
        options={VEHICLE_OPTIONS}
        hint={
          isMotorised ? undefined : "Missions ask for no reading: you type the distance, or GPS measures it."
        }
      />
      {isMotorised && (
        <FormChoice
          control={control}
          name="unit"
          label="Odometer reads in"
          options={UNIT_OPTIONS}
          segmented
        />
      )}
      {isMotorised && <FormText control={control} name="plate" label="Plate (optional)" />}
    </FormSheet>
  );
}
