import { randomBytes } from 'node:crypto';

export const THUMBNAIL_KEY_PATTERN = /^[0-9a-f]{32}$/;

/** Thumbnails are served without a token, so the 128-bit key is what protects them. */
export function generateThumbnailKey(): string {
  return randomBytes(16).toString('hex');
}

export function buildThumbnailUrl(baseUrl: string, thumbnailKey: string | null): string | null {
  return thumbnailKey && `${baseUrl}/thumbnails/${thumbnailKey}`;
}
