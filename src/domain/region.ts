// How the phone's region writes things. Words stay English.
import type { Unit } from "./units";

export interface Region {
  marks: { group: string; decimal: "." | "," };
  is24Hour: boolean;
  isDayFirst: boolean;
  /** Monday is 0. */
  firstWeekday: number;
  isSymbolLast: boolean;
  /** What a fresh install starts with. */
  unit: Unit;
  currency: string;
  currencyHasCents: boolean;
}

/** What can't be mistaken for part of an amount. */
export const CURRENCY_SYMBOL = { maxLength: 3, pattern: /^[^\d.,'’+\-−–()][^\d,+\-−–()]*$/ };

/** Until the phone has been asked, and where there is none. */
let current: Region = {
  marks: { group: ",", decimal: "." },
  is24Hour: true,
  isDayFirst: false,
  firstWeekday: 0,
  isSymbolLast: false,
  unit: "mi",
  currency: "$",
  currencyHasCents: true,
};

export const region = (): Region => current;

export const setRegion = (found: Region): void => void (current = found);
