import { useForm, type FormErrors, type UseFormReturnType } from '@mantine/form';
import { createValidationProblem, Problem, type FieldError } from '@safety/core/problem';
import { useMutation } from '@tanstack/react-query';
import type { z } from 'zod';
import { notifySuccess } from './feedback';

interface SchemaFormOptions<Values, Schema extends z.ZodType, Result> {
  /** The schema with which the server validates the same input. */
  schema: Schema;
  initialValues: Values;
  /** Converts the fields' values, such as an empty string that means null. It keeps the fields' names. */
  toInput?: (values: Values) => unknown;
  submit: (input: z.output<Schema>) => Promise<Result>;
  successMessage?: string;
  onSuccess?: (result: Result) => void;
}

export interface SchemaForm<Values> {
  fields: UseFormReturnType<Values>;
  handleSubmit: ReturnType<UseFormReturnType<Values>['onSubmit']>;
  isSubmitting: boolean;
  /** A failure that no field shows. */
  error: Error | null;
}

/** An error inside a list or object belongs to the field that holds it. */
const getFieldName = ({ path }: FieldError): string => path.replace(/\..*/, '');

/** Keeps each field's first error. */
function toFormErrors(errors: FieldError[] = []): FormErrors {
  return Object.fromEntries(errors.toReversed().map((error) => [getFieldName(error), error.message]));
}

/** A form that validates with `schema`, submits, and shows the server's field errors beside their fields. */
export function useSchemaForm<Values extends Record<string, unknown>, Schema extends z.ZodType, Result>({
  schema,
  initialValues,
  toInput = (values) => values,
  submit,
  successMessage,
  onSuccess,
}: SchemaFormOptions<Values, Schema, Result>): SchemaForm<Values> {
  const fields = useForm<Values>({
    initialValues,
    validate(values) {
      const { error } = schema.safeParse(toInput(values));
      return toFormErrors(error && createValidationProblem(error).errors);
    },
  });

  function getFieldErrors(error: Error | null): FieldError[] {
    const errors = error instanceof Problem ? (error.errors ?? []) : [];
    return errors.filter((fieldError) => getFieldName(fieldError) in initialValues);
  }

  function focusFirstError(errors: FormErrors): void {
    const fieldName = Object.keys(initialValues).find((name) => name in errors);
    if (fieldName) fields.getInputNode(fieldName)?.focus();
  }

  const mutation = useMutation({
    mutationFn: (values: Values) => submit(schema.parse(toInput(values))),
    onSuccess(result, values) {
      fields.resetDirty(values);
      if (successMessage) notifySuccess(successMessage);
      onSuccess?.(result);
    },
    onError(error) {
      const errors = toFormErrors(getFieldErrors(error));
      fields.setErrors(errors);
      focusFirstError(errors);
    },
  });

  return {
    fields,
    handleSubmit: fields.onSubmit((values) => mutation.mutate(values), focusFirstError),
    isSubmitting: mutation.isPending,
    error: getFieldErrors(mutation.error).length > 0 ? null : mutation.error,
  };
}

/** For an optional text field. */
export function convertBlankToNull(text: string): string | null {
  return text.trim() || null;
}
