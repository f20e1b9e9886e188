import { openURL } from 'expo-linking';

import { getSource } from '../utils/links';
import { openOriginal } from './openOriginal';

const createLink = (url) => ({ url, canonical_url: url, source: getSource(url) });

test.each([
  ['https://www.instagram.com/reel/B_________A/', `instagram://media?id=${2n ** 61n - 64n}`],
  [
    'https://www.tiktok.com/@cook/video/7000000000000000001',
    'snssdk1233://aweme/detail/7000000000000000001',
  ],
  ['https://x.com/i/status/1800000000000000001', 'twitter://status?id=1800000000000000001'],
])('opens %s in its app', async (url, appUrl) => {
  await openOriginal(createLink(url));
  expect(jest.mocked(openURL).mock.calls).toEqual([[appUrl]]);
});

test('opens the browser when the app is not installed', async () => {
  const url = 'https://x.com/i/status/1';
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No activity found'));
  await openOriginal(createLink(url));
  expect(openURL).toHaveBeenLastCalledWith(url);
});

test.each(['https://blog.example/status/1', 'https://vm.tiktok.com/abc/'])(
  'opens %s directly',
  async (url) => {
    await openOriginal(createLink(url));
    expect(jest.mocked(openURL).mock.calls).toEqual([[url]]);
  },
);
