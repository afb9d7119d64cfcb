import { useState } from "react";
import { type Control, useWatch } from "react-hook-form";
import * as z from "zod/mini";
import { vaultFields } from "@/domain/vault";
import { goBack } from "@/hooks/navigation";
import { showFailure } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useRecordId } from "@/hooks/useRecordId";
import { deleteEntry, saveEntry, unlockedEntries } from "@/services/vault/entries";
import { confirm } from "@/store/overlays";
import { RoundButton } from "../ui/Button";
import { FormChoice, FormText } from "../ui/FormFields";
import { FormScreen } from "../ui/FormScreen";
import { TrashIcon } from "../ui/icons";
import { CATEGORY_OPTIONS } from "./categories";
import { RevealedSecret } from "./RevealedSecret";
import { SecretButtons } from "./SecretButtons";
import { VaultGate } from "./VaultGate";

const schema = z.object(vaultFields);

interface SecretFieldProps {
  id: string;
  control: Control<z.input<typeof schema>, unknown, z.output<typeof schema>>;
}

function SecretField({ id, control }: SecretFieldProps) {
  const [isRevealed, setRevealed] = useState(false);
  const secret = useWatch({ control, name: "secret" });
  return (
    <>
      <FormText
        control={control}
        name="secret"
        kind="private"
        label="Secret"
        secureTextEntry={!isRevealed}
        trailing={
          <SecretButtons
            id={id}
            name="secret"
            secret={secret}
            isRevealed={isRevealed}
            onReveal={setRevealed}
          />
        }
      />
      {isRevealed && secret !== "" && <RevealedSecret secret={secret} />}
    </>
  );
}

/** Must first be drawn while the vault is unlocked. */
export function EntryForm({ entryId }: { entryId: string | undefined }) {
  const [edited] = useState(() => unlockedEntries().find(({ id }) => id === entryId));
  const id = useRecordId(edited);
  const { control, status } = useEntryForm({
    schema,
    initial: {
      title: edited?.title ?? "",
      category: edited?.category ?? "gate",
      secret: edited?.secret ?? "",
      note: edited?.note ?? "",
    },
    save: (values) => saveEntry({ ...values, id, updatedAt: Date.now() }),
    onSaved: goBack,
  });

  async function askAndDelete() {
    const isSure = await confirm({
      title: "Delete this entry?",
      message: "This can't be undone.",
      label: "Delete",
      isDestructive: true,
    });
    if (isSure) await deleteEntry(id).then(() => status.leave(goBack), showFailure);
  }
  // The gate is inside the form, so that what was typed outlives a lock.
  return (
    <VaultGate hasUnsavedText={status.hasUnsavedText}>
      <FormScreen
        title={edited ? "Edit entry" : "New entry"}
        status={status}
        saveLabel="Save entry"
        actions={edited && <RoundButton label="Delete entry" icon={TrashIcon} onPress={askAndDelete} />}
      >
        <FormText control={control} name="title" kind="private" label="Title" autoFocus={!edited} />
        <FormChoice control={control} name="category" label="Category" options={CATEGORY_OPTIONS} segmented />
        <SecretField id={id} control={control} />
        <FormText control={control} name="note" kind="private" multiline label="Note (optional)" />
      </FormScreen>
    </VaultGate>
  );
}
