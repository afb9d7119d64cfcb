import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { Button } from "../ui/Button";
import { Chips } from "../ui/Choices";
import { type Bound, FormText } from "../ui/FormFields";
import { Labelled } from "../ui/TextField";

/** Picks a source by name; a typed name becomes a source when the form is saved. */
export function SourceField<Typed extends FieldValues, Values>({
  names,
  ...bound
}: Bound<Typed, Values, string> & { names: readonly string[] }) {
  const { field, fieldState } = useController(bound);
  const [chosenBeforeTyping, setChosenBeforeTyping] = useState<string | null>(null);
  const value: string = field.value;

  function setTyping(isTyping: boolean) {
    field.onChange(isTyping ? "" : chosenBeforeTyping);
    setChosenBeforeTyping(isTyping ? value : null);
  }

  if (chosenBeforeTyping !== null) {
    const back = <Button kind="link" label="Cancel" onPress={() => setTyping(false)} />;
    return <FormText {...bound} label="New source name" autoFocus trailing={back} />;
  }
  // An edited entry may have an archived source.
  const options = [...new Set([...names, value])]
    .filter(Boolean)
    .map((name) => ({ value: name, label: name }));
  return (
    <Labelled label="Source" error={fieldState.error?.message}>
      <Chips
        label="Source"
        options={options}
        value={value}
        onChange={field.onChange}
        add={{ label: "New source", onPress: () => setTyping(true) }}
      />
    </Labelled>
  );
}
