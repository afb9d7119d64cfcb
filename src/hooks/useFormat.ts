import { useMemo } from "react";
import { formatMoney } from "@/domain/money";
import { formatDistance } from "@/domain/units";
import { useSettings } from "./records";

/** Money and distance as the driver's settings show them. */
export function useFormat() {
  const { currency, unit } = useSettings();
  return useMemo(
    () => ({
      unit,
      currency,
      money: (cents: number | null) => formatMoney(cents, currency),
      distance: (metres: number | null) => formatDistance(metres, unit),
    }),
    [currency, unit],
  );
}

export type Format = ReturnType<typeof useFormat>;
