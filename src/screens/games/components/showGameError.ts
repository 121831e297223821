import type {FieldErrors} from 'react-hook-form';
import {showToast} from '../../../components/showToast';
import {i18n} from '../../../i18n';
import {MAX_VENUE_LENGTH, type GameValues} from '../../../validation/game';

/** Repeats an error of `GamePicker`, which can be scrolled out of view at submission. */
export function showGameError(errors: FieldErrors<GameValues>): void {
  const key = (errors.date ?? errors.venue)?.message;
  if (key !== undefined) {
    showToast({
      type: 'error',
      message: i18n.t(key, {defaultValue: key, limit: MAX_VENUE_LENGTH}),
    });
  }
}
