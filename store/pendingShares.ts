import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';

import { parseJson } from '../utils/parseJson';

/** Each share has its own entry, so a corrupt one cannot take the others with it. */
const KEY_PREFIX = 'tuckaway:share:v1:';

const commonFields = {
  localId: z.string(),
  caption: z.string().nullable(),
  title: z.string().nullable(),
  createdAt: z.iso.datetime(),
};

const draftShareSchema = z.object({
  ...commonFields,
  status: z.literal('draft'),
  /** Null when the share arrived while signed out: whoever signs in next gets it. */
  accountId: z.string().nullable(),
  urls: z.array(z.string()),
});

const pendingShareSchema = z.object({
  ...commonFields,
  status: z.enum(['queued', 'quota_exceeded', 'rejected']),
  accountId: z.string(),
  url: z.string(),
  folderId: z.string().nullable(),
});

const storedShareSchema = z.discriminatedUnion('status', [draftShareSchema, pendingShareSchema]);

/** A share that has arrived and that the user has neither saved nor cancelled. */
export type DraftShare = z.infer<typeof draftShareSchema>;
/** A share that the user has saved and that the server does not have yet. */
export type PendingShare = z.infer<typeof pendingShareSchema>;
type StoredShare = DraftShare | PendingShare;

interface PendingSharesState {
  /** Oldest first. */
  shares: StoredShare[];
  sendingIds: string[];
}

export const usePendingSharesStore = create<PendingSharesState>(() => ({
  shares: [],
  sendingIds: [],
}));

export async function restoreShares(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = await AsyncStorage.multiGet(keys);
  mergeShares(entries.flatMap(([, json]) => parseJson(json, storedShareSchema) ?? []));
}

/** Adds `share`, or replaces the one with its `localId`. Resolves once it is on disk. */
export async function putShare(share: StoredShare): Promise<void> {
  mergeShares([share]);
  await AsyncStorage.setItem(KEY_PREFIX + share.localId, JSON.stringify(share));
}

export async function removeShare(localId: string): Promise<void> {
  usePendingSharesStore.setState(({ shares }) => ({
    shares: shares.filter((share) => share.localId !== localId),
  }));
  await AsyncStorage.removeItem(KEY_PREFIX + localId);
}

export async function removeAccountShares(accountId: string): Promise<void> {
  const { shares } = usePendingSharesStore.getState();
  const accountShares = shares.filter((share) => share.accountId === accountId);
  await Promise.all(accountShares.map(({ localId }) => removeShare(localId)));
}

export function findShare(localId: string): StoredShare | undefined {
  return usePendingSharesStore.getState().shares.find((share) => share.localId === localId);
}

export function selectDraftShares(shares: StoredShare[], accountId: string | null): DraftShare[] {
  return shares
    .filter((share) => share.status === 'draft')
    .filter((share) => share.accountId === null || share.accountId === accountId);
}

export function selectPendingShares(
  shares: StoredShare[],
  accountId: string | null,
): PendingShare[] {
  return shares
    .filter((share) => share.status !== 'draft')
    .filter((share) => share.accountId === accountId);
}

function mergeShares(newShares: StoredShare[]): void {
  usePendingSharesStore.setState(({ shares }) => {
    const sharesById = new Map([...shares, ...newShares].map((share) => [share.localId, share]));
    return {
      shares: [...sharesById.values()].sort((a, b) => a.createdAt.localeCompare(b.createdAt)),
    };
  });
}
