import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { describeError, getProblem } from '@/store/api/problems';

/**
 * Returns the submit handler of a form that calls the server. A failure goes beside the field that
 * the server names, or else to `formError`, and the form keeps its values.
 */
export function useServerSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submitValues: (values: Output) => Promise<void>,
) {
  const { isSubmitting, errors } = form.formState;
  const handleSubmit = form.handleSubmit(async (values) => {
    try {
      await submitValues(values);
    } catch (error) {
      const field = getProblem(error)?.errors?.[0]?.field;
      const isFormField = field !== undefined && field in form.getValues();
      form.setError(isFormField ? (field as Path<Values>) : 'root', {
        message: describeError(error),
      });
    }
  });
  return { submitForm: () => void handleSubmit(), isSubmitting, formError: errors.root?.message };
}
