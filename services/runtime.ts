import type { QueryClient } from '@tanstack/react-query';

import { restoreShares } from '../store/pendingShares';
import { getAccountId, useSessionStore } from '../store/session';
import { ApiClient } from './api/apiClient';
import { createHttpClient } from './api/httpClient';
import type { Profile } from './api/types';
import { OfflineCache } from './cache/offlineCache';
import { createQueryClient } from './cache/queryClient';
import type { Services } from './services';
import { SessionManager } from './sessionManager';
import { ShareQueue } from './shareQueue';

/** The entry point's services and the long-lived objects built on them. */
export interface Runtime extends Services {
  api: ApiClient;
  queryClient: QueryClient;
  offlineCache: OfflineCache;
  session: SessionManager;
  shareQueue: ShareQueue;
  /** Resolves once the stored shares, session and cache are loaded. */
  restoration: Promise<void>;
}

/** Builds the runtime and starts loading what the last launch stored. */
export function startRuntime(services: Services): Runtime {
  const queryClient = createQueryClient();
  const offlineCache = new OfflineCache(queryClient);

  async function handleProfileChange(profile: Profile | null): Promise<void> {
    // The app works without its cache, so a storage failure must not block signing in or out.
    const openCache = () => offlineCache.open(profile?.id ?? null).catch(console.warn);

    if (!profile) {
      useSessionStore.setState({ status: 'signedOut', profile });
      await openCache();
      return;
    }
    if (profile.id !== getAccountId()) await openCache();
    useSessionStore.setState({ status: 'signedIn', profile });
  }

  const sendRequest = createHttpClient(services.transport);
  const session = new SessionManager(sendRequest, services.tokenStore, handleProfileChange);
  const api = new ApiClient(services.transport, sendRequest, session);
  const shareQueue = new ShareQueue(api, queryClient);
  const restoration = restoreShares()
    .catch(console.warn)
    .then(() => session.restore());

  return { ...services, api, queryClient, offlineCache, session, shareQueue, restoration };
}
