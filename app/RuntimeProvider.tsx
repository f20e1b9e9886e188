import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { RuntimeContext } from '../hooks/useRuntime';
import { useProfile } from '../hooks/useSession';
import { startAccountSync } from '../services/accountSync';
import { trackConnectivity } from '../services/connectivity';
import { listenForInviteLinks } from '../services/invites';
import { receiveShare } from '../services/receiveShare';
import type { Runtime } from '../services/runtime';

interface RuntimeProviderProps {
  runtime: Runtime;
  children: ReactNode;
}

/** Provides the runtime to hooks and runs the app's background work while it is mounted. */
export function RuntimeProvider({ runtime, children }: RuntimeProviderProps) {
  const accountId = useProfile()?.id;

  useEffect(() => trackConnectivity(), []);
  useEffect(() => listenForInviteLinks(), []);
  useEffect(() => (accountId ? startAccountSync(runtime) : undefined), [runtime, accountId]);

  runtime.shareReceiver.useIncomingShares(async (share) => {
    await runtime.restoration;
    await receiveShare(share);
  });

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
