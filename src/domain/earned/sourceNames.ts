// What a source's name says about it. The driver can overrule each guess.

const RUNNING_COST = /\b(fuel|gas|gasoline|petrol|diesel|charging|maintenance|repairs?|insurance|phone)\b/i;

/** For a new expense source, and for those from before the switch existed. */
export const soundsLikeRunningCost = (name: string): boolean => RUNNING_COST.test(name);

/** In lower case. A tip doesn't show that a mission has been paid for. */
export const TIP_NAMES = ["tip", "tips"];
