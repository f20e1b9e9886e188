import type { Database } from '../../db/pool.js';
import { deleteItem, findItemIdByCanonicalUrl } from '../../items/itemQueries.js';
import { parseLink, type Link } from '../../links/parseLink.js';
import { resolveShortLink } from '../../links/resolveShortLink.js';
import { refundUsage } from '../../usage/usage.js';
import { ProcessingError } from '../processingError.js';
import type { WorkerServices } from '../workerServices.js';
import { writeIfCurrent, type AttemptItem } from './attempt.js';

/**
 * Resolves a short link that `POST /items` could not. Returns undefined when the attempt is over:
 * the item was merged into the one that already has the target's canonical URL, or was deleted.
 */
export async function resolveItemLink(
  services: WorkerServices,
  item: AttemptItem,
  signal: AbortSignal,
): Promise<Link | undefined> {
  const storedLink = parseLink(item.fetch_url);
  if (!storedLink) throw new ProcessingError('unsupported_type', 'fetch_url is not an HTTP URL');
  if (storedLink.type !== 'short_link') return storedLink;

  const link = await resolveShortLink(storedLink, services.httpClient, signal);
  return writeIfCurrent(services, item, async (db) => {
    const existingId = await findItemIdByCanonicalUrl(db, item.owner_id, link.canonicalUrl);
    if (existingId && existingId !== item.id) {
      await mergeDuplicate(db, item.id, existingId);
      return undefined;
    }
    await db.query(
      'UPDATE items SET fetch_url = $2, canonical_url = $3, source = $4 WHERE id = $1',
      [item.id, link.fetchUrl, link.canonicalUrl, link.source],
    );
    return link;
  });
}

async function mergeDuplicate(
  db: Database,
  duplicateId: string,
  existingId: string,
): Promise<void> {
  await db.query(
    `INSERT INTO folder_items (folder_id, item_id, added_by, added_at)
     SELECT folder_id, $2, added_by, added_at FROM folder_items WHERE item_id = $1
     ON CONFLICT DO NOTHING`,
    [duplicateId, existingId],
  );
  await refundUsage(db, 'saves', duplicateId);
  await deleteItem(db, duplicateId);
}
