import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { View } from "react-native";
import * as z from "zod/mini";
import { WELL_COVERED_SHARE } from "@/domain/doubts";
import { fields } from "@/domain/fields";
import { likelyEnd } from "@/domain/likelyEnd";
import { hasOdometer, mileageOf, suggestedReading } from "@/domain/mission";
import { zoneOf } from "@/domain/missionClock";
import { editableNumber, formatShare } from "@/domain/numberFormat";
import type { MissionDetail } from "@/domain/records";
import { measureWork, type Route } from "@/domain/route/measure";
import type { SourceChoices } from "@/domain/sourceChoices";
import { pausesWithin } from "@/domain/timeline";
import { formatReading, toMetres } from "@/domain/units";
import { goHome } from "@/hooks/navigation";
import { useRepository, useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useFormat } from "@/hooks/useFormat";
import { useMissionNow } from "@/hooks/useMissionNow";
import { confirmMission } from "@/services/missionDoubts";
import { settleRecording } from "@/services/recording/reconcile";
import { showToast } from "@/store/overlays";
import { incomeEntries, IncomeFields, incomesField, typedIncomeCents } from "../money/IncomeFields";
import { FoundStopsOffer } from "../stops/FoundStops";
import { Button } from "../ui/Button";
import { CARD } from "../ui/Card";
import { FormInstant, FormText } from "../ui/FormFields";
import { FormScreen } from "../ui/FormScreen";
import { ClockIcon, GaugeIcon } from "../ui/icons";
import { Banner } from "../ui/Notice";
import { EditMissionButton } from "./EditMissionButton";
import { OutcomeTiles } from "./OutcomeTiles";
import { PauseRow } from "./PauseSheet";
import { PlaceField, usePlace } from "./PlaceField";

/** A reading that GPS filled in was never read off the odometer, so the mission keeps its GPS distance instead. */
const asRead = (reading: number | null, filled: number | null) => (reading === filled ? null : reading);

interface EndFormProps {
  mission: MissionDetail;
  route: Route;
  sources: SourceChoices;
}

