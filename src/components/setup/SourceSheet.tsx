import { useWatch } from "react-hook-form";
import * as z from "zod/mini";
import { soundsLikeRunningCost } from "@/domain/earned/sourceNames";
import { fields } from "@/domain/fields";
import { MONEY_KINDS, type Source } from "@/domain/records";
import { useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useRecordId } from "@/hooks/useRecordId";
import { closeSheet } from "@/store/overlays";
import { KIND_OPTIONS } from "../money/kinds";
import { FormChoice, FormText } from "../ui/FormFields";
import { FuelIcon } from "../ui/icons";
import { SwitchRow } from "../ui/Row";
import { FormSheet } from "../ui/Sheet";
import { ArchiveButton } from "./ArchiveButton";

const schema = z.object({
  name: fields.sourceName,
  kind: z.enum(MONEY_KINDS),
  archived: z.boolean(),
  isRunningCost: z.nullable(z.boolean()),
});

export function SourceSheet({ source }: { source?: Source }) {
  const write = useWrite();
  const id = useRecordId(source);
  const { control, status, submitWith, setValue } = useEntryForm({
    schema,
    initial: {
      name: source?.name ?? "",
      kind: source?.kind ?? "income",
      archived: source?.archived ?? false,
      // Null while a new source follows its name.
      isRunningCost: source?.isRunningCost ?? null,
    },
    save: ({ isRunningCost, ...values }) =>
      write(({ sources }) =>
        sources.save({ id, ...values, ...(isRunningCost !== null && { isRunningCost }) }),
      ),
    onSaved: closeSheet,
  });
  const [name, kind, isRunningCost] = useWatch({ control, name: ["name", "kind", "isRunningCost"] });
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
      {kind === "expense" && (
        <SwitchRow
          title="Running cost"
          detail="Shared by all of the month's missions, as fuel is, whichever one it was paid on."
          icon={FuelIcon}
          tone="danger"
          value={isRunningCost ?? soundsLikeRunningCost(name)}
          onChange={(isOn) => setValue("isRunningCost", isOn, { shouldDirty: true })}
        />
      )}
    </FormSheet>
  );
}
