// Version 1 could store values that today's rules refuse. They are mended, in its databases and its backups
// alike, so that every record opens and can be exported and imported again.
import { cleanText, fields, TEXT_LIMITS } from "./fields";
import { createNameRegister, type NamedList } from "./names";

const NAME_LIMITS = {
  clients: TEXT_LIMITS.clientName,
  vehicles: TEXT_LIMITS.vehicleName,
  sources: TEXT_LIMITS.sourceName,
};

export const mendBlank = (text: string): string => (cleanText(text) === "" ? "(blank)" : text);

/** "¤" stands for any currency. */
export const mendCurrency = (symbol: string): string => fields.currency.safeParse(symbol).data ?? "¤";

/** Takes a list's records in order, and numbers each name that differs from an earlier one only in case. */
export function createNameMender() {
  const take = createNameRegister();
  return (list: NamedList, record: Parameters<typeof take>[1]): string => {
    const wanted = mendBlank(record.name);
    let name = wanted;
    for (let copy = 2; !take(list, { ...record, name }); copy++) {
      const number = ` (${copy})`;
      name = [...wanted].slice(0, NAME_LIMITS[list] - number.length).join("") + number;
    }
    return name;
  };
}
