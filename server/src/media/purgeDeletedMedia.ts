import type { Database } from '../db/pool.js';
import { queryRows } from '../db/query.js';
import type { Logger } from '../logger.js';
import type { MediaStore } from './mediaStore.js';

interface PurgeServices {
  pool: Database;
  mediaStore: MediaStore;
  logger: Logger;
}

/** Deletes the files of deleted items. An item whose files resist is left for the next call. */
export async function purgeDeletedMedia({
  pool,
  mediaStore,
  logger,
}: PurgeServices): Promise<void> {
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
