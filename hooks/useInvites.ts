import { useMutation, useQuery } from '@tanstack/react-query';

import type { InvitePreview } from '../services/api/types';
import { findCachedFolder, storeFolder } from '../services/cache/folderCache';
import { invalidateFamilies } from '../services/cache/queryClient';
import { queryKeys } from '../services/cache/queryKeys';
import { clearPendingInvite, usePendingInviteStore } from '../store/pendingInvite';
import { useResource, type Resource } from './useResource';
import { useRuntime } from './useRuntime';

/** Stays `loading` without a code. An invalid code is `notFound`. */
export function useInvitePreview(code: string | null): Resource<InvitePreview> {
  const { api } = useRuntime();
  const query = useQuery({
    queryKey: queryKeys.invite(code),
    queryFn: ({ signal }) =>
      api.request('GET /invites/{code}', { path: { code: code ?? '' }, signal }),
    enabled: code !== null,
    gcTime: 0,
    // The server limits lookups of invalid codes.
    refetchOnWindowFocus: false,
  });
  return useResource(query, query.data);
}

export function useJoinFolder() {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (code: string) => api.request('POST /folders/join', { body: { code } }),
    onSuccess: (folder) => {
      storeFolder(queryClient, folder);
      invalidateFamilies(queryClient, 'search', 'questions');
    },
  });
}

/** Replaces the folder's invite code. The old code stops working. */
export function useRegenerateInvite(folderId: string) {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => api.request('POST /folders/{id}/invite', { path: { id: folderId } }),
    onSuccess: (invite) => {
      const folder = findCachedFolder(queryClient, folderId);
      if (folder) storeFolder(queryClient, { ...folder, ...invite });
    },
  });
}

/** The code of an invite link that opened the app. It is kept, also across sign-in, until `clear`. */
export function usePendingInvite(): { code: string | null; clear: () => void } {
  return { code: usePendingInviteStore((state) => state.code), clear: clearPendingInvite };
}
