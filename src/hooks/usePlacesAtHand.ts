import { useContext, useEffect, useState } from "react";
import { placesAtHand } from "@/domain/vaultOrder";
import { RepositoryContext } from "./records";

/** The running mission's places. Not through `useRead`: the vault must open whatever state the records are in. */
export function usePlacesAtHand(): string[] {
  const repository = useContext(RepositoryContext);
  const [places, setPlaces] = useState<string[]>([]);
  useEffect(
    () =>
      void repository?.missions
        .open()
        .then(placesAtHand)
        .then(setPlaces, () => {}),
    [repository],
  );
  return places;
}
