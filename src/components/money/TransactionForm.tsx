import { useRef } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod/mini";
import { newId } from "@/device/ids";
import { type Day, formatDay, shiftDay, today } from "@/domain/calendar";
import { doubtAboutDay } from "@/domain/doubts";
import { coveredDays, coverOf } from "@/domain/earned/cover";
import {
  type CoverChoice,
  coverInForce,
  likeliestPayer,
  NOTHING_NAMED,
  type PayFacts,
  type Payment,
  type PaysFor,
} from "@/domain/earned/proposal";
import { fields } from "@/domain/fields";
import { timeOn } from "@/domain/missionClock";
import { editableAmount } from "@/domain/money";
import { type Mission, MONEY_KINDS, type NamedTransaction, REPEATS } from "@/domain/records";
import type { SourceChoices } from "@/domain/sourceChoices";
import { goBack } from "@/hooks/navigation";
import { showFailure, useRead, useRepository, useWrite } from "@/hooks/records";
import { useDeleteTransaction } from "@/hooks/useDeleteTransaction";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useFormat } from "@/hooks/useFormat";
import { useRecordId } from "@/hooks/useRecordId";
import { confirmDoubt } from "@/services/missionDoubts";
import { showInLedger } from "@/store/ledger";
import { useOfferToResume } from "../mission/useOfferToResume";
import { Button, RoundButton } from "../ui/Button";
import { FormChoice, FormDay, FormText } from "../ui/FormFields";
import { FormScreen } from "../ui/FormScreen";
import { TrashIcon } from "../ui/icons";
import { CoverField } from "./CoverField";
import { KIND_OPTIONS, REPEAT_OPTIONS } from "./kinds";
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
    clientId: mission.clientId,
    label: `${formatDay(mission.day, "MMM d")}, ${timeOn(mission, mission.startAt)} · ${mission.clientName}${mission.endAt === null ? " (running)" : ""}`,
  }));
  return [{ value: "", clientId: undefined, label: "No mission" }, ...options];
}

const REPEAT_CHOICES = [{ value: "", label: "No" }, ...REPEAT_OPTIONS];

function storedCover(edited: NamedTransaction): PaysFor {
  const days = coveredDays(edited);
  return days ? { ...coverOf(days, edited.coversClientId), missionId: null } : NOTHING_NAMED;
}

const paysForOf = ({ missionId, ...payment }: Payment & { missionId: string }, facts: PayFacts): PaysFor =>
  missionId ? { ...NOTHING_NAMED, missionId } : coverInForce(payment, facts);

interface TransactionFormProps {
  edited: NamedTransaction | null;
  sources: SourceChoices;
  facts: PayFacts;
  /** The mission that a new entry is for. */
  mission: Pick<Mission, "id" | "day"> | null;
  /** True where that is only the running mission, which the driver did not choose. */
  isGuess: boolean;
}

export function TransactionForm({ edited, sources, facts, mission, isGuess }: TransactionFormProps) {
  const repository = useRepository();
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
      cover: z.custom<CoverChoice>(),
      repeats: z.enum(["", ...REPEATS]),
      source: fields.source,
      missionId: z.string(),
      note: fields.note,
    }),
    initial: {
      kind: edited?.kind ?? "income",
      amountCents: edited ? editableAmount(edited.amountCents, currency) : "",
      date: edited?.date ?? mission?.day ?? today(),
      source:
        own[edited?.kind ?? "income"] ??
        (mission ? sources.income.preselected : likeliestPayer(facts, sources.income, today())),
      cover: edited && storedCover(edited),
      repeats: "",
      missionId: (edited ? edited.missionId : mission?.id) ?? "",
      note: edited?.note ?? "",
    },
    async save(values) {
      if (values.date !== edited?.date && !(await confirmDoubt(doubtAboutDay(values.date, today()))))
        return false;
      const { kind, amountCents, date, source, note, repeats } = values;
      const entry = {
        id,
        kind,
        amountCents,
        date,
        source,
        note,
        ...paysForOf(values, facts),
        newSourceId: newId(),
      };
      return write(({ transactions, bills }) =>
        repeats && kind === "expense" ? bills.start(entry, repeats) : transactions.save(entry),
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

  // Each type keeps its source and its days while the other one is looked at.
  const ofOtherKind = useRef<Pick<Payment, "source" | "cover">>(null);
  function swapKind() {
    const { kind, source, cover } = getValues();
    const next = ofOtherKind.current ?? { source: sources[kind].preselected, cover: edited && NOTHING_NAMED };
    ofOtherKind.current = { source, cover };
    setValue("source", next.source);
    setValue("cover", next.cover);
  }
  // Money of another day is seldom the running mission's.
  const dropGuess = () => isGuess && !getFieldState("missionId").isTouched && setValue("missionId", "");
  const [kind, date, source, missionId, cover, repeats] = useWatch({
    control,
    name: ["kind", "date", "source", "missionId", "cover", "repeats"],
  });
  const paysFor = paysForOf({ kind, date, source, missionId, cover }, facts);
  const isForOneOrNone = missionId !== "" || (paysFor.coversFrom ?? paysFor.missionId) === null;
  const missionOptions = useMissionOptions(date, missionId);
  // A source that the driver has chosen stays.
  async function preselectSource(chosenId: string) {
    const { clientId } = missionOptions.find(({ value }) => value === chosenId) ?? {};
    const { income } = await repository.sources.choices(clientId);
    if (!edited && clientId && getValues("kind") === "income" && !getFieldState("source").isTouched)
      setValue("source", income.preselected);
  }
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
        onChosen={swapKind}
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
      {isForOneOrNone && (
        <FormChoice
          control={control}
          name="missionId"
          label="Mission"
          options={missionOptions}
          onChosen={(chosenId) => preselectSource(chosenId).catch(showFailure)}
        />
      )}
      {missionId === "" && (
        <CoverField control={control} name="cover" kind={kind} facts={facts} shown={paysFor} />
      )}
      {kind === "expense" &&
        !edited &&
        (repeats === "" ? (
          <Button
            kind="link"
            label="Repeat this bill"
            onPress={() => setValue("repeats", "monthly", { shouldDirty: true })}
          />
        ) : (
          <FormChoice
            control={control}
            name="repeats"
            label="Repeats"
            options={REPEAT_CHOICES}
            segmented
            hint="When it is next due, Home offers to book it."
          />
        ))}
      <FormText control={control} name="note" kind="note" label="Note (optional)" />
    </FormScreen>
  );
}
