// The made-up courier's clients, sources and bills.
import type { Bill, ClientRates } from "../records";

export interface Customer {
  name: string;
  source: string;
  centsPerHour: number;
  startHour: number;
  tipShare: number;
  paysWeekly?: boolean;
  /** It is paid by these, in place of `centsPerHour`. */
  rates?: Partial<ClientRates>;
  stopsAMission?: number;
}

const PARCELS = {
  name: "Parcel Loop",
  source: "Parcel pay",
  centsPerHour: 2300,
  startHour: 7.5,
  tipShare: 0.03,
};
const FOOD = {
  name: "Hot Plate",
  source: "Hot Plate",
  centsPerHour: 1500,
  startHour: 15.5,
  tipShare: 0.35,
  paysWeekly: true,
};
const PHARMACY = {
  name: "Corner Pharmacy",
  source: "Invoices",
  centsPerHour: 2900,
  startHour: 9.5,
  tipShare: 0.05,
};
const GROCER = {
  name: "Green Basket",
  source: "Grocery runs",
  centsPerHour: 1750,
  startHour: 11.5,
  tipShare: 0.2,
};
const ROUND = { ...PARCELS, tipShare: 0, stopsAMission: 70, rates: { perStopMills: 2150 } };

/** Whom the missions are for, each as often as it is listed. The first two have the last two days. */
export const CASTS = {
  /** One of each way to be paid. */
  varied: [
    ROUND,
    FOOD,
    { ...PHARMACY, rates: { perHourMills: 22_000, perDistanceMills: 700 } },
    GROCER,
    ROUND,
    GROCER,
  ],
  /** The most work for the earned figures. */
  weeklyPay: [PARCELS, FOOD, PHARMACY, GROCER].map((customer) => ({ ...customer, paysWeekly: true })),
} satisfies Record<string, Customer[]>;

export const EXPENSES = ["Fuel", "Parking", "Tolls", "Maintenance", "Insurance", "Phone", "Van licence"];

/** Each falls due on the day of its month, or of its year, that lies so many days before the last. */
export const BILLS: (Pick<Bill, "amountCents" | "repeats"> & { source: string; daysAgo: number })[] = [
  { source: "Phone", amountCents: 4500, repeats: "monthly", daysAgo: 0 },
  { source: "Insurance", amountCents: 14_200, repeats: "monthly", daysAgo: 3 },
  { source: "Van licence", amountCents: 36_000, repeats: "yearly", daysAgo: 40 },
];
