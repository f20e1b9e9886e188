import { getErrorMessage } from '../../utils/errorMessages';
import { showToast } from './ToastHost';

/** Reports a failed action: `title` names the action, and `error` supplies the cause. */
export function showErrorToast(title: string, error: unknown): void {
  showToast('danger', title, getErrorMessage(error));
}
