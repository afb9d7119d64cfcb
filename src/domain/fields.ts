// Each input's rules, declared once for the forms and for import.
import * as z from "zod/mini";
import { isDay, YEARS } from "./calendar";
import { RuleError } from "./errors";
import { readAmountCents, readOdometer } from "./typedNumber";

/** In characters as people count them: an emoji is one. */
export const TEXT_LIMITS = {
  clientName: 60,
  vehicleName: 40,
  plate: 20,
  sourceName: 60,
  label: 200,
  note: 10_000,
  currency: 3,
} as const;

export function fitsIn(text: string, limit: number): boolean {
  return text.length <= limit || (text.length <= limit * 2 && [...text].length <= limit);
}

function limitedText(noun: string, limit: number) {
  const tooLong = `The ${noun} can be at most ${limit} characters.`;
  return z.string().check(
    z.trim(),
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

export const fields = {
  clientName: requiredText("client's name", TEXT_LIMITS.clientName),
  vehicleName: requiredText("vehicle's name", TEXT_LIMITS.vehicleName),
  plate: optionalText("plate", TEXT_LIMITS.plate),
  sourceName: requiredText("source's name", TEXT_LIMITS.sourceName),
  stopLabel: requiredText("label", TEXT_LIMITS.label),
  placeLabel: optionalText("place", TEXT_LIMITS.label),
  noteText: requiredText("note", TEXT_LIMITS.note),
  note: optionalText("note", TEXT_LIMITS.note),
  currency: requiredText("currency symbol", TEXT_LIMITS.currency),
  day: z.string().check(z.refine(isDay, `The date must be a day from ${YEARS.first} to ${YEARS.last}.`)),
  odometer: typed(readOdometer),
  optionalOdometer: typed(unlessBlank(readOdometer)),
  amountCents: (currency: string) => typed((text) => readAmountCents(text, { currency })),
  optionalAmountCents: (currency: string) =>
    typed(unlessBlank((text) => readAmountCents(text, { currency }))),
};

/** Names that differ only in case would look like one entry in a picker. */
export const sameName = (one: string, other: string): boolean => one.toLowerCase() === other.toLowerCase();
