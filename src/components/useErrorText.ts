import type {FieldError} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

/** Translates a field's error, whose message is a translation key. `limit` fills a length message. */
export function useErrorText(
  error: FieldError | undefined,
  limit?: number,
): string | undefined {
  const {t} = useTranslation();
  return (
    error?.message && t(error.message, {defaultValue: error.message, limit})
  );
}
