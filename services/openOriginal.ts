import { openURL } from 'expo-linking';

import type { ItemSummary } from './api/types';

type ItemLink = Pick<ItemSummary, 'source' | 'url' | 'canonical_url'>;

const BASE64_URL_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
/** A private post's short code continues with an access key, which is not part of the id. */
const INSTAGRAM_SHORT_CODE = /\/(?:p|reels?|tv)\/([\w-]{1,11})/;

/** Opens the post in the app that it came from, or in the browser when that app is missing. */
export async function openOriginal(item: ItemLink): Promise<void> {
  const appUrl = buildAppUrl(item);
  // `canOpenURL` needs each scheme declared in the native manifests; `openURL` simply rejects.
  const isOpenInApp = appUrl !== null && (await openURL(appUrl).catch(() => false));
  if (!isOpenInApp) await openURL(item.url);
}

function buildAppUrl({ source, canonical_url: url }: ItemLink): string | null {
  switch (source) {
    case 'instagram': {
      const shortCode = INSTAGRAM_SHORT_CODE.exec(url)?.[1];
      return shortCode ? `instagram://media?id=${decodeMediaId(shortCode)}` : null;
    }
    case 'tiktok': {
      const postId = /\/(?:video|photo)\/(\d+)/.exec(url)?.[1];
      return postId ? `snssdk1233://aweme/detail/${postId}` : null;
    }
    case 'x': {
      const postId = /\/status\/(\d+)/.exec(url)?.[1];
      return postId ? `twitter://status?id=${postId}` : null;
    }
    case 'web':
      return null;
  }
}

/** An Instagram short code is the numeric media id in base 64. The id exceeds 2^53. */
function decodeMediaId(shortCode: string): bigint {
  return [...shortCode].reduce(
    (mediaId, digit) => mediaId * 64n + BigInt(BASE64_URL_ALPHABET.indexOf(digit)),
    0n,
  );
}
