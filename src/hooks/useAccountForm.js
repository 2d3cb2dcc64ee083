import { useForm } from 'react-hook-form';

import { createFormResolver } from '../utils/createFormResolver';
import { getErrorMessage } from '../utils/errorMessages';
import { useAsyncTask } from './useAsyncTask';

/** API error codes that concern one field, and that field's name. */
const FIELDS_BY_ERROR_CODE = new Map([
  ['email_taken', 'email'],
  ['wrong_password', 'currentPassword'],
]);

/**
 * A form that sends credentials to the server. A refusal of one field appears beside that field,
 * and any other failure in `errorMessage`.
 * @param {{defaultValues: object, onSubmit: (values: object) => Promise<void>,
 *   validateValues: Parameters<typeof createFormResolver>[0]}} options
 * @returns {{form: import('react-hook-form').UseFormReturn, submitForm: () => Promise<void>,
 *   isRunning: boolean, errorMessage: string | null, clearError: () => void}}
 */
export function useAccountForm({ defaultValues, validateValues, onSubmit }) {
  const form = useForm({ defaultValues, resolver: createFormResolver(validateValues) });

  const { runTask, ...taskState } = useAsyncTask(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldName = FIELDS_BY_ERROR_CODE.get(error.code);
      if (!fieldName) throw error;
      form.setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  });

  return { form, submitForm: () => form.handleSubmit(runTask)(), ...taskState };
}
