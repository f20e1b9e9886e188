import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface PendingInviteState {
  code: string | null;
}

/**
 * The code of an invite link that Join has not shown yet. It is persisted because Android may end
 * the process while the user signs in through the browser.
 */
export const usePendingInviteStore = create<PendingInviteState>()(
  persist((): PendingInviteState => ({ code: null }), {
    name: 'tuckaway:invite',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function clearPendingInvite(): void {
  usePendingInviteStore.setState({ code: null });
}
