import { useWatch } from "react-hook-form";
import * as z from "zod/mini";
import { newId } from "@/device/ids";
import { type Day, formatDay, shiftDay } from "@/domain/calendar";
import { fields } from "@/domain/fields";
import { timeOn } from "@/domain/missionClock";
import { editableNumber } from "@/domain/numberFormat";
import { MONEY_KINDS, type NamedTransaction } from "@/domain/records";
import type { SourceChoices } from "@/domain/sourceChoices";
import { goBack } from "@/hooks/navigation";
import { useRead, useWrite } from "@/hooks/records";
import { useDeleteTransaction } from "@/hooks/useDeleteTransaction";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useFormat } from "@/hooks/useFormat";
import { useRecordId } from "@/hooks/useRecordId";
import { RoundButton } from "../ui/Button";
import { FormChoice, FormDay, FormText } from "../ui/FormFields";
import { FormScreen } from "../ui/FormScreen";
import { TrashIcon } from "../ui/icons";
import { KIND_OPTIONS } from "./kinds";
import { SourceField } from "./SourceField";

/** Long enough for a monthly payout. */
const LINK_REACH_DAYS = 45;

/** The missions that money of this date may belong to, and the one that it is linked to now. */
function useMissionOptions(date: Day, linkedId: string) {
  const missions = useRead(
    ["linkableMissions", date, linkedId],
    async ({ missions }) => {
      const near = await missions.onDays({ from: shiftDay(date, -LINK_REACH_DAYS), to: shiftDay(date, 1) });
      const linked = near.some(({ id }) => id === linkedId) ? null : await missions.detail(linkedId);
      return linked ? [linked, ...near] : near;
    },
    { keepPrevious: true },
  );
  const options = (missions ?? []).map((mission) => ({
    value: mission.id,
    label: `${formatDay(mission.day, "MMM d")}, ${timeOn(mission, mission.startAt)} · ${mission.clientName}`,
  }));
  return [{ value: "", label: "No mission" }, ...options];
}

interface TransactionFormProps {
  edited: NamedTransaction | null;
  sources: SourceChoices;
  defaults: { date: Day; missionId: string };
  onSaved(date: Day): void;
}

export function TransactionForm({ edited, sources, defaults, onSaved }: TransactionFormProps) {
  const write = useWrite();
  const deleteTransaction = useDeleteTransaction();
  const { money, currency } = useFormat();
  const id = useRecordId(edited);
  const { control, status, setValue } = useEntryForm({
    schema: z.object({
      kind: z.enum(MONEY_KINDS),
      amountCents: fields.amountCents(currency),
      date: fields.day,
      sourceName: fields.sourceName,
      missionId: z.string(),
      note: fields.note,
    }),
    initial: {
      kind: edited?.kind ?? "income",
      amountCents: edited ? editableNumber(edited.amountCents / 100, 2) : "",
      date: edited?.date ?? defaults.date,
      sourceName: edited?.sourceName ?? sources.income.preselected,
      missionId: edited ? (edited.missionId ?? "") : defaults.missionId,
      note: edited?.note ?? "",
    },
    save: (values) =>
      write(({ transactions }) =>
        transactions.save({ ...values, id, missionId: values.missionId || null, newSourceId: newId() }),
      ),
    onSaved: (values) => onSaved(values.date),
  });
  const [kind, date, missionId] = useWatch({ control, name: ["kind", "date", "missionId"] });
  const missionOptions = useMissionOptions(date, missionId);
  const remove = edited && (
    <RoundButton
      label="Delete transaction"
      icon={TrashIcon}
      onPress={async () => (await deleteTransaction(edited)) && status.leave(goBack)}
    />
  );
  return (
    <FormScreen title={edited ? "Edit transaction" : "New transaction"} status={status} actions={remove}>
      <FormChoice
        control={control}
        name="kind"
        label="Type"
        options={KIND_OPTIONS}
        segmented
        onChosen={(chosen) =>
          setValue("sourceName", sources[chosen === "income" ? "income" : "expense"].preselected)
        }
      />
      <FormText
        control={control}
        name="amountCents"
        kind="number"
        label="Amount"
        placeholder={money(0)}
        autoFocus={!edited}
      />
      <SourceField key={kind} control={control} name="sourceName" names={sources[kind].names} />
      <FormDay control={control} name="date" label="Date" />
      <FormChoice control={control} name="missionId" label="Mission" options={missionOptions} />
      <FormText control={control} name="note" kind="note" label="Note (optional)" />
    </FormScreen>
  );
}
