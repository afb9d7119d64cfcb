import * as z from "zod/mini";
import { fields } from "@/domain/fields";
import { MONEY_KINDS, type Source } from "@/domain/records";
import { useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useRecordId } from "@/hooks/useRecordId";
import { closeSheet } from "@/store/overlays";
import { KIND_OPTIONS } from "../money/kinds";
import { FormChoice, FormText } from "../ui/FormFields";
import { FormSheet } from "../ui/Sheet";
import { ArchiveButton } from "./ArchiveButton";

const schema = z.object({ name: fields.sourceName, kind: z.enum(MONEY_KINDS), archived: z.boolean() });

export function SourceSheet({ source }: { source?: Source }) {
  const write = useWrite();
  const id = useRecordId(source);
  const { control, status, submitWith } = useEntryForm({
    schema,
    initial: {
      name: source?.name ?? "",
      kind: source?.kind ?? "income",
      archived: source?.archived ?? false,
    },
    save: (values) => write((repository) => repository.sources.save({ id, ...values })),
    onSaved: closeSheet,
  });
  return (
    <FormSheet
      title={source ? "Edit source" : "New source"}
      status={status}
      saveLabel="Save source"
      actions={source && <ArchiveButton archived={source.archived} submitWith={submitWith} />}
    >
      <FormText
        control={control}
        name="name"
        label="Source name"
        autoFocus={!source}
        onSubmitEditing={status.submit}
      />
      {!source && <FormChoice control={control} name="kind" label="Type" options={KIND_OPTIONS} segmented />}
    </FormSheet>
  );
}
