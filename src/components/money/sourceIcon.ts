import type { MoneyKind } from "@/domain/records";
import {
  BanknoteIcon,
  CoffeeIcon,
  FileTextIcon,
  FuelIcon,
  GiftIcon,
  HandCoinsIcon,
  type Icon,
  MilestoneIcon,
  PackageIcon,
  ReceiptIcon,
  ShieldCheckIcon,
  SmartphoneIcon,
  SquareParkingIcon,
  WrenchIcon,
  ZapIcon,
} from "../ui/icons";

const BY_NAME: Record<MoneyKind, [RegExp, Icon][]> = {
  income: [
    [/\btips?\b/i, HandCoinsIcon],
    [/bonus|promo|quest|refer/i, GiftIcon],
    [/invoice/i, FileTextIcon],
    [/parcel|package|deliver/i, PackageIcon],
  ],
  expense: [
    [/fuel|\bgas|petrol|diesel/i, FuelIcon],
    [/charging|electric/i, ZapIcon],
    [/parking/i, SquareParkingIcon],
    [/toll|congestion/i, MilestoneIcon],
    [/maint|repair|servic|t[iy]res?\b|\boil\b/i, WrenchIcon],
    [/insur/i, ShieldCheckIcon],
    [/phone|mobile|\bdata\b/i, SmartphoneIcon],
    [/food|meal|lunch|coffee|snack/i, CoffeeIcon],
    [/licen[cs]e|permit|\btax|regist/i, FileTextIcon],
  ],
};
const OTHERWISE = { income: BanknoteIcon, expense: ReceiptIcon };

/** Guessed from the name, so that the driver never has to choose one. */
export const sourceIcon = (kind: MoneyKind, name: string): Icon =>
  BY_NAME[kind].find(([pattern]) => pattern.test(name))?.[1] ?? OTHERWISE[kind];
