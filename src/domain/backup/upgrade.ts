// Brings each record of an earlier version's backup up to the present one, before it is checked.
import { USUAL_TERMS } from "../clientRates";
import { NO_COVER } from "../earned/cover";
import { soundsLikeRunningCost } from "../earned/sourceNames";
import type { NamedList } from "../names";
import { FIRST_REPORT_SETTINGS } from "../report/allowance";
import { UNMARKED } from "../stops";
import { createNameMender, mendBlank, mendCurrency } from "../version1";
import type { PartName } from "./format";

/** Not yet checked, so any value may be missing or of the wrong type. */
type Fields = Record<string, unknown>;
/** Changes the record in place. */
type Step = Partial<Record<PartName, (record: Fields) => unknown>>;

const isFields = (value: unknown): value is Fields => typeof value === "object" && value !== null;
const recordsIn = (list: unknown): Fields[] => (Array.isArray(list) ? list.filter(isFields) : []);

function mend(record: Fields, key: string, mended: (text: string) => string): Fields {
  const text = record[key];
  if (typeof text === "string") record[key] = mended(text);
  return record;
}

function fromVersion1(): Step {
  const mendName = createNameMender();
  const named = (list: NamedList, record: Fields) =>
    mend(record, "name", (name) => mendName(list, { ...record, name }));
  return {
    settings: (settings) => Object.assign(mend(settings, "currency", mendCurrency), FIRST_REPORT_SETTINGS),
    clients: (client) => Object.assign(named("clients", client), USUAL_TERMS),
    vehicles: (vehicle) => Object.assign(named("vehicles", vehicle), { kind: "car" }),
    sources(source) {
      const isRunningCost = source.kind === "expense" && soundsLikeRunningCost(String(source.name));
      Object.assign(named("sources", source), { isRunningCost, bills: [] });
    },
    transactions: (transaction) => Object.assign(transaction, NO_COVER),
    missions(mission) {
      Object.assign(mission, {
        typedDistanceM: null,
        purpose: null,
        atStopsMs: 0,
        foundStops: [],
        outages: [],
      });
      for (const stop of recordsIn(mission.stops)) Object.assign(mend(stop, "label", mendBlank), UNMARKED);
      for (const note of recordsIn(mission.activityNotes)) mend(note, "text", mendBlank);
    },
  };
}

/** One step from each released version to the next, oldest first. */
const STEPS = [fromVersion1];

/** For one reading of one file. */
export function upgraderFrom(version: number): (name: PartName, value: unknown) => unknown {
  const steps = STEPS.slice(version - 1).map((create) => create());
  return (name, value) => {
    if (isFields(value)) for (const step of steps) step[name]?.(value);
    return value;
  };
}
