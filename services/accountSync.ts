import { focusManager, onlineManager } from '@tanstack/react-query';

import { useSessionStore } from '../store/session';
import { getDeviceTimeZone } from '../utils/timeZone';
import { startPrefetching } from './cache/prefetch';
import { invalidateFamilies } from './cache/queryClient';
import { updateEntitlement } from './entitlement';
import type { Runtime } from './runtime';

/**
 * Runs the signed-in account's background work now, on every return to the foreground and on every
 * reconnect. Returns a function that stops it.
 */
export function startAccountSync(runtime: Runtime): () => void {
  function synchronize(): void {
    if (!focusManager.isFocused() || !onlineManager.isOnline()) return;
    // A step that fails runs again at the next trigger.
    void Promise.allSettled([
      runtime.shareQueue.flush(),
      syncTimeZone(runtime),
      syncEntitlement(runtime),
    ]);
  }

  const stopFunctions = [
    focusManager.subscribe(synchronize),
    onlineManager.subscribe(synchronize),
    startPrefetching(runtime.api, runtime.queryClient),
  ];
  synchronize();

  return () => stopFunctions.forEach((stop) => stop());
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
