import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";
import { type ListHandle, scrollToRow } from "./List";

/** The ref for a list that scrolls, once, to the row with this id. */
export function useRowInView(rows: readonly { id: string }[], id: string | null | undefined) {
  const ref = useRef<ListHandle>(null);
  const shownId = useRef<typeof id>(null);
  const index = id ? rows.findIndex((row) => row.id === id) : -1;
  // A hidden list has no size to scroll by.
  useFocusEffect(
    useCallback(() => {
      if (index < 0 || shownId.current === id) return;
      shownId.current = id;
      scrollToRow(ref.current, index);
    }, [id, index]),
  );
  return ref;
}
