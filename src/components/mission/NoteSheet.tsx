import * as z from "zod/mini";
import { fields } from "@/domain/fields";
import type { ActivityNote } from "@/domain/records";

import { useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useRecordId } from "@/hooks/useRecordId";
import { closeSheet } from "@/store/overlays";
import { DeleteButton } from "../shell/DeleteButton";
import { FormText } from "../ui/FormFields";
import { FormSheet } from "../ui/Sheet";
import { useOfferToResume } from "./useOfferToResume";

const schema = z.object({ text: fields.noteText });

export function NoteSheet({ missionId, note }: { missionId: string; note?: ActivityNote }) {
  const write = useWrite();
  const offerToResume = useOfferToResume();
  const id = useRecordId(note);
  const { control, status } = useEntryForm({
    schema,
    initial: { text: note?.text ?? "" },
    save: ({ text }) =>
      write(({ activity }) => activity.saveNote({ id, missionId, text, writtenAt: Date.now() })),
    onSaved() {
      closeSheet();
      if (!note) offerToResume(missionId);
    },
  });
  const actions = note && <DeleteButton noun="note" remove={({ activity }) => activity.removeNote(id)} />;
  return (
    <FormSheet
      title={note ? "Edit note" : "Add note"}
      status={status}
      saveLabel="Save note"
      actions={actions}
    >
      <FormText control={control} name="text" kind="note" label="Note" autoFocus={!note} />
    </FormSheet>
  );
}
