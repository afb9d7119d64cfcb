import type { Questions } from "./layout";

/** The questions that must be put to the driver; an unnamed unit is taken to be the driver's own. */
export const QUESTION_TEXTS = {
  isDayFirst: (example: string) => `Does “${example}” begin with the day or the month?`,
  decimalMark: (example: string) =>
    `Which mark comes before the decimals in this file? “${example}” could be read either way.`,
  unit: (example: string) => `Is “${example}” in miles or kilometres?`,
} satisfies Record<keyof Questions, (example: string) => string>;

export const NO_COLUMNS =
  "The column names were not recognised. It needs a date, and a distance or an amount.";
