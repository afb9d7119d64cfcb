// Turns the names in a file into the driver's clients, vehicles and sources, and plans those that are new.
import { RuleError } from "../errors";
import { nameKey } from "../names";
import { checked, RULES } from "../recordRules";
import type { MoneyKind } from "../records";
import type { Unit } from "../units";

/** More than any driver has: the column holds something else. */
const MAX_NEW_NAMES = 300;

export interface Parties {
  clients: { id: string; name: string }[];
  vehicles: { id: string; name: string; unit: Unit }[];
  sources: { id: string; name: string; kind: MoneyKind }[];
}

/** `known` includes deleted and archived ones, after those in use: past work belongs to them. */
export function createParties(known: Parties, newId: () => string) {
  const added: Parties = { clients: [], vehicles: [], sources: [] };

  function finder<List extends keyof Parties>(list: List, rules: Parameters<typeof checked>[0]) {
    type Party = Parties[List][number];
    const keyOf = (party: Omit<Party, "id">) =>
      `${"kind" in party && list === "sources" ? party.kind : ""} ${nameKey(party.name)}`;
    const byKey = new Map<string, Party>([...known[list]].reverse().map((party) => [keyOf(party), party]));
    const additions: Party[] = added[list];
    return {
      find: (wanted: Omit<Party, "id">) => byKey.get(keyOf(wanted)),
      /** Throws if a new one's name is not allowed. The function that it returns finds or adds it. */
      prepare(wanted: Omit<Party, "id">): () => Party {
        const key = keyOf(wanted);
        const fresh = byKey.has(key) ? wanted : checked(rules, wanted);
        if (!byKey.has(key) && additions.length >= MAX_NEW_NAMES)
          throw new RuleError(
            `The file names more than ${MAX_NEW_NAMES} new ${list}. Check which column they come from.`,
          );
        return () => {
          const party = byKey.get(key) ?? ({ ...fresh, id: newId() } as Party);
          if (!byKey.has(key)) additions.push(party);
          byKey.set(key, party);
          return party;
        };
      },
    };
  }
  return {
    added,
    clients: finder("clients", RULES.client),
    vehicles: finder("vehicles", RULES.vehicle),
    sources: finder("sources", RULES.source),
  };
}
