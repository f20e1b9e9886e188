import type { Caller } from '../auth/sessions.js';
import type { Database } from '../db/pool.js';
import { prepare, queryOptionalRow, withTransaction } from '../db/query.js';
import { addFolderItem } from '../folders/folderItems.js';
import { ApiError } from '../http/apiError.js';
import type { ApiServices } from '../http/apiServices.js';
import { parseLink, type Link } from '../links/parseLink.js';
import { resolveShortLink } from '../links/resolveShortLink.js';
import { buildJobInsert } from '../processing/jobQueue.js';
import { buildSearchIndex } from '../search/searchIndex.js';
import { truncateText } from '../text/truncateText.js';
import { chargeUsage } from '../usage/usage.js';
import { findItemIdByCanonicalUrl, getItem } from './itemQueries.js';
import { addThumbnailUrl, ITEM_DETAIL_COLUMNS, type ThumbnailRow } from './itemRows.js';
import type { Item } from './itemSchemas.js';

const SHORT_LINK_TIMEOUT_MS = 3_000;
const MAX_INITIAL_TITLE_LENGTH = 120;

/**
 * A post starts in `pages` too. Concurrent saves cannot count each other, so a post gets its
 * priority among the slow jobs only when the worker moves it to `media`.
 */
const INSERT_QUEUED_ITEM = prepare(`
  WITH queued_item AS (
    INSERT INTO items (
      owner_id, url, fetch_url, canonical_url, source, kind, title, shared_caption, caption,
      search_tsv, search_words, word_count, attempt_number
    )
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8, $9, $10, $11, 1)
    ON CONFLICT (owner_id, md5(canonical_url)) DO NOTHING
    RETURNING *
  ), job AS (
    ${buildJobInsert('pages')}
  )
  SELECT ${ITEM_DETAIL_COLUMNS}, '[]'::json AS folders
  FROM queued_item AS items`);

interface Share extends Caller {
  url: string;
  caption?: string;
  folderId?: string;
}

interface SaveResult {
  item: Item;
  isDuplicate: boolean;
}

export async function saveItem(
  services: ApiServices,
  share: Share,
  baseUrl: string,
): Promise<SaveResult> {
  const link = await resolveLink(services, share.url);
  // Without a charge or a folder, the save writes with one statement, which is atomic by itself.
  if (share.isPro && !share.folderId) return storeShare(services.pool, share, link, baseUrl);
  return withTransaction(services.pool, (db) => storeShare(db, share, link, baseUrl));
}

async function storeShare(
  db: Database,
  share: Share,
  link: Link,
  baseUrl: string,
): Promise<SaveResult> {
  const { userId, folderId } = share;
  const newItem = await insertQueuedItem(db, share, link);
  const itemId = newItem?.id ?? (await findItemIdByCanonicalUrl(db, userId, link.canonicalUrl));
  if (!itemId) {
    throw new ApiError('service_unavailable', 'The duplicate was deleted during the request');
  }
  if (folderId) await addFolderItem(db, { userId, folderId, itemId });
  if (newItem && !share.isPro) await chargeUsage(db, 'saves', userId, itemId);

  // The inserted row does not list the folder that was added after it.
  const item =
    newItem && !folderId
      ? addThumbnailUrl(newItem, baseUrl)
      : await getItem(db, userId, itemId, baseUrl);
  return { item, isDuplicate: !newItem };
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

/** Returns undefined when the user already has an item with this canonical URL. */
function insertQueuedItem(
  db: Database,
  { userId, caption }: Share,
  link: Link,
): Promise<ThumbnailRow<Item> | undefined> {
  const index = buildSearchIndex({ url: link.fetchUrl, caption });
  return queryOptionalRow(db, INSERT_QUEUED_ITEM, [
    userId,
    link.url,
    link.fetchUrl,
    link.canonicalUrl,
    link.source,
    link.type === 'post' ? 'post' : 'page',
    buildInitialTitle(link, caption),
    caption,
    index.lexemeVector,
    index.wordVector,
    index.wordCount,
  ]);
}

function buildInitialTitle(link: Link, caption = ''): string {
  const [firstLine = ''] = caption.split('\n', 1);
  const host = new URL(link.fetchUrl).hostname.replace(/^www\./, '');
  return truncateText(firstLine.trim(), MAX_INITIAL_TITLE_LENGTH) || host;
}
