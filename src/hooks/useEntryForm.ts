import { useRef, useState } from "react";
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
  useForm,
} from "react-hook-form";
import type { ZodMiniType } from "zod/mini";
import { failureMessage, RuleError } from "@/domain/errors";
import { confirm } from "@/store/overlays";

const SPINNER_AFTER_MS = 400;

interface EntryOptions<Typed, Values> {
  schema: ZodMiniType<Values, Typed>;
  initial: NoInfer<Typed>;
  /** Resolves to false where the driver backed out of a question, and the form should stay. */
  save(values: Values): Promise<boolean | void>;
  onSaved(values: Values): void;
}

/** What a form's frame needs to know: see FormScreen and FormSheet. */
export interface FormStatus {
  submit(): void;
  /** Most saves end at once, and a spinner would only flicker and take time from them. */
  isSlow: boolean;
  failure: string | undefined;
  hasUnsavedText(): boolean;
  /** Leaves without the question about unsaved text. */
  leave(go: () => void): void;
}

// @hookform/resolvers does the same, but makes Metro bundle react-hook-form twice.
function resolverFor<Typed extends FieldValues, Values>(
  schema: ZodMiniType<Values, Typed>,
): Resolver<Typed, unknown, Values> {
  return (typed) => {
    const result = schema.safeParse(typed);
    if (result.success) return { values: result.data, errors: {} };
    // Reversed, so that each field shows its first fault.
    const faults = result.error.issues
      .map(({ path, code, message }) => [path[0], { type: code, message }])
      .reverse();
    return { values: {}, errors: Object.fromEntries(faults) as FieldErrors<Typed> };
  };
}

/** A form that saves once however often Save is tapped, and keeps its text when saving fails. */
export function useEntryForm<Typed extends FieldValues, Values>(options: EntryOptions<Typed, Values>) {
  const form = useForm<Typed, unknown, Values>({
    resolver: resolverFor(options.schema),
    defaultValues: options.initial as DefaultValues<Typed>,
  });
  const { isDirty, errors } = form.formState;
  const phase = useRef<"editing" | "saving" | "done">("editing");
  const [isSlow, setSlow] = useState(false);

  async function save(values: Values) {
    const spinner = setTimeout(() => setSlow(true), SPINNER_AFTER_MS);
    try {
      if ((await options.save(values)) === false) return;
      phase.current = "done";
      options.onSaved(values);
    } finally {
      clearTimeout(spinner);
      setSlow(false);
    }
  }

  function show(error: unknown) {
    const field = error instanceof RuleError && error.field;
    const at = field && field in options.initial ? (field as Path<Typed>) : "root";
    form.clearErrors();
    form.setError(at, { message: failureMessage(error) }, { shouldFocus: true });
  }

  async function submit() {
    if (phase.current !== "editing") return;
    phase.current = "saving";
    const typed = options.schema.safeParse(form.getValues());
    const failures = typed.success
      ? await save(typed.data).then(
          () => [],
          (error: unknown) => [error],
        )
      : [];
    if (phase.current !== "saving") return;
    // Only a form that stays goes through handleSubmit, which redraws every field before it would save.
    await form.handleSubmit(() => {})();
    failures.forEach(show);
    phase.current = "editing";
  }

  const status: FormStatus = {
    submit: () => void submit(),
    isSlow,
    failure: errors.root?.message,
    hasUnsavedText: () => isDirty && phase.current !== "done",
    leave(go) {
      phase.current = "done";
      go();
    },
  };
  return { ...form, status };
}

export async function mayLeave(status: FormStatus): Promise<boolean> {
  const question = { title: "Discard changes?", message: "What you entered has not been saved." };
  return (
    !status.hasUnsavedText() ||
    confirm({ ...question, label: "Discard", isDestructive: true, cancelLabel: "Keep editing" })
  );
}
