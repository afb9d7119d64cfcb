import * as z from "zod/mini";
import { pinField } from "@/domain/vault";
import { useEntryForm } from "@/hooks/useEntryForm";
import { changePin, setFirstPin } from "@/services/vault/access";
import { closeSheet, showToast } from "@/store/overlays";
import { FormText } from "../ui/FormFields";
import { FormSheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

const pinSchema = z.object({ pin: pinField });

/** A form for the present PIN. `check` throws if it is wrong. */
export function usePinForm(check: (pin: string) => Promise<void>, onAccepted: () => void) {
  const form = useEntryForm({
    schema: pinSchema,
    initial: { pin: "" },
    save: ({ pin }): Promise<void> => check(pin).finally(() => form.resetField("pin")),
    onSaved: onAccepted,
  });
  const field = (
    <FormText
      control={form.control}
      name="pin"
      kind="pin"
      label="PIN"
      autoFocus
      onSubmitEditing={form.status.submit}
    />
  );
  // A half-typed PIN is not worth a question.
  return { field, status: { ...form.status, hasUnsavedText: () => false } };
}

export function PinSheet({ reason, check }: { reason: string; check(pin: string): Promise<void> }) {
  const { field, status } = usePinForm(check, closeSheet);
  return (
    <FormSheet title="Enter your PIN" status={status} saveLabel="Confirm">
      <Text tone="soft">{reason}</Text>
      {field}
    </FormSheet>
  );
}

const newPinSchema = (hasPin: boolean) =>
  z
    .object({ pin: hasPin ? pinField : z.string(), next: pinField, again: z.string() })
    .check(
      z.refine(({ next, again }) => next === again, { path: ["again"], message: "The two PINs differ." }),
    );

interface NewPinSheetProps {
  hasPin: boolean;
  reason?: string;
  /** Takes a first PIN in place of storing it. */
  onChosen?(pin: string): void;
}

export function NewPinSheet({ hasPin, reason, onChosen }: NewPinSheetProps) {
  const { control, status } = useEntryForm({
    schema: newPinSchema(hasPin),
    initial: { pin: "", next: "", again: "" },
    save: async ({ pin, next }) => (hasPin ? changePin(pin, next) : (onChosen ?? setFirstPin)(next)),
    onSaved() {
      closeSheet();
      if (hasPin) showToast("PIN changed");
    },
  });
  return (
    <FormSheet title={hasPin ? "Change the PIN" : "Set a PIN"} status={status} saveLabel="Save PIN">
      {reason && <Text tone="soft">{reason}</Text>}
      {hasPin && <FormText control={control} name="pin" kind="pin" label="Current PIN" autoFocus />}
      <FormText
        control={control}
        name="next"
        kind="pin"
        label="New PIN"
        hint="4 to 8 digits. If you forget it, the vault can only be erased."
        autoFocus={!hasPin}
      />
      <FormText
        control={control}
        name="again"
        kind="pin"
        label="New PIN again"
        onSubmitEditing={status.submit}
      />
    </FormSheet>
  );
}
