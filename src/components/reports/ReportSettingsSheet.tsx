import * as z from "zod/mini";
import { today } from "@/domain/calendar";
import { fields } from "@/domain/fields";
import { useSettings, useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { closeSheet } from "@/store/overlays";
import { FormDay, FormText } from "../ui/FormFields";
import { FormSheet } from "../ui/Sheet";

const schema = z.object({
  reportName: fields.reportName,
  yearStart: z.pipe(
    z.pipe(
      fields.day,
      z.transform((day) => day.slice(5)),
    ),
    fields.yearStart,
  ),
});

export function ReportSettingsSheet() {
  const write = useWrite();
  const { reportName, yearStart } = useSettings();
  const { control, status } = useEntryForm({
    schema,
    initial: { reportName: reportName ?? "", yearStart: `${today().slice(0, 4)}-${yearStart}` },
    save: (change) => write(({ settings }) => settings.update(change)),
    onSaved: closeSheet,
  });
  return (
    <FormSheet title="Report settings" status={status}>
      <FormDay control={control} name="yearStart" label="Every year begins on this day" />
      <FormText
        control={control}
        name="reportName"
        label="Your name or business (optional)"
        hint="Printed at the top of each report."
      />
    </FormSheet>
  );
}
