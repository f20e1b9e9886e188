import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../../utils/errorMessages';
import type { NoticeTone } from './Notice';

export function showToast(tone: NoticeTone, title: string, message?: string): void {
  Toast.show({ type: tone, text1: title, text2: message });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}

/**
 * Reports a failed action: `title` names the action, and `error` supplies the cause. Call it from
 * `mutateAsync`'s promise, because a callback passed to `mutate` is dropped once the user leaves.
 */
export function showErrorToast(title: string, error: unknown): void {
  showToast('danger', title, getErrorMessage(error));
}
