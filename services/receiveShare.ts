import { randomUUID } from 'expo-crypto';

import { putShare, selectDraftShares, usePendingSharesStore } from '../store/pendingShares';
import { getAccountId } from '../store/session';
import { parseSharedText } from '../utils/links';
import type { IncomingShare } from './shareReceiver';

/** Stores an incoming share as a draft, which the share sheet then shows. */
export async function receiveShare({ text, title = null }: IncomingShare): Promise<void> {
  const accountId = getAccountId();
  const { urls, caption } = parseSharedText(text);
  // The system delivers a share again when the process ended before it was acknowledged.
  const sameDraft = selectDraftShares(usePendingSharesStore.getState().shares, accountId).find(
    (draft) => draft.urls.join(' ') === urls.join(' '),
  );

  await putShare({
    localId: sameDraft?.localId ?? randomUUID(),
    status: 'draft',
    accountId,
    urls,
    caption,
    title,
    createdAt: new Date().toISOString(),
  });
}
