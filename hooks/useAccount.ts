import { useMutation } from '@tanstack/react-query';

import { removeAccountShares } from '../store/pendingShares';
import { getAccountId } from '../store/session';
import { useRuntime } from './useRuntime';

/** One name, so that each export replaces the previous file in the app's cache directory. */
const EXPORT_FILE_NAME = 'tuckaway-export.json';

export function useExportAccount() {
  const { api, fileSharer } = useRuntime();
  return useMutation({
    mutationFn: async () => {
      const accountData = await api.request('GET /me/export', {});
      await fileSharer.shareJson(EXPORT_FILE_NAME, JSON.stringify(accountData, null, 2));
    },
  });
}

export function useDeleteAccount() {
  const { api, session } = useRuntime();
  return useMutation({
    mutationFn: async () => {
      const accountId = getAccountId();
      await api.request('DELETE /me', {});
      await Promise.all([session.end(), accountId && removeAccountShares(accountId)]);
    },
  });
}
