/** A refusal whose message is written for the driver. `field` names the form field at fault. */
export class RuleError extends Error {
  readonly field: string | undefined;

  constructor(message: string, field?: string) {
    super(message);
    this.name = "RuleError";
    this.field = field;
  }
}

/** The innermost cause: Drizzle's own message repeats the whole query and its values. */
export function rootCause(error: unknown): string {
  if (typeof error !== "object" || error === null) return String(error);
  if ("cause" in error && error.cause) return rootCause(error.cause);
  return "message" in error ? String(error.message) : String(error);
}

/** A stored value makes no sense, though SQLite could read it. */
export class DamageError extends Error {}

export const isDamage = (error: unknown): boolean =>
  error instanceof DamageError ||
  /disk image is malformed|malformed database schema|file is not a database|unsupported file format/.test(
    rootCause(error),
  );

const IS_FULL =
  /disk is full|No space left|ENOSPC|(isn.t|not) enough space|out of space|exceeded.* quota|QuotaExceeded/i;
/** What SQLite says of a full disk when the write fails in its log or at a sync, and always in a browser. */
const IS_LIKELY_FULL = /disk I\/O error/;

/** The cause, in the driver's words where it is one that a driver can do something about. */
export function causeOf(error: unknown): string {
  const cause = rootCause(error);
  if (error instanceof RuleError) return cause;
  if (IS_FULL.test(cause)) return "This phone is full. Free some space, then try again.";
  if (IS_LIKELY_FULL.test(cause))
    return "This phone is full, or its storage has a fault. Free some space, then try again.";
  return isDamage(error)
    ? "The records are damaged. In Settings, export them and import that file to mend them."
    : cause;
}

export function failureMessage(error: unknown, whatFailed = "Couldn't save, so nothing was changed"): string {
  return error instanceof RuleError ? error.message : `${whatFailed}: ${causeOf(error)}`;
}
