import AsyncStorage from '@react-native-async-storage/async-storage';

import { device } from '../dev/testing/device';
import { startApp } from '../dev/testing/startApp';
import { usePendingSharesStore } from '../store/pendingShares';
import { useSessionStore } from '../store/session';
import { queryKeys } from './cache/queryKeys';

// These literals are what version 1.0.0 wrote. They must stay readable, so do not update them.
const PROFILE = {
  id: 'account-1',
  display_name: 'Alex Rivera',
  email: null,
  tz: 'Europe/Lisbon',
  created_at: '2026-03-10T09:00:00.000Z',
};
const SESSION = { accessToken: 'access', refreshToken: 'refresh', profile: PROFILE };
const SHARE_FIELDS = {
  localId: 'share-1',
  accountId: PROFILE.id,
  caption: 'Good soup',
  title: null,
  createdAt: '2026-03-10T09:00:00.000Z',
};
const PENDING_SHARE_FIELDS = { ...SHARE_FIELDS, url: 'https://blog.example/a', folderId: null };

function startWithStoredSession() {
  device.isOnline = false;
  const read = async () => JSON.stringify(SESSION);
  return startApp({ services: { tokenStore: { read, write: jest.fn(), clear: jest.fn() } } });
}

test('a v1 session signs its user in', async () => {
  await startWithStoredSession();

  expect(useSessionStore.getState()).toEqual({ status: 'signedIn', profile: PROFILE });
});

test.each([
  { ...SHARE_FIELDS, status: 'draft', urls: ['https://blog.example/a'] },
  { ...PENDING_SHARE_FIELDS, status: 'queued' },
  { ...PENDING_SHARE_FIELDS, status: 'quota_exceeded' },
  { ...PENDING_SHARE_FIELDS, status: 'rejected' },
])('a v1 share with status $status is restored whole', async (share) => {
  await AsyncStorage.setItem('tuckaway:share:v1:share-1', JSON.stringify(share));

  await startWithStoredSession();

  expect(usePendingSharesStore.getState().shares).toEqual([share]);
});

test('a v1 cache entry is restored whole', async () => {
  const data = { pages: [{ items: [{ id: 'item-1' }], next_cursor: null }], pageParams: [null] };
  const entry = { queryKey: ['library', 'all'], updatedAt: 1, data };
  await AsyncStorage.setItem('tuckaway:cache:v1:account-1:library:all', JSON.stringify(entry));

  const { runtime } = await startWithStoredSession();

  expect(runtime.queryClient.getQueryData(queryKeys.library())).toEqual(data);
});
