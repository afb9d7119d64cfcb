import { useState } from "react";

/** The touched item of a chart. It lapses by itself when a new period no longer has that key. */
export function useSelection<Item>(items: readonly Item[], keyOf: (item: Item) => string | number) {
  const [key, setKey] = useState<string | number>();
  const index = items.findIndex((item) => keyOf(item) === key);
  const select = (item: Item | undefined) => setKey(item && keyOf(item));
  return {
    selected: items[index],
    select,
    step: (by: -1 | 1) => select(items.at(index < 0 ? Math.min(0, by) : (index + by) % items.length)),
  };
}
