import { useState } from "react";
import { useController } from "react-hook-form";
import * as z from "zod/mini";
import { editableRate, hasRates, USUAL_TERMS } from "@/domain/clientRates";
import { fields } from "@/domain/fields";
import { type Client, PAY_TIMINGS } from "@/domain/records";
import { UNIT_NAMES } from "@/domain/units";
import { useRead, useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useFormat } from "@/hooks/useFormat";
import { useRecordId } from "@/hooks/useRecordId";
import { closeSheet } from "@/store/overlays";
import { DeleteButton } from "../shell/DeleteButton";
import { Button } from "../ui/Button";
import { FormText } from "../ui/FormFields";
import { HourglassIcon } from "../ui/icons";
import { SwitchRow } from "../ui/Row";
import { FormSheet } from "../ui/Sheet";

interface ClientSheetProps {
  client?: Client;
  /** Opens with its rates in view, even if it has none. */
  isForRates?: boolean;
  onSaved?(id: string): void;
}

export function ClientSheet({ client, isForRates, onSaved }: ClientSheetProps) {
  const write = useWrite();
  const id = useRecordId(client);
  const { currency, unit } = useFormat();
  const terms = client ?? USUAL_TERMS;
  const rateUnit = terms.perDistanceMills === null ? unit : terms.rateUnit;
  const [showsTerms, setShowsTerms] = useState(isForRates || hasRates(terms));
  const isPaidLater = useRead(["paysLater", id], ({ payouts }) => payouts.paysLater(id));
  const rate = fields.optionalRateMills(currency);
  const { control, status } = useEntryForm({
    schema: z.object({
      name: fields.clientName,
      notes: fields.note,
      payTiming: z.enum(PAY_TIMINGS),
      perStopMills: rate,
      perHourMills: rate,
      perDistanceMills: rate,
    }),
    initial: {
      name: client?.name ?? "",
      notes: client?.notes ?? "",
      payTiming: terms.payTiming,
      perStopMills: editableRate(terms.perStopMills),
      perHourMills: editableRate(terms.perHourMills),
      perDistanceMills: editableRate(terms.perDistanceMills),
    },
    async save(values) {
      const savedId = await write(({ clients }) => clients.save({ id, ...values, rateUnit }));
      onSaved?.(savedId);
    },
    onSaved: closeSheet,
  });
  const { field: payTiming } = useController({ control, name: "payTiming" });
  const actions = client && (
    <DeleteButton
      noun="client"
      message="It leaves the pickers. Past missions keep its name."
      remove={(repository) => repository.clients.remove(id)}
    />
  );
  return (
    <FormSheet
      title={client ? "Edit client" : "New client"}
      status={status}
      saveLabel="Save client"
      actions={actions}
    >
      <FormText
        control={control}
        name="name"
        label="Client name"
        placeholder="Company, platform or customer"
        autoFocus={!client}
        onSubmitEditing={status.submit}
      />
      <FormText control={control} name="notes" label="Client notes (optional)" />
      {showsTerms ? (
        <>
          <SwitchRow
            title="Pays later"
            detail="Its missions await a payout, and stay out of rates until then."
            icon={HourglassIcon}
            tone="warning"
            value={payTiming.value === "byRecords" ? isPaidLater === true : payTiming.value === "later"}
            onChange={(isOn) => payTiming.onChange(isOn ? "later" : "atOnce")}
          />
          <FormText
            control={control}
            name="perStopMills"
            kind="number"
            label="Rate per done stop"
            suffix={currency}
          />
          <FormText
            control={control}
            name="perHourMills"
            kind="number"
            label="Rate per hour"
            suffix={currency}
          />
          <FormText
            control={control}
            name="perDistanceMills"
            kind="number"
            label={`Rate per ${UNIT_NAMES[rateUnit].one}`}
            suffix={currency}
            hint="Fill in any that apply. End Mission offers their sum. Statements use them for past work too."
          />
        </>
      ) : (
        <Button kind="link" label="How it pays (optional)" onPress={() => setShowsTerms(true)} />
      )}
    </FormSheet>
  );
}
