import { act, renderHook } from '@testing-library/react-native';
import { ShareIntentModule } from 'expo-share-intent';

import { systemShareReceiver } from './shareReceiver';

// Only the native module is replaced, so the library's own hook and parser run.
jest.mock('expo-share-intent/build/ExpoShareIntentModule', () => ({
  addListener: jest.fn(() => ({ remove: jest.fn() })),
  getShareIntent: jest.fn(),
  clearShareIntent: jest.fn(),
}));

const SHARED_URL = 'https://wiki.example/wiki/Crème_(sauce)';

function emitNativeShare(value) {
  const [, listener] = jest
    .mocked(ShareIntentModule.addListener)
    .mock.calls.find(([eventName]) => eventName === 'onChange');
  return act(async () => listener({ value }));
}

test.each([
  ['Android', { type: 'text', text: SHARED_URL, meta: { title: 'Sauce' } }],
  [
    'iOS',
    JSON.stringify({ type: 'weburl', weburls: [{ url: SHARED_URL, meta: '{"title":"Sauce"}' }] }),
  ],
])('delivers the whole link and its title from an %s payload once', async (_, payload) => {
  const onShare = jest.fn(async () => {});
  renderHook(() => systemShareReceiver.useIncomingShares(onShare));
  await emitNativeShare(payload);

  expect(onShare.mock.calls).toEqual([[{ text: SHARED_URL, title: 'Sauce' }]]);
});

test('clears the native share only after it is stored', async () => {
  let finishStoring;
  const storing = new Promise((resolve) => (finishStoring = resolve));
  renderHook(() => systemShareReceiver.useIncomingShares(() => storing));

  await emitNativeShare({ type: 'text', text: SHARED_URL });
  expect(ShareIntentModule.clearShareIntent).not.toHaveBeenCalled();

  await act(async () => finishStoring());
  expect(ShareIntentModule.clearShareIntent).toHaveBeenCalledTimes(1);
});
