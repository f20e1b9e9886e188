import { focusManager, onlineManager } from '@tanstack/react-query';

import { useSessionStore } from '../store/session';
import { getDeviceTimeZone } from '../utils/timeZone';
import { startPrefetching } from './cache/prefetch';
import { invalidateFamilies } from './cache/queryClient';
import { updateEntitlement } from './entitlement';
import type { Runtime } from './runtime';

/** An outage of the server, or a weak signal, ends without a reconnect event. */
export const FLUSH_INTERVAL_MS = 30_000;

/**
 * Runs the signed-in account's background work now, on every return to the foreground and on every
 * reconnect. Returns a function that stops it.
 */
export function startAccountSync(runtime: Runtime): () => void {
  function syncAccount(): void {
    if (!canSync()) return;
    // A step that fails runs again at the next trigger.
    void Promise.allSettled([
      runtime.shareQueue.flush(),
      syncTimeZone(runtime),
      syncEntitlement(runtime),
    ]);
  }

  const flushTimer = setInterval(() => {
    if (canSync()) void runtime.shareQueue.flush();
  }, FLUSH_INTERVAL_MS);
  const stopFunctions = [
    () => clearInterval(flushTimer),
    focusManager.subscribe(syncAccount),
    onlineManager.subscribe(syncAccount),
    startPrefetching(runtime.api, runtime.queryClient),
  ];
  syncAccount();
  return () => stopFunctions.forEach((stop) => stop());
}

function canSync(): boolean {
  return focusManager.isFocused() && onlineManager.isOnline();
}

async function syncTimeZone({ api, queryClient, session }: Runtime): Promise<void> {
  const tz = getDeviceTimeZone();
  if (useSessionStore.getState().profile?.tz === tz) return;
  await session.updateProfile(await api.request('PATCH /me', { body: { tz } }));
  invalidateFamilies(queryClient, 'usage');
}

/** Picks up a renewal, and a purchase whose receipt never reached the server. */
async function syncEntitlement(runtime: Runtime): Promise<void> {
  const entitlement = await updateEntitlement(runtime, null);
  const purchase = entitlement.pro ? null : await runtime.billing.currentEntitlement();
  if (purchase) await updateEntitlement(runtime, purchase);
}
