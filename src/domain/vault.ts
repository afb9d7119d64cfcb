import * as z from "zod/mini";
import { optionalText, requiredText } from "./fields";

export const VAULT_CATEGORIES = ["gate", "door", "login", "other"] as const;
export const VAULT_LIMITS = { entries: 2000, title: 100, secret: 1000, note: 2000 };

export interface VaultEntry {
  id: string;
  title: string;
  category: (typeof VAULT_CATEGORIES)[number];
  secret: string;
  note: string | null;
  updatedAt: number;
}

export const vaultFields = {
  title: requiredText("title", VAULT_LIMITS.title),
  category: z.enum(VAULT_CATEGORIES),
  // Never trimmed: a space can be part of a password.
  secret: z
    .string()
    .check(
      z.minLength(1, "Enter the secret."),
      z.maxLength(VAULT_LIMITS.secret, `The secret can be at most ${VAULT_LIMITS.secret} characters.`),
    ),
  note: optionalText("note", VAULT_LIMITS.note),
};

export const pinField = z.string().check(z.regex(/^\d{4,8}$/, "A PIN has 4 to 8 digits."));
