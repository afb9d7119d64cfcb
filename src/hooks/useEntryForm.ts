import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from "react";
import { type DefaultValues, type FieldValues, type Path, useForm } from "react-hook-form";
import type { ZodMiniType } from "zod/mini";
import { failureMessage, RuleError } from "@/domain/errors";
import { confirm } from "@/store/overlays";

const SPINNER_AFTER_MS = 400;

interface EntryOptions<Typed, Values> {
  /** A function where the rules depend on what is chosen. */
  schema: ZodMiniType<Values, Typed> | ((typed: NoInfer<Typed>) => ZodMiniType<Values, Typed>);
  initial: NoInfer<Typed>;
  /** Resolves to false where the driver backed out of a question, and the form should stay. */
  save(values: Values): Promise<unknown>;
  onSaved(values: Values): void;
}

/** What a form's frame needs to know: see FormScreen and FormSheet. */
export interface FormStatus {
  submit(): void;
  /** Most saves end at once, and a spinner would only flicker and take time from them. */
  isSlow: boolean;
  failure: string | undefined;
  /** Rises with each try to save, so that an error is brought into view every time. */
  attempts: number;
  hasUnsavedText(): boolean;
  /** Leaves without the question about unsaved text. */
  leave(go: () => void): void;
}

/** A form that saves once however often Save is tapped, and keeps its text when saving fails. */
export function useEntryForm<Typed extends FieldValues, Values>(options: EntryOptions<Typed, Values>) {
  "use no memo"; // react-hook-form changes its state in place, which the React Compiler would not see.
  const { schema } = options;
  const form = useForm<Typed, unknown, Values>({
    resolver: (typed, ...rest) =>
      standardSchemaResolver<Typed, unknown, Values>(typeof schema === "function" ? schema(typed) : schema)(
        typed,
        ...rest,
      ),
    defaultValues: options.initial as DefaultValues<Typed>,
  });
  const { isDirty, errors, submitCount } = form.formState;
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
    form.setError(at, { message: failureMessage(error) }, { shouldFocus: true });
  }

  function submit(change?: Partial<Values>) {
    if (phase.current !== "editing") return;
    phase.current = "saving";
    void form
      .handleSubmit((values) => save({ ...values, ...change }).catch(show))()
      .finally(() => {
        if (phase.current === "saving") phase.current = "editing";
      });
  }

  // useForm draws its caller again on mounting and on saving. While these two stay the same, the fields are spared.
  const latestSubmit = useRef(submit);
  useLayoutEffect(() => void (latestSubmit.current = submit));
  /** Saves what is typed, with this change on top. */
  const submitWith = useCallback((change?: Partial<Values>) => latestSubmit.current(change), []);
  const failure = errors.root?.message;
  const status = useMemo(
    (): FormStatus => ({
      submit: () => submitWith(),
      attempts: submitCount,
      isSlow,
      failure,
      hasUnsavedText: () => isDirty && phase.current !== "done",
      leave(go) {
        phase.current = "done";
        go();
      },
    }),
    [submitWith, submitCount, isSlow, failure, isDirty],
  );
  return { ...form, status, submitWith };
}

export async function mayLeave(status: FormStatus): Promise<boolean> {
  const question = { title: "Discard changes?", message: "What you entered has not been saved." };
  return (
    !status.hasUnsavedText() ||
    confirm({ ...question, label: "Discard", isDestructive: true, cancelLabel: "Keep editing" })
  );
}
