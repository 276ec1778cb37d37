import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { Problem, type ProblemCode } from '../../core/contract/problems';
import { problemMessage } from '../i18n/problemMessage';

/**
 * A form's submit handler, for its button and its Enter key alike. A refusal is set on the field that
 * `fieldOf` names for it, and any other failure on the form's `root`.
 */
export const useSubmit = <Values extends FieldValues>(
  form: UseFormReturn<Values>,
  send: (values: Values) => Promise<void>,
  fieldOf: Partial<Record<ProblemCode, FieldPath<Values>>> = {},
): (() => Promise<void>) => {
  const running = useRef<Promise<void> | null>(null);

  const attempt = async (values: Values): Promise<void> => {
    try {
      await send(values);
    } catch (error) {
      const field = error instanceof Problem ? fieldOf[error.code] : undefined;
      form.setError(field ?? 'root', { type: 'refused', message: problemMessage(error) }, { shouldFocus: true });
    }
  };

  return () =>
    (running.current ??= form
      .handleSubmit(attempt)()
      .finally(() => {
        running.current = null;
      }));
};
