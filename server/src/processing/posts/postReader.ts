import type { Link } from '../../links/parseLink.js';
import { findPost } from '../../links/platforms.js';
import type { AttemptContext, LinkContent } from '../content.js';
import type { HttpClient } from '../download/httpClient.js';
import type { PageReader } from '../pages/pageReader.js';
import { ProcessingError } from '../processingError.js';
import { downloadImages } from './downloadImages.js';
import { parsePostMetadata } from './postMetadata.js';
import { downloadVideo } from './ytDlp/downloadVideo.js';
import { extractPost } from './ytDlp/extractPost.js';
import type { YtDlpOptions } from './ytDlp/runYtDlp.js';

export { isYtDlpInstalled } from './ytDlp/runYtDlp.js';

/** TikTok's limit, the highest of the three platforms. */
const MAX_IMAGE_COUNT = 35;

interface PostReaderOptions extends YtDlpOptions {
  httpClient: Pick<HttpClient, 'downloadFile'>;
  pageReader: Pick<PageReader, 'readPage'>;
}

export interface PostReader {
  /** Throws `post_unavailable` for a private or removed post. */
  readPost(link: Link, context: AttemptContext): Promise<LinkContent>;
  /** Reads the post's page metadata, for when `readPost` has failed. Throws only on an abort. */
  readPostMetadata(link: Link, context: AttemptContext): Promise<LinkContent | undefined>;
  /** Aborts the calls in progress, which ends their yt-dlp processes. */
  close(): Promise<void>;
}

export function createPostReader(options: PostReaderOptions): PostReader {
  const closeController = new AbortController();
  const addCloseSignal = (context: AttemptContext): AttemptContext => ({
    ...context,
    signal: AbortSignal.any([context.signal, closeController.signal]),
  });

  return {
    readPost: (link, context) => readPost(link, options, addCloseSignal(context)),
    readPostMetadata: (link, context) => readPostMetadata(link, options, addCloseSignal(context)),
    close: () => Promise.resolve(closeController.abort()),
  };
}

async function readPost(
  link: Link,
  { ytDlpPath, fetchPolicy, httpClient }: PostReaderOptions,
  context: AttemptContext,
): Promise<LinkContent> {
  const postReference = findPost(new URL(link.fetchUrl));
  if (!postReference) throw new ProcessingError('post_unavailable', 'Link has no post ID');

  const runOptions = { ytDlpPath, fetchPolicy, ...context };
  const post = await extractPost(link.fetchUrl, postReference, runOptions);
  const { video, spokenLanguages } = post;

  const [coverResults, imageResults] = await Promise.all([
    downloadImages(video?.thumbnail ? [video.thumbnail] : [], httpClient, context),
    downloadImages(post.imageUrls.slice(0, MAX_IMAGE_COUNT), httpClient, context),
  ]);
  const imagePaths = imageResults.filter((result) => typeof result === 'string');
  const caption = post.caption?.trim() || undefined;

  if (!video && !caption && imagePaths.length === 0) {
    throw (
      imageResults.find((result) => result instanceof ProcessingError) ??
      new ProcessingError('post_unavailable', 'Post has no text and no media')
    );
  }
  return {
    kind: video ? 'video' : 'post',
    title: post.title?.trim() || undefined,
    author: post.author,
    caption,
    coverPath: coverResults.find((result) => typeof result === 'string') ?? imagePaths[0],
    imagePaths,
    downloadVideo: video && (() => downloadVideo(video, spokenLanguages, runOptions)),
  };
}

async function readPostMetadata(
  link: Link,
  { pageReader }: PostReaderOptions,
  context: AttemptContext,
): Promise<LinkContent | undefined> {
  try {
    const page = await pageReader.readPage(link.fetchUrl, context);
    const details = parsePostMetadata(page);
    return details && { kind: 'post', ...details, coverPath: page.coverPath };
  } catch {
    context.signal.throwIfAborted();
    return undefined;
  }
}
