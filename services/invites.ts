import { addEventListener, getInitialURL } from 'expo-linking';
import { Share } from 'react-native';

import { usePendingInviteStore } from '../store/pendingInvite';
import { parseInviteLink } from '../utils/inviteCode';
import type { Folder } from './api/types';

/** Opens the system share sheet with the folder's invite link. Only an owner's folder has one. */
export async function shareInvite(folder: Folder): Promise<void> {
  if (!folder.invite_url) throw new Error(`Folder ${folder.id} has no invite_url`);
  await Share.share({
    message: `Join my folder “${folder.name}” on Tuckaway: ${folder.invite_url}\nOr enter the code ${folder.invite_code} in the app.`,
  });
}

/**
 * Stores the code of each incoming invite link. Other links, such as the share extension's
 * `dataUrl=` link and the sign-in redirect, belong to their libraries and are ignored.
 * Returns a function that stops listening.
 */
export function listenForInviteLinks(): () => void {
  void restoreInvite();
  const subscription = addEventListener('url', ({ url }) => storeInviteCode(url));
  return () => subscription.remove();
}

async function restoreInvite(): Promise<void> {
  await usePendingInviteStore.persist.rehydrate();
  storeInviteCode(await getInitialURL());
}

function storeInviteCode(url: string | null): void {
  const code = url && parseInviteLink(url);
  if (code) usePendingInviteStore.setState({ code });
}
