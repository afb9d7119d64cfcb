import * as z from "zod/mini";
import { fields } from "@/domain/fields";
import type { Client } from "@/domain/records";
import { useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useRecordId } from "@/hooks/useRecordId";
import { closeSheet } from "@/store/overlays";
import { DeleteButton } from "../shell/DeleteButton";
import { FormText } from "../ui/FormFields";
import { FormSheet } from "../ui/Sheet";

const schema = z.object({ name: fields.clientName, notes: fields.note });

export function ClientSheet({ client, onSaved }: { client?: Client; onSaved?(id: string): void }) {
  const write = useWrite();
  const id = useRecordId(client);
  const { control, status } = useEntryForm({
    schema,
    initial: { name: client?.name ?? "", notes: client?.notes ?? "" },
    async save(values) {
      const savedId = await write(({ clients }) => clients.save({ id, ...values }));
      onSaved?.(savedId);
    },
    onSaved: closeSheet,
  });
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
    </FormSheet>
  );
}
