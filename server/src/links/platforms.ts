import type { ItemSource } from '../items/itemEnums.js';

export type PlatformName = Exclude<ItemSource, 'web'>;

/** The URL rules of one social platform. */
export interface Platform {
  name: PlatformName;
  canonicalOrigin: string;
  hostPattern: RegExp;
  /** Matches the host and path of links whose token only the platform can resolve. */
  shortLinkPattern?: RegExp;
  /** Paths of a post. The first group captures the post ID. */
  postPathPatterns: readonly RegExp[];
  /** Returns the form of the post's URL that yt-dlp accepts. */
  buildPostUrl(postId: string): string;
  /** Returns the part of `postId` that is the same in every share of the post. */
  getStablePostId?(postId: string): string;
}

/** Instagram appends an access token of this length to the code of a privately shared post. */
const INSTAGRAM_TOKEN_LENGTH = 28;

const PLATFORMS: readonly Platform[] = [
  {
    name: 'instagram',
    canonicalOrigin: 'https://www.instagram.com',
    hostPattern: /^(?:www\.|m\.)?(?:instagram\.com|instagr\.am)$/,
    shortLinkPattern: /^[^/]+\/share\/[^/]/,
    postPathPatterns: [
      /^(?:\/(?!stories\/)[\w.]+)?\/(?:p|tv|reels?)\/(?!audio(?:\/|$))([\w-]{1,56})(?:\/|$)/,
    ],
    buildPostUrl: (postId) => `https://www.instagram.com/p/${postId}/`,
    getStablePostId: (postId) =>
      postId.length > INSTAGRAM_TOKEN_LENGTH ? postId.slice(0, -INSTAGRAM_TOKEN_LENGTH) : postId,
  },
  {
    name: 'tiktok',
    canonicalOrigin: 'https://www.tiktok.com',
    hostPattern: /^(?:www\.|m\.|vm\.|vt\.)?tiktokv?\.com$/,
    shortLinkPattern: /^(?:v[mt]\.[^/]+|[^/]+\/t)\/[^/]/,
    postPathPatterns: [
      /^\/(?:(?:@|%40)[^/]*|share)\/(?:video|photo)\/(\d+)(?:\/|$)/,
      /^\/(?:embed(?:\/v2)?|player\/v1)\/(\d+)\/?$/,
      /^\/v\/(\d+)(?:\.html)?\/?$/,
    ],
    // TikTok ignores the user name, and `_` is yt-dlp's placeholder for an unknown one.
    buildPostUrl: (postId) => `https://www.tiktok.com/@_/video/${postId}`,
  },
  {
    name: 'x',
    canonicalOrigin: 'https://x.com',
    hostPattern: /^(?:www\.|m\.|mobile\.)?(?:x|twitter|fxtwitter|vxtwitter|fixupx|fixvx)\.com$/,
    postPathPatterns: [/^(?:\/i\/web|\/\w+)?\/status(?:es)?\/(\d+)(?:\/|$)/],
    buildPostUrl: (postId) => `https://x.com/i/status/${postId}`,
  },
];

export function findPlatform(url: URL): Platform | undefined {
  return PLATFORMS.find(({ hostPattern }) => hostPattern.test(url.host));
}

/** Returns the post ID in `url` as a string, since numeric IDs exceed 2^53. */
export function findPostId(platform: Platform, url: URL): string | undefined {
  return platform.postPathPatterns
    .map((pattern) => pattern.exec(url.pathname)?.[1])
    .find((postId) => postId !== undefined);
}

export interface PostReference {
  platformName: PlatformName;
  id: string;
}

/** Returns the post that `url` names, or undefined for any other URL. */
export function findPost(url: URL): PostReference | undefined {
  const platform = findPlatform(url);
  const id = platform && findPostId(platform, url);
  return platform && id ? { platformName: platform.name, id } : undefined;
}
