import * as z from "zod/mini";
import { fields } from "@/domain/fields";
import type { Vehicle } from "@/domain/records";
import { UNIT_NAMES, UNITS } from "@/domain/units";
import { useSettings, useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useRecordId } from "@/hooks/useRecordId";
import { closeSheet, confirm } from "@/store/overlays";
import { FormChoice, FormText } from "../ui/FormFields";
import { FormSheet } from "../ui/Sheet";
import { ArchiveButton } from "./ArchiveButton";

export const UNIT_OPTIONS = [
  { value: "mi", label: "Miles" },
  { value: "km", label: "Kilometres" },
] as const;

const schema = z.object({ name: fields.vehicleName, plate: fields.plate, unit: z.enum(UNITS) });

export function VehicleSheet({ vehicle, onSaved }: { vehicle?: Vehicle; onSaved?(id: string): void }) {
  const write = useWrite();
  const { unit } = useSettings();
  const id = useRecordId(vehicle);
  const { control, status } = useEntryForm({
    schema,
    initial: { name: vehicle?.name ?? "", plate: vehicle?.plate ?? "", unit: vehicle?.unit ?? unit },
    async save(values) {
      if (vehicle?.lastOdometerDay && values.unit !== vehicle.unit) {
        const message = `Every past reading of this vehicle will count as ${UNIT_NAMES[values.unit].many}, which changes its mileage. To change only how distances are shown, use Settings.`;
        if (!(await confirm({ title: "Change the odometer's unit?", message, label: "Change unit" })))
          return false;
      }
      return write((repository) => repository.vehicles.save({ id, ...values }));
    },
    onSaved() {
      closeSheet();
      onSaved?.(id);
    },
  });
  return (
    <FormSheet
      title={vehicle ? "Edit vehicle" : "New vehicle"}
      status={status}
      saveLabel="Save vehicle"
      actions={vehicle && <ArchiveButton subject="vehicles" record={vehicle} />}
    >
      <FormText
        control={control}
        name="name"
        label="Vehicle name"
        placeholder="White van"
        autoFocus={!vehicle}
        onSubmitEditing={status.submit}
      />
      <FormText control={control} name="plate" label="Plate (optional)" />
      <FormChoice control={control} name="unit" label="Odometer reads in" options={UNIT_OPTIONS} segmented />
    </FormSheet>
  );
}
