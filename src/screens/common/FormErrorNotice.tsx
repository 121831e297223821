import type {ReactElement} from 'react';
import {Notice} from '../../components/Notice';
import {getErrorMessage} from '../../services/api/errorMessages';

/** Shows `error` above a form's submit button; renders nothing for null. */
export function FormErrorNotice({
  error,
}: {
  error: unknown;
}): ReactElement | null {
  return error ? (
    <Notice tone="danger" message={getErrorMessage(error)} />
  ) : null;
}
