import {useRef, useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {applyFieldErrors} from '../services/api/errorMessages';

export interface FormSubmit {
  submitForm: () => Promise<void>;
  isPending: boolean;
  hasFieldError: boolean;
  /** The last failure, unless it is shown at a field. */
  formError: unknown;
}

/** Validates `form`, sends its values once, and puts the server's field errors on their fields. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendValues: (values: Values) => Promise<unknown>,
): FormSubmit {
  const [formError, setFormError] = useState<unknown>(null);
  // The keyboard's submit key stays enabled while the button is pending.
  const isSendingRef = useRef(false);

  async function sendValidValues(values: Values): Promise<void> {
    try {
      await sendValues(values);
    } catch (error) {
      setFormError(applyFieldErrors(error, form) ? null : error);
    }
  }

  async function submitForm(): Promise<void> {
    if (isSendingRef.current) {
      return;
    }
    isSendingRef.current = true;
    setFormError(null);
    await form.handleSubmit(sendValidValues)();
    isSendingRef.current = false;
  }

  return {
    submitForm,
    isPending: form.formState.isSubmitting,
    hasFieldError: Object.keys(form.formState.errors).length > 0,
    formError,
  };
}
