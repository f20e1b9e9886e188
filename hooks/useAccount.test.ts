import AsyncStorage from '@react-native-async-storage/async-storage';

import { advanceTime, renderAppHook, runAction } from '../dev/testing/startApp';
import { WRITE_DELAY_MS } from '../services/cache/offlineCache';
import { useDeleteAccount, useExportAccount } from './useAccount';
import { useSessionStatus } from './useSession';

const useDeletion = () => ({ deletion: useDeleteAccount(), status: useSessionStatus() });

test('the export is shared as one JSON file', async () => {
  const { api, runtime, result } = await renderAppHook(useExportAccount);
  api.addItem({ title: 'Soup' });

  await runAction(() => result.current.mutateAsync());

  const [[fileName, json]] = runtime.fileSharer.shareJson.mock.calls;
  expect(fileName).toBe('tuckaway-export.json');
  expect(JSON.parse(json).items).toMatchObject([{ title: 'Soup' }]);
});

test('deleting the account signs out and leaves nothing of it on the phone', async () => {
  const { result, share } = await renderAppHook(useDeletion);
  await share({ text: 'https://blog.example/a' });
  await advanceTime(WRITE_DELAY_MS);

  await runAction(() => result.current.deletion.mutateAsync());

  expect(result.current.status).toBe('signedOut');
  expect((await AsyncStorage.getAllKeys()).filter((key) => /:(cache|share):/.test(key))).toEqual(
    [],
  );
});

test('a failed deletion keeps the session', async () => {
  const { api, result } = await renderAppHook(useDeletion);
  api.fail('DELETE /me');

  await runAction(() => result.current.deletion.mutate());

  expect(result.current).toMatchObject({ deletion: { isError: true }, status: 'signedIn' });
});
