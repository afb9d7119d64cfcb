import * as z from "zod/mini";
import { fields } from "@/domain/fields";
import { useSettings, useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { closeSheet } from "@/store/overlays";
import { FormText } from "../ui/FormFields";
import { FormSheet } from "../ui/Sheet";

const schema = z.object({ currency: fields.currency });

export function CurrencySheet() {
  const write = useWrite();
  const { control, status } = useEntryForm({
    schema,
    initial: { currency: useSettings().currency },
    save: (values) => write(({ settings }) => settings.update(values)),
    onSaved: closeSheet,
  });
  return (
    <FormSheet title="Currency" status={status}>
      <FormText
        control={control}
        name="currency"
        label="Currency symbol"
        hint="Such as $, € or CHF. Amounts are not converted."
        autoFocus
        selectTextOnFocus
        onSubmitEditing={status.submit}
      />
    </FormSheet>
  );
}
