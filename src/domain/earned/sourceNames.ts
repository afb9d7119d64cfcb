// What a source's name says about it. The driver can overrule each guess.

const RUNNING_COST =
  /\b(fuel|gas|gasoline|petrol|diesel|charging|maintenance|repairs?|insurance|phone|benzin|tanken|versicherung|carburant|essence|gazole|assurance|gasolina|combustible|seguro)\b/i;

/** For a new expense source, and for those from before the switch existed. */
export const soundsLikeRunningCost = (name: string): boolean => RUNNING_COST.test(name);

/** In lower case. What comes on top of the pay doesn't show that any work has been paid for. */
export const EXTRA_NAMES = ["tip", "tips", "bonus", "bonuses"];
