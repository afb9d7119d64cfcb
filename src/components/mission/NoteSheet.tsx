import * as z from "zod/mini";
import { fields } from "@/domain/fields";
import type { ActivityNote } from "@/domain/records";
import { MISSION_KEYS } from "@/hooks/reads";
import { useWrite } from "@/hooks/records";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useRecordId } from "@/hooks/useRecordId";
import { closeSheet } from "@/store/overlays";
import { DeleteButton } from "../ui/DeleteButton";
import { FormText } from "../ui/FormFields";
import { FormSheet } from "../ui/Sheet";

const schema = z.object({ text: fields.noteText });

export function NoteSheet({ missionId, note }: { missionId: string; note?: ActivityNote }) {
  const write = useWrite(MISSION_KEYS);
  const id = useRecordId(note);
  const { control, status } = useEntryForm({
    schema,
    initial: { text: note?.text ?? "" },
    save: ({ text }) =>
      write(({ activity }) => activity.saveNote({ id, missionId, text, writtenAt: Date.now() })),
    onSaved: closeSheet,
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
