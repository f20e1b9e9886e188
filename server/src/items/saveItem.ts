import type { Caller } from '../auth/sessions.js';
import type { Database } from '../db/pool.js';
import { withTransaction } from '../db/query.js';
import { addFolderItem } from '../folders/folderItems.js';
import { ApiError } from '../http/apiError.js';
import type { ApiServices } from '../http/apiServices.js';
import { parseLink, type Link } from '../links/parseLink.js';
import { resolveShortLink } from '../links/resolveShortLink.js';
import { chargeUsage } from '../usage/usage.js';
import { findItemIdByCanonicalUrl, getItem } from './itemQueries.js';
import { addThumbnailUrl } from './itemRows.js';
import type { Item } from './itemSchemas.js';
import { buildNewItem, insertNewItems, type NewItem } from './newItems.js';

const SHORT_LINK_TIMEOUT_MS = 3_000;

interface Share extends Caller {
  url: string;
  caption?: string;
  folderId?: string;
}

export async function saveItem(
  services: ApiServices,
  { userId, isPro, url, caption, folderId }: Share,
  baseUrl: string,
): Promise<{ item: Item; isDuplicate: boolean }> {
  const { pool } = services;
  const newItem = buildNewItem(userId, await resolveLink(services, url), caption);

  // Without a charge or a folder, nothing can refuse the save after the insert.
  if (isPro && !folderId) {
    const row = await services.insertNewItem(newItem);
    if (row) return { item: addThumbnailUrl(row, baseUrl), isDuplicate: false };
    const itemId = await getDuplicateId(pool, newItem);
    return { item: await getItem(pool, userId, itemId, baseUrl), isDuplicate: true };
  }

  return withTransaction(pool, async (db) => {
    const [row] = await insertNewItems(db, [newItem]);
    const itemId = row?.id ?? (await getDuplicateId(db, newItem));
    if (folderId) await addFolderItem(db, { userId, folderId, itemId });
    if (row) await chargeUsage(db, 'saves', userId, itemId);
    return { item: await getItem(db, userId, itemId, baseUrl), isDuplicate: !row };
  });
}

async function resolveLink({ httpClient, logger }: ApiServices, url: string): Promise<Link> {
  const link = parseLink(url);
  if (!link) throw new ApiError('invalid_url', 'url must be an http or https URL');
  if (link.type !== 'short_link') return link;
  try {
    return await resolveShortLink(link, httpClient, AbortSignal.timeout(SHORT_LINK_TIMEOUT_MS));
  } catch (error) {
    logger.debug({ err: error }, 'Short link is left for the worker to resolve');
    return link;
  }
}

async function getDuplicateId(db: Database, newItem: NewItem): Promise<string> {
  const itemId = await findItemIdByCanonicalUrl(db, newItem.owner_id, newItem.canonical_url);
  if (itemId) return itemId;
  throw new ApiError('service_unavailable', 'The duplicate or its owner was deleted meanwhile');
}