export function EndForm({ mission, route, sources }: EndFormProps) {
  const repository = useRepository();
  const write = useWrite();
  const place = usePlace();
  const now = useMissionNow(mission.id, 20_000);
  const { currency, distance, unit } = useFormat();
  const [wantsDistance, setWantsDistance] = useState(false);
  const { id, odometerUnit } = mission;
  const startOdometer = wantsDistance || !hasOdometer(mission.vehicleKind) ? null : mission.startOdometer;
  const entries = {
    endOdometer: startOdometer === null ? fields.unused : fields.optionalOdometer,
    distance: startOdometer === null ? fields.optionalDistance : fields.unused,
    incomes: incomesField(currency),
    endLabel: fields.placeLabel,
    endAt: z.nullable(z.number()),
    filled: z.nullable(z.number()),
  };

  const form = useEntryForm({
    schema: z.object(entries),
    initial: {
      endOdometer: "",
      distance: "",
      incomes: [{ amountCents: "", source: sources.income.preselected }],
      endLabel: "",
      endAt: null,
      filled: null,
    },
    async save({ incomes, distance: typedDistance, filled, ...values }) {
      await settleRecording();
      const endOdometer = asRead(values.endOdometer, filled);
      const change = { ...values, id, endOdometer, typedDistanceM: toMetres(typedDistance, unit) };
      const draftAt = (at: number) => ({
        ...mission,
        ...change,
        acceptsGps: endOdometer !== values.endOdometer,
        endAt: values.endAt ?? Math.max(at, mission.startAt),
      });
      if (!(await confirmMission(repository, draftAt))) return false;
      const position = await place.settled();
      return write(({ missions }) =>
        missions.end({
          ...change,
          now: Date.now(),
          endLat: position?.lat ?? null,
          endLng: position?.lng ?? null,
          incomes: incomeEntries(incomes, mission),
        }),
      );
    },
    onSaved() {
      goHome();
      showToast("Mission saved");
    },
  });

  const { control, status, setValue } = form;
  const [typedReading, typedDistance, incomes, endAt, filled] = useWatch({
    control,
    name: ["endOdometer", "distance", "incomes", "endAt", "filled"],
  });
  const endsAt = endAt ?? now;
  const ending = useMemo(
    () => measureWork(route, { startAt: mission.startAt, endAt: endsAt }, mission.pauses),
    [route, mission.startAt, mission.pauses, endsAt],
  );
  const suggestion =
    startOdometer === null ? null : suggestedReading(startOdometer, ending.gpsDistanceM, odometerUnit);
  const isPartly = ending.gpsDistanceM > 0 && ending.coveredShare < WELL_COVERED_SHARE;
  const partly = isPartly ? ` GPS covers ${formatShare(ending.coveredShare)} of the time.` : "";
  const reading = entries.endOdometer.safeParse(typedReading).data ?? null;
  const isFilled = filled !== null && reading === filled;
  function fillFromGps() {
    setValue("filled", suggestion);
    setValue("endOdometer", suggestion === null ? "" : editableNumber(suggestion), { shouldDirty: true });
  }
  // It follows a corrected start or end until the driver types, and from then on the reading is theirs.
  const followGps = useEffectEvent(() => (isFilled ? fillFromGps() : setValue("filled", null)));
  const isOutdated = filled !== null && (!isFilled || filled !== suggestion);
  useEffect(() => void (isOutdated && followGps()), [isOutdated, suggestion]);
  const outcome = {
    ...mission,
    ...ending,
    endOdometer: asRead(reading, filled),
    typedDistanceM: toMetres(entries.distance.safeParse(typedDistance).data ?? null, unit),
    incomeCents: mission.incomeCents + typedIncomeCents(incomes, currency),
  };
  const work = {
    doneStops: mission.doneStopCount,
    durationMs: ending.durationMs,
    distanceM: mileageOf(outcome, odometerUnit),
  };
  const earlierEnd = {
    label: "Set an earlier end time",
    onPress: () => setValue("endAt", likelyEnd(mission, route.points, Math.max(now, Date.now())).at),
  };
  const { isForgotten } = likelyEnd(mission, route.points, now);
  const endTime = endAt !== null && (
    <FormInstant control={control} name="endAt" label="End" zone={zoneOf(mission)} />
  );

  return (
    <FormScreen
      title="End Mission"
      subtitle={mission.clientName}
      actions={<EditMissionButton id={id} />}
      status={status}
      saveLabel="Save mission"
    >
      {isForgotten &&
        (endTime || (
          <Banner
            message="This mission has run for a long time. Did you forget to end it?"
            action={earlierEnd}
          />
        ))}
      <View className="gap-2">
        {startOdometer === null ? (
          <FormText
            key="distance"
            control={control}
            name="distance"
            kind="number"
            label="Distance"
            suffix={unit}
            hint={
              ending.gpsDistanceM > 0
                ? `Leave it empty for the GPS distance, ${distance(ending.gpsDistanceM)}.${partly}`
                : undefined
            }
            autoFocus={wantsDistance}
          />
        ) : (
          <FormText
            key="reading"
            control={control}
            name="endOdometer"
            kind="number"
            label="End odometer"
            suffix={odometerUnit}
            hint={`Started at ${formatReading(startOdometer, odometerUnit)}.${isFilled ? " This one is from GPS, and is saved as a GPS distance." : ""}${partly}`}
            autoFocus={!isForgotten}
          />
        )}
        {suggestion !== null && (
          <Button
            label={`GPS suggests ${formatReading(suggestion, odometerUnit)}`}
            icon={GaugeIcon}
            onPress={fillFromGps}
          />
        )}
        {(wantsDistance || (startOdometer !== null && typedReading === "")) && (
          <Button
            kind="link"
            label={wantsDistance ? "Enter the reading instead" : "No reading? Type the distance"}
            onPress={() => setWantsDistance(!wantsDistance)}
          />
        )}
      </View>
      <FoundStopsOffer mission={{ ...mission, endAt }} />
      {pausesWithin({ ...mission, endAt }).map((pause) => (
        <PauseRow key={pause.storedStartAt} mission={mission} pause={pause} />
      ))}
      <FormProvider {...form}>
        <IncomeFields sources={sources.income} clientId={mission.clientId} work={work} />
      </FormProvider>
      <View className={`${CARD} gap-2 p-3`}>
        <OutcomeTiles outcome={outcome} />
      </View>
      <PlaceField control={control} name="endLabel" label="End location (optional)" place={place} />
      {!isForgotten && (endTime || <Button {...earlierEnd} icon={ClockIcon} />)}
    </FormScreen>
  );
}
