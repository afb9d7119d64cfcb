import type { ReactElement } from "react";

export interface Line {
  id: string;
  content: ReactElement;
}

/** What History's one list shows: the missions, or what a search found. */
export interface Listing {
  rows: Line[] | undefined;
  empty: ReactElement;
  onEndReached(): void;
}
