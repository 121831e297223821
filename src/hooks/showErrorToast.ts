import {showToast} from '../components/showToast';
import {getErrorMessage} from '../services/api/errorMessages';

export function showErrorToast(error: unknown): void {
  showToast({type: 'error', message: getErrorMessage(error)});
}
