import { escape } from "html-escaper";

/** Characters that XML 1.0 can't hold, escaped or not. */
const FORBIDDEN = /[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

export const withoutControls = (text: string): string => text.replace(FORBIDDEN, "");

/** HTML or XML that is ready to be written. */
export interface Markup {
  source: string;
}

type Part = Markup | string | number | null | false | undefined | readonly Part[];

function sourceOf(part: Part): string {
  if (typeof part === "string") return escape(withoutControls(part));
  if (typeof part === "number") return String(part);
  if (!part) return "";
  return "source" in part ? part.source : part.map(sourceOf).join("");
}

/** A template in which text is always escaped, so that what a driver typed can never become a tag. */
export const markup = (fixed: TemplateStringsArray, ...parts: Part[]): Markup => ({
  source: fixed.reduce((source, piece, index) => source + sourceOf(parts[index - 1]) + piece),
});
