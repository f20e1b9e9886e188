import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import {
  findShare,
  putShare,
  removeShare,
  selectPendingShares,
  usePendingSharesStore,
  type PendingShare,
} from '../store/pendingShares';
import { getAccountId } from '../store/session';
import type { ApiClient } from './api/apiClient';
import { getErrorCode, hasStatus } from './api/apiError';
import type { Item } from './api/types';
import { storeSavedItem } from './cache/itemCache';

export interface SaveLinkInput {
  url: string;
  caption?: string | null;
  title?: string | null;
  folderId?: string | null;
  /** The `localId` of the draft that this save replaces. */
  draftId?: string;
}

export type SaveOutcome =
  | { type: 'saved' | 'duplicate'; item: Item; isFolderMissing: boolean }
  | { type: 'queued' }
  | { type: 'limitReached' };

/** Statuses with which the server refuses the link itself, so sending it again cannot help. */
const REJECTION_STATUSES = [400, 413];

/**
 * Sends saved links to the server. A share is on disk before it is sent and is removed only once
 * the server has it. Sending it again after a lost response returns the existing item.
 */
export class ShareQueue {
  private readonly pendingSends = new Map<string, Promise<SaveOutcome>>();
  private lastFlush = Promise.resolve();

  constructor(
    private readonly api: ApiClient,
    private readonly queryClient: QueryClient,
  ) {}

  /** Rejects when the server refuses the link or when the share cannot be stored. */
  async save({
    url,
    caption,
    title,
    folderId = null,
    draftId,
  }: SaveLinkInput): Promise<SaveOutcome> {
    const accountId = getAccountId();
    if (!accountId) throw new Error('Cannot save a link while signed out');

    const sameShare = listPendingShares().find(
      (share) => share.url === url && share.folderId === folderId,
    );
    const share: PendingShare = {
      localId: sameShare?.localId ?? draftId ?? randomUUID(),
      status: 'queued',
      accountId,
      url,
      caption: caption ?? sameShare?.caption ?? null,
      title: title ?? sameShare?.title ?? null,
      folderId,
      createdAt: new Date().toISOString(),
    };
    await putShare(share);
    if (draftId && draftId !== share.localId) await removeShare(draftId);

    try {
      return await this.sendOnce(share);
    } catch (error) {
      // The caller shows the refusal, so the share need not wait in Library as well.
      if (hasStatus(error, ...REJECTION_STATUSES)) await removeShare(share.localId);
      throw error;
    }
  }

  async resend(localId: string): Promise<SaveOutcome> {
    const share = listPendingShares().find((candidate) => candidate.localId === localId);
    if (!share) throw new Error(`No pending share has localId ${localId}`);
    return this.sendOnce(share);
  }

  /** Sends the account's queued shares, oldest first, after any flush that is still running. */
  flush(): Promise<void> {
    this.lastFlush = this.lastFlush.then(() => this.sendQueuedShares());
    return this.lastFlush;
  }

  /** Queues and sends the shares that the weekly limit has blocked. */
  async releaseBlockedShares(): Promise<void> {
    const blockedShares = listPendingShares().filter(({ status }) => status === 'quota_exceeded');
    await Promise.all(blockedShares.map((share) => updateStatus(share, 'queued')));
    await this.flush();
  }

  private async sendQueuedShares(): Promise<void> {
    for (const { localId } of listPendingShares()) {
      // While earlier shares were sent, the user may have discarded this one or signed out.
      const share = listPendingShares().find((candidate) => candidate.localId === localId);
      // A failure is recorded in the share's status.
      if (share?.status === 'queued') await Promise.allSettled([this.sendOnce(share)]);
    }
  }

  private sendOnce(share: PendingShare): Promise<SaveOutcome> {
    const pendingSend =
      this.pendingSends.get(share.localId) ??
      this.send(share).finally(() => {
        this.pendingSends.delete(share.localId);
        this.publishSendingIds();
      });
    this.pendingSends.set(share.localId, pendingSend);
    this.publishSendingIds();
    return pendingSend;
  }

  private async send(share: PendingShare): Promise<SaveOutcome> {
    try {
      const outcome = await this.createItem(share);
      if (share.accountId === getAccountId()) storeSavedItem(this.queryClient, outcome.item);
      await removeShare(share.localId);
      return outcome;
    } catch (error) {
      if (hasStatus(error, ...REJECTION_STATUSES)) {
        await updateStatus(share, 'rejected');
        throw error;
      }
      const isLimitReached = hasStatus(error, 402);
      await updateStatus(share, isLimitReached ? 'quota_exceeded' : 'queued');
      return { type: isLimitReached ? 'limitReached' : 'queued' };
    }
  }

  private async createItem(share: PendingShare): Promise<Extract<SaveOutcome, { item: Item }>> {
    const { url, caption, folderId } = share;
    try {
      const { status, data } = await this.api.requestWithStatus('POST /items', {
        body: { url, caption, folder_id: folderId },
      });
      return { type: status === 201 ? 'saved' : 'duplicate', item: data, isFolderMissing: false };
    } catch (error) {
      const isFolderMissing = folderId !== null && getErrorCode(error) === 'folder_not_found';
      if (!isFolderMissing || share.accountId !== getAccountId()) throw error;
      return { ...(await this.createItem({ ...share, folderId: null })), isFolderMissing };
    }
  }

  private publishSendingIds(): void {
    usePendingSharesStore.setState({ sendingIds: [...this.pendingSends.keys()] });
  }
}

function listPendingShares(): PendingShare[] {
  return selectPendingShares(usePendingSharesStore.getState().shares, getAccountId());
}

/** Does nothing when the user has discarded the share in the meantime. */
async function updateStatus(share: PendingShare, status: PendingShare['status']): Promise<void> {
  if (findShare(share.localId)) await putShare({ ...share, status });
}
