import * as Clipboard from 'expo-clipboard';

import { playSelectionHaptic } from './haptics';
import { showToast } from './toasts';

/** Copies `text` and confirms it with a toast that names `subject`. */
export async function copyText(text: string, subject: string): Promise<void> {
  await Clipboard.setStringAsync(text);
  playSelectionHaptic();
  showToast('success', `${subject} copied`);
}
