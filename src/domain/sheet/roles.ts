// What a column holds, guessed from its name and, where that leaves it open, from its cells.
import { isNothing } from "./figures";
import type { Cell } from "./grid";
import { momentOf } from "./moments";
import { withoutDoubles } from "./totalColumns";

export const ROLES = {
  date: "Date",
  startTime: "Start time",
  endDate: "End date",
  endTime: "End time",
  worked: "Time worked",
  pause: "Break",
  client: "Client",
  vehicle: "Vehicle",
  startPlace: "Start place",
  endPlace: "End place",
  startOdometer: "Start odometer",
  endOdometer: "End odometer",
  odometerUnit: "Odometer's unit",
  distance: "Distance",
  workDistance: "Work part of the distance",
  personalDistance: "Personal part of the distance",
  moreDistance: "Distance to add",
  distanceUnit: "Distance's unit",
  income: "Income",
  tips: "Tips or bonus",
  expense: "Expense",
  amount: "Amount, income or expense",
  paysFrom: "First day that it pays for",
  paysTo: "Last day that it pays for",
  kind: "Says income or expense",
  source: "Source or category",
  purpose: "Purpose: work or personal",
  notes: "Notes",
  ignored: "Not used",
} as const;

export type Role = keyof typeof ROLES;

export const DISTANCE_ROLES: readonly Role[] = [
  "distance",
  "workDistance",
  "moreDistance",
  "startOdometer",
  "endOdometer",
];
export const MONEY_ROLES: readonly Role[] = ["income", "tips", "expense", "amount"];
/** Several columns may have these. Of any other role, the first column counts. */
export const SHARED_ROLES: readonly Role[] = [
  "personalDistance",
  "moreDistance",
  "income",
  "tips",
  "expense",
  "purpose",
  "notes",
  "ignored",
];

/** "START_DATE*", "startDate" and "Start date" are one name. */
export const wordsOf = (cell: Cell): string =>
  String(cell)
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/%/g, " percent ")
    .replace(/\/ ?(?=(h|hr|hour|mi|mile|km|l|gal)\b)/g, " per ")
    .replace(/[^a-z0-9]+/g, " ")
    .trim();

const any = (words: string) => new RegExp(`\\b(?:${words.replace(/ /g, "|").replace(/_/g, " ")})\\b`);

const START = any(
  "start(?:ed|ing)? begin(?:ning|n)? from origin depart(?:ure|ed)? pick_?up clock_in time_in opening initial von anfang(?:sstand)? arbeitsbeginn abfahrt debut inicio",
);
const END = any(
  "end(?:e|ed|ing)? stop(?:ped)? finish(?:ed)? to destination arriv(?:al|ed) drop_?off clock_out time_out closing final endstand arbeitsende bis nach ziel ankunft fin arrivee",
);
const ODOMETER = any(
  "odo(?:meter)? readings? tacho(?:stand)? km_?stand (?:kilometer|anfangs|end)stand compteur",
);
const DISTANCE = any(
  "distance dist miles? mi mileage kms? kilomet[a-z]+ strecke distanz entfernung distancia afstand",
);
const DATE = any("date day datum tag jour fecha data");
const TIME = any("time timestamp datetime at zeit uhrzeit heure hora");
const PLACE = any("place location address city postcode zip ort adresse");
export const PLAIN_INCOME = any(
  "income earn(?:ings?|ed)? revenue gross pay(?:out|ment)?s? paid fares? wages? sales credits? money_in received einnahmen? verdienst vergutung umsatz lohn revenus? gains? ingresos?",
);
export const PLAIN_EXPENSE = any(
  "expenses? costs? out_of_pocket spen[dt] debits? money_out paid_out outgoings? ausgaben? kosten depenses? gastos?",
);
export const TIPS = any(
  "tips? gratuity bonus(?:es)? promo(?:tion)?s? incentives? surge boost peak quests? trinkgeld pourboires? propinas?",
);
export const NAMED_EXPENSE = any(
  "fuel gas petrol diesel charging parking tolls? maintenance repairs? insurance phone fees? car_wash meals? supplies (?:car|auto|van|vehicle|loan|lease)_payments? (?:sales|income|road)_tax card_interest benzin tank(?:en|kosten) parken parkgebuhr(?:en)? maut versicherung carburant essence peages?",
);
export const PERSONAL =
  /^(personal|private?|prive|commut|unclassified|unreviewed|uncategori[sz]ed|non business)/;
