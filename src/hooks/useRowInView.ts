import { useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";
import type { FlatList } from "react-native";

const RETRY_MS = 80;

/** Props for a list that scrolls, once, to the row with this id. */
export function useRowInView<Item extends { id: string }>(
  rows: readonly Item[],
  id: string | null | undefined,
) {
  const ref = useRef<FlatList<Item>>(null);
  const shownId = useRef<string | null>(null);
  const index = id ? rows.findIndex((row) => row.id === id) : -1;
  // A hidden list has no size to scroll by.
  const isFocused = useIsFocused();
  const scrollTo = (row: number) =>
    ref.current?.scrollToIndex({ index: row, viewPosition: 0.6, animated: false });

  useEffect(() => {
    if (index < 0 || !isFocused || shownId.current === id) return;
    shownId.current = id ?? null;
    scrollTo(index);
  }, [id, index, isFocused]);

  // A row that is not drawn yet has no place: go as far as the list reaches, and try again.
  function onScrollToIndexFailed(failed: { index: number; averageItemLength: number }) {
    ref.current?.scrollToOffset({ offset: failed.index * failed.averageItemLength, animated: false });
    setTimeout(() => {
      const item = ref.current?.props.data?.[failed.index];
      if (item?.id === shownId.current) scrollTo(failed.index);
    }, RETRY_MS);
  }
  return { ref, onScrollToIndexFailed };
}
