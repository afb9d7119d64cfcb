// In a browser expo-localization knows no currency, clock or first weekday.
import currencies from "country-to-currency";
import { getLocales } from "expo-localization";
import type { LocaleFacts } from "@/domain/locale";

export function readLocale(): LocaleFacts {
  const [locale] = getLocales();
  const likely: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(
    locale.languageTag,
  ).maximize();
  const firstDay = likely.getWeekInfo?.().firstDay;
  return {
    ...locale,
    regionCode: likely.region ?? null,
    currencyCode: currencies[likely.region as keyof typeof currencies] ?? null,
    uses24hourClock: null,
    firstWeekday: firstDay ? (firstDay % 7) + 1 : null,
  };
}
