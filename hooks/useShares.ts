import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { SaveLinkInput } from '../services/shareQueue';
import {
  findShare,
  removeShare,
  selectDraftShares,
  selectPendingShares,
  usePendingSharesStore,
  type DraftShare,
  type PendingShare,
} from '../store/pendingShares';
import { useRuntime } from './useRuntime';
import { useProfile } from './useSession';

export type { SaveLinkInput, SaveOutcome } from '../services/shareQueue';

export type PendingShareState = PendingShare & { isSending: boolean };

/** The newest share that awaits Save or Cancel. */
export function useDraftShare(): DraftShare | null {
  const accountId = useProfile()?.id ?? null;
  return usePendingSharesStore(({ shares }) => selectDraftShares(shares, accountId).at(-1) ?? null);
}

/** The account's saved links that the server does not have yet, newest first. */
export function usePendingShares(): PendingShareState[] {
  const accountId = useProfile()?.id ?? null;
  const { shares, sendingIds } = usePendingSharesStore();
  return useMemo(
    () =>
      selectPendingShares(shares, accountId)
        .map((share) => ({ ...share, isSending: sendingIds.includes(share.localId) }))
        .reverse(),
    [shares, sendingIds, accountId],
  );
}

export function useSaveLink() {
  const { shareQueue } = useRuntime();
  return useMutation({ mutationFn: (input: SaveLinkInput) => shareQueue.save(input) });
}

export function useResendShare() {
  const { shareQueue } = useRuntime();
  return useMutation({ mutationFn: (localId: string) => shareQueue.resend(localId) });
}

export function useDiscardShare(): (localId: string) => void {
  return discardShare;
}

/** The returned function leaves a share that has been saved, so a closing sheet can always call it. */
export function useDiscardDraft(): (localId: string) => void {
  return discardDraft;
}

function discardShare(localId: string): void {
  removeShare(localId).catch(console.warn);
}

function discardDraft(localId: string): void {
  if (findShare(localId)?.status === 'draft') discardShare(localId);
}
