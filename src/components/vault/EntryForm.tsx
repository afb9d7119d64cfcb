import { useState } from "react";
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
import { CopyIcon, EyeIcon, EyeOffIcon, TrashIcon } from "../ui/icons";
import { CATEGORY_OPTIONS, copyWithToast } from "./entryActions";

const schema = z.object(vaultFields);

export function EntryForm({ entryId }: { entryId: string | undefined }) {
  const [edited] = useState(() => unlockedEntries().find(({ id }) => id === entryId));
  const [isRevealed, setRevealed] = useState(false);
  const id = useRecordId(edited);
  const { control, status, getValues } = useEntryForm({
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
  const secretButtons = (
    <>
      <RoundButton
        label={isRevealed ? "Hide secret" : "Reveal secret"}
        icon={isRevealed ? EyeOffIcon : EyeIcon}
        onPress={() => setRevealed(!isRevealed)}
      />
      <RoundButton label="Copy secret" icon={CopyIcon} onPress={() => copyWithToast(getValues("secret"))} />
    </>
  );
  return (
    <FormScreen
      title={edited ? "Edit entry" : "New entry"}
      status={status}
      saveLabel="Save entry"
      actions={edited && <RoundButton label="Delete entry" icon={TrashIcon} onPress={askAndDelete} />}
    >
      <FormText control={control} name="title" kind="private" label="Title" autoFocus={!edited} />
      <FormChoice control={control} name="category" label="Category" options={CATEGORY_OPTIONS} segmented />
      <FormText
        control={control}
        name="secret"
        kind="private"
        label="Secret"
        secureTextEntry={!isRevealed}
        trailing={secretButtons}
      />
      <FormText control={control} name="note" kind="private" multiline label="Note (optional)" />
    </FormScreen>
  );
}
