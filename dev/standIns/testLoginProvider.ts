import { create } from 'zustand';

import type { IdentityProvider } from '../../services/identityProvider';

interface TestLoginState {
  /** Set while a sign-in waits for `TestLoginSheet`. */
  selectToken: ((idToken: string | null) => void) | null;
}

export const useTestLoginStore = create<TestLoginState>(() => ({ selectToken: null }));

export const testLoginProvider: IdentityProvider = {
  requestIdToken: () =>
    new Promise<string | null>((selectToken) =>
      useTestLoginStore.setState({ selectToken }),
    ).finally(() => useTestLoginStore.setState({ selectToken: null })),
};
