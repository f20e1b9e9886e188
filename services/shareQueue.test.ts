import AsyncStorage from '@react-native-async-storage/async-storage';

import { InMemoryApi } from '../dev/testing/api/InMemoryApi';
import { device } from '../dev/testing/device';
import { listSavedUrls, renderShareHooks } from '../dev/testing/renderShareHooks';
import { advanceTime, runAction } from '../dev/testing/startApp';
import { FLUSH_INTERVAL_MS } from './accountSync';

const SOUP_URL = 'https://blog.example/soup';
const PASTA_URL = 'https://blog.example/pasta';

function createApiAtLimit() {
  const api = new InMemoryApi();
  api.usage.save_count = 10;
  return api;
}

describe('a queued share', () => {
  async function renderWithQueuedShare(options = {}) {
    const app = await renderShareHooks(options);
    await device.setOnline(false);
    await app.share({ text: SOUP_URL });
    const { localId } = app.result.current.draft;
    await app.saveDraft();
    return { ...app, localId };
  }

  test('is not discarded by the closing sheet', async () => {
    const { result, localId } = await renderWithQueuedShare();
    await runAction(() => result.current.discardDraft(localId));
    expect(result.current.pending).toHaveLength(1);
  });

  test('is sent on reconnect, oldest first', async () => {
    const { api, result, save } = await renderWithQueuedShare();
    await save({ url: PASTA_URL });

    await device.setOnline(true);
    await advanceTime(0);

    expect(listSavedUrls(api)).toEqual([SOUP_URL, PASTA_URL]);
    expect(result.current.pending).toEqual([]);
  });

  test('is sent after an outage of the server, with no action by the user', async () => {
    const { api, save } = await renderShareHooks();
    const recover = api.fail('POST /items', 'service_unavailable');
    await save({ url: SOUP_URL });

    recover();
    await advanceTime(FLUSH_INTERVAL_MS);

    expect(listSavedUrls(api)).toEqual([SOUP_URL]);
  });

  test('is sent at the next launch', async () => {
    const { api, restart } = await renderWithQueuedShare();
    device.isOnline = true;

    await restart();

    expect(listSavedUrls(api)).toEqual([SOUP_URL]);
  });

  test('is sent once when reconnect, foreground and the user all ask at once', async () => {
    const { api, result, localId } = await renderWithQueuedShare();
    const release = api.hold('POST /items');

    await device.setOnline(true);
    await device.setAppState('background');
    await device.setAppState('active');
    await runAction(() => result.current.resend.mutate(localId));
    await runAction(release);

    expect(api.getRequests('POST /items')).toHaveLength(1);
  });

  test('is queued once when the same link is saved again', async () => {
    const { result, share, saveDraft } = await renderWithQueuedShare();

    await share({ text: SOUP_URL });
    await saveDraft();

    expect(result.current).toMatchObject({ draft: null, pending: [{ url: SOUP_URL }] });
  });

  test('creates one item when the first response was lost', async () => {
    const { api, result, save } = await renderShareHooks();
    const recover = api.fail('POST /items', 'responseLost');
    await save({ url: SOUP_URL });

    recover();
    await runAction(() => result.current.library.refresh());

    expect(listSavedUrls(api)).toEqual([SOUP_URL]);
    expect(result.current.pending).toEqual([]);
  });

  test('stays visible when the server refuses it in the background', async () => {
    const { api, result } = await renderWithQueuedShare();
    api.fail('POST /items', 'invalid_url');

    await device.setOnline(true);
    await advanceTime(0);

    expect(result.current.pending).toMatchObject([{ status: 'rejected' }]);
  });

  test('stays discarded when its running request fails', async () => {
    const { api, result, localId } = await renderWithQueuedShare({ api: createApiAtLimit() });
    const release = api.hold('POST /items');
    await device.setOnline(true);

    await runAction(() => result.current.discard(localId));
    await runAction(release);

    expect(result.current.pending).toEqual([]);
  });

  test('is neither shown to another account nor sent by it', async () => {
    const { api, runtime, result } = await renderWithQueuedShare();
    await runAction(() => runtime.session.signOut());
    await device.setOnline(true);

    await runAction(() => runtime.session.signIn(api.addUser('Sam').id));

    expect(result.current.pending).toEqual([]);
    expect(api.items).toEqual([]);
  });

  test('is sent when its own account signs in again', async () => {
    const { api, runtime } = await renderWithQueuedShare();
    await runAction(() => runtime.session.signOut());
    await device.setOnline(true);

    await runAction(() => runtime.session.signIn(api.user.id));

    expect(api.items).toMatchObject([{ url: SOUP_URL, owner_id: api.user.id }]);
  });

  test('survives a corrupt neighbouring entry', async () => {
    const { restart } = await renderWithQueuedShare();
    await AsyncStorage.setItem('tuckaway:share:v1:corrupt', '{');

    expect((await restart()).result.current.pending).toMatchObject([{ url: SOUP_URL }]);
  });
});

describe('a share past the weekly limit', () => {
  test('is kept and is not sent again by itself', async () => {
    const { api, save, restart } = await renderShareHooks({ api: createApiAtLimit() });
    expect(await save({ url: SOUP_URL })).toEqual({ type: 'limitReached' });

    const { result } = await restart();

    expect(result.current.pending).toMatchObject([{ status: 'quota_exceeded' }]);
    expect(api.getRequests('POST /items')).toHaveLength(1);
  });

  test('is sent after an upgrade', async () => {
    const { api, result, save } = await renderShareHooks({ api: createApiAtLimit() });
    await save({ url: SOUP_URL });

    await runAction(() => result.current.purchase.mutateAsync('monthly'));

    expect(listSavedUrls(api)).toEqual([SOUP_URL]);
  });

  test('can be sent again in a new week', async () => {
    const { api, result, save } = await renderShareHooks({ api: createApiAtLimit() });
    await save({ url: SOUP_URL });
    api.usage.save_count = 0;

    const outcome = await runAction(() =>
      result.current.resend.mutateAsync(result.current.pending[0].localId),
    );

    expect(outcome.type).toBe('saved');
  });
});
