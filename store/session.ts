import { create } from 'zustand';

import type { Profile } from '../services/api/types';

export type SessionStatus = 'restoring' | 'signedOut' | 'signedIn';

interface SessionState {
  status: SessionStatus;
  profile: Profile | null;
}

/** What screens know of the session. The tokens stay in `SessionManager`. */
export const useSessionStore = create<SessionState>(() => ({ status: 'restoring', profile: null }));

export function getAccountId(): string | null {
  return useSessionStore.getState().profile?.id ?? null;
}
