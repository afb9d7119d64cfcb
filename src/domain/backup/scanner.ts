// Cuts a backup into its top-level values and the records of its lists, holding one at a time. It only finds where
// each ends; JSON.parse reads them, several times faster than a streaming parser written in JavaScript.
import { RuleError } from "../errors";
import { formatNumber } from "../numberFormat";
import { LIMITS } from "./format";

export interface Scanned {
  key: string;
  /** Its place in a list; null for a top-level value. A list follows its records, as an empty one. */
  index: number | null;
  value: unknown;
}

export interface Scanner {
  /** Returns the values that these bytes complete. */
  write(bytes: Uint8Array): Scanned[];
  /** Throws unless the file was whole. */
  end(): void;
}

export const NOT_A_BACKUP = "This file is not a Courier Mileage backup.";

const BYTE_ORDER_MARK = "\ufeff";

const isBlank = (text: string) => !/[^ \t\r\n]/.test(text);
const member = (text: string) => Object.entries(JSON.parse(`{${text}}`) as object)[0];

/** Whether the backslashes between `from` and `at` escape the character at `at`. */
function isEscaped(text: string, from: number, at: number): boolean {
  let first = at;
  while (first > from && text[first - 1] === "\\") first--;
  return (at - first) % 2 === 1;
}

/** Just past the end of the string that `from` is in. Past the text's end by 1 if it goes on, by 2 mid-escape. */
function afterString(text: string, from: number): number {
  for (let at = text.indexOf('"', from); at >= 0; at = text.indexOf('"', at + 1))
    if (!isEscaped(text, from, at)) return at + 1;
  return Math.max(from, text.length + Number(isEscaped(text, from, text.length))) + 1;
}

export function createScanner(): Scanner {
  const decoder = new TextDecoder("utf-8", { fatal: true, ignoreBOM: true });
  /** The start of the unfinished value, from the text before. */
  let held = "";
  /** Where the next text takes up a string that the last one ended in, or -1. */
  let stringGoesOnAt = -1;
  let depth = 0;
  /** Commas and brackets in the unfinished value. Parsed, each costs far more memory than its few bytes. */
  let values = 0;
  let stage: "before" | "first member" | "more members" | "after" = "before";
  let list: { key: string; length: number } | null = null;
  let found: Scanned[] = [];

  function endMember(text: string, mark: string) {
    const [key, value] = member(text) ?? [];
    if (key !== undefined) found.push({ key, index: null, value });
    else if (mark === "," || stage === "more members") throw new Error("a value is missing");
    if (mark === "]") throw new Error("its brackets don't match");
    stage = mark === "," ? "more members" : "after";
  }

  function endRecord(text: string, mark: string, within: NonNullable<typeof list>) {
    if (mark === "," || within.length > 0 || !isBlank(text))
      found.push({ key: within.key, index: within.length++, value: JSON.parse(text) });
    if (mark !== ",") [held, list] = [`${JSON.stringify(within.key)}:[${mark}`, null];
  }

  function countValue() {
    if (++values > LIMITS.recordValues)
      throw new RuleError(
        `A record in the file holds more than ${formatNumber(LIMITS.recordValues)} values.`,
      );
  }

  function cut(text: string) {
    let from = 0;
    function takeUpTo(end: number) {
      const taken = held + text.slice(from, end - 1);
      [held, from, values] = ["", end, 0];
      return taken;
    }
    let at = stringGoesOnAt < 0 ? 0 : afterString(text, stringGoesOnAt);
    while (at < text.length) {
      const mark = text.charAt(at++);
      if (depth === 0) {
        if (mark === "{" && stage === "before") [stage, depth] = ["first member", 1];
        else if (!isBlank(mark) && mark !== BYTE_ORDER_MARK) throw new Error("it is not one JSON object");
        from = at;
      } else if (mark === '"') {
        at = afterString(text, at);
      } else if (mark === "{" || mark === "[") {
        if (++depth > LIMITS.nesting)
          throw new RuleError(`The file is nested more than ${LIMITS.nesting} levels deep.`);
        countValue();
        if (depth === 2 && mark === "[") list = { key: member(`${takeUpTo(at)}[]`)?.[0] ?? "", length: 0 };
      } else if (mark === "," || mark === "}" || mark === "]") {
        if (depth === 1) endMember(takeUpTo(at), mark);
        else if (depth === 2 && list) endRecord(takeUpTo(at), mark, list);
        else if (mark === ",") countValue();
        if (mark !== ",") depth--;
      }
    }
    held += text.slice(from);
    stringGoesOnAt = at - text.length - 1;
  }

  return {
    write(bytes) {
      if (held.length > LIMITS.recordBytes)
        throw new RuleError(`A record in the file is larger than ${LIMITS.recordBytes / 1024 ** 2} MB.`);
      found = [];
      try {
        // Expo's decoder is much slower on a stream, and bytes that end in ASCII cut no character in two.
        cut(decoder.decode(bytes, { stream: (bytes[bytes.length - 1] ?? 0) > 0x7f }));
      } catch (error) {
        if (error instanceof RuleError) throw error;
        const isOtherKind =
          stage === "before" && !/^(\xef\xbb\xbf)?\s*\{/.test(String.fromCharCode(...bytes.subarray(0, 16)));
        throw new RuleError(
          isOtherKind
            ? NOT_A_BACKUP
            : "The file is not a backup, or is damaged: it can't be read as UTF-8 JSON.",
        );
      }
      return found;
    },
    end() {
      if (stage === "before") throw new RuleError("The file is empty.");
      if (stage !== "after") throw new RuleError("The file is cut short.");
    },
  };
}
