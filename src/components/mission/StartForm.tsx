import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod/mini";
import { formatDay } from "@/domain/calendar";
import { choice, fields } from "@/domain/fields";
import { hasOdometer } from "@/domain/mission";
import { editableNumber } from "@/domain/numberFormat";
import type { Coordinates, MissionChoices, Vehicle } from "@/domain/records";
import { formatReading } from "@/domain/units";
import { useAction, useRepository, useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useRecordId } from "@/hooks/useRecordId";
import { confirmMission } from "@/services/missionDoubts";
import { showToast } from "@/store/overlays";
import { LocationBanner } from "../recording/LocationBanner";
import { PlusOffer } from "../recording/PlusOffer";
import { FormText } from "../ui/FormFields";
import { FormScreen } from "../ui/FormScreen";

import { PartyField } from "./PartyField";
import { PlaceField, usePlace } from "./PlaceField";

const needsReading = (vehicle: Vehicle | undefined) => !vehicle || hasOdometer(vehicle.kind);

const schemaFor = (vehicle: Vehicle | undefined) =>
  z.object({
    clientId: choice("a client"),
    vehicleId: choice("a vehicle"),
    startOdometer: needsReading(vehicle) ? fields.odometer : fields.unused,
    startLabel: fields.placeLabel,
    notes: fields.note,
  });

const prefillOf = (vehicle: Vehicle | undefined) =>
  vehicle?.lastOdometerDay ? editableNumber(vehicle.lastOdometer) : "";

function hintFor({ lastOdometer, lastOdometerDay, estimatedPart, unit }: Vehicle): string | undefined {
  if (!lastOdometerDay) return undefined;
  return estimatedPart === null
    ? `Last read ${formatReading(lastOdometer, unit)} on ${formatDay(lastOdometerDay)}.`
    : `An estimate: the mission of ${formatDay(lastOdometerDay)} has no end reading. Check it against the odometer.`;
}

export function StartForm({ choices, isBlocked }: { choices: MissionChoices; isBlocked: boolean }) {
  const repository = useRepository();
  const write = useWrite();
  const act = useAction();
  const id = useRecordId();
  const place = usePlace();
  const vehicleWith = (vehicleId: string) => choices.vehicles.find((vehicle) => vehicle.id === vehicleId);

  function attachPlace(found: Coordinates | undefined, isNamed: boolean) {
    if (found) void act(({ missions }) => missions.locateStart(id, found));
    else if (!isNamed) showToast("No position was found for the start. You can type it under Edit mission.");
  }

  const { control, status, getValues, setValue } = useEntryForm({
    schema: (typed: { vehicleId: string }) => schemaFor(vehicleWith(typed.vehicleId)),
    initial: {
      clientId: choices.clientId,
      vehicleId: choices.vehicleId,
      startOdometer: prefillOf(vehicleWith(choices.vehicleId)),
      startLabel: "",
      notes: "",
    },
    async save(values) {
      const odometerUnit = vehicleWith(values.vehicleId)?.unit ?? "mi";
      const draft = {
        ...values,
        id,
        odometerUnit,
        endAt: null,
        endOdometer: null,
        typedDistanceM: null,
      };
      if (!(await confirmMission(repository, (startAt) => ({ ...draft, startAt })))) return false;
      // GPS can be started only while the app is in front, so the start waits for no position.
      const { position, pending } = place;
      const start = {
        ...values,
        id,
        startAt: Date.now(),
        startLat: position?.lat ?? null,
        startLng: position?.lng ?? null,
      };
      await write(({ missions }) => missions.start(start, { isLocating: pending !== undefined }));
      void pending?.then((found) => attachPlace(found, values.startLabel !== null));
    },
    onSaved: () => router.replace("/mission/active"),
  });

  const vehicle = vehicleWith(useWatch({ control, name: "vehicleId" }));
  const prefill = prefillOf(vehicle);
  const prefilled = useRef(prefill);
  // Another vehicle replaces a prefill, but never what the driver has typed.
  useEffect(() => {
    if ([prefilled.current, ""].includes(getValues("startOdometer"))) setValue("startOdometer", prefill);
    prefilled.current = prefill;
  }, [prefill, getValues, setValue]);

  return (
    <FormScreen
      title="Start Mission"
      subtitle={isBlocked ? "A mission is already running" : undefined}
      status={status}
      saveLabel="Start"
      saveDisabled={isBlocked}
    >
      {!isBlocked && <PlusOffer />}
      <PartyField control={control} name="clientId" party="client" choices={choices.clients} />
      <PartyField control={control} name="vehicleId" party="vehicle" choices={choices.vehicles} />
      {needsReading(vehicle) && (
        <FormText
          control={control}
          name="startOdometer"
          kind="number"
          label="Start odometer"
          suffix={vehicle?.unit}
          hint={vehicle && hintFor(vehicle)}
        />
      )}
      <PlaceField control={control} name="startLabel" label="Start location" place={place} />
      <LocationBanner isQuietUntilAsked />
      <FormText control={control} name="notes" kind="note" label="Notes (optional)" />
    </FormScreen>
  );
}
