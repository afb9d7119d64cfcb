import { type FieldValues, useController } from "react-hook-form";
import { openSheet } from "@/store/overlays";
import { ClientSheet } from "../setup/ClientSheet";
import { VehicleSheet } from "../setup/VehicleSheet";
import { type Bound, FormChoice } from "../ui/FormFields";

const PARTIES = {
  client: { label: "Client", NewSheet: ClientSheet },
  vehicle: { label: "Vehicle", NewSheet: VehicleSheet },
};

interface PartyFieldProps {
  party: keyof typeof PARTIES;
  choices: readonly { id: string; name: string }[];
  onChosen?(id: string): void;
}

/** Picks the mission's client or vehicle, or adds one without leaving the form. */
export function PartyField<Typed extends FieldValues, Values>({
  party,
  choices,
  onChosen,
  ...bound
}: Bound<Typed, Values, string> & PartyFieldProps) {
  const { field } = useController(bound);
  const { label, NewSheet } = PARTIES[party];
  function chooseNew(id: string) {
    field.onChange(id);
    onChosen?.(id);
  }
  return (
    <FormChoice
      {...bound}
      label={label}
      options={choices.map(({ id, name }) => ({ value: id, label: name }))}
      onChosen={onChosen}
      add={{ label: `New ${party}`, onPress: () => openSheet(<NewSheet onSaved={chooseNew} />) }}
    />
  );
}
