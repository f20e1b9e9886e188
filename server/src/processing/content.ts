import type { Category, ItemKind, ProcessingNotice } from '../items/itemEnums.js';

export const MAX_VIDEO_BYTES = 500 * 1024 * 1024;
export const MAX_VIDEO_SECONDS = 60 * 60;

/** The scope of one processing attempt. */
export interface AttemptContext {
  /** An empty directory that the worker deletes when the attempt ends. */
  workingDirectory: string;
  /** Aborts when the item is deleted or the worker stops. */
  signal: AbortSignal;
}

export interface DownloadedVideo {
  path: string;
  /** Plain text of the platform's subtitles in the spoken language. */
  subtitleText?: string;
}

/** What a page or a platform post yields before speech recognition and OCR. */
export interface LinkContent {
  kind: ItemKind;
  /** Only a title that the publisher wrote; the worker derives one when this is absent. */
  title?: string;
  author?: string;
  /** The text of a platform post. */
  caption?: string;
  /** The publisher's description of a page. */
  description?: string;
  pageText?: string;
  /** A category that structured data states, such as a schema.org Recipe. */
  categoryHint?: Category;
  notice?: ProcessingNotice;
  /** A cover image of any format, inside the working directory. */
  coverPath?: string;
  /** Images whose text is read, in display order, inside the working directory. */
  imagePaths?: string[];
  /** Present when the main content is a video. The download is deferred because it is costly. */
  downloadVideo?: () => Promise<DownloadedVideo>;
}

/** All the text of an item, from which its title, summary, category and search index derive. */
export interface ItemText extends Pick<
  LinkContent,
  'kind' | 'title' | 'author' | 'caption' | 'description' | 'pageText' | 'categoryHint' | 'notice'
> {
  url: string;
  transcript?: string;
  screenText?: string;
}
