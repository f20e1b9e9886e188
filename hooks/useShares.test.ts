import { InMemoryApi } from '../dev/testing/api/InMemoryApi';
import { device } from '../dev/testing/device';
import { listSavedUrls, renderShareHooks } from '../dev/testing/renderShareHooks';
import { runAction } from '../dev/testing/startApp';

const SOUP_URL = 'https://blog.example/soup';
const PASTA_URL = 'https://blog.example/pasta';

describe('an incoming share', () => {
  test('becomes a draft and is not sent', async () => {
    const { api, result, share } = await renderShareHooks();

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
    const { share, restart } = await renderShareHooks();
    await share({ text: SOUP_URL });

    const { result } = await restart();

    expect(result.current.draft.urls).toEqual([SOUP_URL]);
  });

  test('is kept until sign-in', async () => {
    const { api, runtime, share, saveDraft } = await renderShareHooks({ isSignedIn: false });
    await share({ text: SOUP_URL });

    await runAction(() => runtime.session.signIn(api.user.id));
    await saveDraft();

    expect(listSavedUrls(api)).toEqual([SOUP_URL]);
  });

  test('is deleted by Cancel', async () => {
    const app = await renderShareHooks();
    await app.share({ text: SOUP_URL });

    await runAction(() => app.result.current.discardDraft(app.result.current.draft.localId));

    expect((await app.restart()).result.current.draft).toBeNull();
  });

  test('makes one draft when the system delivers it twice', async () => {
    const { result, share, saveDraft } = await renderShareHooks();
    await share({ text: SOUP_URL });
    await share({ text: SOUP_URL });

    await saveDraft();

    expect(result.current.draft).toBeNull();
  });

  test('is saved once when the process ends and the system replays it', async () => {
    let app = await renderShareHooks();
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
    const { api, result, save } = await renderShareHooks();
    api.hold('GET /items');

    const outcome = await save({ url: SOUP_URL });

    expect(outcome.type).toBe('saved');
    expect(result.current).toMatchObject({ library: { data: [{ url: SOUP_URL }] }, pending: [] });
  });

  test('a saved link again returns the existing item', async () => {
    const api = new InMemoryApi();
    const { id } = api.addItem({ url: SOUP_URL });
    const { result, save } = await renderShareHooks({ api });

    expect(await save({ url: SOUP_URL })).toMatchObject({ type: 'duplicate', item: { id } });
    expect(result.current.library.data).toHaveLength(1);
  });

  test('to a folder that is gone saves to Library', async () => {
    const { save } = await renderShareHooks();

    const outcome = await save({ url: SOUP_URL, folderId: 'deleted-folder' });

    expect(outcome).toMatchObject({ type: 'saved', isFolderMissing: true });
  });

  test('a link that the server refuses rejects and leaves nothing pending', async () => {
    const { api, result } = await renderShareHooks();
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
      const { api, result, save } = await renderShareHooks();
      api.fail('POST /items', failure);

      expect(await save({ url: SOUP_URL })).toEqual({ type: 'queued' });
      expect(result.current.pending).toMatchObject([
        { url: SOUP_URL, status: 'queued', isSending: false },
      ]);
    },
  );
});
