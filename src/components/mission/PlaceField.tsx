import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";
import { rootCause } from "@/domain/errors";
import { placeText } from "@/domain/mission";
import type { Coordinates } from "@/domain/records";
import { askForLocation } from "@/services/recording/permissions";
import { currentPosition } from "@/services/recording/position";
import { useRecorder } from "@/store/recorder";
import { Button } from "../ui/Button";
import { type Bound, FormText } from "../ui/FormFields";
import { CheckIcon, LocateFixedIcon } from "../ui/icons";

interface Search {
  position?: Coordinates;
  problem?: string;
  /** Set while it runs. */
  pending?: Promise<Coordinates | undefined>;
}

/** The "Use current location" half of a place. `settled` lets Save wait for a search that is under way. */
export function usePlace() {
  const [search, setSearch] = useState<Search>({});

  async function find(): Promise<Search> {
    if (!(await askForLocation())) return { problem: "Location isn't allowed. Type the place instead." };
    const position = await currentPosition();
    return position ? { position } : { problem: "No position was found. Try again, or type the place." };
  }

  function locate() {
    const pending = find()
      .catch((error: unknown): Search => ({ problem: `${rootCause(error)}. Type the place instead.` }))
      .then((found) => (setSearch(found), found.position));
    setSearch({ pending });
  }

  return { ...search, locate, settled: async () => search.pending ?? search.position };
}

interface PlaceFieldProps {
  label: string;
  place: ReturnType<typeof usePlace>;
}

export function PlaceField<Typed extends FieldValues, Values>({
  place,
  ...field
}: Bound<Typed, Values, string> & PlaceFieldProps) {
  const { position, problem, pending, locate } = place;
  const isDenied = useRecorder(({ access }) => access?.foreground === "denied");
  const found = position && placeText(null, position.lat, position.lng);
  return (
    <View className="gap-2">
      <FormText {...field} placeholder="Address or name" hint={problem} />
      {(found || !isDenied) && (
        <Button
          label={found ?? "Use current location"}
          icon={found ? CheckIcon : LocateFixedIcon}
          busy={pending !== undefined}
          onPress={() => pending ?? locate()}
        />
      )}
    </View>
  );
}
