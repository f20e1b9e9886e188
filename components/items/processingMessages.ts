import type { Item } from '../../services/api/types';

export const FAILURE_MESSAGES: Record<NonNullable<Item['error']>, string> = {
  blocked_address: 'This link points to a private network, which Tuckaway can’t reach.',
  unsupported_type: 'Tuckaway can’t read this kind of file.',
  too_large: 'This page is too large to read.',
  not_found: 'The page no longer exists at this link.',
  fetch_refused: 'The site wouldn’t let Tuckaway read this page.',
  fetch_failed: 'The site couldn’t be reached.',
  post_unavailable: 'This post is private or has been removed.',
  no_content: 'There was nothing to read at this link.',
  unreadable_media: 'The video couldn’t be played.',
  timeout: 'The site took too long to answer.',
  internal_error: 'Something went wrong on our side.',
};

export const PROCESSING_NOTICES: Record<
  Exclude<Item['processing_notice'], 'low_accuracy_transcript' | null>,
  { title: string; message: string }
> = {
  video_unavailable: {
    title: 'Video unavailable, saved from caption',
    message: 'The post may be private or removed.',
  },
  video_too_large: {
    title: 'Video too long, saved from caption',
    message: 'Tuckaway watches videos of up to 60 minutes and 500 MB.',
  },
  metadata_only: {
    title: 'Saved from the link preview',
    message: 'The full text couldn’t be read. Open the original for the rest.',
  },
};
