import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import type { SourceChoice } from "@/domain/sourceChoices";
import { Button } from "../ui/Button";
import { Chips } from "../ui/Choices";
import type { Bound } from "../ui/FormFields";
import { Labelled, TextField } from "../ui/TextField";

interface SourceFieldProps {
  options: readonly SourceChoice[];
  /** The entry's own source, which is on offer even if it has been archived or is yet to be stored. */
  own?: SourceChoice;
  /** Where the source is as good as known, the others wait behind one chip. */
  isKnown?: boolean;
}

const keyOf = ({ id, name }: SourceChoice) => id ?? name;

const including = (choices: readonly SourceChoice[], extra: SourceChoice | undefined) =>
  extra?.name && !choices.some((choice) => keyOf(choice) === keyOf(extra)) ? [extra, ...choices] : choices;

/** Picks a source; a typed name becomes one, or brings an archived one back, when the form is saved. */
export function SourceField<Typed extends FieldValues, Values>({
  options,
  own,
  isKnown,
  ...bound
}: Bound<Typed, Values, SourceChoice> & SourceFieldProps) {
  const { field, fieldState } = useController(bound);
  const [chosenBeforeTyping, setChosenBeforeTyping] = useState<SourceChoice | null>(null);
  const { ref, onChange, onBlur: markChosen } = field;
  const value: SourceChoice = field.value;
  const error = fieldState.error?.message;

  function setTyping(isTyping: boolean) {
    markChosen();
    onChange(isTyping ? { id: null, name: "" } : chosenBeforeTyping);
    setChosenBeforeTyping(isTyping ? value : null);
  }

  if (chosenBeforeTyping !== null) {
    return (
      <TextField
        ref={ref}
        label="New source name"
        value={value.name}
        onChangeText={(name) => onChange({ id: null, name })}
        error={error}
        autoFocus
        trailing={<Button kind="link" label="Cancel" onPress={() => setTyping(false)} />}
      />
    );
  }
  // A name that was typed outlives its field, which is made anew when the type or the amount changes.
  const offered = including(including(options, own), value);
  return (
    <Labelled label="Source" error={error}>
      <Chips
        label="Source"
        options={offered.map((source) => ({
          value: keyOf(source),
          label: source.name + (source.id !== null && !options.includes(source) ? " (archived)" : ""),
        }))}
        value={keyOf(value)}
        onChange={(key) => (markChosen(), onChange(offered.find((source) => keyOf(source) === key)))}
        shownAtFirst={isKnown ? 0 : undefined}
        add={{ label: "New source", onPress: () => setTyping(true) }}
      />
    </Labelled>
  );
}
