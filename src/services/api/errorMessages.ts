import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';
import {i18n} from '../../i18n';
import {ApiError} from './ApiError';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

function formatRetryDelay(seconds: number): string {
  if (seconds <= SECONDS_PER_MINUTE) {
    return i18n.t('errors.retryAfter.seconds', {value: seconds});
  }
  if (seconds <= SECONDS_PER_HOUR) {
    return i18n.t('errors.retryAfter.minutes', {
      value: Math.ceil(seconds / SECONDS_PER_MINUTE),
    });
  }
  return i18n.t('errors.retryAfter.hours', {
    value: Math.ceil(seconds / SECONDS_PER_HOUR),
  });
}

/** Returns a message for any thrown value, in the user's language. */
export function getErrorMessage(error: unknown): string {
  const fallbackMessage = i18n.t('errors.unknown');
  if (!(error instanceof ApiError)) {
    return fallbackMessage;
  }
  if (error.code === 'rate_limited' && error.retryAfterSeconds !== null) {
    return formatRetryDelay(error.retryAfterSeconds);
  }
  // A newer server can send a code that this build has no translation for.
  return i18n.t(`errors.code.${error.code}`, {defaultValue: fallbackMessage});
}

/**
 * Sets the server's field errors on the form fields of the same name.
 * Returns false when no field matched, so the caller must show the error.
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): boolean {
  if (!(error instanceof ApiError)) {
    return false;
  }
  const values = form.getValues();
  const matches = Object.entries(error.fieldErrors).filter(
    ([fieldName]) => fieldName in values,
  );
  for (const [fieldName, code] of matches) {
    form.setError(fieldName as Path<Values>, {
      type: 'server',
      message: `errors.field.${code}`,
    });
  }
  return matches.length > 0;
}
