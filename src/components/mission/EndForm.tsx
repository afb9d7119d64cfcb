import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import * as z from "zod/mini";
import { newId } from "@/device/ids";
import {
  type Doubt,
  doubtAboutReadings,
  LONGEST_DAY_MS,
  suggestedReading,
  WELL_COVERED_SHARE,
} from "@/domain/doubts";
import { fields } from "@/domain/fields";
import { checkReadings, workedMs, workingSpans } from "@/domain/mission";
import { editableNumber, formatShare } from "@/domain/numberFormat";
import type { MissionDetail } from "@/domain/records";
import { coveredShare, measureRoute } from "@/domain/route/measure";
import type { SourceChoices } from "@/domain/sourceChoices";
import { formatReading } from "@/domain/units";
import { goHome } from "@/hooks/navigation";
import { useRoutePoints } from "@/hooks/reads";
import { useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { showToast } from "@/store/overlays";
import { SourceField } from "../money/SourceField";
import { Button } from "../ui/Button";
import { CARD } from "../ui/Card";
import { FormInstant, FormText } from "../ui/FormFields";
import { FormScreen } from "../ui/FormScreen";
import { ClockIcon, GaugeIcon } from "../ui/icons";
import { Banner } from "../ui/Notice";
import { confirmDoubt } from "./confirmDoubt";
import { OutcomeTiles } from "./OutcomeTiles";
import { PlaceField, usePlace } from "./PlaceField";

function endSchema(amountCents: ReturnType<typeof fields.optionalAmountCents>) {
  const entries = {
    endOdometer: fields.optionalOdometer,
    amountCents,
    endLabel: fields.placeLabel,
    endAt: z.nullable(z.number()),
  };
  // The source is hidden, and so can't be at fault, until there is an amount.
  return z.object({ ...entries, sourceName: z.string().check(z.trim()) }).check(
    z.superRefine((values, context) => {
      const message =
        values.amountCents && fields.sourceName.safeParse(values.sourceName).error?.issues[0]?.message;
      if (message) context.addIssue({ code: "custom", path: ["sourceName"], message });
    }),
  );
}

/** The mission's time and route if it ends then. */
function useEnding(mission: MissionDetail, endAt: number) {
  const points = useRoutePoints(mission.id);
  return useMemo(() => {
    const span = { startAt: mission.startAt, endAt };
    const ending = {
      ...measureRoute(points ?? [], workingSpans(span, mission.pauses)),
      durationMs: workedMs(span, mission.pauses),
    };
    return { ...ending, coveredShare: coveredShare(ending) };
  }, [points, mission.startAt, mission.pauses, endAt]);
}

export function EndForm({ mission, sources }: { mission: MissionDetail; sources: SourceChoices }) {
  const write = useWrite();
  const place = usePlace();
  const now = useNow(20_000);
  const { money, currency, distance } = useFormat();
  const { id, startOdometer, odometerUnit } = mission;
  const income = fields.optionalAmountCents(currency);

  const { control, status, setValue } = useEntryForm({
    schema: endSchema(income),
    initial: {
      endOdometer: "",
      amountCents: "",
      sourceName: sources.income.preselected,
      endLabel: "",
      endAt: null,
    },
    async save({ amountCents, sourceName, ...values }): Promise<boolean | void> {
      const readings = { startOdometer, endOdometer: values.endOdometer };
      checkReadings(readings);
      const noReading: Doubt = {
        title: "End without a reading?",
        message: `The mileage will be the GPS distance, ${distance(ending.gpsDistanceM)}. You can add the reading later.`,
      };
      const isSure =
        values.endOdometer === null
          ? confirmDoubt(noReading, "Use GPS distance")
          : confirmDoubt(doubtAboutReadings(readings, odometerUnit, ending));
      if (!(await isSure)) return false;
      const position = await place.settled();
      const earned =
        amountCents === null
          ? undefined
          : {
              id: newId(),
              kind: "income" as const,
              amountCents,
              date: mission.day,
              missionId: id,
              note: null,
              sourceName,
              newSourceId: newId(),
            };
      return write(({ missions }) =>
        missions.end({
          ...values,
          id,
          now: Date.now(),
          endLat: position?.lat ?? null,
          endLng: position?.lng ?? null,
          income: earned,
        }),
      );
    },
    onSaved() {
      goHome();
      showToast("Mission saved");
    },
  });

  const [typedReading, typedIncome, endAt] = useWatch({
    control,
    name: ["endOdometer", "amountCents", "endAt"],
  });
  const ending = useEnding(mission, endAt ?? now);
  const suggestion = suggestedReading(startOdometer, ending.gpsDistanceM, odometerUnit);
  const partly =
    ending.coveredShare < WELL_COVERED_SHARE
      ? `GPS covers ${formatShare(ending.coveredShare)} of the time.`
      : "";
  const outcome = {
    ...mission,
    ...ending,
    endOdometer: fields.optionalOdometer.safeParse(typedReading).data ?? null,
    incomeCents: mission.incomeCents + (income.safeParse(typedIncome).data ?? 0),
  };

  return (
    <FormScreen title="End Mission" subtitle={mission.clientName} status={status} saveLabel="Save mission">
      {ending.durationMs > LONGEST_DAY_MS && (
        <Banner message="This mission has run for a long time. If you forgot to end it, set an earlier end time below." />
      )}
      <View className="gap-2">
        <FormText
          control={control}
          name="endOdometer"
          kind="number"
          label="End odometer"
          suffix={odometerUnit}
          hint={`Started at ${formatReading(startOdometer, odometerUnit)}. ${suggestion ? partly : ""}`.trim()}
          autoFocus
        />
        {suggestion !== null && (
          <Button
            label={`GPS suggests ${formatReading(suggestion, odometerUnit)}`}
            icon={GaugeIcon}
            onPress={() => setValue("endOdometer", editableNumber(suggestion), { shouldDirty: true })}
          />
        )}
      </View>
      <View className={`${CARD} gap-2 p-3`}>
        <OutcomeTiles outcome={outcome} />
      </View>
      <FormText
        control={control}
        name="amountCents"
        kind="number"
        label="Income to add (optional)"
        placeholder={money(0)}
      />
      {typedIncome !== "" && <SourceField control={control} name="sourceName" names={sources.income.names} />}
      <PlaceField control={control} name="endLabel" label="End location (optional)" place={place} />
      {endAt === null ? (
        <Button
          label="Set an earlier end time"
          icon={ClockIcon}
          onPress={() => setValue("endAt", Date.now())}
        />
      ) : (
        <FormInstant control={control} name="endAt" label="End" />
      )}
    </FormScreen>
  );
}
