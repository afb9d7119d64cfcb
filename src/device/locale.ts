import { getCalendars, getLocales } from "expo-localization";
import type { LocaleFacts } from "@/domain/locale";

export const readLocale = (): LocaleFacts => ({ ...getLocales()[0], ...getCalendars()[0] });
