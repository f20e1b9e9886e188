import { useEffect } from 'react';

import type { Services } from '../../services/services';
import type { ShareHandler } from '../../services/shareReceiver';

const SESSION_KEY = 'tuckaway.session';

/** Pasting outside a text field, or calling `window.injectShare`, counts as a share. */
function useIncomingShares(onShare: ShareHandler): void {
  useEffect(() => {
    function handlePaste({ target, clipboardData }: ClipboardEvent): void {
      const text = clipboardData?.getData('text/plain');
      const isInField = target instanceof Element && target.matches('input, textarea');
      if (text && !isInField) void onShare({ text });
    }

    window.injectShare = onShare;
    document.addEventListener('paste', handlePaste);
    return () => document.removeEventListener('paste', handlePaste);
  }, [onShare]);
}

async function downloadJson(fileName: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Browser replacements for the services that only a phone has. */
export const browserServices: Pick<Services, 'tokenStore' | 'shareReceiver' | 'fileSharer'> = {
  tokenStore: {
    read: async () => localStorage.getItem(SESSION_KEY),
    write: async (value) => localStorage.setItem(SESSION_KEY, value),
    clear: async () => localStorage.removeItem(SESSION_KEY),
  },
  shareReceiver: { useIncomingShares },
  fileSharer: { shareJson: downloadJson },
};
