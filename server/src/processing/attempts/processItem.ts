import { sanitizeText } from '../../text/sanitizeText.js';
import type { AttemptContext, LinkContent } from '../content.js';
import { requeueItem } from '../jobQueue.js';
import type { WorkerServices } from '../workerServices.js';
import { writeIfCurrent, type Attempt, type AttemptItem } from './attempt.js';
import { readLink, readMedia } from './readContent.js';
import { resolveItemLink } from './resolveItemLink.js';
import { storeContent } from './storeContent.js';

/** Reads the item's link and stores the result, or moves slow work to the media queue. */
export async function processItem(
  services: WorkerServices,
  { item, queueName }: Attempt,
  context: AttemptContext,
): Promise<void> {
  const link = await resolveItemLink(services, item, context.signal);
  if (!link) return;
  if (queueName === 'pages' && link.type === 'post') {
    return moveToMediaQueue(services, item, { kind: 'post' });
  }

  const linkContent = await readLink(services, item, link, context);
  if (queueName === 'pages' && (linkContent.downloadVideo || linkContent.imagePaths?.length)) {
    return moveToMediaQueue(services, item, linkContent);
  }

  const content = await readMedia(services, item, linkContent, context);
  await storeContent(services, item, { ...content, url: link.fetchUrl }, context);
}

async function moveToMediaQueue(
  services: WorkerServices,
  item: AttemptItem,
  { kind, title }: LinkContent,
): Promise<void> {
  await writeIfCurrent(services, item, async (db) => {
    // The library shows the title while the item waits.
    await db.query(
      `UPDATE items
       SET kind = $2, title = coalesce($3, title)
       WHERE id = $1 AND processed_at IS NULL`,
      [item.id, kind, title && sanitizeText(title)],
    );
    await requeueItem(db, item.id, 'media');
  });
}
