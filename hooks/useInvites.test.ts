import AsyncStorage from '@react-native-async-storage/async-storage';

import { InMemoryApi } from '../dev/testing/api/InMemoryApi';
import { device } from '../dev/testing/device';
import { renderAppHook, runAction } from '../dev/testing/startApp';
import { useFolder, useFolders } from './useFolders';
import {
  useInvitePreview,
  useJoinFolder,
  usePendingInvite,
  useRegenerateInvite,
} from './useInvites';

const INVITE_LINK = 'tuckaway://join/abcd2345';

describe('usePendingInvite', () => {
  test('has the code of the link that launched the app', async () => {
    device.initialUrl = INVITE_LINK;
    const { result } = await renderAppHook(usePendingInvite);
    expect(result.current.code).toBe('ABCD2345');
  });

  test('keeps the code across sign-in', async () => {
    const { api, runtime, result } = await renderAppHook(usePendingInvite, { isSignedIn: false });
    await device.openUrl(INVITE_LINK);

    await runAction(() => runtime.session.signIn(api.user.id));

    expect(result.current.code).toBe('ABCD2345');
  });

  test('restores a code that the last process stored', async () => {
    await AsyncStorage.setItem(
      'tuckaway:invite',
      JSON.stringify({ state: { code: 'ABCD2345' }, version: 1 }),
    );
    const { result } = await renderAppHook(usePendingInvite);
    expect(result.current.code).toBe('ABCD2345');
  });

  test.each([
    'tuckaway://dataUrl=tuckawayShareKey?nonce=1#weburl',
    'app.tuckaway:/oauthredirect?code=ABCD2345',
  ])('ignores %s', async (url) => {
    const { result } = await renderAppHook(usePendingInvite);
    await device.openUrl(url);
    expect(result.current.code).toBeNull();
  });
});

test('the preview of an invalid code is not found', async () => {
  const { result } = await renderAppHook(() => useInvitePreview('ABCD2345'));
  expect(result.current.status).toBe('notFound');
});

test('a joined folder is listed', async () => {
  const api = new InMemoryApi();
  const { inviteCode } = api.addFolder({ name: 'Trips', owner: api.addUser('Sam') });
  const { result } = await renderAppHook(() => ({ folders: useFolders(), join: useJoinFolder() }), {
    api,
  });

  await runAction(() => result.current.join.mutateAsync(inviteCode));

  expect(result.current.folders.data).toMatchObject([{ name: 'Trips', role: 'member' }]);
});

test('a new invite code replaces the old one in the folder', async () => {
  const api = new InMemoryApi();
  const folder = api.addFolder();
  const { result } = await renderAppHook(
    () => ({ folder: useFolder(folder.id), regenerate: useRegenerateInvite(folder.id) }),
    { api },
  );

  const invite = await runAction(() => result.current.regenerate.mutateAsync());

  expect(result.current.folder.data).toMatchObject(invite);
});