const PERSONAL_PART = any("personal private? commut[a-z]+");
export const WORK = /^(business|work|geschaft|dienst|betrieb|beruf|professionn?el)/;

/** Figures that are worked out from others, counts, and what is no work at all. */
const NOT_READ = any(
  "per rate value deduction deductible reimburs[a-z]+ allowance net netto profit balance percent avg average mpg tax vat id no number count list lat(?:itude)? l(?:o?ng|ongitude) method card account currency price gallons? lit(?:re|er)s? volume year month weekday zone cumulative mileage_costs? running_total total_(?:stops|orders|deliveries|packages|parcels|trips) ytd measured entered status (?:minutes|time)_spent",
);

interface Clues {
  /** The column's name. */
  name: string;
  /** Whether most of its first cells pass. */
  mostly(test: (cell: Cell) => boolean): boolean;
}

const isNumber = (cell: Cell) => typeof cell === "number" || /^\D{0,4}[\d.,'’\s]*\d\D{0,6}$/.test(cell);
const moment = (cell: Cell) => momentOf(cell, true) ?? momentOf(cell, false);
const hasDay = (cell: Cell) => moment(cell)?.day !== undefined;
const says =
  (...patterns: RegExp[]) =>
  (cell: Cell) =>
    patterns.some((pattern) => pattern.test(wordsOf(cell)));

/** A column of one end of a trip: "Start" may be a time, a reading or a place. */
function roleAtEnd(side: "start" | "end", { name, mostly }: Clues): Role {
  const isReading = (cell: Cell) => isNumber(cell) && !/:|[ap]\.?m/i.test(String(cell));
  if (ODOMETER.test(name) || DISTANCE.test(name)) return `${side}Odometer`;
  if (PLACE.test(name)) return `${side}Place`;
  if (DATE.test(name)) return side === "start" ? "date" : "endDate";
  if (
    TIME.test(name) ||
    mostly((cell) => moment(cell) !== null && !(isReading(cell) && /^\d{5}/.test(String(cell))))
  )
    return `${side}Time`;
  return mostly(isReading) ? `${side}Odometer` : `${side}Place`;
}

function roleOfDistance({ name }: Clues): Role {
  if (PERSONAL.test(name) || PERSONAL_PART.test(name)) return "personalDistance";
  if (any("business work dienstlich geschaftlich betrieblich beruflich").test(name)) return "workDistance";
  return any("dead deadhead empty extra additional return").test(name) ? "moreDistance" : "distance";
}

const KIND_WORD =
  /^((income|earning|expense|credit|debit|revenu|depense|ingreso|gasto)s?|(einnahme|ausgabe)n?|in|out)$/;

/** "Type" or "Category" may tell work from leisure, tell income from expense, or name a source. */
function roleOfCategory({ name, mostly }: Clues): Role {
  if (mostly(says(PERSONAL, WORK))) return "purpose";
  return mostly((cell) => KIND_WORD.test(wordsOf(cell)))
    ? "kind"
    : name === "type" || !name.endsWith("type") || PLAIN_EXPENSE.test(name)
      ? "source"
      : "notes";
}

/** In order: the first that fits decides. */
const GUESSES: [RegExp, Role | ((clues: Clues) => Role)][] = [
  [
    any("units?"),
    ({ name }) =>
      ODOMETER.test(name)
        ? "odometerUnit"
        : DISTANCE.test(name) || /^units?$/.test(name)
          ? "distanceUnit"
          : "ignored",
  ],
  [
    any(
      "notes? comments? description memo remarks? details merchant vendor payee notiz(?:en)? bemerkung(?:en)?",
    ),
    "notes",
  ],
  [
    any("week period"),
    ({ name, mostly }) =>
      !mostly(hasDay) ? "ignored" : START.test(name) ? "paysFrom" : END.test(name) ? "paysTo" : "ignored",
  ],
  [NOT_READ, "ignored"],
  [any("purpose reason zweck motif"), "purpose"],
  [/^(business|work|personal|private|use)$/, "purpose"],
  [any("category type kind source classification kategorie categorie art"), roleOfCategory],
  [any("breaks? pause lunch"), "pause"],
  [
    any("worked duration hours hrs dauer stunden"),
    ({ name }) => (DISTANCE.test(name) || DATE.test(name) ? "ignored" : "worked"),
  ],
  [START, (clues) => roleAtEnd("start", clues)],
  [END, (clues) => roleAtEnd("end", clues)],
  [ODOMETER, "ignored"],
  [DISTANCE, roleOfDistance],
  [PERSONAL_PART, ({ name }) => (PLAIN_INCOME.test(name) ? "income" : "ignored")],
  [DATE, ({ name, mostly }) => (name === "date" || mostly(hasDay) ? "date" : "ignored")],
  [TIME, ({ name }) => (/^(time|timestamp|datetime|zeit|uhrzeit)$/.test(name) ? "startTime" : "ignored")],
  [TIPS, "tips"],
  [
    any("client customer platform company app employer service job kunde auftraggeber cliente"),
    ({ name }) => (NAMED_EXPENSE.test(name) ? "expense" : PLAIN_INCOME.test(name) ? "income" : "client"),
  ],
  [NAMED_EXPENSE, "expense"],
  [
    PLAIN_EXPENSE,
    ({ name, mostly }) =>
      /^expense( name| item)?$/.test(name) && mostly((cell) => !/\d/.test(String(cell)))
        ? "source"
        : "expense",
  ],
  [any("vehicle car van plate registration fahrzeug auto vehicule vehiculo"), "vehicle"],
  [
    any("amount total sum betrag montant importe"),
    ({ name }) =>
      /^(total )?(amount|total|sum|betrag|montant|importe)\b/.test(name) &&
      !any("earn[a-z]* income pay(?:out)? revenue gross received").test(name)
        ? "amount"
        : PLAIN_INCOME.test(name)
          ? "income"
          : "amount",
  ],
  [PLAIN_INCOME, "income"],
];

function roleOf(header: Cell, cells: readonly Cell[]): Role {
  const filled = cells.filter((cell) => !isNothing(cell));
  const clues: Clues = {
    name: wordsOf(header),
    mostly: (test) => filled.filter(test).length * 2 > filled.length,
  };
  const guess = GUESSES.find(([pattern]) => pattern.test(clues.name))?.[1] ?? "ignored";
  const role = typeof guess === "function" ? guess(clues) : guess;
  // Trackers have many names for this column, and a personal trip must never pass for work.
  return role === "ignored" && clues.mostly(says(PERSONAL, WORK)) ? "purpose" : role;
}

/** One role for each header. `sample` is the first rows under it. */
export function guessRoles(headers: readonly Cell[], sample: readonly Cell[][]): Role[] {
  const roles = headers.map((header, column) =>
    roleOf(
      header,
      sample.map((row) => row[column] ?? ""),
    ),
  );
  // Without a day of payment beside them, a week's days only date its row.
  if (!(["date", "paysFrom", "paysTo"] as const).every((role) => roles.includes(role)))
    roles.forEach(
      (role, column) => (role === "paysFrom" || role === "paysTo") && (roles[column] = "ignored"),
    );
  const dated = headers.findIndex(
    (_, column) => sample.filter((row) => hasDay(row[column] ?? "")).length * 2 > sample.length,
  );
  if (
    !roles.some((role) => role === "date" || role === "startTime") &&
    ["ignored", "endDate", "endTime"].includes(roles[dated] ?? "")
  )
    roles[dated] = "date";

  return withoutDoubles(roles, headers.map(wordsOf), sample).map((role, column, kept) =>
    SHARED_ROLES.includes(role) || kept.indexOf(role) === column ? role : "ignored",
  );
}
