import { queryRows } from '../db/query.js';
import type { Resources } from '../openResources.js';

/** Deletes the files of deleted items. A failed deletion is left for the next call. */
export async function purgeDeletedMedia({ pool, mediaStore, logger }: Resources): Promise<void> {
  const deletions = await queryRows<{ item_id: string }>(
    pool,
    'SELECT item_id FROM media_deletions',
  );
  const purgedItemIds: string[] = [];
  for (const { item_id: itemId } of deletions) {
    try {
      await mediaStore.deleteItemMedia(itemId);
      purgedItemIds.push(itemId);
    } catch (error) {
      logger.error({ err: error, itemId }, 'Media files were not deleted');
    }
  }
  await pool.query('DELETE FROM media_deletions WHERE item_id = ANY ($1)', [purgedItemIds]);
}
