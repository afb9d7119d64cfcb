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

export function failureMessage(error: unknown, whatFailed = "Couldn't save, so nothing was changed"): string {
  return error instanceof RuleError ? error.message : `${whatFailed}: ${rootCause(error)}`;
}
