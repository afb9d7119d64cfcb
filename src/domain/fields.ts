// Each input's rules. Forms use them as they are; recordRules.ts builds the stored records' from them.
import * as z from "zod/mini";
import { isDay, YEARS } from "./calendar";
import { RuleError } from "./errors";
import { CURRENCY_SYMBOL } from "./region";
import { readAmountCents, readDistance, readOdometer, readRateMills } from "./typedNumber";

/** In characters as people count them: an emoji is one. */
export const TEXT_LIMITS = {
  clientName: 60,
  vehicleName: 40,
  plate: 20,
  sourceName: 60,
  label: 200,
  note: 10_000,
  currency: CURRENCY_SYMBOL.maxLength,
} as const;

export function fitsIn(text: string, limit: number): boolean {
  return text.length <= limit || (text.length <= limit * 2 && [...text].length <= limit);
}

/** SQLite on iOS cuts text off at a NUL, and half an emoji comes back from it as up to three marks. */
export const cleanText = (text: string): string =>
  text
    .replace(/\0/g, "")
    .replace(/[\ud800-\udfff\ufffd]+/gu, "\ufffd")
    .trim();

function limitedText(noun: string, limit: number) {
  const tooLong = `The ${noun} can be at most ${limit} characters.`;
  return z.string("must be text").check(
    z.overwrite(cleanText),
    z.refine((text) => fitsIn(text, limit), tooLong),
  );
}

export const requiredText = (noun: string, limit: number) =>
  limitedText(noun, limit).check(z.minLength(1, `Enter the ${noun}.`));

/** Blank text is stored as null. */
export const optionalText = (noun: string, limit: number) =>
  z.pipe(
    limitedText(noun, limit),
    z.transform((text) => text || null),
  );

function typed<Value>(read: (text: string) => Value) {
  return z.pipe(
    z.string(),
    z.transform((text, context) => {
      try {
        return read(text);
      } catch (error) {
        if (!(error instanceof RuleError)) throw error;
        context.issues.push({ code: "custom", message: error.message, input: text });
        return z.NEVER;
      }
    }),
  );
}

const unlessBlank =
  <Value>(read: (text: string) => Value) =>
  (text: string) =>
    text.trim() === "" ? null : read(text);

export const choice = (noun: string) => z.string().check(z.minLength(1, `Choose ${noun}.`));

const sourceName = requiredText("source's name", TEXT_LIMITS.sourceName);

const anySource = z.object({ id: z.nullable(z.string()), name: z.string() });

export const fields = {
  clientName: requiredText("client's name", TEXT_LIMITS.clientName),
  vehicleName: requiredText("vehicle's name", TEXT_LIMITS.vehicleName),
  plate: optionalText("plate", TEXT_LIMITS.plate),
  sourceName,
  /** A SourceChoice. Its fault is the whole field's, since one control shows both parts. */
  source: anySource.check(
    z.superRefine(({ name }, context) => {
      const message = sourceName.safeParse(name).error?.issues[0]?.message;
      if (message) context.addIssue({ code: "custom", message });
    }),
  ),
  anySource,
  stopLabel: requiredText("label", TEXT_LIMITS.label),
  placeLabel: optionalText("place", TEXT_LIMITS.label),
  purpose: optionalText("purpose", TEXT_LIMITS.label),
  reportName: optionalText("name", TEXT_LIMITS.label),
  yearStart: z
    .string("must be text")
    .check(z.refine((text) => isDay(`2001-${text}`), "A year must begin on a day that every year has.")),
  noteText: requiredText("note", TEXT_LIMITS.note),
  note: optionalText("note", TEXT_LIMITS.note),
  // Anything else would be read as part of the amount beside it.
  currency: requiredText("currency symbol", TEXT_LIMITS.currency).check(
    z.regex(
      CURRENCY_SYMBOL.pattern,
      "A currency symbol is letters or a sign such as $ or €, with no digits, plus or minus.",
    ),
  ),
  day: z.string("must be text").check(z.refine(isDay, `The date must be a day from ${YEARS.first} on.`)),
  odometer: typed(readOdometer),
  optionalOdometer: typed(unlessBlank(readOdometer)),
  /** For a field that the form doesn't show just now. */
  unused: z.pipe(
    z.string(),
    z.transform(() => null),
  ),
  optionalDistance: typed(unlessBlank(readDistance)),
  amountCents: (currency: string) => typed((text) => readAmountCents(text, { currency })),
  rateMills: (currency: string) => typed((text) => readRateMills(text, currency)),
  optionalRateMills: (currency: string) => typed(unlessBlank((text) => readRateMills(text, currency))),
  optionalAmountCents: (currency: string) =>
    typed(unlessBlank((text) => readAmountCents(text, { currency }))),
};
