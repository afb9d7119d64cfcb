import { useWatch } from "react-hook-form";
import * as z from "zod/mini";
import { formatDuration } from "@/domain/calendar";
import { timeOn, zoneOf } from "@/domain/missionClock";
import { doubtAboutBreak } from "@/domain/missionDoubts";
import type { MissionDetail, Pause } from "@/domain/records";
import type { ShownPause } from "@/domain/timeline";
import { useWrite, type Work } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { confirmDoubt } from "@/services/missionDoubts";
import { closeSheet, openSheet } from "@/store/overlays";
import { DeleteButton } from "../shell/DeleteButton";
import { Button } from "../ui/Button";
import { FormInstant } from "../ui/FormFields";
import { CoffeeIcon, PlayIcon } from "../ui/icons";
import { Row } from "../ui/Row";
import { FormSheet } from "../ui/Sheet";

const schema = z.object({ startAt: z.number(), endAt: z.nullable(z.number()) });

interface PauseProps {
  mission: MissionDetail;
  pause: ShownPause;
}

export function PauseSheet({ mission, pause }: PauseProps) {
  const write = useWrite();
  const correctTo =
    (corrected: Pause | null): Work =>
    ({ missions }) =>
      missions.correctPause({
        missionId: mission.id,
        startAt: pause.storedStartAt,
        corrected,
        now: Date.now(),
      });
  const { control, status, setValue } = useEntryForm({
    schema,
    initial: { startAt: pause.startAt, endAt: pause.endAt },
    async save({ startAt, endAt }) {
      // A running mission's breaks are questioned when it ends.
      const doubt =
        mission.endAt !== null && endAt !== null ? doubtAboutBreak(mission, { startAt, endAt }) : null;
      return (await confirmDoubt(doubt)) && write(correctTo({ startAt, endAt }));
    },
    onSaved: closeSheet,
  });
  const zone = zoneOf(mission);
  const remove = (
    <DeleteButton noun="break" message="Its time will count as work." remove={correctTo(null)} />
  );
  return (
    <FormSheet title="Edit break" status={status} saveLabel="Save break" actions={remove}>
      <FormInstant control={control} name="startAt" label="Paused" zone={zone} />
      {useWatch({ control, name: "endAt" }) === null ? (
        <Button
          icon={PlayIcon}
          label="Set when you went back to work"
          onPress={() => setValue("endAt", pause.startAt)}
        />
      ) : (
        <FormInstant control={control} name="endAt" label="Resumed" zone={zone} />
      )}
    </FormSheet>
  );
}

export function PauseRow({ mission, pause }: PauseProps) {
  const { startAt, endAt } = pause;
  const from = timeOn(mission, startAt);
  return (
    <Row
      title="Break"
      detail={
        endAt === null
          ? `Since ${from}`
          : `${from}–${timeOn(mission, endAt)} · ${formatDuration(endAt - startAt)} h`
      }
      icon={CoffeeIcon}
      tone="warning"
      onPress={() => openSheet(<PauseSheet mission={mission} pause={pause} />)}
    />
  );
}
