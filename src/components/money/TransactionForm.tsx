import { useRef } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod/mini";
import { newId } from "@/device/ids";
import { type Day, formatDay, shiftDay, today } from "@/domain/calendar";
import { doubtAboutDay } from "@/domain/doubts";
import { fields } from "@/domain/fields";
import { timeOn } from "@/domain/missionClock";
import { decimalsOf } from "@/domain/money";
import { editableNumber } from "@/domain/numberFormat";
import { type Mission, MONEY_KINDS, type NamedTransaction } from "@/domain/records";
import type { SourceChoice, SourceChoices } from "@/domain/sourceChoices";
import { goBack } from "@/hooks/navigation";
import { useRead, useWrite } from "@/hooks/records";
import { useDeleteTransaction } from "@/hooks/useDeleteTransaction";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useFormat } from "@/hooks/useFormat";
import { useRecordId } from "@/hooks/useRecordId";
import { confirmDoubt } from "@/services/missionDoubts";
import { showInLedger } from "@/store/ledger";
import { useOfferToResume } from "../mission/useOfferToResume";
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
    label: `${formatDay(mission.day, "MMM d")}, ${timeOn(mission, mission.startAt)} · ${mission.clientName}${mission.endAt === null ? " (running)" : ""}`,
  }));
  return [{ value: "", label: "No mission" }, ...options];
}

interface TransactionFormProps {
  edited: NamedTransaction | null;
  sources: SourceChoices;
  /** The mission that a new entry is for. */
  mission: Pick<Mission, "id" | "day"> | null;
  /** True where that is only the running mission, which the driver did not choose. */
  isGuess: boolean;
}

export function TransactionForm({ edited, sources, mission, isGuess }: TransactionFormProps) {
  const write = useWrite();
  const deleteTransaction = useDeleteTransaction();
  const offerToResume = useOfferToResume();
  const { money, currency } = useFormat();
  const id = useRecordId(edited);
  const own = edited ? { [edited.kind]: { id: edited.sourceId, name: edited.sourceName } } : {};
  const { control, status, getValues, getFieldState, setValue } = useEntryForm({
    schema: z.object({
      kind: z.enum(MONEY_KINDS),
      amountCents: fields.amountCents(currency),
      date: fields.day,

      source: fields.source,
      missionId: z.string(),
      note: fields.note,
    }),
    initial: {
      kind: edited?.kind ?? "income",
      amountCents: edited
        ? editableNumber(edited.amountCents / 100, decimalsOf(edited.amountCents, currency))
        : "",
      date: edited?.date ?? mission?.day ?? today(),
      source: own[edited?.kind ?? "income"] ?? sources.income.preselected,
      missionId: (edited ? edited.missionId : mission?.id) ?? "",
      note: edited?.note ?? "",
    },
    async save(values) {
      if (values.date !== edited?.date && !(await confirmDoubt(doubtAboutDay(values.date, today()))))
        return false;
      return write(({ transactions }) =>
        transactions.save({ ...values, id, missionId: values.missionId || null, newSourceId: newId() }),
      );
    },
    onSaved(values) {
      const isMoved =
        values.date !== edited?.date || values.kind !== edited.kind || values.source.id !== edited.sourceId;
      if (isMoved) showInLedger({ ...values, id });
      goBack();
      if (!edited) offerToResume(values.missionId || null);
    },
  });

  // Each type keeps its source while the other one is looked at.
  const otherSource = useRef<SourceChoice>(null);
  function swapSource() {
    const next = otherSource.current ?? sources[getValues("kind")].preselected;
    otherSource.current = getValues("source");
    setValue("source", next);
  }
  // Money of another day is seldom the running mission's.
  const dropGuess = () => isGuess && !getFieldState("missionId").isDirty && setValue("missionId", "");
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
        onChosen={swapSource}
      />
      <FormText
        control={control}
        name="amountCents"
        kind="number"
        label="Amount"
        placeholder={money(0)}
        autoFocus={!edited}
      />
      <SourceField
        key={kind}
        control={control}
        name="source"
        options={sources[kind].options}
        own={own[kind]}
      />
      <FormDay control={control} name="date" label="Date" onChosen={dropGuess} />
      <FormChoice control={control} name="missionId" label="Mission" options={missionOptions} />
      <FormText control={control} name="note" kind="note" label="Note (optional)" />
    </FormScreen>
  );
}
