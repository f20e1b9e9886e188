import { act, renderHook } from '@testing-library/react-native';
import { useEffect, type ReactNode } from 'react';

import { RuntimeProvider } from '../../app/RuntimeProvider';
import { startRuntime, type Runtime } from '../../services/runtime';
import type { Services } from '../../services/services';
import type { IncomingShare, ShareHandler } from '../../services/shareReceiver';
import type { TokenStore } from '../../services/tokenStore';
import { usePendingSharesStore } from '../../store/pendingShares';
import { useSessionStore } from '../../store/session';
import { createFakeBilling } from '../standIns/fakeBilling';
import { InMemoryApi } from './api/InMemoryApi';

export interface AppOptions {
  api?: InMemoryApi;
  isSignedIn?: boolean;
  /** Replaces some of the stand-ins. */
  services?: Partial<Services>;
}

let currentRuntime: Runtime | null = null;

/**
 * Starts the app's runtime on the in-memory API. Calling it again in the same test, after
 * unmounting, is a cold start: only AsyncStorage and the API keep their contents.
 */
export async function startApp({
  api = new InMemoryApi(),
  isSignedIn = true,
  services,
}: AppOptions = {}) {
  stopApp();
  const shareHandlers = new Set<ShareHandler>();

  function useIncomingShares(onShare: ShareHandler): void {
    useEffect(() => {
      shareHandlers.add(onShare);
      return () => void shareHandlers.delete(onShare);
    }, [onShare]);
  }

  const runtime = startRuntime({
    transport: api.transport,
    identityProvider: { requestIdToken: async () => api.user.id },
    tokenStore: createTokenStore(isSignedIn ? createSessionJson(api) : null),
    billing: createFakeBilling(),
    shareReceiver: { useIncomingShares },
    fileSharer: { shareJson: jest.fn(async () => {}) },
    ...services,
  });
  currentRuntime = runtime;
  await runtime.restoration;

  return {
    api,
    runtime,
    wrapper: ({ children }: { children: ReactNode }) => (
      <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>
    ),
    /** Delivers a share as the system share sheet would. */
    share: (share: IncomingShare) =>
      act(async () => {
        await Promise.all([...shareHandlers].map((onShare) => onShare(share)));
      }),
  };
}

/** Discards what a process holds in memory. */
export function stopApp(): void {
  currentRuntime?.offlineCache.close();
  currentRuntime?.queryClient.clear();
  currentRuntime = null;
  useSessionStore.setState(useSessionStore.getInitialState());
  usePendingSharesStore.setState(usePendingSharesStore.getInitialState());
}

/** Renders a hook inside the app's providers, without any screen. */
export async function renderAppHook<Result, Props>(
  useHook: (props: Props) => Result,
  { initialProps, ...options }: AppOptions & { initialProps?: Props } = {},
) {
  const app = await startApp(options);
  const hook = renderHook(useHook, { wrapper: app.wrapper, initialProps });
  await advanceTime(0);
  return { ...app, ...hook };
}

/** Advances Jest's fake timers and runs the promises and renders that this triggers. */
export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  // react-query notifies its observers in a zero-delay timer, which a render can set in turn.
  await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Resolves to the result of `action`, after the renders that it causes. */
export async function runAction<T>(action: () => T): Promise<Awaited<T>> {
  const result = await act(async () => await action());
  await advanceTime(0);
  return result;
}

function createSessionJson({ sessions, user }: InMemoryApi): string {
  const { access_token: accessToken, refresh_token: refreshToken } = sessions.issueTokens(user);
  return JSON.stringify({ accessToken, refreshToken, profile: user });
}

function createTokenStore(initialValue: string | null): TokenStore {
  let value = initialValue;
  return {
    read: async () => value,
    write: async (newValue) => void (value = newValue),
    clear: async () => void (value = null),
  };
}
