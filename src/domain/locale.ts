import { CURRENCY_SYMBOL, type Region } from "./region";

/** What the phone or the browser says of itself. */
export interface LocaleFacts {
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  currencySymbol: string | null;
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
  uses24hourClock: boolean | null;
  /** Sunday is 1. */
  firstWeekday: number | null;
}

/** Where road signs and odometers are in miles. */
const MILE_REGIONS = "US GB LR MM PR GU VI AS MP IM JE GG BS BZ KY VG AG DM GD KN LC VC TC AI MS FK SH".split(
  " ",
);

/** What the phone leaves unsaid is read off samples, since iOS has no `formatToParts` for numbers. */
export function regionOf(facts: LocaleFacts): Region {
  const locale = `${facts.languageTag.split("-u-")[0]}-u-nu-latn`;
  const currency = facts.currencyCode ?? "USD";
  const amount = new Intl.NumberFormat(locale, { style: "currency", currency }).format(1);
  const sample = new Date(2001, 10, 22, 13);
  const written = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, options).format(sample);
  const symbol = facts.currencySymbol?.trim() ?? amount.replace(/\d[\d.,]*|[\s\u200e\u200f]/g, "");
  const isUsable = [...symbol].length <= CURRENCY_SYMBOL.maxLength && CURRENCY_SYMBOL.pattern.test(symbol);
  const isDecimalComma = facts.decimalSeparator === ",";
  return {
    // Digits are written in ASCII, so other scripts' marks are not used.
    marks: {
      decimal: isDecimalComma ? "," : ".",
      group: facts.digitGroupingSeparator?.match(/[.,'’\s]/)?.[0] ?? (isDecimalComma ? "." : ","),
    },
    is24Hour: facts.uses24hourClock ?? written({ hour: "numeric" }).includes("13"),
    isDayFirst: /22.*11/.test(written({ day: "numeric", month: "numeric" })),
    firstWeekday: ((facts.firstWeekday ?? 2) + 5) % 7,
    isSymbolLast: /^\u200f?\d/.test(amount),
    unit: MILE_REGIONS.includes(facts.regionCode ?? "US") ? "mi" : "km",
    currency: isUsable ? symbol : currency,
    currencyHasCents: /1[.,]0/.test(amount),
  };
}
