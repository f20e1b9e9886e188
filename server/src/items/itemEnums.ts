export const ITEM_SOURCES = ['instagram', 'tiktok', 'x', 'web'] as const;
export type ItemSource = (typeof ITEM_SOURCES)[number];

export const ITEM_KINDS = ['video', 'page', 'post'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const ITEM_STATUSES = ['queued', 'processing', 'ready', 'failed'] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

export const CATEGORIES = [
  'recipe',
  'travel',
  'place',
  'product',
  'article',
  'howto',
  'fitness',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

/** Reasons why a ready item holds only part of its source. */
export const PROCESSING_NOTICES = [
  'video_unavailable',
  'video_too_large',
  'metadata_only',
  'low_accuracy_transcript',
] as const;
export type ProcessingNotice = (typeof PROCESSING_NOTICES)[number];

/** Reasons why a processing attempt failed. The app words each for the user. */
export const ITEM_ERROR_CODES = [
  'blocked_address',
  'unsupported_type',
  'too_large',
  'not_found',
  'fetch_refused',
  'fetch_failed',
  'post_unavailable',
  'no_content',
  'unreadable_media',
  'timeout',
  'internal_error',
] as const;
export type ItemErrorCode = (typeof ITEM_ERROR_CODES)[number];
