import AsyncStorage from '@react-native-async-storage/async-storage';

import { InMemoryApi } from '../dev/testing/api/InMemoryApi';
import { device } from '../dev/testing/device';
import { advanceTime, renderAppHook, runAction } from '../dev/testing/startApp';
import { usePurchase } from './useBilling';
import { useLibrary } from './useItems';
import {
  useDiscardDraft,
  useDiscardShare,
  useDraftShare,
  usePendingShares,
  useResendShare,
  useSaveLink,
} from './useShares';

const SOUP_URL = 'https://blog.example/soup';
const PASTA_URL = 'https://blog.example/pasta';

async function renderShares(options = {}) {
  const app = await renderAppHook(
    () => ({
      draft: useDraftShare(),
      pending: usePendingShares(),
      library: useLibrary(),
      saveLink: useSaveLink(),
      resend: useResendShare(),
      discard: useDiscardShare(),
      discardDraft: useDiscardDraft(),
      purchase: usePurchase(),
    }),
    options,
  );
  const save = (input) => runAction(() => app.result.current.saveLink.mutateAsync(input));
  return {
    ...app,
    save,
    saveDraft() {
      const { localId, urls, caption } = app.result.current.draft;
      return save({ url: urls[0], caption, draftId: localId });
    },
    restart() {
      app.unmount();
      return renderShares({ api: app.api });
    },
  };
}

function createApiAtLimit() {
  const api = new InMemoryApi();
  api.usage.save_count = 10;
  return api;
}

const listSavedUrls = (api) => api.items.map(({ url }) => url).reverse();

describe('an incoming share', () => {
  test('becomes a draft and is not sent', async () => {
    const { api, result, share } = await renderShares();

    await share({ text: `Good soup ${SOUP_URL}`, title: 'Soup' });
    await device.setAppState('background');
    await device.setAppState('active');

    expect(result.current.draft).toMatchObject({
      urls: [SOUP_URL],
      caption: 'Good soup',
      title: 'Soup',
    });
    expect(api.items).toEqual([]);
  });

  test('is offered again after a restart', async () => {
    const { share, restart } = await renderShares();
    await share({ text: SOUP_URL });

    const { result } = await restart();

    expect(result.current.draft.urls).toEqual([SOUP_URL]);
  });

  test('is kept until sign-in', async () => {
    const { api, runtime, share, saveDraft } = await renderShares({ isSignedIn: false });
    await share({ text: SOUP_URL });

    await runAction(() => runtime.session.signIn(api.user.id));
    await saveDraft();

    expect(listSavedUrls(api)).toEqual([SOUP_URL]);
  });

  test('is deleted by Cancel', async () => {
    const app = await renderShares();
    await app.share({ text: SOUP_URL });

    await runAction(() => app.result.current.discardDraft(app.result.current.draft.localId));

    expect((await app.restart()).result.current.draft).toBeNull();
  });

  test('makes one draft when the system delivers it twice', async () => {
    const { result, share, saveDraft } = await renderShares();
    await share({ text: SOUP_URL });
    await share({ text: SOUP_URL });

    await saveDraft();

    expect(result.current.draft).toBeNull();
  });

  test('is saved once when the process ends and the system replays it', async () => {
    let app = await renderShares();
    for (const url of [SOUP_URL, PASTA_URL, SOUP_URL]) {
      await app.share({ text: url });
      await app.saveDraft();
      app = await app.restart();
    }

    expect(listSavedUrls(app.api)).toEqual([SOUP_URL, PASTA_URL]);
  });
});

describe('saving', () => {
  test('shows the item in Library before the list is fetched again', async () => {
    const { api, result, save } = await renderShares();
    api.hold('GET /items');

    const outcome = await save({ url: SOUP_URL });

    expect(outcome.type).toBe('saved');
    expect(result.current).toMatchObject({ library: { data: [{ url: SOUP_URL }] }, pending: [] });
  });

  test('a saved link again returns the existing item', async () => {
    const api = new InMemoryApi();
    const { id } = api.addItem({ url: SOUP_URL });
    const { result, save } = await renderShares({ api });

    expect(await save({ url: SOUP_URL })).toMatchObject({ type: 'duplicate', item: { id } });
    expect(result.current.library.data).toHaveLength(1);
  });

  test('to a folder that is gone saves to Library', async () => {
    const { save } = await renderShares();

    const outcome = await save({ url: SOUP_URL, folderId: 'deleted-folder' });

    expect(outcome).toMatchObject({ type: 'saved', isFolderMissing: true });
  });

  test('a link that the server refuses rejects and leaves nothing pending', async () => {
    const { api, result } = await renderShares();
    api.fail('POST /items', 'invalid_url');

    await runAction(() => result.current.saveLink.mutate({ url: SOUP_URL }));

    expect(result.current).toMatchObject({
      saveLink: { error: { code: 'invalid_url' } },
      pending: [],
    });
  });

  test.each(['network', 'rate_limited', 'service_unavailable'])(
    'queues the link after %s',
    async (failure) => {
      const { api, result, save } = await renderShares();
      api.fail('POST /items', failure);

      expect(await save({ url: SOUP_URL })).toEqual({ type: 'queued' });
      expect(result.current.pending).toMatchObject([
        { url: SOUP_URL, status: 'queued', isSending: false },
      ]);
    },
  );
});

describe('a queued share', () => {
  async function renderWithQueuedShare(options = {}) {
    const app = await renderShares(options);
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
    const { api, result, save } = await renderShares();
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

  test('waits for its own account across sign-outs', async () => {
    const { api, runtime, result } = await renderWithQueuedShare();
    await runAction(() => runtime.session.signOut());
    await device.setOnline(true);

    await runAction(() => runtime.session.signIn(api.addUser('Sam').id));
    expect([result.current.pending, api.items]).toEqual([[], []]);

    await runAction(() => runtime.session.signOut());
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
    const { api, save, restart } = await renderShares({ api: createApiAtLimit() });
    expect(await save({ url: SOUP_URL })).toEqual({ type: 'limitReached' });

    const { result } = await restart();

    expect(result.current.pending).toMatchObject([{ status: 'quota_exceeded' }]);
    expect(api.getRequests('POST /items')).toHaveLength(1);
  });

  test('is sent after an upgrade', async () => {
    const { api, result, save } = await renderShares({ api: createApiAtLimit() });
    await save({ url: SOUP_URL });

    await runAction(() => result.current.purchase.mutateAsync('monthly'));

    expect(listSavedUrls(api)).toEqual([SOUP_URL]);
  });

  test('can be sent again in a new week', async () => {
    const { api, result, save } = await renderShares({ api: createApiAtLimit() });
    await save({ url: SOUP_URL });
    api.usage.save_count = 0;

    const outcome = await runAction(() =>
      result.current.resend.mutateAsync(result.current.pending[0].localId),
    );

    expect(outcome.type).toBe('saved');
  });
});
