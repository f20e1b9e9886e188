import type { Link } from '../../links/parseLink.js';
import type { AttemptContext, ItemText, LinkContent } from '../content.js';
import { ProcessingError } from '../processingError.js';
import type { WorkerServices } from '../workerServices.js';
import type { AttemptItem } from './attempt.js';
import { getRetryDelaySeconds } from './failAttempt.js';

const VIDEO_PATH_PATTERN = /\.(mp4|m4v|mov|webm|mkv)$/i;

export interface ItemContent extends Omit<ItemText, 'url'> {
  coverPath?: string;
  videoPath?: string;
}

/** Reads the page or post. When no retry can help, it falls back to what is known of the item. */
export async function readLink(
  services: WorkerServices,
  item: AttemptItem,
  link: Link,
  context: AttemptContext,
): Promise<LinkContent> {
  const { postReader, pageReader } = services;
  try {
    return link.type === 'post'
      ? await postReader.readPost(link, context)
      : await pageReader.readPage(link.fetchUrl, context);
  } catch (error) {
    if (!isFinalError(services, item, error)) throw error;
    const storedContent = await readStoredVideo(services, item);
    if (storedContent) return storedContent;

    if (link.type === 'post') {
      const metadata = await postReader.readPostMetadata(link, context);
      return fallBackToCaption(item, metadata ?? { kind: item.kind }, error);
    }
    if (error.code === 'no_content' && item.shared_caption) {
      return { kind: 'page', notice: 'metadata_only' };
    }
    const isVideo =
      item.kind === 'video' || VIDEO_PATH_PATTERN.test(new URL(link.fetchUrl).pathname);
    if (isVideo && error.code !== 'blocked_address') {
      return fallBackToCaption(item, { kind: 'video' }, error);
    }
    throw error;
  }
}

/** Adds the speech and the screen text of the link's video and images. */
export async function readMedia(
  services: WorkerServices,
  item: AttemptItem,
  { downloadVideo, imagePaths = [], ...content }: LinkContent,
  context: AttemptContext,
): Promise<ItemContent> {
  const { mediaReader } = services;
  const imageText =
    imagePaths.length > 0 ? await mediaReader.readImages(imagePaths, context) : undefined;
  if (!downloadVideo) return { ...content, screenText: imageText };

  try {
    const video = await downloadVideo();
    const result = await mediaReader.readVideo(video, context);
    return {
      ...content,
      transcript: result.transcript,
      screenText: [result.screenText, imageText].filter(Boolean).join('\n') || undefined,
      notice: result.isLowAccuracy ? 'low_accuracy_transcript' : undefined,
      coverPath: content.coverPath ?? result.coverPath,
      videoPath: video.path,
    };
  } catch (error) {
    if (!isFinalError(services, item, error)) throw error;
    return fallBackToCaption(item, { ...content, screenText: imageText }, error);
  }
}

function isFinalError(
  { config }: WorkerServices,
  item: AttemptItem,
  error: unknown,
): error is ProcessingError {
  return (
    error instanceof ProcessingError && getRetryDelaySeconds(config, item, error) === undefined
  );
}

/** Marks `content` as lacking its video, or throws `error` when there is no text to save. */
function fallBackToCaption(
  item: AttemptItem,
  content: ItemContent,
  error: ProcessingError,
): ItemContent {
  const { title, caption, description, pageText, screenText } = content;
  const texts = [item.shared_caption, title, caption, description, pageText, screenText];
  if (!texts.some(Boolean)) throw error;
  return {
    ...content,
    notice: error.code === 'too_large' ? 'video_too_large' : 'video_unavailable',
  };
}

/** Describes the item from its earlier run, with the stored copy of a video that is now gone. */
async function readStoredVideo(
  { mediaStore }: WorkerServices,
  item: AttemptItem,
): Promise<LinkContent | undefined> {
  if (!item.has_content || !(await mediaStore.hasFile(item.id, 'video'))) return undefined;
  // A transcript that came from subtitles cannot be had again, so only a rough one is replaced.
  const keptTranscript = item.processing_notice ? null : item.transcript;
  const video = {
    path: mediaStore.getPath(item.id, 'video'),
    subtitleText: keptTranscript ?? undefined,
  };
  return {
    kind: 'video',
    title: item.title,
    author: item.author ?? undefined,
    caption: item.caption ?? undefined,
    description: item.summary ?? undefined,
    pageText: item.page_text ?? undefined,
    downloadVideo: () => Promise.resolve(video),
  };
}
