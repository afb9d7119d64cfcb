import { useState } from "react";
import * as z from "zod/mini";
import { newId } from "@/device/ids";
import { formatDay, today } from "@/domain/calendar";
import { fields } from "@/domain/fields";
import type { Mission, MoneyKind } from "@/domain/records";
import type { SourceChoices } from "@/domain/sourceChoices";
import { useSourceChoices } from "@/hooks/reads";
import { useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useFormat } from "@/hooks/useFormat";
import { useRecordId } from "@/hooks/useRecordId";
import { showInLedger } from "@/store/ledger";
import { closeSheet } from "@/store/overlays";
import { useOfferToResume } from "../mission/useOfferToResume";
import { RoundButton } from "../ui/Button";
import { FormText } from "../ui/FormFields";
import { NotebookPenIcon } from "../ui/icons";
import { FormSheet } from "../ui/Sheet";
import { SourceField } from "./SourceField";

interface QuickMoneyProps {
  kind: MoneyKind;
  mission: Pick<Mission, "id" | "day"> | null;
}

/** An amount and Save: dated and linked by the running mission, if there is one. */
export function QuickMoneySheet(props: QuickMoneyProps) {
  const sources = useSourceChoices();
  return sources && <QuickMoneyForm {...props} sources={sources} />;
}

function QuickMoneyForm({ kind, sources, mission }: QuickMoneyProps & { sources: SourceChoices }) {
  const offerToResume = useOfferToResume();
  const write = useWrite();
  const { money, currency } = useFormat();
  const id = useRecordId();
  // Folded away, so that Save stays above the keypad on a small phone.
  const [hasNote, setHasNote] = useState(false);
  const date = mission?.day ?? today();
  const { control, status } = useEntryForm({
    schema: z.object({
      amountCents: fields.amountCents(currency),
      source: fields.source,
      note: fields.note,
    }),
    initial: { amountCents: "", source: sources[kind].preselected, note: "" },
    save: (values) =>
      write(({ transactions }) =>
        transactions.save({
          ...values,
          id,
          kind,
          date,
          missionId: mission?.id ?? null,
          newSourceId: newId(),
        }),
      ),
    onSaved({ source }) {
      closeSheet();
      showInLedger({ id, kind, date, source });
      offerToResume(mission?.id ?? null);
    },
  });
  return (
    <FormSheet
      title={`Add ${kind}`}
      status={status}
      saveLabel={`Save ${kind}`}
      actions={
        !hasNote && <RoundButton label="Add a note" icon={NotebookPenIcon} onPress={() => setHasNote(true)} />
      }
    >
      <FormText
        control={control}
        name="amountCents"
        kind="number"
        label="Amount"
        placeholder={money(0)}
        hint={date === today() ? undefined : `Dated ${formatDay(date)}, the mission's day.`}
        autoFocus
        onSubmitEditing={status.submit}
      />
      <SourceField control={control} name="source" options={sources[kind].options} />
      {hasNote && <FormText control={control} name="note" label="Note (optional)" autoFocus />}
    </FormSheet>
  );
}
