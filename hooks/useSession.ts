import { useMutation } from '@tanstack/react-query';

import type { Profile } from '../services/api/types';
import { useSessionStore, type SessionStatus } from '../store/session';
import { useRuntime } from './useRuntime';

export function useSessionStatus(): SessionStatus {
  return useSessionStore((state) => state.status);
}

export function useProfile(): Profile | null {
  return useSessionStore((state) => state.profile);
}

export function useSignIn() {
  const { identityProvider, session } = useRuntime();
  return useMutation({
    mutationFn: async (): Promise<'signedIn' | 'cancelled'> => {
      const idToken = await identityProvider.requestIdToken();
      if (idToken === null) return 'cancelled';
      await session.signIn(idToken);
      return 'signedIn';
    },
  });
}

/** Revokes the session and clears the cache. The account's pending shares stay on the phone. */
export function useSignOut() {
  const { session } = useRuntime();
  return useMutation({ mutationFn: () => session.signOut() });
}
