import * as Clipboard from 'expo-clipboard';

import { Button } from './Button';
import { showToast } from './toasts';

interface PasteButtonProps {
  onPaste: (text: string) => void;
}

export function PasteButton({ onPaste }: PasteButtonProps) {
  async function pasteText() {
    // A refused paste permission is reported like an empty clipboard, as iOS itself does.
    const text = await Clipboard.getStringAsync().catch(() => '');
    if (text) onPaste(text);
    else showToast('info', 'Nothing to paste');
  }

  return <Button isCompact label="Paste" variant="text" onPress={() => void pasteText()} />;
}
