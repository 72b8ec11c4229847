import { check, Refusal, type FieldErrors } from '@porchlight/domain';
import type Joi from 'joi';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { NOTICEABLE_MS, useSingleFlight } from './useSingleFlight';

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export const messageOf = (error: unknown) =>
  error instanceof Error && error.message ? error.message : 'Something went wrong. Try again.';

/**
 * A form checked by the same schema as the server's. Field errors, its own or a 422's, show beside
 * their fields until typed over; any other failure is kept in `failure`, and no value is lost.
 */
export function useSchemaForm<Values extends object, Valid>(
  schema: Joi.Schema<Valid>,
  initial: Values,
  onValid: (valid: Valid) => unknown,
) {
  const form = useForm<Record<string, unknown>>({ defaultValues: initial as object });
  const values = useWatch({ control: form.control }) as Values;
  const { errors, isDirty } = form.formState;

  function set(changes: Partial<Values>) {
    for (const [name, value] of Object.entries(changes))
      form.setValue(name, value, { shouldDirty: true });
    form.clearErrors(['root', ...Object.keys(changes)]);
  }

  function showErrors(fields: FieldErrors) {
    for (const [path, message] of Object.entries(fields)) {
      form.setError(path.replace(/\..*/, '') in values ? path : 'root', { message });
    }
  }

  const afterSave = useRef<() => void>(undefined);
  const leaveIfAsked = () => afterSave.current?.();

  async function checkAndSave() {
    afterSave.current = undefined;
    form.clearErrors();
    const checked = check(schema, form.getValues());
    // The wait lets the old errors clear, so that a repeated one is scrolled to and read out again.
    if (checked.fields) return Promise.resolve(checked.fields).then(showErrors);
    try {
      await onValid(checked.value);
      leaveIfAsked();
    } catch (error) {
      showErrors((error instanceof Refusal && error.fields) || { root: messageOf(error) });
    }
  }
  const saving = useSingleFlight(checkAndSave, { busyAfterMs: NOTICEABLE_MS });

  /** Takes a path such as `contacts.0.phone` too. */
  const errorAt = (path: string) => form.getFieldState(path, form.formState).error?.message;

  const field = <Name extends keyof Values & string>(name: Name): FieldBinding<Values[Name]> => ({
    value: values[name],
    onChange: (value) => set({ [name]: value } as unknown as Partial<Values>),
    error: errorAt(name),
  });
  return {
    values,
    failure: errors.root?.message,
    dirty: isDirty,
    busy: saving.busy,
    /** True at once, where `busy` waits a moment. */
    isSaving: saving.isUnderWay,
    /** Leaves if the save that is under way succeeds. The last call wins. */
    leaveOnceSaved(leave: () => void) {
      afterSave.current = leave;
    },
    set,
    field,
    errorAt,
    clearErrors: () => form.clearErrors(),
    submit: saving.run,
  };
}

export type SchemaForm<Values extends object> = ReturnType<typeof useSchemaForm<Values, unknown>>;
