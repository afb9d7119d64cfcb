import { type FieldValues, useController } from "react-hook-form";
import { openSheet } from "@/store/overlays";
import { ClientSheet } from "../setup/ClientSheet";
import { VehicleSheet } from "../setup/VehicleSheet";
import { type Bound, FormChoice } from "../ui/FormFields";

const PARTIES = {
  client: { label: "Client", away: "deleted", NewSheet: ClientSheet },
  vehicle: { label: "Vehicle", away: "archived", NewSheet: VehicleSheet },
};

interface PartyFieldProps {
  party: keyof typeof PARTIES;
  /** `isAway` marks a deleted client or an archived vehicle that the mission still has. */
  choices: readonly { id: string; name: string; isAway?: boolean }[];
}

/** Picks the mission's client or vehicle, or adds one without leaving the form. */
export function PartyField<Typed extends FieldValues, Values>({
  party,
  choices,
  ...bound
}: Bound<Typed, Values, string> & PartyFieldProps) {
  const { field } = useController(bound);
  const { label, away, NewSheet } = PARTIES[party];
  return (
    <FormChoice
      {...bound}
      label={label}
      options={choices.map(({ id, name, isAway }) => ({
        value: id,
        label: isAway ? `${name} (${away})` : name,
      }))}

      add={{ label: `New ${party}`, onPress: () => openSheet(<NewSheet onSaved={field.onChange} />) }}
    />
  );
}
