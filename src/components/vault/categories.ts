import { VAULT_CATEGORIES } from "@/domain/vault";

export const CATEGORY_LABELS = { gate: "Gate", door: "Door", login: "Login", other: "Other" };
export const CATEGORY_OPTIONS = VAULT_CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));
