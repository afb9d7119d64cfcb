// Splits a backup's bytes into its top-level values and the records of its lists, holding one at a time.
import { JSONParser, TokenType } from "@streamparser/json";
import { RuleError, rootCause } from "../errors";
import { LIMITS, LIST_NAMES } from "./format";

export interface Scanned {
  key: string;
  /** Its place in a list; null for a top-level value. */
  index: number | null;
  value: unknown;
}

export interface Scanner {
  /** Returns the values that these bytes complete. */
  write(bytes: Uint8Array): Scanned[];
  /** Returns the names of the lists that the file had. */
  end(): Set<string>;
}

const SINGLE_VALUES = ["format", "version", "exportedAt", "counts", "settings"];
const PATHS = [...SINGLE_VALUES.map((key) => `$.${key}`), ...LIST_NAMES.map((name) => `$.${name}.*`)];

export function createScanner(): Scanner {
  const parser = new JSONParser({ paths: PATHS, keepStack: false, separator: "" });
  const lists = new Set<string>();
  let found: Scanned[] = [];
  let bytesInRecord = 0;
  let depth = 0;
  let topKey = "";
  let hasBegun = false;

  parser.onToken = ({ token, value }) => {
    if (depth === 0 && (hasBegun || token !== TokenType.LEFT_BRACE))
      throw new Error("it is not one JSON object");
    hasBegun = true;
    if (token === TokenType.LEFT_BRACKET && depth === 1) lists.add(topKey);
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth++;
    else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth--;
    else if (token === TokenType.STRING && depth === 1) topKey = String(value);
    if (depth > LIMITS.nesting)
      throw new RuleError(`The file is nested more than ${LIMITS.nesting} levels deep.`);
  };
  parser.onValue = ({ value, key, stack }) => {
    bytesInRecord = 0;
    if (stack.length === 1) found.push({ key: String(key), index: null, value });
    else if (typeof key === "number") found.push({ key: String(stack[1]?.key), index: key, value });
  };

  return {
    write(bytes) {
      found = [];
      if (bytesInRecord > LIMITS.recordBytes) {
        throw new RuleError(`A record in the file is larger than ${LIMITS.recordBytes / 1024 ** 2} MB.`);
      }
      bytesInRecord += bytes.length;
      try {
        parser.write(bytes);
      } catch (error) {
        if (error instanceof RuleError) throw error;
        throw new RuleError(
          `The file is not a backup, or is damaged: it can't be read as UTF-8 JSON (${rootCause(error)}).`,
        );
      }
      return found;
    },
    end() {
      if (!hasBegun) throw new RuleError("The file is empty.");
      if (depth > 0) throw new RuleError("The file is cut short.");
      return lists;
    },
  };
}
