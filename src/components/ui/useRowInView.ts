import { useFocusEffect } from "expo-router";
import { type RefObject, useCallback, useRef } from "react";
import { type ListHandle, scrollToRow } from "./List";

/** Scrolls the list, once, to the row with this id. */
export function useRowInView(
  list: RefObject<ListHandle | null>,
  rows: readonly { id: string }[],
  id: string | null,
) {
  const shownId = useRef<typeof id>(null);
  const index = id ? rows.findIndex((row) => row.id === id) : -1;
  // A hidden list has no size to scroll by.
  useFocusEffect(
    useCallback(() => {
      if (index < 0 || shownId.current === id) return;
      shownId.current = id;
      scrollToRow(list.current, index);
    }, [list, id, index]),
  );
}
