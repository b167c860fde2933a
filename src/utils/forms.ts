import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { convertToApiError } from '@/services/api/api-error';

/** Puts each field error of the server beside its field, and any other error in `errors.root`. */
export function setServerErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  cause: unknown,
): void {
  const { message, fields } = convertToApiError(cause);
  const fieldErrors = Object.entries(fields);
  if (fieldErrors.length === 0) form.setError('root', { message });
  for (const [name, fieldMessage] of fieldErrors) {
    const errorName = name in form.getValues() ? (name as FieldPath<Values>) : 'root';
    form.setError(errorName, { message: fieldMessage }, { shouldFocus: true });
  }
}
