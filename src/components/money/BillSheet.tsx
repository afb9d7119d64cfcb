import * as z from "zod/mini";
import type { NamedBill } from "@/database/queries/bills";
import { newId } from "@/device/ids";
import { today } from "@/domain/calendar";
import { fields } from "@/domain/fields";
import { editableAmount } from "@/domain/money";
import { REPEATS } from "@/domain/records";
import type { SourcesOfKind } from "@/domain/sourceChoices";
import { useSourceChoices } from "@/hooks/reads";
import { useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useFormat } from "@/hooks/useFormat";
import { useRecordId } from "@/hooks/useRecordId";
import { closeSheet } from "@/store/overlays";
import { DeleteButton } from "../shell/DeleteButton";
import { FormChoice, FormDay, FormText } from "../ui/FormFields";
import { FormSheet } from "../ui/Sheet";
import { REPEAT_OPTIONS } from "./kinds";
import { SourceField } from "./SourceField";

export function BillSheet({ bill }: { bill?: NamedBill }) {
  const sources = useSourceChoices();
  return sources && <BillForm bill={bill} sources={sources.expense} />;
}

function BillForm({ bill, sources }: { bill: NamedBill | undefined; sources: SourcesOfKind }) {
  const write = useWrite();
  const { money, currency } = useFormat();
  const id = useRecordId(bill);
  const own = bill && { id: bill.sourceId, name: bill.name };
  const { control, status } = useEntryForm({
    schema: z.object({
      amountCents: fields.amountCents(currency),
      source: fields.source,
      repeats: z.enum(REPEATS),
      dueDay: fields.day,
      note: fields.note,
    }),
    initial: {
      amountCents: bill ? editableAmount(bill.amountCents, currency) : "",
      source: own ?? sources.preselected,
      repeats: bill?.repeats ?? "monthly",
      dueDay: bill?.dueDay ?? today(),
      note: bill?.note ?? "",
    },
    save(values) {
      const firstDay =
        bill?.dueDay === values.dueDay && bill.repeats === values.repeats ? bill.firstDay : values.dueDay;
      return write(({ bills }) => bills.save({ ...values, id, firstDay, newSourceId: newId() }));
    },
    onSaved: closeSheet,
  });
  const actions = bill && (
    <DeleteButton
      noun="bill"
      message="It stops repeating. What it has booked stays."
      remove={({ bills }) => bills.remove(id)}
    />
  );
  return (
    <FormSheet
      title={bill ? "Edit bill" : "New bill"}
      status={status}
      saveLabel="Save bill"
      actions={actions}
    >
      <FormText
        control={control}
        name="amountCents"
        kind="number"
        label="Amount"
        placeholder={money(0)}
        autoFocus={!bill}
      />
      <SourceField control={control} name="source" options={sources.options} own={own} />
      <FormChoice control={control} name="repeats" label="Repeats" options={REPEAT_OPTIONS} segmented />
      <FormDay control={control} name="dueDay" label="Next due" />
      <FormText control={control} name="note" label="Note (optional)" />
    </FormSheet>
  );
}
