// Which vault entries are listed, and in what order. Secrets are never looked at.
import type { MissionDetail } from "./records";
import type { VaultEntry } from "./vault";

/** Sharing one of these says nothing about two places being the same. */
const COMMON_WORDS = new Set(
  (
    "the and for ltd inc llc stop gate door code front back side main north south east west " +
    "street road avenue ave lane drive way court place close unit flat apt"
  ).split(" "),
);

const plain = (text: string) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
const wordsOf = (text: string) => plain(text).match(/[^\s!-/:-@[-`{-~]+/g) ?? [];
/** A short word is a name only in a script such as Chinese. */
const isName = (word: string) =>
  !/^\d+$/.test(word) && !COMMON_WORDS.has(word) && (word.length > 2 || /[\u2e80-\ud7ff]/.test(word));

/** Every word must be found in the title, category or note. */
export function searchVault<Entry extends VaultEntry>(entries: readonly Entry[], query: string): Entry[] {
  const words = plain(query).split(/\s+/);
  return entries.filter((entry) => {
    const text = plain(`${entry.title} ${entry.category} ${entry.note ?? ""}`);
    return words.every((word) => text.includes(word));
  });
}

/** Where the driver may be standing, the likeliest first: the latest stop, those still pending, the client. */
export function placesAtHand(mission: Pick<MissionDetail, "clientName" | "stops"> | null): string[] {
  if (!mission) return [];
  const stops = [...mission.stops].reverse().filter(({ status }, age) => age === 0 || status === "pending");
  return [...stops.map(({ label }) => label), mission.clientName];
}

/** How many words they share, or 0 unless one is a name: a house number only tells neighbours apart. */
function likeness(place: readonly string[], entry: ReadonlySet<string>): number {
  const shared = place.filter((word) => entry.has(word));
  return shared.some(isName) ? shared.length : 0;
}

export interface ListedEntry extends VaultEntry {
  /** The place of the running mission that it matches. */
  place: string | undefined;
}

/** Entries that match a place come first, then those recently used, then the rest by title. */
export function orderVault(
  entries: readonly VaultEntry[],
  places: readonly string[],
  recentIds: readonly string[],
): ListedEntry[] {
  const placeWords = places.map(wordsOf);
  const lastIfMissing = (index: number) => (index < 0 ? Number.MAX_SAFE_INTEGER : index);
  const ranked = entries.map((entry) => {
    const words = new Set(wordsOf(`${entry.title} ${entry.note ?? ""}`));
    const scores = placeWords.map((place) => likeness(place, words));
    const match = scores.findIndex(Boolean);
    return {
      entry: { ...entry, place: places[match] },
      match: lastIfMissing(match),
      score: scores[match] ?? 0,
      age: lastIfMissing(recentIds.indexOf(entry.id)),
    };
  });
  return ranked
    .sort(
      (one, other) =>
        one.match - other.match ||
        other.score - one.score ||
        one.age - other.age ||
        one.entry.title.localeCompare(other.entry.title),
    )
    .map(({ entry }) => entry);
}
