// History's search. SQLite ignores the case of ASCII letters only and its web build has no full-text index,
// so the texts are read once and matched here.
import type { Earned } from "./earned/model";
import type { MissionSummary, Stop } from "./records";

/** A mission's texts come as lines, and a stop's line begins with its number and status. */
export const LINE_END = "\x1e";
export const TEXT_START = "\x1f";

export interface MissionTexts {
  id: string;
  /** Its client, places, purpose and notes. */
  own: string;
  stops: string;
}

export interface Search {
  text: string;
  onlyFailed: boolean;
}

export interface Hit {
  id: string;
  isMatch: boolean;
  stopSeqs: number[];
}

/** A mission that was found, for its own texts or its stops'. */
export interface Found {
  id: string;
  mission: MissionSummary;
  /** Only where its own texts match, since what it earned takes a month of records to work out. */
  row: Earned<MissionSummary> | undefined;
  stops: Stop[];
  /** Matching stops beyond those that are listed. */
  moreStops: number;
}

const PLAIN_LETTERS: Record<string, string> = { ß: "ss", ø: "o", ł: "l", đ: "d", ı: "i", ς: "σ", "’": "'" };

/** Without case and accents, which a hurried thumb leaves out. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  if (!/[^\0-\x7f]/.test(lower)) return lower;
  return lower.normalize("NFD").replace(/[\u0300-\u036fßøłđıς’]/g, (mark) => PLAIN_LETTERS[mark] ?? "");
}

const FAILED = `failed${TEXT_START}`;

/** Every word must be in a stop or its mission, and one of them in the stop unless only failed ones are wanted. */
function stopsMatching({ own, stops }: MissionTexts, words: readonly string[], onlyFailed: boolean) {
  const needed = words.filter((word) => !own.includes(word));
  const isWanted = (text: string) =>
    needed.every((word) => text.includes(word)) && (onlyFailed || words.some((word) => text.includes(word)));
  if ((onlyFailed && !stops.includes(FAILED)) || !isWanted(stops)) return [];
  const seqs: number[] = [];
  // Going from one place of the longest word to the next spares cutting every line out.
  const sought = onlyFailed ? FAILED : needed[0];
  for (let at = 0; (at = stops.indexOf(sought ?? TEXT_START, at)) >= 0;) {
    const start = stops.lastIndexOf(LINE_END, at) + 1;
    at = stops.indexOf(LINE_END, at);
    const line = stops.slice(start, at);
    const textAt = line.indexOf(TEXT_START);
    if (textAt > 0 && isWanted(line.slice(textAt))) seqs.push(parseInt(line, 10));
  }
  return seqs.sort((one, other) => one - other);
}

/** The first missions that match, in the order of their folded texts. */
export function findIn(texts: readonly MissionTexts[], { text, onlyFailed }: Search, limit: number): Hit[] {
  const words = (fold(text).match(/[^\s\x1e\x1f]+/g) ?? []).sort((one, other) => other.length - one.length);
  const hits: Hit[] = [];
  for (const mission of texts) {
    const isMatch = !onlyFailed && words.every((word) => mission.own.includes(word));
    const stopSeqs = stopsMatching(mission, words, onlyFailed);
    if ((isMatch || stopSeqs.length > 0) && hits.push({ id: mission.id, isMatch, stopSeqs }) === limit) break;
  }
  return hits;
}
