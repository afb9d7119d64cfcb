import { MONEY_KINDS, type MoneyKind, REPEATS } from "@/domain/records";
import { ArrowDownLeftIcon, ArrowUpRightIcon } from "../ui/icons";

export const KINDS = {
  income: { label: "Income", icon: ArrowDownLeftIcon, sign: "+" },
  expense: { label: "Expense", icon: ArrowUpRightIcon, sign: "−" },
} satisfies Record<MoneyKind, unknown>;

export const KIND_OPTIONS = MONEY_KINDS.map((value) => ({ value, label: KINDS[value].label }));

export const REPEAT_LABELS = { weekly: "Weekly", monthly: "Monthly", yearly: "Yearly" };

export const REPEAT_OPTIONS = REPEATS.map((value) => ({ value, label: REPEAT_LABELS[value] }));
