import { join } from 'node:path';
import sharp from 'sharp';
import { generateThumbnailKey } from '../../media/thumbnails.js';
import type { AttemptContext } from '../content.js';
import type { WorkerServices } from '../workerServices.js';

const THUMBNAIL_SIZE_PIXELS = 960;
const MAX_COVER_PIXELS = 50_000_000;
const CONVERSION_TIMEOUT_SECONDS = 5;

// Each cover is decoded once, so libvips's cache would only hold memory.
sharp.cache(false);

/**
 * Stores the thumbnail and the video, and returns the new thumbnail's key. A failure is logged and
 * does not fail the item, whose text is what the user came for.
 */
export async function storeMedia(
  { mediaStore, pool, logger }: WorkerServices,
  itemId: string,
  { coverPath, videoPath }: { coverPath?: string; videoPath?: string },
  { workingDirectory }: AttemptContext,
): Promise<string | undefined> {
  async function storeThumbnail(path: string): Promise<string> {
    const thumbnailPath = join(workingDirectory, 'converted-cover.webp');
    await convertCover(path, thumbnailPath);
    await mediaStore.storeFile(itemId, 'thumbnail.webp', thumbnailPath);
    return generateThumbnailKey();
  }
  function logFailure(error: unknown): undefined {
    logger.error({ err: error }, 'A media file was not stored');
    return undefined;
  }

  const [thumbnailKey] = await Promise.all([
    coverPath && storeThumbnail(coverPath).catch(logFailure),
    videoPath && mediaStore.storeFile(itemId, 'video', videoPath).catch(logFailure),
  ]);

  // The deletion of the item may have run before these files existed.
  const { rowCount } = await pool.query('SELECT FROM items WHERE id = $1', [itemId]);
  if (rowCount === 0) await mediaStore.deleteItemMedia(itemId);
  return thumbnailKey;
}

async function convertCover(coverPath: string, thumbnailPath: string): Promise<void> {
  await sharp(coverPath, { autoOrient: true, limitInputPixels: MAX_COVER_PIXELS })
    .timeout({ seconds: CONVERSION_TIMEOUT_SECONDS })
    .resize(THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .webp({ effort: 2 })
    .toFile(thumbnailPath);
}
